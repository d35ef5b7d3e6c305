import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { type FieldValues, type UseControllerProps, useController } from 'react-hook-form';
import { sessionText } from '../text/session';
import { Field } from './Field';
import { IconButton } from './IconButton';

type Props<Values extends FieldValues> = ComponentProps<typeof Field> &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'> & {
    /** Hidden as it is typed, with a button that shows it. */
    secret?: boolean;
    /** Makes the keyboard's return key move on, instead of submitting. */
    onNext?: () => void;
  };

/** A field of a react-hook-form form, for codes and passwords: the keyboard neither capitalises nor corrects it. */
export function FormField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, rules, secret, onNext, ...input } = props;
  const { field, fieldState } = useController({ control, name, rules });
  const [shown, setShown] = useState(false);
  const { showPassword, hidePassword } = sessionText.signIn;
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={secret && !shown}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={onNext}
      trailing={
        secret && (
          <IconButton
            icon={shown ? EyeOff : Eye}
            label={shown ? hidePassword : showPassword}
            tone="pencil"
            onPress={() => setShown(!shown)}
          />
        )
      }
      {...input}
    />
  );
}
