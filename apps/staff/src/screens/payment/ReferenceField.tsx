import { LIMITS, type PaymentMethod } from '@garson/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useSession } from '../../session/useSession';
import { paymentText as text } from '../../text/payment';
import { Chip, Stack, Text } from '../../ui';
import { FormField } from '../../ui/FormField';
import type { PaymentValues } from './paymentForm';

interface Props {
  control: Control<PaymentValues>;
  method: PaymentMethod;
}

/** A meal card's brand or a voucher's number. */
export function ReferenceField({ control, method }: Props): ReactElement | null {
  const brands = useSession().branch.mealCardBrands;
  const asksBrand = method === 'mealCard' && brands.length > 0;
  const validate = (brand: string): string | undefined => (asksBrand && !brand ? text.brandMissing : undefined);
  const { field, fieldState } = useController({ control, name: 'brand', rules: { validate } });

  if (method === 'voucher') {
    return <FormField control={control} name="voucher" label={text.voucher} maxLength={LIMITS.nameLength} />;
  }
  if (!asksBrand) return null;
  return (
    <Stack gap="xs">
      <Stack row wrap gap="sm" role="radiogroup" aria-label={text.brand}>
        {brands.map((brand) => (
          <Chip key={brand} label={brand} selected={brand === field.value} onPress={() => field.onChange(brand)} />
        ))}
      </Stack>
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}
