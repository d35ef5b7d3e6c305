import {
  describePrintFailure,
  isPrinterFault,
  PRINTER_CONDITION_NAMES,
  type PrinterState,
  type PrintFailure,
} from '@garson/domain';
import { Alarm, pause } from './alarm';
import { describeError } from './errors';
import type { Attempt, Journal } from './journal';
import type { PrintServer } from './print-server';
import { BadAddressError, type PrinterLink } from './printer/link';
import { openPrinter } from './printer/open';
import { readState } from './printer/status';
import type { Timings } from './timings';

export interface OfferedJob extends Attempt {
  /** When the job was queued, on this process's own clock. */
  waitingSince: number;
}

export interface QueueSurroundings {
  server: PrintServer;
  journal: Journal;
  timings: Timings;
  log: (message: string) => void;
  onStateChange: () => void;
}

/** Serves one printer, one job at a time. Each printer has its own, so a jammed one holds up no other. */
export class PrinterQueue {
  readonly #address: string;
  readonly #around: QueueSurroundings;
  readonly #alarm = new Alarm();
  readonly #running: Promise<void>;
  #jobs: OfferedJob[] = [];
  #state: PrinterState | null = null;
  #faultSince: number | null = null;
  #isStopped = false;

  constructor(address: string, around: QueueSurroundings) {
    this.#address = address;
    this.#around = around;
    this.#running = this.#run();
  }

  /** Null until the printer has been tried. */
  get state(): PrinterState | null {
    return this.#state;
  }

  offer(jobs: OfferedJob[]): void {
    this.#jobs = jobs;
    if (jobs.length > 0) this.#alarm.ring();
  }

  /** Lets a job that is being written finish first. */
  stop(): Promise<void> {
    this.#isStopped = true;
    this.#alarm.ring();
    return this.#running;
  }

  async #run(): Promise<void> {
    const { timings, log } = this.#around;
    let nextCheckAt = 0;
    let lastProblem: string | null = null;
    while (!this.#isStopped) {
      const { signal } = this.#alarm;
      const [job] = this.#jobs;
      try {
        if (job) {
          if (await this.#advance(job)) this.#drop(job);
          else await pause(timings.retryPauseMs, signal);
        } else if (performance.now() >= nextCheckAt) {
          await (await this.#connect({ askStatus: true }))?.close();
          nextCheckAt = performance.now() + timings.idleCheckEveryMs;
        } else {
          await pause(nextCheckAt - performance.now(), signal);
        }
        lastProblem = null;
      } catch (error) {
        const problem = describeError(error);
        if (problem !== lastProblem) log(`${this.#address}: ${problem}`);
        lastProblem = problem;
        await pause(timings.retryPauseMs, signal);
      }
    }
  }

  #drop({ jobId, attempt }: Attempt): void {
    this.#jobs = this.#jobs.filter((job) => job.jobId !== jobId || job.attempt !== attempt);
  }

  /** Takes a job as far as it can go now. True once there is nothing more to do for it. */
  async #advance(job: OfferedJob): Promise<boolean> {
    const { journal, timings } = this.#around;
    const note = await journal.read(job);
    if (note === 'writing') return false;
    if (note !== 'none') return this.#report(job, note === 'printed' ? 'printed' : 'mayHavePrinted');

    // Waiting out a printer that never answers would slow every ticket; the idle check goes on asking it.
    const link = await this.#connect({ askStatus: this.#state !== 'unknown' });
    if (link) return this.#print(job, link).finally(() => link.close());

    const fault = this.#state;
    const triedForMs = performance.now() - Math.max(job.waitingSince, this.#faultSince ?? 0);
    if (fault === null || !isPrinterFault(fault)) return false;
    return fault === 'badAddress' || triedForMs >= timings.retryForMs ? this.#report(job, fault) : false;
  }

  async #print(job: Attempt, link: PrinterLink): Promise<boolean> {
    const { server, journal, timings, log } = this.#around;
    const payload = await server.claim(job);
    if (payload === null) return true;
    if (!link.isOpen()) {
      this.#setState('unreachable');
      return false;
    }

    try {
      if (!(await journal.begin(job))) return false;
    } catch (error) {
      log(`Kayıt diske yazılamadı: ${describeError(error)}`);
      return this.#report(job, 'agentError');
    }
    try {
      await link.send(payload, timings.sendTimeoutMs);
      await journal.markPrinted(job);
    } catch (error) {
      log(`${this.#address}: ${describeError(error)}`);
      return this.#report(job, 'mayHavePrinted');
    }
    return this.#report(job, 'printed');
  }

  async #report(job: Attempt, outcome: 'printed' | PrintFailure): Promise<true> {
    await this.#around.server.report(job, outcome);
    if (outcome !== 'printed')
      this.#around.log(`${this.#address}: ${describePrintFailure(outcome)} (fiş ${job.jobId})`);
    return true;
  }

  /** A link to the printer if it can print now. Either way, its state is brought up to date. */
  async #connect({ askStatus }: { askStatus: boolean }): Promise<PrinterLink | null> {
    const { connectTimeoutMs, statusTimeoutMs } = this.#around.timings;
    let link: PrinterLink;
    try {
      link = await openPrinter(this.#address, connectTimeoutMs);
    } catch (error) {
      this.#setState(error instanceof BadAddressError ? 'badAddress' : 'unreachable', describeError(error));
      return null;
    }
    const answered = askStatus ? await readState(link, statusTimeoutMs) : 'unknown';
    const state = link.isOpen() ? answered : 'unreachable';
    this.#setState(state);
    if (!isPrinterFault(state)) return link;
    await link.close();
    return null;
  }

  #setState(state: PrinterState, detail?: string): void {
    if (state === this.#state) return;
    this.#state = state;
    this.#faultSince = isPrinterFault(state) ? (this.#faultSince ?? performance.now()) : null;
    this.#around.log(`${this.#address}: ${PRINTER_CONDITION_NAMES[state]}${detail ? ` (${detail})` : ''}`);
    this.#around.onStateChange();
  }
}
