import { memo, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { orderText } from '../../text/order';
import { inRows, makeStyles } from '../../ui';
import { TileRow } from './ItemTile';
import type { MenuState } from './useMenu';
import type { Picker } from './usePicker';

const TILE_WIDTH = 120;

function rowsFor(windowHeight: number, seated: boolean): number {
  if (windowHeight < 500) return 1;
  return windowHeight < 760 || seated ? 2 : 3;
}

interface Props {
  state: MenuState;
  picker: Picker;
  /** A party's orders need the room more than a third row does. */
  seated: boolean;
}

/** The items that a phone offers under the thumb without opening the menu. The menu's first ones fill any gap. */
export const BestSellers = memo(function BestSellers(props: Props): ReactElement | null {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // Tiles must not move under the thumb as the first order arrives.
  const [seated] = useState(props.seated);
  const { menu, bestSellers } = props.state;
  if (!menu) return null;
  const columns = Math.max(3, Math.floor(width / TILE_WIDTH));
  const items = [...new Set([...bestSellers, ...menu.items])].slice(0, columns * rowsFor(height, seated));
  return (
    <View role="group" aria-label={orderText.bestSellers} style={styles.grid}>
      {inRows(items, columns).map((row) => (
        <TileRow key={row[0]?.id} compact items={row} columns={columns} picker={props.picker} />
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  grid: { marginBottom: -1, borderTopWidth: 1, borderColor: colors.edge },
}));
