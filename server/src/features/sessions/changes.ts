import { MAX_SESSION_PLAYERS, type SessionAnswer } from '@padel/contract';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { areFriends, blockedBetween } from '../../access';
import type { Core } from '../../core';
import type { Db, Tx } from '../../db/database';
import { sessionInvites, sessions, users, venues } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import type { Notifications } from '../notifications';

export type Parts = Core & { notifications: Notifications };
type Session = typeof sessions.$inferSelect;

const invitesOf = ({ id }: Session): SQL => eq(sessionInvites.sessionId, id);
const full = (): ApiError => new ApiError('session_full', `A session holds up to ${MAX_SESSION_PLAYERS} players.`);

/** Changes to one session, and its reminders, take turns. */
export async function lockSession(tx: Tx, where: SQL | undefined, hostId?: string): Promise<Session> {
  const [session] = await tx.select().from(sessions).where(where).for('update');
  if (!session) throw notFound('session');
  if (hostId && session.hostId !== hostId) throw new ApiError('forbidden', 'Only the host can change a session.');
  if (session.state !== 'planned') throw new ApiError('session_closed', 'This session was cancelled or is over.');
  return session;
}

export async function checkFacts(db: Db, now: Date, { startAt, venueId }: { startAt?: Date; venueId?: string | null }): Promise<void> {
  if (startAt && startAt <= now) throw new ApiError('invalid_input', 'startAt: must be in the future', 'startAt');
  if (venueId && (await db.$count(venues, eq(venues.id, venueId))) === 0)
    throw new ApiError('invalid_input', 'venueId: no such venue', 'venueId');
}

async function memberIds(tx: Tx, session: Session): Promise<string[]> {
  const members = await tx
    .select({ userId: sessionInvites.userId })
    .from(sessionInvites)
    .where(and(invitesOf(session), not(blockedBetween(session.hostId, sessionInvites.userId))));
  return members.map(({ userId }) => userId);
}

/** Refreshes everyone's screens, and with `news` notifies the guests. */
export async function announce({ notifications, realtime }: Parts, tx: Tx, session: Session, news?: 'moved' | 'cancelled'): Promise<void> {
  const members = await memberIds(tx, session);
  tx.afterCommit(() => realtime.changed(members, 'sessions'));
  if (!news) return;
  for (const userId of members) await notifications.withdraw(tx, userId, { kind: 'starting', sessionId: session.id });
  const guests = members.filter((userId) => userId !== session.hostId);
  await notifications.queue(tx, guests, { type: 'reminder', payload: { kind: news, sessionId: session.id, userId: session.hostId } });
}

export async function invite({ notifications }: Parts, tx: Tx, session: Session, userIds: string[]): Promise<void> {
  const members = await memberIds(tx, session);
  const added = [...new Set(userIds)].filter((userId) => !members.includes(userId));
  if (added.length === 0) return;
  if (members.length + added.length > MAX_SESSION_PLAYERS) throw full();
  const friends = await tx.$count(users, and(inArray(users.id, added), areFriends(session.hostId, users.id)));
  if (friends < added.length) throw new ApiError('invitee_not_friend', 'Only friends can be invited. Send others the link.', 'inviteeIds');
  await tx.insert(sessionInvites).values(added.map((userId) => ({ sessionId: session.id, userId })));
  await notifications.queue(tx, added, { type: 'reminder', payload: { kind: 'invited', sessionId: session.id, userId: session.hostId } });
}

export async function uninvite({ notifications, realtime }: Parts, tx: Tx, session: Session, userIds: string[]): Promise<void> {
  const guests = userIds.filter((userId) => userId !== session.hostId);
  const removed = await tx
    .delete(sessionInvites)
    .where(and(invitesOf(session), inArray(sessionInvites.userId, guests)))
    .returning();
  for (const { userId } of removed) {
    await notifications.withdraw(tx, userId, { sessionId: session.id });
    tx.afterCommit(() => realtime.changed([userId], 'sessions'));
  }
}

export async function answer(parts: Parts, tx: Tx, session: Session, userId: string, response: SessionAnswer): Promise<void> {
  if (userId === session.hostId) throw new ApiError('forbidden', 'The host always attends. Cancel the session instead.');
  const members = await memberIds(tx, session);
  if (!members.includes(userId) && members.length >= MAX_SESSION_PLAYERS) throw full();
  await tx
    .insert(sessionInvites)
    .values({ sessionId: session.id, userId, response })
    .onConflictDoUpdate({ target: [sessionInvites.sessionId, sessionInvites.userId], set: { response } });
  await parts.notifications.settle(tx, userId, { kind: 'invited', sessionId: session.id });
  await announce(parts, tx, session);
}
