import type { Branch, Profile } from '@garson/contract';
import { createContext, useContext } from 'react';

export interface Session extends Profile {
  /** The branch that the panel is on. */
  branch: Branch;
  chooseBranch(branchId: string): void;
}

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs somebody to be signed in');
  return session;
}
