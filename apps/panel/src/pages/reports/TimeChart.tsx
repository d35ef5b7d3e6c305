import '@mantine/charts/styles.css';
import { formatAmount, type Kurus, kurus } from '@garson/domain';
import { BarChart } from '@mantine/charts';
import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { reportsText as text } from '../../text/reports';

const compactLira = new Intl.NumberFormat('tr', {
  notation: 'compact',
  compactDisplay: 'long',
  maximumFractionDigits: 1,
});

export function TimeChart({
  title,
  points,
}: {
  title: string;
  points: { label: string; net: Kurus }[];
}): ReactElement | null {
  const [peak] = points.toSorted((a, b) => b.net - a.net);
  if (!peak) return null;
  return (
    <Sheet title={title}>
      <Box p={16} role="img" aria-label={text.peak(title, peak.label, formatAmount(peak.net))}>
        <BarChart
          h={220}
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
      </Box>
    </Sheet>
  );
}
