import { unitsOf } from '@garson/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../device/deviceContext';
import { useAppSelector } from '../device/store';
import { useSession } from '../session/useSession';
import { selectStored } from '../storage/storedSlice';
import { type Cart, emptyCart } from './cart';
import { type Place, placeKey } from './place';

/** The way to one stored cart. It does not change as the cart does. */
export interface CartHandle {
  key: string;
  change: (edit: (cart: Cart) => Cart) => void;
}

/** On a shared device each person has their own carts, so that nobody sends what another was still taking. */
function useKeyPrefix(): string {
  const { user, branch } = useSession();
  return `cart:${user.id}:${branch.id}:`;
}

/** A cart begun through this handle remembers `visitId`, the party seated there. */
export function useCartHandle(at: Place, visitId?: string): CartHandle {
  // A place is built anew at every push, so the first one is kept for as long as it names the same cart.
  const [place, setPlace] = useState(at);
  if (placeKey(place) !== placeKey(at)) setPlace(at);
  const seated = useRef(visitId);
  useEffect(() => {
    seated.current = visitId;
  }, [visitId]);
  const { values, services } = useDevice();
  const key = useKeyPrefix() + placeKey(place);
  return useMemo(
    () => ({
      key,
      change(edit) {
        const before = values.get<Cart>(key) ?? emptyCart(services.newId(), place);
        const cart = edit(before.lines.length > 0 ? before : { ...before, visitId: seated.current });
        // If the disk fails, the cart lives on in memory, and sending it says so.
        void values.set(key, cart.lines.length > 0 || cart.guestCount ? cart : undefined);
      },
    }),
    [key, place, values, services],
  );
}

export function useCart({ key }: CartHandle): Cart | undefined {
  return useAppSelector((state) => selectStored<Cart>(state, key));
}

/** Of one item, or of the whole cart. The caller is redrawn only when this number changes. */
export function useUnitsInCart({ key }: CartHandle, itemId?: string): number {
  return useAppSelector((state) => {
    const lines = selectStored<Cart>(state, key)?.lines ?? [];
    return unitsOf(itemId ? lines.filter((line) => line.itemId === itemId) : lines);
  });
}

export function useCartFilled({ key }: CartHandle): boolean {
  return useAppSelector((state) => Boolean(selectStored<Cart>(state, key)?.lines.length));
}

/** Where this person has begun an order and not sent it. */
export function useDraftPlaces(): Place[] {
  const prefix = useKeyPrefix();
  return useAppSelector(
    (state) =>
      Object.keys(state.stored).flatMap((key) => {
        const cart = key.startsWith(prefix) ? selectStored<Cart>(state, key) : undefined;
        return cart?.lines.length ? [cart.place] : [];
      }),
    shallowEqual,
  );
}
