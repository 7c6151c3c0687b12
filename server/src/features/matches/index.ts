import type { Tx } from '../../db/database';
import { createAppend, type Append } from './append';
import { changeMatch, type MatchDraft } from './change';
import { createMatch, type MatchSetup } from './create';
import { closeIdleMatches, endMatch } from './ending';
import { followingRoutes, viewOf, type ReadLog } from './following';
import type { Parts } from './parts';
import { presenceRoutes, type Attend } from './presence';
import { matchRoutes } from './routes';
import { sharingRoutes } from './sharing';
import { matchViews, type MatchView } from './views';

export type { MatchDraft } from './change';
export { rulesOf, type MatchSetup } from './create';
export type { IncomingEvent, MatchRow, StandingPoint } from './log';
export { ifKnown, seatPlayers, userIdsOf, type PlayerRow } from './seating';
export { eventsOf, type MatchView } from './views';

type Change = (draft: MatchDraft) => Promise<void> | void;

/** None of these checks access; a route's `match` role has done that. */
export type Matches = {
  view(viewerId: string | null, matchId: string): Promise<MatchView>;
  views(viewerId: string | null, matchIds: readonly string[]): Promise<MatchView[]>;
  log: ReadLog;
  append: Append;
  attend: Attend;
  /** Gives false if a match with this id exists. */
  create(tx: Tx, ownerId: string, matchId: string, setup: MatchSetup): Promise<boolean>;
  /** Changes a match in a transaction of its own, then waits briefly for the levels. */
  change(matchId: string, change: Change): Promise<void>;
  changeIn(tx: Tx, matchId: string, change: Change): Promise<void>;
  /** Ends the match and notifies the other players of a result. */
  end(draft: MatchDraft, byUserId: string): Promise<void>;
};

export function matchesFeature(parts: Parts): Matches {
  const append = createAppend(parts);
  matchRoutes(parts, append);
  sharingRoutes(parts);
  closeIdleMatches(parts);
  return {
    view: (viewerId, matchId) => viewOf(parts, viewerId, matchId),
    views: (viewerId, matchIds) => matchViews(parts.db, viewerId, matchIds),
    log: followingRoutes(parts),
    append,
    attend: presenceRoutes(parts),
    create: (tx, ownerId, matchId, setup) => createMatch(parts, tx, ownerId, matchId, setup),
    async change(matchId, change) {
      await parts.transaction((tx) => changeMatch(parts, tx, matchId, change));
      await parts.levels.settled();
    },
    changeIn: async (tx, matchId, change) => void (await changeMatch(parts, tx, matchId, change)),
    end: (draft, byUserId) => endMatch(parts, draft, byUserId),
  };
}
