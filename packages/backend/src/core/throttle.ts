import { MINUTE_MS, Refusal } from '@garson/domain';
import type { Core } from './core';
import { hashToken } from './secrets';

/** `burst` wrong guesses at once, then one more every `everyMs`. */
export interface Allowance {
  key: string[];
  burst: number;
  everyMs: number;
}

/**
 * Runs a check of a password or PIN within the allowances. A guess is paid for before it is checked, so that
 * parallel guesses count too, and paid back if it was right. The count is in the database, for all processes.
 */
export async function throttled(
  core: Core,
  allowances: readonly Allowance[],
  check: () => Promise<boolean>,
): Promise<boolean> {
  const now = core.env.now();
  const keyed = allowances.map((allowance) => ({ ...allowance, key: hashToken(JSON.stringify(allowance.key)) }));

  await core.database.write(async (db) => {
    for (const { key, burst, everyMs } of keyed) {
      // No guess can run up more than the burst, so a later time means that the clock was set back.
      await db
        .deleteFrom('throttles')
        .where('key', '=', key)
        .where('restoredAt', '>', now + (burst + 1) * everyMs)
        .execute();
      const { restoredAt } = await db
        .insertInto('throttles')
        .values({ key, restoredAt: now + everyMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({
            restoredAt: eb
              .case()
              .when('throttles.restoredAt', '<', now)
              .then(eb.ref('excluded.restoredAt'))
              .else(eb('throttles.restoredAt', '+', everyMs))
              .end(),
          })),
        )
        .returning('restoredAt')
        .executeTakeFirstOrThrow();
      const waitMs = restoredAt - now - burst * everyMs;
      if (waitMs > 0) {
        throw new Refusal(
          'tooManyRequests',
          `Çok fazla hatalı deneme yapıldı. ${Math.ceil(waitMs / MINUTE_MS)} dakika sonra yeniden deneyin.`,
        );
      }
    }
  });

  if (!(await check())) return false;
  await core.database.write(async (db) => {
    for (const { key, everyMs } of keyed) {
      await db
        .updateTable('throttles')
        .set((eb) => ({ restoredAt: eb('restoredAt', '-', everyMs) }))
        .where('key', '=', key)
        .execute();
    }
  });
  return true;
}

/** One person's guesses at another's PIN or password. Keyed by both, so that nobody can lock a colleague out. */
export function guessesBetween(askerId: string, ownerId: string, secret: 'pin' | 'password'): Allowance[] {
  return [{ key: [secret, askerId, ownerId], burst: 5, everyMs: 5 * MINUTE_MS }];
}

export async function forgetOldGuesses(core: Core): Promise<void> {
  await core.database.db.deleteFrom('throttles').where('restoredAt', '<', core.env.now()).execute();
}
