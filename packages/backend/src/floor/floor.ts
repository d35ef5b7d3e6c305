import type { Floor, FloorVisit } from '@garson/contract';
import { groupBy, MINUTE_MS, sum, tableStateOf } from '@garson/domain';
import { sql } from 'kysely';
import { openBalances } from '../bills/open-bills';
import type { BranchReading } from '../core/context';
import { prepared } from '../db/prepared';

/** How long a paid takeaway waits on the floor for someone to mark it handed over. */
const PAID_TAKEAWAY_MS = 120 * MINUTE_MS;
/** Shorter, since a table that has paid may as well have left, with a card that no cook cleared. */
const PAID_TABLE_MS = 45 * MINUTE_MS;

const AWAITS_FOOD = sql<boolean>`exists (
  select 1 from "orderLines" where "visitId" = visits.id and "servedAt" is null and qty > "voidedQty")`;
const IS_FREE = sql<boolean>`not exists (
  select 1 from visits seated where seated."tableId" = tables.id and seated."closedAt" is null)`;
const READY_UNITS = sql<number>`coalesce(
  sum(qty - "voidedQty") filter (where "servedAt" is null and "kitchenStatus" = 'ready'), 0)`;
const HELD_LINES = sql<number>`count(tickets.id) filter (where qty > "voidedQty" and "firedAt" is null)`;

const selectParties = prepared(
  (
    db,
    { branchId, takeawaysSince, tablesSince }: { branchId: string; takeawaysSince: number; tablesSince: number },
  ) => {
    const seated = db
      .selectFrom('bills')
      .select('visitId as id')
      .where('branchId', '=', branchId)
      .where('closedAt', 'is', null);
    const paidTakeaways = db
      .selectFrom('visits')
      .select('id')
      .where('branchId', '=', branchId)
      .where('tableId', 'is', null)
      .where('closedAt', '>', takeawaysSince)
      .where(AWAITS_FOOD);
    const paidTables = db
      .selectFrom('tables')
      .innerJoin('visits', 'visits.id', 'tables.paidVisitId')
      .select('visits.id')
      .where('tables.branchId', '=', branchId)
      .where('visits.closedAt', '>', tablesSince)
      .where(IS_FREE)
      .where(AWAITS_FOOD);
    return db
      .selectFrom('visits')
      .leftJoin('users', 'users.id', 'visits.waiterId')
      .leftJoin('orderLines', 'orderLines.visitId', 'visits.id')
      .leftJoin('tickets', 'tickets.id', 'orderLines.ticketId')
      .select([
        'visits.id',
        'tableId',
        'visits.name',
        'billRequested',
        'openedAt',
        'guestCount',
        'waiterId',
        'users.name as waiterName',
      ])
      .select([READY_UNITS.as('readyCount'), HELD_LINES.as('heldLines')])
      .where('visits.id', 'in', seated.unionAll(paidTakeaways).unionAll(paidTables))
      .groupBy(['visits.id', 'users.id'])
      .orderBy('visits.id');
  },
);

const selectTables = prepared((db, { branchId }: { branchId: string }) =>
  db
    .selectFrom('tables')
    .select(['id', 'areaId', 'label', 'turn'])
    .where('branchId', '=', branchId)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id'),
);

/** A row for each of the guests' orders and requests that staff have yet to answer. */
const selectUnanswered = prepared((db, { branchId }: { branchId: string }) =>
  db
    .selectFrom('orders')
    .select(['tableId', sql.lit<string>('order').as('kind')])
    .where('branchId', '=', branchId)
    .where('decidedAt', 'is', null)
    .unionAll(
      db
        .selectFrom('requests')
        .select(['tableId', sql.lit('request').as('kind')])
        .where('branchId', '=', branchId)
        .where('handledAt', 'is', null),
    ),
);

interface Party {
  tableId: string | null;
  name: string | null;
  billRequested: boolean;
  openBillIds: string[];
  visit: FloorVisit;
}

async function loadParties(context: BranchReading): Promise<Party[]> {
  const { db, branch, now } = context;
  const billsByVisit = groupBy(await openBalances(context), ({ visitId }) => visitId);
  const visits = await selectParties(db, {
    branchId: branch.id,
    takeawaysSince: now - PAID_TAKEAWAY_MS,
    tablesSince: now - PAID_TABLE_MS,
  });

  return visits.map(
    ({ id, tableId, name, billRequested, openedAt, guestCount, waiterId, waiterName, readyCount, heldLines }) => {
      const bills = billsByVisit.get(id) ?? [];
      return {
        tableId,
        name,
        billRequested,
        openBillIds: bills.map((bill) => bill.id),
        visit: {
          id,
          openedAt,
          waiter: waiterId && waiterName ? { id: waiterId, name: waiterName } : null,
          guestCount,
          total: sum(bills.map(({ total }) => total)),
          remaining: sum(bills.map(({ remaining }) => remaining)),
          readyCount,
          holding: heldLines > 0,
        },
      };
    },
  );
}

function loadAreas({ db, branch }: BranchReading): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('areas')
    .select(['id', 'name'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id')
    .execute();
}

export async function loadFloor(context: BranchReading): Promise<Floor> {
  const { db } = context;
  const inBranch = { branchId: context.branch.id };
  const parties = await loadParties(context);
  const tables = await selectTables(db, inBranch);
  const unanswered = groupBy(await selectUnanswered(db, inBranch), ({ kind, tableId }) => `${kind} ${tableId}`);

  const tablesByArea = groupBy(tables, ({ areaId }) => areaId);
  const partiesByTable = groupBy(parties, ({ tableId }) => tableId);
  return {
    areas: (await context.cached(loadAreas)).map((area) => ({
      ...area,
      tables: (tablesByArea.get(area.id) ?? []).map(({ id, label, turn }) => {
        const there = partiesByTable.get(id);
        const party = there?.find(({ openBillIds }) => openBillIds.length > 0);
        return {
          id,
          label,
          state: tableStateOf(party),
          openBillIds: party?.openBillIds ?? [],
          pendingApprovals: unanswered.get(`order ${id}`)?.length ?? 0,
          openRequests: unanswered.get(`request ${id}`)?.length ?? 0,
          turn,
          visit: party?.visit ?? null,
          paidVisit: there && !party ? there[0].visit : null,
        };
      }),
    })),
    takeaways: (partiesByTable.get(null) ?? []).map(({ name, openBillIds, visit }) => ({
      name: name ?? '',
      openBillIds,
      visit,
    })),
  };
}
