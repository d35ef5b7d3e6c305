import { expect, test } from 'vitest';
import { playEveryOtherSeed, TIMEOUT_MS } from './nights';

test('screens converge and money adds up, on nights of odd seeds', { timeout: TIMEOUT_MS }, async () => {
  expect(await playEveryOtherSeed(1)).toEqual([]);
});
