// The rules between players as SQL conditions, so that a list and a single check cannot disagree.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { queryRows, type Db } from '../db/database';

/** An id, or a column that holds one. */
type Id = string | SQLWrapper;

const uuid = (id: Id): SQL => sql`${id}::uuid`;

/** A block works both ways, whoever set it. */
export function blockedBetween(one: Id, other: Id): SQL<boolean> {
  // As a set of `one`'s blocks, which is read once however many others are tested against it.
  return sql`coalesce(${uuid(other)} in (select b.blocked_id from blocks b where b.blocker_id = ${uuid(one)}
    union all select b.blocker_id from blocks b where b.blocked_id = ${uuid(one)}), false)`;
}

/** Blocking ends a friendship, so friends are never blocked. */
export function areFriends(one: Id, other: Id): SQL<boolean> {
  return sql`exists (select from friendships f where f.state = 'accepted'
    and least(f.requester_id, f.addressee_id) = least(${uuid(one)}, ${uuid(other)})
    and greatest(f.requester_id, f.addressee_id) = greatest(${uuid(one)}, ${uuid(other)}))`;
}

/** A subquery with one column, `id`. */
export function friendIdsOf(userId: Id): SQL {
  return sql`(select f.addressee_id as id from friendships f where f.requester_id = ${uuid(userId)} and f.state = 'accepted'
    union all select f.requester_id from friendships f where f.addressee_id = ${uuid(userId)} and f.state = 'accepted')`;
}

/** The owner and the seated players see a match. So do the players' friends, unless a block stands between them and anyone on court. */
export function maySeeMatch(userId: Id, matchId: Id): SQL<boolean> {
  const anyPlayer = (condition: SQL): SQL =>
    sql`exists (select from match_players seat where seat.match_id = ${uuid(matchId)} and seat.user_id is not null and ${condition})`;
  const player = sql`seat.user_id`;
  return sql`(exists (select from matches owned where owned.id = ${uuid(matchId)} and owned.owner_id = ${uuid(userId)})
    or ${anyPlayer(sql`${player} = ${uuid(userId)}`)}
    or (${anyPlayer(areFriends(userId, player))} and not ${anyPlayer(blockedBetween(userId, player))}))`;
}

export async function holds(db: Db, condition: SQL<boolean>): Promise<boolean> {
  const [row] = await queryRows<{ holds: boolean }>(db, sql`select ${condition} as holds`);
  return row?.holds === true;
}

/** The host and the invited see a session, unless a block stands between them and the host. */
export function maySeeSession(userId: Id, sessionId: Id): SQL<boolean> {
  return sql`exists (select from session_invites own join sessions hosted on hosted.id = own.session_id
    where own.session_id = ${uuid(sessionId)} and own.user_id = ${uuid(userId)} and not ${blockedBetween(userId, sql`hosted.host_id`)})`;
}

/** One of the two accepted the other's matchmaking request. */
export function werePaired(one: Id, other: Id): SQL<boolean> {
  return sql`exists (select from matchmaking_pairs p where p.user_id = ${uuid(one)} and p.other_id = ${uuid(other)})`;
}
