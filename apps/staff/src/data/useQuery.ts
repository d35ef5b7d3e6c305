import type { Input, QueryName, Result } from '@garson/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Snapshot } from './offlineCopy';
import type { Remote } from './remote';
import { serverData } from './serverData';
import { useOfflineCopy } from './useOfflineCopy';

/** Reads a query when the screen opens, after each command from this device, and on reconnecting or waking. `null` reads nothing. */
export function useQuery<Name extends QueryName>(name: Name, input: Input<Name> | null): Remote<Result<Name>> {
  const query = serverData.useReadOnceQuery(input === null ? skipToken : { name, input });
  const copy = useOfflineCopy(name, query.currentData ? null : input);
  const { data, updatedAt } = (query.currentData ?? copy ?? {}) as Snapshot<Result<Name>>;
  const error = !query.isFetching && query.error instanceof Error ? query.error : undefined;
  return {
    data,
    error,
    isLoading: input !== null && data === undefined && !error,
    updatedAt,
    refetch: () => void (input !== null && query.refetch()),
  };
}
