import { useAppSelector } from '../device/store';
import { sessionText } from '../text/session';

/** Why signing out, or changing branch or server, has to wait. Nothing when the queue is empty. */
export function useQueueBlock(): string | undefined {
  const count = useAppSelector((state) => state.queue.length);
  return count > 0 ? sessionText.queueNotEmpty(count) : undefined;
}
