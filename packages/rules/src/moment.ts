import { isRaceWon, isSuddenDeath, pointRace } from './format';
import { playPoint, type MatchState } from './match';
import { otherTeam, plusOne, teamOf, TEAMS, totalOf, type Team } from './team';

/** What hangs on the next point. A match point is listed as a set point too. */
export type Moment = {
  deciding: 'golden' | 'star' | 'tiebreak' | null;
  breakPoint: Team | null;
  setPoint: Team[];
  matchPoint: Team[];
  changeEnds: boolean;
};

export function momentOf(state: MatchState): Moment {
  if (state.decided || state.phase === 'round') {
    return { deciding: null, breakPoint: null, setPoint: [], matchPoint: [], changeEnds: false };
  }
  const race = pointRace(state.rules, state.phase);
  const gamePoint = TEAMS.filter((team) => isRaceWon(race, plusOne(state.points, team)));
  const setPoint = gamePoint.filter((team) => playPoint(state, team).finished.length > state.finished.length);
  return {
    deciding: decidingPoint(state),
    breakPoint: breakPointOf(state, teamOf(state.rotation.server)),
    setPoint,
    matchPoint: setPoint.filter((team) => playPoint(state, team).decided),
    changeEnds: changesEnds(state),
  };
}

/** The single point that ends a game or Fast4's tiebreak, whoever wins it. */
export function decidingPoint({ rules, phase, points }: MatchState): Moment['deciding'] {
  if (phase === 'round' || !isSuddenDeath(pointRace(rules, phase), points)) return null;
  if (phase !== 'game') return 'tiebreak';
  return rules.deuceRule === 'star' ? 'star' : 'golden';
}

/** A break point is any point outside a tiebreak that would win the game for the receivers. */
export function breakPointOf({ rules, phase, points }: MatchState, servers: Team): Team | null {
  const receivers = otherTeam(servers);
  return phase === 'game' && isRaceWon(pointRace(rules, phase), plusOne(points, receivers)) ? receivers : null;
}

/** After each odd game of a set, and every six tiebreak points (Fast4: after four). */
function changesEnds({ rules, phase, points, games, finished }: MatchState): boolean {
  const played = totalOf(points);
  if (played === 0) {
    const gamesPlayed = totalOf(games) || totalOf(finished.at(-1)?.result ?? games);
    return gamesPlayed % 2 === 1;
  }
  if (phase === 'game') return false;
  return phase === 'tiebreak' && rules.format === 'fast4' ? played === 4 : played % 6 === 0;
}
