import type { Shift } from '@garson/contract';
import { formatDateTime, minus, ZERO } from '@garson/domain';
import type { Block, PaperDocument } from './document';
import { deducted, figure, footer, heading, inLira, type Letterhead, section } from './parts';

function outcome({ countedCash, expectedCash }: Shift): Block {
  const difference = minus(countedCash ?? ZERO, expectedCash);
  const text = difference === 0 ? 'FARK' : difference < 0 ? 'KASA AÇIĞI' : 'KASA FAZLASI';
  return { kind: 'row', text, amount: inLira(difference), size: 'tall', bold: true };
}

export function shiftSlip(shift: Shift, letterhead: Letterhead): PaperDocument {
  const moment = (text: string, at: number): Block => ({
    kind: 'row',
    text,
    amount: formatDateTime(at, letterhead.utcOffsetMinutes),
  });
  return [
    ...heading('VARDİYA ÖZETİ', letterhead),
    { kind: 'text', text: shift.user.name, bold: true },
    moment('Açılış', shift.openedAt),
    moment('Kapanış', shift.closedAt ?? letterhead.now),
    { kind: 'rule' },
    figure('Açılış nakdi', shift.openingFloat),
    figure('Nakit satış', shift.cashSales),
    figure('Kasa girişi', shift.cashIn),
    deducted('Kasa çıkışı', shift.cashOut),
    deducted('Nakit iade', shift.cashReturned),
    { kind: 'rule', double: true },
    figure('Beklenen', shift.expectedCash),
    figure('Sayılan', shift.countedCash ?? ZERO),
    outcome(shift),
    ...section(
      'KASA HAREKETLERİ',
      shift.movements.map(({ reason, amount }) => figure(reason, amount)),
    ),
    ...footer(letterhead),
  ];
}
