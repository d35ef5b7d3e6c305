import type { Branch, Profile } from '@garson/contract';
import { createContext, useContext, useMemo } from 'react';
import type { Session } from './sessionSlice';

/** A context and not a selector, so that a screen which is about to close never reads an ended session. */
export const SessionContext = createContext<Session | null>(null);

export function useSessionState(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionGate');
  return session;
}

/** Who is signed in, and the branch that this device is working in. */
export function useSession(): Profile & { branch: Branch } {
  const { profile, branchId } = useSessionState();
  return useMemo(() => {
    const branch = profile.branches.find(({ id }) => id === branchId);
    if (!branch) throw new Error('The session is in a branch that its user does not have');
    return { ...profile, branch };
  }, [profile, branchId]);
}
