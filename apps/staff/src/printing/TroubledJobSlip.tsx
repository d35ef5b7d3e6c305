import { formatTime, PRINT_JOB_KIND_NAMES } from '@garson/domain';
import type { ReactElement } from 'react';
import { useCommand } from '../data/useCommand';
import { useCan } from '../session/useCan';
import { useSession } from '../session/useSession';
import { commonText } from '../text/common';
import { printingText as text } from '../text/printing';
import { Button, makeStyles, Stack, space, Text } from '../ui';
import type { TroubledJob } from './useTroubledJobs';

export function TroubledJobSlip({ job }: { job: TroubledJob }): ReactElement {
  const styles = useStyles();
  const { utcOffsetMinutes } = useSession().business;
  const serves = useCan('serve');
  const retry = useCommand('printJobs.retry');
  const dismiss = useCommand('printJobs.dismiss');
  const error = retry.error ?? dismiss.error;
  const failed = job.status === 'failed';

  const action = (label: string, kind: 'primary' | 'secondary', onPress: () => void): ReactElement => (
    <Button
      key={label}
      kind={kind}
      label={label}
      accessibilityLabel={text.of(label, job.title)}
      disabled={retry.pending || dismiss.pending}
      onPress={onPress}
    />
  );

  return (
    <Stack padded gap="xs" style={styles.slip}>
      <Text bold>{job.title}</Text>
      <Text variant="caption" tone="pencil">
        {[PRINT_JOB_KIND_NAMES[job.kind], job.printerName, formatTime(job.queuedAt, utcOffsetMinutes)].join(' · ')}
      </Text>
      <Text tone={failed ? 'danger' : 'waiting'}>{job.cause}</Text>
      {error && (
        <Text role="alert" variant="caption" tone="danger">
          {error.message}
        </Text>
      )}
      {serves && job.status !== 'printing' && (
        <Stack row wrap gap="sm" style={styles.actions}>
          {failed && action(commonText.retry, 'primary', () => retry.run({ jobId: job.id }))}
          {action(text.dismiss, 'secondary', () => dismiss.run({ jobIds: [job.id] }))}
          {job.standIns.map(({ id, name }) =>
            action(text.elsewhere(name), 'secondary', () => retry.run({ jobId: job.id, printerId: id })),
          )}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: { backgroundColor: colors.paper, borderBottomWidth: 1, borderColor: colors.rule },
  actions: { marginTop: space.sm },
}));
