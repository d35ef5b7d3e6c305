import type { Backend } from '@garson/backend';
import { Refusal } from '@garson/domain';
import { mustEqual, mustHold } from './audit/finding';
import type { Device } from './devices/device';

/** On a sound network every device shows what a fresh query gives, and has nothing left to send. */
export async function checkConverged(devices: readonly Device[], backend: Backend): Promise<void> {
  for (const device of devices) {
    const { connection } = device;
    mustEqual(device.unsent(), [], 'Every queue empties', device.name);
    mustHold(connection?.api.connection.isOnline(), 'Every device is back online', device.name);

    for (const { name, input, data, refusal } of device.screen.views()) {
      const fresh = await backend.call(name, input, { token: connection?.token }).then(
        (result) => ({ data: JSON.parse(JSON.stringify(result)) }),
        (error: unknown) => (error instanceof Refusal ? { refusal: error.code } : Promise.reject(error)),
      );
      mustEqual(refusal ? { refusal } : { data }, fresh, 'A screen equals a fresh query', [device.name, name, input]);
    }
  }
}
