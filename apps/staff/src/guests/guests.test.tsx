import { act, screen, waitFor, within } from '@testing-library/react-native';
import { press, renderApp } from '../testing/renderApp';

const button = (name) => screen.getByRole('button', { name });

test("a waiter is alerted to a guest's order, and approves it in two taps from the floor", async () => {
  const app = await renderApp('garson');
  const r = app.restaurant;
  await screen.findByRole('button', { name: 'T2, Boş' });
  await app.pass(100);
  await act(() => r.guestOrder('T2', { item: 'Adana', qty: 2 }, 'Ayran'));
  await screen.findByRole('tab', { name: 'Onaylar, 1 bekleyen' });
  expect(app.alerts).toEqual([{ title: 'T2: yeni QR siparişi', body: '2 Adana, 1 Ayran' }]);

  await press('T2, Boş, 1 onay bekliyor');
  await press('Onayla');
  await screen.findByText('T2: sipariş onaylandı');
  expect(await r.onFloor('T2')).toMatchObject({ state: 'occupied', pendingApprovals: 0, visit: { total: 440_00 } });
});

test('an order with a sold-out item can only be rejected, with a reason, and nothing can be done offline', async () => {
  const app = await renderApp('garson', {
    async before(r) {
      await r.guestOrder('T2', 'Künefe');
      await r.mutfak.call('items.setSoldOut', { itemId: r.item('Künefe').id, soldOut: true });
      r.clock.advance(6 * 60_000);
    },
  });
  await press('Onaylar, 1 bekleyen', 'tab');
  const slip = within(await screen.findByLabelText('T2, onay bekleyen sipariş'));
  expect(slip.getByText('6 dk önce')).toBeTruthy();
  expect(slip.getByText('Tükendi')).toBeTruthy();
  expect(button('Onayla')).toBeDisabled();
  expect(app.alerts).toEqual([]);

  await app.goOffline();
  await waitFor(() => expect(button('Reddet')).toBeDisabled());
  await app.goOnline();
  await waitFor(() => expect(button('Reddet')).toBeEnabled());

  await press('Reddet');
  expect(button('Siparişi reddet')).toBeDisabled();
  await press('Ürün tükendi', 'radio');
  await press('Siparişi reddet');
  await screen.findByText('Onay bekleyen sipariş yok');
});

test('a request for the bill alerts, marks the table, and leaves the list when handled', async () => {
  const app = await renderApp('garson', {
    async before(r) {
      await r.order('T1', 'Adana');
      await r.guestRequest('T3', 'water');
    },
  });
  await screen.findByRole('tab', { name: 'Çağrılar, 1 bekleyen' });
  await act(() => app.restaurant.guestRequest('T1', 'bill'));
  await screen.findByRole('button', { name: /^T1, Hesap istendi, .*1 çağrı$/ });

  await press('Çağrılar, 2 bekleyen', 'tab');
  expect(app.alerts).toEqual([{ title: 'T1: Hesap istiyor' }]);
  await press('İlgilenildi: T1, Hesap');
  await screen.findByRole('tab', { name: 'Çağrılar, 1 bekleyen' });
  expect(screen.queryByText('Hesap istiyor')).toBeNull();
  expect(screen.getByText('Su istiyor')).toBeTruthy();
});
