import type { ReactElement, ReactNode } from 'react';
import { useDevice } from '../device/deviceContext';
import { TouchSensor } from '../device/TouchSensor';
import { LockScreen } from '../screens/lock/LockScreen';
import { idleLockMs } from './sessionSlice';
import { useIdleTimer } from './useIdleTimer';
import { useSessionState } from './useSession';

/** Shows its children while the device is unlocked, and locks it when it has lain idle. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { session } = useDevice();
  const current = useSessionState();
  const onTouch = useIdleTimer(current.locked ? 0 : idleLockMs(current), () => session.lock());
  return current.locked ? <LockScreen /> : <TouchSensor onTouch={onTouch}>{children}</TouchSensor>;
}
