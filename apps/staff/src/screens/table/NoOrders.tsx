import NotepadText from 'lucide-react-native/icons/notepad-text';
import type { ReactElement } from 'react';
import type { Spot } from '../../cart/place';
import { type CartHandle, useCart } from '../../cart/useCart';
import { tableText as text } from '../../text/table';
import { EmptyState } from '../../ui';

interface Props {
  spot: Spot;
  handle: CartHandle;
  onGuests: () => void;
}

/** A blank pad. A table that is being seated is offered its guest count, and never made to give it. */
export function NoOrders({ spot, handle, onGuests }: Props): ReactElement {
  const count = useCart(handle)?.guestCount;
  const guests = { label: count ? text.guests(count) : text.guestCount, onPress: onGuests };
  return (
    <EmptyState
      icon={NotepadText}
      title={text.noOrders}
      detail={text.noOrdersDetail}
      action={spot.table ? guests : undefined}
    />
  );
}
