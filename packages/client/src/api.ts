import type { Api, AuthClient } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { postJson } from './http';
import { type Connection, LiveSocket } from './live-socket';
import type { Platform } from './platform';

export interface ApiOptions {
  /** The server's origin, such as `location.origin`, with no slash at the end. */
  baseUrl: string;
  platform: Platform;
  token?: string | undefined;
  /** The token is no longer good, as a call or the socket has found. Called once. */
  onSignedOut?(refusal: Refusal): void;
  /** How far the server's clock was ahead when last heard, for use until it is heard again. */
  clockOffsetMs?: number | undefined;
  onClockOffset?(offsetMs: number): void;
  /** For callers whose operations outlast the usual 15 seconds. */
  timeoutMs?: number;
}

export interface ConnectedApi extends Api {
  connection: Connection;
  /** The time by the server's clock, which ages and deadlines are measured on. */
  serverNow(): number;
  close(): void;
}

/** Less than this is the network's delay, not a clock being wrong, and following it would make ages jitter. */
const CLOCK_TOLERANCE_MS = 1_000;

/** The `Api` over HTTP and one WebSocket. It serves one token; make another when the token changes. */
export function createApi(options: ApiOptions): ConnectedApi {
  const { baseUrl, platform, token, timeoutMs } = options;
  let clockOffsetMs = options.clockOffsetMs ?? 0;
  let ended = false;

  function noticeRefusal(refusal: Refusal): void {
    if (refusal.code !== 'signedOut' && refusal.code !== 'inactiveUser') return;
    if (ended) return;
    ended = true;
    options.onSignedOut?.(refusal);
  }

  const socket = new LiveSocket({
    url: `${baseUrl.replace(/^http/, 'ws')}/live`,
    token,
    platform,
    onRefusal: noticeRefusal,
    onServerTime(now) {
      const offsetMs = now - platform.now();
      if (Math.abs(offsetMs - clockOffsetMs) < CLOCK_TOLERANCE_MS) return;
      clockOffsetMs = offsetMs;
      options.onClockOffset?.(offsetMs);
    },
  });

  return {
    connection: socket,
    serverNow: () => platform.now() + clockOffsetMs,
    watch: (query, input, watcher) => socket.watch({ query, input, watcher }),

    async call(name, input) {
      try {
        return await postJson(platform, { url: `${baseUrl}/api/${name}`, input, token, timeoutMs });
      } catch (error) {
        if (!(error instanceof Refusal)) socket.check();
        // Switching user refuses an inactive colleague, which says nothing about the caller's own token.
        else if (name !== 'session.switchUser' || error.code === 'signedOut') noticeRefusal(error);
        throw error;
      }
    },

    close() {
      ended = true;
      socket.close();
    },
  };
}

export function createAuthClient({ baseUrl, platform }: Pick<ApiOptions, 'baseUrl' | 'platform'>): AuthClient {
  return { signIn: (input) => postJson(platform, { url: `${baseUrl}/auth/login`, input }) };
}
