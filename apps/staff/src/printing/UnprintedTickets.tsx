import { isKitchenSlip } from '@garson/domain';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../data/useCommand';
import { printingText as text } from '../text/printing';
import { Banner, Button, Sheet } from '../ui';
import { TroubledJobSlip } from './TroubledJobSlip';
import { type TroubledJob, useTroubledJobs } from './useTroubledJobs';

function Notice({ jobs }: { jobs: TroubledJob[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const dismiss = useCommand('printJobs.dismiss');
  const dismissAll = (): unknown => dismiss.run({ jobIds: jobs.map(({ id }) => id) });
  const titles = [...new Set(jobs.map(({ title }) => title))];
  return (
    <>
      <Banner
        icon={Printer}
        title={text.ticketsUnprinted(jobs.length)}
        detail={titles.slice(0, 3).join(', ') + (titles.length > 3 ? '…' : '')}
        action={{ label: text.show, onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet
          title={text.unprinted}
          subtitle={text.unprintedHint}
          onClose={() => setOpen(false)}
          footer={
            jobs.length > 1 && (
              <Button kind="danger" label={text.dismissAll} busy={dismiss.pending} onPress={dismissAll} />
            )
          }
        >
          {dismiss.error && <Banner title={dismiss.error.message} />}
          {jobs.map((job) => (
            <TroubledJobSlip key={job.id} job={job} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Says that the kitchen has not got a slip: any table's, or one party's. Nothing at all while printing works. */
export function UnprintedTickets({ visitId }: { visitId?: string }): ReactElement | null {
  const jobs = useTroubledJobs()?.filter((job) => isKitchenSlip(job.kind) && (!visitId || job.visitId === visitId));
  return jobs?.length ? <Notice jobs={jobs} /> : null;
}
