import { prepared } from '../db/prepared';
import type { Db, Row } from '../db/schema';
import type { BranchWriting } from './context';
import type { Core } from './core';

const raiseVersion = prepared((db, { branchId, setupStep }: { branchId: string; setupStep: number }) =>
  db
    .updateTable('branches')
    .set((eb) => ({ version: eb('version', '+', 1), setupVersion: eb('setupVersion', '+', setupStep) }))
    .where('id', '=', branchId)
    .returningAll(),
);

/** Raises a branch's version. Until the transaction ends, every other writer to the branch waits here. */
export async function lockBranch(db: Db, branchId: string, setup: boolean): Promise<Row<'branches'> | undefined> {
  const [branch] = await raiseVersion(db, { branchId, setupStep: Number(setup) });
  return branch;
}

/** Locks branches for a change of set-up, always in one order so that two such commands cannot deadlock. */
export async function lockBranches(db: Db, branchIds: readonly string[]): Promise<Row<'branches'>[]> {
  const branches = [];
  for (const branchId of [...branchIds].sort()) branches.push(await lockBranch(db, branchId, true));
  return branches.filter((branch) => branch !== undefined);
}

export async function lockBusiness(db: Db, businessId: string): Promise<Row<'branches'>[]> {
  const branches = await db.selectFrom('branches').select('id').where('businessId', '=', businessId).execute();
  return lockBranches(
    db,
    branches.map(({ id }) => id),
  );
}

function readBusiness(db: Db, businessId: string): Promise<Row<'businesses'>> {
  return db.selectFrom('businesses').selectAll().where('id', '=', businessId).executeTakeFirstOrThrow();
}

/** A write to a branch that is no caller's command, such as expiry or a print agent's report. */
export async function writeBranch<Value>(
  core: Core,
  branchId: string,
  work: (context: BranchWriting) => Promise<Value>,
): Promise<Value> {
  const { branch, value } = await core.database.write(async (db) => {
    const branch = await lockBranch(db, branchId, false);
    if (!branch) throw new Error(`No branch ${branchId}`);
    return {
      branch,
      value: await work(core.branchWriting(db, await readBusiness(db, branch.businessId), branch, false)),
    };
  });
  core.committed([branch], false);
  return value;
}
