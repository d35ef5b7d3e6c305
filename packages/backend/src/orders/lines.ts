import type { ParsedInput } from '@garson/contract';
import { assertOrderWithinLimit, coursesHeldByDefault, groupBy, priceLine, Refusal } from '@garson/domain';
import type { BranchReading, BranchWriting } from '../core/context';
import { insertRows } from '../db/insert-rows';
import type { Row, SoldLine } from '../db/schema';
import { menuOf } from '../menu/menu';
import type { Seat } from '../visits/visit';

/** Checks an order's lines against today's menu, and freezes what they are sold with. */
export async function priceLines(
  context: BranchReading,
  lines: ParsedInput<'orders.create'>['lines'],
): Promise<SoldLine[]> {
  const { itemsById } = await menuOf(context);
  const sold: SoldLine[] = [];
  for (const [index, line] of lines.entries()) {
    const { itemId, qty, note = '' } = line;
    const item = itemsById.get(itemId);
    if (!item) throw await removedItem(context, itemId, index);
    const { name, vatRate, stationId } = item;
    const course = line.course ?? item.course ?? 1;
    sold.push({ itemId, name, vatRate, stationId, qty, note, course, ...priceLine(item, line, index) });
  }
  assertOrderWithinLimit(sold);
  return sold;
}

async function removedItem({ db, branch }: BranchReading, itemId: string, lineIndex: number): Promise<Refusal> {
  const item = await db
    .selectFrom('items')
    .select('name')
    .where('id', '=', itemId)
    .where('branchId', '=', branch.id)
    .executeTakeFirst();
  return new Refusal('itemRemoved', `${item?.name ?? 'Ürün'} artık menüde yok.`, lineIndex);
}

/** Puts a saved order's lines on the party's bill and on the kitchen's cards: one card per station and course. */
export async function sendLines(
  context: BranchWriting,
  orderId: string,
  { visitId, billId }: Seat,
  lines: readonly SoldLine[],
  heldCourses = coursesHeldByDefault(
    lines.map(({ course }) => course),
    context.branch.holdLaterCourses,
  ),
): Promise<void> {
  const { db, now } = context;
  const branchId = context.branch.id;
  const { screenStationIds } = await menuOf(context);
  const cardOf = ({ stationId, course }: SoldLine): string => `${course} ${stationId}`;
  const waits = ({ stationId }: SoldLine): boolean => stationId !== null && screenStationIds.has(stationId);

  const tickets = new Map<string, Row<'tickets'>>();
  for (const [card, [line]] of groupBy(
    [...lines].sort((a, b) => a.course - b.course),
    cardOf,
  )) {
    const { stationId, course } = line;
    if (stationId === null) continue;
    const firedAt = heldCourses.includes(course) ? null : now;
    tickets.set(card, {
      id: context.newId(),
      branchId,
      orderId,
      stationId,
      course,
      firedAt,
      doneAt: waits(line) ? null : now,
    });
  }
  const orderLines = lines.map((line) => ({
    ...line,
    id: context.newId(),
    branchId,
    orderId,
    visitId,
    ticketId: tickets.get(cardOf(line))?.id ?? null,
    options: JSON.stringify(line.options),
    kitchenStatus: waits(line) ? ('new' as const) : ('ready' as const),
    servedAt: waits(line) ? null : now,
  }));

  await insertRows(db, 'tickets', [...tickets.values()]);
  await insertRows(db, 'orderLines', orderLines);
  // Until a line is divided, the bill and the kitchen know it by one id.
  await insertRows(
    db,
    'billLines',
    orderLines.map(({ id, qty }) => ({ id, branchId, billId, orderLineId: id, qty })),
  );
  await context.announce({ type: 'orderSent', orderId });
}
