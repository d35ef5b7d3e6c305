import type { Kurus } from '@garson/domain';
import { detailOf } from '@garson/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Amount, makeStyles, size, space, Tap, Text } from '../ui';
import type { CartLine } from './cart';

interface Props {
  line: Pick<CartLine, 'name' | 'qty' | 'options' | 'note'>;
  total: Kurus;
  struck?: boolean;
  /** Beneath the amount. */
  marks?: ReactNode;
  onPress?: () => void;
}

/** A line of the pad: quantity, name and amount. */
export function LineRow({ line, total, struck, marks, onPress }: Props): ReactElement {
  const styles = useStyles();
  const tone = struck ? 'pencil' : 'ink';
  const detail = detailOf(line);
  const content = (
    <>
      <Text bold tone={struck ? 'pencil' : 'carbon'} style={styles.qty}>
        {line.qty}×
      </Text>
      <View style={styles.name}>
        <Text tone={tone} struck={struck}>
          {line.name}
        </Text>
        {detail ? (
          <Text variant="caption" tone="pencil">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.end}>
        <Amount value={total} tone={tone} />
        {marks ? <View style={styles.marks}>{marks}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
      {content}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  pressed: { backgroundColor: colors.carbonWash },
  qty: { minWidth: 28 },
  name: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2 },
  marks: { alignItems: 'flex-end', gap: 2 },
}));
