import { Backend, type Database, migrate, openSqlite, systemEnvironment } from '@garson/backend';
import { CHEAP_SCRYPT } from '@garson/backend/testing';
import type { Platform } from '@garson/client';
import { Refusal } from '@garson/domain';
import type { WebSocket } from 'ws';
import { UNAVAILABLE } from '../../../apps/server/src/errors';
import { HEARTBEAT_MS, LiveSocket } from '../../../apps/server/src/live-socket';
import type { ServerEnd } from './socket';
import type { World } from './world';

export type HttpRequest = Parameters<Platform['post']>[0];
export type HttpReply = Awaited<ReturnType<Platform['post']>>;

/** Is given each new process's backend, before it serves anyone. */
export type Probe = (backend: Backend) => void;

const CATCH_UP_MS = 2_000;
const SWEEP_MS = 10_000;
const PASSWORD_CHECK_MS = 150;

class DiskFault extends Error {}

const never = <Value>(): Promise<Value> => new Promise(() => undefined);

/** One run of the server program, from its start until it is killed. */
class ServerProcess {
  readonly backend: Backend;
  readonly sockets = new Map<ServerEnd, LiveSocket>();
  alive = true;
  private readonly world: World;

  constructor(world: World, database: Database, newId: () => string) {
    const { random, timeline } = world;
    this.world = world;
    this.backend = new Backend(
      this.mortal(database),
      systemEnvironment({
        now: () => timeline.now(),
        newId,
        newToken: () => random.uuid(),
        scryptCost: CHEAP_SCRYPT,
        onFault: this.noteFault,
      }),
    );
    // Hashing runs on a real thread, whose speed must not decide the order of events.
    const { secrets } = this.backend.core;
    const [hash, matches] = [secrets.hash.bind(secrets), secrets.matches.bind(secrets)];
    secrets.hash = (...given) => timeline.takes(PASSWORD_CHECK_MS, hash(...given));
    secrets.matches = (...given) => timeline.takes(PASSWORD_CHECK_MS, matches(...given));

    this.every(HEARTBEAT_MS, async () => {
      for (const socket of this.sockets.values()) socket.beat();
    });
    this.every(CATCH_UP_MS, () => this.backend.catchUp());
    this.every(SWEEP_MS, () => this.backend.sweep());
  }

  /** The only faults that the server may have are those that were dealt to it. */
  noteFault = (error: unknown): void => {
    if (!(error instanceof DiskFault)) this.world.timeline.fail(error);
  };

  private every(periodMs: number, work: () => Promise<void>): void {
    this.world.timeline.after(periodMs, () => {
      if (!this.alive) return;
      work().catch(this.noteFault);
      this.every(periodMs, work);
    });
  }

  /** The database as this process has it: a commit may fail, and a dead process gets no further. */
  private mortal(database: Database): Database {
    const { world } = this;
    return {
      ...database,
      read: (work) => (this.alive ? database.read(work) : never()),
      write: (work) => {
        if (!this.alive) return never();
        return database.write(async (db) => {
          const value = await work(db);
          if (world.random.chance(world.weather.diskFaults)) throw new DiskFault();
          return value;
        });
      },
    };
  }
}

/** The machine that the server runs on. Its database outlives the process. */
export class Server {
  readonly database = openSqlite(':memory:');
  private readonly world: World;
  private readonly probes: readonly Probe[];
  private process: ServerProcess | undefined;
  private lastId = 0;

  constructor(world: World, probes: readonly Probe[]) {
    this.world = world;
    this.probes = probes;
  }

  get isUp(): boolean {
    return this.process !== undefined;
  }

  get backend(): Backend {
    return this.running().backend;
  }

  async install(): Promise<void> {
    await migrate(this.database, 'real');
    this.start();
  }

  start(): void {
    if (this.process) return;
    this.process = new ServerProcess(this.world, this.database, () => `id${String(++this.lastId).padStart(6, '0')}`);
    for (const probe of this.probes) probe(this.process.backend);
  }

  /** When a process is killed its sockets are closed. After a power cut they only fall silent. */
  stop(how: 'kill' | 'powerCut'): void {
    const { process } = this;
    if (!process) return;
    this.process = undefined;
    process.alive = false;
    for (const end of process.sockets.keys()) how === 'kill' ? end.close() : end.terminate();
    process.backend.core.closing.abort();
  }

  async answer({ url, headers, body }: HttpRequest, address: string): Promise<HttpReply> {
    const process = this.running();
    const name = url.split('/api/')[1] ?? 'session.signIn';
    const token = headers.authorization?.replace('Bearer ', '');
    const reply = await process.backend.call(name, JSON.parse(body), { token, address }).then(
      (result) => ({ status: 200, body: JSON.stringify(result) }),
      (error: unknown) => {
        if (error instanceof Refusal) return { status: error.status, body: JSON.stringify(error) };
        process.noteFault(error);
        return { status: 503, body: JSON.stringify(UNAVAILABLE) };
      },
    );
    return process.alive ? reply : never();
  }

  accept(end: ServerEnd): void {
    const { sockets, backend } = this.running();
    // `ServerEnd` has as much of a WebSocket as the protocol uses.
    sockets.set(end, new LiveSocket(end as unknown as WebSocket, backend, () => undefined));
    end.on('close', () => sockets.delete(end));
  }

  private running(): ServerProcess {
    if (!this.process) throw new Error('The server is down');
    return this.process;
  }
}
