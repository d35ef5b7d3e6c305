import type { Platform } from '@garson/client';
import type { HttpReply, HttpRequest, Server } from './server';
import { type ClientEvents, ServerEnd, Stream } from './socket';
import type { World } from './world';

const STALL_MS = 30_000;
/** TCP resends what is lost, so far fewer losses are the end of a connection than of a request. */
const SOCKET_LOSS_SHARE = 0.03;

/** The longest that anything can still be on its way. */
export const LONGEST_FLIGHT_MS = 2 * STALL_MS;

/** One device's Wi-Fi. */
export class Link {
  private readonly world: World;
  private readonly server: Server;
  private readonly address: string;
  private downUntilMs = 0;

  constructor(world: World, server: Server, address: string) {
    this.world = world;
    this.server = server;
    this.address = address;
  }

  cut(forMs: number): void {
    this.downUntilMs = this.world.timeline.elapsed() + forMs;
  }

  post(request: HttpRequest): Promise<HttpReply> {
    const { random, timeline, weather } = this.world;
    return new Promise((resolve, reject) => {
      const reset = (): void => reject(new Error('Connection reset'));
      const carry = (arrive: () => void): void => {
        if (this.outageMs() === 0 && !random.chance(this.world.weather.loss)) timeline.after(this.delayMs(), arrive);
        // Half of all losses are noticed. For the rest the sender waits until it times out.
        else if (random.chance(0.5)) timeline.after(this.delayMs(), reset);
      };
      const arrive = (): void => {
        if (!this.server.isUp) reset();
        else timeline.start(this.server.answer(request, this.address).then((reply) => carry(() => resolve(reply))));
      };
      carry(arrive);
      if (random.chance(weather.doubling)) timeline.after(random.int(0, STALL_MS), () => carry(arrive));
    });
  }

  openSocket(client: ClientEvents): ReturnType<Platform['openSocket']> {
    const { random, timeline } = this.world;
    const delayMs = (): number | 'lost' =>
      random.chance(this.world.weather.loss * SOCKET_LOSS_SHARE) ? 'lost' : this.outageMs() + this.delayMs(0.1);
    const [down, up] = [new Stream(timeline, delayMs), new Stream(timeline, delayMs)];
    const end = new ServerEnd(client, down, up);

    up.carry(() => {
      down.carry(this.server.isUp ? client.open : client.close);
      if (this.server.isUp) this.server.accept(end);
    });
    return {
      send: (text) => up.carry(() => end.receive('message', text)),
      close: () => up.carry(() => end.close()),
    };
  }

  private outageMs(): number {
    return Math.max(0, this.downUntilMs - this.world.timeline.elapsed());
  }

  private delayMs(stallShare = 1): number {
    const { random, weather } = this.world;
    return random.chance(weather.stalling * stallShare) ? random.int(0, STALL_MS) : random.waitMs(weather.latencyMs);
  }
}
