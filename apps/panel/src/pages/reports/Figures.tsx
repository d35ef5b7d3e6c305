import type { Report } from '@garson/contract';
import { formatAmount, minus, ZERO } from '@garson/domain';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { reportsText as text } from '../../text/reports';

const DEDUCTIONS = ['complimentary', 'discounts', 'writeOffs', 'refunds'] as const;

function Figure({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <Group justify="space-between" gap={8}>
      <dt>{label}</dt>
      <Text component="dd" m={0}>
        {value}
      </Text>
    </Group>
  );
}

export function SalesFigures({ report }: { report: Report }): ReactElement {
  return (
    <Sheet title={text.sales}>
      <Stack component="dl" gap={8} m={0} p={16}>
        <Figure label={text.gross} value={formatAmount(report.gross)} />
        {DEDUCTIONS.map((key) => (
          <Figure key={key} label={text[key]} value={formatAmount(minus(ZERO, report[key]))} />
        ))}
        <Group justify="space-between" gap={8} pt={12} mt={4} style={{ borderTop: '4px double' }}>
          <Text component="dt" fz={18} fw={600}>
            {text.net}
          </Text>
          <Text component="dd" m={0} fz={32} lh={1.25} fw={600} c="var(--mantine-color-anchor)">
            {formatAmount(report.net)}
          </Text>
        </Group>
      </Stack>
    </Sheet>
  );
}

export function OrderFigures({ report }: { report: Report }): ReactElement {
  return (
    <Sheet title={text.orders}>
      <Stack component="dl" gap={8} m={0} p={16}>
        <Figure label={text.orderCount} value={report.orderCount} />
        <Figure label={text.billCount} value={report.billCount} />
        <Figure label={text.averageBill} value={formatAmount(report.averageBill)} />
        <Figure label={text.cancelledCount} value={report.cancelledCount} />
        <Figure label={text.partlyVoidedCount} value={report.partlyVoidedCount} />
        <Figure label={text.rejectedCount} value={report.rejectedCount} />
        <Figure label={text.cancelledValue} value={formatAmount(report.voided.cancelled)} />
        <Figure label={text.wastedValue} value={formatAmount(report.voided.wasted)} />
      </Stack>
    </Sheet>
  );
}
