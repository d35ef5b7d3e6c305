/** A failure that the person at the terminal can mend. Its message is the one line that they are shown. */
export class OperatorError extends Error {}

/** The code of a system, SQLite or PostgreSQL error, such as `EADDRINUSE`. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** Node reports a failure to reach any of a host's addresses as an error with a code and no message. */
export function causeOf(error: unknown): string {
  return (error instanceof Error && error.message) || (codeOf(error) ?? String(error));
}
