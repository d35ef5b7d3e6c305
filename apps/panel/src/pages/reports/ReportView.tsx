import type { Report } from '@garson/contract';
import { formatAmount, formatDate, PAYMENT_METHOD_NAMES, PAYMENT_METHODS } from '@garson/domain';
import { Alert, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { reportsText as text } from '../../text/reports';
import { OrderFigures, SalesFigures } from './Figures';
import { RankedBars } from './RankedBars';
import { OpenBillsTable, ShiftsTable, VatTable } from './ReportTables';
import classes from './reports.module.css';
import { TimeChart } from './TimeChart';

const DAYS_IN_YEAR = 366;

export function ReportView({ report, utcOffsetMinutes }: { report: Report; utcOffsetMinutes: number }): ReactElement {
  const { byDay, byHour, byBranch, byItem, byWaiter, payments, mealCards } = report;
  const dayLabel = (date: string): string => formatDate(date).slice(0, byDay.length > DAYS_IN_YEAR ? undefined : 5);
  const brands = mealCards.some(({ brand }) => brand)
    ? mealCards.map(({ brand, amount }) => `${brand ?? text.noBrand} ${formatAmount(amount)}`).join(', ')
    : undefined;

  return (
    <Stack gap={24}>
      {byHour.length === 0 && (
        <Alert role="status" color="gray" title={text.noSales}>
          {text.noSalesDetail}
        </Alert>
      )}
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={24}>
        <SalesFigures report={report} />
        <RankedBars
          title={text.payments}
          bars={PAYMENT_METHODS.map((key) => ({
            key,
            label: PAYMENT_METHOD_NAMES[key],
            detail: key === 'mealCard' ? brands : undefined,
            amount: payments[key],
          }))}
        />
      </SimpleGrid>
      {byDay.length > 1 && byHour.length > 0 && (
        <TimeChart title={text.byDay} points={byDay.map(({ date, net }) => ({ label: dayLabel(date), net }))} />
      )}
      <TimeChart
        title={text.byHour}
        points={byHour.map(({ hour, net }) => ({ label: `${String(hour).padStart(2, '0')}:00`, net }))}
      />
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={24}>
        <Stack gap={24} className={classes.column}>
          <RankedBars
            title={text.byItem}
            bars={byItem.map(({ name, qty, complimentaryQty, gross }) => ({
              key: name,
              label: name,
              detail: text.units(qty, complimentaryQty),
              amount: gross,
            }))}
          />
          <RankedBars
            title={text.byWaiter}
            bars={byWaiter.map(({ userId, name, qty, gross }) => ({
              key: userId,
              label: name,
              detail: text.units(qty),
              amount: gross,
            }))}
          />
          <VatTable report={report} />
          <OpenBillsTable report={report} utcOffsetMinutes={utcOffsetMinutes} />
        </Stack>
        <Stack gap={24}>
          {byBranch.length > 1 && (
            <RankedBars
              title={text.byBranch}
              bars={byBranch.map(({ branchId, name, billCount, net }) => ({
                key: branchId,
                label: name,
                detail: text.bills(billCount),
                amount: net,
              }))}
            />
          )}
          <OrderFigures report={report} />
          <ShiftsTable report={report} utcOffsetMinutes={utcOffsetMinutes} />
        </Stack>
      </SimpleGrid>
    </Stack>
  );
}
