import { randomUUID } from 'node:crypto';
import { addRestaurant, localApi, PASSWORD, PINS, TEST_BUSINESS, withClientIds } from '@garson/backend/testing';
import { restaurant } from '@garson/backend/testing/vitest';
import { expect, test } from 'vitest';

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

async function paidOnce() {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  const payment = { clientId: randomUUID(), billId, method: 'card', amount: 50_00 };
  return { r, payment, first: await r.kasiyer.call('bills.pay', payment) };
}

test('a command’s stored outcome is given again only to someone who could make that call now', async () => {
  const { r, payment, first } = await paidOnce();
  const rival = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' });
  expect(await r.kasiyer2.call('bills.pay', payment)).toEqual(first);

  await r.patron.call('users.update', { userId: r.kasiyer.id, branchIds: [r.otherBranchId] });
  await refused(r.kasiyer.call('bills.pay', payment), 'forbidden');
  await refused(r.garson.call('bills.pay', payment), 'forbidden');
  await refused(rival.patron.call('bills.pay', payment), 'notFound');
  await refused(r.nobody.call('bills.pay', payment), 'signedOut');
});

test('a used clientId fetches nothing through another call, and means nothing in another business', async () => {
  const { r, payment } = await paidOnce();
  const { clientId } = payment;
  const request = (place) =>
    place.nobody.call('guest.request', { clientId, tableToken: place.table('T1').token, type: 'water' });
  await refused(request(r), 'clientIdConflict');
  await refused(
    r.mutfak.call('items.setSoldOut', { clientId, itemId: r.item('Çay').id, soldOut: true }),
    'clientIdConflict',
  );
  await refused(
    r.patron.call('shifts.open', { clientId, branchId: r.otherBranchId, openingFloat: 0 }),
    'clientIdConflict',
  );
  expect(await request(await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'rakip' }))).toHaveProperty(
    'requestId',
  );
});

test('someone who is turned away cannot use up the clientId of a command that is still on its way', async () => {
  const r = await restaurant();
  const order = { clientId: randomUUID(), tableId: r.table('T1').id, lines: r.lines('Çay') };
  await refused(r.mutfak.call('orders.create', order), 'forbidden');
  await refused(r.nobody.call('orders.create', order), 'signedOut');
  expect(await r.garson.call('orders.create', order)).toMatchObject({ status: 'sent' });
});

test('a print agent’s token is shown again only to the device that made it', async () => {
  const r = await restaurant();
  const create = { clientId: randomUUID(), branchId: r.branchId, name: 'Kasa' };
  const first = await r.mudur.call('printAgents.create', create);
  expect(await r.mudur.call('printAgents.create', create)).toEqual(first);
  await refused(r.patron.call('printAgents.create', create), 'clientIdConflict');
});

test('a right PIN approves nothing unless it is that of an active manager of this branch, and then only once', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  const halfOff = (approval) => r.kasiyer.call('bills.discount', { billId, type: 'pct', value: 50, approval });
  await refused(halfOff({ userId: r.kasiyer2.id, pin: PINS.kasiyer2 }), 'approvalRequired');
  await refused(halfOff({ userId: r.mudur.id, pin: PINS.patron }), 'wrongPin');
  expect((await halfOff(r.approval)).bill.total).toBe(100_00);
  await refused(halfOff(undefined), 'approvalRequired');

  const edit = (change) => r.patron.call('users.update', { userId: r.mudur.id, ...change });
  await edit({ branchIds: [r.otherBranchId] });
  await refused(halfOff(r.approval), 'approvalRequired');
  await edit({ branchIds: [r.branchId], active: false });
  await refused(halfOff(r.approval), 'approvalRequired');
  await edit({ active: true, pin: null });
  await refused(halfOff({ userId: r.mudur.id, pin: '' }), 'wrongPin');
});

test('a manager’s PIN does not open to a waiter what only the till may do', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  const writeOff = { billId, name: 'Ali', reason: 'Personel', approval: r.approval };
  await refused(r.garson.call('bills.writeOff', writeOff), 'forbidden');
});

test('a PIN never makes anyone a manager, not even by way of a promotion', async () => {
  const r = await restaurant();
  const switchTo = (person, secrets) =>
    r.garson.call('session.switchUser', { branchId: r.branchId, userId: person.id, ...secrets });
  await refused(switchTo(r.mudur, { pin: PINS.mudur }), 'forbidden');
  await refused(switchTo(r.mudur, { pin: PINS.mudur, password: PINS.mudur }), 'wrongPin');
  await refused(switchTo(r.kasiyer, {}), 'wrongPin');
  expect((await switchTo(r.mudur, { password: PASSWORD })).user.role).toBe('manager');

  const borrowed = withClientIds(localApi(r.backend, (await switchTo(r.kasiyer, { pin: PINS.kasiyer })).token));
  await r.patron.call('users.update', { userId: r.kasiyer.id, role: 'manager' });
  await refused(borrowed.call('users.list', {}), 'signedOut');
});

test('a manager can raise neither themselves nor anyone else, nor take over an owner’s account', async () => {
  const r = await restaurant();
  for (const change of [
    { userId: r.mudur.id, role: 'owner' },
    { userId: r.mudur.id, branchIds: [r.branchId, r.otherBranchId] },
    { userId: r.garson.id, role: 'manager' },
    { userId: r.patron.id, password: 'yepyeni bir şifre' },
    { userId: r.patron.id, pin: '9753' },
  ]) {
    await refused(r.mudur.call('users.update', change), 'forbidden');
  }
});

test('a cashier neither sees nor touches a colleague’s drawer', async () => {
  const r = await restaurant();
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  const { billId } = await r.order('T1', 'Adana');
  const { call } = r.kasiyer2;
  expect(await call('shifts.list', { branchId: r.branchId })).toEqual({ own: null, others: [] });
  await refused(call('shifts.moveCash', { shiftId, direction: 'out', amount: 1_00, reason: 'Ekmek' }), 'forbidden');
  await refused(call('shifts.close', { shiftId, countedCash: 0 }), 'forbidden');
  await refused(call('bills.pay', { billId, method: 'cash', amount: 1_00, authorId: r.kasiyer.id }), 'forbidden');
});
