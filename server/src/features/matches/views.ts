import type { match, matchEvent } from '@padel/contract';
import { scoreMatch, standingPoints, type Team } from '@padel/rules';
import { and, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '../../db/database';
import { levelHistory, matches, matchNotes, matchPlayers, pointEvents, rackets, users, venues } from '../../db/schema';

export type MatchView = z.output<typeof match>;

/** The whole log as one string, such as `AAB-A` with a dash for an undo: far cheaper to read than a row an event. */
const eventLetters = sql<string>`(select coalesce(string_agg(coalesce(e.team, '-'), '' order by e.seq), '')
  from point_events e where e.match_id = ${matches.id})`;

function pointsOf(letters: string): Team[] {
  return standingPoints([...letters].map((letter) => ({ team: letter as Team, undo: letter === '-' }))).map(({ team }) => team);
}

async function playersOf(db: Db, matchIds: string[]): Promise<(MatchView['players'][number] & { matchId: string })[]> {
  return db
    .select({
      matchId: matchPlayers.matchId,
      slot: matchPlayers.slot,
      team: matchPlayers.team,
      userId: matchPlayers.userId,
      name: sql<string>`coalesce(${users.displayName}, ${matchPlayers.guestName},
        (select disputer.display_name from users disputer where disputer.id = ${matchPlayers.disputedBy}))`,
      deleted: sql<boolean>`${users.deletedAt} is not null`,
      avatarUrl: users.avatarUrl,
      level: sql<number | null>`${users.level}::float8 / 100`,
      levelMatches: users.levelMatches,
      racket: sql<{ id: string; name: string } | null>`(select json_build_object('id', r.id, 'name', r.brand || ' ' || r.model)
        from ${rackets} r where r.id = ${matchPlayers.racketId})`,
      disputed: sql<boolean>`${matchPlayers.disputedBy} is not null`,
    })
    .from(matchPlayers)
    .leftJoin(users, eq(users.id, matchPlayers.userId))
    .where(inArray(matchPlayers.matchId, matchIds))
    .orderBy(matchPlayers.slot);
}

/** The matches as this viewer sees them, in the order of the ids. It checks no access. A null viewer has no note or level change. */
export async function matchViews(db: Db, viewerId: string | null, matchIds: readonly string[]): Promise<MatchView[]> {
  if (matchIds.length === 0) return [];
  const rows = await db
    .select({
      match: getTableColumns(matches),
      letters: eventLetters,
      venue: { id: venues.id, name: venues.name },
      note: matchNotes.note,
      level: { before: levelHistory.before, after: levelHistory.after },
    })
    .from(matches)
    .leftJoin(venues, eq(venues.id, matches.venueId))
    .leftJoin(matchNotes, and(eq(matchNotes.matchId, matches.id), sql`${matchNotes.userId} = ${viewerId}`))
    .leftJoin(levelHistory, and(eq(levelHistory.matchId, matches.id), sql`${levelHistory.userId} = ${viewerId}`))
    .where(inArray(matches.id, [...matchIds]));
  const players = await playersOf(db, [...matchIds]);

  const views = new Map(
    rows.map(({ match, letters, venue, note, level }): [string, MatchView] => [
      match.id,
      {
        ...match,
        venue,
        note,
        levelChange: level && match.rated ? { before: level.before / 100, after: level.after / 100 } : null,
        players: players.filter((player) => player.matchId === match.id),
        score: scoreMatch(match, pointsOf(letters), match.servePicks),
      },
    ]),
  );
  return matchIds.flatMap((id) => views.get(id) ?? []);
}

export async function eventsOf(db: Db, matchId: string, afterSeq = 0): Promise<z.output<typeof matchEvent>[]> {
  const rows = await db
    .select()
    .from(pointEvents)
    .where(and(eq(pointEvents.matchId, matchId), gt(pointEvents.seq, afterSeq)))
    .orderBy(pointEvents.seq);
  return rows.map((row) => ({ ...row, undo: row.team === null }));
}
