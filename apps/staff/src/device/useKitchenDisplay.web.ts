import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Keeps the display on where the browser allows it: there is no wake lock on plain http. A tab cannot lock rotation. */
export function useKitchenDisplay(): void {
  useFocusEffect(
    useCallback(() => {
      if (!('wakeLock' in navigator)) return undefined;
      let lock: Promise<WakeLockSentinel | undefined> | undefined;
      // The browser drops the lock whenever the tab is hidden, and declines it on a low battery.
      const acquire = (): void => {
        if (!document.hidden) lock = navigator.wakeLock.request('screen').catch(() => undefined);
      };
      acquire();
      document.addEventListener('visibilitychange', acquire);
      return () => {
        document.removeEventListener('visibilitychange', acquire);
        void lock?.then((held) => held?.release());
      };
    }, []),
  );
}
