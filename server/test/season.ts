import { bySlot, LEVEL, levelChanges, NEW_RATING, SLOTS, teamOf, winChance, type Rating } from '@padel/rules';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { DAY } from '../src/clock';
import { queryRows, type Db } from '../src/db/database';
import { friendships, levelHistory, matches, matchPlayers, users } from '../src/db/schema';

export const CLUB_SIZE = 40;
const MATCHES_A_PLAYER = 100;
const VISITOR_SHARE = 0.1;
const BATCH = 5000;

export const seasonEmail = (player: number) => `season${player}@example.com`;

/** Scattered like the ids that devices make, and the same in every run. */
const idOf = (kind: number, index: number) =>
  `${(Math.imul(index + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0')}-000${kind}-4000-8000-${String(index).padStart(12, '0')}`;
export const seasonPlayerId = (player: number) => idOf(1, player);

async function copyInto<Table extends PgTable>(db: Db, table: Table, rows: (Table['$inferInsert'] & Record<string, unknown>)[]) {
  const keys = Object.keys(rows[0]!);
  const names = keys.map(toSnakeCase);
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const types = getTableColumns(table);
  const arrays = keys.map((key) => {
    const values = rows.map((row) => (row[key] instanceof Date ? row[key].toISOString() : row[key]));
    return sql`${JSON.stringify(values).replace('[', '{').replace(/]$/, '}')}::${sql.raw(types[key]!.getSQLType())}[]`;
  });
  await db.execute(
    sql`insert into ${table} (${columns}) select ${sql.join(
      arrays.map((array) => sql`unnest(${array})`),
      sql`,`,
    )}`,
  );
}

/** Building an index once is much quicker than keeping it up. It is left as loosely filled as one that grew row by row. */
async function pauseIndexes(db: Db) {
  const paused = await queryRows<{ name: string }>(
    db,
    sql`update pg_index set indisready = false, indisvalid = false
      where indrelid in ('matches'::regclass, 'match_players'::regclass, 'level_history'::regclass) returning indexrelid::regclass::text as name`,
  );
  return async () => {
    await db.execute(
      sql`update pg_index set indisready = true, indisvalid = true where indexrelid = any(${sql.param(paused.map(({ name }) => name))}::text[]::regclass[])`,
    );
    for (const { name } of paused) {
      for (const step of [`alter index ${name} set (fillfactor = 70)`, `reindex index ${name}`, `alter index ${name} reset (fillfactor)`]) {
        await db.execute(sql.raw(step));
      }
    }
  };
}

/**
 * A year of rated matches with their levels, written straight into the database. Players have 100 matches each, in clubs
 * of 40, and one seat in ten goes to a visitor, so that a change can spread everywhere. Player 0 is friends with their
 * club. Only player 0's matches get point events.
 */
export async function seedSeason(database: Db, matchCount: number) {
  const playerCount = Math.max(CLUB_SIZE, Math.round((matchCount * 4) / MATCHES_A_PLAYER / CLUB_SIZE) * CLUB_SIZE);
  const start = Date.now() - 365 * DAY;
  let state = 20_260_101;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit: number) => Math.floor(random() * limit);
  const everyone = Array.from({ length: playerCount }, (_, player) => ({
    id: seasonPlayerId(player),
    skill: 100 + below(300),
    rating: NEW_RATING as Rating,
  }));

  function play(index: number) {
    const club = below(playerCount / CLUB_SIZE) * CLUB_SIZE;
    const four = new Set([club + below(CLUB_SIZE)]);
    while (four.size < 4) four.add(random() < VISITOR_SHARE ? below(playerCount) : club + below(CLUB_SIZE));
    const seated = bySlot((slot) => everyone[[...four][slot - 1]!]!);
    const chance = winChance((seated[1].skill + seated[2].skill) / 2, (seated[3].skill + seated[4].skill) / 2);
    const winner = random() < chance ? ('A' as const) : ('B' as const);
    const changes = levelChanges(
      bySlot((slot) => seated[slot].rating),
      { winner },
    );
    const [matchId, at] = [idOf(2, index), new Date(start + Math.floor((index * 364 * DAY) / matchCount))];
    const times = { startedAt: at, endedAt: at, lastContactAt: at, closesAt: at };
    const rules = { format: 'standard', deuceRule: 'golden', setsToWin: 1, pointsPerRound: 24 } as const;
    const history = SLOTS.map((slot) => {
      const { id: userId, rating } = seated[slot];
      const { before, after } = changes[slot];
      seated[slot].rating = { level: after, ratedMatches: rating.ratedMatches + 1 };
      const earlier = Math.min(rating.ratedMatches, LEVEL.settlingMatches);
      return { matchId, userId, slot, results: teamOf(slot) === winner ? 'W' : 'L', earlier, before, after, at };
    });
    return {
      match: { id: matchId, ownerId: seated[1].id, ...rules, state: 'finished' as const, winnerTeam: winner, rated: true, ...times },
      seats: SLOTS.map((slot) => ({ matchId, slot, team: teamOf(slot), userId: seated[slot].id, endedAt: at })),
      history,
    };
  }

  await database.transaction(async (db) => {
    // Skips the checks of foreign keys, which would take most of the time.
    await db.execute(sql`set local session_replication_role = replica`);
    const rebuildIndexes = await pauseIndexes(db);
    for (let first = 0; first < matchCount; first += BATCH) {
      const played = Array.from({ length: Math.min(BATCH, matchCount - first) }, (_, offset) => play(first + offset));
      await copyInto(
        db,
        matches,
        played.map(({ match }) => match),
      );
      await copyInto(
        db,
        matchPlayers,
        played.flatMap(({ seats }) => seats),
      );
      await copyInto(
        db,
        levelHistory,
        played.flatMap(({ history }) => history),
      );
    }
    await rebuildIndexes();
    const createdAt = new Date(start);
    await copyInto(
      db,
      users,
      everyone.map(({ id, rating }, player) => ({
        id,
        email: seasonEmail(player),
        username: `season${player}`,
        displayName: `Player ${player}`,
        country: 'AT',
        level: rating.level,
        levelMatches: rating.ratedMatches,
        createdAt,
      })),
    );
    await copyInto(
      db,
      friendships,
      everyone
        .slice(1, CLUB_SIZE)
        .map(({ id }) => ({ requesterId: seasonPlayerId(0), addresseeId: id, state: 'accepted' as const, createdAt })),
    );
    await db.execute(sql`with own as (
        update matches set seq = 24 where id in (select match_id from match_players where user_id = ${seasonPlayerId(0)}) returning *)
      insert into point_events (match_id, seq, id, team, device_id, device_kind, user_id, created_at)
      select own.id, point, gen_random_uuid(), winner_team, 'season', 'phone', owner_id, ended_at from own, generate_series(1, 24) point`);
  });
}
