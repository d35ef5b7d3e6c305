import { Refusal } from '@garson/domain';
import { loadBill, loadOpenBill, tally } from '../bills/bill';
import { closeBill, reopenBill } from '../bills/closing';
import { requireManager } from '../core/approval';
import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { giveComplimentary, voidLines } from './lines';
import { refundPayment, reversePayment } from './money-back';

export const correctionHandlers = {
  'bills.complimentary': giveComplimentary,
  'bills.void': voidLines,
  'payments.reverse': reversePayment,
  'payments.refund': refundPayment,

  async 'bills.writeOff'(context, { billId, name, reason }) {
    const bill = await loadOpenBill(context, billId);
    if (bill.remaining === 0)
      throw new Refusal('overpayment', 'Bu adisyonda ödenmeyen tutar yok; adisyonu kapatabilirsiniz.');
    requireManager(context, 'Ödenmez');

    await audit(context, {
      action: 'writeOff',
      bill,
      amount: bill.remaining,
      reason,
      detail: `${bill.tableLabel}: ${name}`,
    });
    return { bill: await closeBill(context, tally({ ...bill, writtenOff: bill.remaining })) };
  },

  async 'bills.reopen'(context, { billId, reason }) {
    const bill = await loadBill(context, billId);
    if (bill.status !== 'closed')
      throw new Refusal('billNotClosed', 'Yalnızca kapanmış bir adisyon yeniden açılabilir.');
    requireManager(context, 'Adisyonu yeniden açmak');

    await reopenBill(context, bill);
    await audit(context, { action: 'billReopened', bill, amount: bill.total, reason, detail: bill.tableLabel });
    return { bill: await loadBill(context, billId) };
  },
} satisfies Partial<Handlers>;
