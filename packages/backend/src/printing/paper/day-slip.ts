import type { Report } from '@garson/contract';
import { formatDate, PAYMENT_METHOD_NAMES, PAYMENT_METHODS, REPORT_NAMES } from '@garson/domain';
import type { Block, PaperDocument } from './document';
import { deducted, figure, footer, heading, inLira, type Letterhead, section } from './parts';

function count(text: string, value: number): Block {
  return { kind: 'row', text, amount: `${value}` };
}

export function daySlip(report: Report, letterhead: Letterhead): PaperDocument {
  const { openBills } = report;
  return [
    ...heading(`GÜN SONU ÖZETİ ${formatDate(report.from)}`, letterhead),
    figure(REPORT_NAMES.gross, report.gross),
    deducted(REPORT_NAMES.complimentary, report.complimentary),
    deducted(REPORT_NAMES.discounts, report.discounts),
    deducted(REPORT_NAMES.writeOffs, report.writeOffs),
    deducted(REPORT_NAMES.refunds, report.refunds),
    { kind: 'rule', double: true },
    { kind: 'row', text: 'NET CİRO', amount: inLira(report.net), size: 'tall', bold: true },
    ...report.byVatRate.map(({ rate, vat }) => figure(`KDV %${rate} (dahil)`, vat)),
    ...section(
      'ÖDEMELER',
      PAYMENT_METHODS.map((method) => figure(PAYMENT_METHOD_NAMES[method], report.payments[method])),
    ),
    ...section('SİPARİŞLER', [
      count('Sipariş', report.orderCount),
      count(REPORT_NAMES.cancelledCount, report.cancelledCount),
      count('Kapanan adisyon', report.billCount),
      figure(REPORT_NAMES.averageBill, report.averageBill),
      figure(REPORT_NAMES.cancelledValue, report.voided.cancelled),
      figure(REPORT_NAMES.wastedValue, report.voided.wasted),
    ]),
    ...section(
      'VARDİYA KASA FARKLARI',
      report.shifts.map(({ userName, difference }) =>
        difference === null ? { kind: 'row', text: userName, amount: 'kapanmadı' } : figure(userName, difference),
      ),
    ),
    ...section(
      'AÇIK ADİSYONLAR (ciro dışı)',
      openBills.length > 0
        ? [figure(`${openBills.length} adisyon`, report.openTotal), figure('Ödenen', report.openPaid)]
        : [],
    ),
    ...footer(letterhead),
  ];
}
