import { LIMITS, nextTableNumber, numberedLabels, PREMISES_LIMITS } from '@garson/domain';
import { Group, NumberInput, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { namingText, tablesText as text } from '../../text/premises';
import { FormDialog } from '../../ui/FormDialog';
import type { Area } from './area';

interface Fields {
  areaName: string;
  kind: string;
  label: string;
  /** Until one is typed, the tables take the area's name. */
  prefix: string | undefined;
  from: number | string;
  to: number | string;
}

const USUAL_COUNT = 10;
const WHOLE_NUMBER = {
  allowDecimal: false,
  allowNegative: false,
  hideControls: true,
  maxLength: 4,
  inputMode: 'numeric',
} as const;

function rangeProblem({ from, to }: Fields): string | undefined {
  if (from === '' || to === '') return text.numberNeeded;
  const count = Number(to) - Number(from) + 1;
  if (count < 1) return text.backwards;
  return count > PREMISES_LIMITS.tables ? text.tooMany(PREMISES_LIMITS.tables) : undefined;
}

function labelsOf({ kind, label, areaName, prefix = areaName, from, to }: Fields): string[] {
  return kind === 'single' ? [label] : numberedLabels(prefix, Number(from), Number(to));
}

/** An area that has tables carries on from its last numbered one. */
function initialFields(area: Area | undefined, areas: Area[]): Fields {
  const fields = { areaName: area?.name ?? '', kind: 'numbered', label: '' };
  if (!area) return { ...fields, prefix: undefined, from: 1, to: USUAL_COUNT };
  const numbered = area.tables.findLast(({ label }) => /\d$/.test(label));
  const prefix = numbered?.label.replace(/ ?\d+$/, '') ?? area.name;
  const next = nextTableNumber(
    prefix,
    areas.flatMap(({ tables }) => tables.map(({ label }) => label)),
  );
  return { ...fields, prefix, from: next, to: next };
}

interface Props {
  /** Without one, the dialog makes a new area. */
  area: Area | undefined;
  areas: Area[];
  onClose(): void;
}

export function AddTablesDialog({ area, areas, onClose }: Props): ReactElement {
  const { branch } = useSession();
  const addArea = useCommand('areas.create');
  const addTables = useCommand('tables.create');
  const form = useForm<Fields>({
    initialValues: initialFields(area, areas),
    validate: {
      areaName: (name) => (name.trim() ? undefined : namingText.required),
      label: (label, { kind }) => (kind === 'single' && !label.trim() ? namingText.required : undefined),
      to: (_, fields) => (fields.kind === 'numbered' ? rangeProblem(fields) : undefined),
    },
  });
  function save(fields: Fields): void {
    const labels = labelsOf(fields);
    if (area) addTables.mutate({ areaId: area.id, labels }, { onSuccess: onClose });
    else addArea.mutate({ branchId: branch.id, name: fields.areaName, labels }, { onSuccess: onClose });
  }

  const { values } = form;
  const title = area ? text.addTables : text.addArea;
  return (
    <FormDialog
      title={title}
      submitLabel={title}
      isDirty={form.isDirty()}
      commands={[addArea, addTables]}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      {area ? (
        <SegmentedControl
          data={[
            { value: 'numbered', label: text.numbered },
            { value: 'single', label: text.single },
          ]}
          {...form.getInputProps('kind')}
        />
      ) : (
        <TextInput
          data-autofocus
          label={text.areaName}
          description={text.areaExample}
          maxLength={LIMITS.nameLength}
          {...form.getInputProps('areaName')}
        />
      )}
      {values.kind === 'single' ? (
        <TextInput label={text.label} maxLength={LIMITS.nameLength} {...form.getInputProps('label')} />
      ) : (
        <>
          <Group grow align="flex-start">
            <NumberInput label={text.from} {...WHOLE_NUMBER} {...form.getInputProps('from')} />
            <NumberInput label={text.to} {...WHOLE_NUMBER} {...form.getInputProps('to')} />
          </Group>
          <TextInput
            label={text.prefix}
            description={text.prefixHint}
            {...form.getInputProps('prefix')}
            value={values.prefix ?? values.areaName}
          />
          <Text role="status" fw={600}>
            {!rangeProblem(values) && text.preview(labelsOf(values))}
          </Text>
        </>
      )}
    </FormDialog>
  );
}
