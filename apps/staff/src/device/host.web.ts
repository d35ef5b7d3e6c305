import { newUuid } from '@garson/client';
import type { Host } from './host';

const system = /Android|iPhone|iPad|Windows|Mac/.exec(navigator.userAgent)?.[0];

export const host: Host = {
  defaultServerUrl: location.origin,
  deviceName: system ? `Tarayıcı (${system})` : 'Tarayıcı',
  newId: () => newUuid(),
  leaveFor: (serverUrl) => location.assign(serverUrl),

  onWake(listener) {
    const events = ['online', 'offline', 'visibilitychange'];
    for (const event of events) addEventListener(event, listener);
    return () => {
      for (const event of events) removeEventListener(event, listener);
    };
  },

  onLink: () => () => undefined,
};
