import {
  BILL_STATUSES,
  DISCOUNT_TYPES,
  KITCHEN_STATUSES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  VOID_KINDS,
} from '@garson/domain';
import { z } from 'zod';
import { command, query } from '../define';
import { amount, businessDate, id, money, name, positiveAmount, time } from '../fields';
import { option } from './menu';

const billLine = z.object({
  id,
  orderId: id,
  /** The line as the kitchen knows it. Splitting a bill divides its own lines, never that one. */
  orderLineId: id,
  itemId: id,
  name: z.string(),
  options: z.array(option),
  note: z.string(),
  course: z.int(),
  qty: z.int(),
  /** Options included. */
  unitPrice: money,
  vatRate: z.int(),
  complimentary: z.boolean(),
  voidKind: z.enum(VOID_KINDS).nullable(),
  total: money,
  kitchenStatus: z.enum(KITCHEN_STATUSES),
});

const payment = z.object({
  id,
  kind: z.enum(PAYMENT_KINDS),
  method: z.enum(PAYMENT_METHODS),
  /** What the bill took; negative for money going back. */
  amount: money,
  tendered: money,
  change: money,
  /** A meal card's brand or a voucher's number. */
  reference: z.string().nullable(),
  /** For a reversal or refund, the payment that it returns. */
  returnsId: id.nullable(),
  createdAt: time,
});

export const bill = z.object({
  id,
  number: z.int(),
  visitId: id,
  tableId: id.nullable(),
  tableLabel: z.string(),
  status: z.enum(BILL_STATUSES),
  mergedInto: id.nullable(),
  openedAt: time,
  closedAt: time.nullable(),
  businessDate: businessDate.nullable(),
  printedAt: time.nullable(),
  lines: z.array(billLine),
  payments: z.array(payment),
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: z.int(),
  /** What the ikram lines would have cost. It is not part of the subtotal. */
  complimentary: money,
  subtotal: money,
  discount: money,
  total: money,
  /** Payments less reversals. A refund on a later day leaves it as it was. */
  paid: money,
  writtenOff: money,
  remaining: money,
  /** The amounts of an equal split; empty without one. */
  parts: z.array(money),
  vat: z.array(z.object({ rate: z.int(), amount: money, vat: money })),
});

export type Bill = z.output<typeof bill>;
export type BillLine = z.output<typeof billLine>;
export type Payment = z.output<typeof payment>;

export const bills = {
  'bills.get': query({
    summary: 'A bill with its lines, payments and totals.',
    access: 'serve',
    branchFrom: ['billId'],
    live: 'service',
    input: z.object({ billId: id }),
    result: bill,
  }),
  'bills.pay': command({
    summary: 'Take a payment. The one that brings the balance to 0 closes the bill.',
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({
      billId: id,
      method: z.enum(PAYMENT_METHODS),
      /** For cash, what was handed over. */
      amount: positiveAmount,
      /** The balance that the cashier saw. The payment is refused if it has changed. */
      shownRemaining: amount.optional(),
      reference: name.optional(),
      /** Who took the payment, if the device has changed hands since. */
      authorId: id.optional(),
    }),
    result: z.object({ paymentId: id, change: money, bill }),
  }),
};
