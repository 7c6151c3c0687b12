import { isMatchTiebreak, isRaceWon, isSuddenDeath, pointRace, setRace, type MatchRules, type Phase } from './format';
import { correctServer, handOvers, openRotation, passServe, type Rotation, type ServePick } from './serve';
import { AMERICANO_PAIRINGS, FIXED_PAIRING, leaderOf, otherTeam, plusOne, teamOf, totalOf } from './team';
import type { Pair, Pairing, Slot, Team } from './team';

/** A match after some points. Immutable, and opaque outside this package: read it with `scoreOf`. */
export type MatchState = {
  readonly rules: MatchRules;
  readonly picks: ReadonlyMap<number, Slot>;
  /** Finished sets, or Americano's finished rounds. */
  readonly finished: readonly { readonly result: Pair; readonly tiebreak: Pair | null }[];
  readonly games: Pair;
  /** Rallies won in the running game, tiebreak or round. */
  readonly points: Pair;
  readonly phase: Phase;
  readonly rotation: Rotation;
  readonly pointsPlayed: number;
  readonly decided: boolean;
};

export function startMatch(rules: MatchRules, servePicks: readonly ServePick[] = []): MatchState {
  return applyPick({
    rules,
    picks: new Map(servePicks.map(({ atPoint, slot }) => [atPoint, slot])),
    finished: [],
    games: [0, 0],
    points: [0, 0],
    phase: rules.format === 'americano' ? 'round' : 'game',
    rotation: openRotation(FIXED_PAIRING, 'A', 0),
    pointsPlayed: 0,
    decided: false,
  });
}

/** The match after one more point. A decided match is returned as it is. */
export function playPoint(state: MatchState, team: Team): MatchState {
  if (state.decided) return state;
  const scored = { ...state, points: plusOne(state.points, team), pointsPlayed: state.pointsPlayed + 1 };
  return applyPick(settle(scored, team));
}

export function playPoints(state: MatchState, points: readonly Team[]): MatchState {
  return points.reduce(playPoint, state);
}

export function isDecided(state: MatchState): boolean {
  return state.decided;
}

/** Who plays with whom now; in a decided Americano, the last round's pairing. */
export function pairingOf({ phase, finished, decided }: MatchState): Pairing {
  return phase === 'round' ? roundPairing(finished.length - Number(decided)) : FIXED_PAIRING;
}

export function roundPairing(roundIndex: number): Pairing {
  return AMERICANO_PAIRINGS[roundIndex] ?? FIXED_PAIRING;
}

function applyPick(state: MatchState): MatchState {
  const slot = state.picks.get(state.pointsPlayed);
  return slot === undefined ? state : { ...state, rotation: correctServer(pairingOf(state), state.rotation, slot) };
}

function settle(state: MatchState, team: Team): MatchState {
  const { rules, phase, points } = state;
  const played = totalOf(points);
  if (phase === 'round') {
    if (played >= rules.pointsPerRound) return finishRound(state);
  } else if (isRaceWon(pointRace(rules, phase), points)) {
    return finishGame(state, team);
  }
  const sameServer = handOvers(rules, phase, played) === handOvers(rules, phase, played - 1);
  return sameServer ? state : { ...state, rotation: passServe(pairingOf(state), state.rotation) };
}

function finishRound(state: MatchState): MatchState {
  const finished = [...state.finished, { result: state.points, tiebreak: null }];
  const rotation = openRotation(roundPairing(finished.length), 'A', state.rotation.turn + 1);
  return { ...state, finished, points: [0, 0], rotation, decided: finished.length === AMERICANO_PAIRINGS.length };
}

function finishGame(state: MatchState, team: Team): MatchState {
  const race = setRace(state.rules);
  const games = plusOne(state.games, team);
  if (state.phase === 'matchTiebreak') return finishSet(state, team, state.points);
  if (isRaceWon(race, games)) return finishSet(state, team, games);
  const phase = isSuddenDeath(race, games) ? 'tiebreak' : 'game';
  return { ...state, games, points: [0, 0], phase, rotation: passServe(FIXED_PAIRING, state.rotation) };
}

function finishSet(state: MatchState, team: Team, result: Pair): MatchState {
  const { rules, phase, points, rotation } = state;
  const finished = [...state.finished, { result, tiebreak: phase === 'tiebreak' ? points : null }];
  // The pair that did not open the last game or tiebreak opens the next set.
  const lastServers = teamOf(rotation.server);
  const opener = handOvers(rules, phase, totalOf(points) - 1) % 2 === 0 ? otherTeam(lastServers) : lastServers;
  const decided = finished.filter((set) => leaderOf(set.result) === team).length >= rules.setsToWin;
  return {
    ...state,
    finished,
    games: [0, 0],
    points: [0, 0],
    phase: !decided && isMatchTiebreak(rules, finished.length) ? 'matchTiebreak' : 'game',
    rotation: openRotation(FIXED_PAIRING, opener, rotation.turn + 1),
    decided,
  };
}
