import { Refusal } from '@garson/domain';
import { expect, test } from 'vitest';
import { createCommandIds } from './command-ids';
import { NoAnswerError } from './no-answer';

/** The id that each try went out under. */
async function idsOf(...tries) {
  let made = 0;
  const ids = createCommandIds(() => `id${++made}`);
  const used = [];
  for (const [input, failure] of tries) {
    const send = async (clientId) => {
      used.push(clientId);
      if (failure) throw failure;
    };
    await ids.run(input, send).catch(() => undefined);
  }
  return used;
}

const pay = { amount: 5_000 };
const lost = new NoAnswerError('timeout');

test('a retry after a lost reply keeps its clientId, and the next command gets a new one', async () => {
  expect(await idsOf([pay, lost], [pay], [pay])).toEqual(['id1', 'id1', 'id2']);
});

test('a retry after a remembered refusal gets a new clientId', async () => {
  expect(await idsOf([pay, new Refusal('shiftRequired', '')], [pay])).toEqual(['id1', 'id2']);
});

test("adding a manager's PIN keeps the clientId", async () => {
  const approved = { ...pay, approval: { userId: 'm', pin: '1234' } };
  expect(await idsOf([pay, new Refusal('approvalRequired', '')], [approved])).toEqual(['id1', 'id1']);
});

test('going back to an earlier choice is a new command', async () => {
  const [on, off] = [{ soldOut: true }, { soldOut: false }];
  expect(await idsOf([on, lost], [off], [on])).toEqual(['id1', 'id2', 'id3']);
});

test('a double tap goes out twice under one clientId', async () => {
  const ids = createCommandIds(() => String(Math.random()));
  const [first, second] = await Promise.all([pay, pay].map((input) => ids.run(input, async (clientId) => clientId)));
  expect(first).toBe(second);
});
