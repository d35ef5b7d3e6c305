import { randomUUID } from 'node:crypto';
import {
  type Api,
  type Input,
  type OperationName,
  type OrderLineInput,
  operations,
  type Result,
  type SignedIn,
} from '@garson/contract';
import { Backend } from '../backend';
import type { BusinessBlueprint } from '../business/blueprint';
import { createBusiness } from '../business/create-business';
import { type Environment, systemEnvironment } from '../core/environment';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { PASSWORD, PINS, TEST_BUSINESS, type Username } from './blueprint';
import { localApi } from './local-api';
import { openTestDatabase } from './test-database';

/** A Friday evening in Istanbul. */
export const FRIDAY_EVENING = Date.parse('2027-01-08T20:00:00+03:00');

/** Hashes that cost nothing, for tests only. */
export const CHEAP_SCRYPT = { N: 2, p: 1 };

/** An `Api` whose commands get a new `clientId` unless they are given one. */
export interface TestApi extends Pick<Api, 'watch'> {
  call<Name extends OperationName>(
    name: Name,
    input: Omit<Input<Name>, 'clientId'> & { clientId?: string },
  ): Promise<Result<Name>>;
}

export function withClientIds(api: Api): TestApi {
  return {
    watch: api.watch,
    call: (name, input) =>
      api.call(name, (operations[name].kind === 'command' ? { clientId: randomUUID(), ...input } : input) as never),
  };
}

export type Person = TestApi & { id: string; api: Api; signedIn: SignedIn };

/** "Adana", or an item's name with the rest of its line. */
export type LineByName = string | (Omit<OrderLineInput, 'itemId' | 'qty'> & { item: string; qty?: number });

function named<Entry>(entries: Entry[], nameOf: (entry: Entry) => string): (name: string) => Entry {
  return (name) => {
    const entry = entries.find((candidate) => nameOf(candidate) === name);
    if (!entry) throw new Error(`The test restaurant has no ${name}`);
    return entry;
  };
}

/** Adds the test business to a backend, and signs all its staff in. Names are those of its first branch. */
export async function addRestaurant(backend: Backend, blueprint: BusinessBlueprint = TEST_BUSINESS) {
  const { businessId, branchIds } = await createBusiness(backend.core, blueprint);
  const [branchId = '', otherBranchId = ''] = branchIds;
  const nobody = withClientIds(localApi(backend));

  async function signIn(username: string, password = PASSWORD): Promise<Person> {
    const signedIn = await nobody.call('session.signIn', { businessCode: blueprint.code, username, password });
    const api = localApi(backend, signedIn.token);
    return { ...withClientIds(api), id: signedIn.user.id, api, signedIn };
  }
  const people = {} as Record<Username, Person>;
  for (const { username } of blueprint.users) people[username as Username] = await signIn(username);

  const menu = await people.patron.call('menu.get', { branchId });
  const tables = await backend.core.database.db
    .selectFrom('tables')
    .selectAll()
    .where('branchId', '=', branchId)
    .execute();
  const item = named(menu.items, ({ name }) => name);
  const table = named(tables, ({ label }) => label);
  const lines = (...wanted: LineByName[]): OrderLineInput[] =>
    wanted.map((line) => {
      const { item: name, ...rest } = typeof line === 'string' ? { item: line } : line;
      return { itemId: item(name).id, qty: 1, ...rest };
    });

  return {
    ...people,
    businessId,
    branchId,
    otherBranchId,
    /** No token: a guest, or someone signing in. */
    nobody,
    signIn,
    item,
    /** Has `id` and the guest's `token`. */
    table,
    station: named(menu.stations, ({ name }) => name),
    option: (itemName: string, name: string) =>
      named(
        item(itemName).optionGroups.flatMap(({ options }) => options),
        (option) => option.name,
      )(name).id,
    lines,
    approval: { userId: people.mudur?.id, pin: PINS.mudur },
    /** The waiter sends an order. */
    order: (label: string, ...wanted: LineByName[]) =>
      people.garson.call('orders.create', { tableId: table(label).id, lines: lines(...wanted) }),
    /** A guest orders by QR. The `clientId` is what their browser follows it by. */
    async guestOrder(label: string, ...wanted: LineByName[]) {
      const clientId = randomUUID();
      const input = { tableToken: table(label).token, lines: lines(...wanted), clientId };
      return { ...(await nobody.call('guest.order', input)), clientId };
    },
    guestRequest: (label: string, type: Input<'guest.request'>['type']) =>
      nobody.call('guest.request', { tableToken: table(label).token, type }),
    /** A table as the floor shows it now. */
    async onFloor(label: string) {
      const { areas } = await people.patron.call('floor.list', { branchId });
      return named(
        areas.flatMap((area) => area.tables),
        (entry) => entry.label,
      )(label);
    },
  };
}

export interface RestaurantOptions {
  blueprint?: BusinessBlueprint;
  database?: Database;
  env?: Partial<Environment>;
}

/** A backend on a database of its own, with a clock that stands still until a test moves it. */
export async function openBackend({ database: given, env }: RestaurantOptions = {}) {
  const database = given ?? (await openTestDatabase());
  await migrate(database, 'real');
  const clock = {
    now: FRIDAY_EVENING,
    advance(ms: number) {
      clock.now += ms;
    },
  };
  const backend = new Backend(database, systemEnvironment({ now: () => clock.now, scryptCost: CHEAP_SCRYPT, ...env }));
  async function close() {
    backend.core.closing.abort();
    await database.close();
  }
  return { backend, db: database.db, clock, close };
}

export async function openRestaurant(options: RestaurantOptions = {}) {
  const opened = await openBackend(options);
  return { ...opened, ...(await addRestaurant(opened.backend, options.blueprint)) };
}

export type Restaurant = Awaited<ReturnType<typeof openRestaurant>>;
