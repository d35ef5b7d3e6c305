import type { Report } from '@garson/contract';
import { formatAmount, formatTime } from '@garson/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/useSession';
import { reportsText as text } from '../../text/reports';
import { Amount, Badge, Row } from '../../ui';

function Outcome({ difference }: Pick<Report['shifts'][number], 'difference'>): ReactElement {
  if (difference === null) return <Badge tone="occupied" label={text.shiftOpen} />;
  if (difference === 0) return <Badge tone="ready" label={text.shiftExact} />;
  const tone = difference < 0 ? 'danger' : 'waiting';
  return (
    <View style={styles.outcome}>
      <Amount value={difference} tone={tone} />
      <Badge tone={tone} label={difference < 0 ? text.shiftShort : text.shiftOver} />
    </View>
  );
}

export function ShiftRow({ shift }: { shift: Report['shifts'][number] }): ReactElement {
  const { utcOffsetMinutes } = useSession().business;
  const { openedAt, closedAt, expectedCash, countedCash } = shift;
  const hours = [openedAt, closedAt].map((at) => (at === null ? '' : formatTime(at, utcOffsetMinutes))).join('–');
  const cash =
    expectedCash === null || countedCash === null
      ? text.shiftFloat(formatAmount(shift.openingFloat))
      : text.shiftCount(formatAmount(expectedCash), formatAmount(countedCash));
  return (
    <Row title={`${shift.userName} · ${hours}`} subtitle={cash} trailing={<Outcome difference={shift.difference} />} />
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'flex-end' } });
