import { PASSWORD } from '@garson/backend/testing';
import type { MenuItem } from '@garson/contract';
import { only, type Plays, type Scene, tablesOf } from './play';

function anItem({ random, screen }: Scene): MenuItem {
  return random.pick(screen.see('menu.get').items);
}

function aStationId({ random, screen }: Scene): string {
  return random.pick(screen.see('menu.get').stations).id;
}

/** What a manager changes in the panel while the floor is busy. */
export const officePlays: Plays = {
  'items.create': {
    weight: 0.3,
    fill: (scene) => ({
      categoryId: anItem(scene).categoryId,
      stationId: aStationId(scene),
      name: scene.mark(),
      price: scene.random.pick([0, 1, scene.random.int(1, 500_00)]),
    }),
  },
  'items.update': {
    weight: 0.8,
    fill(scene) {
      const { random } = scene;
      const { id, price } = anItem(scene);
      const change = random.pick([
        { price: price + random.int(1, 10_00) },
        { vatRate: random.pick([0, 1, 10, 20]) },
        { stationId: random.pick([null, aStationId(scene)]) },
      ]);
      return { itemId: id, ...change };
    },
  },
  'items.remove': { weight: 0.25, fill: (scene) => ({ itemId: anItem(scene).id }) },
  'items.applyOptionGroup': {
    weight: 0.25,
    fill(scene) {
      const { random, branchId, mark } = scene;
      const options = ['Acılı', mark()].map((name) => ({ name, priceDelta: random.int(0, 15_00) }));
      return { branchId, itemIds: [anItem(scene).id], group: { name: 'Sos', min: random.int(0, 1), max: 2, options } };
    },
  },
  'menu.changePrices': {
    weight: 0.25,
    fill: ({ random, screen, branchId }) => ({
      branchId,
      rule: { percent: random.int(1, 15), step: 1, rounding: 'nearest', withOptions: random.chance(0.5) },
      items: random
        .some(screen.see('menu.get').items, 1, 5)
        .map(({ id, price }) => ({ itemId: id, shownPrice: price })),
    }),
  },

  'tables.create': {
    weight: 0.25,
    fill: ({ random, screen, mark }) => ({ areaId: random.pick(screen.see('floor.list').areas).id, labels: [mark()] }),
  },
  'tables.update': {
    weight: 0.25,
    fill: (scene) => ({ tableId: scene.random.pick(tablesOf(scene)).id, label: scene.mark() }),
  },
  'tables.remove': {
    weight: 0.4,
    fill(scene) {
      const tables = tablesOf(scene);
      return only({ tableId: scene.random.pick(tables.filter(({ visit }) => !visit)).id }, tables.length > 4);
    },
  },
  'tables.renewToken': { weight: 0.25, fill: (scene) => ({ tableId: scene.random.pick(tablesOf(scene)).id }) },
  'stations.create': { weight: 0.25, fill: ({ branchId, mark }) => ({ branchId, name: mark() }) },
  'stations.update': {
    weight: 0.25,
    fill: (scene) => ({ stationId: aStationId(scene), hasScreen: scene.random.chance(0.7) }),
  },
  'stations.remove': {
    weight: 0.4,
    fill: (scene) => ({ stationId: aStationId(scene), toStationId: aStationId(scene) }),
  },
  'printers.createPreview': {
    weight: 0.25,
    fill: (scene) => ({
      branchId: scene.branchId,
      name: scene.mark(),
      printsBills: true,
      stationIds: [aStationId(scene)],
    }),
  },

  'branches.update': {
    weight: 0.3,
    fill: ({ random, branchId }) => ({
      branchId,
      holdLaterCourses: random.chance(0.5),
      qrOrdering: random.chance(0.9),
      qrAlcohol: random.chance(0.7),
    }),
  },
  'users.update': {
    weight: 1,
    fill({ random, screen }) {
      const staff = screen.see('users.list').users.filter(({ role }) => role !== 'owner' && role !== 'manager');
      const inactive = staff.find(({ active }) => !active);
      if (inactive) return { userId: inactive.id, active: true };
      // Setting a password signs its user out everywhere, even if it is the old one.
      const change = random.pick([{ active: false }, { password: PASSWORD }, { discountLimitPct: random.int(0, 30) }]);
      return only({ userId: random.pick(staff).id, ...change }, random.chance(0.3));
    },
  },
};
