import type { z } from 'zod';
import { accountErrors, accountRoutes } from './accounts';
import { deletionErrors, deletionRoutes } from './deletion';
import { friendErrors, friendRoutes } from './friends';
import { historyErrors, historyRoutes } from './history';
import { levelErrors, levelRoutes } from './levels';
import { matchErrors, matchRoutes } from './matches';
import { matchmakingErrors, matchmakingRoutes } from './matchmaking';
import { messageErrors, messageRoutes } from './messages';
import { notificationErrors, notificationRoutes } from './notifications';
import { operatorRoutes } from './operator';
import { profileErrors, profileRoutes } from './profiles';
import { racketErrors, racketRoutes } from './rackets';
import { seatErrors, seatRoutes } from './seats';
import { sessionErrors, sessionRoutes } from './sessions';
import { systemErrors, systemRoutes } from './system';
import { tournamentErrors, tournamentRoutes } from './tournaments';
import { venueErrors, venueRoutes } from './venues';
import { videoErrors, videoRoutes } from './video';
import { watchErrors, watchRoutes } from './watch';
import { workoutErrors, workoutRoutes } from './workouts';
import type { PathParams } from './route';

export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...matchRoutes,
  ...notificationRoutes,
  ...watchRoutes,
  ...friendRoutes,
  ...profileRoutes,
  ...seatRoutes,
  ...levelRoutes,
  ...historyRoutes,
  ...venueRoutes,
  ...racketRoutes,
  ...tournamentRoutes,
  ...sessionRoutes,
  ...matchmakingRoutes,
  ...messageRoutes,
  ...deletionRoutes,
  ...videoRoutes,
  ...workoutRoutes,
  ...operatorRoutes,
};

/** Every error code, with the HTTP status that carries it. */
export const errorStatus = {
  ...systemErrors,
  ...accountErrors,
  ...matchErrors,
  ...notificationErrors,
  ...watchErrors,
  ...friendErrors,
  ...profileErrors,
  ...seatErrors,
  ...levelErrors,
  ...historyErrors,
  ...venueErrors,
  ...racketErrors,
  ...tournamentErrors,
  ...sessionErrors,
  ...matchmakingErrors,
  ...messageErrors,
  ...deletionErrors,
  ...videoErrors,
  ...workoutErrors,
};

export type ErrorCode = keyof typeof errorStatus;
export type RouteKey = keyof typeof routes;
export type RouteOf<Key extends RouteKey> = (typeof routes)[Key];

type Part<Name extends string, Value> = unknown extends Value
  ? { [Field in Name]?: undefined }
  : Record<string, never> extends Value
    ? { [Field in Name]?: Value }
    : { [Field in Name]: Value };

type Wire<Key extends RouteKey, Name extends string> = RouteOf<Key> extends Record<Name, infer Schema> ? z.input<Schema> : unknown;

/** What a client sends: `{ params, query, body }`, each only where the route has it. */
export type RouteInput<Key extends RouteKey> = Part<'params', PathParams<Key>> &
  Part<'query', Wire<Key, 'query'>> &
  Part<'body', Wire<Key, 'body'>>;

/** What a client receives. */
export type RouteReply<Key extends RouteKey> = Wire<Key, 'reply'>;
