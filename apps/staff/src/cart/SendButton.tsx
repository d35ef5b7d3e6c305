import type { Menu } from '@garson/contract';
import { formatAmount, LIMITS, totalOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useOutbox } from '../outbox/useOutbox';
import { useSession } from '../session/useSession';
import { orderText } from '../text/order';
import { Button, useToast } from '../ui';
import { lineProblem } from './againstMenu';
import { type Cart, choicesOf, heldCourses } from './cart';
import { PartyLeftSheet } from './PartyLeftSheet';
import { addressOf, type Place, placeAfterOrder, type Spot } from './place';
import { useCart, useCartHandle } from './useCart';

function whyNotSend({ lines }: Cart, menu: Menu | undefined): string | null {
  if (lines.length > LIMITS.linesPerOrder) return orderText.cart.tooLong;
  const problem = menu && lines.map((line) => lineProblem(line, menu)).find(Boolean);
  return problem ? orderText.cart.mendFirst(problem) : null;
}

interface Props {
  spot: Spot;
  menu: Menu | undefined;
  /** The order is safe on this device. The outbox takes it from there. */
  onSaved?: (to: Place) => void;
  /** The cart was kept, and the waiter has been told why. */
  onKept?: () => void;
}

export function SendButton({ spot, menu, onSaved, onKept }: Props): ReactElement {
  const handle = useCartHandle(spot.place);
  const cart = useCart(handle);
  const { branch } = useSession();
  const { enqueue } = useOutbox();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const leftParty = cart?.visitId === spot.visit?.id ? undefined : cart?.visitId;

  const keep = (message: string): void => {
    toast({ message, tone: 'danger' });
    onKept?.();
  };

  const send = async (sent: Cart, to: Spot): Promise<void> => {
    setAsking(false);
    const problem = whyNotSend(sent, menu);
    if (problem) return keep(problem);
    const payload = {
      ...addressOf(to, branch.id),
      clientId: sent.clientId,
      lines: sent.lines.map((line) => ({ itemId: line.itemId, ...choicesOf(line), shownPrice: line.unitPrice })),
      heldCourses: heldCourses(sent, branch.holdLaterCourses),
      guestCount: sent.guestCount,
    };
    const saved = await enqueue({ payload, tableLabel: to.label, cart: sent }, handle.key);
    return saved ? onSaved?.(placeAfterOrder(to)) : keep(orderText.cart.notSaved);
  };

  const filled = cart !== undefined && cart.lines.length > 0;
  return (
    <>
      <Button
        large
        grow
        label={orderText.cart.send}
        detail={filled ? formatAmount(totalOf(cart.lines)) : undefined}
        disabled={!filled}
        onPress={() => (leftParty ? setAsking(true) : cart && void send(cart, spot))}
      />
      {asking && cart && leftParty && (
        <PartyLeftSheet
          spot={spot}
          visitId={leftParty}
          onSend={(to) => void send(cart, to)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
