import type { Account } from '@garson/contract';
import { businessDateOf, ROLE_NAMES } from '@garson/domain';
import { type AuditEntry, audit } from '../core/audit';
import type { Staff, Writing } from '../core/context';

/** The trail is kept by branch, so a change to an account is entered in each branch that it touches. */
export async function auditIn(
  context: Writing & Pick<Staff, 'user'>,
  branchIds: readonly string[],
  entry: AuditEntry,
): Promise<void> {
  const { db, now, utcOffsetMinutes, user } = context;
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'dayStartMinutes'])
    .where('id', 'in', branchIds.length > 0 ? branchIds : user.branchIds)
    .execute();
  for (const branch of branches) {
    const today = businessDateOf(now, utcOffsetMinutes, branch.dayStartMinutes);
    await audit({ ...context, approver: null, branch, today }, entry);
  }
}

/** What differs, in words. Of a password or PIN it says only that it changed. */
export function describeChanges(
  before: Account,
  after: Account,
  isNew: { password: boolean; pin: boolean },
  branches: readonly { id: string; name: string }[],
): string[] {
  const changed = (label: string, show: (account: Account) => string): string | false =>
    show(before) !== show(after) && `${label} ${show(before)} → ${show(after)}`;
  return [
    before.active !== after.active && (after.active ? 'hesap açıldı' : 'hesap kapatıldı'),
    changed('ad', ({ name }) => name),
    changed('kullanıcı adı', ({ username }) => username),
    changed('görev', ({ role }) => ROLE_NAMES[role]),
    changed('şube', ({ branchIds }) =>
      branches.flatMap(({ id, name }) => (branchIds.includes(id) ? name : [])).join(', '),
    ),
    changed('indirim sınırı', ({ discountLimitPct }) => `%${discountLimitPct}`),
    isNew.password && 'şifre değişti',
    isNew.pin && 'PIN değişti',
    before.hasPin && !after.hasPin && 'PIN kaldırıldı',
  ].filter((change) => change !== false);
}
