import { detailOf, type Kurus } from '@garson/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, RuledRow, space, Text, Titles } from '../ui';
import type { CartLine } from './cart';

interface Props {
  line: Pick<CartLine, 'name' | 'qty' | 'options' | 'note'>;
  total: Kurus;
  struck?: boolean;
  /** Beneath the amount. */
  marks?: ReactNode;
  onPress?: () => void;
}

/** A line of the pad: quantity, name and amount, on one baseline however far the name runs. */
export function LineRow({ line, total, struck, marks, onPress }: Props): ReactElement {
  const tone = struck ? 'pencil' : 'ink';
  return (
    <RuledRow onPress={onPress} style={styles.row}>
      <View style={styles.columns}>
        <Text bold tone={struck ? 'pencil' : 'carbon'} style={styles.qty}>
          {line.qty}×
        </Text>
        <Titles title={line.name} subtitle={detailOf(line)} tone={tone} struck={struck} />
        <View style={styles.end}>
          <Amount value={total} tone={tone} />
          {marks ? <View style={styles.marks}>{marks}</View> : null}
        </View>
      </View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  qty: { minWidth: 30 },
  end: { alignItems: 'flex-end' },
  marks: { flexDirection: 'row', gap: space.xs },
});
