import type { WatchSetup } from '@padel/contract';
import { SLOTS } from '@padel/rules';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { only } from '../../db/database';
import { matchPlayers, users } from '../../db/schema';
import { wholeList } from '../../http/paging';
import { rulesOf, type MatchView } from '../matches';
import type { Parts } from './parts';

const MATCHES_READ = 20;
const RECENT_SETUPS = 4;

function setupOf(match: MatchView): WatchSetup {
  const players = match.players.map(({ slot, userId, name, deleted, disputed }) =>
    deleted || disputed ? { slot, userId: null, name: null } : { slot, userId, name },
  );
  return { rules: rulesOf(match), players, venue: match.venue };
}

function defaultSetup(user: typeof users.$inferSelect): WatchSetup {
  return {
    rules: rulesOf({ format: user.defaultFormat, deuceRule: user.defaultDeuceRule }),
    players: SLOTS.map((slot) => (slot === 1 ? { slot, userId: user.id, name: user.displayName } : { slot, userId: null, name: null })),
    venue: null,
  };
}

export function setupsRoute({ db, matches, route }: Parts): void {
  route('GET /watch/setups', async ({ caller: { userId } }) => {
    const played = await db
      .select({ id: matchPlayers.matchId })
      .from(matchPlayers)
      .where(and(eq(matchPlayers.userId, userId), isNotNull(matchPlayers.endedAt)))
      .orderBy(desc(matchPlayers.endedAt))
      .limit(MATCHES_READ);
    const ids = played.map(({ id }) => id);
    const recent = (await matches.views(userId, ids)).map(setupOf);
    const distinct = new Map(recent.map((setup) => [JSON.stringify(setup), setup]));
    const user = only(await db.select().from(users).where(eq(users.id, userId)));
    return wholeList([...[...distinct.values()].slice(0, RECENT_SETUPS), defaultSetup(user)]);
  });
}
