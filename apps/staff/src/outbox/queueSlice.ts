import type { QueuedOrder } from '@garson/client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cart } from '../cart/cart';

/** What lets a queued order be shown and edited without the server. */
export interface OrderDetails {
  tableLabel: string;
  /** The stored cart that the order was made from, and the key that it was under. */
  cart: Cart;
  cartKey: string;
  /** Set if it was taken while its author's PIN was still unchecked. */
  claimId?: string | undefined;
}

export type StaffOrder = QueuedOrder & OrderDetails;

const initialState: readonly StaffOrder[] = [];

/** The outbox's orders, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changed: (_, { payload }: PayloadAction<readonly StaffOrder[]>) => payload,
  },
});
