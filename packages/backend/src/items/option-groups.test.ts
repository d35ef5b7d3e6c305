import { expect, test } from 'vitest';
import { currentMenu, history } from '../testing/menu';
import { restaurant } from '../testing/vitest';

test('an option keeps its id when it is sent under its name, so a queued order still goes through', async () => {
  const r = await restaurant();
  const options = [{ name: 'YARIM', priceDelta: -100_00 }];
  await r.mudur.call('items.update', {
    itemId: r.item('İskender').id,
    optionGroups: [{ name: 'Porsiyon', min: 1, max: 1, options }],
  });

  const { billId } = await r.order('T1', { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')] });
  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(300_00);
  await expect(r.order('T1', { item: 'İskender', optionIds: [r.option('İskender', 'Tam')] })).rejects.toMatchObject({
    code: 'invalidOptions',
  });
  expect((await history(r))[0]).toMatchObject({
    action: 'priceChanged',
    detail: 'İskender: seçenekler Yarım −₺150,00, Bir buçuk ₺200,00 → YARIM −₺100,00',
  });
});

test('renaming and reordering by id keeps every id, and a new option never takes the id of a renamed one', async () => {
  const r = await restaurant();
  const { id: itemId, optionGroups } = r.item('İskender');
  const [whole, half, large] = optionGroups[0].options;
  const options = [{ name: 'Tam', priceDelta: 0 }, large, { ...whole, name: 'Normal' }, half];
  await r.mudur.call('items.update', { itemId, optionGroups: [{ ...optionGroups[0], name: 'Boy', options }] });

  const [group] = (await currentMenu(r)).item('İskender').optionGroups;
  expect(group).toMatchObject({ id: optionGroups[0].id, name: 'Boy', options });
  expect(new Set(group.options.map(({ id }) => id)).size).toBe(4);
});

test('an impossible group, or a price below what an option takes off, is refused with the cause', async () => {
  const r = await restaurant();
  const optionGroups = [{ name: 'Sos', min: 2, max: 2, options: [{ name: 'Acı', priceDelta: 0 }] }];

  await expect(r.mudur.call('items.update', { itemId: r.item('Adana').id, optionGroups })).rejects.toMatchObject({
    code: 'invalidInput',
    message: 'Adana: “Sos” grubunda en az 2 seçim isteniyor, ama 1 seçenek var.',
  });
  await expect(r.mudur.call('items.update', { itemId: r.item('İskender').id, price: 100_00 })).rejects.toMatchObject({
    message: 'İskender: “Yarım” seçilince fiyat sıfırın altına düşüyor: −₺50,00.',
  });
});

test("a group goes onto other items, in place of one of its name, and each item's copy has ids of its own", async () => {
  const r = await restaurant();
  const [portion] = r.item('İskender').optionGroups;
  const group = { ...portion, options: portion.options.slice(0, 2) };
  const itemIds = ['Adana', 'İskender', 'Meze tabağı'].map((name) => r.item(name).id);
  await r.mudur.call('items.applyOptionGroup', { branchId: r.branchId, itemIds, group });

  const menu = await currentMenu(r);
  expect(menu.item('İskender').optionGroups).toEqual([group]);
  expect(menu.item('Meze tabağı').optionGroups).toMatchObject([
    r.item('Meze tabağı').optionGroups[0],
    { name: 'Porsiyon' },
  ]);
  const half = menu.item('Adana').optionGroups[0].options[1];
  const { billId } = await r.order('T1', { item: 'Adana', optionIds: [half.id] });
  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(50_00);
});

test("a group goes onto none of the items if one cannot take it, or is another branch's", async () => {
  const r = await restaurant();
  const before = (await currentMenu(r)).items;
  const [group] = r.item('İskender').optionGroups;
  const applyTo = (itemId) =>
    r.patron.call('items.applyOptionGroup', { branchId: r.branchId, itemIds: [r.item('Adana').id, itemId], group });

  await expect(applyTo(r.item('Pilav').id)).rejects.toThrow('Pilav: “Yarım” seçilince');
  await expect(applyTo((await currentMenu(r, r.otherBranchId)).items[0].id)).rejects.toMatchObject({
    code: 'notFound',
  });
  expect((await currentMenu(r)).items).toEqual(before);
});
