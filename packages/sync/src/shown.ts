import type { Match } from '@padel/contract';
import { pickServer, picksAfterUndo, scoreMatch, type ServePick } from '@padel/rules';
import { pointsByAnswer, pointsOf, teamsOf } from './answers';
import type { Dispute } from './branches';
import { isClosed, isRunning, type Copy, type ItemOf, type Move, type Tap } from './items';
import { holdsWork, isUnsent, waitingTaps, type Outbox } from './outbox';
import type { MatchView, Parked, Question } from './types';

/** The error code with which the server refused each kind of item. Kept in memory, so a relaunch tries once more. */
export type Refusals = ReadonlyMap<Parked['what'], string>;

export type Shown = Omit<MatchView, 'id' | 'connection' | 'prompt' | 'presence'> & {
  /** The log, then the taps that continue it. */
  events: Move[];
};

/** The server's copy with the outbox laid over it. */
export function show(copy: Copy, outbox: Outbox, refusals: Refusals): Shown {
  const base = copy.match ?? outbox.create?.draft;
  const refused = refusals.get('match');
  const missing = refused === 'match_deleted' ? 'deleted' : refused && !outbox.create ? 'not_found' : null;
  const counts = { waiting: waitingTaps(outbox), unsent: isUnsent(outbox) };
  const closed = base !== undefined && isClosed(base);
  const taps = closed ? [] : outbox.live;
  const events = [...copy.log, ...taps];

  const park = (what: Parked['what'], code: string, lost: Move[] = [], baseSeq = copy.log.length): Parked => ({
    what,
    code,
    taps: lost,
    score: base && lost.length > 0 ? scoreMatch(base, teamsOf(pointsOf([...copy.log.slice(0, baseSeq), ...lost]))) : null,
    note: what === 'note' || what === 'match' ? (outbox.note?.note ?? null) : null,
  });
  const ownTaps = [...outbox.live, ...outbox.held, ...outbox.disputes.flatMap((dispute) => (dispute.from === 'here' ? dispute.taps : []))];
  const wholeMatch = refused && (holdsWork(outbox) || outbox.create) ? [park('match', refused, ownTaps)] : [];

  if (!base || missing) {
    return { ...counts, match: null, missing, events, points: [], canScore: false, canUndo: false, questions: [], parked: wholeMatch };
  }

  const points = pointsOf(events);
  const teams = teamsOf(points);
  const servePicks = picksAfter(base, copy.log, taps, closed ? [] : outbox.picks);
  const score = scoreMatch(base, teams, servePicks);
  // Ending a match whose score has since moved would stop it under the others' hands.
  const ending = !closed && outbox.end && (score.decided || outbox.end.points === teams.join('')) ? outbox.end : undefined;

  const match: Match = { ...base, seq: events.length, servePicks, score, note: outbox.note ? outbox.note.note || null : base.note };
  if (outbox.mvp) match.mvpSlot = outbox.mvp.slot;
  if (ending) {
    match.state = score.decided ? 'finished' : 'abandoned';
    match.winnerTeam = score.winner ?? 'none';
    match.endedAt = points.at(-1)?.createdAt ?? ending.at;
    match.closedIdle = false;
  } else if (taps.length > 0 && !isRunning(base)) {
    Object.assign(match, { state: 'live', winnerTeam: 'none', endedAt: null, closedIdle: false });
  }

  const parked = [...wholeMatch];
  const late = closed ? [...outbox.live, ...outbox.held, ...outbox.disputes.flatMap((dispute) => dispute.taps)] : [];
  if (late.length > 0) parked.push(park('taps', 'match_closed', late, outbox.live.length ? undefined : outbox.disputes[0]?.baseSeq));
  if (!closed && outbox.end && !ending && outbox.disputes.length === 0) parked.push(park('end', 'played_on'));
  const pending = { taps: taps.length > 0, server: outbox.picks.length > 0, end: ending, mvp: outbox.mvp, note: outbox.note };
  for (const [what, code] of refusals) if (what !== 'match' && pending[what]) parked.push(park(what, code, what === 'taps' ? taps : []));

  return {
    ...counts,
    match,
    missing,
    events,
    points,
    canScore: !isClosed(match) && !score.decided,
    canUndo: !isClosed(match) && points.length > 0,
    questions: closed ? [] : outbox.disputes.map((dispute) => questionOf(match, events, dispute)),
    parked,
  };
}

function questionOf(match: Match, events: readonly Move[], dispute: Dispute): Question {
  const { keep, mine, after } = pointsByAnswer(match, events, dispute);
  const { id, kind, from, taps } = dispute;
  const scores = {
    keep: scoreMatch(match, teamsOf(keep)),
    mine: scoreMatch(match, teamsOf(mine)),
    after: scoreMatch(match, teamsOf(after)),
  };
  return { id, kind, from, taps, scores };
}

/** The serve picks that the server will hold once it has taken these taps and picks in their order. */
export function picksAfter(match: Match, log: readonly Move[], taps: readonly Tap[], picks: readonly ItemOf<'server'>[]): ServePick[] {
  let result = match.servePicks;
  if (result.length === 0 && picks.length === 0) return result;
  const teams = teamsOf(pointsOf(log));
  const queued = [...picks];
  const applyUpTo = (seq: number): void => {
    for (let next = queued[0]; next && next.seq <= seq; next = queued[0]) {
      if (next.pick.atPoint <= teams.length) result = pickServer(result, next.pick);
      queued.shift();
    }
  };
  for (const tap of taps) {
    applyUpTo(tap.seq - 1);
    if (tap.team) {
      teams.push(tap.team);
    } else {
      result = picksAfterUndo(match, teams, result, teams.length - 1);
      teams.pop();
    }
  }
  applyUpTo(Infinity);
  return result;
}
