import type { Shift } from '@garson/contract';
import { can, formatAmount, minus, Refusal, ZERO } from '@garson/domain';
import { audit } from '../core/audit';
import type { Handlers, StaffWriting } from '../core/context';
import { loadOpenShift, loadShift, openShiftIdOf } from './shift';

async function loadShiftToChange(context: StaffWriting, shiftId: string): Promise<Shift> {
  const shift = await loadOpenShift(context, shiftId);
  if (shift.user.id !== context.user.id && !can(context.user.role, 'manage')) {
    throw new Refusal('forbidden', 'Başkasının vardiyasında yalnızca bir müdür işlem yapabilir.');
  }
  return shift;
}

export const shiftHandlers = {
  async 'shifts.list'(context) {
    const { db, branch, user } = context;
    const open = await db
      .selectFrom('shifts')
      .select(['id', 'userId'])
      .where('branchId', '=', branch.id)
      .where('closedAt', 'is', null)
      .orderBy('userId')
      .execute();
    const shifts: Shift[] = [];
    for (const { id, userId } of open)
      if (userId === user.id || can(user.role, 'manage')) shifts.push(await loadShift(context, id));
    const own = shifts.find((shift) => shift.user.id === user.id) ?? null;
    return { own, others: shifts.filter((shift) => shift !== own) };
  },

  async 'shifts.open'(context, { openingFloat }) {
    const { db, branch, user, now } = context;
    if (await openShiftIdOf(context, user.id))
      throw new Refusal('shiftAlreadyOpen', 'Bu şubede zaten açık bir vardiyanız var.');

    const shiftId = context.newId();
    await db
      .insertInto('shifts')
      .values({ id: shiftId, branchId: branch.id, userId: user.id, openingFloat, openedAt: now })
      .execute();
    await audit(context, { action: 'shiftOpened', amount: openingFloat, detail: user.name });
    return { shiftId };
  },

  async 'shifts.moveCash'(context, { shiftId, direction, amount, reason }) {
    const { db, branch, user, now } = context;
    const shift = await loadShiftToChange(context, shiftId);
    if (direction === 'out' && amount > shift.expectedCash) {
      throw new Refusal(
        'notEnoughCash',
        `Kasada ${formatAmount(shift.expectedCash)} görünüyor; daha fazlası çıkarılamaz.`,
      );
    }

    const signed = direction === 'in' ? amount : minus(ZERO, amount);
    await db
      .insertInto('cashMovements')
      .values({
        id: context.newId(),
        branchId: branch.id,
        shiftId,
        amount: signed,
        reason,
        createdBy: user.id,
        createdAt: now,
      })
      .execute();
    await audit(context, {
      action: direction === 'in' ? 'cashIn' : 'cashOut',
      amount,
      reason,
      detail: shift.user.name,
    });
    return {};
  },

  async 'shifts.close'(context, { shiftId, countedCash }) {
    const { db, user, now, today } = context;
    const { expectedCash, user: holder } = await loadShiftToChange(context, shiftId);
    const difference = minus(countedCash, expectedCash);

    await db
      .updateTable('shifts')
      .set({ closedAt: now, closedBy: user.id, businessDate: today, expectedCash, countedCash })
      .where('id', '=', shiftId)
      .execute();
    const detail = `${holder.name}: beklenen ${formatAmount(expectedCash)}, sayılan ${formatAmount(countedCash)}`;
    await audit(context, { action: 'shiftClosed', amount: difference, detail });
    await context.announce({ type: 'shiftClosed', shiftId });
    return { expectedCash, difference };
  },
} satisfies Partial<Handlers>;
