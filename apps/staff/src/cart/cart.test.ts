import { LIMITS, totalOf } from '@garson/domain';
import { lineProblem, repeatLines } from './againstMenu';
import { addLines, emptyCart, heldCourses, holdCourse, lineOf, replaceLine, usualChoices } from './cart';
import { addressOf, findSpot, placeOfOrder } from './place';

const half = { id: 'half', name: 'Yarım', priceDelta: -4_000 };
const cay = { id: 'cay', name: 'Çay', price: 2_500, soldOut: false, optionGroups: [] };
const kofte = {
  id: 'kofte',
  name: 'Köfte',
  price: 30_000,
  soldOut: false,
  optionGroups: [{ name: 'Porsiyon', min: 0, max: 1, options: [half] }],
};

const line = (item, choices = {}) => lineOf(item, { ...usualChoices(item), ...choices });
const cartOf = (...lines) => addLines(emptyCart('first', { tableId: 't1' }), lines);

describe('a cart', () => {
  test('holds equal lines as one, and keeps apart those with another note, option or course', () => {
    const cart = cartOf(
      line(kofte),
      line(kofte, { note: 'soğansız' }),
      line(kofte, { optionIds: ['half'] }),
      line(kofte, { course: 2 }),
      line(kofte, { note: ' ' }),
    );
    expect(cart.lines.map(({ qty }) => qty)).toEqual([2, 1, 1, 1]);
    expect(totalOf(cart.lines)).toBe(146_000);
  });

  test('joins a line that is edited into a copy of another, and drops one at 0', () => {
    const noted = line(cay, { note: 'açık', qty: 2 });
    const joined = replaceLine(cartOf(line(cay), noted), noted, line(cay, { qty: 2 }));
    expect(joined).toMatchObject({ clientId: 'first', lines: [{ qty: 3, note: '' }] });
    expect(replaceLine(joined, line(cay), line(cay, { qty: 0 })).lines).toEqual([]);
  });

  test('stops at the largest quantity that the server takes', () => {
    expect(cartOf(line(cay, { qty: LIMITS.qty }), line(cay)).lines[0].qty).toBe(LIMITS.qty);
  });

  test("holds later courses by the branch's setting, unless the waiter says otherwise", () => {
    const cart = cartOf(line(cay), line(kofte, { course: 2 }), line(cay, { course: 3 }));
    expect(heldCourses(cart, false)).toEqual([]);
    expect(heldCourses(cart, true)).toEqual([2, 3]);
    expect(heldCourses(holdCourse(cart, 2, false), true)).toEqual([3]);
    expect(heldCourses(holdCourse(cart, 2, true), false)).toEqual([2]);
  });
});

describe('against a menu that has changed', () => {
  test.each([
    ['is unchanged', [cay], null],
    ['sold out', [{ ...cay, soldOut: true }], 'Çay tükendi.'],
    ['was removed', [], 'Çay artık menüde yok.'],
    ['was repriced', [{ ...cay, price: 3_000 }], 'Çay için fiyat değişti: şimdi ₺30,00.'],
  ])('a line says so when its item %s', (_, items, problem) => {
    expect(lineProblem(line(cay), { items })).toBe(problem);
  });

  test("a repeat takes today's price, and never swaps a lost option for the plain dish", () => {
    const earlier = [line(cay, { qty: 3, course: 3 }), line(kofte, { optionIds: ['half'] })];
    const items = [
      { ...cay, price: 3_000 },
      { ...kofte, optionGroups: [] },
    ];
    expect(repeatLines(earlier, { items })).toMatchObject({
      lines: [{ name: 'Çay', qty: 3, unitPrice: 3_000, course: 1 }],
      missing: ['Köfte'],
    });
  });
});

describe("an order's address", () => {
  const floor = {
    areas: [
      {
        tables: [
          { id: 't1', turn: 4, visit: null, openBillIds: [] },
          { id: 't2', turn: 0, visit: { id: 'party' }, openBillIds: ['b1'] },
        ],
      },
    ],
    takeaways: [
      { name: 'Gel-al: Ali', visit: { id: 'unpaid' }, openBillIds: ['b2'] },
      { name: 'Gel-al: Ece', visit: { id: 'paid' }, openBillIds: [] },
    ],
  };

  test.each([
    ['a free table carries its turn', { tableId: 't1' }, { tableId: 't1', seenTurn: 4 }],
    ['an occupied table carries its party', { tableId: 't2' }, { tableId: 't2', visitId: 'party' }],
    ['an open takeaway is added to', { takeawayName: 'Ali' }, { visitId: 'unpaid' }],
    ['a paid takeaway starts another', { takeawayName: 'Ece' }, { takeawayName: 'Ece', branchId: 'branch' }],
  ])('%s', (_, place, address) => {
    expect(addressOf(findSpot(floor, place), 'branch')).toEqual(address);
  });

  test('a queued order shows where its party now sits, or where it was taken once they have left', () => {
    const takenFor = (visitId) => ({ payload: { tableId: 't1', visitId }, cart: cartOf() });
    expect(placeOfOrder(floor, takenFor('party'))).toEqual({ tableId: 't2' });
    expect(placeOfOrder(floor, takenFor('gone'))).toEqual({ tableId: 't1' });
  });
});
