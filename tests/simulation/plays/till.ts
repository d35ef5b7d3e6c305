import type { Shift } from '@garson/contract';
import { only, openBill, type Plays, type Scene, someUnits } from './play';

function openShift({ random, screen }: Scene): Shift {
  const { own, others } = screen.see('shifts.list');
  return random.pick(own ? [own, ...others] : others);
}

export const tillPlays: Plays = {
  'bills.pay': {
    weight: 13,
    fill(scene) {
      const { random, screen, mark } = scene;
      const { id, remaining, parts } = random.chance(0.6)
        ? openBill(scene)
        : { ...random.pick(screen.see('bills.open').bills), parts: [] };
      const method = random.pick(['cash', 'cash', 'card', 'card', 'mealCard', 'voucher']);
      const part = parts.at(-1);
      const due = part ?? random.pick([remaining, remaining, random.int(1, remaining)]);
      return only(
        {
          billId: id,
          method,
          amount: method === 'cash' ? due + random.pick([0, random.int(1, 200_00)]) : due,
          upTo: part,
          // Other programs than our app may leave it out.
          shownRemaining: random.maybe(0.7, remaining),
          reference: mark(),
        },
        remaining > 0 && due > 0,
      );
    },
  },
  'bills.discount': {
    weight: 10,
    fill(scene) {
      const { random, mark } = scene;
      const { id, subtotal } = openBill(scene);
      const discount = random.pick([
        { type: 'pct', value: random.int(1, 20) },
        { type: 'pct', value: random.pick([10, 50, 100]) },
        { type: 'amount', value: random.int(1, Math.ceil(subtotal / 5)) },
        { type: 'amount', value: random.int(1, 2 * subtotal) },
        { type: 'none' },
      ]);
      return { billId: id, ...discount, reason: mark() };
    },
  },
  'bills.split': {
    weight: 11,
    fill(scene) {
      const { id, lines } = openBill(scene);
      const { random } = scene;
      if (random.chance(0.6)) return { billId: id, lines: someUnits(scene, lines) };
      return { billId: id, parts: random.int(2, 4), of: random.pick(['total', 'remaining']) };
    },
  },
  'bills.cancelSplit': {
    weight: 5,
    fill: (scene) => only({ billId: openBill(scene).id }, openBill(scene).parts.length > 0),
  },
  'bills.merge': {
    weight: 5,
    fill: (scene) => ({
      billId: openBill(scene).id,
      intoBillId: scene.random.pick(scene.screen.see('bills.open').bills).id,
    }),
  },
  'bills.close': {
    weight: 3,
    fill({ random, screen }) {
      const { bills } = screen.see('bills.open');
      return { billId: random.pick(bills.filter(({ remaining }) => remaining === 0 || random.chance(0.02))).id };
    },
  },
  'printJobs.enqueue': { weight: 3, fill: (scene) => ({ billId: openBill(scene).id }) },
  'printJobs.enqueueDay': { weight: 0.3, fill: ({ branchId }) => ({ branchId }) },
  'shifts.open': {
    weight: 8,
    fill: ({ random, screen, branchId }) =>
      only({ branchId, openingFloat: random.int(0, 1000_00) }, !screen.see('shifts.list').own),
  },
  'shifts.moveCash': {
    weight: 2,
    fill: (scene) => ({
      shiftId: openShift(scene).id,
      direction: scene.random.pick(['in', 'out']),
      amount: scene.random.int(1, 800_00),
      reason: scene.mark(),
    }),
  },
  'shifts.close': {
    weight: 1,
    fill(scene) {
      const { id, expectedCash } = openShift(scene);
      return { shiftId: id, countedCash: Math.max(0, expectedCash + scene.random.int(-50_00, 50_00)) };
    },
  },
};
