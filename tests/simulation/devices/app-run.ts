import type { Platform } from '@garson/client';
import type { Link } from '../world/link';
import type { World } from '../world/world';

/** What the client sees of the world from an app's start until it is killed. After that, nothing reaches it. */
export class AppRun implements Platform {
  private readonly world: World;
  private readonly link: Link;
  private readonly clockErrorMs: number;
  private readonly sockets = new Set<{ close(): void }>();
  private alive = true;

  constructor(world: World, link: Link) {
    this.world = world;
    this.link = link;
    this.clockErrorMs = world.random.pick([0, 0, 90_000, -3_600_000]);
  }

  kill(): void {
    this.alive = false;
    for (const socket of this.sockets) socket.close();
  }

  now(): number {
    return this.world.timeline.now() + this.clockErrorMs;
  }

  random(): number {
    return this.world.random.fraction();
  }

  after(delayMs: number, run: () => void): () => void {
    return this.world.timeline.after(delayMs, this.ifAlive(run));
  }

  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  post: Platform['post'] = (request) =>
    new Promise((resolve, reject) => this.link.post(request).then(this.ifAlive(resolve), this.ifAlive(reject)));

  openSocket: Platform['openSocket'] = (_url, { open, message, close }) => {
    const socket = this.link.openSocket({
      open: this.ifAlive(open),
      message: this.ifAlive(message),
      close: this.ifAlive(close),
    });
    this.sockets.add(socket);
    return socket;
  };

  private ifAlive<Values extends unknown[]>(run: (...values: Values) => void): (...values: Values) => void {
    return (...values) => {
      if (this.alive) run(...values);
    };
  }
}
