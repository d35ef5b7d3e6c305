import type { Handlers } from '../core/context';

export const requestHandlers = {
  async 'requests.open'({ db, branch }) {
    const requests = await db
      .selectFrom('requests')
      .innerJoin('tables', 'tables.id', 'requests.tableId')
      .select(['requests.id', 'tableId', 'label as tableLabel', 'type', 'createdAt'])
      .where('requests.branchId', '=', branch.id)
      .where('handledAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('requests.id')
      .execute();
    return { requests };
  },

  async 'requests.handle'({ db, now, user }, { requestId }) {
    await db
      .updateTable('requests')
      .set({ handledAt: now, handledBy: user.id })
      .where('id', '=', requestId)
      .where('handledAt', 'is', null)
      .execute();
    return { requestId };
  },
} satisfies Partial<Handlers>;
