import type { Menu, MenuItem } from '@garson/contract';
import { useEffect, useMemo, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOnline } from '../../data/useOnline';
import { useDevice } from '../../device/deviceContext';
import { useSession } from '../../session/useSession';
import { useStored } from '../../storage/useStored';

const RANK_AGAIN_MS = 60 * 60_000;

const rankingKey = (branchId: string): string => `bestSellers:${branchId}`;

export interface MenuState {
  menu: Menu | undefined;
  /** Best first; none until something has been sold. */
  bestSellers: MenuItem[];
  error: string | undefined;
  retry: () => void;
}

export function useMenu(): MenuState {
  const branchId = useSession().branch.id;
  const { data: menu, error, refetch } = useLive('menu.get', { branchId });
  const [latest] = useStored<string[]>(rankingKey(branchId));
  // A new ranking waits for the next screen: tiles must not move under the thumb.
  const [first] = useState(latest);
  const ranking = first ?? latest;
  const message = error?.message;
  return useMemo(() => {
    const items = new Map(menu?.items.map((item) => [item.id, item]));
    const bestSellers = ranking?.flatMap((id) => items.get(id) ?? []) ?? [];
    return { menu, bestSellers, error: message, retry: refetch };
  }, [menu, ranking, message, refetch]);
}

/** Keeps the ranking on the device. It is a heavy query, so it is asked for hourly and no screen waits for it. */
export function BestSellersKeeper(): null {
  const branchId = useSession().branch.id;
  const { link, values } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const rank = (): Promise<unknown> =>
      link.api.call('menu.bestSellers', { branchId }).then(
        ({ itemIds }) => values.set(rankingKey(branchId), itemIds),
        // The last ranking will do until the next try.
        () => undefined,
      );
    void rank();
    const timer = setInterval(rank, RANK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [link, values, branchId, online]);
  return null;
}
