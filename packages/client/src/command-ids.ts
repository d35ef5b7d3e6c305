import { Refusal } from '@garson/domain';

export interface CommandIds {
  /** Sends a command under the right `clientId`: the last one if that input has no outcome yet, else a new one. */
  run<Result>(input: object, send: (clientId: string) => Promise<Result>): Promise<Result>;
}

/** Whether the command is settled by this failure. If not, it may have taken effect, or may yet. */
export function isFinalRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.isFinal;
}

/** For one form or button, so that a double tap, or a retry after a lost reply, takes effect once. */
export function createCommandIds(newId: () => string): CommandIds {
  let unsettled: { fingerprint: string; clientId: string } | undefined;

  return {
    async run(input, send) {
      // The same command with a manager's PIN added is still the same command.
      const fingerprint = JSON.stringify({ ...input, approval: undefined });
      const attempt = unsettled?.fingerprint === fingerprint ? unsettled : { fingerprint, clientId: newId() };
      unsettled = attempt;
      const settle = (): void => {
        if (unsettled === attempt) unsettled = undefined;
      };
      try {
        const result = await send(attempt.clientId);
        settle();
        return result;
      } catch (error) {
        if (isFinalRefusal(error)) settle();
        throw error;
      }
    },
  };
}
