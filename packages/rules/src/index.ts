export { americanoStandings, type AmericanoRound, type Standing } from './americano';
export { standingPoints } from './event-log';
export { isMatchTiebreak, POINTS_PER_ROUND, type DeuceRule, type Format, type MatchRules, type Phase } from './format';
export { fairestPairing, kFactor, LEVEL, levelChanges, levelStakes, NEW_RATING, outcomeOf, winChance } from './level';
export type { LevelChange, Outcome, Rating, Stakes } from './level';
export { inOrderOfPlay, replayLevels, type LevelHistoryRow, type RatedMatch } from './level-history';
export { isDecided, playPoint, startMatch, type MatchState } from './match';
export { requestsMatch, sharedWindow, type PlayRequest } from './matchmaking';
export type { Moment } from './moment';
export { overlayFigures } from './overlay';
export { ownResultOf, type OwnResult } from './own-result';
export { distanceKm, snapPosition, type Position } from './position';
export { picksAfterUndo, serversOf } from './rally';
export { REMINDER_LEAD_MS, reminderFor, reminderKey, wantedReminders, type AnsweredSession, type Reminder } from './reminders';
export { scoreMatch, scoreOf, type Score } from './score';
export { pickServer, type ServePick } from './serve';
export { matchStatistics, type GameRecord, type LoggedPoint, type SetRecord, type Statistics } from './statistics';
export {
  AMERICANO_PAIRINGS,
  bySlot,
  type BySlot,
  figureOf,
  FIXED_PAIRING,
  leaderOf,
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
export { editResult, pointsForResult, resultProblem, typedSetsOf, type ResultEdit, type ResultProblem } from './typed-result';
export { hasTiebreak, parseSet, setProblem, type SetProblem, type TypedSet } from './typed-set';
