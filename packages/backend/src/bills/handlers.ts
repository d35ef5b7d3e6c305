import type { Bill } from '@garson/contract';
import {
  amountOff,
  assertCoversPaid,
  equalParts,
  exceedsLimit,
  formatAmount,
  type Kurus,
  least,
  Refusal,
  sum,
} from '@garson/domain';
import { requireManager } from '../core/approval';
import { audit } from '../core/audit';
import type { Handlers, StaffWriting } from '../core/context';
import { insertBill } from '../visits/visit';
import { loadBill, loadOpenBill, tally } from './bill';
import { closeBill } from './closing';
import { listClosedBills, listOpenBills } from './lists';
import { pay } from './pay';
import { mergeBills, transferLines } from './transfer';
import { chooseUnits, describeUnits, isWholeBill, separateUnits, type Units } from './units';

async function planParts({ db }: StaffWriting, bill: Bill, parts: Kurus[]): Promise<{ bill: Bill }> {
  await db
    .updateTable('bills')
    .set({ parts: JSON.stringify(parts) })
    .where('id', '=', bill.id)
    .execute();
  return { bill: { ...bill, parts } };
}

async function splitOff(context: StaffWriting, bill: Bill, units: Units): Promise<{ bill: Bill; newBill: Bill }> {
  const chosen = chooseUnits(bill.lines, units);
  if (isWholeBill(bill, chosen))
    throw new Refusal('invalidSplit', 'Bütün ürünler seçildi. Bu adisyonda en az bir ürün kalmalı.');

  const newBillId = await insertBill(context, bill.visitId);
  await transferLines(context, bill, await loadBill(context, newBillId), await separateUnits(context, bill, chosen));
  const amount = sum(chosen.map(({ total }) => total));
  await audit(context, { action: 'billSplit', bill, amount, detail: `${bill.tableLabel}: ${describeUnits(chosen)}` });
  return { bill: await loadBill(context, bill.id), newBill: await loadBill(context, newBillId) };
}

export const billHandlers = {
  'bills.get': (context, { billId }) => loadBill(context, billId),
  'bills.open': listOpenBills,
  'bills.closed': listClosedBills,
  'bills.pay': pay,

  async 'bills.discount'(context, { billId, type, value, reason }) {
    const before = await loadOpenBill(context, billId);
    // An amount is cut to what the bill holds now, so that it cannot go on to swallow later orders.
    const discount =
      type === 'amount'
        ? amountOff(least(value, before.subtotal))
        : { discountType: type, discountValue: type === 'pct' ? value : 0 };
    const limit = context.user.discountLimitPct;
    const bill = tally({ ...before, ...discount });
    assertCoversPaid(bill);
    if (exceedsLimit(discount, before.subtotal, limit)) requireManager(context, `%${limit} üzerindeki indirim`);

    await context.db.updateTable('bills').set(discount).where('id', '=', billId).execute();
    const given = { none: 'indirim kaldırıldı', pct: `%${value}`, amount: formatAmount(bill.discount) }[
      discount.discountType
    ];
    await audit(context, {
      action: 'discount',
      bill,
      amount: bill.discount,
      reason,
      detail: `${bill.tableLabel}: ${given}`,
    });
    return { bill };
  },

  async 'bills.split'(context, { billId, parts = 0, of, lines }) {
    const bill = await loadOpenBill(context, billId);
    if (lines) return splitOff(context, bill, lines);
    if (bill[of] < parts) throw new Refusal('invalidSplit', `${formatAmount(bill[of])} ${parts} parçaya bölünemez.`);
    // What is paid stands as a part of its own, so that the parts still add up to the total.
    const settled = of === 'remaining' && bill.paid > 0 ? [bill.paid] : [];
    return planParts(context, bill, [...settled, ...equalParts(bill[of], parts)]);
  },

  'bills.cancelSplit': async (context, { billId }) => planParts(context, await loadOpenBill(context, billId), []),

  async 'bills.merge'(context, { billId, intoBillId }) {
    if (billId === intoBillId) throw new Refusal('invalidMove', 'Bir adisyon kendisiyle birleştirilemez.');
    const source = await loadOpenBill(context, billId);
    const target = await loadOpenBill(context, intoBillId);
    await mergeBills(context, source, target);
    await audit(context, {
      action: 'billMerged',
      bill: target,
      amount: source.total,
      detail: `${source.tableLabel} → ${target.tableLabel}`,
    });
    return { bill: await loadBill(context, intoBillId) };
  },

  async 'bills.close'(context, { billId }) {
    const bill = await loadOpenBill(context, billId);
    if (bill.remaining > 0)
      throw new Refusal('balanceDue', `${formatAmount(bill.remaining)} ödenmeden adisyon kapatılamaz.`);
    return { bill: await closeBill(context, bill) };
  },
} satisfies Partial<Handlers>;
