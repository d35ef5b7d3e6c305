import { setTimeout as sleep } from 'node:timers/promises';

/** Waits, but no longer than the signal allows. */
export async function pause(ms: number, signal: AbortSignal): Promise<void> {
  await sleep(ms, undefined, { signal }).catch(() => {});
}

/** Cuts short whatever a loop is waiting for. Each ring is heard once; the next wait gets a fresh signal. */
export class Alarm {
  #controller = new AbortController();

  get signal(): AbortSignal {
    return this.#controller.signal;
  }

  ring(): void {
    const rung = this.#controller;
    this.#controller = new AbortController();
    rung.abort();
  }
}
