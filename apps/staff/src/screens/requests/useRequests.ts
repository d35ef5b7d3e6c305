import type { Result } from '@garson/contract';
import type { Remote } from '../../data/remote';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';

export function useRequests(): Remote<Result<'requests.open'>> {
  return useLive('requests.open', { branchId: useSession().branch.id });
}

export function useRequestCount(): number {
  return useRequests().data?.requests.length ?? 0;
}
