import type { ConnectedApi } from '@garson/client';
import type { Profile } from '@garson/contract';
import { printProgress } from '@garson/domain';
import { Alert, Center, Grid, Loader, Stack, Text, Title } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { printingText as text } from '../../text/printing';
import { Agents } from './Agents';
import { JobList } from './JobList';
import { JobPaper } from './JobPaper';
import { Printers } from './Printers';
import { type Scope, useBranchLive, useServerNow } from './server';

function BranchPrinting({ scope }: { scope: Scope }): ReactElement {
  const setup = useBranchLive(scope, 'printers.list');
  const history = useBranchLive(scope, 'printJobs.list');
  const now = useServerNow(scope);
  const [chosenId, setChosenId] = useState<string>();

  const error = setup.error ?? history.error;
  if (error) return <Alert color="red">{error.message}</Alert>;
  if (!setup.data || !history.data) {
    return (
      <Center p={48} role="status" aria-label={text.loading}>
        <Loader />
      </Center>
    );
  }

  const { agents, printers } = setup.data;
  const jobs = history.data.jobs.map((job) => ({ ...job, ...printProgress(job, now) }));
  const shown = jobs.find(({ id }) => id === chosenId) ?? jobs.find(({ kind }) => kind !== 'drawer');
  return (
    <>
      <Agents scope={scope} agents={agents} now={now} />
      <Printers scope={scope} agents={agents} printers={printers} now={now} onQueued={setChosenId} />
      {printers.length > 0 && (
        <Grid>
          <Grid.Col span={{ base: 12, md: shown ? 7 : 12 }}>
            <Sheet title={text.jobs.title}>
              <JobList
                jobs={jobs}
                printers={printers}
                shownId={shown?.id}
                now={now}
                utcOffsetMinutes={scope.utcOffsetMinutes}
                onShow={setChosenId}
              />
            </Sheet>
          </Grid.Col>
          {shown && (
            <Grid.Col span={{ base: 12, md: 5 }} mt={{ md: 25 }}>
              <JobPaper
                key={shown.id}
                scope={scope}
                job={shown}
                printer={printers.find(({ id }) => id === shown.printerId)}
                onQueued={setChosenId}
              />
            </Grid.Col>
          )}
        </Grid>
      )}
    </>
  );
}

export function PrintingPage({
  api,
  profile,
  branchId,
}: {
  api: ConnectedApi;
  profile: Profile;
  branchId: string;
}): ReactElement {
  return (
    <Stack gap="lg">
      <div>
        <Title order={1}>{text.title}</Title>
        <Text c="dimmed">{text.intro}</Text>
      </div>
      <BranchPrinting key={branchId} scope={{ api, branchId, utcOffsetMinutes: profile.business.utcOffsetMinutes }} />
    </Stack>
  );
}
