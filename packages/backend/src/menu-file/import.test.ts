import { expect, test } from 'vitest';
import { type Restaurant, TEST_BUSINESS } from '../testing';
import { restaurant } from '../testing/vitest';

const csv = (...lines: string[]) => Buffer.from(lines.join('\n')).toString('base64');
const preview = (r: Restaurant, content: string, branchId = r.branchId) =>
  r.patron.call('menu.previewImport', { branchId, content });
const menuOf = (r: Restaurant, branchId = r.branchId) => r.patron.call('menu.get', { branchId });

async function planFor(r: Restaurant, content: string, branchId = r.branchId) {
  const { plan, problems } = await preview(r, content, branchId);
  if (!plan) throw new Error(JSON.stringify(problems));
  return plan;
}

async function importFile(r: Restaurant, content: string, branchId = r.branchId) {
  return r.patron.call('menu.import', { branchId, plan: await planFor(r, content, branchId) });
}

const FILE = csv(
  'Kategori;Ürün;Fiyat;İstasyon;Alerjen;Alkol',
  'YEMEKLER;ISKENDER;450;;;',
  'Yemekler;Adana;200;Yok;Süt, gluten;',
  'Yemekler;Pilav;60;;;',
  'Icecekler;Bira;180;;;Evet',
  'Kahvaltı;Menemen;190,50;Ocak;Yumurta;',
);

test('a preview says what would be added and changed, and changes nothing', async () => {
  const r = await restaurant();
  const before = await menuOf(r);

  expect(await preview(r, FILE)).toMatchObject({
    additions: [
      { category: 'İçecekler', name: 'Bira', price: 180_00, station: 'Bar' },
      { category: 'Kahvaltı', name: 'Menemen', price: 190_50, station: 'Ocak' },
    ],
    changes: [
      { name: 'İskender', fields: [{ from: '₺400,00', to: '₺450,00' }] },
      {
        name: 'Adana',
        fields: [
          { from: 'Izgara', to: 'Yok' },
          { from: 'Gluten', to: 'Gluten, Süt' },
        ],
      },
    ],
    unchangedCount: 1,
    newCategories: ['Kahvaltı'],
    newStations: ['Ocak'],
  });
  expect(await menuOf(r)).toEqual(before);
});

test('an import keeps what the file leaves out, and importing it again changes nothing', async () => {
  const r = await restaurant();
  expect(await importFile(r, FILE)).toEqual({ addedCount: 2, changedCount: 2 });

  const menu = await menuOf(r);
  const item = (name: string) => menu.items.find((entry) => entry.name === name);
  expect(item('İskender')).toEqual({ ...r.item('İskender'), price: 450_00 });
  expect(item('Adana')).toEqual({ ...r.item('Adana'), stationId: null, allergens: ['gluten', 'milk'] });
  expect(item('Künefe')).toEqual(r.item('Künefe'));
  expect(item('Bira')).toMatchObject({ alcohol: true, vatRate: 20, allergens: null, stationId: r.station('Bar').id });
  expect(menu.items.at(-1)).toMatchObject({
    name: 'Menemen',
    vatRate: 10,
    allergens: ['eggs'],
    stationId: menu.stations.at(-1)?.id,
  });

  expect(await importFile(r, FILE)).toEqual({ addedCount: 0, changedCount: 0 });
  expect(await menuOf(r)).toEqual(menu);
});

test('a bare price list updates items where they are, and a row can move one', async () => {
  const r = await restaurant();
  await importFile(r, csv('Ürün;Fiyat', 'cay;25'));
  await importFile(r, csv('Kategori;Ürün;Fiyat', 'Tatlılar;Su;10'));

  const { items, categories } = await menuOf(r);
  expect(categories).toHaveLength(3);
  expect(items).toContainEqual({ ...r.item('Çay'), price: 25_00 });
  expect(items).toContainEqual({ ...r.item('Su'), categoryId: r.item('Künefe').categoryId });
});

test('a price below what an option takes off is a bad row', async () => {
  const r = await restaurant();
  expect(await preview(r, csv('Ürün;Fiyat', 'Adana;250', 'İskender;40'))).toMatchObject({
    plan: null,
    problems: [{ row: 3, message: 'İskender: “Yarım” seçilince fiyat sıfırın altına düşüyor: −₺110,00.' }],
  });
});

