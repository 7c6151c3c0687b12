import { isDeepStrictEqual } from 'node:util';
import { scoreOf } from '@padel/rules';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../access';
import type { Tx } from '../../db/database';
import { americanoRounds, matches, matchPlayers, pointEvents } from '../../db/schema';
import { tellFriends } from './friends-watching';
import { extendLog, loadLog, replay, toScoreUpdate, type IncomingEvent, type Log, type MatchRow, type StandingPoint } from './log';
import type { Parts } from './parts';
import { userIdsOf, type PlayerRow } from './seating';

/** A locked match. Whatever is set here is stored when the change ends, with all that follows from it. */
export type MatchDraft = {
  tx: Tx;
  readonly match: MatchRow;
  readonly points: readonly StandingPoint[];
  readonly log: Log;
  /** Assign a new array to change seats. */
  players: readonly PlayerRow[];
  /** For a match that has ended, `finished` or `abandoned` and the winner are derived, and so is a missing `endedAt`. */
  set(changes: Partial<Omit<MatchRow, 'id' | 'version' | 'seq' | 'rated' | 'winnerTeam'>>): void;
  /** Checks the events against the rules, whatever the match's state. */
  append(caller: Caller, events: readonly IncomingEvent[]): Promise<void>;
};

export type Snapshot = { log: Log; players: readonly PlayerRow[] };

export async function lockMatch(tx: Tx, matchId: string): Promise<Snapshot> {
  const log = await loadLog(tx, matchId, { lock: true });
  return { log, players: await tx.select().from(matchPlayers).where(eq(matchPlayers.matchId, matchId)).orderBy(matchPlayers.slot) };
}

function withOutcome({ log, players }: Snapshot, now: Date): Log {
  const { match } = log;
  if (match.state === 'live') return { ...log, match: { ...match, closedIdle: false, winnerTeam: 'none', rated: false, endedAt: null } };
  const { decided, winner } = scoreOf(log.progress);
  const endedAt = match.endedAt ?? log.points.at(-1)?.createdAt ?? match.startedAt;
  const rated = decided && players.every((player) => player.userId);
  return {
    ...log,
    match: {
      ...match,
      state: decided ? 'finished' : 'abandoned',
      winnerTeam: winner ?? 'none',
      rated,
      endedAt: endedAt < now ? endedAt : now,
    },
  };
}

const seatedIds = ({ players }: Snapshot): (string | null)[] => players.map((player) => player.userId);

const roundsOf = ({ match, progress }: Log) => (match.state === 'live' ? [] : (scoreOf(progress).americano?.rounds ?? []));

/** All that a match contributes to levels. */
function ratingFacts(snapshot: Snapshot | null): unknown {
  if (!snapshot?.log.match.rated) return null;
  return [snapshot.log.match.endedAt, snapshot.log.match.winnerTeam, roundsOf(snapshot.log), seatedIds(snapshot)];
}

/** `after` is null when the match is deleted. */
export async function replayLevelsIfNeeded({ levels }: Parts, tx: Tx, before: Snapshot, after: Snapshot | null): Promise<void> {
  if (isDeepStrictEqual(ratingFacts(before), ratingFacts(after))) return;
  const rated = [before, after].filter((snapshot): snapshot is Snapshot => snapshot?.log.match.rated === true);
  await levels.queueReplay(tx, {
    matchId: before.log.match.id,
    since: new Date(Math.min(...rated.map(({ log }) => Number(log.match.endedAt)))),
    userIds: userIdsOf(
      null,
      rated.flatMap(({ players }) => players),
    ),
  });
}

async function store(tx: Tx, before: Snapshot, { log, players }: Snapshot): Promise<void> {
  const { id: matchId, ...columns } = log.match;
  await tx.update(matches).set(columns).where(eq(matches.id, matchId));
  if (!isDeepStrictEqual(before.players, players)) {
    // Replaced rather than updated, since two players may swap seats.
    await tx.delete(matchPlayers).where(eq(matchPlayers.matchId, matchId));
    await tx.insert(matchPlayers).values([...players]);
  }
  const rounds = roundsOf(log);
  if (!isDeepStrictEqual(roundsOf(before.log), rounds)) {
    await tx.delete(americanoRounds).where(eq(americanoRounds.matchId, matchId));
    const rows = rounds.map(({ pairing, points: [pointsA, pointsB] }, index) => ({ matchId, round: index + 1, pairing, pointsA, pointsB }));
    if (rows.length > 0) await tx.insert(americanoRounds).values(rows);
  }
}

export function announce({ bus, realtime }: Parts, log: Log): void {
  realtime.toMatch(log.match.id, 'score:update', toScoreUpdate(log));
  bus.publish('matchAdvanced', { matchId: log.match.id, version: log.match.version });
}

/** The one way to alter a match, apart from the plain appends of `append.ts`. */
export async function changeMatch(
  parts: Parts,
  tx: Tx,
  matchId: string,
  change: (draft: MatchDraft) => Promise<void> | void,
): Promise<Log> {
  const { bus, clock, realtime } = parts;
  const before = await lockMatch(tx, matchId);
  let log = before.log;
  const draft: MatchDraft = {
    tx,
    players: before.players,
    get log() {
      return log;
    },
    get match() {
      return log.match;
    },
    get points() {
      return log.points;
    },
    set(changes) {
      const match = { ...log.match, ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)) };
      log = { ...log, match, progress: replay(match, log.points) };
    },
    async append(caller, events) {
      if (events.length === 0) return;
      const extended = extendLog(log, events, caller, clock.now());
      await tx.insert(pointEvents).values(extended.rows);
      log = extended.log;
    },
  };
  await change(draft);

  log = withOutcome(draft, clock.now());
  const players = draft.players.map((player) => ({ ...player, endedAt: log.match.endedAt })).sort((one, other) => one.slot - other.slot);
  if (isDeepStrictEqual([log.match, players], [before.log.match, before.players])) return log;
  const after = { log: { ...log, match: { ...log.match, version: log.match.version + 1 } }, players };
  await store(tx, before, after);
  await replayLevelsIfNeeded(parts, tx, before, after);

  const wasLive = before.log.match.state === 'live';
  const isLive = after.log.match.state === 'live';
  if (wasLive !== isLive) await tellFriends(tx, realtime, matchId);
  tx.afterCommit(() => {
    if (!isDeepStrictEqual(seatedIds(before), seatedIds(after))) bus.publish('accessChanged', { matchIds: [matchId] });
    announce(parts, after.log);
    const onlyScored = wasLive && isLive && isDeepStrictEqual(before.players, players);
    if (!onlyScored) realtime.changed(userIdsOf(log.match.ownerId, [...before.players, ...players]), 'matches');
  });
  return after.log;
}
