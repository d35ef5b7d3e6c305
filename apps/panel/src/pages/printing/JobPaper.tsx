import type { Printer, PrintJob } from '@garson/contract';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { printingText } from '../../text/printing';
import { Waiting } from '../reports/Waiting';
import { Paper } from './Paper';
import { type Scope, useCommand } from './server';

const text = printingText.jobs;

interface Props {
  scope: Scope;
  job: PrintJob;
  printer: Printer | undefined;
  onQueued(jobId: string): void;
}

export function JobPaper({ scope, job, printer, onQueued }: Props): ReactElement {
  const { id: jobId, status } = job;
  const paper = useQuery({
    queryKey: ['printJobs.paper', jobId, job.isCopy, printer?.columns, printer?.codePage],
    queryFn: () => scope.api.call('printJobs.paper', { jobId }),
  });
  const retry = useCommand(scope, 'printJobs.retry');
  const dismiss = useCommand(scope, 'printJobs.dismiss');
  const reprint = useCommand(scope, 'printJobs.reprint');
  const error = retry.error ?? dismiss.error ?? reprint.error;
  if (job.kind === 'drawer') return <Text c="dimmed">{text.drawer}</Text>;

  const isUnprinted = status === 'queued' || status === 'failed';
  return (
    <Stack>
      <Waiting query={paper} />
      {paper.data && <Paper {...paper.data} />}
      {error && <Alert color="red">{error.message}</Alert>}
      <Group gap={8} justify="center">
        {status === 'failed' && (
          <Button loading={retry.isPending} onClick={() => retry.mutate({ jobId })}>
            {text.retry}
          </Button>
        )}
        {isUnprinted && (
          <Button variant="default" loading={dismiss.isPending} onClick={() => dismiss.mutate({ jobIds: [jobId] })}>
            {text.dismiss}
          </Button>
        )}
        {!isUnprinted && status !== 'printing' && (
          <Button
            variant="default"
            loading={reprint.isPending}
            onClick={() => reprint.mutate({ jobId }, { onSuccess: (copy) => onQueued(copy.jobId) })}
          >
            {text.reprint}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
