import type { LevelRange } from '@padel/contract';
import { LEVEL } from '@padel/rules';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '../../clock';
import type { Db } from '../../db/database';
import { levelHistory } from '../../db/schema';
import type { Reply } from '../../http/router';

const DAYS_IN = { month: 30, quarter: 91, year: 365 };
const MAX_POINTS = 300;

const inLevels = (hundredths: unknown): SQL<number> => sql`${hundredths}::float8 / 100`;

/** Select these for the contract's `levelPoint`. */
export const pointColumns = {
  matchId: levelHistory.matchId,
  before: inLevels(levelHistory.before),
  after: inLevels(levelHistory.after),
  at: levelHistory.at,
};

/** Keeps the first and last point, and the lowest and highest of each stretch between, so the curve keeps its shape. */
export function thinned<Point extends { after: number }>(points: Point[]): Point[] {
  if (points.length <= MAX_POINTS) return points;
  const stretch = Math.ceil(points.length / (MAX_POINTS / 2 - 1));
  const kept = new Set([points[0], points.at(-1)]);
  for (let from = 0; from < points.length; from += stretch) {
    const byLevel = points.slice(from, from + stretch).sort((a, b) => a.after - b.after);
    kept.add(byLevel[0]).add(byLevel.at(-1));
  }
  return points.filter((point) => kept.has(point));
}

export async function chartOf(db: Db, userId: string, range: LevelRange, now: Date): Promise<Reply<'GET /users/:id/level-chart'>> {
  const from = range === 'all' ? undefined : shifted(now, -DAYS_IN[range] * DAY);
  const own = eq(levelHistory.userId, userId);
  const points = await db
    .select(pointColumns)
    .from(levelHistory)
    .where(and(own, from && gte(levelHistory.at, from)))
    .orderBy(levelHistory.at, levelHistory.matchId);
  const [previous] = from
    ? await db
        .select(pointColumns)
        .from(levelHistory)
        .where(and(own, lt(levelHistory.at, from)))
        .orderBy(desc(levelHistory.at), desc(levelHistory.matchId))
        .limit(1)
    : [];
  return { from: from ?? points[0]?.at ?? now, to: now, start: previous?.after ?? LEVEL.start / 100, points: thinned(points) };
}
