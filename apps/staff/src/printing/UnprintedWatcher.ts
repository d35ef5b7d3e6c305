import { PRINT_JOB_KIND_NAMES } from '@garson/domain';
import { useAlertOnNew } from '../alerts/useAlertOnNew';
import { useSession } from '../session/useSession';
import { printingText as text } from '../text/printing';
import { useTroubledJobs } from './useTroubledJobs';

/** Tells whoever sent a slip that it has not printed, whichever screen they are on. */
export function UnprintedWatcher(): null {
  const { user } = useSession();
  useAlertOnNew(
    useTroubledJobs()?.filter(({ createdBy }) => createdBy === user.id),
    (job) => ({ title: text.jobUnprinted(PRINT_JOB_KIND_NAMES[job.kind]), body: `${job.title} · ${job.cause}` }),
  );
  return null;
}
