import { MINUTE_MS } from '@garson/domain';
import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

test('a paid takeaway leaves an open floor screen after two hours, though nothing is written', async () => {
  const r = await restaurant();
  const { branchId } = r;
  const { billId } = await r.garson.call('orders.create', { branchId, takeawayName: 'Ayşe', lines: r.lines('Adana') });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 200_00 });
  const floor = record(r.garson, 'floor.list', { branchId });
  await expect.poll(() => floor.latest?.takeaways).toHaveLength(1);

  r.clock.advance(121 * MINUTE_MS);
  await r.backend.catchUp();
  await expect.poll(() => floor.latest?.takeaways).toEqual([]);
});
