import type { Writing } from '../core/context';

/**
 * Ends a user's sessions, or some of them. Update the user's row first: a sign-in under way holds that row, so its
 * session is then either seen here or refused.
 */
export async function endSessions(
  { db, now }: Writing,
  userId: string,
  { except, byPinOnly }: { except?: string; byPinOnly?: true } = {},
): Promise<void> {
  let update = db
    .updateTable('sessions')
    .set({ endedAt: now })
    .where('userId', '=', userId)
    .where('endedAt', 'is', null);
  if (except) update = update.where('id', '!=', except);
  if (byPinOnly) update = update.where('byPin', '=', true);
  await update.execute();
}
