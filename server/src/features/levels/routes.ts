import { id, time } from '@padel/contract';
import { LEVEL, SLOTS } from '@padel/rules';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { areFriends, friendIdsOf, holds } from '../../access';
import { DAY, shifted } from '../../clock';
import type { Core } from '../../core';
import { only } from '../../db/database';
import { levelHistory, users } from '../../db/schema';
import { notFound } from '../../http/errors';
import { pageOf, readCursor, wholeList } from '../../http/paging';
import { publicUserColumns } from '../accounts';
import { rate, readStoredMatches } from './chain';
import { chartOf, pointColumns } from './chart';
import { formOf } from './form';

const HISTORY_PAGE = 200;
const TREND_MATCHES = 20;
const historyCursor = z.tuple([time, id]);

function isUpdating(userId: string): SQL<boolean> {
  return sql`(exists (select from level_queue where user_ids ? ${userId})
    or exists (select from level_history where stale and user_id = ${userId}))`;
}

export function levelRoutes({ route, db, clock }: Core): void {
  /** For a select from `users`. */
  const change30Days = (): SQL<number> => sql`coalesce(users.level - (select h.before from level_history h
    where h.user_id = users.id and h.at >= ${shifted(clock.now(), -30 * DAY).toISOString()}::timestamptz
    order by h.at, h.match_id limit 1), 0)::float8 / 100`;

  route('GET /me/level', async ({ caller: { userId } }) => {
    const figures = await db
      .select({
        level: publicUserColumns.level,
        levelMatches: users.levelMatches,
        peak: sql<number>`greatest((select max(h.after) from level_history h where h.user_id = users.id), ${LEVEL.start})::float8 / 100`,
        change30Days: change30Days(),
        updating: isUpdating(userId),
      })
      .from(users)
      .where(eq(users.id, userId));
    const latest = await db
      .select({ before: levelHistory.before, after: levelHistory.after })
      .from(levelHistory)
      .where(eq(levelHistory.userId, userId))
      .orderBy(desc(levelHistory.at), desc(levelHistory.matchId))
      .limit(TREND_MATCHES);
    const [last] = latest;
    const trend = [...latest.map(({ after }) => after), latest.at(-1)?.before ?? LEVEL.start].reverse();
    return { ...only(figures), lastChange: last ? (last.after - last.before) / 100 : null, trend: trend.map((level) => level / 100) };
  });

  route('GET /me/level-history', async ({ caller, query }) => {
    const after = readCursor(query.cursor, historyCursor);
    const later = after && sql`(${levelHistory.at}, ${levelHistory.matchId}) > (${after[0].toISOString()}::timestamptz, ${after[1]}::uuid)`;
    const points = await db
      .select(pointColumns)
      .from(levelHistory)
      .where(and(eq(levelHistory.userId, caller.userId), later))
      .orderBy(levelHistory.at, levelHistory.matchId)
      .limit(HISTORY_PAGE + 1);
    return pageOf(points, ({ at, matchId }) => [at, matchId], HISTORY_PAGE);
  });

  route('GET /me/level-form', ({ caller }) => formOf(db, caller.userId));

  route('GET /me/level-ranking', async ({ caller: { userId } }) => {
    const players = await db
      .select({ ...publicUserColumns, change30Days: change30Days() })
      .from(users)
      .where(sql`${users.id} = any(array${friendIdsOf(userId)} || ${userId}::uuid)`)
      .orderBy(desc(users.level), users.displayName, users.id);
    return wholeList(players);
  });

  route('GET /users/:id/level-chart', async ({ caller, params, query }) => {
    if (params.id !== caller.userId && !(await holds(db, areFriends(caller.userId, params.id)))) throw notFound('level chart');
    return chartOf(db, params.id, query.range, clock.now());
  });

  route('GET /matches/:id/level', async ({ caller: { userId }, params }) => {
    const updating = await holds(db, isUpdating(userId));
    const [match] = await readStoredMatches(db, [params.id]);
    const slot = SLOTS.find((seat) => match?.rows[seat].userId === userId);
    if (!match || !slot) return { updating, change: null };
    const { before, after, k, chance } = rate(match)[slot];
    const { earlier } = match.rows[slot];
    const settlingMatch = earlier < LEVEL.settlingMatches ? earlier + 1 : null;
    return { updating, change: { before: before / 100, after: after / 100, k: k / 100, chance, settlingMatch } };
  });
}
