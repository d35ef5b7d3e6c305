import type { PrintJob } from '@garson/contract';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useRead } from '../../data/useRead';
import { printingText } from '../../text/printing';
import { Problem } from '../../ui/Problem';
import { Waiting } from '../../ui/Waiting';
import { Paper } from './Paper';

const text = printingText.jobs;

interface Props {
  job: PrintJob;
  onQueued(jobId: string): void;
}

export function JobPaper({ job, onQueued }: Props): ReactElement {
  const { id: jobId, status } = job;
  const paper = useRead('printJobs.paper', { jobId });
  const retry = useCommand('printJobs.retry');
  const dismiss = useCommand('printJobs.dismiss');
  const reprint = useCommand('printJobs.reprint');
  const error = retry.error ?? dismiss.error ?? reprint.error;
  if (job.kind === 'drawer') return <Text c="dimmed">{text.drawer}</Text>;

  const isUnprinted = status === 'queued' || status === 'failed';
  return (
    <Stack>
      <Waiting query={paper} />
      {paper.data && <Paper {...paper.data} />}
      <Problem error={error} />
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
