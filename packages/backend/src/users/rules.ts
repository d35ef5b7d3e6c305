import type { Account } from '@garson/contract';
import { barToEditing, can, loginKey, type Posting, Refusal } from '@garson/domain';
import { found } from '../core/not-found';

export function assertMayEdit(editor: Posting, account: Account): void {
  const bar = barToEditing(editor, account);
  if (bar === 'rank')
    throw new Refusal('forbidden', 'Müdür ve işletme sahibi hesaplarını yalnızca işletme sahibi yönetir.');
  if (bar === 'branch')
    throw new Refusal('forbidden', 'Bu kişi sizin olmayan bir şubede çalışıyor; hesabını işletme sahibi yönetir.');
}

/** Holds an account, as it is about to be saved, to the editor's rights and to the rest of the staff. */
export function assertMaySave(
  editor: Posting,
  account: Account,
  staff: readonly Account[],
  branches: readonly { id: string }[],
): void {
  for (const branchId of account.branchIds)
    found(
      branches.find(({ id }) => id === branchId),
      'Şube',
    );
  const bar = barToEditing(editor, account);
  if (bar === 'rank')
    throw new Refusal('forbidden', 'Müdür ve işletme sahibi görevini yalnızca işletme sahibi verebilir.');
  if (bar === 'branch') throw new Refusal('forbidden', 'Yalnızca kendi şubelerinize personel verebilirsiniz.');
  if (account.active && account.branchIds.length === 0)
    throw new Refusal('invalidInput', 'Bu kişinin şubeleri kapandı. Önce açık bir şube seçin.');

  const others = staff.filter(({ id }) => id !== account.id);
  if (others.some(({ username }) => loginKey(username) === loginKey(account.username)))
    throw new Refusal('usernameTaken', `“${account.username}” kullanıcı adı kullanılıyor. Başka bir ad seçin.`);
  if (![account, ...others].some(({ role, active }) => active && can(role, 'own')))
    throw new Refusal(
      'lastOwner',
      'İşletmenin en az bir etkin sahibi kalmalı. Önce başka birini işletme sahibi yapın.',
    );
}
