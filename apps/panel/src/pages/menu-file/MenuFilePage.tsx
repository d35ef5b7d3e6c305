import type { Api } from '@garson/contract';
import { Group, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { DownloadButton } from '../../files/DownloadButton';
import { menuFileText as text } from '../../text/menu-file';
import { MenuImport } from './MenuImport';

export function MenuFilePage({ api, branchId }: { api: Api; branchId: string }): ReactElement {
  return (
    <Stack>
      <Group justify="space-between">
        <Title order={1}>{text.title}</Title>
        <DownloadButton label={text.export} fetchWorkbook={() => api.call('menu.export', { branchId })} />
      </Group>
      <MenuImport key={branchId} api={api} branchId={branchId} />
    </Stack>
  );
}
