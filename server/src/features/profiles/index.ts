import { id, time } from '@padel/contract';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { friendIdsOf, maySeeMatch } from '../../access';
import type { Core } from '../../core';
import { matchPlayers, users } from '../../db/schema';
import { notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import type { Reply } from '../../http/router';
import { publicUserColumns } from '../accounts';
import { findRelatedUser, recordWith } from '../friends';
import type { Matches } from '../matches';
import { avatarRoutes } from './avatar';
import { searchRoute } from './search';

const MUTUAL_FRIENDS_NAMED = 3;

export function profilesFeature(parts: Core & { matches: Matches }): void {
  const { db, matches, route } = parts;
  searchRoute(parts);
  avatarRoutes(parts);

  async function mutualFriends(one: string, other: string): Promise<Reply<'GET /users/:id'>['mutualFriends']> {
    if (one === other) return { count: 0, some: [] };
    const some = await db
      .select({ ...publicUserColumns, count: sql<number>`(count(*) over ())::int` })
      .from(users)
      .where(sql`${users.id} in (${friendIdsOf(one)} intersect ${friendIdsOf(other)})`)
      .orderBy(users.displayName)
      .limit(MUTUAL_FRIENDS_NAMED);
    return { count: some[0]?.count ?? 0, some };
  }

  route('GET /users/:id', async ({ caller: { userId }, params }) => {
    const user = await findRelatedUser(db, userId, eq(users.id, params.id));
    const record = user.relation === 'friend' ? await recordWith(db, userId, user.id) : null;
    return { ...user, record, mutualFriends: await mutualFriends(userId, user.id) };
  });

  route('GET /users/:id/matches', async ({ caller: { userId }, params, query }) => {
    const { relation } = await findRelatedUser(db, userId, eq(users.id, params.id));
    if (relation !== 'friend' && relation !== 'self') throw notFound('player');
    const before = readCursor(query.cursor, z.tuple([time, id]));
    const { endedAt, matchId } = matchPlayers;
    const rows = await db
      .select({ endedAt, matchId })
      .from(matchPlayers)
      .where(
        and(
          eq(matchPlayers.userId, params.id),
          isNotNull(endedAt),
          before && sql`(${endedAt}, ${matchId}) < (${before[0].toISOString()}, ${before[1]})`,
          maySeeMatch(userId, matchId),
        ),
      )
      .orderBy(desc(endedAt), desc(matchId))
      .limit(PAGE_LIMIT);
    const { items, nextCursor } = pageOf(rows, (row) => [row.endedAt, row.matchId]);
    return {
      items: await matches.views(
        userId,
        items.map((row) => row.matchId),
      ),
      nextCursor,
    };
  });
}
