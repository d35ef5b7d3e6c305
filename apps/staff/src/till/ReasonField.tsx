import { LIMITS } from '@garson/domain';
import type { ReactElement } from 'react';
import { type FieldValues, type UseControllerProps, useController } from 'react-hook-form';
import { billText as text } from '../text/bill';
import { Chip, Field, Stack } from '../ui';

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name'> & {
  usual?: readonly string[];
  optional?: boolean;
};

/** Why something is done, for the audit trail: one tap for the usual reasons, or typed. */
export function ReasonField<Values extends FieldValues>({
  control,
  name,
  usual,
  optional,
}: Props<Values>): ReactElement {
  const validate = (reason: string): string | undefined => (optional || reason.trim() ? undefined : text.reasonMissing);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <Stack gap="sm">
      <Field
        ref={field.ref}
        label={optional ? text.optionalReason : text.reason}
        value={field.value}
        maxLength={LIMITS.noteLength}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {usual && (
        <Stack row wrap gap="sm">
          {usual.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
