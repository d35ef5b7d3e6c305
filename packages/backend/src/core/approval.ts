import { can, Refusal } from '@garson/domain';
import { findUser } from './callers';
import type { BranchReading, Staff, StaffWriting, User } from './context';
import type { Core } from './core';
import { guessesBetween, throttled } from './throttle';

/** The manager of this branch whose PIN this is. */
export async function checkApproval(
  core: Core,
  { db, business, branch, user }: BranchReading & Staff,
  { userId, pin }: { userId: string; pin: string },
): Promise<User> {
  const account = await findUser(db, business.id, userId);
  if (!account?.active || !can(account.user.role, 'manage') || !account.user.branchIds.includes(branch.id)) {
    throw new Refusal('approvalRequired', 'Bu işlemi bu şubenin bir müdürü onaylamalı.');
  }
  if (
    !(await throttled(core, guessesBetween(user.id, userId, 'pin'), () => core.secrets.matches(pin, account.pinHash)))
  ) {
    throw new Refusal('wrongPin', 'PIN hatalı.');
  }
  return account.user;
}

/** Refuses unless a manager is calling or has approved. `what` opens the sentence: "İkram". */
export function requireManager({ user, approver }: StaffWriting, what: string): void {
  if (!can(user.role, 'manage') && !approver)
    throw new Refusal('approvalRequired', `${what} için müdür onayı gerekiyor.`);
}
