import type { AuditEntry, ParsedInput } from '@garson/contract';
import type { Db } from '../db/schema';
import type { Scope } from './scope';

type Filter = Omit<ParsedInput<'audit.list'>, 'branchId' | 'from' | 'to' | 'actions'> & {
  actions?: readonly AuditEntry['action'][] | undefined;
  limit?: number;
};

/** Newest first. An empty list of actions is no filter. */
export function listAudit(db: Db, { branches, from, to }: Scope, filter: Filter): Promise<AuditEntry[]> {
  const { actions, userId, afterPrintOnly, after, limit } = filter;
  let query = db
    .selectFrom('audit')
    .innerJoin('branches', 'branches.id', 'audit.branchId')
    .innerJoin('users as asker', 'asker.id', 'audit.userId')
    .leftJoin('users as approver', 'approver.id', 'audit.approvedBy')
    .leftJoin('bills', 'bills.id', 'audit.billId')
    .select(['audit.id', 'audit.createdAt as at', 'action', 'detail', 'amount', 'reason', 'afterPrint'])
    .select([
      'branches.name as branchName',
      'bills.number as billNumber',
      'asker.name as askedBy',
      'approver.name as approvedBy',
    ])
    .where(
      'audit.branchId',
      'in',
      branches.map(({ id }) => id),
    )
    .where('audit.businessDate', '>=', from)
    .where('audit.businessDate', '<=', to)
    .orderBy('audit.createdAt', 'desc')
    .orderBy('audit.id', 'desc');

  if (actions?.length) query = query.where('action', 'in', actions);
  if (userId) query = query.where((eb) => eb('audit.userId', '=', userId).or('audit.approvedBy', '=', userId));
  if (afterPrintOnly) query = query.where('afterPrint', '=', true);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('audit.createdAt', 'audit.id'), '<', eb.tuple(after.at, after.id)));
  return (limit ? query.limit(limit) : query).execute();
}
