import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Place, placeKey, type Spot } from '../../cart/place';
import { useServerNow } from '../../data/useServerNow';
import { floorText } from '../../text/floor';
import { inRows, Section, space, Text, useTwoPanes } from '../../ui';
import { type SlipGroup, seatedFor, type UnsentByPlace } from './slips';
import { TableSlip } from './TableSlip';

const SLIP_WIDTH = { phone: 116, tablet: 156 };
const SLIP_PITCH = 116;
const CLOCK_MS = 20_000;

interface Props {
  groups: readonly SlipGroup[];
  unsent: UnsentByPlace;
  onOpen: (place: Place) => void;
}

export function FloorGrid({ groups, unsent, onOpen }: Props): ReactElement {
  const now = useServerNow(CLOCK_MS);
  const { width, height, fontScale } = useWindowDimensions();
  const slipWidth = SLIP_WIDTH[useTwoPanes() ? 'tablet' : 'phone'] * Math.max(1, fontScale);
  const columns = Math.max(2, Math.floor(width / slipWidth));
  const rows = groups.flatMap((group) =>
    inRows(group.spots, columns).map((spots, index) => ({ key: `${group.id}:${index}`, group, index, spots })),
  );

  const slipOf = (spot: Spot): ReactElement => (
    <View key={spot.table?.id ?? spot.visit?.id ?? spot.label} style={[styles.cell, { width: `${100 / columns}%` }]}>
      <TableSlip
        spot={spot}
        seated={seatedFor(spot, now)}
        unsent={unsent.get(placeKey(spot.place))?.unsent}
        onOpen={onOpen}
      />
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.ceil(height / SLIP_PITCH)}
      contentContainerStyle={styles.list}
      renderItem={({ item: { group, index, spots } }) => (
        <>
          {index === 0 && <Section title={group.name} trailing={<Occupancy spots={group.spots} />} />}
          <View style={styles.row}>{spots.map(slipOf)}</View>
        </>
      )}
    />
  );
}

function Occupancy({ spots }: { spots: readonly Spot[] }): ReactElement | null {
  if (!spots.some(({ table }) => table)) return null;
  return (
    <Text variant="caption" tone="pencil">
      {floorText.occupancy(spots.filter(({ visit }) => visit).length, spots.length)}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.gutter },
  row: { flexDirection: 'row', paddingHorizontal: space.md },
  cell: { paddingHorizontal: space.xs, paddingTop: 10, paddingBottom: 2 },
});
