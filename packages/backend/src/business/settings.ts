import type { ParsedInput } from '@garson/contract';
import { can, type DayRule, formatTime, MINUTE_MS, Refusal, whenDaysAgree } from '@garson/domain';
import { audit } from '../core/audit';
import type { Handlers, Reading } from '../core/context';
import { TimeZones } from '../core/time-zones';
import type { Row } from '../db/schema';
import { assertNameFree } from '../premises/names';
import { auditIn } from '../users/account-audit';
import { loadBranches } from './branches';

type Settings = Required<Omit<ParsedInput<'branches.update'>, 'branchId' | 'clientId'>>;

/**
 * Every sale keeps the business day that it was stored with, so a new day start or time zone changes no past report.
 * Only today's date could jump: back, adding sales to a day already reported, or on, cutting a service in two.
 */
async function assertSameDay(context: Reading, branch: Row<'branches'>, change: Partial<DayRule>): Promise<void> {
  const { db, now, utcOffsetMinutes } = context;
  const rule = { utcOffsetMinutes, dayStartMinutes: branch.dayStartMinutes };
  const allowedAt = whenDaysAgree(now, rule, { ...rule, ...change });
  if (allowedAt === now) return;
  if (!(await db.selectFrom('orders').select('id').where('branchId', '=', branch.id).limit(1).executeTakeFirst()))
    return;
  throw new Refusal(
    'dayInProgress',
    `Bu değişiklik şimdi yapılırsa ${branch.name} şubesinde süren iş gününün tarihi değişir. ` +
      `Saat ${formatTime(allowedAt, utcOffsetMinutes)} olduktan sonra yeniden deneyin.`,
  );
}

/** Each setting as the audit trail words it. */
function inWords(settings: Settings): string[] {
  const onOrOff = (isOn: boolean): string => (isOn ? 'açık' : 'kapalı');
  return [
    `Şube adı: ${settings.name}`,
    `İş günü başlangıcı: ${formatTime(settings.dayStartMinutes * MINUTE_MS, 0)}`,
    `Ekran kilidi: ${settings.idleLockSeconds > 0 ? `${settings.idleLockSeconds} sn` : 'kapalı'}`,
    `Sonraki servisleri bekletme: ${onOrOff(settings.holdLaterCourses)}`,
    `QR ile sipariş: ${onOrOff(settings.qrOrdering)}`,
    `QR ile alkol: ${onOrOff(settings.qrAlcohol)}`,
    `Yemek kartları: ${settings.mealCardBrands.join(', ')}`,
    `Hazır notlar: ${settings.quickNotes.join(', ')}`,
  ];
}

export const settingsHandlers = {
  async 'branches.update'(context, { branchId, clientId: _, mealCardBrands, quickNotes, ...plain }) {
    const { db, branch, user } = context;
    const { name = branch.name, dayStartMinutes = branch.dayStartMinutes } = plain;
    if (name !== branch.name) {
      if (!can(user.role, 'own'))
        throw new Refusal('forbidden', 'Şubenin adını yalnızca işletme sahibi değiştirebilir.');
      assertNameFree('şube', name, await loadBranches(context), branchId);
    }
    await assertSameDay(context, branch, { dayStartMinutes });

    const saved = await db
      .updateTable('branches')
      .set({ ...plain, name, mealCardBrands: JSON.stringify(mealCardBrands), quickNotes: JSON.stringify(quickNotes) })
      .where('id', '=', branchId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const before = inWords(branch);
    const changes = inWords(saved).filter((setting) => !before.includes(setting));
    if (changes.length > 0) await audit(context, { action: 'settingsChanged', detail: changes.join('; ') });
    return {};
  },

  async 'business.update'(context, input) {
    const { db, business, now } = context;
    const branches = (await loadBranches(context)).filter(({ archivedAt }) => archivedAt === null);
    const record = (detail: string): Promise<void> =>
      auditIn(
        context,
        branches.map(({ id }) => id),
        { action: 'settingsChanged', detail },
      );
    const update = db.updateTable('businesses').where('id', '=', business.id);

    const { name = business.name, timezone = business.timezone } = input;
    if (name !== business.name) {
      await update.set({ name }).execute();
      await record(`İşletme adı: ${business.name} → ${name}`);
    }
    if (timezone !== business.timezone) {
      const utcOffsetMinutes = new TimeZones().offsetMinutes(timezone, now);
      for (const branch of branches) await assertSameDay(context, branch, { utcOffsetMinutes });
      await update.set({ timezone }).execute();
      await record(`Saat dilimi: ${business.timezone} → ${timezone}`);
    }
    return {};
  },
} satisfies Partial<Handlers>;
