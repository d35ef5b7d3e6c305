import type { Bill, BillLine, Payment } from '@garson/contract';
import { formatNumber, groupBy, PAYMENT_METHOD_NAMES, paidPartCount, sum, toUpper } from '@garson/domain';
import type { Block, PaperDocument } from './document';
import { deducted, figure, footer, heading, inLira, type Letterhead, section } from './parts';

/** Five rounds of the same tea are one line on the guest's bill. */
function itemRows(lines: BillLine[]): Block[] {
  const groups = groupBy(
    lines.filter(({ voidKind }) => voidKind === null),
    (line) => JSON.stringify([line.name, line.unitPrice, line.complimentary, line.options.map(({ name }) => name)]),
  );
  const items = [...groups.values()].map((same) => ({
    ...same[0],
    qty: same.reduce((units, { qty }) => units + qty, 0),
    total: sum(same.map(({ total }) => total)),
  }));
  const qtyWidth = Math.max(0, ...items.map(({ qty }) => `${qty}`.length));
  const indent = ' '.repeat(qtyWidth + 1);

  return items.flatMap(({ qty, name, options, unitPrice, complimentary, total }): Block[] => {
    const details = [
      ...options.map((option) => option.name),
      ...(qty > 1 || complimentary ? [`${qty} x ${formatNumber(unitPrice)}`] : []),
    ];
    const lead = `${qty} `.padStart(qtyWidth + 1);
    return [
      { kind: 'row', lead, text: name, amount: complimentary ? 'İKRAM' : formatNumber(total) },
      ...details.map((text): Block => ({ kind: 'text', lead: `${indent}  `, text })),
    ];
  });
}

function totalRows(bill: Bill): Block[] {
  const discountName = bill.discountType === 'pct' ? `İndirim %${bill.discountValue}` : 'İndirim';
  return [
    ...(bill.discount > 0 ? [figure('Ara toplam', bill.subtotal), deducted(discountName, bill.discount)] : []),
    { kind: 'row', text: 'TOPLAM', amount: inLira(bill.total), size: 'tall', bold: true },
    ...bill.vat.map(({ rate, vat }) => figure(`KDV %${rate} (dahil)`, vat)),
    ...(bill.complimentary > 0 ? [figure('İkram edilen', bill.complimentary)] : []),
  ];
}

function paymentRows({ kind, method, amount, tendered, change }: Payment): Block[] {
  const name = PAYMENT_METHOD_NAMES[method];
  if (kind !== 'payment') return [figure(`${name} (${kind === 'refund' ? 'iade' : 'geri alındı'})`, amount)];
  return change > 0 ? [figure(name, tendered), figure('Para üstü', change)] : [figure(name, amount)];
}

function settlementRows(bill: Bill): Block[] {
  const rows = [
    ...bill.payments.flatMap(paymentRows),
    ...(bill.writtenOff > 0 ? [figure('Ödenmez', bill.writtenOff)] : []),
  ];
  if (rows.length === 0) return [];
  return [...rows, { kind: 'row', text: 'KALAN', amount: inLira(bill.remaining), bold: true }];
}

function partRows({ parts, paid }: Bill): Block[] {
  const settled = paidPartCount(parts, paid);
  return parts.map((part, index) => figure(`${index + 1}. pay${index < settled ? ' (ödendi)' : ''}`, part));
}

export function billSlip(bill: Bill, letterhead: Letterhead): PaperDocument {
  return [
    ...heading('HESAP DÖKÜMÜ', letterhead),
    { kind: 'row', text: toUpper(bill.tableLabel), amount: `Adisyon ${bill.number}`, bold: true },
    { kind: 'rule' },
    ...itemRows(bill.lines),
    { kind: 'rule', double: true },
    ...totalRows(bill),
    ...section('ÖDEMELER', settlementRows(bill)),
    ...section(`EŞİT BÖLÜNDÜ: ${bill.parts.length} PAY`, partRows(bill)),
    ...footer(letterhead),
  ];
}
