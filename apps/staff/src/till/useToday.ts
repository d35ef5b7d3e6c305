import { businessDateOf, MINUTE_MS } from '@garson/domain';
import { useServerNow } from '../data/useServerNow';
import { useSession } from '../session/useSession';

/** The branch's business day, by the server's clock. */
export function useToday(): string {
  const { branch, business } = useSession();
  return businessDateOf(useServerNow(MINUTE_MS), business.utcOffsetMinutes, branch.dayStartMinutes);
}
