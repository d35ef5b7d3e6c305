import type { Visit } from '@garson/contract';
import { only, type Plays, type Scene, someLines, someUnits, tablesOf } from './play';

/** As the app addresses an order: to the party on screen, or to a free table as of its last party's leaving. */
function destination(scene: Scene) {
  const { random, screen, branchId, mark } = scene;
  if (random.chance(0.03)) return { takeawayName: mark(), branchId };
  if (random.chance(0.03)) return { visitId: random.pick(screen.see('floor.list').takeaways).visit.id };
  const { id, visit, turn } = random.pick(tablesOf(scene));
  return visit ? { tableId: id, visitId: visit.id } : { tableId: id, seenTurn: turn, guestCount: random.int(1, 6) };
}

function seatedParty({ screen }: Scene): Visit {
  const visit = screen.see('visits.get');
  return only(visit, visit.open);
}

function linesOf({ orders }: Visit) {
  return orders.flatMap(({ lines }) => lines);
}

function twoTables(scene: Scene, target: 'free' | 'seated') {
  const { random } = scene;
  const tables = tablesOf(scene);
  const from = random.pick(tables.filter(({ visit }) => visit));
  const to = random.pick(tables.filter((table) => table !== from && (table.visit ? 'seated' : 'free') === target));
  return { tableId: from.id, toTableId: to.id, visitId: from.visit?.id };
}

export const floorPlays: Plays = {
  'orders.create': {
    weight: 13,
    fill: (scene) => ({
      ...destination(scene),
      lines: someLines(scene, scene.screen.see('menu.get').items),
      heldCourses: scene.random.maybe(0.3, [2, 3]),
    }),
  },
  'orders.fire': {
    weight: 8,
    fill(scene) {
      const visit = seatedParty(scene);
      return { visitId: visit.id, course: scene.random.pick(linesOf(visit).filter(({ held }) => held)).course };
    },
  },
  'orders.markServed': {
    weight: 3,
    fill({ random, screen }) {
      const visit = screen.see('visits.get');
      const { orderLineId } = random.pick(linesOf(visit));
      return { visitId: visit.id, orderLineIds: random.maybe(0.3, [orderLineId]) };
    },
  },
  'visits.update': {
    weight: 3,
    fill(scene) {
      const { random, userIds } = scene;
      return {
        visitId: seatedParty(scene).id,
        ...random.pick([
          { billRequested: random.chance(0.8) },
          { guestCount: random.int(1, 8) },
          { waiterId: random.pick([userIds.garson, userIds.garson2]) },
        ]),
      };
    },
  },
  'tables.move': { weight: 2, fill: (scene) => twoTables(scene, 'free') },
  'tables.join': { weight: 1, fill: (scene) => twoTables(scene, 'seated') },
  'tables.moveLines': {
    weight: 6,
    fill(scene) {
      const visit = seatedParty(scene);
      const open = visit.bills.filter(({ status }) => status === 'open').map(({ id }) => id);
      const unpaid = linesOf(visit).filter(({ billId }) => open.includes(billId));
      return { visitId: visit.id, toTableId: scene.random.pick(tablesOf(scene)).id, lines: someUnits(scene, unpaid) };
    },
  },
};
