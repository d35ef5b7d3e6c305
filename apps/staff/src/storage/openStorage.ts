import { openDatabaseSync } from 'expo-sqlite';
import type { DeviceStorage } from './deviceStorage';
import { openWatermelonStorage } from './watermelonStorage';

export async function openStorage(): Promise<DeviceStorage> {
  return openWatermelonStorage(openDatabaseSync('garson.db'));
}
