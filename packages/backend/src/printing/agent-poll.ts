import type { ParsedInput, Result } from '@garson/contract';
import { PRINT_POLL_HOLD_MS } from '@garson/domain';
import type { Agent, BranchReading, Outside } from '../core/context';
import { writeBranch } from '../core/lock';
import { hashToken } from '../core/secrets';
import type { Change } from '../db/database';
import { readPrinters } from './printers';
import { type Job, UNPRINTED_FOR_MS } from './queue';

/** A busy agent polls several times for each job, and a heartbeat is a synced write. */
const HEARTBEAT_EVERY_MS = 5_000;

type Context = BranchReading & Agent & Outside;
type Work = Omit<Result<'agent.poll'>, 'now'>;
type OpenJob = Pick<Job, 'id' | 'printerId' | 'status' | 'attempt' | 'journalId' | 'queuedAt' | 'deadlineAt'>;

export function readOpenJobs({ db, branch }: BranchReading, now: number): Promise<OpenJob[]> {
  return db
    .selectFrom('printJobs')
    .select(['id', 'printerId', 'status', 'attempt', 'journalId', 'queuedAt', 'deadlineAt'])
    .where('branchId', '=', branch.id)
    .where('settledAt', 'is', null)
    .where('queuedAt', '>', now - UNPRINTED_FOR_MS)
    .where((eb) => eb('status', '=', 'printing').or(eb('status', '=', 'queued').and('deadlineAt', '>', now)))
    .orderBy('queuedAt')
    .orderBy('id')
    .execute();
}

/** A printer is leased to one agent at a time. What that agent left unreported comes before anything new. */
export function nextJob(open: OpenJob[], printerId: string, journalId: string, now: number): OpenJob | undefined {
  const jobs = open.filter((job) => job.printerId === printerId);
  const claimed = jobs.filter(({ status }) => status === 'printing');
  if (claimed.some((job) => job.journalId !== journalId && job.deadlineAt > now)) return undefined;
  return claimed.find((job) => job.journalId === journalId) ?? jobs.find(({ status }) => status === 'queued');
}

async function noteHeartbeat(
  context: Context,
  states: ParsedInput<'agent.poll'>['states'],
): Promise<{ id: string; address: string }[]> {
  const { core, branch, agentId, lastSeenAt } = context;
  const printers = (await readPrinters(context)).filter((printer) => printer.agentId === agentId);
  const changed = states.filter(({ printerId, state }) =>
    printers.some((each) => each.id === printerId && each.state !== state),
  );
  if (changed.length > 0 || context.now - (lastSeenAt ?? 0) >= HEARTBEAT_EVERY_MS) {
    await writeBranch(core, branch.id, async ({ db, now }) => {
      await db.updateTable('printAgents').set({ lastSeenAt: now }).where('id', '=', agentId).execute();
      for (const { printerId, state } of changed)
        await db.updateTable('printers').set({ state }).where('id', '=', printerId).execute();
    });
  }
  return printers;
}

async function readWork(
  context: Context,
  printers: { id: string; address: string }[],
  journalId: string,
): Promise<Work> {
  const now = context.core.env.now();
  const open = await readOpenJobs(context, now);
  const offers = printers.map(({ id, address }) => {
    const job = nextJob(open, id, journalId, now);
    return { id, address, job: job ? { jobId: job.id, attempt: job.attempt, queuedAt: job.queuedAt } : null };
  });
  return { cursor: hashToken(JSON.stringify(offers)), printers: offers };
}

export async function poll(
  context: Context,
  { journalId, states, cursor }: ParsedInput<'agent.poll'>,
): Promise<Result<'agent.poll'>> {
  const { core, branch } = context;
  let isOver = core.closing.signal.aborted;
  let wake = (): void => {};
  const end = (): void => {
    isOver = true;
    wake();
  };
  // A change of set-up may have revoked the token, so it ends the poll and the agent must ask again.
  const onChange = ({ branchId, setup }: Change): void => {
    if (branchId === branch.id) (setup ? end : wake)();
  };
  const timer = setTimeout(end, PRINT_POLL_HOLD_MS);
  core.changes.on('change', onChange);
  core.closing.signal.addEventListener('abort', end);

  try {
    const printers = await noteHeartbeat(context, states);
    for (;;) {
      const woken = new Promise<void>((resolve) => {
        wake = resolve;
      });
      const work = await readWork(context, printers, journalId);
      if (work.cursor === cursor && !isOver) await woken;
      if (work.cursor !== cursor || isOver) return { ...work, now: core.env.now() };
    }
  } finally {
    clearTimeout(timer);
    core.changes.off('change', onChange);
    core.closing.signal.removeEventListener('abort', end);
  }
}
