import { can, Refusal } from '@garson/domain';
import { findUser } from '../core/callers';
import type { StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { hasUsedDevice } from './sign-in';

/** Whose work a command is. On a shared device, what one person queued may be sent under the next one's token. */
export async function authorOf(
  { db, business, branch, user, session }: StaffWriting,
  authorId: string | undefined,
): Promise<string> {
  if (authorId === undefined || authorId === user.id) return user.id;
  const author = found(await findUser(db, business.id, authorId), 'Kullanıcı').user;
  const managesAuthor = can(user.role, 'manage') && author.branchIds.includes(branch.id);
  if (managesAuthor || (await hasUsedDevice(db, authorId, session.deviceId))) return authorId;
  throw new Refusal('forbidden', 'Başkasının işlemini yalnızca kendisi ya da bir müdür gönderebilir.');
}
