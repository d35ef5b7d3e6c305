import { can } from '@garson/domain';
import { audit } from '../core/audit';
import { findUser } from '../core/callers';
import type { Handlers } from '../core/context';
import { found } from '../core/not-found';
import { followOpenVisit } from '../visits/visit';
import { loadFloor } from './floor';
import { joinTables, moveLines, moveTable } from './moves';
import { loadVisitView } from './visit-view';

export const floorHandlers = {
  'floor.list': loadFloor,
  'visits.get': (context, { visitId }) => loadVisitView(context, visitId),
  'tables.move': moveTable,
  'tables.join': joinTables,
  'tables.moveLines': moveLines,

  async 'visits.update'(context, { visitId, guestCount, waiterId, billRequested }) {
    const { db, business, branch } = context;
    const visit = await followOpenVisit(context, visitId);
    if (waiterId !== undefined && waiterId !== visit.waiterId) {
      const account = await findUser(db, business.id, waiterId);
      const serves = account?.active && can(account.user.role, 'serve') && account.user.branchIds.includes(branch.id);
      const waiter = found(serves ? account.user : undefined, 'Garson');
      await audit(context, { action: 'tableHandedOver', detail: `${visit.label} → ${waiter.name}` });
    }
    await db
      .updateTable('visits')
      .set({ guestCount, waiterId, billRequested: billRequested ?? visit.billRequested })
      .where('id', '=', visit.id)
      .execute();
    return {};
  },
} satisfies Partial<Handlers>;
