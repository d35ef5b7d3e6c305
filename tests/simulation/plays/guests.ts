import { type Plays, type Scene, someLines } from './play';

function pendingOrderId({ random, screen }: Scene): string {
  return random.pick(screen.see('approvals.pending').orders).id;
}

/** What guests send by QR, and how staff answer it. */
export const guestPlays: Plays = {
  'guest.order': {
    weight: 3,
    fill(scene) {
      const { screen } = scene;
      const menu = screen.see('guest.menu').categories.flatMap(({ items }) => items);
      return { ...screen.inputOf('guest.menu'), lines: someLines(scene, menu) };
    },
  },
  'guest.request': {
    weight: 1.5,
    fill: ({ random, screen }) => ({ ...screen.inputOf('guest.menu'), type: random.pick(['waiter', 'water', 'bill']) }),
  },
  'orders.approve': { weight: 5, fill: (scene) => ({ orderId: pendingOrderId(scene) }) },
  'orders.reject': { weight: 1.5, fill: (scene) => ({ orderId: pendingOrderId(scene), reasonId: 'duplicate' }) },
  'requests.handle': {
    weight: 2,
    fill: ({ random, screen }) => ({ requestId: random.pick(screen.see('requests.open').requests).id }),
  },
};
