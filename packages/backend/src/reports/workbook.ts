import type { AuditEntry, Report } from '@garson/contract';
import { AUDIT_ACTION_NAMES, PAYMENT_METHOD_NAMES, PAYMENT_METHODS, REPORT_NAMES, ZERO } from '@garson/domain';
import type { Reading } from '../core/context';
import {
  type Column,
  dateCell,
  moneyCell,
  type Sheet,
  sheetOf,
  textCell,
  timeCell,
  writeWorkbook,
} from '../excel/write';
import type { BranchDay } from './report';
import { type SalesTotals, totalsOf } from './totals';

const TAKINGS = [
  [REPORT_NAMES.gross, 'gross'],
  [REPORT_NAMES.complimentary, 'complimentary'],
  [REPORT_NAMES.discounts, 'discounts'],
  [REPORT_NAMES.writeOffs, 'writeOffs'],
  [REPORT_NAMES.refunds, 'refunds'],
  [REPORT_NAMES.net, 'net'],
] as const;

/** The same figures make the summary's rows and the daily sheet's columns. */
function figures(report: Report): Column<SalesTotals>[] {
  const figure = (title: string, cell: Column<SalesTotals>['cell']): Column<SalesTotals> => ({
    title,
    width: 16,
    cell,
  });
  return [
    ...TAKINGS.map(([title, field]) => figure(title, (totals) => moneyCell(totals[field]))),
    ...PAYMENT_METHODS.map((method) =>
      figure(PAYMENT_METHOD_NAMES[method], ({ payments }) => moneyCell(payments[method])),
    ),
    ...report.byVatRate.flatMap(({ rate }) => {
      const shareIn = ({ byVatRate }: SalesTotals) => byVatRate.find((share) => share.rate === rate);
      return [
        figure(`Matrah %${rate}`, (totals) => moneyCell(shareIn(totals)?.base ?? ZERO)),
        figure(`KDV %${rate}`, (totals) => moneyCell(shareIn(totals)?.vat ?? ZERO)),
      ];
    }),
    figure(REPORT_NAMES.billCount, ({ billCount }) => billCount),
    figure(REPORT_NAMES.averageBill, ({ averageBill }) => moneyCell(averageBill)),
  ];
}

function summarySheet({ business }: Reading, report: Report): Sheet {
  const rows = [
    { title: 'Şubeler', value: textCell(report.byBranch.map(({ name }) => name).join(', ')) },
    { title: 'İlk gün', value: dateCell(report.from) },
    { title: 'Son gün', value: dateCell(report.to) },
    ...figures(report).map(({ title, cell }) => ({ title, value: cell(report) })),
    ...report.mealCards.map(({ brand, amount }) => ({
      title: `Yemek kartı: ${brand ?? 'markası girilmemiş'}`,
      value: moneyCell(amount),
    })),
    { title: REPORT_NAMES.orderCount, value: report.orderCount },
    { title: REPORT_NAMES.cancelledCount, value: report.cancelledCount },
    { title: REPORT_NAMES.partlyVoidedCount, value: report.partlyVoidedCount },
    { title: REPORT_NAMES.rejectedCount, value: report.rejectedCount },
    { title: REPORT_NAMES.cancelledValue, value: moneyCell(report.voided.cancelled) },
    { title: REPORT_NAMES.wastedValue, value: moneyCell(report.voided.wasted) },
    { title: 'Açık adisyonlar (ciroya dahil değil)', value: moneyCell(report.openTotal) },
    { title: 'Açık adisyonlarda ödenen', value: moneyCell(report.openPaid) },
    { title: 'Tutarlar TL’dir. Mali değeri yoktur.', value: null },
  ];
  return sheetOf('Özet', rows, [
    { title: 'Satış raporu', width: 36, cell: ({ title }) => textCell(title) },
    { title: business.name, width: 30, cell: ({ value }) => value },
  ]);
}

function daysSheet(report: Report, days: BranchDay[]): Sheet {
  const rows = days.map(({ branch, date, sales }) => ({ branch, date, ...totalsOf(sales) }));
  return sheetOf<(typeof rows)[number]>('Günler', rows, [
    { title: 'Gün', width: 12, cell: ({ date }) => dateCell(date) },
    { title: 'Şube', width: 20, cell: ({ branch }) => textCell(branch.name) },
    ...figures(report),
  ]);
}

/** The accountant's workbook, as base64. */
export function writeReport(
  context: Reading,
  report: Report,
  days: BranchDay[],
  corrections: AuditEntry[],
): Promise<string> {
  const time = (at: number | null) => timeCell(at, context.utcOffsetMinutes);
  return writeWorkbook([
    summarySheet(context, report),
    daysSheet(report, days),
    sheetOf('Ürünler', report.byItem, [
      { title: 'Ürün', width: 36, cell: ({ name }) => textCell(name) },
      { title: 'Adet', width: 10, cell: ({ qty }) => qty },
      { title: 'İkram adedi', width: 12, cell: ({ complimentaryQty }) => complimentaryQty },
      { title: REPORT_NAMES.gross, width: 16, cell: ({ gross }) => moneyCell(gross) },
    ]),
    sheetOf('Garsonlar', report.byWaiter, [
      { title: 'Garson', width: 28, cell: ({ name }) => textCell(name) },
      { title: 'Ürün adedi', width: 12, cell: ({ qty }) => qty },
      { title: REPORT_NAMES.gross, width: 16, cell: ({ gross }) => moneyCell(gross) },
    ]),
    sheetOf('Vardiyalar', report.shifts, [
      { title: 'Şube', width: 20, cell: ({ branchName }) => textCell(branchName) },
      { title: 'Kasiyer', width: 24, cell: ({ userName }) => textCell(userName) },
      { title: 'Açılış', width: 17, cell: ({ openedAt }) => time(openedAt) },
      { title: 'Kapanış', width: 17, cell: ({ closedAt }) => time(closedAt) },
      { title: 'Açılış nakdi', width: 14, cell: ({ openingFloat }) => moneyCell(openingFloat) },
      { title: 'Beklenen', width: 14, cell: ({ expectedCash }) => moneyCell(expectedCash) },
      { title: 'Sayılan', width: 14, cell: ({ countedCash }) => moneyCell(countedCash) },
      { title: 'Fark', width: 14, cell: ({ difference }) => moneyCell(difference) },
    ]),
    sheetOf('İndirim ve iptaller', corrections.toReversed(), [
      { title: 'Zaman', width: 17, cell: ({ at }) => time(at) },
      { title: 'Şube', width: 20, cell: ({ branchName }) => textCell(branchName) },
      { title: 'Adisyon', width: 10, cell: ({ billNumber }) => billNumber },
      { title: 'İşlem', width: 20, cell: ({ action }) => textCell(AUDIT_ACTION_NAMES[action]) },
      { title: 'Ayrıntı', width: 40, cell: ({ detail }) => textCell(detail) },
      { title: 'Tutar', width: 14, cell: ({ amount }) => moneyCell(amount) },
      { title: 'Neden', width: 30, cell: ({ reason }) => textCell(reason) },
      { title: 'İsteyen', width: 20, cell: ({ askedBy }) => textCell(askedBy) },
      { title: 'Onaylayan', width: 20, cell: ({ approvedBy }) => textCell(approvedBy) },
      {
        title: 'Hesap yazdırıldıktan sonra',
        width: 26,
        cell: ({ afterPrint }) => textCell(afterPrint ? 'Evet' : null),
      },
    ]),
  ]);
}
