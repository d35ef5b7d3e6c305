import type { SignedInDevice } from '@garson/contract';
import { barToEditing } from '@garson/domain';
import type { Handlers } from '../core/context';
import { found } from '../core/not-found';
import { auditIn } from './account-audit';
import { loadAccounts } from './accounts';
import { assertMayEdit } from './rules';

// A closed tab leaves its session open, so one person may have several on one device. They are shown, and ended, as one.
export const deviceHandlers = {
  'devices.address': async ({ publicUrl }) => ({ url: publicUrl }),

  async 'devices.list'({ db, business, user, session }) {
    const staff = await loadAccounts(db, business.id);
    const userIds = staff
      .filter((account) => account.id === user.id || !barToEditing(user, account))
      .map(({ id }) => id);
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'deviceId', 'deviceName', 'createdAt as signedInAt', 'lastSeenAt'])
      .select(['users.id', 'name', 'role'])
      .where('userId', 'in', userIds)
      .where('endedAt', 'is', null)
      .orderBy('lastSeenAt', 'desc')
      .orderBy('sessions.id', 'desc')
      .execute();

    const devices = new Map<string, SignedInDevice>();
    for (const { id, name, role, deviceId, ...device } of sessions) {
      const key = `${id} ${deviceId}`;
      const isThis = id === user.id && deviceId === session.deviceId;
      if (!devices.has(key)) devices.set(key, { ...device, user: { id, name, role }, isThis });
    }
    return { devices: [...devices.values()] };
  },

  async 'devices.signOut'(context, { sessionId }) {
    const { db, business, user, now } = context;
    const named = await db
      .selectFrom('sessions')
      .select(['userId', 'deviceId', 'deviceName'])
      .where('id', '=', sessionId)
      .executeTakeFirst();
    const { userId, deviceId, deviceName } = found(named, 'Cihaz');
    const holder = found(
      (await loadAccounts(db, business.id)).find(({ id }) => id === userId),
      'Cihaz',
    );
    if (holder.id !== user.id) assertMayEdit(user, holder);

    const { numUpdatedRows } = await db
      .updateTable('sessions')
      .set({ endedAt: now })
      .where('deviceId', '=', deviceId)
      .where('userId', '=', userId)
      .where('endedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows)
      await auditIn(context, holder.branchIds, { action: 'deviceSignedOut', detail: `${holder.name}: ${deviceName}` });
    return {};
  },
} satisfies Partial<Handlers>;
