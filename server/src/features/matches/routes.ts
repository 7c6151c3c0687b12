import { pickServer, scoreOf } from '@padel/rules';
import { and, eq, sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { matchNotes } from '../../db/schema';
import { wholeList } from '../../http/paging';
import type { Append } from './append';
import { changeMatch } from './change';
import { createMatch } from './create';
import { deleteMatch, finishMatch } from './ending';
import { viewOf } from './following';
import type { Parts } from './parts';
import { eventsOf, matchViews } from './views';

const MAX_LIVE_MATCHES_LISTED = 30;

async function liveMatchIds(db: Db, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select id from matches where id in (
      select id from matches where owner_id = ${userId} and state = 'live'
      union select match_id from match_players where user_id = ${userId} and ended_at is null
    ) order by started_at desc limit ${MAX_LIVE_MATCHES_LISTED}`,
  );
  return rows.map(({ id }) => id);
}

export function matchRoutes(parts: Parts, append: Append): void {
  const { access, clock, db, realtime, route, transaction } = parts;

  route('PUT /matches/:id', async ({ caller, params: { id }, body }) => {
    const created = await transaction((tx) => createMatch(parts, tx, caller.userId, id, body));
    if (!created) await access.requireMatchRole(caller, id, 'player');
    return viewOf(parts, caller.userId, id);
  });

  route('GET /matches/:id', ({ caller, params }) => viewOf(parts, caller.userId, params.id));

  route('GET /me/live-matches', async ({ caller: { userId } }) => wholeList(await matchViews(db, userId, await liveMatchIds(db, userId))));

  route(
    'POST /matches/:id/events',
    async ({ caller, params, body }) => {
      const { match, progress } = await append(caller, params.id, Array.isArray(body) ? body : [body]);
      return { version: match.version, seq: match.seq, score: scoreOf(progress) };
    },
    // A tap is never turned away for its speed; the length of a log is what limits it.
    { config: { rateLimit: false } },
  );

  route('GET /matches/:id/events', async ({ params }) => wholeList(await eventsOf(db, params.id)));

  route('PUT /matches/:id/server', async ({ caller, params: { id }, body: { atPoint, slot } }) => {
    await transaction((tx) =>
      changeMatch(parts, tx, id, ({ match, points, set }) =>
        set({ servePicks: pickServer(match.servePicks, { atPoint: Math.min(atPoint, points.length), slot }) }),
      ),
    );
    return viewOf(parts, caller.userId, id);
  });

  route('POST /matches/:id/finish', async ({ caller: { userId }, params: { id }, body }) => {
    await finishMatch(parts, id, userId, body?.seq);
    return viewOf(parts, userId, id);
  });

  route('PUT /matches/:id/note', async ({ caller: { userId }, params: { id: matchId }, body: { note } }) => {
    if (note) {
      const set = { note, updatedAt: clock.now() };
      await db
        .insert(matchNotes)
        .values({ ...set, userId, matchId })
        .onConflictDoUpdate({ target: [matchNotes.userId, matchNotes.matchId], set });
    } else {
      await db.delete(matchNotes).where(and(eq(matchNotes.userId, userId), eq(matchNotes.matchId, matchId)));
    }
    realtime.changed([userId], 'matches');
    return {};
  });

  route('DELETE /matches/:id', async ({ params }) => {
    await deleteMatch(parts, params.id);
    return {};
  });
}
