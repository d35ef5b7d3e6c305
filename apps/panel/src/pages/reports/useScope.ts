import { businessDateOf } from '@garson/domain';
import { useSessionStorage } from '@mantine/hooks';
import { type ComponentProps, useState } from 'react';
import { useApi } from '../../data/api';
import { useSession } from '../../session/useSession';
import { namedPeriods, type Period } from './periods';
import type { ScopeFields } from './ScopeFields';

/** The chosen days and branch, starting with the last week of the branch that the panel is on. */
export function useScope(): ComponentProps<typeof ScopeFields> {
  const { business, branches, branch } = useSession();
  const today = businessDateOf(useApi().serverNow(), business.utcOffsetMinutes, branch.dayStartMinutes);
  // Kept for the day, so that the audit trail opens on the days of the report that raised the question.
  const [period, setPeriod] = useSessionStorage<Period>({
    key: `panel.period.${today}`,
    defaultValue: namedPeriods(today).week,
    getInitialValueInEffect: false,
  });
  const [branchId, setBranchId] = useState<string | undefined>(branch.id);
  return {
    scope: { ...period, branchId },
    today,
    branches,
    onChange({ branchId, ...days }) {
      setPeriod(days);
      setBranchId(branchId);
    },
  };
}
