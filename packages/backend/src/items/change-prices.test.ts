import { expect, test } from 'vitest';
import { currentMenu, history } from '../testing/menu';
import { restaurant } from '../testing/vitest';

const RISE = { percent: 12.5, step: 5_00, rounding: 'up', withOptions: true };

function change(r, rule, ...names) {
  const items = names.map((name) => ({ itemId: r.item(name).id, shownPrice: r.item(name).price }));
  return r.mudur.call('menu.changePrices', { branchId: r.branchId, rule, items });
}

test('a rise changes the chosen items and their options, records the old prices, and leaves sold lines alone', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  expect(await change(r, RISE, 'Adana', 'İskender')).toEqual({ changedCount: 2 });

  const menu = await currentMenu(r);
  expect(['Adana', 'İskender', 'Pilav'].map((name) => menu.item(name).price)).toEqual([225_00, 450_00, 60_00]);
  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(200_00);
  await r.order('T1', { item: 'İskender', optionIds: [r.option('İskender', 'Yarım')], shownPrice: 280_00 });
  expect(await history(r)).toMatchObject([
    {
      action: 'priceChanged',
      askedBy: 'Murat',
      reason: 'Toplu değişiklik: %12,5 zam',
      detail:
        'Adana ₺200,00 → ₺225,00\nİskender ₺400,00 → ₺450,00 (Yarım −₺150,00 → −₺170,00, Bir buçuk ₺200,00 → ₺225,00)',
    },
  ]);
});

test('two tabs cannot put the same rise on twice', async () => {
  const r = await restaurant();
  await change(r, RISE, 'Adana');

  await expect(change(r, RISE, 'Pilav', 'Adana')).rejects.toMatchObject({ code: 'priceChanged' });
  const menu = await currentMenu(r);
  expect([menu.item('Adana').price, menu.item('Pilav').price]).toEqual([225_00, 60_00]);
});

test('a cut that one item cannot take changes no price', async () => {
  const r = await restaurant();
  const cut = { ...RISE, percent: -70, withOptions: false };

  await expect(change(r, cut, 'Adana', 'İskender')).rejects.toThrow('İskender: “Yarım” seçilince');
  expect((await currentMenu(r)).item('Adana').price).toBe(200_00);
});

test('a percentage with two decimals is taken as typed, and one past the limits is refused', async () => {
  const r = await restaurant();
  await change(r, { ...RISE, percent: 19.99, step: 1 }, 'Dürüm');
  expect((await currentMenu(r)).item('Dürüm').price).toBe(119_99);

  for (const percent of [-100, 1000, 10.005]) {
    await expect(change(r, { ...RISE, percent }, 'Adana')).rejects.toMatchObject({ code: 'invalidInput' });
  }
});
