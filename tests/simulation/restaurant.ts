import { type Backend, createBusiness } from '@garson/backend';
import { localApi, PASSWORD, PINS, TEST_BUSINESS, type Username } from '@garson/backend/testing';
import type { Ask } from './audit/books';
import type { Random } from './world/random';

/** What everybody in the restaurant knows without looking at a screen. */
export interface Restaurant {
  code: string;
  branchId: string;
  userIds: Record<Username, string>;
  approval: { userId: string; pin: string };
  /** The QR cards on the tables. */
  tableTokens(): Promise<string[]>;
}

/** The test restaurant, with odd prices and three KDV rates so that nearly every sum has something to round. */
export async function setUpRestaurant(backend: Backend, random: Random): Promise<Restaurant> {
  const branches = TEST_BUSINESS.branches.map((branch) => ({
    ...branch,
    areas: [...(branch.areas ?? []), { name: 'Üst kat', tables: ['Ü1', 'Ü2', 'Ü3'] }],
    categories: branch.categories?.map((category) => ({
      ...category,
      items: category.items.map((item) => ({
        ...item,
        price: item.price + random.int(0, 999),
        vatRate: random.pick([1, 10, 10, 20]),
      })),
    })),
  }));
  const { branchIds } = await createBusiness(backend.core, { ...TEST_BUSINESS, branches });
  const [branchId = ''] = branchIds;

  const { db } = backend.core.database;
  const users = await db.selectFrom('users').select(['username', 'id']).execute();
  const userIds = Object.fromEntries(users.map(({ username, id }) => [username, id])) as Restaurant['userIds'];
  const cards = db
    .selectFrom('tables')
    .select('token')
    .where('branchId', '=', branchId)
    .where('archivedAt', 'is', null)
    .orderBy('id');
  return {
    code: TEST_BUSINESS.code,
    branchId,
    userIds,
    approval: { userId: userIds.mudur, pin: PINS.mudur },
    tableTokens: async () => (await cards.execute()).map(({ token }) => token),
  };
}

/** The owner at the server itself, with no network in between. */
export async function signInOwner(backend: Backend, { code }: Restaurant): Promise<Ask> {
  const credentials = { businessCode: code, username: 'patron', password: PASSWORD };
  const { token } = await localApi(backend).call('session.signIn', credentials);
  return localApi(backend, token).call;
}

/** Whoever was left inactive could never send what their device has kept. Returns whether anyone was. */
export async function reactivateStaff(owner: Ask, random: Random): Promise<boolean> {
  const inactive = (await owner('users.list', {})).users.filter(({ active }) => !active);
  for (const { id } of inactive) await owner('users.update', { clientId: random.uuid(), userId: id, active: true });
  return inactive.length > 0;
}
