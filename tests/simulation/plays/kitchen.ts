import type { Plays } from './play';

export const kitchenPlays: Plays = {
  'kds.setStatus': {
    weight: 12,
    fill({ random, screen }) {
      const recalling = random.chance(0.1);
      const { tickets } = screen.see(recalling ? 'kds.finished' : random.pick(['kds.tickets', 'kds.pass']));
      const lineIds = random.some(tickets, 1, recalling ? 1 : 12).flatMap(({ lines }) => lines.map(({ id }) => id));
      return recalling || random.chance(0.2)
        ? { lineIds: [random.pick(lineIds)], status: random.pick(['new', 'preparing', 'ready']) }
        : { lineIds, status: 'ready' };
    },
  },
  'kds.acknowledgeVoid': {
    weight: 3,
    fill({ random, screen }) {
      const lines = screen.see('kds.pass').tickets.flatMap(({ lines }) => lines);
      const struck = lines.filter(({ voidedQty }) => voidedQty > 0);
      return { lineIds: random.some(struck, 1, 5).map(({ id }) => id) };
    },
  },
  'items.setSoldOut': {
    weight: 1.5,
    fill({ random, screen }) {
      const { items } = screen.see('menu.get');
      const { id, soldOut } = items.find((item) => item.soldOut) ?? random.pick(items);
      return { itemId: id, soldOut: !soldOut };
    },
  },
};
