import type { Result } from '@garson/contract';
import type { Remote } from '../../data/remote';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';

export function useApprovals(): Remote<Result<'approvals.pending'>> {
  return useLive('approvals.pending', { branchId: useSession().branch.id });
}

export function useApprovalCount(): number {
  return useApprovals().data?.orders.length ?? 0;
}
