import type { Report } from '@garson/contract';
import { formatAmount, formatDateTime, type Kurus } from '@garson/domain';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Ledger, TwoLines } from '../../ledger/Ledger';
import { reportsText as text } from '../../text/reports';

interface Props {
  report: Report;
  utcOffsetMinutes: number;
}

function when({ report, utcOffsetMinutes }: Props, row: { openedAt: number; branchName: string }): string {
  const time = formatDateTime(row.openedAt, utcOffsetMinutes);
  return report.byBranch.length > 1 ? `${time} · ${row.branchName}` : time;
}

export function VatTable({ report }: Pick<Props, 'report'>): ReactElement {
  return (
    <Ledger
      title={text.vat}
      rows={report.byVatRate}
      columns={[
        { title: text.rate, cell: ({ rate }) => `%${rate}` },
        { title: text.vatBase, isFigure: true, cell: ({ base }) => formatAmount(base) },
        { title: text.vat, isFigure: true, cell: ({ vat }) => formatAmount(vat) },
      ]}
    />
  );
}

function Difference({ amount }: { amount: Kurus }): ReactElement {
  if (amount === 0) return <>{formatAmount(amount)}</>;
  return (
    <Text span inherit fw={600} c={amount < 0 ? 'var(--mantine-color-error)' : undefined}>
      {amount > 0 && '+'}
      {formatAmount(amount)}
    </Text>
  );
}

export function ShiftsTable(props: Props): ReactElement {
  return (
    <Ledger
      title={text.shifts}
      rows={props.report.shifts.toReversed()}
      columns={[
        { title: text.cashier, cell: (shift) => <TwoLines main={shift.userName} detail={when(props, shift)} /> },
        {
          title: text.difference,
          isFigure: true,
          cell: ({ expectedCash, countedCash, difference }) =>
            expectedCash === null || countedCash === null || difference === null ? (
              text.shiftOpen
            ) : (
              <TwoLines
                main={<Difference amount={difference} />}
                detail={
                  <>
                    {text.expected} {formatAmount(expectedCash)}
                    <br />
                    {text.counted} {formatAmount(countedCash)}
                  </>
                }
              />
            ),
        },
      ]}
    />
  );
}

export function OpenBillsTable(props: Props): ReactElement {
  return (
    <Ledger
      title={text.openBills}
      rows={props.report.openBills}
      columns={[
        { title: text.table, cell: (bill) => <TwoLines main={bill.tableLabel} detail={when(props, bill)} /> },
        { title: text.total, isFigure: true, cell: ({ total }) => formatAmount(total) },
        { title: text.paid, isFigure: true, cell: ({ paid }) => formatAmount(paid) },
      ]}
    />
  );
}
