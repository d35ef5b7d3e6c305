import type { MenuItem } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnitsInCart } from '../../cart/useCart';
import { orderText } from '../../text/order';
import { CountBadge, Icon, makeStyles, size, space, Tap, Text } from '../../ui';
import type { Picker } from './usePicker';

interface Props {
  item: MenuItem;
  picker: Picker;
  /** Smaller, and without the button for allergens, which a long press still opens. */
  compact?: boolean;
}

const ItemTile = memo(function ItemTile({ item, picker, compact }: Props): ReactElement {
  const styles = useStyles();
  const count = useUnitsInCart(picker.handle, item.id);
  const price = item.soldOut ? orderText.soldOut : formatAmount(item.price);
  return (
    <View style={[styles.cell, count > 0 && styles.chosen, item.soldOut && styles.soldOut]}>
      <Tap
        aria-label={[item.name, price, count > 0 && orderText.inCart(count)].filter(Boolean).join(', ')}
        disabled={item.soldOut}
        onPress={() => picker.pick(item)}
        onLongPress={() => picker.inspect(item)}
        style={compact ? styles.compact : styles.tile}
        pressedStyle={styles.chosen}
      >
        <Text
          bold
          variant={compact ? 'caption' : 'body'}
          tone={item.soldOut ? 'pencil' : 'ink'}
          numberOfLines={compact ? 2 : 3}
        >
          {item.name}
        </Text>
        <View style={styles.foot}>
          <Text variant="caption" bold={item.soldOut} tone={item.soldOut ? 'danger' : 'pencil'}>
            {price}
          </Text>
          <CountBadge count={count} />
        </View>
      </Tap>
      {!compact && (
        <Tap aria-label={orderText.details(item.name)} onPress={() => picker.inspect(item)} style={styles.info}>
          <Icon icon={Info} tone="pencil" />
        </Tap>
      )}
    </View>
  );
});

interface RowProps extends Omit<Props, 'item'> {
  items: readonly MenuItem[];
  columns: number;
}

/** One row of the ruled grid. */
export const TileRow = memo(function TileRow({ items, columns, picker, compact }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, { width: `${(100 * items.length) / columns}%` }]}>
      {items.map((item) => (
        <ItemTile key={item.id} item={item} picker={picker} compact={compact} />
      ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, backgroundColor: colors.paper, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  chosen: { backgroundColor: colors.carbonWash },
  soldOut: { backgroundColor: colors.freeWash },
  tile: {
    flexGrow: 1,
    minHeight: 84,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  compact: {
    flexGrow: 1,
    minHeight: 66,
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  foot: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  info: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 9,
  },
}));
