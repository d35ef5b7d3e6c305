import type { Ticket } from '@garson/contract';
import { ticketAge, toUpper, wholeMinutes } from '@garson/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '../../data/useServerNow';
import { kitchenText } from '../../text/kitchen';
import { space, Text } from '../../ui';
import { ticketHeaders } from '../../ui/tokens';

const text = kitchenText.card;
const CLOCK_MS = 2_000;
const LONG_LABEL = 9;

/** It keeps its own time, so that a passing minute redraws no lines. */
export function CardHeader({ ticket, stationName }: { ticket: Ticket; stationName?: string }): ReactElement {
  const { tableLabel, firedAt, course, takenBy } = ticket;
  const now = useServerNow(CLOCK_MS);
  const age = firedAt === null ? 'held' : ticketAge(now - firedAt);
  const { backgroundColor, color } = ticketHeaders[age];
  return (
    <View testID="card-header" style={[styles.header, { backgroundColor }]}>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-level={2}
          variant={tableLabel.length > LONG_LABEL ? 'heading' : 'figure'}
          numberOfLines={3}
          style={[styles.grow, { color }]}
        >
          {tableLabel}
        </Text>
        <Text variant={firedAt === null ? 'heading' : 'figure'} style={[styles.minutes, { color }]}>
          {firedAt === null ? toUpper(text.held) : text.minutes(wholeMinutes(now - firedAt))}
        </Text>
      </View>
      <Text variant="kitchen" numberOfLines={1} style={{ color }}>
        {[stationName, text.course(course), takenBy].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  minutes: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
