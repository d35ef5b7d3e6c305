import type { PrintJob } from '@garson/contract';
import { can, printProgress, Refusal } from '@garson/domain';
import type { BranchReading, Handlers } from '../core/context';
import { findPrinter, printerSetups } from './printers';
import { enqueue, type Job, readJob, render, UNPRINTED_FOR_MS, waitingAt } from './queue';

const LISTED = 100;

async function listJobs(context: BranchReading, which: 'all' | 'unprinted'): Promise<PrintJob[]> {
  const { db, branch, now } = context;
  if ((await printerSetups(context)).length === 0) return [];
  let query = db
    .selectFrom('printJobs')
    .innerJoin('printers', 'printers.id', 'printJobs.printerId')
    .select(['printJobs.id', 'printerId', 'printers.name as printerName', 'kind', 'title', 'visitId', 'createdBy'])
    .select(['status', 'error', 'isCopy', 'queuedAt', 'deadlineAt'])
    .where('printJobs.branchId', '=', branch.id);
  if (which === 'unprinted') {
    // A drawer that stayed shut has been opened with its key by now.
    query = query
      .where('settledAt', 'is', null)
      .where('queuedAt', '>', now - UNPRINTED_FOR_MS)
      .where('kind', '!=', 'drawer');
  }
  const jobs = await query.orderBy('queuedAt', 'desc').orderBy('printJobs.id', 'desc').limit(LISTED).execute();
  return jobs.map((job) => ({ ...job, ...printProgress(job, now) }));
}

function assertIsPaper({ kind }: Job): void {
  if (kind === 'drawer') throw new Refusal('printJobSettled', 'Çekmece yalnız nakit ödeme alınırken açılır.');
}

export const jobHandlers = {
  'printJobs.list': async (context) => ({ jobs: await listJobs(context, 'all') }),

  'printJobs.unprinted': async (context) => ({ jobs: (await listJobs(context, 'unprinted')).reverse() }),

  async 'printJobs.paper'(context, { jobId }) {
    const job = await readJob(context, jobId);
    const printer = await findPrinter(context, job.printerId);
    return { columns: printer.columns, ...(await render(job, printer)) };
  },

  async 'printJobs.retry'(context, { jobId, printerId }) {
    const job = await readJob(context, jobId);
    assertIsPaper(job);
    if (
      (job.kind === 'day' || job.kind === 'shift') &&
      !can(context.user.role, job.kind === 'day' ? 'manage' : 'till')
    ) {
      throw new Refusal('forbidden', 'Bu özeti yazdırma yetkiniz yok.');
    }
    const printer = await findPrinter(context, printerId ?? job.printerId);
    const { status, error } = printProgress(job, context.now);
    // Of two people who tap Retry on one ticket, the second must not print it again.
    if (status !== 'failed' && !(status === 'queued' && printer.id !== job.printerId)) {
      throw new Refusal('printJobSettled', 'Bu fiş zaten sırada ya da onunla ilgilenildi.');
    }
    await context.db
      .updateTable('printJobs')
      .set({
        ...waitingAt(printer, job.kind, context.now),
        attempt: job.attempt + 1,
        isCopy: job.isCopy || error === 'mayHavePrinted',
      })
      .where('id', '=', jobId)
      .execute();
    return { jobId };
  },

  async 'printJobs.dismiss'(context, { jobIds }) {
    const { db, now } = context;
    for (const jobId of jobIds) {
      const { status, error } = printProgress(await readJob(context, jobId), now);
      if (status !== 'queued' && status !== 'failed') continue;
      await db
        .updateTable('printJobs')
        .set({ status: 'dismissed', error, settledAt: now })
        .where('id', '=', jobId)
        .execute();
    }
    return {};
  },

  async 'printJobs.reprint'(context, { jobId }) {
    const job = await readJob(context, jobId);
    assertIsPaper(job);
    if (job.settledAt === null) throw new Refusal('printJobSettled', 'Bu fiş henüz yazdırılmadı.');
    const { kind, title, document, billId, visitId } = job;
    const printer = await findPrinter(context, job.printerId);
    return enqueue(context, {
      printer,
      kind,
      title,
      document,
      billId,
      visitId,
      createdBy: context.user.id,
      isCopy: true,
    });
  },
} satisfies Partial<Handlers>;
