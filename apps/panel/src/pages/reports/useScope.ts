import type { Profile } from '@garson/contract';
import { businessDateOf } from '@garson/domain';
import { useDebouncedValue } from '@mantine/hooks';
import { type ComponentProps, useState } from 'react';
import { namedPeriods } from './periods';
import type { ReportScope, ScopeFields } from './ScopeFields';

/** Typing a year passes through 0002, 0020 and 0202. */
const TYPING_PAUSE_MS = 250;

/** The chosen days and branch: `fields` for `ScopeFields`, and the `scope` to ask for. */
export function useScope(
  { business, branches }: Profile,
  branchId: string,
): {
  fields: ComponentProps<typeof ScopeFields>;
  scope: ReportScope;
  isComplete: boolean;
} {
  const dayStartMinutes = branches.find(({ id }) => id === branchId)?.dayStartMinutes ?? 0;
  const today = businessDateOf(Date.now(), business.utcOffsetMinutes, dayStartMinutes);
  const [typed, setTyped] = useState<ReportScope>({ ...namedPeriods(today).week, branchId });
  const [scope] = useDebouncedValue(typed, TYPING_PAUSE_MS, { leading: true });
  return {
    fields: { scope: typed, today, branches, onChange: setTyped },
    scope,
    isComplete: scope.from !== '' && scope.to !== '',
  };
}
