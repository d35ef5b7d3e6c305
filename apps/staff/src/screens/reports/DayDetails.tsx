import type { DailyReport } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactElement } from 'react';
import { reportsText as text } from '../../text/reports';
import { Amount, EmptyState, Row } from '../../ui';
import { CorrectionRow } from './CorrectionRow';
import { HourChart } from './HourChart';
import { ShiftRow } from './ShiftRow';
import { ShortList } from './ShortList';

export function DayDetails({ report }: { report: DailyReport }): ReactElement {
  const flagged = report.corrections.filter(({ afterPrint }) => afterPrint);
  const others = report.corrections.filter(({ afterPrint }) => !afterPrint);
  return (
    <>
      {report.byHour.length > 0 ? (
        <HourChart hours={report.byHour} />
      ) : (
        <EmptyState icon={ChartBar} title={text.noSales} detail={text.noSalesDetail} />
      )}
      <ShortList
        title={text.byItem}
        note={text.atFullPrice}
        entries={report.byItem}
        row={({ name, qty, complimentaryQty, gross }) => (
          <Row
            key={name}
            title={name}
            subtitle={text.units(qty, complimentaryQty)}
            trailing={<Amount value={gross} />}
          />
        )}
      />
      <ShortList
        title={text.byWaiter}
        note={text.atFullPrice}
        entries={report.byWaiter}
        row={({ userId, name, qty, gross }) => (
          <Row key={userId} title={name} subtitle={text.units(qty)} trailing={<Amount value={gross} />} />
        )}
      />
      <ShortList
        title={text.byVatRate}
        entries={report.byVatRate}
        row={({ rate, base, amount, vat }) => (
          <Row
            key={rate}
            title={text.vatRate(rate)}
            subtitle={text.vatDetail(formatAmount(base), formatAmount(amount))}
            trailing={<Amount value={vat} />}
          />
        )}
      />
      <ShortList
        title={text.shifts}
        entries={report.shifts}
        row={(shift) => <ShiftRow key={shift.id} shift={shift} />}
      />
      <ShortList
        title={text.openBills}
        note={text.notInNet}
        entries={report.openBills}
        row={({ id, number, tableLabel, total, paid }) => (
          <Row
            key={id}
            title={tableLabel}
            subtitle={`${text.bill(number)} · ${text.paid(formatAmount(paid))}`}
            trailing={<Amount value={total} />}
          />
        )}
      >
        <Row
          title={text.openTotal}
          subtitle={text.paid(formatAmount(report.openPaid))}
          trailing={<Amount bold value={report.openTotal} />}
        />
      </ShortList>
      <ShortList
        title={text.corrections}
        entries={[...flagged, ...others]}
        row={(entry) => <CorrectionRow key={entry.id} entry={entry} />}
      />
    </>
  );
}
