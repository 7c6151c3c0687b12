import { and, desc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { blockedBetween, maySeeSession } from '../../access';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { sessionInvites, sessions, users, venues } from '../../db/schema';
import { notFound } from '../../http/errors';
import type { Reply } from '../../http/router';
import { publicUserColumns } from '../accounts';

type View = Reply<'GET /sessions/:id'>;
type Preview = Reply<'GET /session-codes/:code'> & { shareCode: string };

const LIST_LIMIT = 200;

export const endsAt = sql`${sessions.startAt} + ${sessions.durationMin} * interval '1 minute'`;

export async function selectPreviews(db: Db, userId: string, where: SQL | undefined): Promise<Preview[]> {
  const rows = await db
    .select({ session: sessions, host: publicUserColumns, venue: { id: venues.id, name: venues.name }, response: sessionInvites.response })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.hostId))
    .leftJoin(venues, eq(venues.id, sessions.venueId))
    .leftJoin(sessionInvites, and(eq(sessionInvites.sessionId, sessions.id), eq(sessionInvites.userId, userId)))
    .where(and(where, not(blockedBetween(userId, sessions.hostId))))
    .orderBy(sessions.startAt, sessions.id)
    .limit(LIST_LIMIT);
  return rows.map(({ session, ...rest }) => ({ ...session, ...rest }));
}

/** The player's own sessions, without those guests whom a block hides from them. */
export async function selectSessions({ db, site }: Core, userId: string, where: SQL): Promise<View[]> {
  const found = await selectPreviews(db, userId, and(where, eq(sessionInvites.userId, userId)));
  const ids = found.map(({ id }) => id);
  const players = await db
    .select({ sessionId: sessionInvites.sessionId, user: publicUserColumns, response: sessionInvites.response })
    .from(sessionInvites)
    .innerJoin(users, eq(users.id, sessionInvites.userId))
    .innerJoin(sessions, eq(sessions.id, sessionInvites.sessionId))
    .where(and(inArray(sessions.id, ids), not(blockedBetween(userId, users.id))))
    .orderBy(desc(eq(users.id, sessions.hostId)), desc(eq(sessionInvites.response, 'yes')), users.displayName);
  return found.map((session) => ({
    ...session,
    players: players.filter(({ sessionId }) => sessionId === session.id),
    url: `${site.url()}/join/${session.shareCode}`,
    reach: site.reach(),
  }));
}

export async function findSession(core: Core, userId: string, id: string): Promise<View> {
  const [session] = await selectSessions(core, userId, eq(sessions.id, id));
  if (!session) throw notFound('session');
  return session;
}

export function visibleSession(userId: string, id: string): SQL | undefined {
  return and(eq(sessions.id, id), maySeeSession(userId, id));
}
