import { clientEvents, type Acknowledgement } from '@padel/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Server, Socket } from 'socket.io';
import { bearerToken, type Access, type Caller } from '../access';
import { MINUTE } from '../clock';
import { ApiError, asApiError, invalidInput, notFound } from '../http/errors';
import type { Bus } from './bus';
import { matchRoom, playersRoom, userRoom, watchersRoom } from './rooms';

const MAX_MATCHES_PER_SOCKET = 600;
const MAX_EVENTS_PER_MINUTE = 2400;

type Visitor = { caller: Caller } | { caller: null; shareToken: string; matchId: string };
type Interest = { matchId: string; glancing?: boolean };
type Connection = Visitor & { socket: Socket; following: Map<string, Interest> };

type Parts = { io: Server; bus: Bus; access: Access; log: FastifyBaseLogger; audienceChanged(matchId: string): void };

/** Admits sockets, lets them follow the matches that they may see, and evicts them when they no longer may. */
export function acceptSockets({ io, bus, access, log, audienceChanged }: Parts): void {
  const connections = new Set<Connection>();

  async function identify({ handshake }: Socket): Promise<Visitor> {
    const { token, shareToken }: Record<string, unknown> = handshake.auth;
    if (typeof shareToken === 'string') return { caller: null, shareToken, matchId: await access.matchOfLink(shareToken) };
    return { caller: await access.callerOf(typeof token === 'string' ? token : bearerToken(handshake.headers.authorization)) };
  }

  /** Throws unless the connection may follow the match. */
  async function playsIn(connection: Connection, matchId: string): Promise<boolean> {
    if (connection.caller) return (await access.requireMatchRole(connection.caller, matchId, 'viewer')) !== 'viewer';
    if ((await access.matchOfLink(connection.shareToken)) !== matchId) throw notFound('match');
    return false;
  }

  function enter({ socket, following }: Connection, interest: Interest, asPlayer: boolean): void {
    if (!socket.connected) return;
    const { matchId, glancing } = interest;
    following.set(matchId, interest);
    void socket.join(matchRoom(matchId));
    void (asPlayer ? socket.join(playersRoom(matchId)) : socket.leave(playersRoom(matchId)));
    void (asPlayer || glancing ? socket.leave(watchersRoom(matchId)) : socket.join(watchersRoom(matchId)));
    audienceChanged(matchId);
  }

  function leave({ socket, following }: Connection, { matchId }: Interest): void {
    if (!following.delete(matchId)) return;
    for (const room of [matchRoom, playersRoom, watchersRoom]) void socket.leave(room(matchId));
    audienceChanged(matchId);
  }

  async function join(connection: Connection, interest: Interest): Promise<void> {
    if (connection.following.size >= MAX_MATCHES_PER_SOCKET) {
      throw new ApiError('rate_limited', `One connection can follow ${MAX_MATCHES_PER_SOCKET} matches.`);
    }
    enter(connection, interest, await playsIn(connection, interest.matchId));
  }

  async function recheck(connection: Connection, matchId: string): Promise<void> {
    try {
      const asPlayer = await playsIn(connection, matchId);
      const interest = connection.following.get(matchId);
      if (interest) enter(connection, interest, asPlayer);
    } catch (error) {
      leave(connection, { matchId });
      // When the answer is unknown, the client reconnects and asks again.
      if (asApiError(error).statusCode >= 500) return void connection.socket.conn.close();
      connection.socket.emit('match:gone', { matchId });
      if (!connection.caller) connection.socket.disconnect();
    }
  }

  function listen(connection: Connection): void {
    let budget = { left: 0, until: 0 };
    // One at a time, so that a leave cannot overtake the join before it.
    let latest = Promise.resolve();
    const answer = (name: keyof typeof clientEvents, act: (connection: Connection, interest: Interest) => Promise<void> | void): void =>
      void connection.socket.on(name, (...parameters: unknown[]) => {
        if (Date.now() > budget.until) budget = { left: MAX_EVENTS_PER_MINUTE, until: Date.now() + MINUTE };
        if (budget.left-- <= 0) return void connection.socket.disconnect(true);
        const acknowledge = parameters.find((parameter) => typeof parameter === 'function') as
          ((reply: Acknowledgement) => void) | undefined;
        latest = latest.then(async () => {
          try {
            const input = clientEvents[name].safeParse(parameters[0]);
            if (!input.success) throw invalidInput(input.error, name);
            await act(connection, input.data);
            acknowledge?.({ ok: true });
          } catch (error) {
            acknowledge?.({ ok: false, ...refusal(error).toReply() });
          }
        });
      });
    answer('match:join', join);
    answer('match:leave', leave);
  }

  function refusal(error: unknown): ApiError {
    const answer = asApiError(error);
    if (answer.statusCode >= 500) log.error({ err: error }, 'A socket call failed');
    return answer;
  }

  io.use((socket, next) => {
    identify(socket).then(
      (visitor) => {
        socket.data = visitor;
        next();
      },
      (error: unknown) => {
        const answer = refusal(error);
        next(Object.assign(new Error(answer.message), { data: answer.toReply() }));
      },
    );
  });

  io.on('connection', (socket) => {
    const connection: Connection = { ...(socket.data as Visitor), socket, following: new Map() };
    connections.add(connection);
    if (!connection.caller) enter(connection, { matchId: connection.matchId }, false);
    else if (connection.caller.kind !== 'watch') void socket.join(userRoom(connection.caller.userId));
    listen(connection);
    socket.on('disconnect', () => {
      connections.delete(connection);
      for (const matchId of connection.following.keys()) audienceChanged(matchId);
    });
  });

  bus.on('devicesRevoked', ({ deviceIds }) => {
    for (const { caller, socket } of connections) if (caller && deviceIds.includes(caller.deviceId)) socket.disconnect(true);
  });

  bus.on('accessChanged', ({ userIds = [], matchIds = [] }) => {
    for (const connection of connections) {
      const wholly = connection.caller && userIds.includes(connection.caller.userId);
      for (const matchId of connection.following.keys()) if (wholly || matchIds.includes(matchId)) void recheck(connection, matchId);
    }
  });
}
