import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from './theme';

interface Props {
  main: ReactNode;
  side: ReactNode;
  sideWidth?: number;
}

/** A tablet's layout: the main pane, and a fixed one on its right. */
export function Panes({ main, side, sideWidth = 400 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.main}>{main}</View>
      <View style={[styles.side, { width: sideWidth }]}>{side}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  side: { borderLeftWidth: 1, borderColor: colors.rule },
}));
