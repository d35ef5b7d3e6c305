import type { ReactElement } from 'react';
import { useApi } from '../../data/api';
import { DownloadButton } from '../../files/DownloadButton';
import { useSession } from '../../session/useSession';
import { menuFileText as text } from '../../text/menu-file';
import { Page } from '../../ui/Page';
import { MenuImport } from './MenuImport';

export function MenuFilePage(): ReactElement {
  const api = useApi();
  const branchId = useSession().branch.id;
  return (
    <Page
      title={text.title}
      actions={<DownloadButton label={text.export} fetchWorkbook={() => api.call('menu.export', { branchId })} />}
    >
      <MenuImport />
    </Page>
  );
}
