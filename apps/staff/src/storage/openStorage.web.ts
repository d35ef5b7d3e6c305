import type { DeviceStorage } from './deviceStorage';
import { openIndexedDbStorage } from './indexedDbStorage';

/** WatermelonDB's web adapter is not used: it loses writes when a tab closes, and tabs overwrite each other. */
export function openStorage(): Promise<DeviceStorage> {
  return openIndexedDbStorage('garson');
}
