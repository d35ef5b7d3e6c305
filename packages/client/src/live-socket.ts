import type { ClientMessage, ServerMessage, Watcher } from '@garson/contract';
import { patched, Refusal, type TextPatch } from '@garson/domain';
import type { Platform, Socket } from './platform';

/** The server speaks every three seconds, so this much silence is two missed heartbeats. */
const SILENCE_MS = 8_000;
const PING_ANSWER_MS = 2_500;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 4_000;

/** Whether our own server answers. Nothing else counts as being online. */
export interface Connection {
  /** True until a first attempt has failed, so that a page does not flash "offline" while it starts. */
  isOnline(): boolean;
  subscribe(listener: (online: boolean) => void): () => void;
  /** Finds out now: call it on returning from the background, or when the network has changed. */
  check(): void;
}

interface LiveSocketOptions {
  url: string;
  token: string | undefined;
  platform: Platform;
  onServerTime(now: number): void;
  onRefusal(refusal: Refusal): void;
}

interface Subscription {
  query: string;
  input: unknown;
  watcher: Watcher<unknown>;
}

/** One WebSocket for all live queries. It opens at the first of them, and subscribes again after every loss. */
export class LiveSocket implements Connection {
  private readonly options: LiveSocketOptions;
  private readonly subscriptions = new Map<string | number, Subscription>();
  /** The JSON of each subscription's last result on this socket, which the next patch applies to. */
  private readonly results = new Map<string | number, string>();
  private readonly listeners = new Set<(online: boolean) => void>();
  private phase: 'unused' | 'opening' | 'open' | 'probing' | 'resting' | 'closed' = 'unused';
  private socket: Socket | undefined;
  private cancelTimer: (() => void) | undefined;
  private online = true;
  private failures = 0;
  private lastId = 0;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  isOnline = (): boolean => this.online;

  subscribe = (listener: (online: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  check = (): void => {
    if (this.phase === 'resting') this.connect();
    else if (this.phase === 'open') {
      this.phase = 'probing';
      this.send({ type: 'ping' });
      this.setTimer(PING_ANSWER_MS, () => this.lose());
    }
  };

  watch(subscription: Subscription): () => void {
    const id = ++this.lastId;
    this.subscriptions.set(id, subscription);
    if (this.phase === 'unused') this.connect();
    this.ask(id, subscription);
    return () => {
      this.results.delete(id);
      if (this.subscriptions.delete(id)) this.send({ type: 'unsubscribe', id });
    };
  }

  close(): void {
    this.phase = 'closed';
    this.cancelTimer?.();
    this.dropSocket();
  }

  private connect(): void {
    const { platform, url } = this.options;
    this.phase = 'opening';
    this.setTimer(SILENCE_MS, () => this.lose());
    // A socket that was given up on may still report events, long after its successor has opened.
    const socket = platform.openSocket(url, {
      open: () => socket === this.socket && this.greet(),
      message: (text) => socket === this.socket && this.receive(JSON.parse(text)),
      close: () => socket === this.socket && this.lose(),
    });
    this.socket = socket;
  }

  private greet(): void {
    this.phase = 'open';
    if (this.options.token) this.send({ type: 'auth', token: this.options.token });
    for (const [id, subscription] of this.subscriptions) this.ask(id, subscription);
  }

  private ask(id: string | number, { query, input }: Subscription): void {
    this.send({ type: 'subscribe', id, query, input, patches: true });
  }

  private receive(message: ServerMessage): void {
    this.phase = 'open';
    this.failures = 0;
    this.setTimer(SILENCE_MS, () => this.lose());
    if (message.type === 'heartbeat') this.options.onServerTime(message.now);
    this.setOnline(true);
    if (message.type === 'result') this.subscriptions.get(message.id)?.watcher.next(message.data);
    if (message.type === 'patch') this.patch(message.id, message);
    if (message.type === 'error') this.refuse(message.id, new Refusal(message.code, message.message));
  }

  private patch(id: string | number, patch: TextPatch): void {
    const subscription = this.subscriptions.get(id);
    if (!subscription) return;
    const json = patched(this.results.get(id) ?? '', patch);
    this.results.set(id, json);
    subscription.watcher.next(JSON.parse(json));
  }

  private refuse(id: string | number | undefined, refusal: Refusal): void {
    this.options.onRefusal(refusal);
    if (id === undefined) return;
    const subscription = this.subscriptions.get(id);
    this.subscriptions.delete(id);
    subscription?.watcher.error?.(refusal);
  }

  private lose(): void {
    this.phase = 'resting';
    this.dropSocket();
    const restMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    // Spread out, so that a restarted server is not met by every device at the same instant.
    this.setTimer(restMs * (0.5 + this.options.platform.random() / 2), () => this.connect());
    this.setOnline(false);
  }

  private dropSocket(): void {
    const { socket } = this;
    this.socket = undefined;
    this.results.clear();
    socket?.close();
  }

  private send(message: ClientMessage): void {
    if (this.phase === 'open' || this.phase === 'probing') this.socket?.send(JSON.stringify(message));
  }

  private setTimer(delayMs: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.platform.after(delayMs, run);
  }

  private setOnline(online: boolean): void {
    if (online === this.online) return;
    this.online = online;
    for (const listener of this.listeners) listener(online);
  }
}
