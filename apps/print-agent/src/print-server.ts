import { type Input, operations, type Result } from '@garson/contract';
import { PRINT_POLL_HOLD_MS } from '@garson/domain';
import type { Attempt } from './journal';

export type PrintWork = Result<'agent.poll'>;

export interface PrintServer {
  poll(states: Input<'agent.poll'>['states'], cursor: string | undefined, signal: AbortSignal): Promise<PrintWork>;
  /** The bytes to write, or null if the job is no longer this agent's to print. */
  claim(attempt: Attempt): Promise<Uint8Array | null>;
  report(attempt: Attempt, outcome: Input<'agent.report'>['outcome']): Promise<void>;
}

export class TokenRefusedError extends Error {
  constructor() {
    super('Sunucu yazdırma anahtarını kabul etmedi. Yönetim panelinde, Yazıcılar sayfasından yeni bir anahtar alın.');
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
    const abort = () => request.abort(new Error('yanıt yok'));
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
      const answer = await post('agent.poll', { journalId, states, cursor }, PRINT_POLL_HOLD_MS + timeoutMs, signal);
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
