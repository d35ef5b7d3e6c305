import type { Menu } from '@garson/contract';
import { Button, Menu as Dropdown } from '@mantine/core';
import { ArrowUpDown, ChevronDown, Copy, FileSpreadsheet, FolderPlus, ListChecks, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocation } from 'wouter';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import type { MenuTask } from './MenuDialog';

interface ChoiceProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onClick(): void;
}

export function Choice({ icon: Icon, label, ...props }: ChoiceProps): ReactElement {
  return (
    <Dropdown.Item mih={44} fz={16} leftSection={<Icon size={20} />} {...props}>
      {label}
    </Dropdown.Item>
  );
}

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
      <Dropdown position="bottom-end">
        <Dropdown.Target>
          <Button px={12} variant="default" rightSection={<ChevronDown size={20} />}>
            {text.more}
          </Button>
        </Dropdown.Target>
        <Dropdown.Dropdown>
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
          {branches.length > 1 && (
            <Choice icon={Copy} label={text.copy.title} onClick={() => onTask({ kind: 'copy' })} />
          )}
        </Dropdown.Dropdown>
      </Dropdown>
    </>
  );
}
