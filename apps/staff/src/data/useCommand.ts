import { createCommandIds } from '@garson/client';
import type { CommandName, Input, Result } from '@garson/contract';
import { useCallback, useState } from 'react';
import { useDevice } from '../device/deviceContext';

/** A `clientId` is given only by a caller that must keep it across a restart, as a payment does. */
export type CommandInput<Name extends CommandName> = Omit<Input<Name>, 'clientId'> & { clientId?: string };

export interface Command<Name extends CommandName> {
  /** Never rejects: resolves to `undefined` when the command failed, and `error` says why. */
  run(input: CommandInput<Name>): Promise<Result<Name> | undefined>;
  /** The same, for a caller that acts on the failure: rejects with the `Refusal` or `NoAnswerError`. */
  runOrThrow(input: CommandInput<Name>): Promise<Result<Name>>;
  pending: boolean;
  /** Its message is Turkish, and fit to show. */
  error: Error | undefined;
  reset(): void;
}

/** Running the same input again before it has an outcome, by a double tap or after a lost reply, takes effect once. */
export function useCommand<Name extends CommandName>(name: Name): Command<Name> {
  const { link, services } = useDevice();
  const [ids] = useState(() => createCommandIds(services.newId));
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<Error>();

  const runOrThrow = useCallback(
    async (input: CommandInput<Name>) => {
      setError(undefined);
      setRunning((count) => count + 1);
      try {
        // TypeScript cannot see that putting `clientId` back undoes the `Omit` while `Name` is still generic.
        const result = await ids.run(input, (clientId) => link.api.call(name, { clientId, ...input } as Input<Name>));
        link.refreshQueries();
        return result;
      } catch (failure) {
        if (failure instanceof Error) setError(failure);
        throw failure;
      } finally {
        setRunning((count) => count - 1);
      }
    },
    [ids, link, name],
  );
  const run = useCallback((input: CommandInput<Name>) => runOrThrow(input).catch(() => undefined), [runOrThrow]);
  const reset = useCallback(() => setError(undefined), []);

  return { run, runOrThrow, pending: running > 0, error, reset };
}
