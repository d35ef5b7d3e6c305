import { LIMITS } from '@garson/domain';
import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { FormDialog } from '../../ui/FormDialog';

interface Props {
  category: { id: string; name: string } | undefined;
  onClose(): void;
}

export function CategoryDialog({ category, onClose }: Props): ReactElement {
  const branchId = useSession().branch.id;
  const create = useCommand('categories.create');
  const update = useCommand('categories.update');
  const form = useForm({
    initialValues: { name: category?.name ?? '' },
    validate: { name: isNotEmpty(text.item.nameMissing) },
  });

  function save({ name }: { name: string }): void {
    const onAdded = (): void => {
      notifications.show({ color: 'green', message: text.category.added(name) });
      onClose();
    };
    if (category) update.mutate({ categoryId: category.id, name }, { onSuccess: onClose });
    else create.mutate({ branchId, name }, { onSuccess: onAdded });
  }

  return (
    <FormDialog
      title={category ? text.category.rename : text.addCategory}
      commands={[create, update]}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={text.category.name}
        maxLength={LIMITS.nameLength}
        {...form.getInputProps('name')}
      />
    </FormDialog>
  );
}
