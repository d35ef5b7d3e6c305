import { Button } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useApi } from '../../data/api';
import { DownloadButton } from '../../files/DownloadButton';
import { useSession } from '../../session/useSession';
import { menuText } from '../../text/menu';
import { menuFileText as text } from '../../text/menu-file';
import { Page } from '../../ui/Page';
import { MenuImport } from './MenuImport';

export function MenuFilePage(): ReactElement {
  const api = useApi();
  const branchId = useSession().branch.id;
  return (
    <Page
      title={text.title}
      actions={
        <>
          <Button component={Link} href="/" variant="default" leftSection={<ArrowLeft size={20} />}>
            {menuText.back}
          </Button>
          <DownloadButton label={text.export} fetchWorkbook={() => api.call('menu.export', { branchId })} />
        </>
      }
    >
      <MenuImport />
    </Page>
  );
}
