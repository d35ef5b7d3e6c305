import { CORRECTIONS, compareText } from '@garson/domain';
import type { BranchReading, Handlers, Reading, Staff } from '../core/context';
import { listAudit } from './audit-trail';
import { buildReport, loadBranchDays } from './report';
import type { Scope } from './scope';

const AUDIT_PAGE = 100;

type Name = 'reports.daily' | 'reports.range' | 'reports.export' | 'audit.people' | 'audit.list';

/** The branch that the caller named and was admitted to, or else all of theirs. One since closed keeps its history. */
async function scopeOf(
  context: (Reading | BranchReading) & Staff,
  { from, to }: Pick<Scope, 'from' | 'to'>,
): Promise<Scope> {
  if ('branch' in context) return { branches: [context.branch], from, to };
  const branches = await context.db
    .selectFrom('branches')
    .select(['id', 'name', 'dayStartMinutes'])
    .where('id', 'in', context.user.branchIds)
    .execute();
  return { branches: branches.sort((a, b) => compareText(a.name, b.name)), from, to };
}

export const reportHandlers: Handlers<Name> = {
  async 'reports.daily'(context, { date = context.today }) {
    const scope = await scopeOf(context, { from: date, to: date });
    return {
      date,
      ...(await buildReport(context, scope, await loadBranchDays(context, scope))),
      corrections: await listAudit(context.db, scope, { actions: CORRECTIONS }),
    };
  },

  async 'reports.range'(context, input) {
    const scope = await scopeOf(context, input);
    return buildReport(context, scope, await loadBranchDays(context, scope));
  },

  async 'reports.export'(context, input) {
    const scope = await scopeOf(context, input);
    const days = await loadBranchDays(context, scope);
    const report = await buildReport(context, scope, days);
    const corrections = await listAudit(context.db, scope, { actions: CORRECTIONS });
    const { writeReport } = await import('./workbook');
    return {
      fileName: `satis-raporu-${scope.from}-${scope.to}.xlsx`,
      content: await writeReport(context, report, days, corrections),
    };
  },

  async 'audit.people'({ db, user }) {
    const people = await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('id', 'in', db.selectFrom('userBranches').select('userId').where('branchId', 'in', user.branchIds))
      .execute();
    return { people: people.sort((a, b) => compareText(a.name, b.name)) };
  },

  async 'audit.list'(context, input) {
    const found = await listAudit(context.db, await scopeOf(context, input), { ...input, limit: AUDIT_PAGE + 1 });
    const entries = found.slice(0, AUDIT_PAGE);
    const last = entries.at(-1);
    return { entries, next: last && found.length > AUDIT_PAGE ? { at: last.at, id: last.id } : null };
  },
};
