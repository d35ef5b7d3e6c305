import { printProgress } from '@garson/domain';
import { Grid } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useServerNow } from '../../data/api';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { printingText as text } from '../../text/printing';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { Agents } from './Agents';
import { JobList } from './JobList';
import { JobPaper } from './JobPaper';
import { Printers } from './Printers';

function BranchPrinting(): ReactElement {
  const { branch, business } = useSession();
  const setup = useLive('printers.list', { branchId: branch.id });
  const history = useLive('printJobs.list', { branchId: branch.id });
  const now = useServerNow(2000);
  const [chosenId, setChosenId] = useState<string>();

  if (!setup.data) return <Waiting query={setup} />;
  if (!history.data) return <Waiting query={history} />;

  const { agents, printers } = setup.data;
  const jobs = history.data.jobs.map((job) => ({ ...job, ...printProgress(job, now) }));
  const shown = jobs.find(({ id }) => id === chosenId) ?? jobs.find(({ kind }) => kind !== 'drawer');
  return (
    <>
      <Agents agents={agents} now={now} />
      <Printers agents={agents} printers={printers} now={now} onQueued={setChosenId} />
      {printers.length > 0 && (
        <Grid>
          <Grid.Col span={{ base: 12, md: shown ? 7 : 12 }}>
            <Sheet title={text.jobs.title}>
              <JobList
                jobs={jobs}
                printers={printers}
                shownId={shown?.id}
                now={now}
                utcOffsetMinutes={business.utcOffsetMinutes}
                onShow={setChosenId}
              />
            </Sheet>
          </Grid.Col>
          {shown && (
            <Grid.Col span={{ base: 12, md: 5 }} mt={{ md: 25 }}>
              <JobPaper key={shown.id} job={shown} onQueued={setChosenId} />
            </Grid.Col>
          )}
        </Grid>
      )}
    </>
  );
}

export function PrintingPage(): ReactElement {
  return (
    <Page title={text.title} intro={text.intro}>
      <BranchPrinting />
    </Page>
  );
}
