import type { Bill, Payment } from '@garson/contract';
import { formatAmount, type Kurus, minus, PAYMENT_METHOD_NAMES, Refusal, returnableOf, ZERO } from '@garson/domain';
import { loadBill } from '../bills/bill';
import { closedBeforeToday, reopenBill } from '../bills/closing';
import { requireManager } from '../core/approval';
import { audit } from '../core/audit';
import type { Run, StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { loadOpenShift, requireOpenShiftOf } from '../shifts/shift';

async function loadPayment(
  context: StaffWriting,
  paymentId: string,
): Promise<{ bill: Bill; payment: Payment; returnable: Kurus }> {
  const { billId } = await context.db
    .selectFrom('payments')
    .select('billId')
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const bill = await loadBill(context, billId);
  const payment = found(
    bill.payments.find(({ id, kind }) => id === paymentId && kind === 'payment'),
    'Ödeme',
  );
  return { bill, payment, returnable: returnableOf(payment, bill.payments) };
}

interface MoneyBack {
  kind: 'reversal' | 'refund';
  amount: Kurus;
  reason: string;
  shiftId?: string | undefined;
}

/** Payments are never edited: money goes back as a new, negative one. */
async function giveBack(
  context: StaffWriting,
  bill: Bill,
  payment: Payment,
  { kind, amount, reason, shiftId }: MoneyBack,
): Promise<{ bill: Bill }> {
  const { db, branch, now, today, user } = context;
  const { method, reference } = payment;
  const drawerId = async (): Promise<string> =>
    shiftId ? (await loadOpenShift(context, shiftId)).id : requireOpenShiftOf(context, user.id);
  await db
    .insertInto('payments')
    .values({
      id: context.newId(),
      branchId: branch.id,
      billId: bill.id,
      kind,
      method,
      amount: minus(ZERO, amount),
      tendered: minus(ZERO, amount),
      change: ZERO,
      reference,
      returnsId: payment.id,
      shiftId: method === 'cash' ? await drawerId() : null,
      refundDate: kind === 'refund' ? today : null,
      createdBy: user.id,
      createdAt: now,
    })
    .execute();
  await audit(context, {
    action: kind,
    bill,
    amount,
    reason,
    detail: `${bill.tableLabel}: ${PAYMENT_METHOD_NAMES[method]}`,
  });
  return { bill: await loadBill(context, bill.id) };
}

export const reversePayment: Run<'payments.reverse'> = async (context, { paymentId, reason, shiftId }) => {
  const { bill, payment, returnable } = await loadPayment(context, paymentId);
  if (returnable < payment.amount) throw new Refusal('alreadyReturned', 'Bu ödeme daha önce geri verilmiş.');
  requireManager(context, 'Ödemeyi geri almak');

  if (bill.status === 'closed') await reopenBill(context, bill);
  return giveBack(context, bill, payment, { kind: 'reversal', amount: payment.amount, reason, shiftId });
};

export const refundPayment: Run<'payments.refund'> = async (context, { paymentId, ...refund }) => {
  const { bill, payment, returnable } = await loadPayment(context, paymentId);
  if (!closedBeforeToday(context, bill)) {
    throw new Refusal(
      'wrongDay',
      'İade, önceki günlerin adisyonları içindir. Bugünkü bir ödeme için “Ödemeyi geri al”ı kullanın.',
    );
  }
  if (refund.amount > returnable) {
    throw new Refusal('alreadyReturned', `Bu ödemeden en çok ${formatAmount(returnable)} iade edilebilir.`);
  }
  requireManager(context, 'İade');
  return giveBack(context, bill, payment, { ...refund, kind: 'refund' });
};
