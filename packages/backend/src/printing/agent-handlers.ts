import { PRINT_LEASE_MS, printJobLifetimeMs } from '@garson/domain';
import type { BranchReading, BranchWriting, Handlers } from '../core/context';
import { writeBranch } from '../core/lock';
import { nextJob, poll, readOpenJobs } from './agent-poll';
import { type PrinterSetup, printerSetups } from './printers';
import { findJob, type Job, render } from './queue';

/** Undefined if the job is another agent's, has been retried since, or is gone with its printer. */
async function findAttempt(
  context: BranchReading,
  agentId: string,
  { jobId, attempt }: { jobId: string; attempt: number },
): Promise<{ job: Job; printer: PrinterSetup } | undefined> {
  const job = await findJob(context, jobId);
  const printer = (await printerSetups(context)).find(({ id }) => id === job?.printerId);
  return job?.attempt === attempt && printer?.agentId === agentId ? { job, printer } : undefined;
}

async function save({ db }: BranchWriting, job: Job, changes: Partial<Omit<Job, 'document'>>): Promise<void> {
  await db.updateTable('printJobs').set(changes).where('id', '=', job.id).execute();
}

export const agentHandlers = {
  'agent.poll': poll,

  async 'agent.claim'({ core, branch, agentId }, input) {
    const { journalId } = input;
    const claimed = await writeBranch(core, branch.id, async (context) => {
      const { now } = context;
      const found = await findAttempt(context, agentId, input);
      if (!found) return undefined;
      const { job, printer } = found;
      if (nextJob(await readOpenJobs(context, now), printer.id, journalId, now)?.id !== job.id) return undefined;

      // An agent claims again only what its journal shows it never began, so a late one is known not to have printed.
      const isTooLate = now >= job.queuedAt + printJobLifetimeMs(job.kind);
      await save(
        context,
        job,
        isTooLate
          ? { status: 'failed', error: 'expired' }
          : { status: 'printing', journalId, deadlineAt: now + PRINT_LEASE_MS },
      );
      return isTooLate ? undefined : found;
    });
    return { payload: claimed ? (await render(claimed.job, claimed.printer)).payload : null };
  },

  async 'agent.report'({ core, branch, agentId }, input) {
    const { journalId, outcome } = input;
    await writeBranch(core, branch.id, async (context) => {
      const job = (await findAttempt(context, agentId, input))?.job;
      if (!job || job.status === 'printed') return;
      const isOwn = job.journalId === journalId;
      if (outcome === 'printed') {
        if (isOwn) await save(context, job, { status: 'printed', error: null, settledAt: context.now });
      } else if (job.status === 'queued' || (job.status === 'printing' && isOwn)) {
        await save(context, job, { status: 'failed', error: outcome });
      }
    });
    return {};
  },
} satisfies Partial<Handlers>;
