import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { friendIdsOf } from '../../access';
import type { Core } from '../../core';
import { only, queryRows, type Tx } from '../../db/database';
import { devices, matchPlayers, seatLinks, sessionInvites, sessions, signInCodes, users } from '../../db/schema';
import { DELETED_PLAYER } from '../accounts';
import type { Notifications } from '../notifications';
import type { Video } from '../video';
import { userColumns } from './rules';

type Parts = Core & { notifications: Notifications; video: Video };

/** Everyone whose screens are likely to show this player. */
async function acquaintancesOf(tx: Tx, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    tx,
    sql`select id from ${friendIdsOf(userId)} friend
      union select addressee_id from friendships where requester_id = ${userId}
      union select other_id from matchmaking_pairs where user_id = ${userId}
      union select guest.user_id from session_invites own join session_invites guest using (session_id) where own.user_id = ${userId}`,
  );
  return rows.map(({ id }) => id).filter((id) => id !== userId);
}

async function callOffSessions({ clock, notifications }: Parts, tx: Tx, hostId: string): Promise<void> {
  const invites = await tx
    .select({ sessionId: sessions.id, guestId: sessionInvites.userId })
    .from(sessions)
    .innerJoin(sessionInvites, and(eq(sessionInvites.sessionId, sessions.id), ne(sessionInvites.userId, hostId)))
    .where(and(eq(sessions.hostId, hostId), eq(sessions.state, 'planned'), gt(sessions.startAt, clock.now())));
  for (const { sessionId, guestId } of invites) {
    await notifications.withdraw(tx, guestId, { sessionId });
    await notifications.queue(tx, [guestId], { type: 'reminder', payload: { kind: 'cancelled', sessionId, userId: hostId } });
  }
}

/** A disputed seat became a guest's under the player's name. */
async function renameDisputedSeats(tx: Tx, userId: string): Promise<void> {
  const seats = await tx.update(matchPlayers).set({ guestName: DELETED_PLAYER }).where(eq(matchPlayers.disputedBy, userId)).returning();
  for (const { matchId, slot } of seats) await tx.delete(seatLinks).where(and(eq(seatLinks.matchId, matchId), eq(seatLinks.slot, slot)));
}

export function deletionFeature(parts: Parts): void {
  const { bus, clock, realtime, route, transaction, video } = parts;

  route('DELETE /me', ({ caller: { userId } }) =>
    transaction(async (tx) => {
      const own = eq(users.id, userId);
      const { email } = only(await tx.select().from(users).where(own).for('update'));
      const others = await acquaintancesOf(tx, userId);
      const revoked = await tx.select({ id: devices.id }).from(devices).where(eq(devices.userId, userId));

      await video.discardRecordingsOf(tx, userId);
      await callOffSessions(parts, tx, userId);
      await renameDisputedSeats(tx, userId);
      for (const { table, column, rule } of userColumns) if (rule === 'remove') await tx.delete(table).where(eq(column, userId));
      if (email) await tx.delete(signInCodes).where(eq(signInCodes.email, email));
      // The level stays, since replays of other players' matches start from it.
      await tx
        .update(users)
        .set({
          email: null,
          username: null,
          displayName: DELETED_PLAYER,
          country: null,
          avatarUrl: null,
          defaultFormat: sql`default`,
          defaultDeuceRule: sql`default`,
          mutedNotifications: sql`default`,
          deletedAt: clock.now(),
        })
        .where(own);

      tx.afterCommit(() => {
        bus.publish('devicesRevoked', { deviceIds: revoked.map(({ id }) => id) });
        bus.publish('accessChanged', { userIds: [userId, ...others] });
        realtime.changed(others, 'friends', 'messages', 'sessions', 'matches', 'levels', 'notifications');
      });
      return {};
    }),
  );
}
