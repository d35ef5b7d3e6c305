import { NoAnswerError } from '@garson/client';
import type { Input, LiveQueryName, Result } from '@garson/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo, useState } from 'react';
import { useDevice } from '../device/deviceContext';
import { useAppSelector } from '../device/store';
import type { Snapshot } from './offlineCopy';
import type { Remote } from './remote';
import { serverData } from './serverData';
import { useOfflineCopy } from './useOfflineCopy';

/** Watches a query; `null` watches nothing. Offline it keeps its last result, and what an order is taken from comes from disk. */
export function useLive<Name extends LiveQueryName>(name: Name, input: Input<Name> | null): Remote<Result<Name>> {
  const { link } = useDevice();
  const [attempt, setAttempt] = useState(0);
  const { pushed } = serverData.useLiveQuery(input === null ? skipToken : { name, input, attempt }, {
    selectFromResult: ({ currentData }) => ({
      pushed: currentData?.updatedAt || currentData?.error ? (currentData as Snapshot<Result<Name>>) : undefined,
    }),
  });
  const copy = useOfflineCopy(name, pushed ? null : input);
  const lostAt = useAppSelector((state) => state.connection.lostAt);

  const refused = pushed?.error !== undefined;
  const refetch = useCallback(() => (refused ? setAttempt((count) => count + 1) : link.check()), [refused, link]);

  const asked = input !== null;
  return useMemo(() => {
    const { data, updatedAt, error } = pushed ?? copy ?? {};
    const waiting = asked && data === undefined && !error;
    return {
      data,
      error: waiting && lostAt !== null ? new NoAnswerError('network') : error,
      isLoading: waiting && lostAt === null,
      // No news is good news for as long as the socket lasts.
      updatedAt: pushed && lostAt !== null ? lostAt : updatedAt,
      refetch,
    };
  }, [pushed, copy, asked, lostAt, refetch]);
}
