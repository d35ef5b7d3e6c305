import type { ConnectedApi } from '@garson/client';
import type { Refusal } from '@garson/domain';
import { host } from '../device/host';
import type { DeviceServices } from '../device/services';
import type { AppStore } from '../device/store';
import type { StoredValues } from '../storage/storedValues';
import { connectionSlice } from './connectionSlice';
import { serverData } from './serverData';

export const SERVER_KEY = 'serverUrl';
const CLOCK_KEY = 'clockOffsetMs';

interface Parts {
  services: DeviceServices;
  store: AppStore;
  values: StoredValues;
  onReconnect(): void;
}

/** The `Api` of whoever is signed in, and its connection as the store shows it. */
export class ServerLink {
  api: ConnectedApi;
  private readonly parts: Parts;

  constructor(parts: Parts) {
    this.parts = parts;
    this.api = this.create();
  }

  get serverUrl(): string {
    return this.parts.values.get<string>(SERVER_KEY) ?? host.defaultServerUrl;
  }

  /** Drops the last user's connection and everything that was read over it. */
  open(credentials?: { token: string; onSignedOut(refusal: Refusal): void }): void {
    const { store, onReconnect } = this.parts;
    this.api.close();
    const api = this.create(credentials);
    this.api = api;
    store.dispatch(serverData.util.resetApiState());
    store.dispatch(connectionSlice.actions.restored());

    api.connection.subscribe((online) => {
      store.dispatch(online ? connectionSlice.actions.restored() : connectionSlice.actions.lost(api.serverNow()));
      if (!online) return;
      onReconnect();
      this.refreshQueries();
    });
  }

  check(): void {
    this.api.connection.check();
  }

  /** If the socket has outlived a spell in the background, no reconnect comes to bring the screens up to date. */
  wake(): void {
    this.check();
    if (this.api.connection.isOnline()) this.refreshQueries();
  }

  /** Live queries look after themselves; this is for those that were read once. */
  refreshQueries(): void {
    this.parts.store.dispatch(serverData.util.invalidateTags(['readOnce']));
  }

  private create(credentials?: { token: string; onSignedOut(refusal: Refusal): void }): ConnectedApi {
    const { services, values } = this.parts;
    return services.createApi({
      ...credentials,
      baseUrl: this.serverUrl,
      clockOffsetMs: values.get<number>(CLOCK_KEY),
      onClockOffset: (offsetMs) => void values.set(CLOCK_KEY, offsetMs),
    });
  }
}
