import { createApi, standardPlatform } from '@garson/client';
import type { SignedIn } from '@garson/contract';
import { Button, Container, Group, Loader, NativeSelect, Tabs, Text } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { lazy, type ReactElement, Suspense, useEffect, useState } from 'react';
import { shellText as text } from '../text/shell';

const PAGES = [
  {
    name: 'reports',
    Page: lazy(async () => ({ default: (await import('../pages/reports/ReportsPage')).ReportsPage })),
  },
  { name: 'audit', Page: lazy(async () => ({ default: (await import('../pages/reports/AuditPage')).AuditPage })) },
  {
    name: 'menu',
    Page: lazy(async () => ({ default: (await import('../pages/menu-file/MenuFilePage')).MenuFilePage })),
  },
  {
    name: 'printers',
    Page: lazy(async () => ({ default: (await import('../pages/printing/PrintingPage')).PrintingPage })),
  },
  {
    name: 'settings',
    Page: lazy(async () => ({ default: (await import('../pages/settings/SettingsPage')).SettingsPage })),
  },
] as const;

export function Shell({ session, onSignedOut }: { session: SignedIn; onSignedOut(): void }): ReactElement {
  const [api] = useState(() =>
    createApi({ baseUrl: location.origin, token: session.token, onSignedOut, platform: standardPlatform() }),
  );
  const [queries] = useState(() => new QueryClient());
  const [branchId, setBranchId] = useState(session.branches[0]?.id ?? '');
  useEffect(() => () => api.close(), [api]);

  return (
    <QueryClientProvider client={queries}>
      <Container size="lg" py="md">
        <Group component="header" justify="space-between" mb="sm">
          <Text fw={600} size="lg">
            {session.business.name}
          </Text>
          <Group gap="xs">
            <NativeSelect
              aria-label={text.branch}
              value={branchId}
              onChange={(event) => setBranchId(event.currentTarget.value)}
              data={session.branches.map(({ id, name }) => ({ value: id, label: name }))}
            />
            <Button variant="default" onClick={() => api.call('session.signOut', {}).then(onSignedOut, onSignedOut)}>
              {text.signOut}
            </Button>
          </Group>
        </Group>
        <Tabs component="main" defaultValue="reports" keepMounted={false}>
          <Tabs.List mb="lg">
            {PAGES.map(({ name }) => (
              <Tabs.Tab key={name} value={name} h={48}>
                {text.pages[name]}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          {PAGES.map(({ name, Page }) => (
            <Tabs.Panel key={name} value={name}>
              <Suspense fallback={<Loader role="status" aria-label={text.loading} />}>
                <Page key={branchId} api={api} profile={session} branchId={branchId} />
              </Suspense>
            </Tabs.Panel>
          ))}
        </Tabs>
      </Container>
    </QueryClientProvider>
  );
}
