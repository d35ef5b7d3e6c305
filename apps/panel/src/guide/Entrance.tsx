import { Alert, Text } from '@mantine/core';
import { useHash } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApi } from '../data/api';
import { SignIn } from '../session/SignIn';
import { claimText as text } from '../text/guide';
import { Slip } from '../ui/Slip';
import { Waiting } from '../ui/Waiting';
import { Claim } from './Claim';

/** What somebody who is signed out sees: the sign-in form or, on an empty install, the guide's first step. */
export function Entrance({ notice }: { notice: string | undefined }): ReactElement {
  const api = useApi();
  const [hash] = useHash({ getInitialValueInEffect: false });
  const setupToken = /^#([\w-]{1,100})/.exec(hash)?.[1] ?? '';
  const link = useQuery({
    queryKey: ['setup.check', setupToken],
    queryFn: () => api.call('setup.check', { setupToken }),
  });
  const state = link.data?.state;

  if (state === 'open') return <Claim setupToken={setupToken} onFailed={link.refetch} />;
  if (state === 'stale') {
    return (
      <Slip title={text.linkNeeded}>
        {setupToken && <Alert color="orange">{text.linkStale}</Alert>}
        <Text>{text.findLink}</Text>
      </Slip>
    );
  }
  if (setupToken && !state) return <Waiting query={link} />;
  return <SignIn notice={notice ?? (setupToken ? text.alreadyClaimed : undefined)} />;
}
