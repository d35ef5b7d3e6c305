import { operations } from '@garson/contract';
import { type RunningServer, startServer } from '@garson/server';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LONG, SLOW } from '../command/testing/program';
import { fieldsUnder, INPUTS, replacedAt, valueAt } from './testing/fields';
import { clientOf, flawOfRefusal } from './testing/loopback';
import { oddValuesFor } from './testing/odd-values';
import { sampleOf } from './testing/samples';
import { tokenOf, whoMayCall } from './testing/who-may';
import { openWorld, type World } from './testing/world';

const SEED = Number(process.env.GARSON_SEED ?? 9);

/** Whatever was stored must still be readable: by the floor, the kitchen, the till, the guest and the reports. */
const READERS = [
  ...['floor.list', 'visits.get', 'kds.pass', 'bills.open', 'shifts.list', 'approvals.pending', 'guest.menu'],
  ...['session.get', 'users.list', 'printJobs.list', 'reports.daily', 'audit.list'],
];

let world: World;
let server: RunningServer;

beforeAll(async () => {
  world = await openWorld();
  server = await startServer({ backend: world.backend, limitStaffRate: false });
  return () => server.close().finally(world.close);
});
afterAll(() => expect(world.faults).toEqual([]));

const callerOf = (name) => whoMayCall(name).at(-1);

/** Those that the schema takes, or those that it refuses: all in the long mode, and otherwise a few. */
function pick(name, inputs, { valid, count }) {
  const picked = [];
  const [shuffled] = fc.sample(fc.shuffledSubarray(inputs, { minLength: inputs.length }), { seed: SEED, numRuns: 1 });
  for (const input of shuffled) {
    if (!LONG && picked.length === count) break;
    if (operations[name].input.safeParse(input.make()).success === valid) picked.push(input);
  }
  return picked;
}

/** Good inputs with one field, or the whole, replaced by something odd. `make` is called after each reset. */
function spoiledInputs(name) {
  return [INPUTS[name], ...fieldsUnder(INPUTS[name])].flatMap((field) => {
    const sample = () => sampleOf(name, world.home, field);
    return oddValuesFor(field.schema, valueAt(sample(), field.path), SEED).map((value) => {
      const make = () => replacedAt(sample(), field.path, value);
      const label = () => `${field.key} = ${JSON.stringify(value)?.slice(0, 80)}`;
      return { make, label };
    });
  });
}

function expectSound(name, answer, input, label) {
  if (answer.code) expect(flawOfRefusal(answer), label).toBeUndefined();
  else expect(operations[name].result.safeParse(answer.result).error, label).toBeUndefined();
  expect(world.revealedBy(answer, input ?? {}, callerOf(name)), label).toEqual([]);
}

/** Without HTTP. If the call goes through, what it stored is read back. */
async function runDirectly(name, { make, label }) {
  const input = make();
  const answer = await world.call(name, input, tokenOf(world.home, callerOf(name)));
  expectSound(name, answer, input, label());
  if (answer.code || operations[name].kind === 'query') return;

  for (const reader of READERS) {
    const sample = sampleOf(reader, world.home);
    const read = await world.call(reader, sample, tokenOf(world.home, callerOf(reader)));
    expectSound(reader, read, sample, `${reader} after ${label()}`);
  }
  await world.resetFor(name);
}

test('over HTTP, every operation that is not public refuses a caller with no token', async () => {
  for (const name of Object.keys(operations).filter((other) => !whoMayCall(other).includes('nobody'))) {
    const { code } = await clientOf(server.url).post(`/api/${name}`, {});
    expect(code, name).toBe(whoMayCall(name).includes('guest') ? 'notFound' : 'signedOut');
  }
});

describe('odd input is refused in Turkish or handled, and causes no fault', () => {
  test.each(Object.keys(operations))('%s', SLOW, async (name) => {
    await world.resetFor(name);
    const inputs = spoiledInputs(name);

    const { post } = clientOf(server.url);
    for (const { make, label } of pick(name, inputs, { valid: false, count: 6 })) {
      // JSON has no word for infinity, but a number too large to hold is read as that.
      const body = JSON.stringify(make() ?? [], (_, value) => (value === Number.POSITIVE_INFINITY ? '∞' : value));
      const answer = await post(`/api/${name}`, body.replaceAll('"∞"', '1e999'), {
        token: tokenOf(world.home, callerOf(name)),
      });
      expect(flawOfRefusal(answer), label()).toBeUndefined();
      // Past the rate limit, which guests and sign-ins always have, the input was not looked at.
      if (answer.status === 429) await runDirectly(name, { make, label });
    }
    expect(await world.changes()).toEqual([]);

    for (const input of pick(name, inputs, { valid: true, count: 3 })) await runDirectly(name, input);
  });
});
