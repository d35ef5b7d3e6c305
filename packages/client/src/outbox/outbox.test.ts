import { expect, test } from 'vitest';
import { createApi } from '../api';
import { fakePlatform } from '../testing/fake-platform';
import { Outbox } from './outbox';

const OK = [200, { orderId: 'o' }];
const SOLD_OUT = [409, { code: 'soldOut', message: 'Künefe tükendi.', lineIndex: 0 }];
const FORBIDDEN = [403, { code: 'forbidden', message: 'Yetkiniz yok.' }];

const order = (clientId, tableId = 't1', authorId = 'ayse') => ({
  clientId,
  payload: { clientId, tableId, lines: [] },
  author: { id: authorId, name: authorId },
  branchId: 'b',
});

function start({ disk = new Map(), maySend = () => true } = {}) {
  const platform = fakePlatform();
  const store = {
    add: async (queued) => void disk.set(queued.clientId, queued),
    update: async (queued) => void (disk.has(queued.clientId) && disk.set(queued.clientId, queued)),
    remove: async (clientId) => void disk.delete(clientId),
  };
  const outbox = new Outbox({ store, saved: [...disk.values()].reverse(), clock: platform, onChange: () => undefined });
  outbox.setSender({ api: createApi({ baseUrl: 'http://pos.test', platform }), maySend });
  const sent = () => platform.requests.map(({ body }) => JSON.parse(body).clientId);
  const last = (clientId) => platform.requests[sent().lastIndexOf(clientId)];
  const states = () => outbox.list().map(({ clientId, state }) => `${clientId} ${state}`);
  return { platform, outbox, store, disk, sent, last, states };
}

test('an order is on disk before it is sent, and until it is confirmed', async () => {
  const { outbox, disk, sent, last, states } = start();
  const saving = outbox.enqueue(order('ayran'));
  expect(sent()).toEqual([]);
  await saving;
  expect([[...disk.keys()], sent(), states()]).toEqual([['ayran'], ['ayran'], ['ayran sending']]);
  await last('ayran').answer(...OK);
  expect([disk.size, states()]).toEqual([0, []]);
});

test('an order that cannot be saved is not sent, and can be tried again', async () => {
  const { outbox, store, sent } = start();
  const { add } = store;
  store.add = () => Promise.reject(new Error('disk full'));
  await expect(outbox.enqueue(order('ayran'))).rejects.toThrow('disk full');
  expect(sent()).toEqual([]);
  store.add = add;
  await outbox.enqueue(order('ayran'));
  expect(sent()).toEqual(['ayran']);
});

test('five taps, and one more after it has arrived, send one order', async () => {
  const { outbox, sent, last } = start();
  await Promise.all([1, 2, 3, 4, 5].map(() => outbox.enqueue(order('ayran'))));
  await last('ayran').answer(...OK);
  await outbox.enqueue(order('ayran'));
  expect(sent()).toEqual(['ayran']);
});

test('a slow first try soon shows as not delivered', async () => {
  const { platform, outbox, states } = start();
  await outbox.enqueue(order('ayran'));
  await platform.advance(1_500);
  expect(states()).toEqual(['ayran waiting']);
});

test('retries come after 2, 4, 8 seconds and so on up to a minute, with the same input', async () => {
  const { platform, outbox, last } = start();
  await outbox.enqueue(order('ayran'));
  for (const [index, seconds] of [2, 4, 8, 16, 32, 60, 60].entries()) {
    await last('ayran').drop();
    await platform.advance(seconds * 1_000 - 1);
    expect(platform.requests).toHaveLength(index + 1);
    await platform.advance(1);
    expect(platform.requests).toHaveLength(index + 2);
  }
  expect(new Set(platform.requests.map(({ body }) => body)).size).toBe(1);
});

test('a reconnect retries at once, and the abandoned try cannot undo the outcome', async () => {
  const { platform, outbox, last, states, disk } = start();
  await outbox.enqueue(order('ayran'));
  outbox.retryNow();
  await last('ayran').answer(...OK);
  await platform.requests[0].drop();
  await platform.advance(120_000);
  expect([platform.requests.length, states(), disk.size]).toEqual([2, [], 0]);
});

test.each([
  ['a 429', (request) => request.answer(429, { code: 'tooManyRequests', message: 'Yavaş.' })],
  ['a 503', (request) => request.answer(503, '')],
  ['a time-out', (_, platform) => platform.advance(15_000)],
])('%s holds up later orders for that table, and no other', async (_, fail) => {
  const { platform, outbox, sent, last, states } = start();
  await outbox.enqueue(order('ayran'));
  await fail(last('ayran'), platform);
  await outbox.enqueue(order('cay'));
  await outbox.enqueue(order('su', 't2'));
  await last('su').answer(...OK);
  expect(states()).toEqual(['ayran waiting', 'cay waiting']);

  await platform.advance(2_000);
  await last('ayran').answer(...OK);
  expect(sent()).toEqual(['ayran', 'su', 'ayran', 'cay']);
});

test('a refused order is flagged, holds nothing up, and is never sent again', async () => {
  const { outbox, disk, last } = start();
  for (const name of ['ayran', 'kunefe', 'cay']) await outbox.enqueue(order(name));
  await last('ayran').answer(...OK);
  await last('kunefe').answer(...SOLD_OUT);
  await last('cay').answer(...OK);

  const restarted = start({ disk });
  await restarted.platform.advance(120_000);
  expect(restarted.sent()).toEqual([]);
  expect(restarted.outbox.list()).toMatchObject([
    { clientId: 'kunefe', state: 'refused', lastError: 'Künefe tükendi.', refusedLineIndex: 0 },
  ]);
});

test("a 403 is no refusal: the order waits, ahead of its author's others and nobody else's", async () => {
  const { platform, outbox, sent, last, states } = start();
  await outbox.enqueue(order('ayran'));
  await last('ayran').answer(...FORBIDDEN);
  await outbox.enqueue(order('su', 't1', 'mehmet'));
  await last('su').answer(...OK);
  await outbox.enqueue(order('cay'));
  expect(states()).toEqual(['ayran blocked', 'cay waiting']);
  await platform.advance(2_000);
  expect(sent()).toEqual(['ayran', 'su', 'ayran']);
});

test('a restart keeps the sequence, and new orders go behind it', async () => {
  const first = start();
  for (const name of ['z', 'y']) await first.outbox.enqueue(order(name));
  const { outbox, sent, last } = start({ disk: first.disk });
  await outbox.enqueue(order('x'));
  for (const name of ['z', 'y']) await last(name).answer(...OK);
  expect(sent()).toEqual(['z', 'y', 'x']);
});

test("someone else's order waits, out of the way, until a manager releases it", async () => {
  const { outbox, sent, last } = start({ maySend: ({ author, releasedBy }) => author.id === 'mudur' || !!releasedBy });
  await outbox.enqueue(order('ayran'));
  await outbox.enqueue(order('cay', 't1', 'mudur'));
  await last('cay').answer(...OK);
  await outbox.release('ayran', 'mudur');
  expect(sent()).toEqual(['cay', 'ayran']);
});

test("a second tab leaves the first tab's order alone, unless that tab dies", async () => {
  const first = start();
  const second = start({ disk: first.disk });
  for (const queued of [order('ayran'), order('su', 't2')]) {
    await first.outbox.enqueue(queued);
    second.outbox.adopt(first.disk.get(queued.clientId));
  }
  second.outbox.forget('ayran');
  expect(second.sent()).toEqual([]);
  await second.platform.advance(2_000);
  expect(second.sent()).toEqual(['su']);
});
