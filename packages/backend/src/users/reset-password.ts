import { can, loginKey, Refusal } from '@garson/domain';
import { findUser } from '../core/callers';
import type { Business } from '../core/context';
import type { Core } from '../core/core';
import { lockBusiness } from '../core/lock';
import { found } from '../core/not-found';
import type { Db } from '../db/schema';
import { endSessions } from '../session/end-sessions';
import { auditIn } from './account-audit';
import { loadAccounts } from './accounts';

export interface PasswordReset {
  /** May be left out where there is one business. */
  businessCode?: string | undefined;
  /** May be left out where the business has one active owner. */
  username?: string | undefined;
  password: string;
}

async function chooseBusiness(db: Db, code: string | undefined): Promise<Business> {
  const all = await db.selectFrom('businesses').select(['id', 'code', 'name', 'timezone']).orderBy('code').execute();
  const [chosen, another] = all.filter((business) => code === undefined || business.code === loginKey(code));
  if (chosen && !another) return chosen;
  if (all.length === 0) throw new Refusal('notFound', 'Bu veritabanında henüz bir işletme yok.');
  throw new Refusal(
    'notFound',
    `İşletmeyi --code ile seçin. Kodlar: ${all.map((business) => business.code).join(', ')}.`,
  );
}

async function chooseUserId(db: Db, businessId: string, username: string | undefined): Promise<string> {
  const staff = await loadAccounts(db, businessId);
  const owners = staff.filter(({ role, active }) => active && can(role, 'own'));
  const [chosen, another] =
    username === undefined ? owners : staff.filter((user) => loginKey(user.username) === loginKey(username));
  if (!chosen || another) {
    const names = owners.map((owner) => owner.username).join(', ');
    throw new Refusal('notFound', `Kullanıcıyı --username ile seçin. İşletme sahipleri: ${names}.`);
  }
  if (!chosen.active)
    throw new Refusal('inactiveUser', `${chosen.username} hesabı kapalı; önce paneldeki Personel sayfasından açın.`);
  return chosen.id;
}

/** Sets a password on the authority of whoever holds the database. A running server notices by the version rows. */
export async function resetPassword(
  core: Core,
  reset: PasswordReset,
): Promise<{ businessCode: string; username: string }> {
  const business = await chooseBusiness(core.database.db, reset.businessCode);
  const passwordHash = await core.secrets.hash(reset.password);

  const { branches, username } = await core.database.write(async (db) => {
    const branches = await lockBusiness(db, business.id);
    const { user } = found(
      await findUser(db, business.id, await chooseUserId(db, business.id, reset.username)),
      'Kullanıcı',
    );
    const context = { ...core.writing(db, business), user };
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await endSessions(context, user.id);
    await auditIn(context, user.branchIds, {
      action: 'userChanged',
      detail: `${user.name}: şifre sunucudan sıfırlandı`,
    });
    return { branches, username: user.username };
  });
  core.committed(branches, true);
  return { businessCode: business.code, username };
}
