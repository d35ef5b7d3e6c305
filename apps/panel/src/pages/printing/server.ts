import { type ConnectedApi, createCommandIds, newUuid } from '@garson/client';
import type { CommandName, Input, LiveQueryName, Result } from '@garson/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';

export interface Scope {
  api: ConnectedApi;
  branchId: string;
  utcOffsetMinutes: number;
}

export function useBranchLive<Name extends LiveQueryName & ('printers.list' | 'printJobs.list' | 'menu.get')>(
  { api, branchId }: Scope,
  name: Name,
): { data?: Result<Name>; error?: Error } {
  const [state, setState] = useState<{ data?: Result<Name>; error?: Error }>({});
  useEffect(
    () =>
      api.watch(name, { branchId } as Input<Name>, {
        next: (data) => setState({ data }),
        error: (error) => setState({ error }),
      }),
    [api, name, branchId],
  );
  return state;
}

export function useCommand<Name extends CommandName>(
  { api }: Scope,
  name: Name,
): UseMutationResult<Result<Name>, Error, Omit<Input<Name>, 'clientId'>> {
  const [ids] = useState(() => createCommandIds(newUuid));
  return useMutation({
    mutationFn: (input) => ids.run(input, (clientId) => api.call(name, { ...input, clientId } as Input<Name>)),
  });
}

export function useServerNow({ api }: Scope): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 2000);
    return () => clearInterval(timer);
  }, []);
  return api.serverNow();
}
