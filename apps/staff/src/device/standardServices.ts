import { createApi, createAuthClient, standardPlatform } from '@garson/client';
import { createAlerter } from '../alerts/alerter';
import { openStorage } from '../storage/openStorage';
import { tokenVault } from '../storage/tokenVault';
import { deviceText } from '../text/device';
import { host } from './host';
import type { DeviceServices } from './services';

export async function standardServices(): Promise<DeviceServices> {
  const platform = standardPlatform();
  return {
    storage: await openStorage(),
    vault: tokenVault,
    clock: platform,
    alerter: createAlerter(deviceText.alertChannel),
    newId: host.newId,
    createApi: (options) => createApi({ ...options, platform }),
    createAuthClient: (baseUrl) => createAuthClient({ baseUrl, platform }),
  };
}
