import { Backend } from '@garson/backend';
import { localApi, type Restaurant } from '@garson/backend/testing';
import type { Platform } from '@garson/client';
import type { ServerMessage } from '@garson/contract';
import { Refusal } from '@garson/domain';

const HEARTBEAT_MS = 3_000;

export interface LocalNetwork extends Platform {
  /** `down` fails requests and sockets. `silent` swallows requests, and `deaf` delivers them but not their replies. */
  state: 'up' | 'down' | 'silent' | 'deaf';
  dropSockets(): void;
  /** A new backend on the same database, which remembers nothing else. */
  restartServer(): void;
  /** Moves the restaurant's clock, which is the only thing that runs the app's timers. */
  pass(ms: number): Promise<void>;
}

/** Carries the real client's requests and socket to the local `Api`. */
export function localNetwork(restaurant: Restaurant): LocalNetwork {
  const { clock } = restaurant;
  let { backend } = restaurant;
  const timers = new Set<{ at: number; run: () => void }>();
  const sockets = new Set<{ push(message: ServerMessage): void; drop(): void }>();
  const never = new Promise<never>(() => undefined);

  const network: LocalNetwork = {
    state: 'up',
    now: () => clock.now,
    random: () => 0,

    after(delayMs, run) {
      const timer = { at: clock.now + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async pass(ms) {
      for (let left = ms; left > 0; left -= HEARTBEAT_MS) {
        clock.advance(Math.min(left, HEARTBEAT_MS));
        for (const socket of sockets) socket.push({ type: 'heartbeat', now: clock.now });
        for (const timer of [...timers]) if (timer.at <= clock.now && timers.delete(timer)) timer.run();
        await Promise.resolve();
      }
    },

    async post({ url, headers, body }) {
      const { state } = network;
      if (state === 'down') throw new TypeError('Network request failed');
      if (state === 'silent') return never;
      const name = url.split('/api/')[1] ?? 'session.signIn';
      const reply = await localApi(backend, headers.authorization?.replace('Bearer ', ''))
        .call(name, JSON.parse(body))
        .then(
          (result) => ({ status: 200, body: JSON.stringify(result) }),
          (error) => {
            if (!(error instanceof Refusal)) backend.core.env.onFault(error);
            return { status: error.status ?? 500, body: JSON.stringify(error) };
          },
        );
      return state === 'deaf' ? never : reply;
    },

    openSocket(_url, events) {
      let api = localApi(backend);
      const stops = new Map<unknown, () => void>();
      const push = (message: ServerMessage): void => events.message(JSON.stringify(message));
      const close = (): void => {
        sockets.delete(socket);
        for (const stop of stops.values()) stop();
      };
      const drop = (): void => {
        close();
        events.close();
      };
      const socket = { push, drop };
      sockets.add(socket);
      void Promise.resolve().then(() => {
        if (network.state === 'down') return drop();
        events.open();
        push({ type: 'heartbeat', now: clock.now });
      });
      return {
        close,
        send(text) {
          const { type, token, id, query, input } = JSON.parse(text);
          if (type === 'auth') api = localApi(backend, token);
          if (type === 'ping') void Promise.resolve().then(() => push({ type: 'heartbeat', now: clock.now }));
          if (type === 'unsubscribe') stops.get(id)?.();
          if (type !== 'subscribe') return;
          const stop = api.watch(query, input, {
            next: (data) => push({ type: 'result', id, data }),
            error: ({ code, message }) => push({ type: 'error', id, code, message }),
          });
          stops.set(id, stop);
        },
      };
    },

    restartServer() {
      backend = new Backend(backend.core.database, backend.core.env);
      network.dropSockets();
    },

    dropSockets() {
      for (const socket of [...sockets]) socket.drop();
    },
  };
  return network;
}
