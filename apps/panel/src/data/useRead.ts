import type { Input, QueryName, Result } from '@garson/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useApi } from './api';

/** Asks once, and again after each command from this tab and on coming back to it. */
export function useRead<Name extends QueryName>(name: Name, input: Input<Name>): UseQueryResult<Result<Name>> {
  const api = useApi();
  return useQuery({ queryKey: [name, input], queryFn: () => api.call(name, input) });
}
