import { randomUUID } from 'node:crypto';
import { GUEST_LIMITS } from '@garson/domain';
import { expect, test } from 'vitest';
import { restaurant } from '../testing/vitest';

const TOO_MANY = { code: 'tooManyRequests' };

test('a line holds 20 units, and an order 60 however it is divided', async () => {
  const r = await restaurant();
  const twenty = { item: 'Çay', qty: 20 };

  await expect(r.guestOrder('T2', 'Su', { item: 'Çay', qty: 21 })).rejects.toMatchObject({
    code: 'tooManyUnits',
    lineIndex: 1,
  });
  await expect(r.guestOrder('T2', twenty, twenty, twenty, 'Su')).rejects.toMatchObject({ code: 'tooManyUnits' });
  expect(await r.guestOrder('T2', twenty, twenty, twenty)).toMatchObject({ status: 'pending' });
});

test('a table at its cap of pending orders holds up neither another table nor the staff', async () => {
  const r = await restaurant();
  const burst = await Promise.allSettled(Array.from({ length: 12 }, () => r.guestOrder('T2', 'Çay')));

  expect(burst.filter(({ status }) => status === 'rejected')).toMatchObject(Array(4).fill({ reason: TOO_MANY }));
  expect((await r.onFloor('T2')).pendingApprovals).toBe(8);
  expect(await r.guestOrder('T3', 'Çay')).toMatchObject({ status: 'pending' });
  expect(await r.order('T2', { item: 'Çay', qty: 40 })).toMatchObject({ status: 'sent' });
  await r.guestRequest('T2', 'waiter');
  expect((await r.onFloor('T2')).openRequests).toBe(1);
});

test('an order turned away by the cap goes through under the same clientId once there is room', async () => {
  const r = await restaurant();
  const { orderId } = await r.guestOrder('T2', 'Çay');
  for (let placed = 1; placed < GUEST_LIMITS.pendingOrders; placed++) await r.guestOrder('T2', 'Çay');
  const input = { tableToken: r.table('T2').token, lines: r.lines('Su'), clientId: randomUUID() };
  await expect(r.nobody.call('guest.order', input)).rejects.toMatchObject(TOO_MANY);

  await r.garson.call('orders.approve', { orderId });
  expect(await r.nobody.call('guest.order', input)).toMatchObject({ status: 'pending' });
});

test('a table places 20 orders in ten minutes, however fast they are rejected', async () => {
  const r = await restaurant();
  for (let placed = 0; placed < 20; placed++) {
    const { orderId } = await r.guestOrder('T2', 'Çay');
    await r.garson.call('orders.reject', { orderId, reasonId: 'nobodyThere' });
  }

  await expect(r.guestOrder('T2', 'Çay')).rejects.toMatchObject(TOO_MANY);
  expect(await r.guestOrder('T3', 'Çay')).toMatchObject({ status: 'pending' });
  r.clock.advance(10 * 60_000);
  expect(await r.guestOrder('T2', 'Çay')).toMatchObject({ status: 'pending' });
});

test('a table calls 12 times in ten minutes, however fast it is answered', async () => {
  const r = await restaurant();
  for (let made = 0; made < 12; made++) await r.garson.call('requests.handle', await r.guestRequest('T2', 'water'));

  await expect(r.guestRequest('T2', 'waiter')).rejects.toMatchObject(TOO_MANY);
  await r.guestRequest('T3', 'waiter');
  r.clock.advance(10 * 60_000);
  await r.guestRequest('T2', 'waiter');
  expect((await r.garson.call('requests.open', { branchId: r.branchId })).requests).toMatchObject([
    { tableLabel: 'T3' },
    { tableLabel: 'T2' },
  ]);
});
