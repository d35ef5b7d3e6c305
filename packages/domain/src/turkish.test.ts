import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  compareText,
  foldText,
  formatAmount,
  kurus,
  LIMITS,
  MINUTE_MS,
  parseAmount,
  searchFor,
  ticketAge,
  toUpper,
} from '.';

test.each([
  ['123,4', 12340],
  ['1.234,50', 123450],
  ['1.234', 123400],
  ['12.50', 1250],
  ['₺ 19,99', 1999],
  ['19,99 TL', 1999],
])('%s is %i kuruş', (typed, amount) => {
  expect(parseAmount(typed)).toEqual({ ok: true, amount });
});

test.each(['1,234', '1.2.3', '1e3', '', '-5', '+5'])('"%s" is refused with a message', (typed) => {
  expect(parseAmount(typed)).toEqual({ ok: false, message: expect.any(String) });
});

test('an option’s surcharge may be typed with its plus sign', () => {
  expect(parseAmount('+15,50', { signed: true })).toEqual({ ok: true, amount: 1550 });
});

test('parsing what we format gives the same amount', () => {
  const roundTrip = (amount) => {
    expect(parseAmount(formatAmount(kurus(amount)), { signed: true })).toEqual({ ok: true, amount });
  };
  fc.assert(fc.property(fc.integer({ min: -LIMITS.amount, max: LIMITS.amount }), roundTrip), { seed: 1 });
});

test('search, capitals and order are Turkish', () => {
  for (const typed of ['iskender', 'İSKENDER', 'ISKENDER']) expect(searchFor(typed)(foldText('İskender'))).toBe(true);
  expect(searchFor('cig kofte')(foldText('Çiğ köfte'))).toBe(true);
  expect(toUpper('şiş')).toBe('ŞİŞ');
  const ordered = ['Cacık', 'Çay', 'Izgara', 'İskender', 'Masa 2', 'Masa 10', 'Su', 'Şalgam'];
  expect([...ordered].reverse().sort(compareText)).toEqual(ordered);
});

test('a card is green below 10:00, amber through 20:00, and red after', () => {
  const ages = [10 * MINUTE_MS - 1, 10 * MINUTE_MS, 20 * MINUTE_MS, 20 * MINUTE_MS + 1000];
  expect(ages.map(ticketAge)).toEqual(['green', 'amber', 'amber', 'red']);
});
