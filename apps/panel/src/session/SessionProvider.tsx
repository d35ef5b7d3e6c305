import { can } from '@garson/domain';
import { Button } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useLive } from '../data/useLive';
import { shellText as text } from '../text/shell';
import { Problem } from '../ui/Problem';
import { Slip } from '../ui/Slip';
import { Waiting } from '../ui/Waiting';
import { SessionContext } from './useSession';
import { useSignOut } from './useSignOut';

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const query = useLive('session.get', {});
  const signOut = useSignOut();
  const [branchId, chooseBranch] = useLocalStorage({
    key: 'panel.branchId',
    defaultValue: '',
    getInitialValueInEffect: false,
    sync: false,
  });
  const profile = query.data;
  if (!profile) return <Waiting query={query} />;

  const branch = profile.branches.find(({ id }) => id === branchId) ?? profile.branches[0];
  if (!branch || !can(profile.user.role, 'manage')) {
    return (
      <Slip title={text.title}>
        <Problem error={{ message: text.managersOnly }} />
        <Button onClick={signOut}>{text.signOut}</Button>
      </Slip>
    );
  }
  return <SessionContext value={{ ...profile, branch, chooseBranch }}>{children}</SessionContext>;
}
