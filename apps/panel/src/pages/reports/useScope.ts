import { businessDateOf } from '@garson/domain';
import { type ComponentProps, useState } from 'react';
import { useApi } from '../../data/api';
import { useSession } from '../../session/useSession';
import { namedPeriods } from './periods';
import type { ReportScope, ScopeFields } from './ScopeFields';

/** The chosen days and branch, starting with the last week of the branch that the panel is on. */
export function useScope(): ComponentProps<typeof ScopeFields> {
  const { business, branches, branch } = useSession();
  const today = businessDateOf(useApi().serverNow(), business.utcOffsetMinutes, branch.dayStartMinutes);
  const [scope, onChange] = useState<ReportScope>({ ...namedPeriods(today).week, branchId: branch.id });
  return { scope, today, branches, onChange };
}
