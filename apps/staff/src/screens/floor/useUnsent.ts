import type { Floor } from '@garson/contract';
import { useDraftPlaces } from '../../cart/useCart';
import { useOutbox } from '../../outbox/useOutbox';
import { useSession } from '../../session/useSession';
import { type UnsentByPlace, unsentByPlace } from './slips';

export function useUnsent(floor: Floor): UnsentByPlace {
  const { branch } = useSession();
  const orders = useOutbox().orders.filter(({ branchId }) => branchId === branch.id);
  return unsentByPlace(floor, useDraftPlaces(), orders);
}
