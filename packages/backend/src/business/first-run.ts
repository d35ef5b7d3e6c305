import type { Result } from '@garson/contract';
import { can, Refusal } from '@garson/domain';
import type { Handlers } from '../core/context';
import type { Core } from '../core/core';
import { hashToken } from '../core/secrets';
import type { Db } from '../db/schema';
import { menuOf } from '../menu/menu';
import { loadTables } from '../premises/tables';
import { loadAccounts } from '../users/accounts';
import type { BusinessBlueprint } from './blueprint';
import { createBusiness } from './create-business';
import { emptyBranch } from './insert-branch';

interface Founding {
  businessCode: string;
  businessName: string;
  ownerName: string;
  username: string;
  password: string;
}

/** A business with its owner and one empty branch. The panel's guide takes it from there. */
export function newBusiness({
  businessCode,
  businessName,
  ownerName,
  username,
  password,
}: Founding): BusinessBlueprint {
  return {
    code: businessCode,
    name: businessName,
    branches: [emptyBranch('Merkez')],
    users: [{ username, name: ownerName, role: 'owner', password }],
  };
}

export async function hasBusiness(db: Db): Promise<boolean> {
  return (await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The token of a new first-run link, which ends any earlier one. An install that has a business gets none. */
export async function issueSetupToken({ database, env }: Core): Promise<string | undefined> {
  if (await hasBusiness(database.db)) return undefined;
  const token = env.newToken();
  await database.db
    .updateTable('installation')
    .set({ setupTokenHash: hashToken(token) })
    .execute();
  return token;
}

async function stateOf(db: Db, setupToken: string): Promise<Result<'setup.check'>['state']> {
  const { setupTokenHash } = await db.selectFrom('installation').select('setupTokenHash').executeTakeFirstOrThrow();
  if (await hasBusiness(db)) return 'claimed';
  return setupTokenHash === hashToken(setupToken) ? 'open' : 'stale';
}

function spent(): Refusal {
  return new Refusal('forbidden', 'Bu kurulum bağlantısı artık geçerli değil.');
}

export const firstRunHandlers = {
  'setup.check': async ({ core }, { setupToken }) => ({ state: await stateOf(core.database.db, setupToken) }),

  async 'setup.claim'({ core }, { setupToken, ...founding }) {
    // Asked first, so that a stranger cannot have passwords hashed.
    if ((await stateOf(core.database.db, setupToken)) !== 'open') throw spent();
    await createBusiness(core, newBusiness(founding), async (db) => {
      // Of two claims at once, the second waits on this row and then finds it changed.
      const { numUpdatedRows } = await db
        .updateTable('installation')
        .set({ setupTokenHash: null })
        .where('setupTokenHash', '=', hashToken(setupToken))
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows || (await hasBusiness(db))) throw spent();
    });
    return {};
  },

  async 'setup.progress'(context) {
    const accounts = await loadAccounts(context.db, context.business.id);
    return {
      hasTables: (await loadTables(context)).length > 0,
      hasMenu: (await menuOf(context)).menu.items.length > 0,
      hasStaff: accounts.some(
        ({ role, active, branchIds }) => active && !can(role, 'own') && branchIds.includes(context.branch.id),
      ),
    };
  },
} satisfies Partial<Handlers>;
