import { EventEmitter } from 'node:events';
import type { Server } from 'socket.io';

type Messages = {
  devicesRevoked: { deviceIds: string[] };
  /** These players' friendships or these matches' seats or links changed. */
  accessChanged: { userIds?: string[]; matchIds?: string[] };
  matchAdvanced: { matchId: string; version: number };
  emit: { rooms: string[]; name: string; payload: unknown };
};

type Letter = [name: keyof Messages, message: unknown];

/** Tells every server process, this one first. */
export type Bus = {
  publish<Name extends keyof Messages>(name: Name, message: Messages[Name]): void;
  on<Name extends keyof Messages>(name: Name, listener: (message: Messages[Name]) => void): void;
};

/** `cluster` is the Socket.IO server whose adapter reaches the other processes, if there can be any. */
export function createBus(cluster: Server | null): Bus {
  const local = new EventEmitter();
  cluster?.on('bus', (letters: Letter[]) => letters.forEach((letter) => local.emit(...letter)));

  // Each message to the other processes is a query, so those of one turn travel together.
  const outgoing: Letter[] = [];
  const send = (): void => void cluster?.serverSideEmit('bus', outgoing.splice(0));

  return {
    publish(name, message) {
      local.emit(name, message);
      if (cluster && outgoing.push([name, message]) === 1) setImmediate(send);
    },
    on: (name, listener) => void local.on(name, listener),
  };
}
