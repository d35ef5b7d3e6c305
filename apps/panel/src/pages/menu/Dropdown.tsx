import { Menu } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

/** Rarely used actions, behind a button. */
export function Dropdown({ button, children }: { button: ReactElement; children: ReactNode }): ReactElement {
  return (
    // The placeholder is no menu item, which a screen reader would trip over.
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>{button}</Menu.Target>
      <Menu.Dropdown bd="1px solid var(--edge)" bg="var(--mantine-color-body)">
        {children}
      </Menu.Dropdown>
    </Menu>
  );
}

interface ChoiceProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onClick(): void;
}

export function Choice({ icon: Icon, label, ...props }: ChoiceProps): ReactElement {
  return (
    <Menu.Item mih={44} fz={16} leftSection={<Icon size={20} />} {...props}>
      {label}
    </Menu.Item>
  );
}
