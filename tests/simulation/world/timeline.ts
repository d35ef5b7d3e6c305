import { setImmediate as promisesSettled } from 'node:timers/promises';

interface Event {
  atMs: number;
  run(): unknown;
}

/** Virtual time. One event runs at a time, and all that it sets off has run before the next begins. */
export class Timeline {
  private elapsedMs = 0;
  private dateOffsetMs: number;
  /** The next one last. */
  private readonly events: Event[] = [];
  private failure: { error: unknown } | undefined;

  constructor(startsAt: number) {
    this.dateOffsetMs = startsAt;
  }

  /** What timers go by. */
  elapsed(): number {
    return this.elapsedMs;
  }

  /** The true date and time. */
  now(): number {
    return this.dateOffsetMs + this.elapsedMs;
  }

  /** Moves the date on and leaves the timers be, which spares a night its hours of idle heartbeats. */
  skipTo(date: number): void {
    this.dateOffsetMs += Math.max(0, date - this.now());
  }

  /** Returns the function that cancels it. */
  after(delayMs: number, run: () => void): () => void {
    return this.schedule(delayMs, () => void run());
  }

  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  /** Lets work on a real thread take exactly this long: when it is due, time waits for it. */
  takes<Value>(ms: number, work: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => this.schedule(ms, () => work.then(resolve, reject)));
  }

  /** Work that nobody waits for. If it fails, the night does. */
  start(work: Promise<unknown>): void {
    work.catch(this.fail);
  }

  fail = (error: unknown): void => {
    this.failure ??= { error };
  };

  /** Runs events until the story has ended. */
  async play<Value>(story: Promise<Value>): Promise<Value> {
    let ended = false;
    this.start(story.then(() => (ended = true)));
    for (;;) {
      await promisesSettled();
      if (this.failure) throw this.failure.error;
      if (ended) return story;
      const event = this.events.pop();
      if (!event) throw new Error('The night is waiting for something that will never happen');
      this.elapsedMs = event.atMs;
      await event.run();
    }
  }

  private schedule(delayMs: number, run: () => unknown): () => void {
    const event = { atMs: this.elapsedMs + Math.max(0, Math.round(delayMs)), run };
    this.events.splice(this.events.findLastIndex(({ atMs }) => atMs > event.atMs) + 1, 0, event);
    return () => {
      const index = this.events.indexOf(event);
      if (index >= 0) this.events.splice(index, 1);
    };
  }
}
