import type { PrintJob } from '@garson/contract';
import { cannotPrint, describePrintProgress, needsAttention, printProgress } from '@garson/domain';
import { useLive } from '../data/useLive';
import { useOnline } from '../data/useOnline';
import { useSession } from '../session/useSession';
import { type KnownPrinter, usePrinters } from './usePrinters';

export interface TroubledJob extends PrintJob {
  cause: string;
  /** Working printers that could take it, if its own cannot. */
  standIns: KnownPrinter[];
}

/** Jobs that have failed or are held up. Offline there is no telling, since a waiting job may have printed by now. */
export function useTroubledJobs(): TroubledJob[] | undefined {
  const { branch } = useSession();
  const online = useOnline();
  const { printers, now } = usePrinters();
  const drivesAny = printers?.some(({ agentId }) => agentId !== null) ?? false;
  const { data } = useLive('printJobs.unprinted', drivesAny ? { branchId: branch.id } : null);
  if (!online || !data || !printers) return undefined;

  const working = printers.filter(({ condition }) => condition !== 'preview' && !cannotPrint(condition));
  return data.jobs
    .filter((job) => needsAttention(job, now))
    .map((job) => {
      const progress = printProgress(job, now);
      const condition = printers.find(({ id }) => id === job.printerId)?.condition ?? 'offline';
      const standIns = cannotPrint(condition) && progress.status !== 'printing' ? working : [];
      return { ...job, ...progress, cause: describePrintProgress(progress, condition), standIns };
    });
}
