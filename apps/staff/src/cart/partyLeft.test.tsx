import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../testing/renderApp';

/** T1 has had a Pilav, and a Çay is in the cart. */
async function withCartAtT1() {
  const { restaurant: r } = await renderApp('garson');
  const { billId, visitId } = await r.order('T1', 'Pilav');
  await press(/^T1, Dolu/);
  await press(/^Çay, /);
  const linesAt = async (label: string) => {
    const { areas } = await r.garson.call('floor.list', { branchId: r.branchId });
    const visit = areas.flatMap(({ tables }) => tables).find((table) => table.label === label)?.visit;
    const orders = visit ? (await r.garson.call('visits.get', { visitId: visit.id })).orders : [];
    return orders.flatMap(({ lines }) => lines.map(({ name }) => name));
  };
  return { r, billId, visitId, linesAt };
}

test('a cart follows its party when a colleague moves them', async () => {
  const { r, visitId, linesAt } = await withCartAtT1();
  await r.garson2.call('tables.move', { visitId, tableId: r.table('T1').id, toTableId: r.table('T2').id });
  await screen.findByText('Boş');
  await press('Gönder');
  await press('T2 için gönder');
  await waitFor(async () => expect(await linesAt('T2')).toEqual(['Pilav', 'Çay']));
  expect(await linesAt('T1')).toEqual([]);
  expect(await screen.findByRole('heading', { name: 'T2' })).toBeOnTheScreen();
});

test('a cart left from the last party goes on the next one’s bill only when the waiter says so', async () => {
  const { r, billId, linesAt } = await withCartAtT1();
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Pilav').price });
  await screen.findByText('Boş');
  await r.order('T1', 'Adana');
  await screen.findByText(/^Dolu · /);
  await press('Gönder');
  await press('Vazgeç');
  expect(await linesAt('T1')).toEqual(['Adana']);

  await press('Gönder');
  await press('T1 için gönder');
  await waitFor(async () => expect(await linesAt('T1')).toEqual(['Adana', 'Çay']));
});
