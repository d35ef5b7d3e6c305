import { LIMITS } from '@garson/domain';
import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { namingText as text } from '../text/premises';
import { FormDialog } from './FormDialog';

interface Props {
  title: string;
  label: string;
  name?: string;
  command: { isPending: boolean; error: Error | null };
  onSave(name: string): void;
  onClose(): void;
}

export function NameDialog({ title, label, name = '', command, onSave, onClose }: Props): ReactElement {
  const form = useForm({ initialValues: { name }, validate: { name: isNotEmpty(text.required) } });
  return (
    <FormDialog
      title={title}
      isDirty={form.isDirty()}
      commands={[command]}
      onSubmit={form.onSubmit((values) => onSave(values.name))}
      onClose={onClose}
    >
      <TextInput data-autofocus label={label} maxLength={LIMITS.nameLength} {...form.getInputProps('name')} />
    </FormDialog>
  );
}
