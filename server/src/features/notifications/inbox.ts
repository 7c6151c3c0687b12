import type { PublicUser } from '@padel/contract';
import { and, desc, eq, getTableColumns, lt, lte, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { notifications, users } from '../../db/schema';
import { notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import { publicUserColumns } from '../accounts';

type Row = typeof notifications.$inferSelect & { from: PublicUser | null };

/** Newest first, each with the player who caused it. */
export async function selectNotifications(db: Db, condition: SQL | undefined, limit: number): Promise<Row[]> {
  const rows = await db
    .select({ notification: getTableColumns(notifications), from: publicUserColumns })
    .from(notifications)
    .leftJoin(users, sql`${users.id} = (${notifications.payload} ->> 'userId')::uuid`)
    .where(condition)
    .orderBy(desc(notifications.position))
    .limit(limit);
  return rows.map(({ notification, from }) => ({ ...notification, from: from?.id ? (from as PublicUser) : null }));
}

export function inboxRoutes({ db, realtime, route }: Core): void {
  const unreadOf = (userId: string): SQL | undefined => and(eq(notifications.userId, userId), not(notifications.read));

  route('GET /notifications', async ({ caller, query }) => {
    const before = readCursor(query.cursor, z.int());
    const older = before ? lt(notifications.position, before) : undefined;
    return pageOf(await selectNotifications(db, and(eq(notifications.userId, caller.userId), older), PAGE_LIMIT), (row) => row.position);
  });

  route('GET /notifications/unread', async ({ caller }) => ({ count: await db.$count(notifications, unreadOf(caller.userId)) }));

  route('POST /notifications/:id/read', async ({ caller: { userId }, params, body }) => {
    const [seen] = await db
      .select({ position: notifications.position })
      .from(notifications)
      .where(and(eq(notifications.id, params.id), eq(notifications.userId, userId)));
    if (!seen) throw notFound('notification');
    const reach = body?.andOlder ? lte : eq;
    await db
      .update(notifications)
      .set({ read: true })
      .where(and(unreadOf(userId), reach(notifications.position, seen.position)));
    realtime.changed([userId], 'notifications');
    return {};
  });
}
