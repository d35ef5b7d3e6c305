import type { ConnectedApi } from '@garson/client';
import { createContext, useContext, useEffect, useReducer, useSyncExternalStore } from 'react';

export const ApiContext = createContext<ConnectedApi | undefined>(undefined);

/** Signed out, it reaches the public operations only. */
export function useApi(): ConnectedApi {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi needs an ApiContext above it');
  return api;
}

export function useOnline(): boolean {
  const { connection } = useApi();
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}

export function useServerNow(everyMs: number): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return useApi().serverNow();
}
