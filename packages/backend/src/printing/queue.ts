import type { PaperLine } from '@garson/contract';
import { DAY_MS, type PrintJobKind, printJobLifetimeMs } from '@garson/domain';
import type { BranchReading, BranchWriting } from '../core/context';
import type { Core } from '../core/core';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import type { Row } from '../db/schema';
import { markedAsCopy, type PaperDocument } from './paper/document';
import { layOut } from './paper/layout';
import type { Letterhead } from './paper/parts';
import type { PrinterSetup } from './printers';

/** An unprinted job older than this belongs to another service, and is shown to nobody. */
export const UNPRINTED_FOR_MS = DAY_MS / 2;
const KEEP_JOBS_MS = 7 * DAY_MS;

export type Job = Row<'printJobs'>;

export interface NewJob {
  printer: PrinterSetup;
  kind: PrintJobKind;
  title: string;
  document: PaperDocument;
  billId?: string | null;
  visitId?: string | null;
  createdBy?: string | null;
  isCopy?: boolean;
}

type Waiting = Pick<Job, 'printerId' | 'status' | 'error' | 'journalId' | 'queuedAt' | 'deadlineAt' | 'settledAt'>;

/** A job at the back of a printer's queue. On a preview printer it is finished at once, so none ever waits there. */
export function waitingAt(printer: PrinterSetup, kind: PrintJobKind, now: number): Waiting {
  const isPreview = printer.agentId === null;
  return {
    printerId: printer.id,
    status: isPreview ? 'previewed' : 'queued',
    error: null,
    journalId: null,
    queuedAt: now,
    deadlineAt: now + printJobLifetimeMs(kind),
    settledAt: isPreview ? now : null,
  };
}

function rowOf({ branch, now }: BranchWriting, id: string, { printer, document, isCopy = false, ...job }: NewJob) {
  return {
    ...job,
    ...waitingAt(printer, job.kind, now),
    id,
    branchId: branch.id,
    document: JSON.stringify(document),
    isCopy,
    attempt: 1,
  };
}

export async function enqueue(context: BranchWriting, job: NewJob): Promise<{ jobId: string }> {
  const jobId = context.newId();
  await insertRows(context.db, 'printJobs', [rowOf(context, jobId, job)]);
  return { jobId };
}

export function enqueueAll(context: BranchWriting, jobs: NewJob[]): Promise<void> {
  return insertRows(
    context.db,
    'printJobs',
    jobs.map((job) => rowOf(context, context.newId(), job)),
  );
}

export async function findJob({ db, branch }: BranchReading, jobId: string): Promise<Job | undefined> {
  return db
    .selectFrom('printJobs')
    .selectAll()
    .where('id', '=', jobId)
    .where('branchId', '=', branch.id)
    .executeTakeFirst();
}

export async function readJob(context: BranchReading, jobId: string): Promise<Job> {
  return found(await findJob(context, jobId), 'Fiş');
}

export function letterheadOf({ business, branch, now, utcOffsetMinutes }: BranchReading): Letterhead {
  return { businessName: business.name, branchName: branch.name, now, utcOffsetMinutes };
}

/** A job is encoded when it is asked for and not when it is queued, which keeps that work out of an order's way. */
export async function render(job: Job, printer: PrinterSetup): Promise<{ lines: PaperLine[]; payload: string }> {
  const { encodeDrawerPulse, encodePaper } = await import('./paper/escpos');
  const lines = layOut(job.isCopy ? markedAsCopy(job.document) : job.document, printer);
  const bytes = job.kind === 'drawer' ? encodeDrawerPulse(printer) : encodePaper(lines, printer);
  return { lines, payload: Buffer.from(bytes).toString('base64') };
}

export async function forgetOldPrintJobs({ database, env }: Core): Promise<void> {
  await database.db
    .deleteFrom('printJobs')
    .where('queuedAt', '<', env.now() - KEEP_JOBS_MS)
    .execute();
}
