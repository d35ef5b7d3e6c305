import { randomUUID } from 'node:crypto';
import type { Backend } from '@garson/backend';
import { type ClientMessage, clientMessage, type ServerMessage } from '@garson/contract';
import { LIMITS, patchBetween, Refusal } from '@garson/domain';
import type { WebSocket } from 'ws';

export const HEARTBEAT_MS = 3000;
const MISSED_BEATS_ALLOWED = 5;
const BEATS_PER_SIGHTING = 20;
/** With this much unsent, a socket is slow: it gets only the latest result of each query. */
const SLOW_BYTES = 64 * 1024;

type SubscriptionId = string | number;

function parse(data: string): ClientMessage {
  try {
    return clientMessage.parse(JSON.parse(data));
  } catch {
    throw new Refusal('invalidInput', 'İleti okunamadı.');
  }
}

/** One device's connection to `/live`. */
export class LiveSocket {
  private readonly socket: WebSocket;
  private readonly backend: Backend;
  private readonly onSignedIn: (token: string) => void;
  private readonly subscriptions = new Map<SubscriptionId, () => void>();
  private readonly unsent = new Map<SubscriptionId, string>();
  /** The last result sent to each subscription that asked for patches. */
  private readonly sent = new Map<SubscriptionId, string>();
  private token: string | undefined;
  /** Messages are handled in order, so that a subscription may follow `auth` without waiting. */
  private queue = Promise.resolve();
  private beats = 0;
  private missedBeats = 0;
  private messagesThisBeat = 0;
  /** Only a device that reads what it is sent can echo this, so nothing piles up for one that does not. */
  private challenge = randomUUID();

  constructor(socket: WebSocket, backend: Backend, onSignedIn: (token: string) => void) {
    this.socket = socket;
    this.backend = backend;
    this.onSignedIn = onSignedIn;
    socket.on('pong', (echo) => {
      if (!this.allowMessage() || String(echo) !== this.challenge) return;
      this.missedBeats = 0;
      this.challenge = randomUUID();
    });
    socket.on('ping', () => this.allowMessage());
    socket.on('message', (data) => {
      if (this.allowMessage()) this.enqueue(() => this.receive(String(data)));
    });
    socket.on('close', () => this.enqueue(async () => this.unsubscribeAll()));
    this.sendHeartbeat();
  }

  beat(): void {
    this.messagesThisBeat = 0;
    if (++this.missedBeats > MISSED_BEATS_ALLOWED) {
      this.socket.terminate();
      return;
    }
    this.socket.ping(this.challenge);
    this.sendHeartbeat();
    // So that the panel does not show a device that has been connected all day as last seen in the morning.
    if (++this.beats % BEATS_PER_SIGHTING === 0) this.enqueue(() => this.noteSeen());
  }

  private async noteSeen(): Promise<void> {
    if (this.token === undefined) return;
    await this.backend.greet(this.token).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      this.refuse(error, undefined);
    });
  }

  private allowMessage(): boolean {
    if (++this.messagesThisBeat > LIMITS.socketMessagesPerHeartbeat) {
      this.socket.close(1008, 'tooManyRequests');
      // Left alone, the closing handshake would go on reading the flood.
      this.socket.terminate();
    }
    return this.isOpen;
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private enqueue(work: () => Promise<void>): void {
    this.queue = this.queue.then(work).catch((fault: unknown) => {
      // The device reconnects and subscribes again, which is all the recovery there is to do.
      this.backend.core.env.onFault(fault);
      this.socket.close(1011, 'unavailable');
    });
  }

  private async receive(data: string): Promise<void> {
    if (!this.isOpen) return;
    let message: ClientMessage | undefined;
    try {
      message = parse(data);
      await this.handle(message);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.refuse(error, message && 'id' in message ? message.id : undefined);
    }
  }

  private async handle(message: ClientMessage): Promise<void> {
    switch (message.type) {
      case 'ping':
        return this.sendHeartbeat();
      case 'auth':
        // What was watched under another token is no longer this device's to see.
        if (this.token !== undefined && this.token !== message.token) this.unsubscribeAll();
        this.token = message.token;
        await this.backend.greet(message.token);
        if (this.isOpen) this.onSignedIn(message.token);
        return;
      case 'unsubscribe':
        return this.unsubscribe(message.id);
      case 'subscribe':
        return this.subscribe(message);
    }
  }

  private async subscribe({ id, query, input, patches }: Extract<ClientMessage, { type: 'subscribe' }>): Promise<void> {
    this.unsubscribe(id);
    if (this.subscriptions.size >= LIMITS.subscriptionsPerSocket) {
      throw new Refusal('tooManyRequests', `Bir bağlantıda en çok ${LIMITS.subscriptionsPerSocket} sorgu izlenebilir.`);
    }
    const stop = await this.backend.subscribe(
      query,
      input,
      { token: this.token },
      {
        next: (json) => {
          this.unsent.set(id, json);
          this.flush();
        },
        error: (refusal) => {
          this.unsubscribe(id);
          this.refuse(refusal, id);
        },
      },
    );
    this.subscriptions.set(id, stop);
    if (patches) this.sent.set(id, '');
  }

  private unsubscribe(id: SubscriptionId): void {
    this.subscriptions.get(id)?.();
    this.subscriptions.delete(id);
    this.sent.delete(id);
    this.unsent.delete(id);
  }

  private unsubscribeAll(): void {
    for (const id of this.subscriptions.keys()) this.unsubscribe(id);
  }

  private flush(): void {
    for (const [id, json] of this.unsent) {
      if (this.socket.bufferedAmount > SLOW_BYTES) return;
      this.unsent.delete(id);
      this.sendResult(id, json);
    }
  }

  private sendResult(id: SubscriptionId, json: string): void {
    const before = this.sent.get(id);
    if (before === undefined) {
      this.write(`{"type":"result","id":${JSON.stringify(id)},"data":${json}}`);
    } else {
      this.sent.set(id, json);
      this.send({ type: 'patch', id, ...patchBetween(before, json) });
    }
  }

  private refuse({ code, message }: Refusal, id: SubscriptionId | undefined): void {
    this.send({ type: 'error', id, code, message });
  }

  private sendHeartbeat(): void {
    this.send({ type: 'heartbeat', now: this.backend.core.env.now() });
  }

  private send(message: ServerMessage): void {
    this.write(JSON.stringify(message));
  }

  private write(text: string): void {
    this.socket.send(text, () => this.flush());
  }
}
