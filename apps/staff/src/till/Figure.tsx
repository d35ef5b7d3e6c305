import { formatAmount, type Kurus } from '@garson/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, space, Text, type Tone } from '../ui';

const LOOKS = {
  minor: { label: 'caption', amount: 'caption' },
  plain: { label: 'body', amount: 'body' },
  strong: { label: 'title', amount: 'title' },
  due: { label: 'title', amount: 'figure' },
} as const;

interface Props {
  label: string;
  value: Kurus;
  rank?: keyof typeof LOOKS;
  tone?: Tone;
}

/** A named amount on one line, which a screen reader says as one. */
export function Figure({
  label,
  value,
  rank = 'plain',
  tone = rank === 'minor' ? 'pencil' : 'ink',
}: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${formatAmount(value)}`} style={styles.figure}>
      <Text variant={LOOKS[rank].label} tone={tone} style={styles.label}>
        {label}
      </Text>
      <Amount variant={LOOKS[rank].amount} tone={tone} value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
