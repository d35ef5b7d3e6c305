import fc from 'fast-check';
import { expect, test } from 'vitest';
import { patchBetween, patched } from './text-patch';

test('a patch carries only what lies between the first and the last difference', () => {
  expect(patchBetween('{"total":120,"label":"T1"}', '{"total":1450,"label":"T1"}')).toEqual({
    keepStart: 10,
    keepEnd: 15,
    text: '45',
  });
});

test('a patch that has travelled as JSON turns any text into any other, even through half an emoji', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'ş', '"', '🍕', '🍔') });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const received = JSON.parse(Buffer.from(JSON.stringify(patchBetween(before, after))).toString());
      expect(patched(before, received)).toBe(after);
    }),
    { seed: 1, numRuns: 500 },
  );
});
