import type { CommandName, Result } from '@garson/contract';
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
  return {
    pending,
    run: (input) =>
      runOrThrow(input).catch((error: Error) => {
        toast({ message: error.message, tone: 'danger' });
        return undefined;
      }),
  };
}
