export { americanoStandings, type AmericanoRound, type Standing } from './americano';
export { standingPoints } from './event-log';
export { isMatchTiebreak, POINTS_PER_ROUND, type DeuceRule, type Format, type MatchRules, type Phase } from './format';
export { isDecided, playPoint, startMatch, type MatchState } from './match';
export type { Moment } from './moment';
export { picksAfterUndo } from './rally';
export { scoreMatch, scoreOf, type Score } from './score';
export { pickServer, type ServePick } from './serve';
export {
  AMERICANO_PAIRINGS,
  otherTeam,
  partnerOf,
  sideOf,
  SLOTS,
  teamOf,
  TEAMS,
  type Pair,
  type Pairing,
  type Slot,
  type Team,
} from './team';
