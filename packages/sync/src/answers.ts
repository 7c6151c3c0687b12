import { isDecided, playPoint, startMatch, standingPoints, type MatchRules, type Team } from '@padel/rules';
import type { Dispute } from './branches';
import type { Move } from './items';
import type { Answer, Point } from './types';

export function pointsOf(moves: readonly Move[]): Point[] {
  return standingPoints(moves).flatMap(({ id, team, createdAt, typed = false }) => (team ? [{ id, team, createdAt, typed }] : []));
}

export function teamsOf(points: readonly Point[]): Team[] {
  return points.map(({ team }) => team);
}

export function sharedLength(a: readonly { id: string }[], b: readonly { id: string }[]): number {
  const parting = a.findIndex(({ id }, index) => id !== b[index]?.id);
  return parting === -1 ? a.length : parting;
}

/** The points that stand after each answer. `events` is the log with this device's later taps. */
export function pointsByAnswer(rules: MatchRules, events: readonly Move[], { baseSeq, taps }: Dispute): Record<Answer, Point[]> {
  const agreed = events.slice(0, baseSeq);
  const before = pointsOf(agreed);
  const mine = pointsOf([...agreed, ...taps]);
  const keep = pointsOf(events);
  const untouched = sharedLength(before, mine);
  const undoneByMe = new Set(before.slice(untouched).map(({ id }) => id));
  const after = [...keep.filter(({ id }) => !undoneByMe.has(id)), ...mine.slice(untouched)];
  return { keep, mine: untilDecided(rules, mine), after: untilDecided(rules, after) };
}

function untilDecided(rules: MatchRules, points: Point[]): Point[] {
  let state = startMatch(rules);
  return points.filter(({ team }) => {
    if (isDecided(state)) return false;
    state = playPoint(state, team);
    return true;
  });
}

/** The undos and points that turn one run of points into another. Points keep the time at which they were played. */
export function movesBetween(from: readonly Point[], to: readonly Point[], now: string): Pick<Move, 'team' | 'undo' | 'createdAt'>[] {
  const kept = sharedLength(from, to);
  return [
    ...from.slice(kept).map(() => ({ team: null, undo: true, createdAt: now })),
    ...to.slice(kept).map(({ team, createdAt }) => ({ team, undo: false, createdAt })),
  ];
}
