import { expect, test } from 'vitest';
import { readPhoto } from '../photos/photos';
import { addRestaurant, TEST_BUSINESS } from '../testing';
import { currentMenu, PICTURES } from '../testing/menu';
import { restaurant } from '../testing/vitest';

const toSahil = (r, overwrite = false) => ({ branchId: r.otherBranchId, fromBranchId: r.branchId, overwrite });

/** A menu's items with names in place of ids. */
function facts({ items, categories, stations }) {
  const names = new Map([...categories, ...stations].map(({ id, name }) => [id, name]));
  return JSON.parse(JSON.stringify(items, (key, value) => (key === 'id' ? undefined : (names.get(value) ?? value))));
}

test('a copy brings everything but sold-out marks, as its preview said, and a second one changes nothing', async () => {
  const r = await restaurant();
  await r.patron.call('items.update', { itemId: r.item('Künefe').id, photo: PICTURES.png, course: 3, pork: false });
  const expected = facts(await currentMenu(r));
  await r.patron.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });

  const preview = await r.patron.call('menu.previewCopy', toSahil(r));
  expect(preview).toEqual({
    addedCount: 13,
    changedCount: 0,
    keptCount: 0,
    newCategories: ['Yemekler', 'Tatlılar', 'İçecekler'],
    newStations: ['Izgara', 'Soğuk', 'Bar', 'Fırın'],
  });
  expect(await r.patron.call('menu.copy', toSahil(r))).toEqual(preview);
  expect(facts(await currentMenu(r, r.otherBranchId))).toEqual([
    expect.objectContaining({ name: 'Levrek' }),
    ...expected,
  ]);
  expect(await r.patron.call('menu.copy', toSahil(r, true))).toMatchObject({
    addedCount: 0,
    changedCount: 0,
    keptCount: 13,
  });
});

test("an item that both have changes only when asked, and keeps its station, sold-out mark and options' ids", async () => {
  const r = await restaurant();
  await r.patron.call('menu.copy', toSahil(r));
  const sahil = async () => (await currentMenu(r, r.otherBranchId)).item('İskender');
  await r.patron.call('items.update', { itemId: (await sahil()).id, stationId: null, soldOut: true });
  await r.patron.call('items.update', { itemId: r.item('İskender').id, price: 450_00, allergens: null });
  const before = await sahil();

  await r.patron.call('menu.copy', toSahil(r));
  expect(await sahil()).toEqual(before);
  expect(await r.patron.call('menu.copy', toSahil(r, true))).toMatchObject({ changedCount: 1 });
  expect(await sahil()).toEqual({ ...before, price: 450_00, allergens: null });
});

test('a copied photo stays until the last branch lets go of it', async () => {
  const r = await restaurant();
  await r.patron.call('items.update', { itemId: r.item('Adana').id, photo: PICTURES.png });
  const { photoId } = (await currentMenu(r)).item('Adana');
  await r.patron.call('menu.copy', toSahil(r));

  await r.patron.call('items.update', { itemId: r.item('Adana').id, photo: null });
  expect(await readPhoto(r.db, photoId)).toMatchObject({ mimeType: 'image/png' });
  await r.patron.call('menu.copy', toSahil(r, true));
  expect(await readPhoto(r.db, photoId)).toBeUndefined();
});

test("the source must be another of the caller's own branches", async () => {
  const r = await restaurant();
  const stranger = await addRestaurant(r.backend, { ...TEST_BUSINESS, code: 'komsu' });
  const sources = { forbidden: r.otherBranchId, notFound: stranger.branchId, invalidInput: r.branchId };

  for (const [code, fromBranchId] of Object.entries(sources)) {
    for (const operation of ['menu.previewCopy', 'menu.copy']) {
      await expect(r.mudur.call(operation, { branchId: r.branchId, fromBranchId })).rejects.toMatchObject({ code });
    }
  }
});
