import type { ApiOptions, Clock, ConnectedApi } from '@garson/client';
import type { AuthClient } from '@garson/contract';
import type { Alerter } from '../alerts/alerter';
import type { DeviceStorage } from '../storage/deviceStorage';
import type { TokenVault } from '../storage/tokenVault';

/** All that the app takes from outside. Screen tests supply the local `Api` here. */
export interface DeviceServices {
  storage: DeviceStorage;
  vault: TokenVault;
  clock: Clock;
  alerter: Alerter;
  newId(): string;
  createApi(options: Omit<ApiOptions, 'platform'>): ConnectedApi;
  createAuthClient(baseUrl: string): AuthClient;
}
