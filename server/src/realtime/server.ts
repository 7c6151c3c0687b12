import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';

const MAX_MESSAGE_BYTES = 10_000;

export function createSocketServer(app: FastifyInstance, pool: pg.Pool | null): Server {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    cors: { origin: '*' },
    adapter: pool ? createAdapter(pool) : undefined,
  });
  app.addHook('preClose', async () => {
    // Cutting the connections, unlike disconnecting the sockets, makes clients try again by themselves.
    io.engine.close();
    await io.of('/').adapter.close();
  });
  return io;
}
