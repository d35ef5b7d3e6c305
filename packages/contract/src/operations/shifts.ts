import * as z from 'zod';
import { command, query } from '../define';
import { amount, id, money, nothing, person, positiveAmount, reason, time } from '../fields';

const shift = z.object({
  id,
  user: person,
  openedAt: time,
  closedAt: time.nullable(),
  openingFloat: money,
  /** Cash that bills took, which is after change. */
  cashSales: money,
  cashIn: money,
  cashOut: money,
  /** Reversals and refunds paid out of this drawer. */
  cashReturned: money,
  expectedCash: money,
  countedCash: money.nullable(),
  /** Cash in is positive, cash out negative. Oldest first. */
  movements: z.array(z.object({ id, amount: money, reason: z.string(), createdAt: time })),
});

export type Shift = z.output<typeof shift>;

export const shifts = {
  'shifts.list': query({
    summary: "The caller's open shift and, for a manager, everyone else's.",
    access: 'till',
    branchFrom: ['branchId'],
    live: 'service',
    personal: true,
    input: z.object({ branchId: id }),
    result: z.object({ own: shift.nullable(), others: z.array(shift) }),
  }),
  'shifts.open': command({
    summary: "Open the caller's cash shift in a branch.",
    access: 'till',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id, openingFloat: amount }),
    result: z.object({ shiftId: id }),
  }),
  'shifts.moveCash': command({
    summary: 'Put cash into an open shift or take it out, with a reason.',
    access: 'till',
    branchFrom: ['shiftId'],
    input: z.object({ shiftId: id, direction: z.enum(['in', 'out']), amount: positiveAmount, reason }),
    result: nothing,
  }),
  'shifts.close': command({
    summary: "Close a shift with the cash counted. A manager can close someone else's.",
    access: 'till',
    branchFrom: ['shiftId'],
    input: z.object({ shiftId: id, countedCash: amount }),
    result: z.object({ expectedCash: money, difference: money }),
  }),
};
