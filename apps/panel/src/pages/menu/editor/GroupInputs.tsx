import { LIMITS } from '@garson/domain';
import { Button, Fieldset, Flex, Group, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { Plus, Trash2, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { commonText } from '../../../text/common';
import { menuText } from '../../../text/menu';
import { MoveActions, RowAction } from '../../../ui/Row';
import classes from '../menu.module.css';
import { blankOption, type GroupFields, type ItemFields } from './item-fields';

const text = menuText.options;

interface Props {
  form: UseFormReturnType<ItemFields>;
  group: GroupFields;
  index: number;
}

export function GroupInputs({ form, group, index }: Props): ReactElement {
  const path = `optionGroups.${index}`;
  const title = text.group(index + 1);

  function moves(list: string, entries: readonly { id: string }[], id: string, of: string): ReactElement {
    const ids = entries.map((entry) => entry.id);
    const move = (next: string[]): void => form.reorderListItem(list, { from: ids.indexOf(id), to: next.indexOf(id) });
    return <MoveActions ids={ids} id={id} of={of} onReorder={move} />;
  }

  return (
    <Fieldset legend={title} p={12} miw={0} bg="none">
      <Stack gap={8}>
        <Flex gap={8} wrap="wrap">
          <TextInput
            flex="3 1 240px"
            label={text.groupName}
            maxLength={LIMITS.nameLength}
            {...form.getInputProps(`${path}.name`)}
          />
          <TextInput flex="1 1 110px" label={text.min} inputMode="numeric" {...form.getInputProps(`${path}.min`)} />
          <TextInput flex="1 1 110px" label={text.max} inputMode="numeric" {...form.getInputProps(`${path}.max`)} />
        </Flex>
        <Text c="dimmed" fz={14}>
          {Number(group.min) > 0 ? text.required : text.optional}
        </Text>
        {group.options.map(({ id }, position) => {
          const of = text.option(position + 1);
          const at = `${path}.options.${position}`;
          return (
            <div key={id} className={classes.option}>
              <TextInput
                aria-label={of}
                placeholder={of}
                maxLength={LIMITS.nameLength}
                {...form.getInputProps(`${at}.name`)}
              />
              {/* A phone's decimal keypad has no minus sign, so this one keeps the full keyboard. */}
              <TextInput
                className={classes.figure}
                aria-label={commonText.of(text.priceDelta, of)}
                placeholder={text.noDelta}
                autoComplete="off"
                {...form.getInputProps(`${at}.priceDelta`)}
              />
              <Group gap={0} wrap="nowrap" className={classes.optionActions}>
                {moves(`${path}.options`, group.options, id, of)}
                <RowAction
                  icon={X}
                  label={text.removeOption}
                  of={of}
                  onClick={() => form.removeListItem(`${path}.options`, position)}
                />
              </Group>
            </div>
          );
        })}
        {form.errors[path] && (
          <Text c="red" fz={14}>
            {form.errors[path]}
          </Text>
        )}
        <Group gap={0} wrap="nowrap">
          <Button
            variant="subtle"
            mr="auto"
            px={8}
            leftSection={<Plus size={20} />}
            disabled={group.options.length >= LIMITS.optionsPerLine}
            onClick={() => form.insertListItem(`${path}.options`, blankOption())}
          >
            {text.addOption}
          </Button>
          {form.values.optionGroups.length > 1 && moves('optionGroups', form.values.optionGroups, group.id, title)}
          <RowAction
            icon={Trash2}
            label={text.removeGroup}
            of={title}
            onClick={() => form.removeListItem('optionGroups', index)}
          />
        </Group>
      </Stack>
    </Fieldset>
  );
}
