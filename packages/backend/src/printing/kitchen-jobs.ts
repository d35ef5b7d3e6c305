import { groupBy, lateByMinutes, MINUTE_MS, type PrintJobKind } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import type { ServiceEvent } from '../core/events';
import { anyOf } from '../db/any-of';
import { VISIT_LABEL } from '../visits/visit';
import { kitchenSlip } from './paper/kitchen-slip';
import type { PrinterSetup } from './printers';
import { enqueueAll, type NewJob } from './queue';

/** A station without a screen never says that it has finished, so its food counts as on its way for this long. */
const ASSUME_COOKING_FOR_MS = 45 * MINUTE_MS;

type KitchenEvent = Extract<ServiceEvent, { type: 'orderSent' | 'courseFired' | 'linesVoided' | 'linesMoved' }>;

function selectLines({ db }: BranchWriting) {
  return db
    .selectFrom('orderLines')
    .innerJoin('stations', 'stations.id', 'orderLines.stationId')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .innerJoin('visits', 'visits.id', 'orderLines.visitId')
    .leftJoin('tables', 'tables.id', 'visits.tableId')
    .innerJoin('tickets', 'tickets.id', 'orderLines.ticketId')
    .leftJoin('users', (join) =>
      join.on((eb) => eb('users.id', '=', eb.fn.coalesce('orders.createdBy', 'orders.decidedBy'))),
    )
    .select(['orderLines.id', 'orderLines.name', 'qty', 'voidedQty', 'options', 'note', 'orderLines.course', 'visitId'])
    .select(['stations.id as stationId', 'stations.name as stationName', 'hasScreen', VISIT_LABEL.as('tableLabel')])
    .select(['firedAt', 'servedAt', 'takenAt', 'source', 'users.id as takenById', 'users.name as takenBy'])
    .orderBy('orderLines.id');
}

type Line = Awaited<ReturnType<ReturnType<typeof selectLines>['execute']>>[number];

interface News {
  kind: PrintJobKind;
  lines: Line[];
  banner?: string;
  remark?: string | undefined;
}

function unvoided(lines: Line[]): Line[] {
  return lines.map((line) => ({ ...line, qty: line.qty - line.voidedQty })).filter(({ qty }) => qty > 0);
}

function isOnItsWay({ firedAt, hasScreen, servedAt }: Line, now: number): boolean {
  return firedAt === null || (hasScreen ? servedAt === null : now - firedAt < ASSUME_COOKING_FOR_MS);
}

async function readNews(context: BranchWriting, event: KitchenEvent): Promise<News> {
  const query = selectLines(context);
  switch (event.type) {
    case 'orderSent': {
      const lines = await query.where('orderLines.orderId', '=', event.orderId).execute();
      const late = lines[0]?.source === 'staff' ? lateByMinutes(lines[0].takenAt, context.now) : null;
      return { kind: 'ticket', lines, remark: late === null ? undefined : `${late} dk önce alındı` };
    }
    case 'courseFired':
      return {
        kind: 'fire',
        banner: 'MARŞ',
        lines: unvoided(await query.where('ticketId', 'in', anyOf(event.ticketIds)).execute()),
      };
    case 'linesVoided': {
      const voided = new Map(event.lines.map(({ orderLineId, qty }) => [orderLineId, qty]));
      const lines = await query.where('orderLines.id', 'in', [...voided.keys()]).execute();
      return {
        kind: 'void',
        banner: 'İPTAL',
        remark: event.reason,
        lines: lines.map((line) => ({ ...line, qty: voided.get(line.id) ?? 0 })),
      };
    }
    case 'linesMoved': {
      const moved = await query.where('orderLines.id', 'in', anyOf(event.orderLineIds)).execute();
      const lines = unvoided(moved).filter((line) => isOnItsWay(line, context.now));
      return { kind: 'move', banner: 'MASA DEĞİŞTİ', remark: `Önceki masa: ${event.fromLabel}`, lines };
    }
  }
}

/** One slip for each party and station, on each of that station's printers. */
export async function printForKitchen(
  context: BranchWriting,
  printers: PrinterSetup[],
  event: KitchenEvent,
): Promise<void> {
  if (printers.every(({ stationIds }) => stationIds.length === 0)) return;
  const { kind, lines, ...wording } = await readNews(context, event);

  const jobs = [...groupBy(lines, (line) => `${line.visitId} ${line.stationId}`).values()].flatMap((same) => {
    const [{ stationId, stationName, tableLabel, visitId, takenBy, takenById }] = same;
    const document = kitchenSlip({
      ...wording,
      stationName,
      tableLabel,
      takenBy,
      now: context.now,
      utcOffsetMinutes: context.utcOffsetMinutes,
      lines: same.map((line) => ({ ...line, held: kind !== 'void' && line.firedAt === null })),
    });
    return printers
      .filter(({ stationIds }) => stationIds.includes(stationId))
      .map(
        (printer): NewJob => ({
          printer,
          kind,
          title: `${tableLabel} · ${stationName}`,
          document,
          visitId,
          createdBy: takenById,
        }),
      );
  });
  await enqueueAll(context, jobs);
}
