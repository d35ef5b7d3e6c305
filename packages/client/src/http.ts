import { isRefusalCode, Refusal, type RefusalCode } from '@garson/domain';
import { NoAnswerError } from './no-answer';
import type { Platform } from './platform';

const TIMEOUT_MS = 15_000;

export interface JsonRequest {
  url: string;
  input: unknown;
  token?: string | undefined;
  timeoutMs?: number | undefined;
}

/** A newer server may refuse with a code that this build has not heard of. Its status still says what to do. */
const CODE_BY_STATUS: Record<number, RefusalCode> = { 401: 'signedOut', 403: 'forbidden', 429: 'tooManyRequests' };

function readAnswer<Result>(status: number, body: string): Result {
  const answer = JSON.parse(body);
  if (status === 200) return answer;
  const { code, message, lineIndex } = answer;
  if (typeof code !== 'string' || typeof message !== 'string') throw new NoAnswerError('fault');
  if (status < 400 || status >= 500 || status === 408) throw new NoAnswerError('fault', message);
  throw new Refusal(isRefusalCode(code) ? code : (CODE_BY_STATUS[status] ?? 'invalidInput'), message, lineIndex);
}

/** Rejects with a `Refusal` or a `NoAnswerError`, and nothing else. */
export function postJson<Result>(platform: Platform, request: JsonRequest): Promise<Result> {
  const { url, input, token, timeoutMs = TIMEOUT_MS } = request;
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const aborter = new AbortController();

  return new Promise((resolve, reject) => {
    const cancelTimeout = platform.after(timeoutMs, () => {
      reject(new NoAnswerError('timeout'));
      aborter.abort();
    });
    platform
      .post({ url, headers, body: JSON.stringify(input), signal: aborter.signal })
      .then(
        ({ status, body }) => resolve(readAnswer(status, body)),
        () => reject(new NoAnswerError('network')),
      )
      // Anything but our own JSON came from a proxy or a Wi-Fi sign-in page, and says nothing about the command.
      .catch((error) =>
        reject(error instanceof Refusal || error instanceof NoAnswerError ? error : new NoAnswerError('fault')),
      )
      .finally(cancelTimeout);
  });
}
