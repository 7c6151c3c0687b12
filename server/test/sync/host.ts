import { and, eq, gt } from 'drizzle-orm';
import { HOUR } from '../../src/clock';
import { matches, pointEvents } from '../../src/db/schema';
import { startServer } from '../harness';

/** The real server, as the engine's transport sees it. */
export async function startHost() {
  const t = await startServer();
  return {
    restart: t.restart,
    close: t.close,
    anHourAgo: () => Date.now() - HOUR,

    async send(token, route, input) {
      const { status, body, error } = await t.clientWith(token).attempt(route, input);
      return error ? { ok: false, status, ...error } : { ok: true, data: body };
    },

    async twoFriends() {
      const players = [await t.signUp('Lena'), await t.signUp('Max')];
      await t.befriend(...players);
      return players;
    },

    /** As after restoring a backup that was made at this seq. */
    async rollBack(matchId, seq) {
      await t.db.delete(pointEvents).where(and(eq(pointEvents.matchId, matchId), gt(pointEvents.seq, seq)));
      await t.db.update(matches).set({ seq, version: 1 }).where(eq(matches.id, matchId));
      await t.restart();
    },
  };
}
