import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Backend, systemEnvironment } from '@garson/backend';
import { CHEAP_SCRYPT, localApi, PASSWORD, withClientIds } from '@garson/backend/testing';
import { expect } from 'vitest';
import { scratch } from '../../command/testing/program';

const FIXTURES = new URL('../fixtures/', import.meta.url);

export const STORED_FORMATS = readdirSync(FIXTURES)
  .flatMap((name) => /^format-(\d+)\.sqlite\.gz$/.exec(name)?.[1] ?? [])
  .map(Number);

function unzip(format, extension) {
  return gunzipSync(readFileSync(new URL(`format-${format}.${extension}.gz`, FIXTURES)));
}

/** A data folder as the release of that format left it. */
export function folderInFormat(format) {
  const data = scratch();
  const file = join(data, 'garson.sqlite');
  writeFileSync(file, unzip(format, 'sqlite'));
  return { data, file };
}

/** The database gives every answer that its own release gave, though with fields added, and service can go on. */
export async function expectWhole(format, database) {
  const { now, openBillId, answers } = JSON.parse(String(unzip(format, 'json')));
  const backend = new Backend(database, systemEnvironment({ now: () => now, scryptCost: CHEAP_SCRYPT }));
  for (const { name, input, token, result } of answers) {
    expect(await backend.call(name, input, { token }), name).toMatchObject(result);
  }

  const credentials = { businessCode: 'lokanta', username: 'kasiyer', password: PASSWORD };
  const { token } = await localApi(backend).call('session.signIn', credentials);
  const payment = { billId: openBillId, method: 'cash', amount: 200_00 };
  expect(await withClientIds(localApi(backend, token)).call('bills.pay', payment)).toMatchObject({
    change: 80_00,
    bill: { status: 'closed' },
  });
}
