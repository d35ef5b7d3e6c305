import type { Ticket } from '@garson/contract';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useFirstFew } from '../../ui';
import { Card } from './Card';
import { packCards } from './packing';
import type { CardActions } from './useBoard';
import type { Station } from './useStation';

const MIN_CARD_WIDTH = 300;
const UNDO_BAR_HEIGHT = 96;

/** What a card is taken to measure in the one frame before it has been. */
const likelyHeight = ({ lines }: Ticket): number => 144 + 60 * lines.length;

export interface CardGridHandle {
  scrollTo(ticket: Ticket): void;
}

interface Props {
  ref: Ref<CardGridHandle>;
  cards: readonly Ticket[];
  /** Each card names its station if it is one of these. */
  named: readonly Station[];
  actions: CardActions;
}

/** One list placed by hand, and not a list for each column: when a card leaves, the rest move without being rebuilt. */
export function CardGrid({ ref, cards, named, actions }: Props): ReactElement {
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH));
  const scroller = useRef<ScrollView>(null);
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const { places, height } = packCards(
    cards.map((ticket) => measured[ticket.id] ?? likelyHeight(ticket)),
    columns,
  );
  useImperativeHandle(ref, () => ({
    scrollTo: (ticket) => scroller.current?.scrollTo({ y: places[cards.indexOf(ticket)]?.top }),
  }));

  // A display that another screen covers measures nothing. Cards that have left are forgotten here too.
  const measure = (id: string, cardHeight: number): void =>
    setMeasured((known) => {
      if (cardHeight === 0 || known[id] === cardHeight) return known;
      const present = Object.entries(known).filter(([key]) => cards.some((card) => card.id === key));
      return { ...Object.fromEntries(present), [id]: cardHeight };
    });

  const shown = useFirstFew(cards, columns * 2);
  const share = 100 / columns;
  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
      <View style={{ height }}>
        {shown.map((ticket, index) => {
          const { column = 0, top = 0 } = places[index] ?? {};
          const stationName = named.find(({ id }) => id === ticket.stationId)?.name;
          return (
            <View
              key={ticket.id}
              onLayout={({ nativeEvent }) => measure(ticket.id, nativeEvent.layout.height)}
              style={[styles.cell, { top, left: `${column * share}%`, width: `${share}%` }]}
            >
              <Card ticket={ticket} stationName={stationName} actions={actions} />
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.xs, paddingBottom: UNDO_BAR_HEIGHT },
  cell: { position: 'absolute', padding: space.xs },
});
