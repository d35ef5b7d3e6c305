import type { Input } from '@garson/contract';
import { useMemo } from 'react';
import { useDevice } from '../device/deviceContext';
import { useAppSelector } from '../device/store';
import { useSessionState } from '../session/useSession';
import { mayDiscard, mayRelease } from './queueRights';
import type { OrderDetails, StaffOrder } from './queueSlice';

type NewOrder = Omit<OrderDetails, 'cartKey' | 'claimId'> & { payload: Input<'orders.create'> };

/** Each action resolves to whether it was done. If not, nothing has changed. */
export interface OutboxView {
  /** Everything on this device that the kitchen does not have, oldest first. */
  orders: readonly StaffOrder[];
  /** Saves the order in place of the cart stored under `cartKey`, then sends it. */
  enqueue(order: NewOrder, cartKey: string): Promise<boolean>;
  /** Turns a refused order back into a stored cart, which must have a new `clientId`. */
  takeBack(clientId: string, cartKey: string, cart: unknown): Promise<boolean>;
  discard(clientId: string): Promise<boolean>;
  /** Sends an order that would not go by itself. */
  release(clientId: string): Promise<boolean>;
}

const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );

/** A takeaway has no party to name until its first order has arrived, so the next one names that order. */
const lastQueuedFor = (orders: readonly StaffOrder[], takeawayName: string): string | undefined =>
  orders.filter(({ payload, state }) => payload.takeawayName === takeawayName && state !== 'refused').at(-1)?.clientId;

export function useOutbox(): OutboxView {
  const { queue, link, values } = useDevice();
  const session = useSessionState();
  const orders = useAppSelector((state) => state.queue);

  const actions = useMemo<Omit<OutboxView, 'orders'>>(() => {
    const { outbox } = queue;
    const { id, name } = session.profile.user;
    const { branchId, claimId } = session;
    const passes = (clientId: string, rule: (order: StaffOrder) => boolean): boolean =>
      outbox.list().some((order) => order.clientId === clientId && rule(order));

    return {
      async enqueue(order, cartKey) {
        const { clientId, takeawayName } = order.payload;
        const follows = takeawayName && lastQueuedFor(outbox.list(), takeawayName);
        const payload = { ...order.payload, follows, authorId: id, takenAt: Math.round(link.api.serverNow()) };
        const author = { id, name };
        const saved = await succeeds(
          outbox.enqueue({ ...order, clientId, payload, cartKey, author, branchId, claimId }),
        );
        if (saved) void values.set(cartKey, undefined);
        return saved;
      },
      takeBack: async (clientId, cartKey, cart) =>
        passes(clientId, ({ state }) => state === 'refused') && succeeds(queue.takeBack(clientId, cartKey, cart)),
      discard: async (clientId) =>
        passes(clientId, (order) => mayDiscard(session, order)) && succeeds(outbox.discard(clientId)),
      release: async (clientId) =>
        passes(clientId, (order) => mayRelease(session, order)) && succeeds(outbox.release(clientId, id)),
    };
  }, [queue, link, values, session]);

  return useMemo(() => ({ orders, ...actions }), [orders, actions]);
}
