import { Worker } from 'node:worker_threads';
import { type Credentials, type DatabaseSource, type Environment, reviveRefusal } from '@garson/backend';

export interface WorkerOptions {
  /** Where `worker.ts` was built to. */
  url: URL;
  source: DatabaseSource;
}

export interface Question {
  id: number;
  name: string;
  input: unknown;
  credentials: Credentials;
  now: number;
}

export type Answer = { id: number } & (
  | { json: string }
  | { refusal: unknown }
  | { fault: { message: string; stack?: string; code?: unknown } }
);

const IDLE_MS = 30_000;

/**
 * Runs reports and file reading in a worker, on a read-only connection, so that they hold up no order.
 * The worker starts when it is first needed and leaves when idle, to give its memory back.
 */
export class HeavyQueries {
  private readonly options: WorkerOptions;
  private readonly env: Environment;
  private readonly waiting = new Map<number, { resolve(json: string): void; reject(error: unknown): void }>();
  private worker: Worker | undefined;
  private idle: NodeJS.Timeout | undefined;
  private lastId = 0;

  constructor(options: WorkerOptions, env: Environment) {
    this.options = options;
    this.env = env;
  }

  /** Resolves with the result as JSON, so that the main thread need not even serialise it. */
  call(name: string, input: unknown, credentials: Credentials): Promise<string> {
    clearTimeout(this.idle);
    this.worker ??= this.start();
    const question: Question = { id: ++this.lastId, name, input, credentials, now: this.env.now() };
    this.worker.postMessage(question);
    return new Promise((resolve, reject) => this.waiting.set(question.id, { resolve, reject }));
  }

  async close(): Promise<void> {
    clearTimeout(this.idle);
    const { worker } = this;
    this.worker = undefined;
    await worker?.terminate();
  }

  private start(): Worker {
    const worker = new Worker(this.options.url, { workerData: this.options.source });
    worker.on('message', (answer: Answer) => this.settle(answer));
    worker.on('error', (error) => {
      this.worker = undefined;
      for (const { reject } of this.waiting.values()) reject(error);
      this.waiting.clear();
    });
    return worker;
  }

  private settle(answer: Answer): void {
    const caller = this.waiting.get(answer.id);
    this.waiting.delete(answer.id);
    if (this.waiting.size === 0) this.idle = setTimeout(() => this.close(), IDLE_MS).unref();

    if ('json' in answer) caller?.resolve(answer.json);
    else caller?.reject('refusal' in answer ? reviveRefusal(answer.refusal) : Object.assign(new Error(), answer.fault));
  }
}
