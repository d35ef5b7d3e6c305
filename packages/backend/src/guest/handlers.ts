import { assertGuestQuantities, Refusal, waiterOnlyRefusal } from '@garson/domain';
import type { Handlers } from '../core/context';
import { menuOf } from '../menu/menu';
import { priceLines } from '../orders/lines';
import { assertRoomForOrder, assertRoomForRequest } from './caps';
import { loadGuestMenu } from './menu';
import { loadProgress } from './progress';

export const guestHandlers = {
  'guest.menu': loadGuestMenu,
  'guest.progress': loadProgress,

  async 'guest.order'(context, { clientId, lines }) {
    const { db, now, today, branch, table } = context;
    await assertRoomForOrder(context);
    if (!branch.qrOrdering) {
      throw new Refusal('orderingPaused', 'Şu anda QR ile sipariş alınmıyor. Siparişinizi garsona verebilirsiniz.');
    }
    assertGuestQuantities(lines);
    const { itemsById } = await menuOf(context);
    for (const [index, { itemId }] of lines.entries()) {
      const item = itemsById.get(itemId);
      const refusal = item && waiterOnlyRefusal(item, branch, index);
      if (refusal) throw refusal;
    }

    const orderId = context.newId();
    await db
      .insertInto('orders')
      .values({
        id: orderId,
        branchId: branch.id,
        tableId: table.id,
        source: 'qr',
        status: 'pending',
        clientId,
        takenAt: now,
        createdAt: now,
        businessDate: today,
        requestedLines: JSON.stringify(await priceLines(context, lines)),
      })
      .execute();
    return { orderId, status: 'pending' };
  },

  async 'guest.request'(context, { type }) {
    const { db, now, branch, table } = context;
    // A table with no party takes the request like any other: a guest must not learn whether it has a bill.
    if (type === 'bill') {
      await db
        .updateTable('visits')
        .set({ billRequested: true })
        .where('tableId', '=', table.id)
        .where('closedAt', 'is', null)
        .execute();
    }

    const open = await db
      .selectFrom('requests')
      .select('id')
      .where('branchId', '=', branch.id)
      .where('tableId', '=', table.id)
      .where('type', '=', type)
      .where('handledAt', 'is', null)
      .executeTakeFirst();
    if (open) return { requestId: open.id };

    await assertRoomForRequest(context);
    const requestId = context.newId();
    await db
      .insertInto('requests')
      .values({ id: requestId, branchId: branch.id, tableId: table.id, type, createdAt: now })
      .execute();
    return { requestId };
  },
} satisfies Partial<Handlers>;
