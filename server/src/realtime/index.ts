import { serverEvents, type ServerEventName, type Topic } from '@padel/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Server } from 'socket.io';
import type { z } from 'zod';
import type { Access } from '../access';
import { allowListed } from '../http/compiled';
import type { Bus } from './bus';
import { acceptSockets } from './connections';
import { matchRoom, playersRoom, userRoom, watchersRoom } from './rooms';

type Payload<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;

/** Call these after the commit. Payloads pass through the contract's allow-lists. */
export type Realtime = {
  toUsers<Name extends ServerEventName>(userIds: readonly string[], name: Name, payload: Payload<Name>): void;
  /** Everyone who follows the match, link holders included. */
  toMatch<Name extends ServerEventName>(matchId: string, name: Name, payload: Payload<Name>): void;
  toPlayers<Name extends ServerEventName>(matchId: string, name: Name, payload: Payload<Name>): void;
  /** Makes these users' apps fetch the topics again. */
  changed(userIds: readonly string[], ...topics: Topic[]): void;
  countWatching(matchId: string): Promise<number>;
  onAudienceChange(listener: (matchId: string) => void): void;
};

export function createRealtime(parts: { io: Server; clustered: boolean; bus: Bus; access: Access; log: FastifyBaseLogger }): Realtime {
  const { io, bus, clustered } = parts;
  const audienceListeners: ((matchId: string) => void)[] = [];
  acceptSockets({ ...parts, audienceChanged: (matchId) => audienceListeners.forEach((listener) => listener(matchId)) });

  function emit<Name extends ServerEventName>(rooms: string[], name: Name, payload: Payload<Name>): void {
    // With no room at all, Socket.IO would send to everyone.
    if (rooms.length > 0) bus.publish('emit', { rooms, name, payload: allowListed(serverEvents[name], payload) });
  }
  bus.on('emit', ({ rooms, name, payload }) => io.local.to(rooms).emit(name, payload));

  const watchingHere = (matchId: string): number => io.of('/').adapter.rooms.get(watchersRoom(matchId))?.size ?? 0;
  io.on('countWatching', (matchId: string, answer: (count: number) => void) => answer(watchingHere(matchId)));

  return {
    toUsers: (userIds, name, payload) => emit(userIds.map(userRoom), name, payload),
    toMatch: (matchId, name, payload) => emit([matchRoom(matchId)], name, payload),
    toPlayers: (matchId, name, payload) => emit([playersRoom(matchId)], name, payload),
    changed: (userIds, ...topics) => emit(userIds.map(userRoom), 'data:changed', { topics }),
    async countWatching(matchId) {
      // A process that has just died does not answer, and its viewers are gone with it.
      const elsewhere: number[] = clustered ? await io.serverSideEmitWithAck('countWatching', matchId).catch(() => []) : [];
      return elsewhere.reduce((sum, count) => sum + count, watchingHere(matchId));
    },
    onAudienceChange: (listener) => void audienceListeners.push(listener),
  };
}
