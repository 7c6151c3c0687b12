import type { Me } from '@padel/contract';
import { request, sessionToken } from '@/lib/http';
import { storage } from '@/lib/storage';
import { tokenStore } from '@/lib/token';
import { api, mutation, query } from './api';
import { useAppSelector } from './hooks';
import { listeners } from './listeners';
import type { AppState, AppThunk } from './reducer';
import { forgetQueries, restoreQueries } from './savedQueries';
import { meChanged, noSessionFound, signedIn, signedOut, type SessionEnd } from './sessionSlice';

export { meChanged, signedIn, signedOut };

const USER_KEY = 'user';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverConfig: query(build, 'GET /config'),
    me: query(build, 'GET /me', ['me', 'levels']),
    updateMe: mutation(build, 'PATCH /me', ['me']),
    claimUsername: mutation(build, 'PUT /me/username', ['me']),
  }),
});

export const { useServerConfigQuery, useMeQuery, useUpdateMeMutation, useClaimUsernameMutation } = sessionApi;

const { me, updateMe, claimUsername } = sessionApi.endpoints;

listeners.startListening({
  predicate: (action) => [me, updateMe, claimUsername].some((endpoint) => endpoint.matchFulfilled(action)),
  async effect(action, { dispatch, getState }) {
    const user = action.payload as Me;
    if (selectUser(getState())?.id !== user.id) return;
    dispatch(meChanged(user));
    // The older copy that stays is good enough to open the app with.
    await storage.write(USER_KEY, user).catch(() => undefined);
  },
});

/** The signed-in player, or null. */
export function selectUser({ session }: AppState): Me | null {
  return session.status === 'signedIn' ? session.user : null;
}

/** The player, on any screen behind the sign-in guard. */
export function useMe(): Me {
  const user = useAppSelector(({ session }) => session.user);
  if (!user) throw new Error('useMe() is for screens under (app); public screens use selectUser');
  return user;
}

const enter =
  (token: string, user: Me): AppThunk<Promise<void>> =>
  async (dispatch) => {
    sessionToken.set(token);
    await dispatch(restoreQueries(user.id));
    dispatch(signedIn(user));
  };

/** Opens the stored session without asking the server, so the app starts with no signal. */
export const resumeSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [token, user] = await Promise.all([tokenStore.read(), storage.read<Me>(USER_KEY)]).catch(() => []);
  if (token && user) await dispatch(enter(token, user));
  else dispatch(noSessionFound());
};

export const startSession =
  ({ token, user }: { token: string; user: Me }): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all([tokenStore.write(token), storage.write(USER_KEY, user)]);
    dispatch(api.util.resetApiState());
    await dispatch(enter(token, user));
  };

/** Forgets the token and the caches on this device. Queued points stay, for the player's next sign-in. */
export const endSession =
  (reason: SessionEnd): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const token = sessionToken.get();
    sessionToken.set(null);
    dispatch(signedOut(reason));
    await forgetQueries();
    // Another browser tab may have signed in since.
    if ((await tokenStore.read()) === token) await Promise.all([tokenStore.remove(), storage.remove(USER_KEY)]);
  };

/** Works offline too; the token then stays listed under Devices until it is revoked there. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = sessionToken.get();
  await dispatch(endSession('left'));
  if (token) await request('POST /auth/sign-out', undefined, { token }).catch(() => undefined);
};
