import type { Printer, PrintJob } from '@garson/contract';
import {
  describePrintProgress,
  formatDateTime,
  needsAttention,
  PRINT_JOB_KIND_NAMES,
  printerCondition,
} from '@garson/domain';
import { Text, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { printingText } from '../../text/printing';
import classes from './printing.module.css';
import { StateWord } from './StateWord';

const text = printingText.jobs;

interface Props {
  jobs: PrintJob[];
  printers: Printer[];
  shownId: string | undefined;
  now: number;
  utcOffsetMinutes: number;
  onShow(jobId: string): void;
}

export function JobList({ jobs, printers, shownId, now, utcOffsetMinutes, onShow }: Props): ReactElement {
  if (jobs.length === 0) return <Text className={classes.row}>{text.none}</Text>;
  return (
    <div className={classes.jobs}>
      {jobs.map((job) => {
        const printer = printers.find(({ id }) => id === job.printerId);
        const progress = describePrintProgress(job, printer ? printerCondition(printer, now) : 'offline');
        const facts = [
          PRINT_JOB_KIND_NAMES[job.kind],
          job.isCopy && text.copy,
          job.printerName,
          formatDateTime(job.queuedAt, utcOffsetMinutes),
        ];
        return (
          <UnstyledButton
            key={job.id}
            className={classes.row}
            aria-current={job.id === shownId}
            onClick={() => onShow(job.id)}
          >
            <span className={classes.words}>
              <Text component="span" display="block" fw={600}>
                {job.title}
              </Text>
              <Text component="span" display="block" fz={13} c="dimmed">
                {facts.filter(Boolean).join(' · ')}
              </Text>
            </span>
            {job.status !== 'previewed' && <StateWord isBad={needsAttention(job, now)} word={progress} />}
          </UnstyledButton>
        );
      })}
    </div>
  );
}
