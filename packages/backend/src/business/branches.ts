import { can, PREMISES_LIMITS, Refusal } from '@garson/domain';
import type { Handlers, Reading, Staff, Writing } from '../core/context';
import { found } from '../core/not-found';
import type { Row } from '../db/schema';
import { assertAtMost, assertNameFree, listOf } from '../premises/names';
import { auditIn } from '../users/account-audit';
import { loadAccounts } from '../users/accounts';
import { emptyBranch, insertBranch } from './insert-branch';

type Branch = Row<'branches'>;

/** Closed ones included. */
export function loadBranches({ db, business }: Reading): Promise<Branch[]> {
  return db.selectFrom('branches').selectAll().where('businessId', '=', business.id).orderBy('id').execute();
}

async function findBranch(context: Reading, branchId: string): Promise<Branch> {
  return found(
    (await loadBranches(context)).find(({ id }) => id === branchId),
    'Şube',
  );
}

async function giveToOwners({ db, business }: Writing, branchId: string): Promise<void> {
  const owners = (await loadAccounts(db, business.id)).filter(({ role }) => can(role, 'own'));
  await db
    .insertInto('userBranches')
    .values(owners.map(({ id }) => ({ userId: id, branchId })))
    .onConflict((on) => on.doNothing())
    .execute();
}

async function assertIdle({ db, business, user }: Reading & Staff, { id, name }: Branch): Promise<void> {
  const inUse = (cause: string): Refusal => new Refusal('branchInUse', `${name} kapatılamaz: ${cause}.`);
  const stranded = (await loadAccounts(db, business.id)).filter(
    ({ active, branchIds }) => active && branchIds.length === 1 && branchIds[0] === id,
  );
  if (stranded.some((account) => account.id === user.id)) throw inUse('açık olan tek şubeniz bu');

  const unfinished = [
    {
      what: 'açık adisyon',
      rows: db.selectFrom('bills').select('id').where('closedAt', 'is', null).where('branchId', '=', id),
    },
    {
      what: 'açık vardiya',
      rows: db.selectFrom('shifts').select('id').where('closedAt', 'is', null).where('branchId', '=', id),
    },
    {
      what: 'onay bekleyen QR siparişi',
      rows: db.selectFrom('orders').select('id').where('decidedAt', 'is', null).where('branchId', '=', id),
    },
  ];
  for (const { what, rows } of unfinished) {
    const { length } = await rows.execute();
    if (length > 0) throw inUse(`${length} ${what} var`);
  }
  if (stranded.length > 0) {
    const names = listOf(stranded.map((account) => account.name));
    throw inUse(`${names} yalnızca burada çalışıyor. Önce Personel sayfasından başka şubeye alın ya da pasif yapın`);
  }
}

async function setArchived(context: Writing, branchId: string, archivedAt: number | null): Promise<void> {
  await context.db.updateTable('branches').set({ archivedAt }).where('id', '=', branchId).execute();
}

export const branchHandlers = {
  async 'branches.list'(context) {
    const { role, branchIds } = context.user;
    const branches = (await loadBranches(context))
      .filter(({ id, archivedAt }) => (archivedAt === null ? branchIds.includes(id) : can(role, 'own')))
      .map(({ businessId, version, setupVersion, lastBillNumber, archivedAt, ...settings }) => ({
        ...settings,
        archived: archivedAt !== null,
      }));
    return { branches };
  },

  async 'branches.create'(context, { name }) {
    const branches = await loadBranches(context);
    assertAtMost(PREMISES_LIMITS.branches, branches.length + 1, 'şube');
    assertNameFree('şube', name, branches);
    const branchId = await insertBranch(context, emptyBranch(name));
    await giveToOwners(context, branchId);
    await auditIn(context, [branchId], { action: 'settingsChanged', detail: `Şube açıldı: ${name}` });
    return { branchId };
  },

  async 'branches.archive'(context, { branchId }) {
    const branch = await findBranch(context, branchId);
    if (branch.archivedAt !== null) return {};
    if (!context.user.branchIds.includes(branchId))
      throw new Refusal('forbidden', 'Bu şubede işlem yapma yetkiniz yok.');
    await assertIdle(context, branch);
    await auditIn(context, [branchId], { action: 'settingsChanged', detail: `Şube kapatıldı: ${branch.name}` });
    await setArchived(context, branchId, context.now);
    return {};
  },

  async 'branches.restore'(context, { branchId }) {
    const { name, archivedAt } = await findBranch(context, branchId);
    if (archivedAt === null) return {};
    await setArchived(context, branchId, null);
    await giveToOwners(context, branchId);
    await auditIn(context, [branchId], { action: 'settingsChanged', detail: `Şube yeniden açıldı: ${name}` });
    return {};
  },
} satisfies Partial<Handlers>;
