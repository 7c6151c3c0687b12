import type { NotificationPayload, NotificationType } from '@padel/contract';
import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Core } from '../../core';
import type { Tx } from '../../db/database';
import { notifications, users } from '../../db/schema';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';

/** With a `key`, a player gets it once however often it is queued. */
export type NewNotification = { type: NotificationType; payload: NotificationPayload; key?: string };

export type Notifications = {
  /** Skips those who have silenced the type. */
  queue(tx: Tx, userIds: readonly string[], notification: NewNotification): Promise<void>;
};

export function notificationsFeature({ clock, db, realtime, route }: Core): Notifications {
  route('GET /notifications', async ({ caller, query }) => {
    const before = readCursor(query.cursor, z.int());
    const rows = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, caller.userId), before ? lt(notifications.position, before) : undefined))
      .orderBy(desc(notifications.position))
      .limit(PAGE_LIMIT);
    return pageOf(rows, (row) => row.position);
  });

  return {
    async queue(tx, userIds, notification) {
      if (userIds.length === 0) return;
      const listening = await tx
        .select({ userId: users.id })
        .from(users)
        .where(and(inArray(users.id, [...userIds]), isNull(users.deletedAt), sql`not ${users.mutedNotifications} ? ${notification.type}`));
      if (listening.length === 0) return;
      const queued = await tx
        .insert(notifications)
        .values(listening.map(({ userId }) => ({ ...notification, userId, createdAt: clock.now() })))
        .onConflictDoNothing()
        .returning();
      tx.afterCommit(() => queued.forEach((row) => realtime.toUsers([row.userId], 'notification:new', row)));
    },
  };
}
