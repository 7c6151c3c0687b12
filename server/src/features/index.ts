import type { Core } from '../core';
import { accountsFeature, type Accounts } from './accounts';
import { deletionFeature } from './deletion';
import { friendsFeature } from './friends';
import { historyFeature } from './history';
import { levelsFeature, type Levels } from './levels';
import { matchesFeature, type Matches } from './matches';
import { matchmakingFeature } from './matchmaking';
import { messagesFeature } from './messages';
import { notificationsFeature } from './notifications';
import { profilesFeature } from './profiles';
import { racketsFeature } from './rackets';
import { seatsFeature } from './seats';
import { sessionsFeature } from './sessions';
import { systemFeature } from './system';
import { tournamentsFeature } from './tournaments';
import { venuesFeature } from './venues';
import { videoFeature } from './video';
import { watchFeature } from './watch';
import { workoutsFeature } from './workouts';

export type Features = { accounts: Accounts; levels: Levels; matches: Matches };

/** Each feature is given the core and the features before it. */
export function addFeatures(core: Core): Features {
  systemFeature(core);
  const base = { ...core, accounts: accountsFeature(core), notifications: notificationsFeature(core), levels: levelsFeature(core) };
  const scoring = { ...base, matches: matchesFeature(base) };
  watchFeature(scoring);
  historyFeature(scoring);
  seatsFeature(scoring);
  profilesFeature(scoring);
  venuesFeature(scoring);
  racketsFeature(scoring);
  workoutsFeature(scoring);

  const social = { ...scoring, friends: friendsFeature(scoring), tournaments: tournamentsFeature(scoring), video: videoFeature(scoring) };
  const planning = { ...social, sessions: sessionsFeature(social) };
  const everything = { ...planning, messages: messagesFeature(planning) };
  matchmakingFeature(everything);
  deletionFeature(everything);
  return everything;
}
