import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useOnline } from '../data/useOnline';
import { useDevice } from '../device/deviceContext';
import { TouchSensor } from '../device/TouchSensor';
import { LockScreen } from '../screens/lock/LockScreen';
import { useIdleTimer } from './useIdleTimer';
import { useSession, useSessionState } from './useSession';

/**
 * Only the server can check a PIN. So that a lost signal never stops orders being taken, the device does not lock
 * itself while offline, and a locked one can be used as its last user until the connection is back.
 */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { session } = useDevice();
  const { locked } = useSessionState();
  const { user, branch } = useSession();
  const online = useOnline();
  const [usedOffline, setUsedOffline] = useState(false);
  useEffect(() => {
    if (online) setUsedOffline(false);
  }, [online]);

  // A cook watches the display for long stretches without touching it.
  const idleMs = online && !locked && user.role !== 'kitchen' ? branch.idleLockSeconds * 1_000 : 0;
  const onTouch = useIdleTimer(idleMs, () => session.lock());

  if (locked && !usedOffline) return <LockScreen onContinueOffline={() => setUsedOffline(true)} />;
  return <TouchSensor onTouch={onTouch}>{children}</TouchSensor>;
}
