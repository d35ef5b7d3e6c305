import type { Result } from '@garson/contract';
import { MINUTE_MS } from '@garson/domain';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useApi } from '../../data/api';
import { backupsText as text } from '../../text/backups';

export type BackupStatus = Result<'backups.status'>;

const WHILE_PENDING_MS = 3000;

/** Backups are files and not rows, so no live query hears of them. */
export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const api = useApi();
  return useQuery({
    queryKey: ['backups.status'],
    queryFn: () => api.call('backups.status', {}),
    refetchInterval: ({ state }) => (state.data?.state === 'pending' ? WHILE_PENDING_MS : MINUTE_MS),
  });
}

/** What to do about it, if something is wrong. */
export function troubleWith({ state, failure }: BackupStatus): string | undefined {
  if (failure) return text.faults[failure.fault];
  return state === 'stale' ? text.stale : undefined;
}
