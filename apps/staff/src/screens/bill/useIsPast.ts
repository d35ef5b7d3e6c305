import type { Bill } from '@garson/contract';
import { useToday } from '../../till/useToday';

/** Whether a bill closed on an earlier business day. Then it never reopens, and money goes back as a refund. */
export function useIsPast({ businessDate }: Bill): boolean {
  const today = useToday();
  return businessDate !== null && businessDate < today;
}
