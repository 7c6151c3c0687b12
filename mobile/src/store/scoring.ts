import type { Match } from '@padel/contract';
import { isRunning, type MatchSetup, type MatchView, type Scorer, type SyncEngine } from '@padel/sync';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { useSyncEngine } from './scoring-engine';

export type { MatchSetup, MatchView, Outcome, Point } from '@padel/sync';

export type ScoringActions = Pick<Scorer, 'tap' | 'undo' | 'pickServer' | 'end' | 'saveMvp' | 'saveNote'>;

export type ScorerView = MatchView &
  ScoringActions & {
    /** The match is there, or known to be missing. */
    ready: boolean;
  };

export type LocalMatches = {
  ready: boolean;
  /** The player's running matches, from any device, newest first. */
  running: Match[];
  /** Ended on this device, and the server does not have all of it yet. */
  unsent: Match[];
  /** Removes a match from this device, for one that is being deleted. */
  forget: (matchId: string) => Promise<void>;
};

/** Resolves to the new match's id, or to null if it could not be stored. It needs no network. */
export function useStartMatch(): (setup: MatchSetup) => Promise<string | null> {
  const engine = useSyncEngine();
  return (setup) => engine.create(setup);
}

type Subscribe = SyncEngine['subscribe'];

const unsubscribed: Subscribe = () => () => undefined;

function afterEachPaint(engine: SyncEngine): Subscribe {
  return (listener) => engine.subscribe(() => void afterPaint().then(listener));
}

/** Gives back each value with the parts that equal the last one's kept as the same objects. */
function keepingEqualParts<Value>(): (next: Value) => Value {
  let last: Value | undefined;
  return (next) => (last = copyWithStructuralSharing(last, next));
}

/** Plain data picked from a match, in the frame in which it changes. It renders only when that data differs. */
export function useMatchPart<Part>(matchId: string, pick: (view: MatchView) => Part): Part {
  const engine = useSyncEngine();
  const [keep] = useState(keepingEqualParts<Part>);
  return useSyncExternalStore(engine.subscribe, () => keep(pick(engine.view(matchId))));
}

/** A match as this device has it, without asking the server. It follows a frame behind, so that a tap's score is painted first. */
export function useSyncView(matchId: string): MatchView {
  const engine = useSyncEngine();
  return useSyncExternalStore(afterEachPaint(engine), () => engine.view(matchId));
}

/** A screen that lies under another, as Home does under the scorer, catches up when it is in front again. */
export function useSyncViews(): MatchView[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(useIsFocused() ? engine.subscribe : unsubscribed, engine.views);
}

export function useScoringActions(matchId: string): ScoringActions {
  const { tap, undo, pickServer, end, saveMvp, saveNote } = useSyncEngine().scorer(matchId);
  return { tap, undo, pickServer, end, saveMvp, saveNote };
}

/** Keeps a match fresh. `scoring` also tells its other devices that this one is on it. */
export function useFollowing(matchId: string, { scoring }: { scoring: boolean }): void {
  const engine = useSyncEngine();
  useEffect(() => engine.follow(matchId, { scoring }), [engine, matchId, scoring]);
}

function useFollowed(matchId: string, scoring: boolean): ScorerView {
  const engine = useSyncEngine();
  const view = useSyncExternalStore(engine.subscribe, () => engine.view(matchId));
  const actions = useScoringActions(matchId);
  useFollowing(matchId, { scoring });
  return { ...view, ...actions, ready: view.match !== null || view.missing !== null };
}

/** Scores a match, and tells its other devices that this one is on it. */
export function useScorer(matchId: string): ScorerView {
  return useFollowed(matchId, true);
}

/** Keeps one of the player's matches fresh, with what the outbox still holds applied. */
export function useMatchView(matchId: string): ScorerView {
  return useFollowed(matchId, false);
}

export function useLocalMatches(): LocalMatches {
  const engine = useSyncEngine();
  const ready = useSyncExternalStore(engine.subscribe, () => engine.ready);
  const known = useSyncViews()
    .flatMap(({ match, unsent }) => (match ? [{ match, unsent }] : []))
    .sort((a, b) => b.match.startedAt.localeCompare(a.match.startedAt));
  return {
    ready,
    running: known.filter(({ match }) => isRunning(match)).map(({ match }) => match),
    unsent: known.filter(({ match, unsent }) => unsent && !isRunning(match)).map(({ match }) => match),
    forget: (matchId) => engine.forget(matchId),
  };
}
