import {
  BILL_STATUSES,
  DISCOUNT_TYPES,
  KITCHEN_STATUSES,
  LIMITS,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  VOID_KINDS,
  ZERO,
} from '@garson/domain';
import * as z from 'zod';
import { command, query } from '../define';
import { amount, approval, businessDate, id, lineUnits, money, name, note, positiveAmount, time } from '../fields';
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

export const withBill = z.object({ bill });

const billSummary = bill
  .pick({
    id: true,
    number: true,
    visitId: true,
    tableLabel: true,
    openedAt: true,
    closedAt: true,
    total: true,
    remaining: true,
    writtenOff: true,
  })
  .extend({ methods: z.array(z.enum(PAYMENT_METHODS)) });

const PARTS_RANGE = `Hesap 2 ile ${LIMITS.splitParts} arasında eşit parçaya bölünebilir.`;

export type BillSummary = z.output<typeof billSummary>;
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
      /** The most that this payment covers, such as one part of an equal split. Cash beyond it is change. */
      upTo: positiveAmount.optional(),
      reference: name.optional(),
      /** Who took the payment, if the device has changed hands since. */
      authorId: id.optional(),
    }),
    result: z.object({ paymentId: id, change: money, bill }),
  }),
  'bills.open': query({
    summary: "A branch's open bills, oldest first.",
    access: 'till',
    branchFrom: ['branchId'],
    live: 'service',
    input: z.object({ branchId: id }),
    result: z.object({ bills: z.array(billSummary) }),
  }),
  'bills.closed': query({
    summary: 'The bills that closed on a business day, today by default, newest first.',
    access: 'till',
    branchFrom: ['branchId'],
    heavy: true,
    input: z.object({ branchId: id, date: businessDate.optional() }),
    result: z.object({ date: businessDate, bills: z.array(billSummary) }),
  }),
  'bills.discount': command({
    summary: "Replace a bill's discount. Above the caller's limit it needs a manager's approval.",
    access: 'till',
    branchFrom: ['billId'],
    input: z
      .object({
        billId: id,
        type: z.enum(DISCOUNT_TYPES),
        value: amount.default(ZERO),
        reason: note.optional(),
        approval,
      })
      .refine(({ type, value }) => type !== 'pct' || value <= 100, 'İndirim en çok %100 olabilir.'),
    result: withBill,
  }),
  'bills.split': command({
    summary: 'Plan equal parts, or move some units to a new bill on the same table.',
    access: 'till',
    branchFrom: ['billId'],
    input: z
      .object({
        billId: id,
        parts: z.int(PARTS_RANGE).min(2, PARTS_RANGE).max(LIMITS.splitParts, PARTS_RANGE).optional(),
        /** With `remaining`, what is already paid is listed first, as one more part. */
        of: z.enum(['total', 'remaining']).default('total'),
        lines: lineUnits.optional(),
      })
      .refine(
        ({ parts, lines }) => (parts === undefined) !== (lines === undefined),
        'Ya parça sayısını ya da ayrılacak ürünleri seçin.',
      ),
    result: withBill.extend({ newBill: bill.optional() }),
  }),
  'bills.cancelSplit': command({
    summary: 'Drop the plan of equal parts.',
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({ billId: id }),
    result: withBill,
  }),
  'bills.merge': command({
    summary: "Move a bill's lines and payments to another open bill. The result is that other bill.",
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({ billId: id, intoBillId: id }),
    result: withBill,
  }),
  'bills.close': command({
    summary: 'Close a bill whose balance reached 0 by some other way than a payment.',
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({ billId: id }),
    result: withBill,
  }),
};
