import type { Restaurant } from '@garson/backend/testing';
import { MINUTE_MS } from '@garson/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { type App, press, renderApp } from '../../testing/renderApp';
import { ticketHeaders } from '../../ui/tokens';
import { boardOf } from './board';

async function atGrill(before: (restaurant: Restaurant) => Promise<unknown>) {
  const app = await renderApp('mutfak', { before });
  await press('Izgara', 'radio');
  await screen.findByText(/açık fiş/);
  return app;
}

async function onServer({ restaurant }: App) {
  const { tickets } = await restaurant.mutfak.call('kds.tickets', { stationId: restaurant.station('Izgara').id });
  return tickets.map(({ tableLabel, lines }) => `${tableLabel}: ${lines.map(({ kitchenStatus }) => kitchenStatus)}`);
}

const serverHas = (app: App, cards: string[]) => waitFor(async () => expect(await onServer(app)).toEqual(cards));
const cardLabels = () => screen.queryAllByRole('heading', { name: /^T\d$/ }).map(({ props }) => props.children);

test('a card turns amber at ten minutes and red after twenty, by the server’s clock', async () => {
  const app = await atGrill((restaurant) => restaurant.order('T1', 'Adana'));
  const looks = [];
  for (const minutes of [9, 1, 10, 1]) {
    await app.pass(minutes * MINUTE_MS);
    const { backgroundColor } = screen.getByTestId('card-header').props.style.at(-1);
    looks.push(backgroundColor);
  }
  const { green, amber, red } = ticketHeaders;
  expect(looks).toEqual([green, amber, amber, red].map(({ backgroundColor }) => backgroundColor));
  expect(screen.getByText('21 dk')).toBeOnTheScreen();
});

test('undo brings a finished card back as it was, without a sound', async () => {
  const app = await atGrill((restaurant) => restaurant.order('T1', 'Adana', 'Pilav'));
  await press('1× Adana, Yeni');
  await press('Hepsi hazır');
  await screen.findByText('Bekleyen sipariş yok');
  await press('Geri al');

  await serverHas(app, ['T1: preparing,new']);
  await screen.findByRole('button', { name: '1× Pilav, Yeni' });
  expect(app.alerts).toEqual([]);
});

test('undo lasts five seconds, and recall then returns the card to its old place', async () => {
  const app = await atGrill((restaurant) => restaurant.order('T1', 'Adana'));
  await press('Hepsi hazır');
  await act(() => app.restaurant.order('T2', 'Pilav'));
  await waitFor(() => expect(cardLabels()).toEqual(['T2']));
  await app.pass(4_999);
  expect(screen.getByText('T1 hazır')).toBeOnTheScreen();
  await app.pass(1);
  expect(screen.queryByText('T1 hazır')).toBeNull();

  await press('Geri çağır');
  await press(/1 Adana/);
  await serverHas(app, ['T1: preparing', 'T2: new']);
  expect(cardLabels()).toEqual(['T1', 'T2']);
  expect(app.alerts).toEqual([{ title: 'Yeni sipariş', body: 'T2' }]);
});

test('a card that is recalled at once is no longer said to be ready', async () => {
  const app = await atGrill((restaurant) => restaurant.order('T1', 'Adana'));
  await press('Hepsi hazır');
  await screen.findByText('Bekleyen sipariş yok');
  await press('Geri çağır');
  await press(/1 Adana/);
  await serverHas(app, ['T1: preparing']);
  expect(screen.queryByText('T1 hazır')).toBeNull();
});

test('a void sounds, and strikes only its own line until a cook has seen it', async () => {
  let billId = '';
  const app = await atGrill(async (restaurant) => {
    ({ billId } = await restaurant.order('T1', 'Dürüm', { item: 'Dürüm', note: 'soğansız' }));
  });
  const { mudur } = app.restaurant;
  const lineId = (await mudur.call('bills.get', { billId })).lines.find(({ note }) => note)?.id ?? '';
  await act(() =>
    mudur.call('bills.void', { billId, lines: [{ lineId, qty: 1 }], kind: 'cancelled', reason: 'Vazgeçti' }),
  );

  await press('1× Dürüm, soğansız, İPTAL: Gördüm');
  await waitFor(() => expect(screen.queryByText('İPTAL')).toBeNull());
  expect(screen.getByRole('button', { name: '1× Dürüm, Yeni' })).toBeOnTheScreen();
  expect(app.alerts).toEqual([{ title: 'İptal', body: 'T1, Dürüm' }]);
});

test('a held course ignores taps on its lines, and is fired by its own button', async () => {
  const app = await atGrill(({ garson, table, lines }) =>
    garson.call('orders.create', {
      tableId: table('T1').id,
      lines: lines({ item: 'Adana', course: 2 }),
      heldCourses: [2],
    }),
  );
  expect(screen.getByRole('button', { name: '1× Adana, Yeni' })).toBeDisabled();
  const { mutfak, branchId } = app.restaurant;
  const [held] = (await mutfak.call('kds.pass', { branchId })).tickets;
  await press('Beklemeden başla');
  await screen.findByText('0 dk');
  await serverHas(app, ['T1: preparing']);

  // While the tap lingers the card stays as it was, so that a second tap lands on the same button.
  const { tickets } = await mutfak.call('kds.pass', { branchId });
  expect(boardOf(tickets, [{ ticket: held, lineIds: [], status: 'preparing' }])).toMatchObject([{ firedAt: null }]);
});

test('a lost server takes the whole display, with the last cards one tap away', async () => {
  const app = await atGrill((restaurant) => restaurant.order('T1', 'Adana'));
  await app.goOffline();
  await screen.findByText('Bağlantı yok');
  expect(cardLabels()).toEqual([]);
  await press('Son fişleri göster');
  expect(cardLabels()).toEqual(['T1']);
  for (const name of ['1× Adana, Yeni', 'Bağlantı bekleniyor'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the station is remembered over a restart, and a cook marks an item sold out', async () => {
  const app = await atGrill(async () => {});
  await app.restart();
  await press('Tükenenler');
  await press('Adana: tükendi', 'switch');
  await screen.findByText('Tükenenler (1)');
  await expect(app.restaurant.order('T1', 'Adana')).rejects.toMatchObject({ code: 'soldOut' });
});
