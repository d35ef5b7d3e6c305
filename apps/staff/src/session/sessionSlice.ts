import type { Profile } from '@garson/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StaffAlert } from '../alerts/alerter';

export interface Session {
  /** New with every token. */
  id: string;
  profile: Profile;
  branchId: string;
  /** The ids of everyone who has worked on this device since it was signed in. */
  crew: string[];
  locked: boolean;
  /** The claims that the server has confirmed, for as long as orders taken under them are queued. */
  provenClaimIds?: string[];
  /** Set only in what `underClaim` gives the screens. Never stored. */
  claimId?: string;
}

/** Somebody opened the locked device while offline. Until the server has checked their PIN, it is only their word. */
export interface Claim {
  id: string;
  user: { id: string; name: string };
}

interface SessionState {
  current: Session | null;
  /** Why the server signed this device out, for the sign-in screen to say. */
  endedBecause: string | null;
  claim: Claim | null;
  /** Why the device has locked again, for the lock screen to say. */
  lockNotice: StaffAlert | null;
}

const initialState: SessionState = { current: null, endedBecause: null, claim: null, lockNotice: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Session>) => ({
      ...(payload.locked ? state : initialState),
      current: payload,
      endedBecause: null,
    }),
    ended: (_, { payload }: PayloadAction<string | null>) => ({ ...initialState, endedBecause: payload }),
    claimed: (state, { payload }: PayloadAction<Claim | null>) => ({ ...state, claim: payload, lockNotice: null }),
    claimRefused: (state, { payload }: PayloadAction<{ id: string; notice: StaffAlert }>) => ({
      ...state,
      claim: state.claim?.id === payload.id ? null : state.claim,
      lockNotice: payload.notice,
    }),
  },
});

/** Whoever they say they are, and whoever had the device before, they get a waiter's screens. */
export function underClaim(session: Session, { id, user }: Claim): Session {
  const waiter = { ...session.profile.user, ...user, username: '', role: 'waiter' as const, discountLimitPct: 0 };
  return { ...session, locked: false, claimId: id, profile: { ...session.profile, user: waiter } };
}

/** How long the device may lie untouched; 0 means for ever. A cook watches the display without touching it. */
export function idleLockMs({ profile, branchId }: Session): number {
  const seconds = profile.branches.find(({ id }) => id === branchId)?.idleLockSeconds ?? 0;
  return profile.user.role === 'kitchen' ? 0 : seconds * 1_000;
}
