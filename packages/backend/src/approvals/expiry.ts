import { GUEST_LIMITS } from '@garson/domain';
import type { Core } from '../core/core';
import { writeBranch } from '../core/lock';

/** An order placed at this moment or before it has waited too long. */
export function expiredUpTo(now: number): number {
  return now - GUEST_LIMITS.answerWithinMs;
}

/** Rejects guests' orders that nobody answered, so that the guest stops waiting and the table's cap is freed. */
export async function expireUnansweredOrders(core: Core): Promise<void> {
  const branches = await core.database.db
    .selectFrom('orders')
    .select('branchId')
    .distinct()
    .where('decidedAt', 'is', null)
    .where('createdAt', '<=', expiredUpTo(core.env.now()))
    .execute();

  for (const { branchId } of branches) {
    await writeBranch(core, branchId, ({ db, now }) =>
      db
        .updateTable('orders')
        .set({ status: 'rejected', rejectReason: 'expired', decidedAt: now })
        .where('branchId', '=', branchId)
        .where('decidedAt', 'is', null)
        .where('createdAt', '<=', expiredUpTo(now))
        .execute(),
    );
  }
}
