import type { Api, Profile } from '@garson/contract';
import { Group, SimpleGrid, Stack, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DownloadButton } from '../../files/DownloadButton';
import { reportsText as text } from '../../text/reports';
import { ReportView } from './ReportView';
import { ScopeFields } from './ScopeFields';
import { useScope } from './useScope';
import { Waiting } from './Waiting';

export function ReportsPage({
  api,
  profile,
  branchId,
}: {
  api: Api;
  profile: Profile;
  branchId: string;
}): ReactElement {
  const fields = useScope(profile, branchId);
  const { scope } = fields;
  const report = useQuery({
    queryKey: ['reports.range', scope],
    queryFn: () => api.call('reports.range', scope),
  });
  return (
    <Stack gap={24}>
      <Group justify="space-between">
        <Title order={1}>{text.title}</Title>
        <DownloadButton
          label={text.export}
          disabled={!report.data}
          fetchWorkbook={() => api.call('reports.export', scope)}
        />
      </Group>
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing={12}>
        <ScopeFields {...fields} />
      </SimpleGrid>
      <Waiting query={report} />
      {report.data && <ReportView report={report.data} utcOffsetMinutes={profile.business.utcOffsetMinutes} />}
    </Stack>
  );
}
