import { formatAmount, type Kurus } from '@garson/domain';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { reportsText as text } from '../../text/reports';

const SHOWN_AT_FIRST = 10;

interface Props {
  title: string;
  bars: { key: string; label: string; detail?: string; amount: Kurus }[];
}

/** A bar under each name, which leaves room for long names and exact amounts on a phone. */
export function RankedBars({ title, bars }: Props): ReactElement | null {
  const [isWhole, setWhole] = useState(false);
  if (bars.length === 0) return null;
  const peak = Math.max(1, ...bars.map(({ amount }) => amount));
  const shown = isWhole ? bars : bars.slice(0, SHOWN_AT_FIRST);
  return (
    <Sheet title={title}>
      <Stack component="ul" gap={12} m={0} p={16} style={{ listStyle: 'none' }}>
        {shown.map(({ key, label, detail, amount }) => (
          <li key={key}>
            <Group justify="space-between" align="baseline" gap={12} wrap="nowrap">
              <Text style={{ overflowWrap: 'anywhere' }}>
                {label}{' '}
                <Text span display="inline-block" fz={13} c="dimmed">
                  {detail}
                </Text>
              </Text>
              <Text flex="none">{formatAmount(amount)}</Text>
            </Group>
            <Box h={6} mt={4} bg="var(--mantine-color-default-hover)">
              <Box h="100%" w={`${(Math.max(0, amount) / peak) * 100}%`} bg="var(--mantine-primary-color-filled)" />
            </Box>
          </li>
        ))}
      </Stack>
      {shown.length < bars.length && (
        <Button variant="subtle" fullWidth onClick={() => setWhole(true)}>
          {text.showMoreOf(bars.length - shown.length)}
        </Button>
      )}
    </Sheet>
  );
}
