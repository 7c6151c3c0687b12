import type { DeviceKind, Presence, ScoreUpdate, Topic } from '@padel/contract';
import { SyncEngine, type Clock, type EngineOptions, type Reply, type Transport } from '@padel/sync';
import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { afterPaint } from '@/lib/afterPaint';
import { request, sessionToken, toApiError, type InputOf } from '@/lib/http';
import { getDeviceId, newId } from '@/lib/ids';
import { onForeground, onNetworkChange, isOnline } from '@/lib/network';
import { outboxStorage } from '@/lib/outboxStorage';
import { installServiceWorker } from '@/lib/serviceWorker';
import { openSocket, socket, type AppSocket } from '@/lib/socket';
import { topicsChanged } from './api';
import { useAppDispatch, useAppSelector } from './hooks';
import type { AppDispatch } from './reducer';

export type EngineSetup = Pick<EngineOptions, 'owner' | 'userId' | 'handOver' | 'onDelivered'> & { token: string; deviceKind: DeviceKind };

const clock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** A call of `request` in the form that the engine takes. */
export function asReply<Data>(call: Promise<Data>): Promise<Reply<Data>> {
  return call.then(
    (data) => ({ ok: true, data }),
    (error: unknown) => {
      const { status, code, message } = toApiError(error);
      return { ok: false, status, code: status > 0 ? code : null, message };
    },
  );
}

function createEngine({ token, ...setup }: EngineSetup): SyncEngine {
  const transport: Transport = async (route, input) => {
    if (route === 'POST /matches/:id/events') await afterPaint();
    // The token is fixed, so one player's queue is never sent under the next player's name.
    return asReply(request(route, input as InputOf<typeof route>, { token }));
  };
  const deviceId = setup.deviceKind === 'watch' ? `${getDeviceId()}:watch` : getDeviceId();
  return new SyncEngine({ ...setup, deviceId, storage: outboxStorage, transport, clock, newId, random: Math.random });
}

/** Starts the engine and tells it what the socket and the network do, until the returned function is called. */
function run(engine: SyncEngine, source: AppSocket): () => void {
  const joined = new Set<string>();
  // A store that cannot be read is tried again at the next of these occasions.
  const catchUp = (): void => void engine.catchUp().catch(() => undefined);
  const joinRooms = (): void => {
    for (const matchId of source.connected ? engine.rooms() : []) {
      if (joined.has(matchId)) continue;
      joined.add(matchId);
      source.emit('match:join', { matchId }, () => engine.noticeChange(matchId));
    }
  };
  const onLink = (): void => {
    joined.clear();
    engine.noticeSocket(source.connected);
    joinRooms();
    if (source.connected) catchUp();
  };
  const onScore = ({ matchId, version }: ScoreUpdate): void => engine.noticeChange(matchId, version);
  const onPresence = (presence: Presence): void => engine.noticePresence(presence);
  const onGone = ({ matchId }: { matchId: string }): void => engine.noticeChange(matchId);
  const onData = ({ topics }: { topics: Topic[] }): void => {
    if (topics.includes('matches') || topics.includes('levels')) catchUp();
  };

  const listen = (method: 'on' | 'off'): void => {
    source[method]('connect', onLink)[method]('disconnect', onLink);
    source[method]('score:update', onScore)[method]('match:presence', onPresence);
    source[method]('match:gone', onGone)[method]('data:changed', onData);
  };
  listen('on');
  const subscriptions = [
    engine.subscribe(joinRooms),
    onForeground(catchUp),
    onNetworkChange((online) => (online ? catchUp() : engine.noticeOffline())),
  ];
  engine.start().catch(() => undefined);
  engine.noticeSocket(source.connected);
  if (!isOnline()) engine.noticeOffline();
  catchUp();
  installServiceWorker();

  return () => {
    listen('off');
    for (const unsubscribe of subscriptions) unsubscribe();
    engine.stop();
  };
}

let player: { engine: SyncEngine; token: string; running?: boolean } | undefined;

function playerEngine(userId: string, dispatch: AppDispatch): SyncEngine {
  const token = sessionToken.get() ?? '';
  // Screens on their way out after a sign-out keep the engine that they had.
  if (player && (player.token === token || !token)) return player.engine;
  const deviceKind = Platform.OS === 'web' ? 'web' : 'phone';
  const onDelivered = (): void => void dispatch(topicsChanged(['matches', 'levels']));
  player = { token, engine: createEngine({ owner: userId, userId, token, deviceKind, onDelivered }) };
  return player.engine;
}

/** Puts another engine than the signed-in player's behind the scoring hooks. */
export const EngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(({ session }) => session.user?.id ?? '');
  const provided = useContext(EngineContext);
  const engine = provided ?? playerEngine(userId, dispatch);
  useEffect(() => {
    if (!provided) startPlayerEngine(engine);
  }, [provided, engine]);
  return engine;
}

/** It runs from its first use until the player's token changes, whichever screen is open. */
function startPlayerEngine(engine: SyncEngine): void {
  if (player?.engine !== engine || player.running || player.token !== sessionToken.get()) return;
  const started = Object.assign(player, { running: true });
  const stop = run(engine, socket);
  const unsubscribe = sessionToken.subscribe(() => {
    unsubscribe();
    stop();
    started.token = '';
  });
}

/** An engine with its own token, outbox and socket, for `EngineContext`. The setup is read once, so key the component by its token. */
export function useEngine(setup: EngineSetup): SyncEngine {
  const [{ engine, token }] = useState(() => ({ engine: createEngine(setup), token: setup.token }));
  useEffect(() => {
    const own = openSocket({ token });
    const stop = run(engine, own);
    return () => {
      stop();
      own.disconnect();
    };
  }, [engine, token]);
  return engine;
}
