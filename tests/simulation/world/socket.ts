import { EventEmitter } from 'node:events';
import type { Platform } from '@garson/client';
import type { Timeline } from './timeline';

export type ClientEvents = Parameters<Platform['openSocket']>[1];

/** One direction of a TCP connection. It may stall or go dead, but it never reorders, repeats or skips. */
export class Stream {
  private readonly timeline: Timeline;
  private readonly delayMs: () => number | 'lost';
  private lastArrivalMs = 0;
  private dead = false;

  constructor(timeline: Timeline, delayMs: () => number | 'lost') {
    this.timeline = timeline;
    this.delayMs = delayMs;
  }

  carry(arrive: () => void): void {
    const delayMs = this.delayMs();
    if (delayMs === 'lost') this.dead = true;
    if (delayMs === 'lost' || this.dead) return;
    const nowMs = this.timeline.elapsed();
    this.lastArrivalMs = Math.max(this.lastArrivalMs, nowMs + delayMs);
    this.timeline.after(this.lastArrivalMs - nowMs, arrive);
  }
}

/** A connection as the `ws` library presents it to the server. */
export class ServerEnd extends EventEmitter {
  readonly OPEN = 'open';
  readyState: 'open' | 'closed' = 'open';
  bufferedAmount = 0;
  private readonly client: ClientEvents;
  private readonly down: Stream;
  private readonly up: Stream;

  constructor(client: ClientEvents, down: Stream, up: Stream) {
    super();
    this.client = client;
    this.down = down;
    this.up = up;
  }

  receive(event: 'message' | 'pong', text: string): void {
    if (!this.closed) this.emit(event, text);
  }

  send(text: string, onSent?: () => void): void {
    if (this.closed) return;
    this.bufferedAmount += text.length;
    this.down.carry(() => {
      this.client.message(text);
      this.bufferedAmount -= text.length;
      onSent?.();
    });
  }

  ping(challenge: string): void {
    this.down.carry(() => this.up.carry(() => this.receive('pong', challenge)));
  }

  close(): void {
    if (!this.closed) this.down.carry(() => this.client.close());
    this.terminate();
  }

  /** The other end is not told. */
  terminate(): void {
    if (this.closed) return;
    this.readyState = 'closed';
    this.emit('close');
  }

  private get closed(): boolean {
    return this.readyState === 'closed';
  }
}
