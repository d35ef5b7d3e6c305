import type { AuditAction, Kurus } from '@garson/domain';
import type { Approved, BranchReading, Staff, Writing } from './context';

export interface AuditEntry {
  action: AuditAction;
  detail: string;
  bill?: { id: string; printedAt: number | null };
  amount?: Kurus;
  reason?: string | undefined;
}

/** Appends to the audit trail, in the command's own transaction, with who asked and who approved. */
export async function audit(
  context: Writing & Pick<Staff, 'user'> & Approved & { branch: { id: string } } & Pick<BranchReading, 'today'>,
  { action, detail, bill, amount, reason }: AuditEntry,
): Promise<void> {
  await context.db
    .insertInto('audit')
    .values({
      id: context.newId(),
      branchId: context.branch.id,
      action,
      createdAt: context.now,
      businessDate: context.today,
      userId: context.user.id,
      approvedBy: context.approver?.id ?? null,
      billId: bill?.id ?? null,
      amount: amount ?? null,
      detail,
      reason: reason || null,
      afterPrint: Boolean(bill?.printedAt),
    })
    .execute();
}
