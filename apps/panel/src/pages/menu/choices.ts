import type { Menu, MenuItem } from '@garson/contract';
import { foldText, groupBy, searchFor } from '@garson/domain';
import type { ComboboxItem, OptionsFilter } from '@mantine/core';

export type MenuGroup = MenuItem['optionGroups'][number];

export function choicesOf(entries: readonly { id: string; name: string }[]): ComboboxItem[] {
  return entries.map(({ id, name }) => ({ value: id, label: name }));
}

/** Mantine's own filter would not find İskender under `iskender`. */
export const turkishFilter: OptionsFilter = ({ options, search, limit }) => {
  const matches = searchFor(search);
  return options.filter((option) => 'label' in option && matches(foldText(option.label))).slice(0, limit);
};

/** The menu's option groups, once each however many items have them, the commonest first. */
export function distinctGroups(menu: Menu): { id: string; name: string; group: MenuGroup }[] {
  const all = menu.items.flatMap((item) => item.optionGroups.map((group) => ({ item, group })));
  const alike = groupBy(all, ({ group }) => JSON.stringify(group, (key, value) => (key === 'id' ? undefined : value)));
  return [...alike.values()]
    .sort((a, b) => b.length - a.length)
    .map(([{ item, group }]) => ({
      id: group.id,
      name: `${group.name}: ${group.options.map(({ name }) => name).join(', ')} (${item.name})`,
      group,
    }));
}
