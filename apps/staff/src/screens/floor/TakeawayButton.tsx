import type { Floor } from '@garson/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { floorText } from '../../text/floor';
import { Button } from '../../ui';
import { takeawaysOf } from './slips';
import { useUnsent } from './useUnsent';

const text = floorText.takeaway;

export function TakeawayButton({ floor, onPress }: { floor: Floor; onPress: () => void }): ReactElement {
  const label = text.counted(takeawaysOf(floor, useUnsent(floor)).length);
  return <Button kind="quiet" icon={ShoppingBag} label={label} accessibilityLabel={text.open} onPress={onPress} />;
}
