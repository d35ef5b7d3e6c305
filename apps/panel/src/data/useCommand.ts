import { createCommandIds, newUuid } from '@garson/client';
import type { CommandName, Input, Result } from '@garson/contract';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from './api';

type Fields<Name extends CommandName> = Omit<Input<Name>, 'clientId'>;

/** For one form or button. Pressing again after a lost answer reuses the `clientId`, so the command counts once. */
export function useCommand<Name extends CommandName>(name: Name): UseMutationResult<Result<Name>, Error, Fields<Name>> {
  const api = useApi();
  const queries = useQueryClient();
  const [ids] = useState(() => createCommandIds(newUuid));
  return useMutation({
    // TypeScript cannot see that a generic type is whole again once its omitted key is back.
    mutationFn: (input) => ids.run(input, (clientId) => api.call(name, { ...input, clientId } as Input<Name>)),
    onSuccess: () => void queries.invalidateQueries(),
  });
}
