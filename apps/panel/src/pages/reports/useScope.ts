import type { Profile } from '@garson/contract';
import { businessDateOf } from '@garson/domain';
import { type ComponentProps, useState } from 'react';
import { namedPeriods } from './periods';
import type { ReportScope, ScopeFields } from './ScopeFields';

/** The chosen days and branch, starting with the last week of the branch that the panel is on. */
export function useScope({ business, branches }: Profile, branchId: string): ComponentProps<typeof ScopeFields> {
  const dayStartMinutes = branches.find(({ id }) => id === branchId)?.dayStartMinutes ?? 0;
  const today = businessDateOf(Date.now(), business.utcOffsetMinutes, dayStartMinutes);
  const [scope, onChange] = useState<ReportScope>({ ...namedPeriods(today).week, branchId });
  return { scope, today, branches, onChange };
}
