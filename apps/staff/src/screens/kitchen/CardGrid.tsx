import type { Ticket } from '@garson/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../ui';
import { Card } from './Card';
import type { CardActions } from './useBoard';
import type { Station } from './useStation';

const MIN_CARD_WIDTH = 300;

interface Props {
  cards: readonly Ticket[];
  /** Each card names its station if it is one of these. */
  named: readonly Station[];
  actions: CardActions;
}

/** One wrapping list and not a list of rows: when a card leaves, the rest move up without being built again. */
export function CardGrid({ cards, named, actions }: Props): ReactElement {
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.grid}>
      {cards.map((ticket) => (
        <View key={ticket.id} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
          <Card ticket={ticket} stationName={named.find(({ id }) => id === ticket.stationId)?.name} actions={actions} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', padding: space.xs, paddingBottom: 96 },
  cell: { padding: space.xs },
});
