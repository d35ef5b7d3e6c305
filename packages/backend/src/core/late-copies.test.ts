import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addRestaurant, TEST_BUSINESS } from '../testing';
import { restaurant } from '../testing/vitest';

test('a guest whose reply was lost learns that the order went in, even after the QR code is renewed', async () => {
  const r = await restaurant();
  const { id: tableId, token: tableToken } = r.table('T2');
  const order = { clientId: randomUUID(), tableToken, lines: r.lines('Çay') };
  const first = await r.nobody.call('guest.order', order);
  await r.mudur.call('tables.renewToken', { tableId });

  expect(await r.nobody.call('guest.order', order)).toEqual(first);
  for (const other of [{ lines: r.lines('Su') }, { tableToken: 'another' }, { clientId: randomUUID() }]) {
    await expect(r.nobody.call('guest.order', { ...order, ...other })).rejects.toMatchObject({ code: 'notFound' });
  }
});

test('a removal that is sent again succeeds again, for its own business only', async () => {
  const r = await restaurant();
  const rival = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
  const printer = { branchId: r.branchId, name: 'Kasa', printsBills: true, stationIds: [] };
  const { printerId } = await r.mudur.call('printers.createPreview', printer);
  const removal = { clientId: randomUUID(), printerId };
  await r.mudur.call('printers.remove', removal);

  expect(await r.mudur.call('printers.remove', removal)).toEqual({});
  await expect(r.mudur.call('printers.remove', { printerId })).rejects.toMatchObject({ code: 'notFound' });
  await expect(rival.mudur.call('printers.remove', removal)).rejects.toMatchObject({ code: 'notFound' });
});
