import type { GuestMenu, GuestProgress } from '@garson/contract';
import type { Refusal } from '@garson/domain';
import { useEffect, useState } from 'react';
import { useCartState, useTable } from './table';

export function useMenu(): { menu?: GuestMenu; refusal?: Refusal } {
  const { api, tableToken } = useTable();
  const [state, setState] = useState<{ menu?: GuestMenu; refusal?: Refusal }>({});
  useEffect(
    () =>
      api.watch(
        'guest.menu',
        { tableToken },
        { next: (menu) => setState({ menu }), error: (refusal) => setState({ refusal }) },
      ),
    [api, tableToken],
  );
  return state;
}

/** This browser's orders and the table's open requests. An order whose reply was lost is found to have arrived here. */
export function useProgress(): GuestProgress | undefined {
  const { api, tableToken, cart } = useTable();
  const [progress, setProgress] = useState<GuestProgress>();
  // Joined, so that reading the same orders from storage again does not subscribe again.
  const followed = useCartState()
    .sent.map(({ clientId }) => clientId)
    .join();

  useEffect(() => {
    const next = (latest: GuestProgress): void => {
      setProgress(latest);
      for (const { clientId } of latest.orders) cart.arrived(clientId);
    };
    return api.watch('guest.progress', { tableToken, clientIds: followed ? followed.split(',') : [] }, { next });
  }, [api, tableToken, cart, followed]);
  return progress;
}
