import '@mantine/charts/styles.css';
import { formatAmount, type Kurus, kurus } from '@garson/domain';
import { BarChart } from '@mantine/charts';
import type { ReactElement } from 'react';
import { reportsText as text } from '../../text/reports';

export interface Point {
  label: string;
  net: Kurus;
}

const compactLira = new Intl.NumberFormat('tr', {
  notation: 'compact',
  compactDisplay: 'long',
  maximumFractionDigits: 1,
});

export function NetBars({ points, height }: { points: Point[]; height: number }): ReactElement {
  return (
    <BarChart
      h={height}
      data={points}
      dataKey="label"
      series={[{ name: 'net', label: text.net, color: 'var(--mantine-primary-color-filled)' }]}
      valueFormatter={(amount) => formatAmount(kurus(Math.round(amount)))}
      yAxisProps={{ width: 68, tickFormatter: (amount: number) => `₺${compactLira.format(amount / 100)}` }}
      xAxisProps={{ minTickGap: 16 }}
      maxBarWidth={48}
      tickLine="none"
      accessibilityLayer={false}
    />
  );
}
