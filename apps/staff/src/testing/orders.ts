import { screen, waitFor } from '@testing-library/react-native';
import { type App, press, type } from './renderApp';

export const queue = (app: App) => app.device.store.getState().queue.map(({ state }) => state);
export const drained = (app: App) => waitFor(() => expect(queue(app)).toEqual([]));

/** What the server has, as `item by author`. */
export async function onServer({ restaurant }: App, label = 'T1') {
  const { visit } = await restaurant.onFloor(label);
  if (!visit) return [];
  const { orders } = await restaurant.patron.call('visits.get', { visitId: visit.id });
  return orders.map(({ lines, takenBy }) => `${lines.map(({ name }) => name)} by ${takenBy}`);
}

export async function addToCart(item: string) {
  await press('Sipariş ekle');
  await type('Ürün ara', item);
  await press(new RegExp(`^${item}, `));
}

export async function send(item: string) {
  await addToCart(item);
  await press('Gönder');
  await screen.findByRole('button', { name: 'Sipariş ekle' });
}
