import type { ClientToServerEvents, ServerToClientEvents } from '@padel/contract';
import { io, type Socket } from 'socket.io-client';
import { sessionToken } from './http';
import { serverAddress, serverUrl } from './server';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

function createSocket(auth: Socket['auth']): AppSocket {
  return io(serverUrl() || 'http://localhost', {
    auth,
    autoConnect: false,
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
  });
}

/** The signed-in player's connection. The store opens and closes it, and its listeners outlast both. */
export const socket = createSocket((give) => give({ token: sessionToken.get() }));

// Socket.IO has no call that moves a socket to another server; its manager reads this field at each connect.
serverAddress.subscribe((uri) => Object.assign(socket.io, { uri }));

/** A connection of its own, for a live link's viewer or a watch. The caller closes it. */
export function openSocket(auth: { token: string } | { shareToken: string }): AppSocket {
  return createSocket(auth).connect();
}

/** Connects at once, without waiting for the next retry. */
export function reconnect(target: AppSocket): void {
  if (!target.connected) target.disconnect().connect();
}
