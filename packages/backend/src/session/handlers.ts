import { compareText } from '@garson/domain';
import type { Handlers } from '../core/context';
import { lockBranches } from '../core/lock';
import { loadProfile } from './profile';
import { signIn, switchUser } from './sign-in';

export const sessionHandlers = {
  'session.signIn': signIn,
  'session.switchUser': switchUser,

  async 'session.signOut'({ core, user, session, now }) {
    const branches = await core.database.write(async (db) => {
      // A change of set-up is what makes open sockets check their tokens again.
      const branches = await lockBranches(db, user.branchIds);
      await db.updateTable('sessions').set({ endedAt: now }).where('id', '=', session.id).execute();
      return branches;
    });
    core.committed(branches, true);
    return {};
  },

  'session.get': (context) => loadProfile(context, context.user),

  async 'session.colleagues'({ db, branch }) {
    const users = await db
      .selectFrom('users')
      .innerJoin('userBranches', 'userBranches.userId', 'users.id')
      .select(['id', 'name', 'role', 'pinHash'])
      .where('businessId', '=', branch.businessId)
      .where('branchId', '=', branch.id)
      .where('active', '=', true)
      .orderBy('id')
      .execute();
    return {
      users: users
        .map(({ pinHash, ...user }) => ({ ...user, hasPin: pinHash !== null }))
        .sort((a, b) => compareText(a.name, b.name)),
    };
  },

  'session.today': async ({ today }) => ({ date: today }),
} satisfies Partial<Handlers>;
