import type { ManagedBranch, Profile } from '@garson/contract';
import { DEFAULT_TIME_ZONE, formatTime, LIMITS, MINUTE_MS, PREMISES_LIMITS } from '@garson/domain';
import { NativeSelect, Stack, Switch, TagsInput, TextInput } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { settingsText as text } from '../../text/settings';

export type BusinessSettings = Pick<Profile['business'], 'name' | 'timezone'>;

interface Props<Values> {
  values: Values;
  onEdit(edit: Partial<Values>): void;
}

const HALF_HOURS = Array.from({ length: PREMISES_LIMITS.dayStartMinutes / 30 + 1 }, (_, index) => index * 30);
const LOCK_SECONDS = [0, 15, 30, 60, 120, 300, 900];

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Sheet title={title}>
      <Stack p={16} gap={20}>
        {children}
      </Stack>
    </Sheet>
  );
}

export function BranchFields({ values, onEdit }: Props<ManagedBranch>): ReactElement {
  const toggle = (field: 'holdLaterCourses' | 'qrOrdering' | 'qrAlcohol') => ({
    checked: values[field],
    onChange: () => onEdit({ [field]: !values[field] }),
  });
  const list = (field: 'quickNotes' | 'mealCardBrands') => ({
    size: 'md',
    maxTags: PREMISES_LIMITS.choices,
    maxLength: LIMITS.nameLength,
    value: values[field],
    onChange: (names: string[]) => onEdit({ [field]: names }),
  });
  const choice = (
    field: 'dayStartMinutes' | 'idleLockSeconds',
    usual: number[],
    labelOf: (value: number) => string,
  ) => ({
    data: [...new Set([...usual, values[field]])].map((value) => ({ value: String(value), label: labelOf(value) })),
    value: values[field],
    onChange: ({ target }: { target: { value: string } }) => onEdit({ [field]: Number(target.value) }),
  });

  return (
    <>
      <Section title={text.service}>
        <Switch label={text.holdLaterCourses} description={text.holdLaterCoursesHint} {...toggle('holdLaterCourses')} />
        <TagsInput label={text.quickNotes} description={text.quickNotesHint} {...list('quickNotes')} />
        <NativeSelect
          label={text.idleLock}
          description={text.idleLockHint}
          {...choice('idleLockSeconds', LOCK_SECONDS, text.lockAfter)}
        />
      </Section>
      <Section title={text.till}>
        <TagsInput label={text.mealCardBrands} description={text.mealCardBrandsHint} {...list('mealCardBrands')} />
        <NativeSelect
          label={text.dayStart}
          description={text.dayStartHint}
          {...choice('dayStartMinutes', HALF_HOURS, (minutes) => formatTime(minutes * MINUTE_MS, 0))}
        />
      </Section>
      <Section title={text.qr}>
        <Switch label={text.qrOrdering} description={text.qrOrderingHint} {...toggle('qrOrdering')} />
        <Switch label={text.qrAlcohol} {...toggle('qrAlcohol')} />
      </Section>
    </>
  );
}

export function BusinessFields({ code, values, onEdit }: Props<BusinessSettings> & { code: string }): ReactElement {
  const zones = new Set([DEFAULT_TIME_ZONE, ...Intl.supportedValuesOf('timeZone'), values.timezone]);
  return (
    <Section title={text.business}>
      <TextInput
        label={text.businessName}
        description={text.businessNameHint}
        maxLength={LIMITS.nameLength}
        value={values.name}
        onChange={({ target }) => onEdit({ name: target.value })}
      />
      <TextInput readOnly variant="filled" label={text.businessCode} description={text.businessCodeHint} value={code} />
      <NativeSelect
        label={text.timezone}
        data={[...zones].map((zone) => ({ value: zone, label: zone === DEFAULT_TIME_ZONE ? text.turkey : zone }))}
        value={values.timezone}
        onChange={({ target }) => onEdit({ timezone: target.value })}
      />
    </Section>
  );
}
