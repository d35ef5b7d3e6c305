import type { Menu } from '@garson/contract';
import { MultiSelect, NativeSelect, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { menuText } from '../../text/menu';
import { FormDialog } from '../../ui/FormDialog';
import { choicesOf, distinctGroups, turkishFilter } from './choices';

const text = menuText.spread;

interface Fields {
  groupId: string | undefined;
  categoryIds: string[];
  itemIds: string[];
}

export function SpreadGroupDialog({ menu, onClose }: { menu: Menu; onClose(): void }): ReactElement {
  const branchId = useSession().branch.id;
  const apply = useCommand('items.applyOptionGroup');
  const [groups] = useState(() => distinctGroups(menu));
  const form = useForm<Fields>({ initialValues: { groupId: groups[0]?.id, categoryIds: [], itemIds: [] } });
  const { groupId, categoryIds, itemIds } = form.values;
  const chosen = menu.items.filter(({ id, categoryId }) => categoryIds.includes(categoryId) || itemIds.includes(id));

  function save(): void {
    const group = groups.find(({ id }) => id === groupId)?.group;
    if (!group || chosen.length === 0) {
      form.setFieldError('itemIds', text.nothingChosen);
      return;
    }
    apply.mutate(
      { branchId, group, itemIds: chosen.map(({ id }) => id) },
      {
        onSuccess() {
          notifications.show({ color: 'green', message: text.applied(group.name, chosen.length) });
          onClose();
        },
      },
    );
  }

  return (
    <FormDialog
      large
      title={text.title}
      submitLabel={text.apply(chosen.length)}
      commands={[apply]}
      isDirty={form.isDirty()}
      onSubmit={save}
      onClose={onClose}
    >
      <Text c="dimmed">{text.hint}</Text>
      <NativeSelect label={text.group} data={choicesOf(groups)} {...form.getInputProps('groupId')} />
      <MultiSelect label={text.categories} data={choicesOf(menu.categories)} {...form.getInputProps('categoryIds')} />
      <MultiSelect
        searchable
        label={text.items}
        data={choicesOf(menu.items)}
        limit={50}
        filter={turkishFilter}
        nothingFoundMessage={menuText.options.noMatch}
        {...form.getInputProps('itemIds')}
      />
    </FormDialog>
  );
}
