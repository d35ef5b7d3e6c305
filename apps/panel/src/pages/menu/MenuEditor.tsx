import type { Menu } from '@garson/contract';
import { Button, Group, Text } from '@mantine/core';
import { Copy, Upload } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Link } from 'wouter';
import { useSession } from '../../session/useSession';
import { menuText as text } from '../../text/menu';
import { Page } from '../../ui/Page';
import { ItemList } from './list/ItemList';
import { MenuActions } from './MenuActions';
import { MenuDialog, type MenuTask } from './MenuDialog';
import { QuickItems } from './QuickItems';

export function MenuEditor({ menu }: { menu: Menu }): ReactElement {
  const { branches } = useSession();
  const [task, setTask] = useState<MenuTask>();
  // The short form stays for as long as somebody is typing their first items into it.
  const [isTyping, setIsTyping] = useState(false);
  const dialog = task && <MenuDialog task={task} menu={menu} onClose={() => setTask(undefined)} />;

  if (menu.categories.length > 0 && !isTyping) {
    return (
      <Page title={text.title} actions={<MenuActions menu={menu} onTask={setTask} />}>
        <ItemList menu={menu} onTask={setTask} />
        {dialog}
      </Page>
    );
  }
  return (
    <Page title={text.title}>
      {menu.items.length === 0 && <Text>{text.empty}</Text>}
      <Group gap={8}>
        {menu.categories.length > 0 && <Button onClick={() => setIsTyping(false)}>{text.done}</Button>}
        <Button component={Link} href="/aktar" variant="default" leftSection={<Upload size={20} />}>
          {text.importFile}
        </Button>
        {branches.length > 1 && (
          <Button variant="default" leftSection={<Copy size={20} />} onClick={() => setTask({ kind: 'copy' })}>
            {text.copy.title}
          </Button>
        )}
      </Group>
      <QuickItems onAdding={() => setIsTyping(true)} />
      {dialog}
    </Page>
  );
}
