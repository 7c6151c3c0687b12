import { MAX_EVENTS, type newEvent, type scoreUpdate } from '@padel/contract';
import { isDecided, picksAfterUndo, playPoint, scoreOf, standingPoints, startMatch, type MatchState, type Team } from '@padel/rules';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { DAY, MINUTE, shifted } from '../../clock';
import type { Db } from '../../db/database';
import { matches, pointEvents } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';

export type MatchRow = typeof matches.$inferSelect;
export type EventRow = typeof pointEvents.$inferSelect;
export type IncomingEvent = z.output<typeof newEvent> & { typed?: boolean };
export type StandingPoint = { id: string; team: Team; typed: boolean; createdAt: Date };

/** A match as of one version, with what it takes to judge the next event without reading the events again. */
export type Log = { match: MatchRow; eventIds: readonly string[]; points: readonly StandingPoint[]; progress: MatchState };

const IDLE_LIMIT = { decided: 30 * MINUTE, undecided: DAY };

export function closingTime(decided: boolean, now: Date): Date {
  return shifted(now, decided ? IDLE_LIMIT.decided : IDLE_LIMIT.undecided);
}

export function replay(match: MatchRow, points: readonly StandingPoint[]): MatchState {
  return points.reduce((progress, { team }) => playPoint(progress, team), startMatch(match, match.servePicks));
}

export function toScoreUpdate({ match, progress }: Log): z.output<typeof scoreUpdate> {
  const { id: matchId, version, seq, state, lastContactAt } = match;
  return { matchId, version, seq, state, lastContactAt, score: scoreOf(progress) };
}

export async function loadLog(db: Db, matchId: string, { lock = false } = {}): Promise<Log> {
  const query = db.select().from(matches).where(eq(matches.id, matchId));
  const [match] = await (lock ? query.for('no key update') : query);
  if (!match) throw notFound('match');
  const { id, team, typed, createdAt } = pointEvents;
  // The limit leaves out events that were committed after the match was read.
  const events = await db
    .select({ id, team, typed, createdAt })
    .from(pointEvents)
    .where(eq(pointEvents.matchId, matchId))
    .orderBy(pointEvents.seq)
    .limit(match.seq);
  const points = standingPoints(events.map((event) => ({ ...event, undo: event.team === null }))) as StandingPoint[];
  return { match, eventIds: events.map((event) => event.id), points, progress: replay(match, points) };
}

function checkPlace({ seq, prevId }: IncomingEvent, eventIds: readonly string[]): void {
  const head = eventIds.length;
  if (seq <= head) throw new ApiError('seq_taken', `Event ${seq} exists already. Fetch the log and continue at ${head + 1}.`, 'seq');
  if (seq > head + 1) throw new ApiError('seq_gap', `Event ${seq} would leave a gap: the next one is ${head + 1}.`, 'seq');
  if (prevId !== undefined && prevId !== (eventIds.at(-1) ?? null)) {
    throw new ApiError('history_differs', `Event ${seq} follows an event that is not the latest in the log.`, 'prevId');
  }
  if (seq > MAX_EVENTS) throw new ApiError('log_full', `A match can hold ${MAX_EVENTS} events.`);
}

function checkUndo({ seq, undoes }: IncomingEvent, latest: StandingPoint | undefined): StandingPoint {
  if (!latest) throw new ApiError('nothing_to_undo', `Event ${seq} is an undo, and no point is left to undo.`);
  if (undoes && undoes !== latest.id)
    throw new ApiError('undo_not_latest', `Event ${seq} undoes a point that is not the latest.`, 'undoes');
  return latest;
}

/** The log with these events at its head, and the rows to store for them. Throws at the first event that does not fit. */
export function extendLog(log: Log, events: readonly IncomingEvent[], caller: Caller, now: Date): { log: Log; rows: EventRow[] } {
  const match = { ...log.match };
  const eventIds = [...log.eventIds];
  const points = [...log.points];
  let progress: MatchState | null = log.progress;

  const rows = events.map((event): EventRow => {
    checkPlace(event, eventIds);
    const { seq, deviceId, id = randomUUID(), team = null, typed = false } = event;
    if (event.id && eventIds.includes(id)) throw new ApiError('duplicate_event', `Event ${seq} has the id of an earlier event.`, 'id');
    const createdAt = event.createdAt && event.createdAt < now ? event.createdAt : now;
    let undoes: string | null = null;
    if (team) {
      progress ??= replay(match, points);
      if (isDecided(progress)) throw new ApiError('match_decided', `Event ${seq} is a point after the one that decided the match.`);
      progress = playPoint(progress, team);
      points.push({ id, team, typed, createdAt });
    } else {
      undoes = checkUndo(event, points.at(-1)).id;
      const teams = points.map((point) => point.team);
      match.servePicks = picksAfterUndo(match, teams, match.servePicks, points.length - 1);
      points.pop();
      progress = null;
    }
    eventIds.push(id);
    if (createdAt < match.startedAt) match.startedAt = createdAt;
    return { matchId: match.id, seq, id, team, undoes, typed, deviceId, deviceKind: caller.kind, userId: caller.userId, createdAt };
  });

  progress ??= replay(match, points);
  Object.assign(match, { seq: eventIds.length, lastContactAt: now, closesAt: closingTime(isDecided(progress), now) });
  return { log: { match, eventIds, points, progress }, rows };
}
