import type { Payment } from '@garson/contract';
import { applyPayment, formatAmount, least, Refusal } from '@garson/domain';
import type { Run } from '../core/context';
import { insertRows } from '../db/insert-rows';
import { authorOf } from '../session/author';
import { requireOpenShiftOf } from '../shifts/shift';
import { loadOpenBill, tally } from './bill';
import { closeBill } from './closing';

export const pay: Run<'bills.pay'> = async (
  context,
  { billId, method, amount, shownRemaining, upTo, reference, authorId },
) => {
  const { db, now, branch } = context;
  const createdBy = await authorOf(context, authorId);
  const before = await loadOpenBill(context, billId);
  if (shownRemaining !== undefined && shownRemaining !== before.remaining) {
    throw new Refusal(
      'balanceChanged',
      `Kalan tutar değişti: şimdi ${formatAmount(before.remaining)}. Ödeme alınmadı.`,
    );
  }
  const payment: Payment = {
    id: context.newId(),
    kind: 'payment',
    method,
    ...applyPayment(method, amount, least(upTo ?? before.remaining, before.remaining)),
    tendered: amount,
    reference: reference ?? null,
    returnsId: null,
    createdAt: now,
  };
  const shiftId = method === 'cash' ? await requireOpenShiftOf(context, createdBy) : null;

  await insertRows(db, 'payments', [{ ...payment, branchId: branch.id, billId, shiftId, createdBy }]);
  // The parts that this payment was made against must not be worked out anew if the total changes later.
  if (before.parts.length > 0)
    await db
      .updateTable('bills')
      .set({ parts: JSON.stringify(before.parts) })
      .where('id', '=', billId)
      .execute();
  const after = tally({ ...before, payments: [...before.payments, payment] });
  const bill = after.remaining === 0 ? await closeBill(context, after) : after;

  if (method === 'cash') await context.announce({ type: 'cashTaken', billId });
  return { paymentId: payment.id, change: payment.change, bill };
};
