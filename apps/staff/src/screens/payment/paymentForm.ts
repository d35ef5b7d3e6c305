import type { PaymentMethod } from '@garson/domain';

export interface PaymentValues {
  method: PaymentMethod;
  /** Null until the cashier types, so that it follows what is due. */
  amount: string | null;
  /** How many parts of an equal split this payment is for. */
  partCount: number;
  brand: string;
  voucher: string;
}

export const BLANK_PAYMENT: PaymentValues = { method: 'cash', amount: null, partCount: 1, brand: '', voucher: '' };

export function referenceOf({ method, brand, voucher }: PaymentValues): string | undefined {
  return { cash: '', card: '', mealCard: brand, voucher }[method].trim() || undefined;
}
