import type { Menu, MenuItem } from '@garson/contract';
import { ActionIcon, Text, Title } from '@mantine/core';
import { ArrowUpDown, Ellipsis, Pencil, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { commonText } from '../../../text/common';
import { menuText as text } from '../../../text/menu';
import { RowAction } from '../../../ui/Row';
import { Choice, Dropdown } from '../Dropdown';
import type { Category, MenuTask } from '../MenuDialog';
import classes from '../menu.module.css';
import { ItemRow } from './ItemRow';

interface Props {
  category: Category;
  /** In the whole category. A search or a page shows fewer. */
  itemCount: number;
  items: readonly MenuItem[];
  stations: Menu['stations'];
  onTask(task: MenuTask): void;
}

export function CategorySheet({ category, itemCount, items, stations, onTask }: Props): ReactElement {
  const { id: categoryId, name } = category;
  return (
    <section aria-label={name}>
      <div className={classes.heading}>
        <Title order={2}>{name}</Title>
        <Text c="dimmed" fz={13} flex="1 0 auto">
          {text.list.count(itemCount)}
        </Text>
        <RowAction icon={Plus} label={text.addItem} of={name} onClick={() => onTask({ kind: 'item', categoryId })} />
        <Dropdown
          button={
            <ActionIcon variant="subtle" color="gray" size={44} aria-label={commonText.of(text.category.actions, name)}>
              <Ellipsis size={20} />
            </ActionIcon>
          }
        >
          <Choice
            icon={ArrowUpDown}
            label={text.order.items}
            disabled={itemCount < 2}
            onClick={() => onTask({ kind: 'orderItems', category })}
          />
          <Choice icon={Pencil} label={text.category.rename} onClick={() => onTask({ kind: 'category', category })} />
          <Choice
            icon={Trash2}
            label={text.category.remove}
            onClick={() => onTask({ kind: 'removeCategory', category, itemCount })}
          />
        </Dropdown>
      </div>
      <div className={classes.sheet}>
        {items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            station={stations.find(({ id }) => id === item.stationId)?.name ?? text.noStation}
            onEdit={() => onTask({ kind: 'item', item })}
          />
        ))}
        {items.length === 0 && (
          <Text c="dimmed" p={12}>
            {text.list.emptyCategory}
          </Text>
        )}
      </div>
    </section>
  );
}
