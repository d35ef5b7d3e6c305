import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '@garson/backend';
import { addRestaurant, openRestaurant, PASSWORD, scratchSchema, TEST_BUSINESS } from '@garson/backend/testing';
import { expect, onTestFinished, test } from 'vitest';
import { program, SLOW, scratch } from './testing/program';

/** The test restaurant in a data folder, or on PostgreSQL where the tests have a server. */
async function installation(more = async (_restaurant) => {}) {
  const data = scratch();
  const serverUrl = process.env.GARSON_TEST_DATABASE_URL;
  const schema = serverUrl && (await scratchSchema(serverUrl));
  if (schema) onTestFinished(schema.drop);
  const database = await openDatabase(schema ? { url: schema.url } : { file: join(data, 'garson.sqlite') });
  const restaurant = await openRestaurant({ database });
  await more(restaurant).finally(restaurant.close);

  const { run, start } = program({ env: { DATABASE_URL: schema?.url ?? '' } });
  return {
    restaurant,
    reset: (...args) => run('reset-password', '--data', data, ...args),
    serve: () => start('serve', '--data', data),
  };
}

const signIn = async (server, username, password) =>
  (await server.request('/auth/login', { businessCode: 'lokanta', username, password })).status;

test('a password is reset while the server is down, and while it runs', SLOW, async () => {
  const { restaurant, reset, serve } = await installation();
  const owner = await reset();
  expect(owner).toMatchObject({ code: 0, stdout: expect.stringMatching(/^\w{12}\n$/) });
  expect(owner.stderr).toContain('Kullanıcı adı: patron');

  const server = await serve();
  expect(await signIn(server, 'patron', PASSWORD)).toBe(401);
  expect(await signIn(server, 'patron', owner.stdout.trim())).toBe(200);

  const manager = await reset('--code', 'LOKANTA', '--username', 'Mudur');
  expect((await server.post('/api/session.get', {}, restaurant.mudur.signedIn.token)).code).toBe('signedOut');
  expect(await signIn(server, 'mudur', manager.stdout.trim())).toBe(200);
});

test('it says what to choose from when it cannot tell who is meant', SLOW, async () => {
  const { reset } = await installation(({ backend }) => addRestaurant(backend, { ...TEST_BUSINESS, code: 'komsu' }));
  expect(await reset()).toEqual({
    code: 1,
    stdout: '',
    stderr: 'İşletmeyi --code ile seçin. Kodlar: komsu, lokanta.\n',
  });
});

test('it makes no database in a folder that has none', SLOW, async () => {
  const data = scratch();
  const { code, stderr } = await program().run('reset-password', '--data', data);
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining('veritabanı yok') });
  expect(readdirSync(data)).toEqual([]);
});
