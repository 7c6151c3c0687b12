import { z } from 'zod';
import { id, time, type ErrorReply } from './fields';
import { presence, scoreUpdate } from './matches';
import { newMessageEvent } from './messages';
import { notification } from './notifications';

/** Kinds of server data. The app tags its cached queries with them. */
export const topic = z.enum([
  'me',
  'devices',
  'matches',
  'levels',
  'friends',
  'notifications',
  'venues',
  'rackets',
  'tournaments',
  'sessions',
  'matchmaking',
  'messages',
  'recordings',
  'workouts',
]);

export const serverEvents = {
  'score:update': scoreUpdate,
  /** The scorer is still there, though no point was played. */
  'match:contact': z.object({ matchId: id, lastContactAt: time }),
  /** To the match's players only. */
  'match:presence': presence,
  /** The match was deleted, or this socket may no longer follow it. */
  'match:gone': z.object({ matchId: id }),
  'friend:request': z.object({ id, userId: id }),
  'message:new': newMessageEvent,
  'notification:new': notification,
  /** What the app holds of these topics is out of date. */
  'data:changed': z.object({ topics: z.array(topic) }),
};

export const clientEvents = {
  /** `glancing` is for a score that shows in a list: it does not count as watching. */
  'match:join': z.object({ matchId: id, glancing: z.boolean().optional() }),
  'match:leave': z.object({ matchId: id }),
};

export type Topic = z.input<typeof topic>;
export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.input<(typeof serverEvents)[Name]>;
export type ServerToClientEvents = { [Name in ServerEventName]: (payload: ServerEventPayload<Name>) => void };

export type Acknowledgement = { ok: true } | ({ ok: false } & ErrorReply);
export type ClientToServerEvents = {
  [Name in keyof typeof clientEvents]: (
    payload: z.input<(typeof clientEvents)[Name]>,
    acknowledge?: (reply: Acknowledgement) => void,
  ) => void;
};
