import type { LevelForm } from '@padel/contract';
import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import type { Db } from '../../db/database';
import { levelHistory, users } from '../../db/schema';
import { publicUserColumns } from '../accounts';

type Tally = { won: number; lost: number };

const FORM_MATCHES = 5;
const RECORD_MATCHES = 100;
const MIN_MEETINGS = 2;

function resultOf(results: string): LevelForm['results'][number]['result'] {
  const lead = results.split('W').length - results.split('L').length;
  return lead === 0 ? 'drawn' : lead > 0 ? 'won' : 'lost';
}

/** One win and one loss are added to each record, so that 6–1 counts for more than 2–0. */
function mostOften<Record extends Tally>(records: Record[], counted: keyof Tally): Record | null {
  const share = (record: Tally): number => (record[counted] + 1) / (record.won + record.lost + 2);
  const candidates = records.filter((record) => record[counted] > 0 && record.won + record.lost >= MIN_MEETINGS);
  return candidates.sort((a, b) => share(b) - share(a) || b[counted] - a[counted])[0] ?? null;
}

export async function formOf(db: Db, userId: string): Promise<LevelForm> {
  const latest = (limit: number) =>
    db
      .select({ matchId: levelHistory.matchId, results: levelHistory.results })
      .from(levelHistory)
      .where(eq(levelHistory.userId, userId))
      .orderBy(desc(levelHistory.at), desc(levelHistory.matchId))
      .limit(limit);
  const mine = latest(RECORD_MATCHES).as('mine');
  const together = sql<boolean>`${levelHistory.results} = ${mine.results}`;
  const records = await db
    .select({
      player: publicUserColumns,
      together,
      won: sql<number>`count(*) filter (where ${mine.results} = 'W')`,
      lost: sql<number>`count(*) filter (where ${mine.results} = 'L')`,
    })
    .from(mine)
    .innerJoin(levelHistory, eq(levelHistory.matchId, mine.matchId))
    .innerJoin(users, eq(users.id, levelHistory.userId))
    .where(and(not(eq(users.id, userId)), isNull(users.deletedAt)))
    .groupBy(users.id, together)
    .having(not(blockedBetween(userId, users.id)))
    .orderBy(users.username);
  const partners = records.filter((record) => record.together);
  const opponents = records.filter((record) => !record.together);
  return {
    results: (await latest(FORM_MATCHES)).reverse().map(({ matchId, results }) => ({ matchId, result: resultOf(results) })),
    bestPartner: mostOften(partners, 'won'),
    toughestOpponent: mostOften(opponents, 'lost'),
  };
}
