import { screen, waitFor } from '@testing-library/react-native';
import { send } from '../../testing/orders';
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

test('what a takeaway adds after paying is shown as due, with the paid part one tap away', async () => {
  await renderApp('kasiyer', {
    async before(r) {
      const order = { branchId: r.branchId, takeawayName: 'Veli', lines: r.lines('Adana') };
      const { billId } = await r.kasiyer.call('orders.create', order);
      const { bill } = await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Adana').price });
      await r.mutfak.call('kds.setStatus', { lineIds: [bill.lines[0].id], status: 'ready' });
    },
  });
  await press(/^Gel-al: Veli, Ödendi/);
  await send('Ayran');
  await screen.findByText(/^Ödenmedi · \d+ dk/);
  await press('Aç');
  await screen.findByText(/^Ödenmedi · ₺/);
  await press('Teslim edildi');
  await screen.findByRole('button', { name: /^Gel-al: Veli, Ödenmedi/ });
});

test('a double tap on Marş does not fire the next course too', async () => {
  await renderApp('garson', {
    before: (r) =>
      r.garson.call('orders.create', {
        tableId: r.table('T1').id,
        heldCourses: [2, 3],
        lines: r.lines({ item: 'Adana', course: 2 }, { item: 'Künefe', course: 3 }),
      }),
  });
  const next = () => screen.getByRole('button', { name: 'Marş: 3. servis' });
  await press(/^T1, /);
  await press('Marş: 2. servis');
  await waitFor(() => {
    expect(screen.queryByText('2. servis bekletiliyor')).toBeNull();
    expect(next()).toBeDisabled();
  });
  await waitFor(() => expect(next()).toBeEnabled());
});
