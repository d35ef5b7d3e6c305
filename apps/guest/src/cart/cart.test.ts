import { randomUUID } from 'node:crypto';
import { localApi } from '@garson/backend/testing';
import { restaurant } from '@garson/backend/testing/vitest';
import { NoAnswerError } from '@garson/client';
import { chooseLine, GUEST_LIMITS, Refusal } from '@garson/domain';
import { expect, test } from 'vitest';
import { Cart } from './cart';

/** One phone: `open` is a page load, and while `signal.losesReplies` the server hears but is not heard. */
async function phone() {
  const r = await restaurant();
  const stored = new Map();
  const signal = { losesReplies: false, isRateLimited: false };
  const api = {
    async call(name, input) {
      if (signal.isRateLimited) throw new Refusal('tooManyRequests', 'Çok sık istek gönderildi.');
      const result = await localApi(r.backend).call(name, input);
      if (signal.losesReplies) throw new NoAnswerError('timeout');
      return result;
    },
  };
  return {
    r,
    signal,
    line: (name, qty = 1) => chooseLine(r.item(name), { optionIds: [], qty, note: '' }),
    pending: async () => (await r.garson.call('approvals.pending', { branchId: r.branchId })).orders,
    open: (label = 'T2') =>
      new Cart({
        api,
        tableToken: r.table(label).token,
        shelf: { get: (key) => stored.get(key) ?? null, set: (key, value) => stored.set(key, value) },
        now: () => r.clock.now,
        newId: randomUUID,
      }),
  };
}

test('a cart survives a reload, belongs to its table, and is forgotten after six hours', async () => {
  const { r, open, line } = await phone();
  open().add(line('Çay'), line('Çay'));

  expect(open().snapshot().lines).toMatchObject([{ name: 'Çay', qty: 2 }]);
  expect(open('T3').snapshot().lines).toEqual([]);
  r.clock.advance(6 * 3600_000);
  expect(open().snapshot().lines).toEqual([]);
});

test('a lost reply, a reload and a second try make one order; an identical cart makes another', async () => {
  const { open, line, signal, pending } = await phone();
  const before = open();
  before.add(line('Adana'));
  signal.losesReplies = true;
  await expect(before.send()).rejects.toBeInstanceOf(NoAnswerError);

  const after = open();
  after.add(line('Çay'));
  expect(after.snapshot()).toMatchObject({ unanswered: true, lines: [{ name: 'Adana' }] });
  signal.losesReplies = false;
  await after.send();
  expect(await pending()).toHaveLength(1);
  expect(after.snapshot()).toMatchObject({ unanswered: false, lines: [] });

  after.add(line('Adana'));
  await after.send();
  expect(await pending()).toHaveLength(2);
});

test('being told to slow down does not unlock a cart whose order may have arrived', async () => {
  const { open, line, signal } = await phone();
  const cart = open();
  cart.add(line('Adana'));
  signal.losesReplies = true;
  await expect(cart.send()).rejects.toBeInstanceOf(NoAnswerError);
  signal.isRateLimited = true;
  await expect(cart.send()).rejects.toMatchObject({ code: 'tooManyRequests' });

  expect(cart.snapshot().unanswered).toBe(true);
});

test('two tabs share one cart, and sending from both makes one order', async () => {
  const { open, line, pending } = await phone();
  const [first, second] = [open(), open()];
  first.add(line('Adana'));
  second.add(line('Çay'));
  await Promise.all([first.send(), second.send()]);
  await second.send();

  expect(await pending()).toMatchObject([{ lines: [{ name: 'Adana' }, { name: 'Çay' }] }]);
});

test('a refusal names the line and keeps the cart, which can be mended and sent', async () => {
  const { r, open, line, pending } = await phone();
  const cart = open();
  cart.add(line('Çay'), line('Künefe'));
  await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });
  await expect(cart.send()).rejects.toThrow('Künefe tükendi.');
  expect(cart.snapshot().lines).toHaveLength(2);

  cart.replace(line('Künefe'), line('Künefe', 0));
  await cart.send();
  expect(await pending()).toMatchObject([{ lines: [{ name: 'Çay' }] }]);
});

test('an order put back twice is in the cart once, even after a new price was accepted', async () => {
  const { open, line } = await phone();
  const cart = open();
  cart.add(line('Adana', 2), line('Çay'));
  await cart.send();
  const [{ clientId }] = cart.snapshot().sent;
  cart.add(line('Ayran'));

  cart.putBack(clientId);
  cart.replace(line('Çay'), { ...line('Çay'), unitPrice: 25_00 });
  cart.putBack(clientId);
  expect(cart.snapshot().lines.map(({ name, qty }) => `${qty} ${name}`)).toEqual(['1 Ayran', '2 Adana', '1 Çay']);
});

test("a cart turned away by the table's cap can be edited, and sent when there is room", async () => {
  const { r, open, line, pending } = await phone();
  for (let placed = 0; placed < GUEST_LIMITS.pendingOrders; placed++) await r.guestOrder('T2', 'Su');
  const cart = open();
  cart.add(line('Çay'));
  await expect(cart.send()).rejects.toMatchObject({ code: 'tooManyRequests' });

  cart.add(line('Ayran'));
  await r.garson.call('orders.approve', { orderId: (await pending())[0].id });
  await cart.send();
  expect((await pending()).at(-1).lines).toMatchObject([{ name: 'Çay' }, { name: 'Ayran' }]);
});
