import { LIMITS } from '@garson/domain';
import { Button, NativeSelect, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { namingText, tablesText as text } from '../../text/premises';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { FormDialog } from '../../ui/FormDialog';
import type { Area, Table } from './area';

interface Props {
  table: Table;
  area: Area;
  areas: Area[];
  onClose(): void;
}

export function TableDialog({ table, area, areas, onClose }: Props): ReactElement {
  const tableId = table.id;
  const update = useCommand('tables.update');
  const reorder = useCommand('tables.reorder');
  const [isRemoving, setIsRemoving] = useState(false);
  const othersIn = (areaId: string): Table[] =>
    areas.find(({ id }) => id === areaId)?.tables.filter(({ id }) => id !== tableId) ?? [];
  const form = useForm({
    initialValues: {
      label: table.label,
      areaId: area.id,
      afterId: area.tables[area.tables.indexOf(table) - 1]?.id ?? '',
    },
    validate: { label: isNotEmpty(namingText.required) },
  });
  form.watch('areaId', ({ value }) => form.setFieldValue('afterId', othersIn(value).at(-1)?.id ?? ''));

  function save({ label, areaId, afterId }: typeof form.values): void {
    const otherIds = othersIn(areaId).map(({ id }) => id);
    const tableIds = otherIds.toSpliced(otherIds.indexOf(afterId) + 1, 0, tableId);
    const place = (): void => reorder.mutate({ areaId, tableIds }, { onSuccess: onClose });
    update.mutate({ tableId, label, areaId }, { onSuccess: place });
  }

  if (isRemoving) {
    return (
      <ConfirmDialog
        title={text.removeTable}
        warning={text.removeTableWarning(table.label)}
        command="tables.remove"
        input={{ tableId }}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title={text.editTable}
      isDirty={form.isDirty()}
      commands={[update, reorder]}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      <TextInput data-autofocus label={text.label} maxLength={LIMITS.nameLength} {...form.getInputProps('label')} />
      <NativeSelect
        label={text.area}
        data={areas.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps('areaId')}
      />
      <NativeSelect
        label={text.place}
        data={[
          { value: '', label: text.first },
          ...othersIn(form.values.areaId).map(({ id, label }) => ({ value: id, label: text.after(label) })),
        ]}
        {...form.getInputProps('afterId')}
      />
      <Button
        mr="auto"
        variant="light"
        color="red"
        leftSection={<Trash2 size={20} />}
        onClick={() => setIsRemoving(true)}
      >
        {text.removeTable}
      </Button>
    </FormDialog>
  );
}
