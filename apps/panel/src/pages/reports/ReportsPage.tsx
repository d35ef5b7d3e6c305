import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useApi } from '../../data/api';
import { useRead } from '../../data/useRead';
import { DownloadButton } from '../../files/DownloadButton';
import { useSession } from '../../session/useSession';
import { reportsText as text } from '../../text/reports';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { ReportView } from './ReportView';
import { ScopeFields } from './ScopeFields';
import { useScope } from './useScope';

export function ReportsPage(): ReactElement {
  const api = useApi();
  const { business } = useSession();
  const fields = useScope();
  const { scope } = fields;
  const report = useRead('reports.range', scope);
  return (
    <Page
      title={text.title}
      actions={
        <DownloadButton
          label={text.export}
          disabled={!report.data}
          fetchWorkbook={() => api.call('reports.export', scope)}
        />
      }
    >
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing={12}>
        <ScopeFields {...fields} />
      </SimpleGrid>
      <Waiting query={report} />
      {report.data && <ReportView report={report.data} utcOffsetMinutes={business.utcOffsetMinutes} />}
    </Page>
  );
}
