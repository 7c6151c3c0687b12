import type { NotificationPayload, NotificationType } from '@padel/contract';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '../../clock';
import type { Core } from '../../core';
import type { Tx } from '../../db/database';
import { notifications, users } from '../../db/schema';
import { inboxRoutes, selectNotifications } from './inbox';

const KEPT_FOR = 180 * DAY;

/** With a `key`, a player gets it once however often it is queued. */
export type NewNotification = { type: NotificationType; payload: NotificationPayload; key?: string };

export type Notifications = {
  /** Skips those who have silenced the type. */
  queue(tx: Tx, userIds: readonly string[], notification: NewNotification): Promise<void>;
  /** Marks a player's notifications with these payload fields as read, once they have dealt with the matter elsewhere. */
  settle(tx: Tx, userId: string, about: Partial<NotificationPayload>): Promise<void>;
  /** Removes them, when they are no longer true. */
  withdraw(tx: Tx, userId: string, about: Partial<NotificationPayload>): Promise<void>;
};

function concerning(userId: string, about: Partial<NotificationPayload>): SQL | undefined {
  return and(eq(notifications.userId, userId), sql`${notifications.payload} @> ${JSON.stringify(about)}::text::jsonb`);
}

export function notificationsFeature(core: Core): Notifications {
  const { clock, db, jobs, realtime } = core;
  inboxRoutes(core);

  jobs.define('old notifications', DAY, async () => {
    await db.delete(notifications).where(lt(notifications.createdAt, shifted(clock.now(), -KEPT_FOR)));
  });

  return {
    async queue(tx, userIds, notification) {
      if (userIds.length === 0) return;
      const listening = await tx
        .select({ userId: users.id })
        .from(users)
        .where(and(inArray(users.id, [...userIds]), isNull(users.deletedAt), sql`not ${users.mutedNotifications} ? ${notification.type}`));
      if (listening.length === 0) return;
      const added = await tx
        .insert(notifications)
        .values(listening.map(({ userId }) => ({ ...notification, userId, createdAt: clock.now() })))
        .onConflictDoNothing()
        .returning({ id: notifications.id });
      const queued = await selectNotifications(
        tx,
        inArray(
          notifications.id,
          added.map(({ id }) => id),
        ),
        added.length,
      );
      tx.afterCommit(() => queued.forEach((row) => realtime.toUsers([row.userId], 'notification:new', row)));
    },
    async settle(tx, userId, about) {
      await tx.update(notifications).set({ read: true }).where(concerning(userId, about));
      tx.afterCommit(() => realtime.changed([userId], 'notifications'));
    },
    async withdraw(tx, userId, about) {
      const removed = await tx.delete(notifications).where(concerning(userId, about)).returning({ id: notifications.id });
      if (removed.length > 0) tx.afterCommit(() => realtime.changed([userId], 'notifications'));
    },
  };
}
