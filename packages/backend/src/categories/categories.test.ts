import { expect, test } from 'vitest';
import { currentMenu } from '../testing/menu';
import { restaurant } from '../testing/vitest';

const names = async (r) => (await currentMenu(r)).categories.map(({ name }) => name);

test('categories are added at the end, renamed and reordered, and their items follow', async () => {
  const r = await restaurant();
  const { branchId } = r;
  const { categoryId } = await r.mudur.call('categories.create', { branchId, name: 'Corbalar' });
  await r.mudur.call('categories.update', { categoryId, name: 'Çorbalar' });
  expect(await names(r)).toEqual(['Yemekler', 'Tatlılar', 'İçecekler', 'Çorbalar']);

  await r.mudur.call('categories.reorder', { branchId, categoryIds: [categoryId, r.item('Künefe').categoryId] });
  expect(await names(r)).toEqual(['Çorbalar', 'Tatlılar', 'Yemekler', 'İçecekler']);
  expect((await currentMenu(r)).items[0].name).toBe('Künefe');
});

test('two categories cannot read alike', async () => {
  const r = await restaurant();
  const taken = { code: 'nameTaken' };

  await expect(r.mudur.call('categories.create', { branchId: r.branchId, name: 'ICECEKLER' })).rejects.toMatchObject(
    taken,
  );
  await expect(
    r.mudur.call('categories.update', { categoryId: r.item('Adana').categoryId, name: 'tatlılar' }),
  ).rejects.toMatchObject(taken);
});

test('a category that has items goes only with them, takes no more, and frees its name', async () => {
  const r = await restaurant();
  const { categoryId } = r.item('Çay');
  await expect(r.mudur.call('categories.remove', { categoryId })).rejects.toMatchObject({
    code: 'categoryInUse',
    message: expect.stringContaining('İçecekler kategorisinde 4 ürün var'),
  });

  await r.mudur.call('categories.remove', { categoryId, withItems: true });
  expect(await names(r)).toEqual(['Yemekler', 'Tatlılar']);
  await expect(r.order('T1', 'Çay')).rejects.toMatchObject({ code: 'itemRemoved' });
  await expect(r.mudur.call('items.create', { categoryId, name: 'Soda', price: 30_00 })).rejects.toMatchObject({
    code: 'notFound',
  });
  await r.mudur.call('categories.create', { branchId: r.branchId, name: 'İçecekler' });
  expect((await currentMenu(r)).items).toHaveLength(9);
});

test("an order that names another branch's category is refused", async () => {
  const r = await restaurant();
  const categoryIds = (await currentMenu(r, r.otherBranchId)).categories.map(({ id }) => id);

  await expect(r.patron.call('categories.reorder', { branchId: r.branchId, categoryIds })).rejects.toMatchObject({
    code: 'notFound',
  });
});
