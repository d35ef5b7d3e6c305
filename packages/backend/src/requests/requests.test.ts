import { expect, test } from 'vitest';
import { restaurant } from '../testing/vitest';

test('a table has one open request of each type, however many guests tap', async () => {
  const r = await restaurant();
  const taps = await Promise.all(Array.from({ length: 5 }, () => r.guestRequest('T2', 'water')));
  r.clock.advance(1000);
  await r.guestRequest('T2', 'waiter');
  await r.guestRequest('T3', 'water');

  expect(new Set(taps.map(({ requestId }) => requestId)).size).toBe(1);
  expect((await r.garson.call('requests.open', { branchId: r.branchId })).requests).toMatchObject([
    { tableLabel: 'T2', type: 'water' },
    { tableLabel: 'T2', type: 'waiter' },
    { tableLabel: 'T3', type: 'water' },
  ]);
});

test('the first to handle a request is recorded, and the table may then ask again', async () => {
  const r = await restaurant();
  const request = await r.guestRequest('T2', 'water');
  await r.garson.call('requests.handle', request);
  expect(await r.garson2.call('requests.handle', request)).toEqual(request);

  expect(await r.db.selectFrom('requests').select('handledBy').execute()).toEqual([{ handledBy: r.garson.id }]);
  expect((await r.onFloor('T2')).openRequests).toBe(0);
  expect(await r.guestRequest('T2', 'water')).not.toEqual(request);
});

test('asking for the bill marks the table until it pays or orders again', async () => {
  const r = await restaurant();
  await r.order('T2', 'Adana');
  await r.garson.call('requests.handle', await r.guestRequest('T2', 'bill'));
  expect((await r.onFloor('T2')).state).toBe('billRequested');

  await r.order('T2', 'Çay');
  expect((await r.onFloor('T2')).state).toBe('occupied');
});

test('asking for the bill at a table that has none calls the staff and leaves it free', async () => {
  const r = await restaurant();
  await r.guestRequest('T2', 'bill');

  expect(await r.onFloor('T2')).toMatchObject({ state: 'free', openRequests: 1 });
});
