import type { ParsedInput } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { audit } from '../core/audit';
import type { BranchReading, Handlers, StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { hashToken } from '../core/secrets';
import { insertRows } from '../db/insert-rows';
import { findPrinter, printerSetups, readPrinters } from './printers';

const MAX_PER_BRANCH = 50;

function readAgents({ db, branch }: BranchReading): Promise<{ id: string; name: string; lastSeenAt: number | null }[]> {
  return db
    .selectFrom('printAgents')
    .select(['id', 'name', 'lastSeenAt'])
    .where('branchId', '=', branch.id)
    .orderBy('id')
    .execute();
}

async function findAgent(context: BranchReading, agentId: string): Promise<{ name: string }> {
  return found(
    (await readAgents(context)).find(({ id }) => id === agentId),
    'Yazdırma programı',
  );
}

function assertRoom(existing: readonly unknown[], what: string): void {
  if (existing.length < MAX_PER_BRANCH) return;
  throw new Refusal('printSetupConflict', `Bir şubede en çok ${MAX_PER_BRANCH} ${what} olabilir.`);
}

function record(context: StaffWriting, detail: string): Promise<void> {
  return audit(context, { action: 'settingsChanged', detail });
}

async function saveStations({ db, branch }: StaffWriting, printerId: string, stationIds: string[]): Promise<void> {
  const stations = await db
    .selectFrom('stations')
    .select('id')
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .execute();
  const rows = [...new Set(stationIds)].map((stationId) => ({
    printerId,
    stationId: found(
      stations.find(({ id }) => id === stationId),
      'İstasyon',
    ).id,
  }));
  await db.deleteFrom('printerStations').where('printerId', '=', printerId).execute();
  await insertRows(db, 'printerStations', rows);
}

async function addPrinter(
  context: StaffWriting,
  input: Omit<ParsedInput<'printers.create'>, 'agentId'> & { agentId: string | null },
): Promise<{ printerId: string }> {
  const { agentId, name, address, printsBills, opensDrawer = printsBills, columns = 48, codePage = 13 } = input;
  assertRoom(await printerSetups(context), 'yazıcı');
  const id = context.newId();
  await context.db
    .insertInto('printers')
    .values({
      id,
      branchId: context.branch.id,
      agentId,
      name,
      address,
      printsBills,
      opensDrawer,
      columns,
      codePage,
      state: 'unknown',
    })
    .execute();
  await saveStations(context, id, input.stationIds);
  await record(context, `Yazıcı eklendi: ${name}`);
  return { printerId: id };
}

const revealToken = (result: { agentId: string }, token: string): { agentId: string; token: string } => ({
  ...result,
  token,
});

export const setupHandlers = {
  'printAgents.create': {
    prepare:
      async (_, { name }) =>
      async (context) => {
        assertRoom(await readAgents(context), 'yazdırma programı');
        const id = context.newId();
        const tokenHash = hashToken(context.commandSecret());
        await context.db
          .insertInto('printAgents')
          .values({ id, branchId: context.branch.id, name, tokenHash })
          .execute();
        await record(context, `Yazdırma programı eklendi: ${name}`);
        return { agentId: id, token: '' };
      },
    reveal: revealToken,
  },

  'printAgents.renewToken': {
    prepare:
      async (_, { agentId }) =>
      async (context) => {
        const { name } = await findAgent(context, agentId);
        const tokenHash = hashToken(context.commandSecret());
        await context.db
          .updateTable('printAgents')
          .set({ tokenHash, lastSeenAt: null })
          .where('id', '=', agentId)
          .execute();
        await record(context, `Yazdırma anahtarı yenilendi: ${name}`);
        return { agentId, token: '' };
      },
    reveal: revealToken,
  },

  async 'printAgents.remove'(context, { agentId }) {
    const { name } = await findAgent(context, agentId);
    const driven = (await printerSetups(context)).filter((printer) => printer.agentId === agentId);
    if (driven.length > 0) {
      const names = driven.map((printer) => printer.name).join(', ');
      throw new Refusal('printSetupConflict', `Önce bu programa bağlı yazıcıları silin ya da taşıyın: ${names}.`);
    }
    await context.db.deleteFrom('printAgents').where('id', '=', agentId).execute();
    await record(context, `Yazdırma programı silindi: ${name}`);
    return {};
  },

  async 'printers.list'(context) {
    const isSetUp = (await context.cached(readAgents)).length + (await printerSetups(context)).length > 0;
    return isSetUp
      ? { agents: await readAgents(context), printers: await readPrinters(context) }
      : { agents: [], printers: [] };
  },

  'printers.create': addPrinter,

  'printers.createPreview': (context, input) =>
    addPrinter(context, { ...input, agentId: null, address: '', opensDrawer: false }),

  async 'printers.update'(context, { printerId, stationIds, clientId: _, ...fields }) {
    const printer = await findPrinter(context, printerId);
    const { agentId = printer.agentId, address = printer.address, name = printer.name } = fields;
    if ((agentId === null) !== (address === '')) {
      throw new Refusal('invalidInput', 'Önizleme yazıcısını bağlamak için hem yazdırma programını hem adresi seçin.');
    }
    if (agentId !== null) await findAgent(context, agentId);
    const isRewired = agentId !== printer.agentId || address !== printer.address;
    await context.db
      .updateTable('printers')
      .set({ ...fields, name, ...(isRewired && { state: 'unknown' }) })
      .where('id', '=', printerId)
      .execute();
    if (stationIds) await saveStations(context, printerId, stationIds);
    await record(context, `Yazıcı değişti: ${name}`);
    return {};
  },

  async 'printers.remove'(context, { printerId }) {
    const { db } = context;
    const { name } = await findPrinter(context, printerId);
    await db.deleteFrom('printJobs').where('printerId', '=', printerId).execute();
    await db.deleteFrom('printerStations').where('printerId', '=', printerId).execute();
    await db.deleteFrom('printers').where('id', '=', printerId).execute();
    await record(context, `Yazıcı silindi: ${name}`);
    return {};
  },
} satisfies Partial<Handlers>;
