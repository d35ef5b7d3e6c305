import type { BillSummary } from '@garson/contract';
import { foldText, formatNumber, PAYMENT_METHOD_NAMES, searchFor } from '@garson/domain';

/** Finds bills by table, number, total (with or without its thousands dot) or method of payment. */
export function searchBills(bills: readonly BillSummary[], search: string): BillSummary[] {
  const matches = searchFor(search);
  return bills.filter(({ tableLabel, number, total, methods }) => {
    const amount = formatNumber(total);
    const paidBy = methods.map((method) => PAYMENT_METHOD_NAMES[method]);
    return matches(foldText([tableLabel, number, amount, amount.replace(/\./g, ''), ...paidBy].join(' ')));
  });
}
