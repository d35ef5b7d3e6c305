import type { Input } from '@garson/contract';
import { AUDIT_ACTION_NAMES, AUDIT_ACTIONS, CORRECTIONS } from '@garson/domain';
import { Alert, Button, Checkbox, NativeSelect, SimpleGrid, Stack } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../data/api';
import { useRead } from '../../data/useRead';
import { useSession } from '../../session/useSession';
import { reportsText } from '../../text/reports';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { AuditList } from './AuditList';
import { ScopeFields } from './ScopeFields';
import { useScope } from './useScope';

const text = reportsText.audit;

const ACTION_CHOICES = [
  { value: '', label: text.allActions, actions: [] },
  { value: 'corrections', label: text.corrections, actions: [...CORRECTIONS] },
  ...AUDIT_ACTIONS.map((action) => ({ value: action, label: AUDIT_ACTION_NAMES[action], actions: [action] })),
];

export function AuditPage(): ReactElement {
  const api = useApi();
  const { business } = useSession();
  const fields = useScope();
  const { scope } = fields;
  const [choice, setChoice] = useState('');
  const [userId, setUserId] = useState('');
  const [afterPrintOnly, setAfterPrintOnly] = useState(false);
  const actions = ACTION_CHOICES.find(({ value }) => value === choice)?.actions;
  const filter = { ...scope, actions, userId: userId || undefined, afterPrintOnly };

  const people = useRead('audit.people', {});
  const trail = useInfiniteQuery({
    queryKey: ['audit.list', filter],
    queryFn: ({ pageParam: after }: { pageParam: Input<'audit.list'>['after'] }) =>
      api.call('audit.list', { ...filter, after }),
    initialPageParam: undefined,
    getNextPageParam: ({ next }) => next,
  });
  const entries = trail.data?.pages.flatMap((page) => page.entries);

  return (
    <Page title={text.title}>
      <Stack gap={12}>
        <SimpleGrid cols={{ base: 2, md: 3 }} spacing={12}>
          <ScopeFields {...fields} />
          <NativeSelect
            label={text.action}
            value={choice}
            data={ACTION_CHOICES.map(({ value, label }) => ({ value, label }))}
            onChange={(event) => setChoice(event.target.value)}
          />
          <NativeSelect
            label={text.person}
            value={userId}
            data={[
              { value: '', label: text.everyone },
              ...(people.data?.people ?? []).map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={(event) => setUserId(event.target.value)}
          />
        </SimpleGrid>
        <Checkbox
          label={text.afterPrintOnly}
          checked={afterPrintOnly}
          onChange={(event) => setAfterPrintOnly(event.target.checked)}
        />
      </Stack>
      {entries?.length === 0 && (
        <Alert role="status" color="gray" title={text.empty}>
          {text.emptyDetail}
        </Alert>
      )}
      {entries && entries.length > 0 && (
        <AuditList entries={entries} showsBranch={!scope.branchId} utcOffsetMinutes={business.utcOffsetMinutes} />
      )}
      <Waiting query={trail} />
      {trail.hasNextPage && (
        <Button variant="default" loading={trail.isFetchingNextPage} onClick={() => trail.fetchNextPage()}>
          {reportsText.showMore}
        </Button>
      )}
    </Page>
  );
}
