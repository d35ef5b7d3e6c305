import type { Menu } from '@garson/contract';
import { Button } from '@mantine/core';
import { ArrowUpDown, ChevronDown, Copy, FileSpreadsheet, FolderPlus, ListChecks } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocation } from 'wouter';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { Choice, Dropdown } from './Dropdown';
import type { MenuTask } from './MenuDialog';

export function MenuActions({ menu, onTask }: { menu: Menu; onTask(task: MenuTask): void }): ReactElement {
  const { branches } = useSession();
  const [, navigate] = useLocation();
  return (
    <>
      <Button px={12} onClick={() => onTask({ kind: 'item' })}>
        {text.addItem}
      </Button>
      <Button px={12} variant="default" disabled={menu.items.length === 0} onClick={() => onTask({ kind: 'prices' })}>
        {text.prices.open}
      </Button>
      <Dropdown
        button={
          <Button px={12} variant="default" rightSection={<ChevronDown size={20} />}>
            {text.more}
          </Button>
        }
      >
        <Choice icon={FolderPlus} label={text.addCategory} onClick={() => onTask({ kind: 'category' })} />
        <Choice
          icon={ArrowUpDown}
          label={text.order.categories}
          disabled={menu.categories.length < 2}
          onClick={() => onTask({ kind: 'orderCategories' })}
        />
        <Choice
          icon={ListChecks}
          label={text.spread.title}
          disabled={menu.items.every(({ optionGroups }) => optionGroups.length === 0)}
          onClick={() => onTask({ kind: 'spreadGroup' })}
        />
        <Choice icon={FileSpreadsheet} label={text.file} onClick={() => navigate('/aktar')} />
        {branches.length > 1 && <Choice icon={Copy} label={text.copy.title} onClick={() => onTask({ kind: 'copy' })} />}
      </Dropdown>
    </>
  );
}
