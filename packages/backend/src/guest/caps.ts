import { GUEST_LIMITS, Refusal } from '@garson/domain';
import type { BranchReading, Guest } from '../core/context';

// These refuse with 429, which is not remembered: the same order may be sent again once there is room.

export async function assertRoomForOrder({ db, branch, table, now }: BranchReading & Guest): Promise<void> {
  const ofTable = db.selectFrom('orders').select('id').where('tableId', '=', table.id);

  const pending = await ofTable.where('branchId', '=', branch.id).where('decidedAt', 'is', null).execute();
  if (pending.length >= GUEST_LIMITS.pendingOrders) {
    throw new Refusal(
      'tooManyRequests',
      'Bu masada onay bekleyen çok sipariş var. Onlar yanıtlanınca yeniden gönderin.',
    );
  }

  const recent = await ofTable
    .where('requestedLines', 'is not', null)
    .where('createdAt', '>', now - GUEST_LIMITS.windowMs)
    .where('createdAt', '<=', now)
    .execute();
  if (recent.length >= GUEST_LIMITS.ordersPerWindow) {
    throw new Refusal(
      'tooManyRequests',
      'Bu masadan kısa sürede çok sipariş verildi. Birkaç dakika bekleyin ya da garsonu çağırın.',
    );
  }
}

export async function assertRoomForRequest({ db, table, now }: BranchReading & Guest): Promise<void> {
  const recent = await db
    .selectFrom('requests')
    .select('id')
    .where('tableId', '=', table.id)
    .where('createdAt', '>', now - GUEST_LIMITS.windowMs)
    .where('createdAt', '<=', now)
    .execute();
  if (recent.length >= GUEST_LIMITS.requestsPerWindow) {
    throw new Refusal(
      'tooManyRequests',
      'Bu masadan kısa sürede çok çağrı yapıldı. Birkaç dakika sonra yeniden deneyin.',
    );
  }
}
