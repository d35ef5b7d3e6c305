import '@mantine/dates/styles.css';
import 'dayjs/locale/tr';
import { NativeSelect } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import type { ReactElement } from 'react';
import { reportsText as text } from '../../text/reports';
import { namedPeriods, PERIOD_NAMES, type Period } from './periods';

/** Without a branch, all of them. */
type ReportScope = Period & { branchId?: string | undefined };

interface Props {
  scope: ReportScope;
  today: string;
  branches: readonly { id: string; name: string }[];
  onChange: (scope: ReportScope) => void;
}

/** The fields of a grid that its page lays out, so that a page can add filters of its own. */
export function ScopeFields({ scope, today, branches, onChange }: Props): ReactElement {
  const periods = namedPeriods(today);
  const named = PERIOD_NAMES.find((name) => periods[name].from === scope.from && periods[name].to === scope.to);
  const choices = PERIOD_NAMES.map((value) => ({ value, label: text.periods[value] }));

  function choosePeriod(value: string): void {
    const name = PERIOD_NAMES.find((candidate) => candidate === value);
    if (name) onChange({ ...scope, ...periods[name] });
  }

  /** A day picked beyond the other end takes that end along. */
  function chooseDay(end: keyof Period, date: string): void {
    const from = end === 'from' || date < scope.from ? date : scope.from;
    const to = end === 'to' || date > scope.to ? date : scope.to;
    onChange({ ...scope, from, to });
  }

  return (
    <>
      <NativeSelect
        label={text.period}
        value={named ?? ''}
        data={named ? choices : [{ value: '', label: text.customPeriod }, ...choices]}
        onChange={(event) => choosePeriod(event.target.value)}
      />
      {(['from', 'to'] as const).map((end) => (
        <DatePickerInput
          key={end}
          locale="tr"
          weekendDays={[]}
          valueFormat="DD.MM.YYYY"
          label={text[end]}
          ariaLabels={text.calendar}
          maxDate={today}
          value={scope[end]}
          onChange={(date) => date && chooseDay(end, date)}
        />
      ))}
      {branches.length > 1 ? (
        <NativeSelect
          label={text.branch}
          value={scope.branchId ?? ''}
          data={[
            { value: '', label: text.allBranches },
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(event) => onChange({ ...scope, branchId: event.target.value || undefined })}
        />
      ) : null}
    </>
  );
}
