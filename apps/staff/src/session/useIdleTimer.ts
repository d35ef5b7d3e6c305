import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useDevice } from '../device/deviceContext';

const CHECK_EVERY_MS = 1_000;

/** Calls `onIdle` once the returned function has gone uncalled for `idleMs`; 0 means never. */
export function useIdleTimer(idleMs: number, onIdle: () => void): () => void {
  const { clock } = useDevice().services;
  const touchedAt = useRef(clock.now());
  const idle = useEffectEvent(onIdle);

  // The clock is read, not counted on: timers stand still while the device sleeps.
  useEffect(() => {
    if (idleMs === 0) return undefined;
    let cancel: () => void;
    const check = (): void => {
      if (clock.now() - touchedAt.current >= idleMs) idle();
      else cancel = clock.after(CHECK_EVERY_MS, check);
    };
    cancel = clock.after(CHECK_EVERY_MS, check);
    return () => cancel();
  }, [clock, idleMs]);

  return useCallback(() => {
    touchedAt.current = clock.now();
  }, [clock]);
}
