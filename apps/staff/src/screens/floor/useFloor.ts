import type { Floor } from '@garson/contract';
import type { Remote } from '../../data/remote';
import { useLive } from '../../data/useLive';
import { useCan } from '../../session/useCan';
import { useSession } from '../../session/useSession';

export function useFloor(): Remote<Floor> {
  const branchId = useSession().branch.id;
  return useLive('floor.list', useCan('serve') ? { branchId } : null);
}
