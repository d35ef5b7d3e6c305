import { PRINT_RETRY_FOR_MS } from '@garson/domain';

export const DEFAULT_TIMINGS = {
  connectTimeoutMs: 3_000,
  statusTimeoutMs: 500,
  /** Well inside the lease, so that the agent reports a jam before the server has to assume one. */
  sendTimeoutMs: 15_000,
  requestTimeoutMs: 10_000,
  idleCheckEveryMs: 10_000,
  retryPauseMs: 1_000,
  retryForMs: PRINT_RETRY_FOR_MS,
};

export type Timings = typeof DEFAULT_TIMINGS;
