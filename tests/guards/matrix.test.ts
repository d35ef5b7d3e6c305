import { randomUUID } from 'node:crypto';
import { operations } from '@garson/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { belongingsIn, withoutIds } from './testing/belongings';
import { fieldsUnder, INPUTS, replacedAt, valueAt } from './testing/fields';
import { flawOfRefusal } from './testing/loopback';
import { sampleOf } from './testing/samples';
import { MAY_CALL, tokenOf, whoMayCall } from './testing/who-may';
import { openWorld } from './testing/world';

const CALLERS = Object.keys(MAY_CALL);
const TURNED_AWAY = ['signedOut', 'forbidden', 'notFound'];

/** Filters and hints, where an id that is not the caller's is passed over. Anywhere else it must be refused. */
const PASSED_OVER = {
  'agent.claim': ['jobId'],
  'agent.poll': ['states.printerId'],
  'agent.report': ['jobId'],
  'audit.list': ['userId', 'after.id'],
  'guest.progress': ['clientIds'],
  'items.applyOptionGroup': ['group.id', 'group.options.id'],
  'items.create': ['optionGroups.id', 'optionGroups.options.id'],
  'items.update': ['optionGroups.id', 'optionGroups.options.id'],
  'kds.finished': ['stationId'],
  'orders.create': ['branchId'],
  'orders.markServed': ['orderLineIds'],
};

/** Refusals that an allowed caller gets with good input, by a rule other than the one on who may call. */
const STILL_REFUSED = {
  'setup.claim': () => 'forbidden',
  // Naming an author who has not used this device is for managers.
  'orders.create authorId': (caller) => !['manager', 'owner'].includes(caller) && 'forbidden',
  'bills.pay authorId': (caller) => caller === 'cashier' && 'forbidden',
};

let world;
let belongings;

beforeAll(async () => {
  world = await openWorld();
  belongings = belongingsIn(world);
  return world.close;
});
afterAll(() => expect(world.faults).toEqual([]));

/** Makes a call from home, also as a live query if it is one, and checks what holds for every answer. */
async function ask(name, caller, sample, label) {
  const { live, result } = operations[name];
  const token = tokenOf(world.home, caller);
  const input = { ...sample, clientId: randomUUID(), tableToken: token };
  const answer = await world.call(name, input, token);
  if (live) expect(await world.watch(name, input, token), `${label}, live`).toEqual(answer);
  if (answer.code) expect(flawOfRefusal(answer), label).toBeUndefined();
  else expect(answer.result, `${label} gets only what the contract lists`).toEqual(result.parse(answer.result));
  expect(belongings.revealedBy(answer, input, caller), `${label} learns nothing`).toEqual([]);
  return answer;
}

/** For each id field, and for all at once: home's input with that id from another place or, given none, made up. */
function substitutions(name) {
  const fields = fieldsUnder(INPUTS[name]).filter(({ isId }) => isId);
  const swap = (input, field, place) =>
    replacedAt(input, field.path, place ? valueAt(sampleOf(name, place, field), field.path) : randomUUID());
  const own = (field) => sampleOf(name, world.home, field);
  const sent = fields.filter(({ path }) => valueAt(own(), path));
  const every = { key: 'every id', from: (place) => sent.reduce((input, field) => swap(input, field, place), own()) };
  const each = fields.map((field) => ({ key: field.key, from: (place) => swap(own(field), field, place) }));
  return sent.length > 1 ? [...each, every] : each;
}

const expectNoChange = async () => expect(await world.changes(), 'refused calls change nothing').toEqual([]);

/** A call that may go through: its answer and the rows that it changed, which are then put back. */
async function tryOut(name, ...call) {
  await expectNoChange();
  const answer = await ask(name, ...call);
  if (answer.code || operations[name].kind === 'query') return { answer, changes: [] };
  const changes = await world.changes();
  await world.resetFor(name);
  return { answer, changes };
}

/** This is what makes each refusal below the doing of the caller or the id, and not of a poor input. */
async function expectOwnIdsToWork(name, caller) {
  const plain = { key: 'ids', from: (place) => sampleOf(name, place) };
  for (const { key, from } of [plain, ...substitutions(name)]) {
    const label = `${caller} with own ${key}`;
    const { code, message } = await ask(name, caller, from(world.home), label);
    const stillRefused = (STILL_REFUSED[name] ?? STILL_REFUSED[`${name} ${key}`])?.(caller);
    expect(code, `${label}: ${message}`).toBe(stillRefused || undefined);
    if (operations[name].kind !== 'query') await world.resetFor(name);
  }
}

async function expectToBeTurnedAway(name, caller) {
  const refusal = await ask(name, caller, sampleOf(name, world.home), caller);
  expect(TURNED_AWAY, caller).toContain(refusal.code);
  for (const { key, from } of substitutions(name)) {
    for (const place of [world.home, world.otherBranch, world.otherBusiness])
      expect(await ask(name, caller, from(place), caller), `${caller} with ${place.mark}’s ${key}`).toEqual(refusal);
  }
}

async function expectForeignIdToFail(name, caller, { key, from }) {
  const isPassedOver = PASSED_OVER[name]?.includes(key);
  const answerTo = async (place, label) => {
    if (!isPassedOver) return ask(name, caller, from(place), label);
    const { answer, changes } = await tryOut(name, caller, from(place), label);
    if (place) expect(belongings.idsOf(place, changes.join()), `${label} writes nothing of theirs`).toEqual([]);
    return answer;
  };

  const toUnknown = await answerTo(undefined, `${caller} with an unknown ${key}`);
  for (const place of belongings.foreignTo(caller)) {
    const label = `${caller} with ${place.mark}’s ${key}`;
    const answer = await answerTo(place, label);
    if (!isPassedOver) expect(answer.code, `${label} is refused`).toBeDefined();
    if (isPassedOver || place === world.otherBusiness)
      expect(withoutIds(answer), `${label} is answered as if it did not exist`).toBe(withoutIds(toUnknown));
  }
}

/** The owner works in both branches, but one branch's rows must never come to refer to the other's. */
async function expectBranchesNotToMix(name, { key, from }) {
  const { home, otherBranch } = world;
  const label = `owner with ${otherBranch.mark}’s ${key}`;
  const { changes } = await tryOut(name, 'owner', from(otherBranch), label);
  const mixed = changes.filter((row) => [home, otherBranch].every((place) => belongings.idsOf(place, row).length > 0));
  expect(
    mixed.filter((row) => !row.startsWith('userBranches')),
    label,
  ).toEqual([]);
}

test('the table of who may call what names every operation, and no other', () => {
  expect([...new Set(Object.values(MAY_CALL).flat())].sort()).toEqual(Object.keys(operations).sort());
});

describe('each operation works for its own people with their own ids, and for nobody else', () => {
  test.each(Object.keys(operations))('%s', async (name) => {
    const allowed = whoMayCall(name);
    await world.resetFor(name);
    for (const caller of allowed) await expectOwnIdsToWork(name, caller);
    for (const caller of CALLERS) if (!allowed.includes(caller)) await expectToBeTurnedAway(name, caller);
    for (const substitution of substitutions(name)) {
      for (const caller of allowed) await expectForeignIdToFail(name, caller, substitution);
      if (allowed.includes('owner')) await expectBranchesNotToMix(name, substitution);
    }
    await expectNoChange();
  });
});
