import type { newMatch } from '@padel/contract';
import { POINTS_PER_ROUND, type MatchRules } from '@padel/rules';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { matchDeleted } from '../../access';
import type { Tx } from '../../db/database';
import { matches, matchPlayers, matchTombstones, rackets, venues } from '../../db/schema';
import { tellFriends } from './friends-watching';
import { closingTime } from './log';
import type { Parts } from './parts';
import { ifKnown, seatPlayers, userIdsOf } from './seating';

export type MatchSetup = z.output<typeof newMatch>;

/** Fills in the defaults, and drops what the format has no use for. */
export function rulesOf({
  format,
  deuceRule,
  setsToWin = 2,
  finalSet = null,
  pointsPerRound,
}: Partial<MatchRules> & Pick<MatchRules, 'format'>): MatchRules {
  const sets = format === 'americano' ? 1 : setsToWin;
  return {
    format,
    deuceRule: deuceRule ?? (format === 'fast4' ? 'golden' : 'advantage'),
    setsToWin: sets,
    finalSet: sets === 2 ? finalSet : null,
    pointsPerRound: pointsPerRound ?? POINTS_PER_ROUND.usual,
  };
}

/** Gives false, and changes nothing, if a match with this id exists. */
export async function createMatch({ clock, realtime }: Parts, tx: Tx, ownerId: string, id: string, setup: MatchSetup): Promise<boolean> {
  const now = clock.now();
  const startedAt = setup.startedAt && setup.startedAt < now ? setup.startedAt : now;
  const venueId = await ifKnown(tx, venues, setup.venueId);
  const created = await tx
    .insert(matches)
    .values({ ...rulesOf(setup), id, ownerId, venueId, state: 'live', startedAt, lastContactAt: now, closesAt: closingTime(false, now) })
    .onConflictDoNothing()
    .returning({ id: matches.id });
  if (created.length === 0) return false;
  // After the insert, which has waited for any deletion under way.
  if (await tx.$count(matchTombstones, eq(matchTombstones.id, id))) throw matchDeleted();

  const racketId = await ifKnown(tx, rackets, setup.racketId);
  const players = await seatPlayers(tx, ownerId, setup.players);
  await tx
    .insert(matchPlayers)
    .values(players.map((player) => ({ ...player, matchId: id, racketId: player.userId === ownerId ? racketId : null })));
  tx.afterCommit(() => realtime.changed(userIdsOf(ownerId, players), 'matches'));
  await tellFriends(tx, realtime, id);
  return true;
}
