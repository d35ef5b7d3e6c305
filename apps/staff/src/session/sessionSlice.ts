import type { Profile } from '@garson/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  /** New with every token. */
  id: string;
  profile: Profile;
  branchId: string;
  /** The ids of everyone who has worked on this device since it was signed in. */
  crew: string[];
  locked: boolean;
}

interface SessionState {
  current: Session | null;
  /** Why the server signed this device out, for the sign-in screen to say. */
  endedBecause: string | null;
}

const initialState: SessionState = { current: null, endedBecause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed: (_, { payload }: PayloadAction<Session>) => ({ current: payload, endedBecause: null }),
    ended: (_, { payload }: PayloadAction<string | null>) => ({ current: null, endedBecause: payload }),
  },
});
