import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { skipOffscreen } from './offscreen';
import { Tap } from './Tap';
import { makeStyles } from './theme';
import { size, space } from './tokens';

interface Props extends Omit<ComponentProps<typeof Tap>, 'onPress' | 'pressedStyle'> {
  onPress?: (() => void) | undefined;
  selected?: boolean;
}

/** One ruled line of paper. With `onPress` it is a control, and the other props are that control's. */
export function RuledRow({ onPress, selected, style, children, ...control }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;
  return (
    <Tap
      {...control}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected, style]}
      pressedStyle={styles.selected}
    >
      {children}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    ...skipOffscreen(size.row - 2 * space.sm),
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.carbonWash },
}));
