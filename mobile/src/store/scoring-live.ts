import type { LiveMatch, Match, ScoreUpdate } from '@padel/contract';
import { useEffect, useState } from 'react';
import { isGone } from '@/lib/http';
import { onForeground } from '@/lib/network';
import { openSocket, reconnect, socket, type AppSocket } from '@/lib/socket';
import { api, mutation, query } from './api';
import { useMe } from './session';

const POLL_MS = 5000;
/** While the socket delivers the score, a slow poll still picks up new names and an expired link. */
const BACKGROUND_POLL_MS = 60_000;

const liveApi = api.injectEndpoints({
  endpoints: (build) => ({
    liveByLink: query(build, 'GET /live/:token'),
    watchedMatch: query(build, 'GET /matches/:id', ['friends']),
    shareLive: mutation(build, 'POST /matches/:id/share'),
    revokeLive: mutation(build, 'DELETE /matches/:id/share'),
  }),
});

export const { useShareLiveMutation, useRevokeLiveMutation } = liveApi;

type Snapshot = Pick<ScoreUpdate, 'version' | 'state' | 'score' | 'lastContactAt'>;
type Read<Data> = { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };

/** Fits `QueryView`. */
export type Followed<Data> = Read<Data> & {
  data?: Data;
  /** Neither the socket nor the poll gets through. */
  cutOff: boolean;
};

/** Only a higher version replaces the score, however the two arrived. */
export function newest<Shown extends Snapshot>(shown: Shown, other: Snapshot | null): Shown {
  if (!other) return shown;
  const { version, state, score } = other.version > shown.version ? other : shown;
  const lastContactAt = other.lastContactAt > shown.lastContactAt ? other.lastContactAt : shown.lastContactAt;
  return { ...shown, version, state, score, lastContactAt };
}

type Room = { joined: boolean; pushed: Snapshot | null; contact: string };
type Link = { socket: AppSocket; close: () => void };

const OUTSIDE: Room = { joined: false, pushed: null, contact: '' };

/** Joins the match's room, again after every reconnect, and asks for a refetch whenever something may have been missed. */
function followRoom(
  { socket: source, close }: Link,
  matchId: string,
  update: (change: (room: Room) => Room) => void,
  refetch: () => unknown,
): () => void {
  let following = true;
  const setJoined = (joined: boolean): void => update((room) => ({ ...room, joined }));
  const join = (): void =>
    void source.emit('match:join', { matchId }, ({ ok }) => {
      if (!following) return;
      setJoined(ok);
      refetch();
    });
  const onDrop = (): void => setJoined(false);
  const onScore = (pushed: ScoreUpdate): void => {
    if (pushed.matchId === matchId) update((room) => ({ ...room, pushed: newest(pushed, room.pushed) }));
  };
  const onContact = (event: { matchId: string; lastContactAt: string }): void => {
    if (event.matchId === matchId) update((room) => ({ ...room, contact: event.lastContactAt }));
  };
  const onGone = (event: { matchId: string }): void => {
    if (event.matchId !== matchId) return;
    onDrop();
    refetch();
  };

  source.on('connect', join).on('disconnect', onDrop).on('score:update', onScore).on('match:contact', onContact).on('match:gone', onGone);
  if (source.connected) join();
  return () => {
    following = false;
    source
      .off('connect', join)
      .off('disconnect', onDrop)
      .off('score:update', onScore)
      .off('match:contact', onContact)
      .off('match:gone', onGone);
    close();
    onDrop();
  };
}

function combine<Data extends Snapshot>(read: Read<Data>, { joined, pushed, contact }: Room): Followed<Data> {
  const shown = read.currentData && newest(read.currentData, pushed);
  const data = shown && newest(shown, { ...shown, lastContactAt: contact });
  return {
    error: read.error,
    isFetching: read.isFetching,
    refetch: read.refetch,
    data,
    currentData: data,
    cutOff: !joined && !!read.error,
  };
}

function polling(room: Room, error: unknown): { pollingInterval: number } {
  return { pollingInterval: isGone(error) ? 0 : room.joined ? BACKGROUND_POLL_MS : POLL_MS };
}

function linkFor(shareToken: string): Link {
  const own = openSocket({ shareToken });
  const stopWaking = onForeground(() => reconnect(own));
  // Socket.IO gives up when the server itself turns it away, as a server that is still starting may.
  const retry = setInterval(() => own.active || own.connect(), POLL_MS);
  const close = (): void => {
    clearInterval(retry);
    stopWaking();
    own.disconnect();
  };
  return { socket: own, close };
}

/** The match behind a live link. It needs no account. Mount it anew for another token. */
export function useLiveLink(token: string): Followed<LiveMatch> {
  const [room, setRoom] = useState(OUTSIDE);
  const input = { params: { token } };
  const { error } = liveApi.endpoints.liveByLink.useQueryState(input);
  const read = liveApi.useLiveByLinkQuery(input, polling(room, error));
  const { refetch } = read;
  const matchId = isGone(error) ? undefined : read.currentData?.matchId;
  useEffect(() => (matchId ? followRoom(linkFor(token), matchId, setRoom, refetch) : undefined), [token, matchId, refetch]);
  return combine(read, room);
}

/** A friend's match, over the player's own socket. Mount it anew for another match. */
export function useFriendsMatch(id: string): Followed<Match> {
  const me = useMe();
  const [room, setRoom] = useState(OUTSIDE);
  const input = { params: { id } };
  const { error } = liveApi.endpoints.watchedMatch.useQueryState(input);
  const read = liveApi.useWatchedMatchQuery(input, polling(room, error));
  const { refetch, currentData: match } = read;
  const visible = !!match && !isGone(error);
  // The outbox stays in the rooms of the player's own matches.
  const mine = !!match && (match.ownerId === me.id || match.players.some(({ userId }) => userId === me.id));
  useEffect(() => {
    if (!visible) return;
    const close = (): void => void (mine || !socket.connected || socket.emit('match:leave', { matchId: id }));
    return followRoom({ socket, close }, id, setRoom, refetch);
  }, [id, visible, mine, refetch]);
  return combine(read, room);
}
