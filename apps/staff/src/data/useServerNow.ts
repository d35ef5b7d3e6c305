import { useEffect, useReducer } from 'react';
import { useDevice } from '../device/deviceContext';

/** The time by the server's clock. The component draws again every `everyMs`. */
export function useServerNow(everyMs: number): number {
  const { link, services } = useDevice();
  const [tick, advance] = useReducer((count: number) => count + 1, 0);
  // Each tick sets the timer for the next.
  useEffect(() => services.clock.after(everyMs, advance), [services, everyMs, tick]);
  return link.api.serverNow();
}
