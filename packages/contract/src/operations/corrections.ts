import { VOID_KINDS } from '@garson/domain';
import * as z from 'zod';
import { command } from '../define';
import { approval, id, lineUnits, name, note, positiveAmount, reason } from '../fields';
import { withBill } from './bills';

const moneyBack = z.object({
  paymentId: id,
  reason,
  /** The open shift that cash comes out of; the caller's own by default. */
  shiftId: id.optional(),
  approval,
});

/** Each of these is done by a manager, or with a manager's `approval`. */
export const corrections = {
  'bills.complimentary': command({
    summary: 'İkram: give some units away, or charge for them again.',
    access: 'serve',
    branchFrom: ['billId'],
    input: z.object({
      billId: id,
      lines: lineUnits,
      complimentary: z.boolean().default(true),
      reason: note.optional(),
      approval,
    }),
    result: withBill,
  }),
  'bills.void': command({
    summary: 'Void some units, as never made (iptal) or made and wasted (zayi). The kitchen is told.',
    access: 'serve',
    branchFrom: ['billId'],
    input: z.object({ billId: id, lines: lineUnits, kind: z.enum(VOID_KINDS), reason, approval }),
    result: withBill,
  }),
  'bills.writeOff': command({
    summary: 'Ödenmez: close a bill with its balance unpaid, in the name of a person.',
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({ billId: id, name, reason, approval }),
    result: withBill,
  }),
  'bills.reopen': command({
    summary: 'Reopen a bill that closed today, undoing any write-off. Its payments stand.',
    access: 'till',
    branchFrom: ['billId'],
    input: z.object({ billId: id, reason, approval }),
    result: withBill,
  }),
  'payments.reverse': command({
    summary: 'Undo a mistaken payment on a bill that is open or closed today. The bill reopens.',
    access: 'till',
    branchFrom: ['paymentId'],
    input: moneyBack,
    result: withBill,
  }),
  'payments.refund': command({
    summary: "İade: return money, dated today, from a payment on an earlier day's bill.",
    access: 'till',
    branchFrom: ['paymentId'],
    input: moneyBack.extend({ amount: positiveAmount }),
    result: withBill,
  }),
};
