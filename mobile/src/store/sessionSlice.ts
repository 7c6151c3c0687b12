import type { Me } from '@padel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `left`: the player signed out. `expired`: the server no longer takes this device's token. */
export type SessionEnd = 'left' | 'expired';

/** `user` outlasts a sign-out, so that screens on their way out still have one to draw. */
type Session = { status: 'loading' | 'anonymous' | 'signedIn' | SessionEnd; user: Me | null };

const initialState: Session = { status: 'loading', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    noSessionFound: (): Session => ({ status: 'anonymous', user: null }),
    signedIn: (_, { payload }: PayloadAction<Me>): Session => ({ status: 'signedIn', user: payload }),
    signedOut(session, { payload }: PayloadAction<SessionEnd>) {
      session.status = payload;
    },
    meChanged(session, { payload }: PayloadAction<Me>) {
      if (session.user?.id === payload.id) session.user = payload;
    },
  },
});

export const { noSessionFound, signedIn, signedOut, meChanged } = sessionSlice.actions;
