import type { Colleague } from '@garson/contract';
import { pinProblem, ROLE_NAMES, signsInByPin } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useDevice } from '../../device/deviceContext';
import { sessionText } from '../../text/session';
import { Button, Sheet } from '../../ui';
import { FormField } from '../../ui/FormField';
import { PinPad } from '../../ui/PinPad';

const text = sessionText.lock;

export function UnlockSheet({ colleague, onClose }: { colleague: Colleague; onClose: () => void }): ReactElement {
  const { unlocker } = useDevice();
  const hasUsablePin = colleague.hasPin && signsInByPin(colleague.role);
  const [byPin, setByPin] = useState(hasUsablePin);
  const { control, handleSubmit, setError, reset, formState } = useForm({ defaultValues: { secret: '' } });

  const submit = handleSubmit(({ secret }) =>
    unlocker.unlock(colleague, byPin ? { pin: secret } : { password: secret }).catch(({ message }: Error) => {
      if (byPin) reset();
      setError('secret', { message });
    }),
  );
  const toggle = (): void => {
    reset();
    setByPin(!byPin);
  };

  const footer = (
    <>
      <Button large label={text.open} busy={formState.isSubmitting} onPress={submit} />
      {hasUsablePin && <Button kind="quiet" label={byPin ? text.byPassword : text.byPin} onPress={toggle} />}
    </>
  );
  return (
    <Sheet padded title={colleague.name} subtitle={ROLE_NAMES[colleague.role]} onClose={onClose} footer={footer}>
      {byPin ? (
        <Controller
          control={control}
          name="secret"
          rules={{ required: text.pinMissing, validate: pinProblem }}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <PinPad label={text.pin} value={value} error={error?.message} onChange={onChange} onSubmit={submit} />
          )}
        />
      ) : (
        <FormField
          control={control}
          name="secret"
          rules={{ required: sessionText.signIn.passwordMissing }}
          label={sessionText.signIn.password}
          secret
          autoFocus
          autoComplete="off"
          onSubmitEditing={() => submit()}
        />
      )}
    </Sheet>
  );
}
