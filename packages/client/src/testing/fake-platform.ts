import type { ClientMessage, ServerMessage } from '@garson/contract';
import type { HttpRequest, Platform, SocketEvents } from '../platform';

interface FakeRequest extends HttpRequest {
  answer(status: number, body: unknown): Promise<void>;
  drop(): Promise<void>;
}

interface FakeSocket {
  url: string;
  events: SocketEvents;
  sent: ClientMessage[];
  closed: boolean;
  push(message: ServerMessage): void;
}

interface FakePlatform extends Platform {
  requests: FakeRequest[];
  sockets: FakeSocket[];
  advance(ms: number): Promise<void>;
}

/** Lets every promise that can settle do so. */
const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** A clock and a network that do nothing until a test tells them to. */
export function fakePlatform(): FakePlatform {
  let now = 0;
  const timers = new Set<{ at: number; run: () => void }>();
  const requests: FakeRequest[] = [];
  const sockets: FakeSocket[] = [];

  return {
    requests,
    sockets,
    now: () => now,
    random: () => 0.5,

    after(delayMs, run) {
      const timer = { at: now + delayMs, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    async advance(ms) {
      const until = now + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].sort((a, b) => a.at - b.at);
        if (!next || next.at > until) break;
        timers.delete(next);
        now = next.at;
        next.run();
      }
      now = until;
    },

    post: (request) =>
      new Promise((resolve, reject) => {
        requests.push({
          ...request,
          answer(status, body) {
            resolve({ status, body: typeof body === 'string' ? body : JSON.stringify(body) });
            return settle();
          },
          drop() {
            reject(new TypeError('Failed to fetch'));
            return settle();
          },
        });
      }),

    openSocket(url, events) {
      const push = (message: ServerMessage): void => events.message(JSON.stringify(message));
      const socket: FakeSocket = { url, events, sent: [], closed: false, push };
      sockets.push(socket);
      return {
        send: (text) => socket.sent.push(JSON.parse(text)),
        close() {
          socket.closed = true;
        },
      };
    },
  };
}
