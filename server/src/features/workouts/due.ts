import { and, eq, gt, isNull, max, min } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '../../clock';
import type { Db } from '../../db/database';
import { matches, matchPlayers, pointEvents, workouts } from '../../db/schema';

const LOOK_BACK = 7 * DAY;
const SHORTEST = MINUTE;
/** A match that was set up early or ended late counts only this far beyond its points. */
const MARGIN = 10 * MINUTE;

type Due = { matchId: string; startedAt: Date; endedAt: Date };

/** A typed result has no played points, so its length is unknown and it gives no workout. */
export async function dueWorkouts(db: Db, userId: string, now: Date): Promise<Due[]> {
  const rows = await db
    .select({
      matchId: matches.id,
      startedAt: matches.startedAt,
      endedAt: matches.endedAt,
      firstPoint: min(pointEvents.createdAt),
      lastPoint: max(pointEvents.createdAt),
    })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .innerJoin(pointEvents, and(eq(pointEvents.matchId, matches.id), eq(pointEvents.typed, false)))
    .leftJoin(workouts, and(eq(workouts.matchId, matches.id), eq(workouts.userId, userId)))
    .where(and(eq(matchPlayers.userId, userId), gt(matchPlayers.endedAt, shifted(now, -LOOK_BACK)), isNull(workouts.matchId)))
    .groupBy(matches.id)
    .orderBy(matches.endedAt);

  return rows.flatMap(({ matchId, startedAt, endedAt, firstPoint, lastPoint }) => {
    if (!endedAt || !firstPoint || !lastPoint) return [];
    const start = Math.max(startedAt.getTime(), firstPoint.getTime() - MARGIN);
    const end = Math.min(endedAt.getTime(), lastPoint.getTime() + MARGIN);
    return end - start < SHORTEST ? [] : { matchId, startedAt: new Date(start), endedAt: new Date(end) };
  });
}
