import { expect, test } from 'vitest';
import { balanceOf } from './bill';
import { equalParts, kurus, ZERO } from './money';
import { againstDue, banknotesFor, dueFor, parseDiscount, roundedDown } from './till';

test.each([
  [120_00, [150_00, 200_00, 500_00, 1000_00]],
  [200_00, [500_00, 1000_00]],
  [1237_50, [1250_00, 1300_00, 1400_00, 1500_00]],
  [460_00, [500_00, 600_00, 1000_00]],
  [1000_00, []],
])('the banknotes offered for %i kuruş are %j', (due, offered) => {
  expect(banknotesFor(kurus(due))).toEqual(offered);
});

test.each([
  [1237_50, [1237_00, 1235_00, 1230_00, 1200_00]],
  [120_00, [100_00]],
  [300_00, []],
  [75, []],
])('%i kuruş rounds down to %j', (total, offered) => {
  expect(roundedDown(kurus(total))).toEqual(offered);
});

test('each part of an equal split is due in turn, less what is already paid on it', () => {
  const terms = { discountType: 'none', discountValue: 0, writtenOff: ZERO } as const;
  const after = (paid: number) => ({ ...balanceOf(kurus(299), terms, kurus(paid)), parts: equalParts(kurus(299), 3) });

  expect([0, 50, 101, 200].map((paid) => dueFor(after(paid), 1))).toEqual([101, 51, 99, 99]);
  expect([dueFor(after(0), 2), dueFor(after(101), 5)]).toEqual([200, 198]);
  expect(dueFor({ ...after(50), parts: [] }, 1)).toBe(249);
});

test('cash leaves change or a shortfall, never both', () => {
  expect(againstDue(kurus(100_00), kurus(70_00))).toEqual({ change: 30_00, short: 0 });
  expect(againstDue(kurus(50_00), kurus(70_00))).toEqual({ change: 0, short: 20_00 });
});

test.each([
  ['pct', '%10', 'pct', 10],
  ['pct', '100', 'pct', 100],
  ['amount', '12,5', 'amount', 12_50],
  ['total', '100', 'amount', 20_00],
] as const)('a discount typed as %s %s is read', (entry, text, discountType, discountValue) => {
  expect(parseDiscount(entry, text, kurus(120_00))).toEqual({ ok: true, discount: { discountType, discountValue } });
});

test.each([
  ['pct', ''],
  ['pct', '0'],
  ['pct', '101'],
  ['pct', '12,5'],
  ['amount', '0'],
  ['amount', '1,234'],
  ['amount', '121'],
  ['total', '120'],
] as const)('a discount typed as %s "%s" is refused', (entry, text) => {
  expect(parseDiscount(entry, text, kurus(120_00))).toEqual({ ok: false, message: expect.any(String) });
});
