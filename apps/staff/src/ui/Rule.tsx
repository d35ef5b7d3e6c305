import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';

/** The pad's lines: `tear` goes before the totals, and `double` above the amount due. */
export function Rule({ kind }: { kind: 'tear' | 'double' }): ReactElement {
  const styles = useStyles();
  if (kind === 'double') return <View style={styles.double} />;
  // iOS dots a border only if all four sides have one, so three are clipped away.
  return (
    <View style={styles.clip}>
      <View style={styles.dots} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  double: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
  clip: { height: 2, overflow: 'hidden', backgroundColor: colors.paper },
  dots: { height: 8, marginHorizontal: -2, borderWidth: 2, borderStyle: 'dotted', borderColor: colors.edge },
}));
