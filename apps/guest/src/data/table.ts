import type { ConnectedApi } from '@garson/client';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Cart, CartState } from '../cart/cart';

interface Table {
  api: ConnectedApi;
  tableToken: string;
  cart: Cart;
}

export const TableContext = createContext<Table | null>(null);

export function useTable(): Table {
  const table = useContext(TableContext);
  if (!table) throw new Error('useTable needs a TableContext');
  return table;
}

export function useCartState(): CartState {
  const { cart } = useTable();
  return useSyncExternalStore(cart.subscribe, cart.snapshot);
}

export function useOnline(): boolean {
  const { connection } = useTable().api;
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
