import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type DatabaseSource, openDatabase } from '@garson/backend';
import { openRestaurant, type RestaurantOptions } from '@garson/backend/testing';
import { expect, onTestFinished } from 'vitest';
import { scratch } from './program';

const PARTIES_AT_ONCE = 6;
const RETRY_MS = 25;
/** An Adana and an Ayran, which go to two stations. */
const MEAL_PRICE = 240_00;

export async function withDb(source: DatabaseSource, work) {
  const database = await openDatabase(source);
  return work(database.db).finally(database.close);
}

/** Writes the test restaurant into a database for a server to start on. Its names, ids and tokens stay good. */
export async function prepareRestaurant(source: DatabaseSource, options: RestaurantOptions = {}) {
  const r = await openRestaurant({ ...options, database: await openDatabase(source), env: { now: Date.now } });
  await r.close();
  const takeaway = (name = 'Ayşe') => ({
    clientId: randomUUID(),
    branchId: r.branchId,
    takeawayName: name,
    lines: r.lines('Adana', 'Ayran'),
  });
  return { ...r, source, takeaway, token: r.mudur.signedIn.token };
}

export async function restaurantInFolder(options?: RestaurantOptions) {
  const data = scratch();
  const file = join(data, 'garson.sqlite');
  return { ...(await prepareRestaurant({ file }, options)), data, file };
}

/**
 * Parties order and pay without a pause. As on a device, a command with no definite answer is sent again under its
 * `clientId`, each time to the server that `pick` gives.
 */
export function startService(r, pick) {
  const confirmed = { orders: [], payments: [] };
  /** Every status that was no success, with 0 for no answer. */
  const troubles = new Set();
  const refusals = [];
  let phase = 'open';
  onTestFinished(() => {
    phase = 'abandoned';
  });

  async function settle(name, input, token) {
    while (phase !== 'abandoned') {
      const { status, body } = await pick()
        .request(`/api/${name}`, input, token)
        .catch(() => ({ status: 0 }));
      if (status === 200) return body;
      troubles.add(status);
      if (status >= 400 && status < 500 && status !== 429) return void refusals.push(body.code);
      await sleep(RETRY_MS);
    }
  }

  async function serveParties({ signedIn: { token } }) {
    while (phase === 'open') {
      const order = await settle('orders.create', r.takeaway(), token);
      if (!order) continue;
      confirmed.orders.push(order.orderId);
      const payment = { clientId: randomUUID(), billId: order.billId, method: 'card', amount: MEAL_PRICE };
      const paid = await settle('bills.pay', payment, token);
      if (paid) confirmed.payments.push(paid.paymentId);
    }
  }

  const staff = [r.kasiyer, r.kasiyer2, r.patron];
  const serving = Array.from({ length: PARTIES_AT_ONCE }, (_, index) => serveParties(staff[index % staff.length]));
  return {
    confirmed,
    troubles,
    refusals,
    async untilPaid(more) {
      const target = confirmed.payments.length + more;
      await expect.poll(() => confirmed.payments.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(target);
    },
    /** Takes no new party, and resolves once the last has paid. */
    async finish() {
      phase = 'closing';
      await Promise.all(serving);
    },
    /** Sends nothing again, and resolves once each command under way has been answered or lost. */
    async abandon() {
      phase = 'abandoned';
      await Promise.all(serving);
    },
  };
}

/** The ids of the stored orders and payments, having checked that no command is there in part. */
export function storedIn(source: DatabaseSource) {
  return withDb(source, async (db) => {
    const ids = async (table) => (await db.selectFrom(table).select('id').execute()).map(({ id }) => id).sort();
    const count = async (query) => (await query.select(db.fn.countAll().as('n')).executeTakeFirst()).n;
    const [orders, payments] = [await ids('orders'), await ids('payments')];
    expect({
      orderLines: await count(db.selectFrom('orderLines')),
      billLines: await count(db.selectFrom('billLines')),
      tickets: await count(db.selectFrom('tickets')),
      bills: await count(db.selectFrom('bills')),
      closedBills: await count(db.selectFrom('bills').where('status', '=', 'closed')),
      outcomes: await count(db.selectFrom('commands').where('refused', '=', false)),
    }).toEqual({
      orderLines: 2 * orders.length,
      billLines: 2 * orders.length,
      tickets: 2 * orders.length,
      bills: orders.length,
      closedBills: payments.length,
      outcomes: orders.length + payments.length,
    });
    return { orders, payments };
  });
}

export async function expectExactlyConfirmed(source: DatabaseSource, { confirmed, refusals }) {
  expect(refusals).toEqual([]);
  expect(await storedIn(source)).toEqual({ orders: confirmed.orders.sort(), payments: confirmed.payments.sort() });
}
