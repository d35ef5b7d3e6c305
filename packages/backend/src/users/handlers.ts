import type { Account } from '@garson/contract';
import { can, defaultDiscountLimit, loginKey, Refusal, ROLE_NAMES, signsInByPin } from '@garson/domain';
import type { Handlers } from '../core/context';
import type { Core } from '../core/core';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import type { Db, Row } from '../db/schema';
import { endSessions } from '../session/end-sessions';
import { auditIn, describeChanges } from './account-audit';
import { loadAccounts, loadOpenBranches } from './accounts';
import { assertMayEdit, assertMaySave } from './rules';

/** Null, which removes a secret, and undefined, which leaves it, pass through. */
async function hashIfGiven<Absent extends null | undefined>(
  core: Core,
  secret: string | Absent,
): Promise<string | Absent> {
  return typeof secret === 'string' ? core.secrets.hash(secret) : secret;
}

function columnsOf({
  name,
  username,
  role,
  active,
  discountLimitPct,
}: Account): Omit<Row<'users'>, 'id' | 'businessId' | `${string}Hash`> {
  return { name, username, usernameKey: loginKey(username), role, active, discountLimitPct };
}

async function postToBranches(db: Db, { id: userId, branchIds }: Account): Promise<void> {
  await db.deleteFrom('userBranches').where('userId', '=', userId).execute();
  await insertRows(
    db,
    'userBranches',
    branchIds.map((branchId) => ({ userId, branchId })),
  );
}

export const userHandlers = {
  async 'users.list'({ db, business, user }) {
    const staff = await loadAccounts(db, business.id);
    const users = staff.filter(
      ({ branchIds }) => can(user.role, 'own') || branchIds.some((id) => user.branchIds.includes(id)),
    );
    return { users, branches: await loadOpenBranches(db, business.id) };
  },

  'users.create': {
    async prepare({ core }, { password, pin }) {
      const hashes = { passwordHash: await core.secrets.hash(password), pinHash: await hashIfGiven(core, pin ?? null) };

      return async (
        context,
        { name, username, role, branchIds, active = true, discountLimitPct = defaultDiscountLimit(role) },
      ) => {
        const { db, business, user } = context;
        const id = context.newId();
        const account = { id, name, username, role, branchIds, active, discountLimitPct, hasPin: Boolean(pin) };
        assertMaySave(user, account, await loadAccounts(db, business.id), await loadOpenBranches(db, business.id));

        await db
          .insertInto('users')
          .values({ id, businessId: business.id, ...columnsOf(account), ...hashes })
          .execute();
        await postToBranches(db, account);
        const limit = can(role, 'till') && !can(role, 'manage') ? `, indirim sınırı %${discountLimitPct}` : '';
        await auditIn(context, branchIds, {
          action: 'userChanged',
          detail: `${name} eklendi: ${ROLE_NAMES[role]}${limit}`,
        });
        return { userId: id };
      };
    },
  },

  'users.update': {
    async prepare({ core, user: editor }, { userId, password, pin }) {
      // Otherwise whoever finds the panel open could take the account over.
      if (userId === editor.id && (password !== undefined || pin !== undefined))
        throw new Refusal('forbidden', 'Kendi şifrenizi ve PIN’inizi Hesabım sayfasından değiştirin.');
      const hashes = { passwordHash: await hashIfGiven(core, password), pinHash: await hashIfGiven(core, pin) };

      return async (context, input) => {
        const { db, business, user } = context;
        const staff = await loadAccounts(db, business.id);
        const branches = await loadOpenBranches(db, business.id);
        const before = found(
          staff.find(({ id }) => id === userId),
          'Kullanıcı',
        );
        assertMayEdit(user, before);

        const role = input.role ?? before.role;
        // A manager who is made a cashier must not keep a manager's limit unasked.
        const keepsLimit = can(role, 'manage') === can(before.role, 'manage');
        const after: Account = {
          id: userId,
          role,
          name: input.name ?? before.name,
          username: input.username ?? before.username,
          branchIds: input.branchIds ?? before.branchIds,
          active: input.active ?? before.active,
          discountLimitPct:
            input.discountLimitPct ?? (keepsLimit ? before.discountLimitPct : defaultDiscountLimit(role)),
          hasPin: pin === undefined ? before.hasPin : pin !== null,
        };
        assertMaySave(user, after, staff, branches);

        await db
          .updateTable('users')
          .set({ ...columnsOf(after), ...hashes })
          .where('id', '=', userId)
          .execute();
        if (input.branchIds) await postToBranches(db, after);
        if (!after.active || password !== undefined) await endSessions(context, userId);
        else if (pin !== undefined || !signsInByPin(role)) await endSessions(context, userId, { byPinOnly: true });

        const changes = describeChanges(before, after, { password: Boolean(password), pin: Boolean(pin) }, branches);
        if (changes.length > 0) {
          const detail = `${before.name}: ${changes.join('; ')}`;
          await auditIn(context, [...before.branchIds, ...after.branchIds], { action: 'userChanged', detail });
        }
        return {};
      };
    },
  },
} satisfies Partial<Handlers>;
