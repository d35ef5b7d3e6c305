import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  row?: boolean;
  wrap?: boolean;
  grow?: boolean;
  padded?: boolean;
  gap?: keyof typeof space;
}

/** Children in a column or a row, evenly spaced. */
export function Stack({ row, wrap, grow, padded, gap = 'md', style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap] },
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        padded && styles.padded,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  padded: { padding: space.gutter },
});
