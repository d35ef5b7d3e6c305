import { Refusal } from '@garson/domain';
import { sql } from 'kysely';
import type { BranchReading, BranchWriting } from '../core/context';
import { found } from '../core/not-found';
import type { Row } from '../db/schema';

export type Visit = Row<'visits'> & { label: string };

/** A party's name, in a query that has `visits` left-joined to `tables`. */
export const VISIT_LABEL = sql<string>`coalesce("tables"."label", "visits"."name")`;

/** The party as it is now, having followed it into any that it has joined. */
export async function followVisit(context: BranchReading, visitId: string): Promise<Visit> {
  const row = await context.db
    .selectFrom('visits')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .selectAll('visits')
    .select(VISIT_LABEL.as('label'))
    .where('visits.id', '=', visitId)
    .where('visits.branchId', '=', context.branch.id)
    .executeTakeFirst();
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

export async function loadTable({ db, branch }: BranchReading, tableId: string): Promise<Table> {
  const table = await db
    .selectFrom('tables')
    .leftJoin('visits', (join) => join.onRef('visits.tableId', '=', 'tables.id').on('visits.closedAt', 'is', null))
    .select(['tables.id', 'label', 'turn', 'visits.id as visitId'])
    .where('tables.id', '=', tableId)
    .where('tables.branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
  return found(table, 'Masa');
}

/** Oldest first. */
export async function openBillIdsOf({ db }: BranchReading, visitId: string): Promise<string[]> {
  const bills = await db
    .selectFrom('bills')
    .select('id')
    .where('visitId', '=', visitId)
    .where('closedAt', 'is', null)
    .orderBy('number')
    .execute();
  return bills.map(({ id }) => id);
}

export async function insertBill(context: BranchWriting, visitId: string): Promise<string> {
  const { db, branch, now } = context;
  const { lastBillNumber } = await db
    .updateTable('branches')
    .set((eb) => ({ lastBillNumber: eb('lastBillNumber', '+', 1) }))
    .where('id', '=', branch.id)
    .returning('lastBillNumber')
    .executeTakeFirstOrThrow();
  const id = context.newId();
  await db
    .insertInto('bills')
    .values({ id, branchId: branch.id, visitId, number: lastBillNumber, status: 'open', openedAt: now })
    .execute();
  return id;
}

type NewVisit = ({ tableId: string } | { name: string }) & { waiterId: string | null; guestCount?: number | undefined };

export async function insertVisit(context: BranchWriting, visit: NewVisit): Promise<string> {
  const id = context.newId();
  await context.db
    .insertInto('visits')
    .values({ id, branchId: context.branch.id, openedAt: context.now, ...visit })
    .execute();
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
