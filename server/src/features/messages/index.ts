import type { PublicUser } from '@padel/contract';
import { and, desc, eq, isNull, lt, lte, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { areFriends, blockedBetween, holds, werePaired } from '../../access';
import { MINUTE, shifted } from '../../clock';
import { only, type Tx } from '../../db/database';
import { messages, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import { publicUserColumns } from '../accounts';
import { withCards, type Parts } from './cards';
import { between, threadRoutes, touchThread } from './threads';

const PER_MINUTE = 120;

export type Messages = {
  /** Puts an empty conversation in both players' lists. */
  openThread(tx: Tx, userId: string, otherId: string): Promise<void>;
};

export function messagesFeature(parts: Parts): Messages {
  const { clock, db, realtime, route, transaction } = parts;
  threadRoutes(parts);

  async function findPartner(userId: string, otherId: string): Promise<PublicUser> {
    const [user] = await db
      .select(publicUserColumns)
      .from(users)
      .where(and(eq(users.id, otherId), isNull(users.deletedAt), not(blockedBetween(userId, otherId))));
    if (!user) throw notFound('player');
    return user;
  }

  const mayWrite = (userId: string, otherId: string): Promise<boolean> =>
    holds(db, sql`(${areFriends(userId, otherId)} or ${werePaired(userId, otherId)})`);

  async function checkPace(tx: Tx, userId: string, otherId: string): Promise<void> {
    const [oldest] = await tx
      .select({ createdAt: messages.createdAt })
      .from(messages)
      .where(and(between(userId, otherId), eq(messages.senderId, userId)))
      .orderBy(desc(messages.position))
      .offset(PER_MINUTE)
      .limit(1);
    if (oldest && oldest.createdAt > shifted(clock.now(), -MINUTE))
      throw new ApiError('rate_limited', `You can send a player ${PER_MINUTE} messages a minute.`);
  }

  route('GET /users/:id/thread', async ({ caller: { userId }, params }) => ({
    user: await findPartner(userId, params.id),
    canSend: await mayWrite(userId, params.id),
  }));

  route('GET /users/:id/messages', async ({ caller: { userId }, params, query }) => {
    await findPartner(userId, params.id);
    const before = readCursor(query.cursor, z.int());
    const rows = await db
      .select()
      .from(messages)
      .where(and(between(userId, params.id), before ? lt(messages.position, before) : undefined))
      .orderBy(desc(messages.position))
      .limit(PAGE_LIMIT);
    return pageOf(await withCards(parts, userId, rows), (row) => row.position);
  });

  route('POST /users/:id/messages', async ({ caller: { userId }, params: { id: otherId }, body: { id, body, attachment = null } }) => {
    await findPartner(userId, otherId);
    if (!(await mayWrite(userId, otherId))) throw new ApiError('cannot_message', 'You can write to friends and to matchmaking partners.');
    const { card } = only(await withCards(parts, userId, [{ senderId: userId, attachment }]));

    const message = await transaction(async (tx) => {
      const createdAt = clock.now();
      const threadId = await touchThread(tx, userId, otherId, createdAt);
      const [added] = await tx
        .insert(messages)
        .values({ id, threadId, senderId: userId, body, attachment, createdAt })
        .onConflictDoNothing()
        .returning();
      if (!added) {
        const [earlier] = await tx.select().from(messages).where(eq(messages.id, id));
        if (earlier?.senderId === userId && earlier.threadId === threadId) return earlier;
        throw new ApiError('invalid_input', 'id: belongs to another message', 'id');
      }
      if (attachment && !card) throw notFound(attachment.type);
      await checkPace(tx, userId, otherId);
      tx.afterCommit(() => realtime.toUsers([userId, otherId], 'message:new', added));
      return added;
    });
    return { ...message, card };
  });

  route('POST /users/:id/messages/read', async ({ caller: { userId }, params, body }) => {
    const thread = between(userId, params.id);
    const [seen] = await db
      .select()
      .from(messages)
      .where(and(thread, eq(messages.id, body.upTo)));
    if (!seen) throw notFound('message');
    await db
      .update(messages)
      .set({ read: true })
      .where(and(thread, eq(messages.senderId, params.id), not(messages.read), lte(messages.position, seen.position)));
    realtime.changed([userId], 'messages');
    return {};
  });

  return {
    async openThread(tx, userId, otherId) {
      await touchThread(tx, userId, otherId, clock.now());
      tx.afterCommit(() => realtime.changed([userId, otherId], 'messages'));
    },
  };
}
