import type { CommandName, Result } from '@garson/contract';
import { useCallback } from 'react';
import { type CommandInput, useCommand } from '../../data/useCommand';
import { useToast } from '../../ui';

interface TableCommand<Name extends CommandName> {
  run: (input: CommandInput<Name>) => Promise<Result<Name> | undefined>;
  pending: boolean;
}

/** A command behind a single tap, with no form to show a failure in: a toast says it. */
export function useTableCommand<Name extends CommandName>(name: Name): TableCommand<Name> {
  const { runOrThrow, pending } = useCommand(name);
  const toast = useToast();
  const run = useCallback(
    (input: CommandInput<Name>) =>
      runOrThrow(input).catch((error: Error) => {
        toast({ message: error.message, tone: 'danger' });
        return undefined;
      }),
    [runOrThrow, toast],
  );
  return { run, pending };
}
