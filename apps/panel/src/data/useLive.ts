import type { Input, LiveQueryName, Result } from '@garson/contract';
import { useEffect, useReducer, useState } from 'react';
import { useApi } from './api';

export interface Live<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): void;
}

/** Follows a query's result, whoever changes it. */
export function useLive<Name extends LiveQueryName>(name: Name, input: Input<Name>): Live<Result<Name>> {
  const api = useApi();
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const key = JSON.stringify([name, input, attempt]);
  const [latest, setLatest] = useState<{ key: string; data?: Result<Name>; error?: Error }>();
  // `key` stands for the name and the input's content.
  useEffect(
    () =>
      api.watch(name, input, {
        next: (data) => setLatest({ key, data }),
        error: (error) => setLatest({ key, error }),
      }),
    [api, key],
  );
  const current = latest?.key === key ? latest : undefined;
  return { data: current?.data, error: current?.error ?? null, refetch };
}
