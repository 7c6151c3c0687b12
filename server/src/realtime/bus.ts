import { EventEmitter } from 'node:events';
import type { Server } from 'socket.io';

type Messages = {
  devicesRevoked: { deviceIds: string[] };
  /** These players' friendships or these matches' seats or links changed. */
  accessChanged: { userIds?: string[]; matchIds?: string[] };
  matchAdvanced: { matchId: string; version: number };
};

/** Tells every server process, this one first. */
export type Bus = {
  publish<Name extends keyof Messages>(name: Name, message: Messages[Name]): void;
  on<Name extends keyof Messages>(name: Name, listener: (message: Messages[Name]) => void): void;
};

/** `cluster` is the Socket.IO server whose adapter reaches the other processes, if there can be any. */
export function createBus(cluster: Server | null): Bus {
  const local = new EventEmitter();
  cluster?.on('bus', (name: string, message: unknown) => local.emit(name, message));
  return {
    publish(name, message) {
      local.emit(name, message);
      cluster?.serverSideEmit('bus', name, message);
    },
    on: (name, listener) => void local.on(name, listener),
  };
}
