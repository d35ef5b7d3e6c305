import type { Printer } from '@garson/contract';
import { billPrinters, cannotPrint, groupBy, printerCondition, Refusal } from '@garson/domain';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';

/** Oldest first, with their state at this moment. */
export async function readPrinters({ db, branch }: BranchReading): Promise<Printer[]> {
  const rows = await db
    .selectFrom('printers')
    .leftJoin('printAgents', 'printAgents.id', 'printers.agentId')
    .leftJoin('printerStations', 'printerStations.printerId', 'printers.id')
    .leftJoin('stations', (join) =>
      join.onRef('stations.id', '=', 'printerStations.stationId').on('stations.archivedAt', 'is', null),
    )
    .select(['printers.id', 'agentId', 'printers.name', 'address', 'printsBills', 'opensDrawer', 'columns', 'codePage'])
    .select(['state', 'lastSeenAt', 'stations.id as stationId'])
    .where('printers.branchId', '=', branch.id)
    .orderBy('printers.id')
    .orderBy('stations.sort')
    .execute();
  return [...groupBy(rows, ({ id }) => id).values()].map((same) => {
    const { stationId: _, ...printer } = same[0];
    return { ...printer, stationIds: same.flatMap(({ stationId }) => stationId ?? []) };
  });
}

export type PrinterSetup = Omit<Printer, 'state' | 'lastSeenAt'>;

/** What each printer is for. It is cached, so an order in a branch without printers costs no query. */
export function printerSetups(context: BranchReading): Promise<PrinterSetup[]> {
  return context.cached(readPrinters);
}

export async function findPrinter(context: BranchReading, printerId: string): Promise<PrinterSetup> {
  return found(
    (await printerSetups(context)).find(({ id }) => id === printerId),
    'Yazıcı',
  );
}

/** The oldest of these that can print now, or else the oldest. */
export async function bestOf(context: BranchReading, candidates: PrinterSetup[]): Promise<PrinterSetup | undefined> {
  if (candidates.length < 2) return candidates[0];
  const working = (await readPrinters(context)).filter((each) => !cannotPrint(printerCondition(each, context.now)));
  return candidates.find(({ id }) => working.some((each) => each.id === id)) ?? candidates[0];
}

export async function chooseBillPrinter(context: BranchReading, printerId: string | undefined): Promise<PrinterSetup> {
  if (printerId !== undefined) return findPrinter(context, printerId);
  const printer = await bestOf(context, billPrinters(await printerSetups(context)));
  if (!printer) throw new Refusal('noPrinter', 'Hesap yazıcısı tanımlı değil. Yönetim panelinden ekleyebilirsiniz.');
  return printer;
}
