import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../testing/renderApp';

test('a waiter is told of food for a table that paid first, and marks it served there', async () => {
  const app = await renderApp('garson');
  const r = app.restaurant;
  const { billId } = await r.order('T1', 'Adana');
  await screen.findByRole('button', { name: /^T1, Dolu/ });
  const { bill } = await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Adana').price });
  await r.mutfak.call('kds.setStatus', { lineIds: [bill.lines[0].id], status: 'ready' });

  await press('T1, Boş, 1 ürün hazır');
  expect(app.alerts).toMatchObject([{ body: '1 ürün' }]);
  await press('Servis edildi');
  await press('Geri');
  expect(await screen.findByRole('button', { name: 'T1, Boş' })).toBeTruthy();
});
