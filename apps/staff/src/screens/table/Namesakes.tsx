import type { Floor } from '@garson/contract';
import { formatAmount } from '@garson/domain';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { type Spot, takeawaysAt } from '../../cart/place';
import { useStack } from '../../navigation/useStack';
import { tableText } from '../../text/table';
import { Banner } from '../../ui';
import { stateWordOf } from '../floor/slips';

const text = tableText.namesake;

/** The other takeaways under this one's name, so that none is left unpaid or on the counter. */
export function Namesakes({ floor, spot }: { floor: Floor; spot: Spot }): ReactElement {
  const stack = useStack();
  const others = takeawaysAt(floor, spot.place).filter(({ visit }) => visit?.id !== spot.visit?.id);
  return (
    <>
      {others.map((other) => (
        <Banner
          key={other.visit?.id}
          tone="waiting"
          icon={ShoppingBag}
          title={text.title}
          detail={[stateWordOf(other), other.visit?.remaining && formatAmount(other.visit.remaining)]
            .filter(Boolean)
            .join(' · ')}
          action={{ label: text.open, onPress: () => stack.replaceParams(other.place) }}
        />
      ))}
    </>
  );
}
