import { describe, expect, test } from 'vitest';
import { serveRestaurant } from './testing/loopback';

/** A cashier's socket and a colleague's, each watching the floor, the till and their own profile. */
async function watching() {
  const { r, socket, call } = await serveRestaurant();
  const [cashier, colleague] = [await socket(r.kasiyer.signedIn.token), await socket(r.kasiyer2.signedIn.token)];
  for (const device of [cashier, colleague]) {
    for (const query of ['floor.list', 'bills.open', 'session.get'])
      expect(await device.watch(query, query, { branchId: r.branchId })).toMatchObject({ type: 'result' });
  }

  /** Takes an order, and waits until the colleague has it. Whatever the cashier was sent has arrived by then. */
  async function orderTakeaway() {
    await r.garson.call('orders.create', { branchId: r.branchId, takeawayName: 'Sonraki', lines: r.lines('Çay') });
    for (const query of ['floor.list', 'bills.open'])
      await expect.poll(() => JSON.stringify(colleague.about(query))).toContain('Sonraki');
    await cashier.watch('last', 'no.such');
  }
  const latest = (query) => cashier.about(query).at(-1);
  return { r, call, cashier, latest, orderTakeaway };
}

describe.each([
  ['deactivation', () => ({ active: false }), 'inactiveUser'],
  ['a new password', () => ({ password: 'yepyeni bir şifre' }), 'signedOut'],
  ['a move to another branch', (r) => ({ branchIds: [r.otherBranchId] }), 'forbidden'],
  ['becoming a cook', () => ({ role: 'kitchen' }), 'forbidden'],
])('%s', (_, change, code) => {
  test('ends what an open socket watches, and nothing later reaches it', async () => {
    const { r, call, cashier, latest, orderTakeaway } = await watching();
    await r.patron.call('users.update', { userId: r.kasiyer.id, ...change(r) });
    await orderTakeaway();

    expect(latest('floor.list')).toMatchObject({ type: 'error', code });
    expect(latest('bills.open')).toMatchObject({ type: 'error', code });
    expect(JSON.stringify(cashier.messages)).not.toContain('Sonraki');
    expect(await cashier.watch('again', 'floor.list', { branchId: r.branchId })).toMatchObject({ code });
    expect(await call(r.kasiyer, 'shifts.open', { branchId: r.branchId, openingFloat: 0 })).toMatchObject({ code });
  });
});

test('a cashier who becomes a waiter loses the till, keeps the floor, and is told the new role', async () => {
  const { r, latest, orderTakeaway } = await watching();
  await r.mudur.call('users.update', { userId: r.kasiyer.id, role: 'waiter' });
  await orderTakeaway();

  expect(latest('bills.open')).toMatchObject({ type: 'error', code: 'forbidden' });
  expect(latest('floor.list').data.takeaways).toHaveLength(1);
  await expect.poll(() => latest('session.get').data.user.role).toBe('waiter');
});

test('a manager who becomes a cashier no longer sees the other shifts, and can no longer approve', async () => {
  const { r, socket, call } = await serveRestaurant();
  await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  const { billId } = await r.order('T1', 'Adana');
  const manager = await socket(r.mudur.signedIn.token);
  expect((await manager.watch(1, 'shifts.list', { branchId: r.branchId })).data.others).toHaveLength(1);

  await r.patron.call('users.update', { userId: r.mudur.id, role: 'cashier' });
  await expect.poll(() => manager.about(1).at(-1).data.others).toEqual([]);
  expect(
    await call(r.kasiyer, 'bills.discount', { billId, type: 'pct', value: 50, approval: r.approval }),
  ).toMatchObject({ status: 403, code: 'approvalRequired' });
});

test('signing out ends the socket’s queries, and so does a change of token on it', async () => {
  const { r, cashier, latest, orderTakeaway } = await watching();
  cashier.send({ type: 'auth', token: r.mutfak.signedIn.token });
  expect(await cashier.watch('pass', 'kds.pass', { branchId: r.branchId })).toMatchObject({ type: 'result' });
  await r.mutfak.call('session.signOut', {});
  await orderTakeaway();

  await expect.poll(() => latest('pass').code).toBe('signedOut');
  expect(JSON.stringify(cashier.messages)).not.toContain('Sonraki');
});
