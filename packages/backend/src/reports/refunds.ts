import { formatTime, minus, refundedVat, ZERO } from '@garson/domain';
import type { Reading } from '../core/context';
import { brandOf } from './closed-bills';
import type { Sales } from './sales';

/** Each refund as negative sales on the day that the money went back. */
export async function loadRefunds(
  { db, utcOffsetMinutes }: Reading,
  branchId: string,
  from: string,
  to: string,
): Promise<{ date: string; sales: Partial<Sales> }[]> {
  const refunds = await db
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'payments.billId')
    .select(['refundDate', 'method', 'reference', 'amount', 'createdAt', 'vat'])
    .where('payments.branchId', '=', branchId)
    .where('refundDate', '>=', from)
    .where('refundDate', '<=', to)
    .$narrowType<{ refundDate: string }>()
    .execute();

  return refunds.map((refund) => {
    const hour = Number(formatTime(refund.createdAt, utcOffsetMinutes).slice(0, 2));
    const returned = minus(ZERO, refund.amount);
    const nothingSold = { billCount: 0, gross: ZERO, complimentary: ZERO, discounts: ZERO, writeOffs: ZERO };
    return {
      date: refund.refundDate,
      sales: {
        hours: [{ ...nothingSold, hour, refunds: returned }],
        payments: [{ method: refund.method, brand: brandOf(refund), amount: refund.amount }],
        vat: refundedVat(refund.vat ?? [], returned),
      },
    };
  });
}
