import { MINUTE_MS } from '@garson/domain';
import type { UpdateObject } from 'kysely';
import type { BranchWriting, Handlers } from '../core/context';
import { found } from '../core/not-found';
import type { Schema } from '../db/schema';
import { menuOf } from '../menu/menu';
import { cardsOf, selectCardLines, selectOpenCardLines, selectStationCardLines, settleTickets } from './tickets';

const RECALL_COUNT = 20;
const RECALL_WINDOW_MS = 6 * 60 * MINUTE_MS;

/** Changes lines that are all on this branch's cards, and returns those cards. */
async function changeLines(
  context: BranchWriting,
  lineIds: string[],
  change: UpdateObject<Schema, 'orderLines'>,
): Promise<string[]> {
  const lines = await context.db
    .updateTable('orderLines')
    .set(change)
    .where('id', 'in', lineIds)
    .where('branchId', '=', context.branch.id)
    .returning('ticketId')
    .execute();
  found(lines.length === new Set(lineIds).size ? lines : undefined, 'Sipariş satırı');
  await settleTickets(context, lines);
  return lines.map(({ ticketId }) => found(ticketId, 'Mutfak fişi'));
}

export const kitchenHandlers = {
  'kds.tickets': async ({ db, branch }, { stationId }) => ({
    tickets: cardsOf(await selectStationCardLines(db, { branchId: branch.id, stationId })),
  }),

  'kds.pass': async ({ db, branch }) => ({ tickets: cardsOf(await selectOpenCardLines(db, { branchId: branch.id })) }),

  async 'kds.finished'(context, { stationId }) {
    const stationIds = [...(await menuOf(context)).screenStationIds].filter((id) => id === (stationId ?? id));
    if (stationIds.length === 0) return { tickets: [] };
    const latest = context.db
      .selectFrom('tickets')
      .select('id')
      .where('branchId', '=', context.branch.id)
      .where('doneAt', '>', context.now - RECALL_WINDOW_MS)
      .where('stationId', 'in', stationIds)
      .orderBy('doneAt', 'desc')
      .limit(RECALL_COUNT);
    const ids = (await latest.execute()).map(({ id }) => id);
    if (ids.length === 0) return { tickets: [] };
    const tickets = cardsOf(await selectCardLines(context.db).where('tickets.id', 'in', ids).execute());
    return { tickets: tickets.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
  },

  async 'kds.setStatus'(context, { lineIds, status }) {
    const ticketIds = await changeLines(
      context,
      lineIds,
      status === 'ready' ? { kitchenStatus: status } : { kitchenStatus: status, servedAt: null },
    );
    // A cook who starts on a held course has fired it. That is also the way out if its table paid and left.
    if (status !== 'new') {
      await context.db
        .updateTable('tickets')
        .set({ firedAt: context.now })
        .where('id', 'in', ticketIds)
        .where('firedAt', 'is', null)
        .execute();
    }
    return {};
  },

  async 'kds.acknowledgeVoid'(context, { lineIds }) {
    await changeLines(context, lineIds, { voidSeenQty: (eb) => eb.ref('voidedQty') });
    return {};
  },
} satisfies Partial<Handlers>;
