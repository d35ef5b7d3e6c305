import type { Ticket } from '@garson/contract';
import { cookingTotals } from '@garson/domain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { kitchenText } from '../../text/kitchen';
import { IconButton, makeStyles, RuledRow, Sheet, space, Text } from '../../ui';

/** What is still to cook across the cards, with `children` at its end. Its height is fixed, so the cards never jump. */
export function Totals({ cards, children }: { cards: readonly Ticket[]; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [listing, setListing] = useState(false);
  const totals = cookingTotals(cards);
  return (
    <View style={styles.strip}>
      <View role="group" aria-label={kitchenText.totals} style={styles.grow}>
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.totals}
        >
          {totals.map(({ name, qty }) => (
            <Text key={name} variant="kitchen" numberOfLines={1} style={styles.total}>
              <Text variant="heading" tone="carbon">
                {qty}
              </Text>{' '}
              {name}
            </Text>
          ))}
        </ScrollView>
      </View>
      {children}
      <IconButton
        icon={ListOrdered}
        tone="carbon"
        label={kitchenText.allTotals}
        disabled={totals.length === 0}
        onPress={() => setListing(true)}
      />
      {listing && (
        <Sheet title={kitchenText.totals} onClose={() => setListing(false)}>
          {totals.map(({ name, qty }) => (
            <RuledRow key={name}>
              <Text variant="heading" tone="carbon" style={styles.qty}>
                {qty}
              </Text>
              <Text variant="kitchen" style={styles.grow}>
                {name}
              </Text>
            </RuledRow>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  grow: { flex: 1 },
  totals: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.md },
  total: { maxWidth: 260 },
  qty: { minWidth: 36, textAlign: 'right' },
}));
