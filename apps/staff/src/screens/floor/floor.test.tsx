import type { Restaurant } from '@garson/backend/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp, type } from '../../testing/renderApp';

const tiles = () =>
  screen.queryAllByRole('button', { name: /^[TB]\d+, / }).map(({ props }) => props.accessibilityLabel.split(',')[0]);

async function readyAll({ mutfak, branchId }: Restaurant) {
  const { tickets } = await mutfak.call('kds.pass', { branchId });
  await mutfak.call('kds.setStatus', {
    lineIds: tickets.flatMap(({ lines }) => lines.map(({ id }) => id)),
    status: 'ready',
  });
}

test('a waiter is alerted to ready food at their own tables only, and Masalarım keeps those', async () => {
  const app = await renderApp('garson', {
    async before(r) {
      await r.order('T1', { item: 'Adana', qty: 2 });
      await r.garson2.call('orders.create', { tableId: r.table('T2').id, lines: r.lines('Pilav') });
    },
  });
  await press('Masalarım', 'radio');
  expect(tiles()).toEqual(['T1']);

  await act(() => readyAll(app.restaurant));
  await waitFor(() => expect(app.alerts).toEqual([{ title: 'T1: servise hazır', body: '2 ürün' }]));
});

test('a large floor is searched by name, and narrowed to its ready food', async () => {
  await renderApp('garson', {
    async before(r) {
      const labels = Array.from({ length: 30 }, (_, index) => `T${index + 10}`);
      await r.mudur.call('areas.create', { branchId: r.branchId, name: 'Teras', labels });
      await r.order('B2', 'Çay');
      await readyAll(r);
      await r.order('T1', 'Adana');
    },
  });
  await press('Servise hazır', 'radio');
  expect(tiles()).toEqual(['B2']);
  await press('Masa ara');
  await type('Masa ara', 't37');
  expect(tiles()).toEqual(['T37']);
});

test('a bill that was reopened while its table is taken is not counted among the takeaways', async () => {
  await renderApp('kasiyer', {
    async before(r) {
      const { billId } = await r.order('T1', 'Su');
      await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: r.item('Su').price });
      await r.order('T1', 'Çay');
      await r.mudur.call('bills.reopen', { billId, reason: 'Eksik ürün var' });
    },
  });
  await press('Yeniden açılanlar', 'radio');
  expect(screen.getByRole('button', { name: /^T1 \(önceki\), Kapatılmadı/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yeni gel-al' })).toHaveTextContent(/^Gel-al$/);
});
