import type { Shift } from '@garson/contract';
import { expectedCashOf, type Kurus, kurus, Refusal, sum } from '@garson/domain';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';

export async function openShiftIdOf({ db, branch }: BranchReading, userId: string): Promise<string | undefined> {
  const shift = await db
    .selectFrom('shifts')
    .select('id')
    .where('branchId', '=', branch.id)
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return shift?.id;
}

export async function requireOpenShiftOf(context: BranchReading, userId: string): Promise<string> {
  const shiftId = await openShiftIdOf(context, userId);
  if (!shiftId) throw new Refusal('shiftRequired', 'Nakit işlem için önce vardiya açın.');
  return shiftId;
}

function inAndOut(rows: readonly { amount: Kurus }[]): [Kurus, Kurus] {
  const amounts = rows.map(({ amount }) => amount);
  return [sum(amounts.filter((amount) => amount > 0)), kurus(-sum(amounts.filter((amount) => amount < 0)))];
}

export async function loadShift({ db, branch }: BranchReading, shiftId: string): Promise<Shift> {
  const row = await db
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .select(['shifts.id', 'userId', 'name', 'openedAt', 'closedAt', 'openingFloat', 'countedCash'])
    .where('shifts.id', '=', shiftId)
    .where('branchId', '=', branch.id)
    .executeTakeFirst();
  const { userId, name, ...shift } = found(row, 'Vardiya');
  const payments = await db
    .selectFrom('payments')
    .select((eb) => eb.fn.sum<Kurus>('amount').as('amount'))
    .where('shiftId', '=', shiftId)
    .groupBy('kind')
    .execute();
  const movements = await db
    .selectFrom('cashMovements')
    .select(['id', 'amount', 'reason', 'createdAt'])
    .where('shiftId', '=', shiftId)
    .orderBy('id')
    .execute();

  const [cashSales, cashReturned] = inAndOut(payments);
  const [cashIn, cashOut] = inAndOut(movements);
  const drawer = { ...shift, cashSales, cashReturned, cashIn, cashOut };
  return { ...drawer, user: { id: userId, name }, expectedCash: expectedCashOf(drawer), movements };
}

export async function loadOpenShift(context: BranchReading, shiftId: string): Promise<Shift> {
  const shift = await loadShift(context, shiftId);
  if (shift.closedAt !== null)
    throw new Refusal('shiftClosed', 'Bu vardiya kapandı; kapanmış bir vardiya değiştirilemez.');
  return shift;
}
