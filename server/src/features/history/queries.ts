// Every query starts from the player's own index entries and looks the rest up by key, so its cost does not grow with the database.
// `offset 0` keeps the planner from turning such a look-up into a join over the whole table.
import { id, time, type historyFilter, type HistoryChoices, type HistoryTotals, type keptNote } from '@padel/contract';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only, queryRows, type Db } from '../../db/database';

export type Filter = z.output<typeof historyFilter>;

/** A match's place in a history. Running matches have no end yet, and come first. */
export const historyKey = z.object({ endedAt: time.nullable(), id });
export type HistoryKey = z.output<typeof historyKey>;

const MAX_CHOICES = 500;

const seatedIn = (userId: string): SQL => sql`match_players seat
  cross join lateral (select * from matches where id = seat.match_id offset 0) m
  where seat.user_id = ${userId}`;

/** An owner may have kept score for four others. */
const ownedBy = (userId: string): SQL => sql`matches m
  left join lateral (select slot, team from match_players where match_id = m.id and user_id = ${userId} offset 0) seat on true
  where m.owner_id = ${userId}`;

/** `ownResultOf` in SQL; null for a running match, or for an owner who did not play. */
const RESULT = sql`case
  when m.state = 'abandoned' then 'unfinished'
  when m.state <> 'finished' or seat.slot is null then null
  when m.format <> 'americano' then case when m.winner_team = seat.team then 'won' else 'lost' end
  else (
    select case when max(points) filter (where slot = seat.slot) = max(points) then 'won' else 'lost' end
    from (
      select slot, sum(case when r.pairing -> 'A' @> to_jsonb(slot) then r.points_a else r.points_b end) as points
      from americano_rounds r cross join generate_series(1, 4) slot where r.match_id = m.id group by slot
    ) standings
  ) end`;

const withSeat = (condition: SQL): SQL =>
  sql`exists (select from match_players other where other.match_id = m.id and ${condition} offset 0)`;

const ACCENTS = String.raw`[\u0300-\u036f]`;
const folded = (text: SQL): SQL => sql`lower(regexp_replace(normalize(${text}, nfd), ${ACCENTS}, '', 'g'))`;

function withNote(userId: string, search: string): SQL {
  const words = search.split(/\s+/).map((word) => sql`strpos(${folded(sql`n.note`)}, ${folded(sql`${word}::text`)}) > 0`);
  return sql`exists (select from match_notes n where n.user_id = ${userId} and n.match_id = m.id and ${sql.join(words, sql` and `)} offset 0)`;
}

/** `endedAt` is the column of the index that is being read. */
function passes(userId: string, { result, format, rated, playerId, guestName, venueId, from, to, q }: Filter, endedAt: SQL): SQL {
  const conditions = [
    format && sql`m.format = ${format}`,
    rated !== undefined && sql`m.rated = ${rated}`,
    venueId && sql`m.venue_id = ${venueId}`,
    from && sql`${endedAt} >= ${from.toISOString()}`,
    to && sql`${endedAt} < ${to.toISOString()}`,
    result && sql`${RESULT} = ${result}`,
    playerId && withSeat(sql`other.user_id = ${playerId}`),
    guestName && withSeat(sql`other.user_id is null and lower(other.guest_name) = lower(${guestName}::text)`),
    q && withNote(userId, q),
  ];
  return sql.join([sql`true`, ...conditions.flatMap((condition) => condition || [])], sql` and `);
}

function follows(key: HistoryKey | undefined, endedAt: SQL, matchId: SQL): SQL {
  if (!key) return sql`true`;
  if (!key.endedAt) return sql`(${endedAt} is not null or ${matchId} < ${key.id})`;
  return sql`(${endedAt}, ${matchId}) < (${key.endedAt.toISOString()}::timestamptz, ${key.id}::uuid)`;
}

