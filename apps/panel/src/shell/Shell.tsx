import { can } from '@garson/domain';
import { ActionIcon, Alert, Drawer, NativeSelect, Stack, Text } from '@mantine/core';
import { useDisclosure, useDocumentTitle } from '@mantine/hooks';
import { Menu, WifiOff } from 'lucide-react';
import { type ReactElement, useEffect } from 'react';
import { Redirect, Route, useLocation } from 'wouter';
import { useOnline } from '../data/api';
import { SetupReminder } from '../guide/SetupReminder';
import { BackupWarning } from '../pages/backups/BackupWarning';
import { useSession } from '../session/useSession';
import { shellText as text } from '../text/shell';
import { Navigation } from './Navigation';
import { PageBoundary } from './PageBoundary';
import { PAGES } from './pages';
import classes from './shell.module.css';

export function Shell(): ReactElement {
  const { user, business, branches, branch, chooseBranch } = useSession();
  const isOnline = useOnline();
  const [isDrawerOpen, drawer] = useDisclosure();
  const [path] = useLocation();
  const pages = PAGES.filter(({ permission = 'manage' }) => can(user.role, permission));
  const current = pages.find((page) => `${path}/`.startsWith(`${page.path}/`));
  useDocumentTitle(`${current?.title ?? business.name} · ${text.product}`);
  useEffect(() => void scrollTo(0, 0), [path]);
  const navigation = <Navigation pages={pages} current={current} onChosen={drawer.close} />;

  return (
    <div className={classes.shell}>
      <header className={classes.header} data-screen-only>
        <ActionIcon hiddenFrom="md" variant="subtle" size={48} aria-label={text.navigation} onClick={drawer.open}>
          <Menu />
        </ActionIcon>
        <Text fw={600} fz={18} flex={1} truncate>
          {business.name}
        </Text>
        <Text c="dimmed" visibleFrom="sm" truncate>
          {user.name}
        </Text>
        {branches.length > 1 && (
          <NativeSelect
            maw="42%"
            aria-label={text.branch}
            value={branch.id}
            data={branches.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(event) => chooseBranch(event.currentTarget.value)}
          />
        )}
      </header>
      <div className={classes.rail} data-screen-only>
        {navigation}
      </div>
      <Drawer
        opened={isDrawerOpen}
        size={300}
        title={text.navigation}
        styles={{ body: { padding: 0 } }}
        closeButtonProps={{ size: 44 }}
        onClose={drawer.close}
      >
        {navigation}
      </Drawer>
      <Stack component="main" className={classes.page}>
        {!isOnline && (
          <Alert color="orange" icon={<WifiOff />} data-screen-only>
            {text.offline}
          </Alert>
        )}
        {can(user.role, 'manage') && <BackupWarning />}
        <SetupReminder />
        {current ? (
          <PageBoundary key={`${current.path} ${branch.id}`}>
            <Route path={current.path} nest>
              <current.Page />
            </Route>
          </PageBoundary>
        ) : (
          pages[0] && <Redirect to={pages[0].path} replace />
        )}
      </Stack>
    </div>
  );
}
