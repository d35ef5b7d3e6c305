import { only, openBill, type Plays, type Scene, someUnits } from './play';

/** A payment of the bill on screen, and whose drawer it would come out of. */
function moneyBack({ random, screen, mark }: Scene) {
  const payment = random.pick(screen.see('bills.get').payments.filter(({ kind }) => kind === 'payment'));
  const [another] = screen.see('shifts.list').others;
  return {
    paid: payment.amount,
    form: { paymentId: payment.id, reason: mark(), shiftId: random.maybe(0.5, another?.id) },
  };
}

export const correctionPlays: Plays = {
  'bills.complimentary': {
    weight: 4,
    fill(scene) {
      const { id, lines } = openBill(scene);
      const complimentary = scene.random.chance(0.7);
      const changing = lines.filter((line) => line.complimentary !== complimentary);
      return { billId: id, lines: someUnits(scene, changing), complimentary, reason: scene.mark() };
    },
  },
  'bills.void': {
    weight: 5,
    fill(scene) {
      const { random, screen, mark } = scene;
      const lines = screen.see('visits.get').orders.flatMap((order) => order.lines);
      const { billId } = random.pick(lines);
      const ofBill = lines.filter((line) => line.billId === billId);
      return { billId, lines: someUnits(scene, ofBill), kind: random.pick(['cancelled', 'wasted']), reason: mark() };
    },
  },
  'bills.writeOff': {
    weight: 1.5,
    fill: (scene) => ({ billId: openBill(scene).id, name: 'Komşu', reason: scene.mark() }),
  },
  'bills.reopen': {
    weight: 3,
    fill({ screen, mark }) {
      const { id, status } = screen.see('bills.get');
      return only({ billId: id, reason: mark() }, status === 'closed');
    },
  },
  'payments.reverse': { weight: 4, fill: (scene) => moneyBack(scene).form },
  'payments.refund': {
    weight: 8,
    fill(scene) {
      const { random, screen } = scene;
      const { paid, form } = moneyBack(scene);
      const amount = random.pick([paid, random.int(1, paid)]);
      return only({ ...form, amount }, screen.see('bills.get').status === 'closed');
    },
  },
};
