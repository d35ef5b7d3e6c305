import type { Menu } from '@garson/contract';
import { foldText, formatAmount, LIMITS, usualStationIn } from '@garson/domain';
import { Autocomplete, Button, Flex, Stack, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { type ReactElement, useRef } from 'react';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { Ledger, TwoLines } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { Problem } from '../../ui/Problem';
import { Waiting } from '../../ui/Waiting';
import { turkishFilter } from './choices';
import { parsePrice } from './typed-price';

/** The shortest way to a first menu: a category, a name and a price, then Enter. */
export function QuickItems({ onAdding }: { onAdding?: () => void }): ReactElement {
  const live = useLive('menu.get', { branchId: useSession().branch.id });
  const menu = live.data;
  if (!menu) return <Waiting query={live} />;

  const categoryNames = new Map(menu.categories.map(({ id, name }) => [id, name]));
  return (
    <Stack>
      <QuickForm menu={menu} onAdding={onAdding} />
      <Ledger
        title={text.quick.list}
        // Ids sort by age, so the item just typed comes first.
        rows={menu.items.toSorted((a, b) => (a.id < b.id ? 1 : -1))}
        columns={[
          {
            title: text.prices.item,
            cell: ({ name, categoryId }) => <TwoLines main={name} detail={categoryNames.get(categoryId)} />,
          },
          { title: text.list.price, isFigure: true, cell: ({ price }) => formatAmount(price) },
        ]}
      />
    </Stack>
  );
}

function QuickForm({ menu, onAdding }: { menu: Menu; onAdding: (() => void) | undefined }): ReactElement {
  const branchId = useSession().branch.id;
  const createCategory = useCommand('categories.create');
  const createItem = useCommand('items.create');
  const nameField = useRef<HTMLInputElement>(null);
  const isPending = createCategory.isPending || createItem.isPending;
  const form = useForm({
    initialValues: { category: '', name: '', price: '' },
    validate: { category: isNotEmpty(text.item.categoryMissing), name: isNotEmpty(text.item.nameMissing) },
  });

  function add({ category, name, price: typed }: typeof form.values): void {
    const price = parsePrice(typed);
    if (!price.ok) form.setFieldError('price', price.message);
    if (!price.ok || isPending) return;
    onAdding?.();
    createCategory.reset();

    const addTo = ({ categoryId }: { categoryId: string }): void =>
      createItem.mutate(
        { categoryId, name, price: price.amount, stationId: usualStationIn(menu)(categoryId) },
        {
          onSuccess() {
            form.setValues({ name: '', price: '' });
            nameField.current?.focus();
          },
        },
      );
    const known = menu.categories.find((other) => foldText(other.name) === foldText(category));
    if (known) addTo({ categoryId: known.id });
    else createCategory.mutate({ branchId, name: category }, { onSuccess: addTo });
  }

  return (
    <form noValidate onSubmit={form.onSubmit(add)}>
      <Stack gap={8}>
        <Flex gap={8} wrap="wrap" align="flex-start">
          <Autocomplete
            flex="2 1 160px"
            label={text.item.category}
            maxLength={LIMITS.nameLength}
            data={[...new Set(menu.categories.map(({ name }) => name))]}
            filter={turkishFilter}
            {...form.getInputProps('category')}
          />
          <TextInput
            flex="3 1 180px"
            ref={nameField}
            label={text.item.name}
            maxLength={LIMITS.nameLength}
            autoComplete="off"
            {...form.getInputProps('name')}
          />
          <TextInput
            flex="1 1 140px"
            label={text.item.price}
            inputMode="decimal"
            autoComplete="off"
            leftSection="₺"
            {...form.getInputProps('price')}
          />
          <Button type="submit" mt={{ xs: 25 }} w={{ base: '100%', xs: 'auto' }} loading={isPending}>
            {text.quick.add}
          </Button>
        </Flex>
        <Text c="dimmed" fz={13}>
          {text.quick.hint}
        </Text>
        <Problem error={createCategory.error ?? createItem.error} />
      </Stack>
    </form>
  );
}
