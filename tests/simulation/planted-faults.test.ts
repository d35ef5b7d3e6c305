import { randomUUID } from 'node:crypto';
import type { Backend } from '@garson/backend';
import { NoAnswerError, Outbox } from '@garson/client';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { playNight } from './night';
import type { Probe } from './world/server';

vi.setConfig({ testTimeout: 120_000 });
afterEach(() => vi.restoreAllMocks());

/** What the first short night to fail has to say. It is nearly always the very first. */
async function firstFailure(plantFault?: Probe): Promise<string> {
  for (let seed = 1; seed <= 10; seed++) {
    const failure = await playNight(seed, { commands: 100, plantFault }).then(() => undefined, String);
    if (failure) return failure;
  }
  return 'Every night passed';
}

function onCalls(name: string, tamper: (input, call: (input) => Promise<unknown>, backend: Backend) => unknown): Probe {
  return (backend) => {
    const call = backend.call.bind(backend);
    backend.call = async (called, input, credentials) =>
      called === name
        ? tamper(input, (changed) => call(name, changed, credentials), backend)
        : call(called, input, credentials);
  };
}

test('it catches a server that takes a repeated order for a new one, and says how to replay that', async () => {
  const failure = await firstFailure(
    onCalls('orders.create', (input, call) => call({ ...input, clientId: randomUUID() })),
  );

  expect(failure).toContain('No order is stored twice');
  expect(failure).toMatch(/Seed (\d+) failed. Replay it with: GARSON_SEED=\1 npx vitest run tests\/simulation\/replay/);
});

test('it catches a payment that is confirmed and not stored', async () => {
  const losingVouchers = onCalls('bills.pay', async (input, call, { core }) => {
    const result = await call(input);
    await core.database.db.deleteFrom('payments').where('method', '=', 'voucher').execute();
    return result;
  });

  expect(await firstFailure(losingVouchers)).toContain('A confirmed payment is stored');
});

test('it catches an outbox that gives up on an order after a timeout', async () => {
  const { fail } = Outbox.prototype;
  vi.spyOn(Outbox.prototype, 'fail').mockImplementation(function (order, error) {
    if (error instanceof NoAnswerError) void this.discard(order.clientId);
    else fail.call(this, order, error);
  });

  expect(await firstFailure()).toContain('What a device saved is settled in the end');
});

test('it catches KDV that is stored a kuruş short', async () => {
  const shortVat = onCalls('bills.pay', async (input, call, { core }) => {
    const result = await call(input);
    const { amount, rate } = result.bill.vat[0];
    await sql`update bills set vat = json_set(vat, '$[0].vat', ${Math.round((amount * rate) / (100 + rate)) - 1})
      where id = ${input.billId}`.execute(core.database.db);
    return result;
  });

  expect(await firstFailure(shortVat)).toContain("A closed bill's stored figures follow from its rows");
});

test('it catches a move that loses a discount', async () => {
  const losingDiscounts = onCalls('tables.move', async (input, call, { core }) => {
    const result = await call(input);
    await sql`update bills set "discountType" = 'none' where "closedAt" is null`.execute(core.database.db);
    return result;
  });

  expect(await firstFailure(losingDiscounts)).toContain('Splitting, merging and moving keep the combined total');
});

test('it catches a report that counts open bills as takings', async () => {
  const countingOpenBills = onCalls('reports.daily', async (input, call) => {
    const report = await call(input);
    return { ...report, net: report.net + report.openTotal };
  });

  expect(await firstFailure(countingOpenBills)).toContain("A day's report follows from its rows");
});

test('it catches a kitchen screen that is not told when a card is done', async () => {
  const missingUpdates: Probe = (backend) => {
    const subscribe = backend.subscribe.bind(backend);
    backend.subscribe = (name, input, credentials, sink) => {
      let longest = 0;
      const next = (json: string) => {
        longest = Math.max(longest, json.length);
        if (name !== 'kds.pass' || json.length === longest) sink.next(json);
      };
      return subscribe(name, input, credentials, { ...sink, next });
    };
  };

  expect(await firstFailure(missingUpdates)).toContain('A screen equals a fresh query');
});
