import { Refusal } from '@garson/domain';
import { sql } from 'kysely';
import type { BranchReading, BranchWriting } from '../core/context';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import { prepared } from '../db/prepared';
import type { Row } from '../db/schema';

export type Visit = Row<'visits'> & { label: string };

/** A party's name, in a query that has `visits` left-joined to `tables`. */
export const VISIT_LABEL = sql<string>`coalesce("tables"."label", "visits"."name")`;

const selectVisit = prepared((db, { visitId, branchId }: { visitId: string; branchId: string }) =>
  db
    .selectFrom('visits')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .selectAll('visits')
    .select(VISIT_LABEL.as('label'))
    .where('visits.id', '=', visitId)
    .where('visits.branchId', '=', branchId),
);

/** The party as it is now, having followed it into any that it has joined. */
export async function followVisit(context: BranchReading, visitId: string): Promise<Visit> {
  const [row] = await selectVisit(context.db, { visitId, branchId: context.branch.id });
  const visit = found(row, 'Adisyon');
  return visit.mergedInto ? followVisit(context, visit.mergedInto) : visit;
}

export async function followOpenVisit(context: BranchReading, visitId: string): Promise<Visit> {
  const visit = await followVisit(context, visitId);
  if (visit.closedAt !== null)
    throw new Refusal('visitClosed', `${visit.label} için hesap kapandı; o misafirler kalkmış.`);
  return visit;
}

export interface Table {
  id: string;
  label: string;
  turn: number;
  /** The party that sits there. */
  visitId: string | null;
}

const selectTable = prepared((db, { tableId, branchId }: { tableId: string; branchId: string }) =>
  db
    .selectFrom('tables')
    .leftJoin('visits', (join) => join.onRef('visits.tableId', '=', 'tables.id').on('visits.closedAt', 'is', null))
    .select(['tables.id', 'label', 'turn', 'visits.id as visitId'])
    .where('tables.id', '=', tableId)
    .where('tables.branchId', '=', branchId)
    .where('archivedAt', 'is', null),
);

export async function loadTable({ db, branch }: BranchReading, tableId: string): Promise<Table> {
  const [table] = await selectTable(db, { tableId, branchId: branch.id });
  return found(table, 'Masa');
}

const selectOpenBills = prepared((db, { visitId }: { visitId: string }) =>
  db.selectFrom('bills').select('id').where('visitId', '=', visitId).where('closedAt', 'is', null).orderBy('number'),
);

/** Oldest first. */
export async function openBillIdsOf({ db }: BranchReading, visitId: string): Promise<string[]> {
  return (await selectOpenBills(db, { visitId })).map(({ id }) => id);
}

const takeBillNumber = prepared((db, { branchId }: { branchId: string }) =>
  db
    .updateTable('branches')
    .set((eb) => ({ lastBillNumber: eb('lastBillNumber', '+', 1) }))
    .where('id', '=', branchId)
    .returning('lastBillNumber as number'),
);

export async function insertBill(context: BranchWriting, visitId: string): Promise<string> {
  const { db, now } = context;
  const branchId = context.branch.id;
  const [taken] = await takeBillNumber(db, { branchId });
  const id = context.newId();
  await insertRows(db, 'bills', [{ id, branchId, visitId, ...found(taken, 'Şube'), status: 'open', openedAt: now }]);
  return id;
}

type NewVisit = ({ tableId: string } | { name: string }) & { waiterId: string | null; guestCount?: number | undefined };

export async function insertVisit(context: BranchWriting, visit: NewVisit): Promise<string> {
  const id = context.newId();
  await insertRows(context.db, 'visits', [{ id, branchId: context.branch.id, openedAt: context.now, ...visit }]);
  return id;
}

/** Where new lines go: a party, and its oldest open bill. */
export interface Seat {
  visitId: string;
  billId: string;
}

export async function seatNewParty(context: BranchWriting, visit: NewVisit): Promise<Seat> {
  const visitId = await insertVisit(context, visit);
  return { visitId, billId: await insertBill(context, visitId) };
}

/** A party that orders again is no longer waiting for its bill. */
export async function resumeParty(context: BranchWriting, visitId: string, guestCount?: number): Promise<Seat> {
  await context.db.updateTable('visits').set({ billRequested: false, guestCount }).where('id', '=', visitId).execute();
  const [billId] = await openBillIdsOf(context, visitId);
  return { visitId, billId: found(billId, 'Adisyon') };
}

/** The party at a table, seating a new one if it is free. */
export function seatAt(
  context: BranchWriting,
  table: Table,
  waiterId: string | null,
  guestCount?: number,
): Promise<Seat> {
  return table.visitId
    ? resumeParty(context, table.visitId, guestCount)
    : seatNewParty(context, { tableId: table.id, waiterId, guestCount });
}
