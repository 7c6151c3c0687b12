import { id, text, type PlayRecord, type PublicUser } from '@padel/contract';
import { and, desc, eq, gt, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { areFriends, blockedBetween, friendIdsOf, maySeeMatch } from '../../access';
import { DAY, HOUR, shifted } from '../../clock';
import { queryRows } from '../../db/database';
import { matches as matchTable, users } from '../../db/schema';
import { pageOf, readCursor, wholeList } from '../../http/paging';
import { publicUserColumns } from '../accounts';
import type { Parts } from './parts';
import { selectRelatedUsers } from './people';
import { NEVER_PLAYED, recordsOf } from './record';

/** Large, since the first page is what a phone keeps for picking players offline. */
const FRIENDS_PER_PAGE = 500;
const USUAL_MEANS_SINCE = 90 * DAY;
const MAX_SUGGESTIONS = 12;
const MAX_LIVE_MATCHES = 50;
/** A match that nobody ended stays live for a day, long after its players have gone home. */
const OFF_COURT_AFTER = 2 * HOUR;

type FriendRow = PublicUser & { recent: number; name: string; record: PlayRecord | null };

const friendKey = z.tuple([z.int32(), z.int32(), text(40), id]);

export function listRoutes({ clock, db, matches, route }: Parts): void {
  const records = (userId: string): SQL => recordsOf(userId, shifted(clock.now(), -USUAL_MEANS_SINCE));

  route('GET /friends', async ({ caller: { userId }, query }) => {
    const after = readCursor(query.cursor, friendKey);
    const key = sql`recent, rarity, name, id`;
    const columns = Object.entries(publicUserColumns).map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
    // One JSON value, since the drivers take longer over 500 rows than the database does.
    const [page] = await queryRows<{ rows: FriendRow[] | null }>(
      db,
      sql`select json_agg(listed order by ${key}) as rows from (
        select * from (
          select ${sql.join(columns, sql`, `)}, -coalesce(record.recent, 0) as recent, -coalesce(record.played, 0) as rarity,
            trim(left(lower(${users.displayName}), 12)) as name, record
          from ${friendIdsOf(userId)} friend
          join users on users.id = friend.id
          left join ${records(userId)} record on record.id = friend.id) friends
        where ${after ? sql`(${key}) > ${after}` : sql`true`}
        order by ${key} limit ${FRIENDS_PER_PAGE + 1}) listed`,
    );
    const friends = (page?.rows ?? []).map((row) => ({ ...row, record: row.record ?? NEVER_PLAYED }));
    return pageOf(friends, (friend) => [friend.recent, -friend.record.played, friend.name, friend.id], FRIENDS_PER_PAGE);
  });

  route('GET /friends/suggestions', async ({ caller: { userId } }) => {
    const other = sql`record.id`;
    // Whoever asked and was declined is not offered again, on either side.
    const declined = sql`exists (select from friendships f where f.state = 'declined'
      and (f.requester_id, f.addressee_id) in ((${userId}::uuid, ${other}), (${other}, ${userId}::uuid)))`;
    const met = await queryRows<{ id: string; played: number }>(
      db,
      sql`select record.id, played from ${records(userId)} record join users on users.id = record.id and users.deleted_at is null
        where not (${areFriends(userId, other)} or ${blockedBetween(userId, other)} or ${declined})
        order by latest desc, played desc, record.id limit ${MAX_SUGGESTIONS}`,
    );
    const ids = met.map((player) => player.id);
    const people = await selectRelatedUsers(db, userId, inArray(users.id, ids), { by: [sql`${users.id}`], limit: MAX_SUGGESTIONS });
    return wholeList(met.flatMap(({ id, played }) => people.filter((user) => user.id === id).map((user) => ({ ...user, played }))));
  });

  route('GET /friends/playing', async ({ caller: { userId } }) => {
    const runningFor = (players: SQL | string[]): SQL =>
      sql`${matchTable.id} in (select match_id from match_players where ended_at is null and user_id in ${players})`;
    const live = await db
      .select({ id: matchTable.id })
      .from(matchTable)
      .where(
        and(
          runningFor(friendIdsOf(userId)),
          not(runningFor([userId])),
          ne(matchTable.ownerId, userId),
          eq(matchTable.state, 'live'),
          gt(matchTable.lastContactAt, shifted(clock.now(), -OFF_COURT_AFTER)),
          maySeeMatch(userId, matchTable.id),
        ),
      )
      .orderBy(desc(matchTable.startedAt))
      .limit(MAX_LIVE_MATCHES);
    return wholeList(
      await matches.views(
        userId,
        live.map((match) => match.id),
      ),
    );
  });
}
