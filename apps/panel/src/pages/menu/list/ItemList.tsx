import type { Menu, MenuItem } from '@garson/contract';
import { foldText, groupBy, searchFor } from '@garson/domain';
import { Button, Flex, Group, NativeSelect, Stack, Text, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { menuText } from '../../../text/menu';
import { choicesOf } from '../choices';
import type { MenuTask } from '../MenuDialog';
import { CategorySheet } from './CategorySheet';

const text = menuText.list;

/** However large the menu, no more rows than this are ever drawn. */
const PAGE_SIZE = 100;

const STATES = [
  { value: 'soldOut', label: text.soldOutOnly, has: (item: MenuItem) => item.soldOut },
  { value: 'allergensMissing', label: text.allergensMissing, has: (item: MenuItem) => item.allergens === null },
];

interface View {
  search: string;
  /** A category's id, one of `STATES`, or empty for the whole menu. */
  filter: string;
  page: number;
}

const WHOLE_MENU: View = { search: '', filter: '', page: 0 };

interface Props {
  menu: Menu;
  onTask(task: MenuTask): void;
}

export function ItemList({ menu, onTask }: Props): ReactElement {
  const [view, setView] = useState(WHOLE_MENU);
  return (
    <Stack>
      <Flex gap={8} wrap="wrap">
        <TextInput
          flex="2 1 150px"
          type="search"
          aria-label={text.search}
          placeholder={text.search}
          leftSection={<Search size={20} />}
          value={view.search}
          onChange={(event) => setView({ ...view, search: event.currentTarget.value, page: 0 })}
        />
        <NativeSelect
          flex="1 1 150px"
          aria-label={text.filter}
          data={[
            { value: '', label: text.all },
            { group: text.categories, items: choicesOf(menu.categories) },
            { group: text.states, items: STATES.map(({ value, label }) => ({ value, label })) },
          ]}
          value={view.filter}
          onChange={(event) => setView({ ...view, filter: event.currentTarget.value, page: 0 })}
        />
      </Flex>
      <Results menu={menu} view={useDeferredValue(view)} onView={setView} onTask={onTask} />
    </Stack>
  );
}

/** Memoised, so that a keystroke in the search field is drawn before the rows are. */
const Results = memo(function Results({
  menu,
  view,
  onView,
  onTask,
}: Props & { view: View; onView(view: View): void }) {
  const searchable = useMemo(() => menu.items.map((item) => ({ item, folded: foldText(item.name) })), [menu]);
  const state = STATES.find(({ value }) => value === view.filter);
  const only = menu.categories.find(({ id }) => id === view.filter);
  const matches = searchFor(view.search);
  const items = searchable
    .filter(
      ({ item, folded }) => matches(folded) && (!only || item.categoryId === only.id) && (state?.has(item) ?? true),
    )
    .map(({ item }) => item);

  const lastPage = Math.max(Math.ceil(items.length / PAGE_SIZE) - 1, 0);
  const page = Math.min(view.page, lastPage);
  const first = page * PAGE_SIZE;
  const shown = groupBy(items.slice(first, first + PAGE_SIZE), ({ categoryId }) => categoryId);
  const all = groupBy(menu.items, ({ categoryId }) => categoryId);
  // A category with no items has no place among the pages, and must still be within reach.
  const showsEmpty = view.search.trim() === '' && !state && page === 0;
  const categories = (only ? [only] : menu.categories).filter(
    ({ id }) => shown.has(id) || (showsEmpty && !all.has(id)),
  );

  function turnTo(next: number): void {
    onView({ ...view, page: next });
    scrollTo({ top: 0 });
  }

  return (
    <Stack>
      {categories.map((category) => (
        <CategorySheet
          key={category.id}
          category={category}
          itemCount={all.get(category.id)?.length ?? 0}
          items={shown.get(category.id) ?? []}
          stations={menu.stations}
          onTask={onTask}
        />
      ))}
      {categories.length === 0 && (
        <Stack align="center" p={24} role="status">
          <Text c="dimmed">{text.noMatch}</Text>
          <Button variant="default" onClick={() => onView(WHOLE_MENU)}>
            {text.clear}
          </Button>
        </Stack>
      )}
      {lastPage > 0 && (
        <Group justify="space-between" gap={8}>
          <Button variant="default" disabled={page === 0} onClick={() => turnTo(page - 1)}>
            {text.previous}
          </Button>
          <Text role="status">{text.range(first + 1, Math.min(first + PAGE_SIZE, items.length), items.length)}</Text>
          <Button variant="default" disabled={page === lastPage} onClick={() => turnTo(page + 1)}>
            {text.next}
          </Button>
        </Group>
      )}
    </Stack>
  );
});
