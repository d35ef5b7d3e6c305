import { type Input, operations, type Result } from '@garson/contract';
import type { Attempt } from './journal';

/** The server holds a poll for 20 s at most. */
const POLL_HOLD_MS = 20_000;

export type PrintWork = Result<'agent.poll'>;

export interface PrintServer {
  poll(states: Input<'agent.poll'>['states'], cursor: string | undefined, signal: AbortSignal): Promise<PrintWork>;
  /** The bytes to write, or null if the job is no longer this agent's to print. */
  claim(attempt: Attempt): Promise<Uint8Array | null>;
  report(attempt: Attempt, outcome: Input<'agent.report'>['outcome']): Promise<void>;
}

export class TokenRefusedError extends Error {
  constructor() {
    super("The server refused this print agent's token. Make a new one in the panel, under Yazıcılar.");
  }
}

interface Connection {
  serverUrl: string;
  token: string;
  journalId: string;
  timeoutMs: number;
}

export function connectPrintServer({ serverUrl, token, journalId, timeoutMs }: Connection): PrintServer {
  async function post<Name extends 'agent.poll' | 'agent.claim' | 'agent.report'>(
    name: Name,
    input: Input<Name>,
    limitMs: number,
    signal?: AbortSignal,
  ): Promise<unknown> {
    // Not AbortSignal.any: Node 20 may collect a timeout inside it before it fires.
    const request = new AbortController();
    const abort = () => request.abort(new Error('no answer'));
    const timer = setTimeout(abort, limitMs);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(`${serverUrl.replace(/\/+$/, '')}/api/${name}`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(input),
        signal: request.signal,
      });
      const body = await response.text();
      if (response.ok) return JSON.parse(body);
      // A 401 from a proxy or a Wi-Fi sign-in page is an outage like any other.
      if (response.status === 401 && body.includes('"signedOut"')) throw new TokenRefusedError();
      throw new Error(`HTTP ${response.status}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    async poll(states, cursor, signal) {
      const answer = await post('agent.poll', { journalId, states, cursor }, POLL_HOLD_MS + timeoutMs, signal);
      return operations['agent.poll'].result.parse(answer);
    },
    async claim({ jobId, attempt }) {
      const answer = await post('agent.claim', { journalId, jobId, attempt }, timeoutMs);
      const { payload } = operations['agent.claim'].result.parse(answer);
      return payload === null ? null : Buffer.from(payload, 'base64');
    },
    async report({ jobId, attempt }, outcome) {
      operations['agent.report'].result.parse(
        await post('agent.report', { journalId, jobId, attempt, outcome }, timeoutMs),
      );
    },
  };
}
