import { americanoStandings, type AmericanoRound, type Standing } from './americano';
import type { MatchRules, Phase } from './format';
import { pairingOf, playPoints, roundPairing, startMatch, type MatchState } from './match';
import { momentOf, type Moment } from './moment';
import type { ServePick } from './serve';
import { leaderOf, type Pair, type Pairing, type Slot, type Team } from './team';

export type Score = {
  /** Finished sets; a match tiebreak as its points. Empty in Americano. */
  sets: Pair[];
  /** For each finished set, its tiebreak's points. Null for a match tiebreak. */
  tiebreaks: (Pair | null)[];
  games: Pair;
  /** "0", "15", "30", "40" or "AD"; in a tiebreak or round, the counts. */
  points: [string, string];
  /** How many deuces the running game has reached. */
  deuceCount: number;
  servingSlot: Slot;
  phase: Phase;
  pointsPlayed: number;
  decided: boolean;
  /** Always null in Americano, which ranks players instead. */
  winner: Team | null;
  moment: Moment;
  americano: null | {
    /** From 1 to 3. */
    round: number;
    pairing: Pairing;
    /** Finished rounds. */
    rounds: AmericanoRound[];
    /** Best first, the running round included. */
    standings: Standing[];
  };
};

const CALLS = ['0', '15', '30'];

/** The score after these standing points. Points after the decision are ignored. */
export function scoreMatch(rules: MatchRules, points: readonly Team[], servePicks: readonly ServePick[] = []): Score {
  return scoreOf(playPoints(startMatch(rules, servePicks), points));
}

export function scoreOf(state: MatchState): Score {
  const { phase, decided, pointsPlayed } = state;
  const [a, b] = state.points;
  const sets = phase === 'round' ? [] : state.finished;
  const lastSet = sets.at(-1);
  return {
    sets: sets.map(({ result }) => [...result]),
    tiebreaks: sets.map(({ tiebreak }) => tiebreak && [...tiebreak]),
    games: [...state.games],
    points: phase === 'game' ? [call(a, b), call(b, a)] : [String(a), String(b)],
    deuceCount: phase === 'game' ? Math.max(0, Math.min(a, b) - 2) : 0,
    servingSlot: state.rotation.server,
    phase,
    pointsPlayed,
    decided,
    winner: decided && lastSet ? leaderOf(lastSet.result) : null,
    moment: momentOf(state),
    americano: phase === 'round' ? americanoOf(state) : null,
  };
}

function call(own: number, other: number): string {
  return own > 3 && own > other ? 'AD' : (CALLS[own] ?? '40');
}

// Pairings are copied because stores freeze or edit what they are given.
function copyOf({ A, B }: Pairing): Pairing {
  return { A: [...A], B: [...B] };
}

function americanoOf(state: MatchState): Score['americano'] {
  const pairing = copyOf(pairingOf(state));
  const rounds = state.finished.map(({ result }, index): AmericanoRound => ({ pairing: copyOf(roundPairing(index)), points: [...result] }));
  return {
    round: state.decided ? rounds.length : rounds.length + 1,
    pairing,
    rounds,
    standings: americanoStandings([...rounds, { pairing, points: state.points }]),
  };
}
