import { barToEditing } from '@garson/domain';
import type { Handlers } from '../core/context';
import { found } from '../core/not-found';
import { auditIn } from './account-audit';
import { loadAccounts } from './accounts';
import { assertMayEdit } from './rules';

export const deviceHandlers = {
  async 'devices.list'({ db, business, user, session }) {
    const staff = (await loadAccounts(db, business.id)).filter(
      (account) => account.id === user.id || !barToEditing(user, account),
    );
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'deviceName', 'createdAt as signedInAt', 'lastSeenAt'])
      .select(['users.id', 'name', 'role'])
      .where(
        'userId',
        'in',
        staff.map(({ id }) => id),
      )
      .where('endedAt', 'is', null)
      .orderBy('lastSeenAt', 'desc')
      .orderBy('sessions.id', 'desc')
      .execute();
    return {
      devices: sessions.map(({ id, name, role, ...device }) => ({
        ...device,
        user: { id, name, role },
        isThis: device.sessionId === session.id,
      })),
    };
  },

  async 'devices.signOut'(context, { sessionId }) {
    const { db, business, user, now } = context;
    const session = await db
      .selectFrom('sessions')
      .select(['userId', 'deviceName', 'endedAt'])
      .where('id', '=', sessionId)
      .executeTakeFirst();
    const staff = await loadAccounts(db, business.id);
    const holder = found(
      staff.find(({ id }) => id === session?.userId),
      'Cihaz',
    );
    if (holder.id !== user.id) assertMayEdit(user, holder);

    if (session?.endedAt === null) {
      await db.updateTable('sessions').set({ endedAt: now }).where('id', '=', sessionId).execute();
      await auditIn(context, holder.branchIds, {
        action: 'deviceSignedOut',
        detail: `${holder.name}: ${session.deviceName}`,
      });
    }
    return {};
  },
} satisfies Partial<Handlers>;
