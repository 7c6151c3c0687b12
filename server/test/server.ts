import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io, type Socket } from 'socket.io-client';
import { buildServer } from '../src/app';
import { clientOf } from '../src/client';
import { loadConfig, type Config } from '../src/config';
import type { Database } from '../src/db/database';
import { friendships } from '../src/db/schema';
import { createMailer } from '../src/mailer';
import { openTestDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type Player = Awaited<ReturnType<TestServer['signUp']>>;

/** The real server on a database of its own. Its timers do not run: move `clock`, then call `runJobs`. */
export async function startServer(env: Record<string, string> = {}, open: (config: Config) => Promise<Database> = openTestDatabase) {
  const dataDir = await mkdtemp(join(tmpdir(), 'padel-test-'));
  const config = loadConfig({ DATA_DIR: dataDir, LOG_LEVEL: 'error', ...env });
  const database = await open(config);
  const codes = new Map<string, string>();
  const mailer = config.smtpUrl
    ? createMailer(config)
    : { delivery: 'terminal' as const, sendCode: async ({ to, code }: { to: string; code: string }) => void codes.set(to, code) };
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (time: Date | string) => void (offset = new Date(time).getTime() - Date.now()),
  };
  const sockets: Socket[] = [];

  async function boot(port = 0) {
    const built = await buildServer({ config, database, mailer, clock });
    return { built, url: await built.app.listen({ port, host: '127.0.0.1' }) };
  }
  const { built, url } = await boot();
  let server = built;
  const clientWith = (token?: string) => clientOf(() => server.app, token);
  const nobody = clientWith();

  async function signIn(email: string) {
    const { requestId } = await nobody.call('POST /auth/code', { body: { email } });
    const { token, user } = await nobody.call('POST /auth/verify', { body: { requestId, code: codes.get(email)! } });
    return { ...clientWith(token), id: user.id, token, email };
  }

  return {
    url,
    dataDir,
    database,
    db: database.db,
    clock,
    codes,
    nobody,
    clientWith,
    signIn,
    /** The built server with its core and features. */
    get server() {
      return server;
    },
    runJobs: () => server.jobs.runAll(),

    async signUp(displayName = 'Player', { country = 'AT', username = `p_${randomUUID().slice(0, 8)}` } = {}) {
      const player = await signIn(`${username}@example.org`);
      await player.call('PUT /me/username', { body: { username } });
      await player.call('PATCH /me', { body: { displayName, country } });
      return { ...player, username, displayName };
    },

    /** Makes everyone the friend of everyone. */
    async befriend(...players: { id: string }[]) {
      const pairs = players.flatMap((one, index) =>
        players.slice(index + 1).map((other) => ({ requesterId: one.id, addresseeId: other.id })),
      );
      const rows = pairs.map((pair) => ({ ...pair, state: 'accepted' as const, createdAt: clock.now() }));
      await database.db.insert(friendships).values(rows).onConflictDoNothing();
    },

    /** A connected socket. `frames` collects what it receives as `[name, payload]`. */
    async connect(auth: { token?: string; shareToken?: string }) {
      const socket = io(url, {
        auth: { token: auth.token, shareToken: auth.shareToken },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      sockets.push(socket);
      const frames: [string, unknown][] = [];
      socket.onAny((name, payload) => frames.push([name, payload]));
      await new Promise((resolve, reject) => socket.on('connect', () => resolve(null)).on('connect_error', reject));
      return Object.assign(socket, {
        frames,
        received: (name: string) => frames.filter(([got]) => got === name).map(([, payload]) => payload),
      });
    },

    /** A new server on the same database and port, with nothing left in memory. */
    async restart() {
      await server.app.close();
      server = (await boot(Number(new URL(url).port))).built;
    },

    async close() {
      for (const socket of sockets) socket.close();
      await server.app.close();
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
