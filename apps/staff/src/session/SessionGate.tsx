import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { dropEndedVisits } from '../data/offlineCopy';
import { useLive } from '../data/useLive';
import { useDevice } from '../device/deviceContext';
import { useAppSelector } from '../device/store';
import { UpdatePrompt } from '../device/UpdatePrompt';
import { ConnectLinkPrompt } from '../screens/sign-in/ConnectLinkPrompt';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { LockGate } from './LockGate';
import { underClaim } from './sessionSlice';
import { useCan } from './useCan';
import { SessionContext, useSession } from './useSession';

/** Shows its children only to someone who is signed in, afresh for each user and branch. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { current, claim } = useAppSelector((state) => state.session);
  const session = useMemo(() => (current && claim ? underClaim(current, claim) : current), [current, claim]);
  return (
    <>
      {session ? (
        <SessionContext key={`${session.id} ${session.branchId} ${session.claimId}`} value={session}>
          <ReadyForService />
          <LockGate>{children}</LockGate>
        </SessionContext>
      ) : (
        <SignInScreen />
      )}
      <ConnectLinkPrompt />
      <UpdatePrompt />
    </>
  );
}

/** Keeps the menu, the floor and the staff current whichever screen is open, so that they are there when the signal goes. */
function ReadyForService(): null {
  const { services, values } = useDevice();
  const branchId = useSession().branch.id;
  const floor = useLive('floor.list', useCan('serve') ? { branchId } : null).data;
  useLive('menu.get', { branchId });
  useLive('session.colleagues', { branchId });
  useEffect(() => floor && dropEndedVisits(floor, values), [floor, values]);
  // Without permission, alerts are shown inside the app.
  useEffect(() => void services.alerter.prepare().catch(() => undefined), [services]);
  return null;
}
