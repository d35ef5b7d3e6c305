import { Refusal } from '@garson/domain';
import { findUser } from '../core/callers';
import type { Handlers, Outside, Reading, Staff, Writing } from '../core/context';
import { guessesBetween, throttled } from '../core/throttle';
import { endSessions } from '../session/end-sessions';
import { auditIn } from './account-audit';

/**
 * The stored hash, if this is the caller's password. A wrong one is refused only later, in the transaction: the retry
 * of a change that went through carries the old password, and must get the first outcome.
 */
async function provePassword(
  { core, db, business, user }: Outside & Reading & Staff,
  password: string,
): Promise<string | undefined> {
  const stored = (await findUser(db, business.id, user.id))?.passwordHash;
  const allowances = guessesBetween(user.id, user.id, 'password');
  return (await throttled(core, allowances, () => core.secrets.matches(password, stored))) ? stored : undefined;
}

async function saveSecret(
  context: Writing & Staff,
  provenHash: string | undefined,
  secret: { passwordHash: string } | { pinHash: string | null },
  what: string,
): Promise<void> {
  const { db, user } = context;
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set(secret)
    .where('id', '=', user.id)
    .where('passwordHash', '=', provenHash ?? '')
    .executeTakeFirstOrThrow();
  // Not a 401, which would sign the device out.
  if (!numUpdatedRows) throw new Refusal('wrongPin', 'Şu anki şifrenizi yanlış yazdınız.');
  await auditIn(context, user.branchIds, { action: 'userChanged', detail: `${user.name}: ${what}` });
}

export const ownAccountHandlers = {
  'account.changePassword': {
    async prepare(outside, { currentPassword, newPassword }) {
      const provenHash = await provePassword(outside, currentPassword);
      const passwordHash = await outside.core.secrets.hash(newPassword);
      return async (context) => {
        await saveSecret(context, provenHash, { passwordHash }, 'şifre değişti');
        await endSessions(context, context.user.id, { except: context.session.id });
        return {};
      };
    },
  },

  'account.changePin': {
    async prepare(outside, { currentPassword, newPin }) {
      const provenHash = await provePassword(outside, currentPassword);
      const pinHash = newPin === null ? null : await outside.core.secrets.hash(newPin);
      return async (context) => {
        await saveSecret(context, provenHash, { pinHash }, pinHash ? 'PIN değişti' : 'PIN kaldırıldı');
        await endSessions(context, context.user.id, { except: context.session.id, byPinOnly: true });
        return {};
      };
    },
  },
} satisfies Partial<Handlers>;