export async function historyKeys(
  db: Db,
  userId: string,
  filter: Filter,
  after: HistoryKey | undefined,
  limit: number,
): Promise<HistoryKey[]> {
  const latest = (source: SQL, endedAt: SQL, matchId: SQL): SQL => sql`(select m.id, m.ended_at from ${source}
    and ${passes(userId, filter, endedAt)} and ${follows(after, endedAt, matchId)} order by ${endedAt} desc, ${matchId} desc limit ${limit})`;
  const rows = await queryRows<{ id: string; ended_at: string | null }>(
    db,
    sql`${latest(seatedIn(userId), sql`seat.ended_at`, sql`seat.match_id`)} union ${latest(ownedBy(userId), sql`m.ended_at`, sql`m.id`)}
      order by ended_at desc, id desc limit ${limit}`,
  );
  return rows.map((row) => ({ id: row.id, endedAt: row.ended_at === null ? null : new Date(row.ended_at) }));
}

function wholeHistory(userId: string, filter: Filter, columns: SQL): SQL {
  return sql`(select ${columns} from ${seatedIn(userId)} and ${passes(userId, filter, sql`seat.ended_at`)}
    union all select ${columns} from ${ownedBy(userId)} and seat.slot is null and ${passes(userId, filter, sql`m.ended_at`)})`;
}

export async function historyTotals(db: Db, userId: string, filter: Filter): Promise<HistoryTotals> {
  const change = sql`(select h.after - h.before from level_history h where h.match_id = m.id and h.user_id = ${userId})`;
  const countOf = (result: string): SQL => sql`(count(*) filter (where result = ${result}))::int`;
  const totals = await queryRows<HistoryTotals>(
    db,
    sql`with own as materialized ${wholeHistory(userId, filter, sql`${RESULT} as result, ${change} as change`)}
      select count(*)::int as matches, ${countOf('won')} as won, ${countOf('lost')} as lost, ${countOf('unfinished')} as unfinished,
        coalesce(sum(change), 0)::float8 / 100 as "levelChange" from own`,
  );
  return only(totals);
}

export async function historyChoices(db: Db, userId: string): Promise<HistoryChoices> {
  const own = wholeHistory(userId, {}, sql`m.id, m.venue_id`);
  const players = await queryRows<HistoryChoices['players'][number]>(
    db,
    sql`select met.user_id as "userId", coalesce(u.display_name, met.guest_name) as name, u.avatar_url as "avatarUrl", met.matches
      from (
        select other.user_id, min(other.guest_name) as guest_name, count(distinct own.id)::int as matches
        from ${own} own cross join lateral (select * from match_players where match_id = own.id offset 0) other
        where other.user_id is distinct from ${userId} and other.disputed_by is null
        group by other.user_id, case when other.user_id is null then lower(other.guest_name) end
      ) met left join lateral (select * from users where id = met.user_id offset 0) u on true
      where u.deleted_at is null order by met.matches desc, name limit ${MAX_CHOICES}`,
  );
  const venues = await queryRows<HistoryChoices['venues'][number]>(
    db,
    sql`select venue_id as id, (select name from venues where id = venue_id) as name, count(*)::int as matches
      from ${own} own where venue_id is not null group by venue_id order by matches desc, name limit ${MAX_CHOICES}`,
  );
  return { players, venues };
}

/** Notes on matches that were deleted, or in which the player no longer has a seat. */
export async function keptNotes(db: Db, userId: string): Promise<z.output<typeof keptNote>[]> {
  const rows = await queryRows<{ matchId: string; note: string; playedAt: string }>(
    db,
    sql`select n.match_id as "matchId", n.note, coalesce(
        (select played_at from match_tombstones where id = n.match_id), (select ended_at from matches where id = n.match_id), n.updated_at
      ) as "playedAt"
      from match_notes n where n.user_id = ${userId}
        and not exists (select from match_players where match_id = n.match_id and user_id = ${userId} offset 0)
        and not exists (select from matches where id = n.match_id and owner_id = ${userId} offset 0)
      order by "playedAt" desc`,
  );
  return rows.map((row) => ({ ...row, playedAt: new Date(row.playedAt) }));
}
