import type { Match, MatchEvent, NewMatch, SetAsideTaps } from '@padel/contract';
import type { ServePick, Slot, Team } from '@padel/rules';

/** A point or an undo, logged or not. */
export type Move = { id: string; deviceId: string; team: Team | null; undo: boolean; createdAt: string; typed?: boolean };

/** A move with its place in the log as this device saw it. `prev` is whole, since the log may hold that rally under another id. */
export type Tap = Move & { seq: number; prev: Omit<Move, 'deviceId'> | null };

export type Content =
  | { kind: 'create'; body: NewMatch; draft: Match }
  | { kind: 'taps'; taps: Tap[] }
  /** `seq` is the last event before the pick. */
  | { kind: 'server'; pick: ServePick; seq: number }
  /** `points` is the score that the player ended on, such as "AAB". */
  | { kind: 'end'; points: string; at: string }
  | { kind: 'mvp'; slot: Slot | null }
  | { kind: 'note'; note: string };

/**
 * One entry of a match's outbox. It is written once and never changed, so no kill and no second tab can leave it half
 * updated. `replaces` names the items, taps and set-aside lists that it makes void, which makes an answer a single write.
 */
export type Item = Content & { id: string; order: number; replaces: string[] };

export type ItemOf<Kind extends Item['kind']> = Extract<Item, { kind: Kind }>;

/** What the server last said of a match. */
export type Copy = { match: Match | null; log: MatchEvent[]; setAside: SetAsideTaps[] };

export const NO_COPY: Copy = { match: null, log: [], setAside: [] };

export function tapsOf(item: Item): Tap[] {
  return item.kind === 'taps' ? item.taps : [];
}

/** Gives each move its place after the last of `events`. */
export function chain(events: readonly Move[], moves: readonly Move[]): Tap[] {
  const rallyOf = ({ id, team, undo, createdAt }: Move): Omit<Move, 'deviceId'> => ({ id, team, undo, createdAt });
  return moves.map((move, index) => {
    const prev = moves[index - 1] ?? events.at(-1);
    return { ...rallyOf(move), deviceId: move.deviceId, seq: events.length + index + 1, prev: prev ? rallyOf(prev) : null };
  });
}

/** A player ended it, so it takes no more points. One that the server closed as idle still does. */
export function isClosed(match: Match): boolean {
  return !isRunning(match) && !match.closedIdle;
}

export function isRunning({ state }: Match): boolean {
  return state === 'live' || state === 'setup';
}
