import { useCallback } from 'react';
import { useDevice } from '../device/deviceContext';
import { useToast } from '../ui';
import type { StaffAlert } from './alerter';

/** Gets someone's attention with a sound, a vibration and the words: as a notification, or else inside the app. */
export function useAlert(): (alert: StaffAlert) => void {
  const { alerter } = useDevice().services;
  const toast = useToast();
  return useCallback(
    async (alert) => {
      const shown = await alerter.raise(alert).catch(() => false);
      if (!shown) toast({ message: alert.body ? `${alert.title} · ${alert.body}` : alert.title });
    },
    [alerter, toast],
  );
}
