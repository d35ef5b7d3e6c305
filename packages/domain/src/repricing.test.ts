import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from './limits';
import { kurus } from './money';
import { PRICE_STEPS, priceChanges, ROUNDINGS, repriced } from './repricing';

test.each([
  [200_00, 10, 1_00, 'up', 220_00],
  [58_95, 10, 1, 'nearest', 64_85],
  [145_00, 12.5, 5_00, 'nearest', 165_00],
  [145_00, 12.5, 5_00, 'down', 160_00],
  [141_00, 7, 10_00, 'up', 160_00],
  [22_50, -15, 50, 'nearest', 19_00],
  [-150_00, 15, 5_00, 'up', -175_00],
  [12_00, 5, 10_00, 'nearest', 12_00],
  [18_00, -5, 10_00, 'nearest', 18_00],
  [4_00, -10, 10_00, 'down', 4_00],
  [0, 20, 5_00, 'up', 0],
])('%i kuruş by %d percent, to %i, %s, is %i', (amount, percent, step, rounding, expected) => {
  expect(repriced(kurus(amount), { percent, step, rounding, withOptions: true })).toBe(expected);
});

test('a new price is a multiple of the step, within a step of the exact figure, and never moves the wrong way', () => {
  const rules = fc.record({
    percent: fc.integer({ min: -9000, max: 50_000 }).map((hundredths) => hundredths / 100),
    step: fc.constantFrom(...PRICE_STEPS),
    rounding: fc.constantFrom(...ROUNDINGS),
  });
  const property = fc.property(fc.integer({ min: 1, max: LIMITS.price }), rules, (price, rule) => {
    const next = repriced(kurus(price), rule);
    expect(next).toBeGreaterThan(0);
    expect(Math.abs(next - price * (1 + rule.percent / 100))).toBeLessThan(rule.step + 1e-6);
    if (next !== price) expect([next % rule.step, Math.sign(next - price)]).toEqual([0, Math.sign(rule.percent)]);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('a cut that leaves an option taking off more than the price is a problem, as is a price past the limit', () => {
  const options = [{ name: 'Yarım', priceDelta: -50_00 }];
  const item = { name: 'Döner', price: 100_00, optionGroups: [{ name: 'Porsiyon', min: 0, max: 1, options }] };
  const rule = { percent: -60, step: 1_00, rounding: 'nearest', withOptions: true };

  expect(priceChanges([item], rule)).toMatchObject([
    { price: 40_00, options: [{ priceDelta: -20_00 }], problem: null },
  ]);
  expect(priceChanges([item], { ...rule, withOptions: false })[0].problem).toBe(
    'Döner: “Yarım” seçilince fiyat sıfırın altına düşüyor: −₺10,00.',
  );
  expect(priceChanges([{ ...item, price: LIMITS.price }], { ...rule, percent: 1 })[0].problem).toContain('en çok');
});
