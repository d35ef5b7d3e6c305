import { DAY_MS, Refusal } from '@garson/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openRestaurant } from '../testing';

const reason = 'Deneme';
const add = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Each gets the manager's `call`, an open bill `a`, another `b`, any bill `old`, and a number `n` to choose by. */
const CONSERVING = {
  splitLines: ({ call, a, lines }) => call('bills.split', { billId: a.id, lines }),
  splitEqually: ({ call, a, n }) => call('bills.split', { billId: a.id, parts: 2 + (n % 5) }),
  merge: ({ call, a, b }) => call('bills.merge', { billId: a.id, intoBillId: b.id }),
  moveLines: ({ call, a, lines, toTableId }) => call('tables.moveLines', { visitId: a.visitId, toTableId, lines }),
  move: ({ call, a, toTableId }) => call('tables.move', { tableId: a.tableId, toTableId }),
  join: ({ call, a, b }) => call('tables.join', { tableId: a.tableId, toTableId: b.tableId }),
};
const STEPS = {
  ...CONSERVING,
  payPart: ({ call, a, n }) => call('bills.pay', { billId: a.id, method: n % 2 ? 'cash' : 'mealCard', amount: 1 + n }),
  payAll: ({ call, a, n }) =>
    call('bills.pay', { billId: a.id, method: n % 2 ? 'cash' : 'card', amount: a.remaining + (n % 2) * 500 }),
  discount: ({ call, a, n }) =>
    call('bills.discount', {
      billId: a.id,
      ...(n % 2 ? { type: 'pct', value: n % 101 } : { type: 'amount', value: n }),
    }),
  give: ({ call, a, lines }) => call('bills.complimentary', { billId: a.id, lines }),
  void: ({ call, a, lines }) => call('bills.void', { billId: a.id, lines, kind: 'wasted', reason }),
  close: ({ call, a }) => call('bills.close', { billId: a.id }),
  writeOff: ({ call, a }) => call('bills.writeOff', { billId: a.id, name: reason, reason }),
  reopen: ({ call, old }) => call('bills.reopen', { billId: old.id, reason }),
  reverse: ({ call, old }) => call('payments.reverse', { paymentId: old.payments[0]?.id, reason }),
  refund: ({ call, old, n }) =>
    call('payments.refund', { paymentId: old.payments[0]?.id, amount: 1 + (n % 300), reason }),
  cashIn: ({ call, shiftId, n }) => call('shifts.moveCash', { shiftId, direction: 'in', amount: 1 + n, reason }),
  cashOut: ({ call, shiftId, n }) => call('shifts.moveCash', { shiftId, direction: 'out', amount: 1 + n, reason }),
  nextDay: async ({ clock }) => clock.advance(DAY_MS),
};

async function play(steps, succeeded) {
  const r = await openRestaurant();
  const { call } = r.mudur;
  const { branchId } = r;
  const { shiftId } = await call('shifts.open', { branchId, openingFloat: 100_00 });
  const loadBills = async () => {
    const ids = await r.db.selectFrom('bills').select('id').where('status', '!=', 'merged').orderBy('number').execute();
    return Promise.all(ids.map(({ id }) => call('bills.get', { billId: id })));
  };
  let bills = [];
  let moved = 0;
  for (const [name, n] of steps) {
    const pick = (list, salt = 1) => list[Math.floor(n / salt) % list.length];
    if (n % 3 === 0 || bills.filter(({ status }) => status === 'open').length < 2) {
      await r.order(
        pick(['T1', 'T2', 'T3'], 5),
        { item: 'Pilav', qty: 1 + (n % 4) },
        pick(['Çay', 'Adana', 'Künefe'], 7),
      );
      bills = await loadBills();
    }
    const open = bills.filter(({ status }) => status === 'open');
    const a = pick(open);
    const lines = [{ lineId: pick(a.lines, 11)?.id, qty: 1 }];
    const toTableId = r.table(pick(['T1', 'T2', 'T4', 'B1'], 13)).id;
    const before = bills;
    const done = await STEPS[name]({
      call,
      a,
      b: pick(open, 17),
      old: pick(bills, 19),
      lines,
      toTableId,
      shiftId,
      n,
      clock: r.clock,
    }).then(
      () => true,
      (error) => (error instanceof Refusal ? false : Promise.reject(error)),
    );
    bills = await loadBills();

    if (done) succeeded.add(name);
    else expect(bills).toEqual(before);
    if (done && name.startsWith('cash')) moved += (name === 'cashIn' ? 1 : -1) * (1 + n);
    if (name in CONSERVING) expect(add(bills.map(({ total }) => total))).toBe(add(before.map(({ total }) => total)));
    for (const bill of bills) {
      expect(bill.remaining).toBeGreaterThanOrEqual(0);
      if (bill.status === 'closed') expect(bill.paid + bill.writtenOff).toBe(bill.total);
      if (bill.parts.length > 0) expect(add(bill.parts)).toBe(bill.total);
    }
  }
  const report = await call('reports.daily', { branchId });
  expect(report.net).toBe(add(Object.values(report.payments)));
  const cash = bills.flatMap(({ payments }) => payments).filter(({ method }) => method === 'cash');
  expect((await call('shifts.close', { shiftId, countedCash: 0 })).expectedCash).toBe(
    100_00 + moved + add(cash.map(({ amount }) => amount)),
  );
  await r.close();
}

test('the books add up after any sequence of till operations', { timeout: 180_000 }, async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.noBias(fc.nat(9999)));
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), (steps) => play(steps, succeeded)),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(STEPS).sort());
});
