import { randomUUID } from 'node:crypto';
import { operations } from '@garson/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SLOW } from '../command/testing/program';
import { withoutIds } from './testing/belongings';
import { flawOfRefusal } from './testing/loopback';
import { sampleOf } from './testing/samples';
import { optionalIdsOf, substitutions } from './testing/substitutions';
import { MAY_CALL, tokenOf, whoMayCall } from './testing/who-may';
import { openWorld, type World } from './testing/world';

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

let world: World;

beforeAll(async () => {
  world = await openWorld();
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
  expect(world.revealedBy(answer, input, caller), `${label} learns nothing`).toEqual([]);
  return answer;
}

/** A call that may go through: its answer and the rows that it changed, which are then put back. */
async function tryOut(name, caller, input, label) {
  const answer = await ask(name, caller, input, label);
  const changes = operations[name].kind === 'query' ? [] : await world.changes();
  if (answer.code) expect(changes, `${label} is refused, and changes nothing`).toEqual([]);
  else if (changes.length > 0) await world.resetFor(name);
  return { answer, changes };
}

/** This is what makes each refusal below the doing of the caller or the id, and not of a poor input. */
async function expectOwnIdsToWork(name, caller) {
  for (const field of [undefined, ...optionalIdsOf(name, world.home)]) {
    const label = `${caller} with own ${field?.key ?? 'ids'}`;
    const { code, message } = await ask(name, caller, sampleOf(name, world.home, field), label);
    const stillRefused = (STILL_REFUSED[name] ?? STILL_REFUSED[`${name} ${field?.key}`])?.(caller);
    expect(code, `${label}: ${message}`).toBe(stillRefused || undefined);
    if (operations[name].kind !== 'query') await world.resetFor(name);
  }
}

async function expectToBeTurnedAway(name, caller) {
  const refusal = await ask(name, caller, sampleOf(name, world.home), caller);
  expect(TURNED_AWAY, caller).toContain(refusal.code);
  for (const { key, from } of substitutions(name, world.home)) {
    for (const place of [world.home, world.otherBranch, world.otherBusiness])
      expect(await ask(name, caller, from(place), caller), `${caller} with ${place.mark}’s ${key}`).toEqual(refusal);
  }
}

async function expectForeignIdToFail(name, caller, { key, from }, isPassedOver) {
  const answerTo = async (place, label) => {
    if (!isPassedOver) return ask(name, caller, from(place), label);
    const { answer, changes } = await tryOut(name, caller, from(place), label);
    if (place) expect(world.idsOf(place, changes.join()), `${label} writes nothing of theirs`).toEqual([]);
    return answer;
  };

  const toUnknown = await answerTo(undefined, `${caller} with an unknown ${key}`);
  for (const place of world.foreignTo(caller)) {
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
  const mixed = changes.filter((row) => [home, otherBranch].every((place) => world.idsOf(place, row).length > 0));
  expect(
    mixed.filter((row) => !row.startsWith('userBranches')),
    label,
  ).toEqual([]);
}

test('the table of who may call what names every operation, and no other', () => {
  expect([...new Set(Object.values(MAY_CALL).flat())].sort()).toEqual(Object.keys(operations).sort());
});

describe('each operation works for its own people with their own ids, and for nobody else', () => {
  test.each(Object.keys(operations))('%s', SLOW, async (name) => {
    const allowed = whoMayCall(name);
    await world.resetFor(name);
    for (const caller of allowed) await expectOwnIdsToWork(name, caller);
    for (const caller of CALLERS) if (!allowed.includes(caller)) await expectToBeTurnedAway(name, caller);
    const swaps = substitutions(name, world.home);
    const passedOver = swaps.filter(({ field }) => PASSED_OVER[name]?.includes(field));
    for (const swap of swaps.filter((other) => !passedOver.includes(other)))
      for (const caller of allowed) await expectForeignIdToFail(name, caller, swap, false);
    expect(await world.changes(), 'refused calls change nothing').toEqual([]);

    for (const swap of passedOver) for (const caller of allowed) await expectForeignIdToFail(name, caller, swap, true);
    if (allowed.includes('owner')) for (const swap of swaps) await expectBranchesNotToMix(name, swap);
  });
});
