import { formatAmount } from '@garson/domain';
import { Box } from '@mantine/core';
import { lazy, type ReactElement, Suspense } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { reportsText as text } from '../../text/reports';
import type { Point } from './NetBars';

const HEIGHT = 220;

// The chart library is a third of the panel's code, and the figures need not wait for it.
const NetBars = lazy(async () => ({ default: (await import('./NetBars')).NetBars }));

export function TimeChart({ title, points }: { title: string; points: Point[] }): ReactElement | null {
  const [peak] = points.toSorted((a, b) => b.net - a.net);
  if (!peak) return null;
  return (
    <Sheet title={title}>
      <Box p={16} role="img" aria-label={text.peak(title, peak.label, formatAmount(peak.net))}>
        <Suspense fallback={<Box h={HEIGHT} />}>
          <NetBars points={points} height={HEIGHT} />
        </Suspense>
      </Box>
    </Sheet>
  );
}
