import { randomUUID } from 'node:crypto';
import { localApi, PASSWORD, withClientIds } from '@garson/backend/testing';
import { DAY_MS, ROLES } from '@garson/domain';

export const PIN = '4826';

/** Everyone but the owner, who works in all of a business's places. `colleague` is who gets edited or named. */
const STAFF = [...ROLES.filter((role) => role !== 'owner').map((role) => [role, role]), ['colleague', 'cashier']];

/** A branch with its staff, and an idle annex that they also work in. Every name in it holds `mark`. */
export function blueprintOfPlace(mark) {
  const named = (name) => `${name} ${mark}`;
  const dish = (name, station) => ({ name: named(name), price: 100_00, station: named(station) });
  const optionGroups = [{ name: named('Ek'), min: 0, max: 1, options: [{ name: named('Peynir'), priceDelta: 0 }] }];
  // A business's staff may know what its branches are called.
  const [branch, annex] = [`Şube ${mark[0]}`, `Depo ${mark[0]}`];
  return {
    branches: [
      {
        name: branch,
        areas: [
          { name: named('Salon'), tables: ['A', 'B', 'C', 'D', 'E'].map(named) },
          { name: named('Bahçe'), tables: [named('F')] },
        ],
        stations: [{ name: named('Izgara') }, { name: named('Fırın') }],
        categories: [
          { name: named('Yemekler'), items: [{ ...dish('Adana', 'Izgara'), optionGroups }, dish('Pide', 'Fırın')] },
        ],
      },
      { name: annex, categories: [{ name: named('Tatlılar'), items: [{ name: named('Künefe'), price: 150_00 }] }] },
    ],
    users: STAFF.map(([job, role]) => ({
      username: `${job}.${mark}`,
      name: named(job),
      role,
      password: PASSWORD,
      pin: PIN,
      branches: [branch, annex],
    })),
  };
}

/** Runs a service far enough that every operation has something to act on, and returns the ids of it all. */
export async function furnish({ backend, clock }, { businessCode, mark, branchId, annexId }) {
  const nobody = withClientIds(localApi(backend));
  const people = {};
  for (const job of [...STAFF.map(([job]) => job), 'owner']) {
    const username = job === 'owner' ? job : `${job}.${mark}`;
    const { token, user } = await nobody.call('session.signIn', { businessCode, username, password: PASSWORD });
    people[job] = { ...withClientIds(localApi(backend, token)), id: user.id, token };
  }
  const { call } = people.manager;
  const { areas } = await call('floor.list', { branchId });
  const [seated, neighbour, free, onTheHouse, guests] = areas[0].tables.map(({ id }) => id);
  const { items, stations, categories } = await call('menu.get', { branchId });
  const lines = [{ itemId: items[0].id, qty: 3 }];
  const order = (tableId) => call('orders.create', { tableId, lines });
  const payCash = ({ billId }, amount) => people.cashier.call('bills.pay', { billId, method: 'cash', amount });
  const settle = async () => payCash(await order(free), 300_00);

  clock.advance(-DAY_MS);
  const { shiftId } = await people.cashier.call('shifts.open', { branchId, openingFloat: 500_00 });
  const yesterday = await settle();
  clock.advance(DAY_MS);
  const today = await settle();

  const agent = await call('printAgents.create', { branchId, name: `Bilgisayar ${mark}` });
  const { printerId } = await call('printers.create', {
    agentId: agent.agentId,
    name: `Yazıcı ${mark}`,
    // No agent runs, so nothing connects to it.
    address: 'tcp://127.0.0.1:9100',
    printsBills: true,
    opensDrawer: false,
    stationIds: [],
  });
  const [party, nextParty, given] = [await order(seated), await order(neighbour), await order(onTheHouse)];
  await call('bills.discount', { billId: given.billId, type: 'pct', value: 100 });
  const { paymentId } = await payCash(party, 10_00);
  const [line] = (await call('bills.get', { billId: party.billId })).lines;
  await call('kds.setStatus', { lineIds: [line.orderLineId], status: 'ready' });

  const print = async ({ billId }, outcome) => {
    const { jobId } = await call('printJobs.enqueue', { billId });
    const attempt = { journalId: 'journal', jobId, attempt: 1 };
    if (outcome) {
      await backend.call('agent.claim', attempt, agent);
      await backend.call('agent.report', { ...attempt, outcome }, agent);
    }
    return jobId;
  };
  const jobs = {
    printed: await print(party, 'printed'),
    failed: await print(given, 'mayHavePrinted'),
    queued: await print(nextParty),
  };

  const { token: tableToken } = await call('tables.qr', { tableId: guests });
  const guestClientId = randomUUID();
  const { orderId } = await nobody.call('guest.order', { tableToken, lines, clientId: guestClientId });
  const { requestId } = await nobody.call('guest.request', { tableToken, type: 'water' });
  const { devices } = await call('devices.list', {});
  const { agentId: idleAgentId } = await call('printAgents.create', { branchId, name: `Yedek ${mark}` });

  const setup = {
    tables: { seated, neighbour, free },
    areaIds: areas.map(({ id }) => id),
    categoryId: categories[0].id,
    sessionId: devices.find(({ user }) => user.id === people.colleague.id).sessionId,
    items,
    stations,
  };
  const till = { party, nextParty, given, line, yesterday, today, shiftId, paymentId };
  const printing = { agent, idleAgentId, printerId, jobs };
  const guest = { tableToken, guestClientId, orderId, requestId };
  return { businessCode, mark, branchId, annexId, people, ...setup, ...till, ...printing, ...guest };
}
