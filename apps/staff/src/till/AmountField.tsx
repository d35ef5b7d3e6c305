import { type Kurus, parseAmount } from '@garson/domain';
import type { ComponentProps, ReactElement } from 'react';
import { type FieldValues, type UseControllerProps, useController } from 'react-hook-form';
import { MoneyKeypad } from '../ui';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof MoneyKeypad>, 'value' | 'onChange' | 'error'> &
  Pick<UseControllerProps<Values>, 'control' | 'name'> & {
    /** Stands in for as long as the form's value is null. */
    suggestion?: string;
    /** What is wrong with a well-formed amount, if anything. */
    check?: (amount: Kurus) => string | undefined;
  };

/** The keypad as a field of a form. Its value is the text as typed. */
export function AmountField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, suggestion = '', check, ...keypad } = props;
  const validate = (text: string | null): string | undefined => {
    const parsed = parseAmount(text ?? suggestion);
    return parsed.ok ? check?.(parsed.amount) : parsed.message;
  };
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <MoneyKeypad
      {...keypad}
      value={field.value ?? suggestion}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
