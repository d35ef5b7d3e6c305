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
    weight: 7,
    fill(scene) {
      const { id, lines } = openBill(scene);
      const complimentary = scene.random.chance(0.7);
      const changing = lines.filter((line) => line.complimentary !== complimentary);
      return { billId: id, lines: someUnits(scene, changing), complimentary, reason: scene.mark() };
    },
  },
  'bills.void': {
    weight: 7,
    fill(scene) {
      const { random, screen, mark } = scene;
      const { orders, bills } = screen.see('visits.get');
      const lines = orders.flatMap((order) => order.lines);
      const billId = random.pick(bills.filter(({ status }) => status === 'open')).id;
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
    weight: 25,
    fill(scene) {
      const { random, screen } = scene;
      const { paid, form } = moneyBack(scene);
      const amount = random.pick([paid, random.int(1, paid)]);
      const { businessDate } = screen.see('bills.get');
      return only({ ...form, amount }, businessDate && (businessDate < scene.today || random.chance(0.05)));
    },
  },
};
