import type { Menu } from '@garson/contract';
import { LIMITS } from '@garson/domain';
import { Button, Flex, Select, Text, Title } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import { type ReactElement, useMemo } from 'react';
import { menuText } from '../../../text/menu';
import { choicesOf, distinctGroups, turkishFilter } from '../choices';
import { GroupInputs } from './GroupInputs';
import { blankGroup, groupFields, type ItemFields } from './item-fields';

const text = menuText.options;

export function OptionGroups({ form, menu }: { form: UseFormReturnType<ItemFields>; menu: Menu }): ReactElement {
  const known = useMemo(() => distinctGroups(menu), [menu]);
  const groups = form.values.optionGroups;

  function reuse(groupId: string | null): void {
    const group = known.find(({ id }) => id === groupId)?.group;
    if (group) form.insertListItem('optionGroups', { ...groupFields(group), id: randomId() });
  }

  return (
    <>
      <div>
        <Title order={3} fz={18}>
          {text.title}
        </Title>
        <Text c="dimmed" fz={14}>
          {text.hint}
        </Text>
      </div>
      {groups.map((group, index) => (
        <GroupInputs key={group.id} form={form} group={group} index={index} />
      ))}
      {groups.length < LIMITS.groupsPerItem && (
        <Flex gap={8} wrap="wrap">
          <Button
            variant="default"
            leftSection={<Plus size={20} />}
            onClick={() => form.insertListItem('optionGroups', blankGroup())}
          >
            {text.addGroup}
          </Button>
          {known.length > 0 && (
            <Select
              // A fresh field after each choice, since it adds a group and holds no value of its own.
              key={groups.length}
              searchable
              flex="1 1 190px"
              aria-label={text.reuse}
              placeholder={text.reuse}
              data={choicesOf(known)}
              limit={50}
              filter={turkishFilter}
              nothingFoundMessage={text.noMatch}
              onChange={reuse}
            />
          )}
        </Flex>
      )}
    </>
  );
}
