import { id } from '@padel/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { blocks, friendships, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import { publicUserColumns } from '../accounts';
import { announceNewStanding, lockPair, ofPair } from './pair';
import type { Parts } from './parts';

export function blockRoutes(parts: Parts): void {
  const { clock, db, notifications, route, transaction } = parts;

  route('GET /blocks', async ({ caller, query }) => {
    const after = readCursor(query.cursor, id);
    const rows = await db
      .select(publicUserColumns)
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, caller.userId), after ? gt(blocks.blockedId, after) : undefined))
      .orderBy(blocks.blockedId)
      .limit(PAGE_LIMIT);
    return pageOf(rows, (user) => user.id);
  });

  // It succeeds against someone who has blocked the caller too, so that their unblocking alone reopens nothing.
  route('PUT /blocks/:userId', async ({ caller: { userId: blockerId }, params: { userId: blockedId } }) => {
    if (blockerId === blockedId) throw new ApiError('own_account', 'You cannot block yourself.');
    await transaction(async (tx) => {
      await lockPair(tx, blockerId, blockedId);
      if ((await tx.$count(users, and(eq(users.id, blockedId), isNull(users.deletedAt)))) === 0) throw notFound('player');
      await tx.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() }).onConflictDoNothing();
      await tx.delete(friendships).where(ofPair(blockerId, blockedId));
      for (const kind of ['requested', 'accepted'] as const) {
        await notifications.withdraw(tx, blockerId, { kind, userId: blockedId });
        await notifications.withdraw(tx, blockedId, { kind, userId: blockerId });
      }
      announceNewStanding(parts, tx, [blockerId, blockedId]);
    });
    return {};
  });

  route('DELETE /blocks/:userId', async ({ caller: { userId: blockerId }, params: { userId: blockedId } }) => {
    await transaction(async (tx) => {
      const lifted = await tx
        .delete(blocks)
        .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
        .returning();
      if (lifted.length > 0) announceNewStanding(parts, tx, [blockerId, blockedId]);
    });
    return {};
  });
}
