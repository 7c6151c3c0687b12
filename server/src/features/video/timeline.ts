import { playPoint, scoreOf, startMatch, type Score } from '@padel/rules';
import { eq } from 'drizzle-orm';
import { pointEvents } from '../../db/schema';
import type { MatchView } from '../matches';
import type { Parts } from './parts';
import type { MatchRecording } from './recordings';

export type Timeline = { atSec: number; score: Score }[];
export type Scenes = { players: MatchView['players']; timeline: Timeline };

/** The log as it grew while the camera ran: a point that was taken back shows until its undo. */
export async function scenesOf({ db, matches }: Parts, { matchId, startedAt, durationSec }: MatchRecording): Promise<Scenes> {
  const match = await matches.view(null, matchId);
  const events = await db.select().from(pointEvents).where(eq(pointEvents.matchId, matchId)).orderBy(pointEvents.seq);
  const start = startMatch(match, match.servePicks);
  const states = [start];
  // Two devices' clocks may disagree, but a later event never shows before an earlier one.
  const changes = new Map([[0, start]]);
  let atSec = 0;
  for (const { team, typed, createdAt } of events) {
    atSec = Math.max(atSec, (createdAt.getTime() - startedAt.getTime()) / 1000);
    if (typed || atSec > durationSec) break;
    if (team) states.push(playPoint(states.at(-1) ?? start, team));
    else states.pop();
    changes.set(atSec, states.at(-1) ?? start);
  }
  return { players: match.players, timeline: [...changes].map(([second, state]) => ({ atSec: second, score: scoreOf(state) })) };
}
