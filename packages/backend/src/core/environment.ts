import { randomBytes } from 'node:crypto';
import type { BackupLog } from '@garson/domain';
import { v7 } from 'uuid';

/** Everything unpredictable that the backend uses, so that tests can supply it. */
export interface Environment {
  now(): number;
  /** Ids sort in the order that they were made, which keeps lines in order and index writes on few pages. */
  newId(): string;
  /** An unguessable, URL-safe secret. */
  newToken(): string;
  /** Where guests and devices reach the server, with no closing slash. Known only once it listens. */
  publicUrl(): string;
  /** Undefined where this process takes no backups. */
  backupLog(): BackupLog | undefined;
  scryptCost: { N: number; p: number };
  /** A fault in background work, which has no caller to report to. */
  onFault(error: unknown): void;
}

export function systemEnvironment(overrides: Partial<Environment> = {}): Environment {
  return {
    now: Date.now,
    newId: () => v7(),
    newToken: () => randomBytes(24).toString('base64url'),
    publicUrl: () => 'http://localhost',
    backupLog: () => undefined,
    // OWASP's setting for 16 MB of memory.
    scryptCost: { N: 2 ** 14, p: 5 },
    onFault: (error) => console.error(error),
    ...overrides,
  };
}
