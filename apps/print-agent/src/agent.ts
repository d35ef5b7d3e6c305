import { PRINT_LEASE_MS } from '@garson/domain';
import { Alarm, pause } from './alarm';
import { describeError } from './errors';
import { openJournal } from './journal';
import { connectPrintServer, type PrintWork, TokenRefusedError } from './print-server';
import { PrinterQueue, type QueueSurroundings } from './printer-queue';
import { DEFAULT_TIMINGS, type Timings } from './timings';

const PRUNE_EVERY_MS = 60 * 60 * 1000;

export interface PrintAgentOptions {
  serverUrl: string;
  token: string;
  /** Where the journal is kept. */
  dataDir: string;
  /** Stops the agent, once the jobs that are being written are through. */
  signal: AbortSignal;
  log: (message: string) => void;
  timings?: Partial<Timings>;
}

/** Keeps one queue for each address, since two of the panel's printers may be the same machine. */
function distribute(work: PrintWork, queues: Map<string, PrinterQueue>, around: QueueSurroundings): Promise<void>[] {
  const addresses = new Set(work.printers.map(({ address }) => address));
  for (const address of addresses) {
    const queue = queues.get(address) ?? new PrinterQueue(address, around);
    queues.set(address, queue);
    queue.offer(
      work.printers
        .flatMap((printer) => (printer.address === address && printer.job ? [printer.job] : []))
        .map(({ queuedAt, ...job }) => ({ ...job, waitingSince: performance.now() - (work.now - queuedAt) }))
        .sort((first, second) => first.waitingSince - second.waitingSince),
    );
  }
  return [...queues]
    .filter(([address]) => !addresses.has(address))
    .map(([address, queue]) => {
      queues.delete(address);
      return queue.stop();
    });
}

/** Prints until it is stopped, whatever happens to the server or the printers. Rejects if its token is refused. */
export async function runPrintAgent(options: PrintAgentOptions): Promise<void> {
  const { signal, log } = options;
  const timings = { ...DEFAULT_TIMINGS, ...options.timings };
  const journal = await openJournal(options.dataDir, PRINT_LEASE_MS);
  const server = connectPrintServer({ ...options, journalId: journal.id, timeoutMs: timings.requestTimeoutMs });
  // A printer's new state should not wait for the poll to end.
  const alarm = new Alarm();
  const around = { server, journal, timings, log, onStateChange: () => alarm.ring() };
  const queues = new Map<string, PrinterQueue>();
  const stopping: Promise<void>[] = [];
  signal.addEventListener('abort', () => alarm.ring());

  let work: PrintWork | null = null;
  let lastProblem: string | null = 'not connected yet';
  let nextPruneAt = 0;
  try {
    while (!signal.aborted) {
      const interrupted = alarm.signal;
      const states = (work?.printers ?? []).flatMap(({ id, address }) => {
        const state = queues.get(address)?.state;
        return state ? [{ printerId: id, state }] : [];
      });
      try {
        // After an outage the answer is wanted at once, even if nothing has changed.
        work = await server.poll(states, lastProblem === null ? work?.cursor : undefined, interrupted);
        if (lastProblem !== null) log(`Sunucuya bağlandı: ${options.serverUrl}`);
        lastProblem = null;
        stopping.push(...distribute(work, queues, around));
      } catch (error) {
        if (error instanceof TokenRefusedError) throw error;
        if (interrupted.aborted) continue;
        const problem = describeError(error);
        if (problem !== lastProblem) log(`Sunucuya ulaşılamıyor (${problem}); yeniden denenecek.`);
        lastProblem = problem;
        await pause(timings.retryPauseMs, signal);
      }
      if (performance.now() >= nextPruneAt) {
        nextPruneAt = performance.now() + PRUNE_EVERY_MS;
        journal.prune(Date.now()).catch((error: unknown) => log(`Eski kayıtlar silinemedi: ${describeError(error)}`));
      }
    }
  } finally {
    await Promise.all([...stopping, ...[...queues.values()].map((queue) => queue.stop())]);
  }
}
