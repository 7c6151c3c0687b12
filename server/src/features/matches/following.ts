import { EventEmitter } from 'node:events';
import type { matchLog } from '@padel/contract';
import { and, desc, eq, isNull, max } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { setAsideTaps } from '../../db/schema';
import { notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import type { Parts } from './parts';
import { eventsOf, matchViews, type MatchView } from './views';

export type ReadLog = (caller: Caller, matchId: string, afterSeq?: number) => Promise<z.output<typeof matchLog>>;

export async function viewOf({ db }: Pick<Parts, 'db'>, viewerId: string | null, matchId: string): Promise<MatchView> {
  const [view] = await matchViews(db, viewerId, [matchId]);
  if (!view) throw notFound('match');
  return view;
}

/** How a scoring device catches up: at once, or by long-polling where it has no socket. */
const MAX_UNSETTLED_MATCHES = 10;

export function followingRoutes(parts: Parts): ReadLog {
  const { access, app, bus, db, route } = parts;
  const advanced = new EventEmitter().setMaxListeners(0);
  bus.on('matchAdvanced', ({ matchId }) => advanced.emit(matchId));
  app.addHook('preClose', async () => advanced.eventNames().forEach((matchId) => advanced.emit(matchId)));

  const readLog: ReadLog = async ({ userId }, matchId, afterSeq) => {
    const match = await viewOf(parts, userId, matchId);
    const events = (await eventsOf(db, matchId, afterSeq)).filter(({ seq }) => seq <= match.seq);
    const setAside = await db
      .select()
      .from(setAsideTaps)
      .where(and(eq(setAsideTaps.matchId, matchId), eq(setAsideTaps.userId, userId), isNull(setAsideTaps.settledAt)))
      .orderBy(setAsideTaps.createdAt);
    return { match, events, setAside };
  };

  route('GET /matches/:id/log', async ({ caller, params: { id }, query: { after, version, wait = 0 }, request, reply }) => {
    if (version === undefined || wait === 0) return readLog(caller, id, after);
    // Listening starts before the first read, so that a point between the two is not missed.
    let wake = (): void => {};
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, wait * 1000);
    advanced.on(id, wake);
    reply.raw.once('close', wake);
    try {
      const log = await readLog(caller, id, after);
      if (log.match.version > version) return log;
      await woken;
    } finally {
      clearTimeout(timer);
      advanced.off(id, wake);
    }
    // The token or the seat may have gone meanwhile.
    await access.requireMatchRole(await access.admit('scorer', request.headers.authorization), id, 'player');
    return readLog(caller, id, after);
  });

  route('GET /me/set-aside', async ({ caller }) =>
    wholeList(
      await db
        .select({ matchId: setAsideTaps.matchId })
        .from(setAsideTaps)
        .where(and(eq(setAsideTaps.userId, caller.userId), isNull(setAsideTaps.settledAt)))
        .groupBy(setAsideTaps.matchId)
        .orderBy(desc(max(setAsideTaps.createdAt)))
        .limit(MAX_UNSETTLED_MATCHES),
    ),
  );

  route('DELETE /matches/:id/set-aside/:setAsideId', async ({ caller, params }) => {
    await db
      .update(setAsideTaps)
      .set({ settledAt: parts.clock.now() })
      .where(and(eq(setAsideTaps.id, params.setAsideId), eq(setAsideTaps.matchId, params.id), eq(setAsideTaps.userId, caller.userId)));
    parts.realtime.changed([caller.userId], 'matches');
    return {};
  });

  return readLog;
}
