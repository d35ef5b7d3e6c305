import type { Menu } from '@garson/contract';
import { LIMITS, usualStationIn } from '@garson/domain';
import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { menuText } from '../../../text/menu';
import { choicesOf } from '../choices';
import type { ItemFields } from './item-fields';

const text = menuText.item;

const COURSES = Array.from({ length: LIMITS.courses }, (_, index) => ({
  value: String(index + 1),
  label: text.courseName(index + 1),
}));

interface Props {
  form: UseFormReturnType<ItemFields>;
  menu: Menu;
  isNew: boolean;
}

export function BasicInputs({ form, menu, isNew }: Props): ReactElement {
  /** A new item's station follows its category, until somebody picks one. */
  function chooseCategory(categoryId: string): void {
    const usualIn = usualStationIn(menu);
    const follows = isNew && form.values.stationId === (usualIn(form.values.categoryId) ?? '');
    form.setValues({ categoryId, ...(follows && { stationId: usualIn(categoryId) ?? '' }) });
  }

  return (
    <>
      <TextInput
        data-autofocus={isNew || undefined}
        label={text.name}
        maxLength={LIMITS.nameLength}
        autoComplete="off"
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2} spacing={8} verticalSpacing={16}>
        <TextInput
          label={text.price}
          inputMode="decimal"
          autoComplete="off"
          leftSection="₺"
          {...form.getInputProps('price')}
        />
        <TextInput label={text.vatRate} inputMode="numeric" autoComplete="off" {...form.getInputProps('vatRate')} />
        <NativeSelect
          label={text.category}
          data={choicesOf(menu.categories)}
          value={form.values.categoryId}
          onChange={(event) => chooseCategory(event.currentTarget.value)}
        />
        <NativeSelect
          label={text.station}
          data={[...choicesOf(menu.stations), { value: '', label: menuText.noStation }]}
          {...form.getInputProps('stationId')}
        />
        <NativeSelect label={text.course} data={COURSES} {...form.getInputProps('course')} />
      </SimpleGrid>
      <Textarea
        label={text.description}
        rows={2}
        maxLength={LIMITS.descriptionLength}
        {...form.getInputProps('description')}
      />
    </>
  );
}
