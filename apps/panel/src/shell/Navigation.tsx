import { groupBy, toUpper } from '@garson/domain';
import { NavLink, Text } from '@mantine/core';
import { ExternalLink, LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useSignOut } from '../session/useSignOut';
import { shellText as text } from '../text/shell';
import type { PanelPage } from './pages';
import classes from './shell.module.css';

interface Props {
  pages: PanelPage[];
  current: PanelPage | undefined;
  onChosen(): void;
}

export function Navigation({ pages, current, onChosen }: Props): ReactElement {
  const signOut = useSignOut();
  return (
    <nav aria-label={text.navigation} className={classes.navigation}>
      {[...groupBy(pages, ({ group }) => group)].map(([group, members]) => (
        <div key={group}>
          <Text fz={13} fw={600} c="dimmed" lts={0.6} px={16} pt={12} pb={2}>
            {toUpper(text.groups[group])}
          </Text>
          {members.map((page) => (
            <NavLink
              key={page.path}
              component={Link}
              href={page.path}
              label={page.title}
              leftSection={<page.icon size={20} />}
              aria-current={page === current ? 'page' : undefined}
              onClick={onChosen}
            />
          ))}
        </div>
      ))}
      <div className={classes.exits}>
        <NavLink href="/" target="_blank" label={text.toStaffApp} leftSection={<ExternalLink size={20} />} />
        <NavLink component="button" label={text.signOut} leftSection={<LogOut size={20} />} onClick={signOut} />
      </div>
    </nav>
  );
}
