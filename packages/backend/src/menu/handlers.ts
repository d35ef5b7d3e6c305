import { addDays } from '@garson/domain';
import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { found } from '../core/not-found';
import { menuOf } from './menu';

const BEST_SELLER_DAYS = 7;
const BEST_SELLER_COUNT = 24;

export const menuHandlers = {
  'menu.get': async (context) => (await menuOf(context)).menu,

  async 'menu.bestSellers'({ db, branch, today }) {
    const rows = await db
      .selectFrom('orders')
      .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
      .select('itemId')
      .where('orders.branchId', '=', branch.id)
      .where('businessDate', '>=', addDays(today, -BEST_SELLER_DAYS))
      .groupBy('itemId')
      .orderBy((eb) => eb.fn.sum(eb('qty', '-', eb.ref('voidedQty'))), 'desc')
      .orderBy('itemId')
      .limit(BEST_SELLER_COUNT)
      .execute();
    return { itemIds: rows.map(({ itemId }) => itemId) };
  },

  async 'items.setSoldOut'(context, { itemId, soldOut }) {
    const item = await context.db
      .updateTable('items')
      .set({ soldOut })
      .where('id', '=', itemId)
      .where('archivedAt', 'is', null)
      .returning('name')
      .executeTakeFirst();
    await audit(context, {
      action: 'soldOutChanged',
      detail: `${found(item, 'Ürün').name}: ${soldOut ? 'tükendi' : 'yeniden satışta'}`,
    });
    return {};
  },
} satisfies Partial<Handlers>;
