import type { Match, ScoreUpdate } from '@padel/contract';
import { useEffect, useState } from 'react';
import { isUnreachable, sessionToken } from '@/lib/http';
import { openSocket } from '@/lib/socket';
import { friendsApi } from './friends';
import { useOnline } from './hooks';

const POLL_MS = { following: 60_000, dropped: 5000 };

/** The matches that friends are playing, with scores that follow each point while `watching`. */
export function useFriendsPlaying(watching: boolean): Match[] {
  const online = useOnline();
  const [updates, setUpdates] = useState<Record<string, ScoreUpdate>>({});
  const [dropped, setDropped] = useState(false);
  const { data, error, refetch } = friendsApi.useFriendsPlayingQuery(undefined, {
    pollingInterval: watching ? POLL_MS[dropped ? 'dropped' : 'following'] : 0,
  });
  // A saved list may be hours old, and must not pass for live.
  const matches = online && !isUnreachable(error) ? (data?.items ?? []) : [];
  const followed = watching ? matches.map(({ id }) => id).join() : '';

  // A connection of its own: leaving a room on the shared one would take it from the screen that opens next.
  useEffect(() => {
    const token = sessionToken.get();
    if (!followed || !token) return;
    const socket = openSocket({ token });
    socket.on('connect', () => {
      setDropped(false);
      void Promise.allSettled(followed.split(',').map((matchId) => socket.emitWithAck('match:join', { matchId, glancing: true }))).then(
        () => void (socket.connected && refetch()),
      );
    });
    socket.on('connect_error', () => setDropped(true));
    socket.on('match:gone', () => void refetch());
    socket.on('score:update', (update) =>
      setUpdates((known) => (update.version > (known[update.matchId]?.version ?? 0) ? { ...known, [update.matchId]: update } : known)),
    );
    return () => void socket.close();
  }, [followed, refetch]);

  return matches
    .map((match) => {
      const update = updates[match.id];
      return update && update.version > match.version ? { ...match, state: update.state, score: update.score } : match;
    })
    .filter(({ state }) => state === 'live');
}
