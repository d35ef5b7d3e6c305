import { type Input, type Operation, type OperationName, operations, type Result } from '@garson/contract';
import { MINUTE_MS, Refusal } from '@garson/domain';
import { identify, identifyStaff } from './core/callers';
import type { Credentials } from './core/context';
import { Core } from './core/core';
import type { Environment } from './core/environment';
import { admit, isOperationName, parseInput, type Request, runOf } from './core/request';
import { runCommand } from './core/write-path';
import type { Database } from './db/database';
import { HANDLERS, LISTENERS, SWEEPS } from './features';
import type { Sink } from './live/feed';
import { LiveQueries } from './live/live-queries';

const SEEN_PRECISION_MS = 5 * MINUTE_MS;

/** The whole system behind one door, with no HTTP. The database must be migrated already. */
export class Backend {
  readonly core: Core;
  private readonly live: LiveQueries;

  constructor(database: Database, env: Environment) {
    this.core = new Core(database, env, LISTENERS);
    this.live = new LiveQueries(this.core);
  }

  /** Validates, authorises and runs any operation. Throws a `Refusal` to say no. */
  call<Name extends OperationName>(name: Name, input: Input<Name>, credentials: Credentials): Promise<Result<Name>>;
  call(name: string, input: unknown, credentials: Credentials): Promise<unknown>;
  async call(name: string, input: unknown, credentials: Credentials): Promise<unknown> {
    const { core } = this;
    const request = await this.request(name, input, credentials);
    switch (request.operation.kind) {
      case 'command':
        return runCommand(core, request);
      case 'query':
        return core.database.read(async (db) =>
          runOf(request)((await admit(core, db, request)).context, request.input),
        );
      case 'action': {
        const admitted =
          request.operation.access === 'public' ? undefined : await admit(core, core.database.db, request);
        return runOf(request)({ ...admitted?.context, core, credentials }, request.input);
      }
    }
  }

  /** Refuses a token that may not call the operation at all, whatever the input. */
  async screen(operation: Operation, credentials: Credentials): Promise<void> {
    await identify(this.core.database.db, operation, credentials, undefined);
  }

  /** Watches a live query. Resolves with the function that stops. */
  async subscribe(name: string, input: unknown, credentials: Credentials, sink: Sink): Promise<() => void> {
    return this.live.subscribe(await this.request(name, input, credentials), sink);
  }

  /** Checks the token of a device that has connected, and notes that the device was seen. */
  async greet(token: string): Promise<void> {
    const { db } = this.core.database;
    const { session } = (await identifyStaff(db, token)).identity;
    const now = this.core.env.now();
    if (now - session.lastSeenAt < SEEN_PRECISION_MS) return;
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: now })
      .where('id', '=', session.id)
      .execute()
      .catch(this.core.env.onFault);
  }

  /** Wakes live queries that missed a change. A server calls it every few seconds. */
  catchUp(): Promise<void> {
    return this.live.catchUp();
  }

  /** Does the work that falls due with time alone. A server calls it every few seconds. */
  async sweep(): Promise<void> {
    for (const sweep of SWEEPS) await sweep(this.core);
  }

  private async request(name: string, input: unknown, credentials: Credentials): Promise<Request> {
    if (!isOperationName(name)) throw new Refusal('notFound', 'Böyle bir işlem yok.');
    const operation: Operation = operations[name];
    return {
      name,
      operation,
      handler: HANDLERS[name],
      credentials,
      input: await parseInput(this.core, operation, input, credentials),
    };
  }
}
