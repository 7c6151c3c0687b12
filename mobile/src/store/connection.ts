import { refusedToken, sessionToken } from '@/lib/http';
import { onForeground, onNetworkChange } from '@/lib/network';
import { reconnect, socket } from '@/lib/socket';
import { api, topicsChanged } from './api';
import type { AppThunk } from './reducer';
import { endSession } from './session';

const RETRY_MS = 5000;

const refetchAll = (): AppThunk<Promise<void>> => async (dispatch) => {
  // A reply that is under way may be older than what was missed.
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  dispatch(api.internalActions.onOnline());
};

/** Keeps the socket open while someone is signed in, and the cached queries in step with the server. */
export const followServer = (): AppThunk => (dispatch) => {
  const refresh = (): void => void dispatch(refetchAll());
  const wake = (): void => {
    if (sessionToken.get()) reconnect(socket);
  };

  sessionToken.subscribe((token) => {
    socket.disconnect();
    if (token) socket.connect();
  });
  refusedToken.subscribe((token) => {
    if (token === sessionToken.get()) void dispatch(endSession('expired'));
  });

  // Socket.IO gives up when the server itself turns it away. The refetch finds out whether the token is why.
  let retry: ReturnType<typeof setTimeout> | undefined;
  const retryIfTurnedAway = (): void => {
    if (socket.active || !sessionToken.get()) return;
    refresh();
    clearTimeout(retry);
    retry = setTimeout(wake, RETRY_MS);
  };

  socket.on('connect', refresh);
  socket.on('connect_error', retryIfTurnedAway);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && retryIfTurnedAway());
  socket.on('data:changed', ({ topics }) => dispatch(topicsChanged(topics)));

  onForeground(wake);
  onNetworkChange((online) => {
    if (!online) return;
    wake();
    refresh();
  });
};
