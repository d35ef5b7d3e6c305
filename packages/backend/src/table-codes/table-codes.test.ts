import { expect, test } from 'vitest';
import { record, restaurant } from '../testing/vitest';

test('every table has a token of its own, of 192 random bits, under the public address', async () => {
  const r = await restaurant({ env: { publicUrl: () => 'https://pos.example' } });
  const { cards } = await r.mudur.call('tables.qrCards', { branchId: r.branchId });

  expect(cards.map(({ label }) => label)).toEqual(['T1', 'T2', 'T3', 'T4', 'B1', 'B2']);
  expect(new Set(cards.map(({ url }) => url)).size).toBe(6);
  for (const { url } of cards) expect(url).toMatch(/^https:\/\/pos\.example\/m\/[\w-]{32}$/);
  expect((await r.mudur.call('tables.qr', { tableId: r.table('T1').id })).url).toBe(cards[0].url);
});

test("a table's id, or nearly its token, opens nothing", async () => {
  const r = await restaurant();
  const { id, token } = r.table('T2');

  for (const tableToken of [id, token.slice(0, -1), `${token}a`, '%', '']) {
    await expect(r.nobody.call('guest.menu', { tableToken })).rejects.toMatchObject({ code: 'notFound' });
  }
});

test('renewing a token ends the old card and its open pages, and no other table', async () => {
  const r = await restaurant();
  const tableId = r.table('T2').id;
  const openPage = record(r.nobody, 'guest.menu', { tableToken: r.table('T2').token });
  await expect.poll(() => openPage.latest).toBeDefined();
  await r.mudur.call('tables.renewToken', { tableId });

  await expect.poll(() => openPage.refusal?.code).toBe('notFound');
  await expect(r.guestOrder('T2', 'Çay')).rejects.toMatchObject({ code: 'notFound' });
  await expect(r.guestRequest('T2', 'waiter')).rejects.toMatchObject({ code: 'notFound' });
  expect(await r.guestOrder('T3', 'Çay')).toMatchObject({ status: 'pending' });
  const { token } = await r.mudur.call('tables.qr', { tableId });
  expect(await r.nobody.call('guest.menu', { tableToken: token })).toMatchObject({ tableLabel: 'T2' });
});