test('an export imports back unchanged, and carries the menu to another branch', async () => {
  const blueprint = structuredClone(TEST_BUSINESS);
  const awkward = ['=1+1', '007', 'Toplam', '"Özel" <çay> & simit', '-'].map((name) => ({ name, price: 1234_56 }));
  blueprint.branches[0].categories.push({ name: 'Diğer', items: awkward });
  const r = await restaurant({ blueprint });
  await importFile(
    r,
    csv('Ürün;Fiyat;Açıklama;İçindekiler;Kalori;Domuz;KDV', 'Künefe;0;Sıcak  gelir;Peynir;640;Hayır;1'),
  );
  const { content } = await r.patron.call('menu.export', { branchId: r.branchId });

  expect(await preview(r, content)).toMatchObject({ problems: [], additions: [], changes: [], unchangedCount: 18 });
  await importFile(r, content, r.otherBranchId);
  const facts = async (branchId: string) =>
    (await menuOf(r, branchId)).items.map(({ id, categoryId, stationId, optionGroups, ...rest }) => rest);
  expect((await facts(r.otherBranchId)).slice(1)).toEqual(await facts(r.branchId));
});

test('the template imports as it is', async () => {
  const r = await restaurant();
  const { content } = await r.mudur.call('menu.template', {});
  expect(await importFile(r, content, r.otherBranchId)).toEqual({ addedCount: 3, changedCount: 0 });
});

test('a plan is refused once the menu has changed, so two tabs cannot add its items twice', async () => {
  const r = await restaurant();
  const plan = await planFor(r, FILE);
  await r.order('T1', 'Adana');
  await r.patron.call('menu.import', { branchId: r.branchId, plan });

  await expect(r.patron.call('menu.import', { branchId: r.branchId, plan })).rejects.toMatchObject({
    code: 'menuChanged',
  });
  expect((await menuOf(r)).items).toHaveLength(15);
});

test("a plan that reaches for another branch's item applies none of its rows", async () => {
  const r = await restaurant();
  const before = [await menuOf(r), await menuOf(r, r.otherBranchId)];
  const plan = await planFor(r, FILE);
  const changed = [...plan.changed, { itemId: before[1].items[0].id, price: 1 }];

  await expect(
    r.patron.call('menu.import', { branchId: r.branchId, plan: { ...plan, changed } }),
  ).rejects.toMatchObject({ code: 'notFound' });
  expect([await menuOf(r), await menuOf(r, r.otherBranchId)]).toEqual(before);
});

test('a file cannot add more stations than a branch may have', async () => {
  const r = await restaurant();
  const rows = Array.from({ length: 100 }, (_, i) => `Ürün ${i};10;Ocak ${i}`);
  await expect(importFile(r, csv('Ürün;Fiyat;İstasyon', ...rows))).rejects.toMatchObject({ code: 'limitReached' });
});

test('more items than one statement holds go in, and change, in their order', async () => {
  const r = await restaurant();
  const names = Array.from({ length: 600 }, (_, i) => `Ürün ${i}`);
  const rows = (lira: number) => names.map((name, i) => `${name};${lira + i};${i % 2 ? lira : ''}`);
  await importFile(r, csv('Ürün;Fiyat;Kalori', ...rows(10)));
  expect(await importFile(r, csv('Ürün;Fiyat;Kalori', ...rows(20)))).toEqual({ addedCount: 0, changedCount: 600 });

  expect((await menuOf(r)).items.slice(13)).toMatchObject(
    names.map((name, i) => ({ name, price: (20 + i) * 100, calories: i % 2 ? 20 : null })),
  );
});

test('a line already sold keeps its price, and the import is in the audit trail', async () => {
  const r = await restaurant();
  const { billId } = await r.order('T1', 'Adana');
  await importFile(r, csv('Ürün;Fiyat', 'Adana;250'));

  expect((await r.kasiyer.call('bills.get', { billId })).total).toBe(200_00);
  const { entries } = await r.mudur.call('audit.list', { from: '2027-01-08', to: '2027-01-08' });
  expect(entries).toMatchObject([
    { action: 'menuChanged', askedBy: 'Nermin', detail: expect.stringContaining('1 değişen') },
  ]);
});
