import type { Ticket } from '@garson/contract';
import { cookingTotals } from '@garson/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { kitchenText } from '../../text/kitchen';
import { makeStyles, space, Text } from '../../ui';

/** What is still to cook across the cards. It keeps its height when empty, so that the cards never jump. */
export function Totals({ cards }: { cards: readonly Ticket[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={kitchenText.totals} style={styles.strip}>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.totals}>
        {cookingTotals(cards).map(({ name, qty }) => (
          <Text key={name} variant="kitchen">
            <Text variant="heading" tone="carbon">
              {qty}
            </Text>{' '}
            {name}
          </Text>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { backgroundColor: colors.paper, borderBottomWidth: 1, borderColor: colors.rule },
  totals: { minHeight: 44, alignItems: 'center', gap: space.lg, paddingHorizontal: space.gutter },
}));
