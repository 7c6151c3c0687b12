import { randomUUID } from 'node:crypto';
import type { MatchRole } from '@padel/contract';
import type { FastifyRequest } from 'fastify';
import { bearerToken } from '../../access';
import { ApiError } from '../../http/errors';
import type { Reply } from '../../http/router';
import type { Parts } from './parts';
import type { Relay } from './relay';
import { settingsOf } from './settings';

/** Throws an `ApiError` once the session's holder has lost the right to it. */
type Check = () => Promise<unknown>;
type Session = { matchId: string; check: Check };
type Stream = { sessionId: string; path: string; userId: string; deviceId: string };

const MAX_VIEWERS = 100;
const SWEEP_MS = 5000;
const THROTTLED = { config: { rateLimit: { max: 600, timeWindow: '1 minute' } } };

export function streamRoutes({ access, app, bus, db, route }: Parts, relay: Relay): void {
  const sessions = new Map<string, Session>();
  const streams = new Map<string, Stream>();

  async function end(sessionId: string, matchId: string): Promise<void> {
    await relay.kick(sessionId);
    sessions.delete(sessionId);
    if (streams.get(matchId)?.sessionId === sessionId) streams.delete(matchId);
  }

  /** Forgets the sessions that dropped, and ends those whose link, seat, friendship or token is gone. */
  async function sweep(): Promise<void> {
    const known = [...sessions];
    if (known.length === 0) return;
    const open = await relay.sessionIds();
    for (const [sessionId, { matchId, check }] of known) {
      const refusal = await check().then(
        () => null,
        (error: unknown) => error,
      );
      if (refusal instanceof ApiError || !open.has(sessionId)) await end(sessionId, matchId);
    }
  }
  const review = (): void => void sweep().catch((error: unknown) => app.log.warn({ err: error }, 'Streams could not be reviewed'));
  const timer = setInterval(review, SWEEP_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
  bus.on('accessChanged', review);
  bus.on('devicesRevoked', review);

  const stillHas =
    ({ headers }: FastifyRequest, matchId: string, role: MatchRole): Check =>
    async () =>
      access.requireMatchRole(await access.callerOf(bearerToken(headers.authorization)), matchId, role);

  async function onAir(matchId: string): Promise<Reply<'GET /matches/:id/stream'>> {
    const stream = streams.get(matchId);
    return { stream: stream ? { id: stream.path, look: await settingsOf(db, stream.userId) } : null };
  }

  async function watch(matchId: string, offer: string, check: Check): Promise<Reply<'POST /matches/:id/viewers'>> {
    const stream = streams.get(matchId);
    if (!stream) throw new ApiError('stream_not_ready', 'Nobody is streaming this match.');
    const taken = [...sessions.values()].filter((session) => session.matchId === matchId).length;
    if (taken > MAX_VIEWERS) throw new ApiError('stream_full', `A stream can have ${MAX_VIEWERS} viewers.`);
    const answer = await relay.negotiate('whep', stream.path, offer);
    sessions.set(answer.sessionId, { matchId, check });
    return answer;
  }

  route(
    'POST /matches/:id/stream',
    async ({ caller: { userId, deviceId }, params: { id: matchId }, body, request }) => {
      const path = randomUUID();
      const answer = await relay.negotiate('whip', path, body.sdp);
      const earlier = streams.get(matchId);
      if (earlier && earlier.deviceId !== deviceId) {
        await relay.kick(answer.sessionId);
        throw new ApiError('stream_taken', 'Another device is streaming this match.');
      }
      streams.set(matchId, { sessionId: answer.sessionId, path, userId, deviceId });
      sessions.set(answer.sessionId, { matchId, check: stillHas(request, matchId, 'player') });
      if (earlier) await end(earlier.sessionId, matchId);
      return answer;
    },
    THROTTLED,
  );

  route('DELETE /matches/:id/stream/:sessionId', async ({ params: { id: matchId, sessionId } }) => {
    if (streams.get(matchId)?.sessionId === sessionId) await end(sessionId, matchId);
    return {};
  });

  route('GET /matches/:id/stream', ({ params }) => onAir(params.id));
  route('GET /live/:token/stream', async ({ params }) => onAir(await access.matchOfLink(params.token)));

  route(
    'POST /matches/:id/viewers',
    ({ params, body, request }) => watch(params.id, body.sdp, stillHas(request, params.id, 'viewer')),
    THROTTLED,
  );
  route(
    'POST /live/:token/viewers',
    async ({ params: { token }, body }) => watch(await access.matchOfLink(token), body.sdp, () => access.matchOfLink(token)),
    THROTTLED,
  );
}
