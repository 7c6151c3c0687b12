import { id, time } from '@padel/contract';
import { and, count, desc, eq, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { blockedBetween } from '../../access';
import type { Core } from '../../core';
import { only, type Tx } from '../../db/database';
import { messages, threads, users } from '../../db/schema';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import { publicUserColumns } from '../accounts';

const pairOf = (one: string, other: string): { firstId: string; secondId: string } =>
  one < other ? { firstId: one, secondId: other } : { firstId: other, secondId: one };

/** The messages between two players. */
export function between(one: string, other: string): SQL {
  const { firstId, secondId } = pairOf(one, other);
  return sql`${messages.threadId} = (select t.id from threads t where t.first_id = ${firstId} and t.second_id = ${secondId})`;
}

/** Moves the pair's thread to the top of their lists, and locks it, so that its messages commit in the order of their positions. */
export async function touchThread(tx: Tx, one: string, other: string, lastAt: Date): Promise<string> {
  const rows = await tx
    .insert(threads)
    .values({ ...pairOf(one, other), lastAt })
    .onConflictDoUpdate({ target: [threads.firstId, threads.secondId], set: { lastAt } })
    .returning();
  return only(rows).id;
}

export function threadRoutes({ db, route }: Core): void {
  const threadsOf = (userId: string): SQL | undefined =>
    and(or(eq(threads.firstId, userId), eq(threads.secondId, userId)), not(blockedBetween(threads.firstId, threads.secondId)));
  const unreadBy = (userId: string): SQL | undefined =>
    and(eq(messages.threadId, threads.id), ne(messages.senderId, userId), not(messages.read));

  route('GET /threads', async ({ caller: { userId }, query }) => {
    const before = readCursor(query.cursor, z.tuple([time, id]));
    const older = before && sql`(${threads.lastAt}, ${threads.id}) < (${before[0].toISOString()}::timestamptz, ${before[1]}::uuid)`;
    const latest = sql`(select m.id from messages m where m.thread_id = ${threads.id} order by m.position desc limit 1)`;
    const unread = sql<number>`(select count(*)::int from ${messages} where ${unreadBy(userId)})`;
    const rows = await db
      .select({ id: threads.id, lastAt: threads.lastAt, user: publicUserColumns, last: messages, unread })
      .from(threads)
      .innerJoin(users, eq(users.id, sql`case when ${threads.firstId} = ${userId} then ${threads.secondId} else ${threads.firstId} end`))
      .leftJoin(messages, eq(messages.id, latest))
      .where(and(threadsOf(userId), older))
      .orderBy(desc(threads.lastAt), desc(threads.id))
      .limit(PAGE_LIMIT);
    return pageOf(rows, (row) => [row.lastAt, row.id]);
  });

  route('GET /threads/unread', async ({ caller: { userId } }) =>
    only(await db.select({ count: count() }).from(threads).innerJoin(messages, unreadBy(userId)).where(threadsOf(userId))),
  );
}
