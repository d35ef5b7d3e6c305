import { wholeMinutes } from '@garson/domain';
import type { ReactElement } from 'react';
import { useServerNow } from '../data/useServerNow';
import { floorText } from '../text/floor';
import { guestsText as text } from '../text/guests';
import { Text } from '../ui';

const CLOCK_MS = 10_000;
const LATE_MINUTES = 5;

/** How long a guest has waited for an answer. */
export function Waited({ since }: { since: number }): ReactElement {
  const minutes = wholeMinutes(useServerNow(CLOCK_MS) - since);
  const late = minutes >= LATE_MINUTES;
  return (
    <Text variant="caption" bold={late} tone={late ? 'danger' : 'pencil'}>
      {minutes === 0 ? text.justNow : text.ago(floorText.duration(minutes))}
    </Text>
  );
}
