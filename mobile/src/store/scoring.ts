import type { Match } from '@padel/contract';
import { isRunning, type MatchSetup, type MatchView, type Scorer } from '@padel/sync';
import { useEffect, useSyncExternalStore } from 'react';
import { useSyncEngine } from './scoring-engine';

export type { MatchSetup, MatchView, Outcome, Point } from '@padel/sync';

export type ScorerView = MatchView &
  Pick<Scorer, 'tap' | 'undo' | 'pickServer' | 'end' | 'saveMvp' | 'saveNote'> & {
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

/** A match as this device has it, without asking the server. */
export function useSyncView(matchId: string): MatchView {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => engine.view(matchId));
}

export function useSyncViews(): MatchView[] {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.views);
}

function useFollowed(matchId: string, scoring: boolean): ScorerView {
  const engine = useSyncEngine();
  const view = useSyncView(matchId);
  useEffect(() => engine.follow(matchId, { scoring }), [engine, matchId, scoring]);
  const { tap, undo, pickServer, end, saveMvp, saveNote } = engine.scorer(matchId);
  return { ...view, ready: view.match !== null || view.missing !== null, tap, undo, pickServer, end, saveMvp, saveNote };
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
