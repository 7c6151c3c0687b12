import { randomUUID } from 'node:crypto';
import { id, time } from '@padel/contract';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { friendships, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import type { Call } from '../../http/router';
import { publicUserColumns } from '../accounts';
import { ownsCode } from './codes';
import { announceNewStanding, lockPair, ofPair } from './pair';
import type { Parts } from './parts';
import { findRelatedUser } from './people';

type Friendship = typeof friendships.$inferSelect;

export type RequestOutcome = { id: string; state: 'pending' | 'accepted'; changed: boolean };

const SENDING_LIMIT = { max: 600, timeWindow: '1 hour' };

async function accept(parts: Parts, tx: Tx, { id: requestId, requesterId, addresseeId }: Friendship): Promise<void> {
  const { notifications } = parts;
  await tx.update(friendships).set({ state: 'accepted' }).where(eq(friendships.id, requestId));
  await notifications.settle(tx, addresseeId, { requestId });
  await notifications.queue(tx, [requesterId], { type: 'friend_request', payload: { kind: 'accepted', userId: addresseeId, requestId } });
  announceNewStanding(parts, tx, [requesterId, addresseeId]);
}

export async function sendRequest(parts: Parts, tx: Tx, fromId: string, toId: string): Promise<RequestOutcome> {
  const { clock, notifications, realtime } = parts;
  if (fromId === toId) throw new ApiError('own_account', 'You cannot add yourself as a friend.');
  await lockPair(tx, fromId, toId);
  // Under the lock, so that a block set at this moment cannot leave a request behind.
  const { relation } = await findRelatedUser(tx, fromId, eq(users.id, toId));
  const [earlier] = await tx.select().from(friendships).where(ofPair(fromId, toId));
  if (earlier && relation !== 'none') {
    if (relation === 'received') await accept(parts, tx, earlier);
    return { id: earlier.id, state: relation === 'sent' ? 'pending' : 'accepted', changed: relation === 'received' };
  }

  const requestId = randomUUID();
  await tx.delete(friendships).where(ofPair(fromId, toId));
  await tx.insert(friendships).values({ id: requestId, requesterId: fromId, addresseeId: toId, state: 'pending', createdAt: clock.now() });
  // Asking again and again leaves one line in the inbox.
  await notifications.withdraw(tx, toId, { kind: 'requested', userId: fromId });
  await notifications.queue(tx, [toId], { type: 'friend_request', payload: { kind: 'requested', userId: fromId, requestId } });
  tx.afterCommit(() => {
    realtime.toUsers([toId], 'friend:request', { id: requestId, userId: fromId });
    realtime.changed([fromId, toId], 'friends');
  });
  return { id: requestId, state: 'pending', changed: true };
}

function isAddressee({ username = '', code, userId }: Call<'POST /friends/requests'>['body']): SQL {
  if (code) return ownsCode(code);
  return userId ? eq(users.id, userId) : eq(users.username, username);
}

export function requestRoutes(parts: Parts): void {
  const { db, notifications, realtime, route, transaction } = parts;
  const { addresseeId, requesterId, createdAt, state } = friendships;

  /** Runs an answer to an open request. Repeating the answer that was already given is harmless. */
  async function answer(
    which: SQL | undefined,
    result: Friendship['state'] | null,
    act: (tx: Tx, request: Friendship) => Promise<void>,
  ): Promise<Record<string, never>> {
    await transaction(async (tx) => {
      const [found] = await tx.select().from(friendships).where(which);
      if (found) await lockPair(tx, found.requesterId, found.addresseeId);
      const [request] = await tx.select().from(friendships).where(which);
      if (request?.state === result) return;
      if (request?.state !== 'pending') throw notFound('open friend request');
      await act(tx, request);
      tx.afterCommit(() => realtime.changed([request.requesterId, request.addresseeId], 'friends'));
    });
    return {};
  }

  route('GET /friends/requests', async ({ caller: { userId }, query }) => {
    const before = readCursor(query.cursor, z.tuple([z.boolean(), time, id]));
    const isReceived = sql<boolean>`(${addresseeId} = ${userId})`;
    const open = eq(state, 'pending');
    const rows = await db
      .select({ id: friendships.id, isReceived, createdAt, user: publicUserColumns })
      .from(friendships)
      .innerJoin(users, sql`${users.id} = case when ${isReceived} then ${requesterId} else ${addresseeId} end`)
      .where(
        and(
          open,
          or(eq(addresseeId, userId), eq(requesterId, userId)),
          before && sql`(${isReceived}, ${createdAt}, ${friendships.id}) < (${before[0]}, ${before[1].toISOString()}, ${before[2]})`,
        ),
      )
      .orderBy(desc(isReceived), desc(createdAt), desc(friendships.id))
      .limit(PAGE_LIMIT);
    const requests = rows.map((row) => ({ ...row, direction: row.isReceived ? ('received' as const) : ('sent' as const) }));
    const received = await db.$count(friendships, and(open, eq(addresseeId, userId)));
    return { ...pageOf(requests, (row) => [row.isReceived, row.createdAt, row.id]), received };
  });

  route(
    'POST /friends/requests',
    async ({ caller: { userId }, body }) => {
      const addressee = await findRelatedUser(db, userId, isAddressee(body));
      const outcome = await transaction((tx) => sendRequest(parts, tx, userId, addressee.id));
      if (outcome.changed) return outcome;
      throw outcome.state === 'pending'
        ? new ApiError('request_pending', 'You have already sent this player a request.')
        : new ApiError('already_friends', 'You are already friends.');
    },
    { config: { rateLimit: SENDING_LIMIT } },
  );

  route('POST /friends/requests/:id/accept', ({ caller, params }) =>
    answer(and(eq(friendships.id, params.id), eq(addresseeId, caller.userId)), 'accepted', (tx, request) => accept(parts, tx, request)),
  );

  route('POST /friends/requests/:id/decline', ({ caller, params }) =>
    answer(and(eq(friendships.id, params.id), eq(addresseeId, caller.userId)), 'declined', async (tx, request) => {
      await tx.update(friendships).set({ state: 'declined' }).where(eq(friendships.id, request.id));
      await notifications.settle(tx, caller.userId, { requestId: request.id });
    }),
  );

  route('DELETE /friends/requests/:id', ({ caller, params }) =>
    answer(and(eq(friendships.id, params.id), eq(requesterId, caller.userId)), null, async (tx, request) => {
      await tx.delete(friendships).where(eq(friendships.id, request.id));
      await notifications.withdraw(tx, request.addresseeId, { requestId: request.id });
    }),
  );

  route('DELETE /friends/:userId', async ({ caller, params }) => {
    await transaction(async (tx) => {
      await lockPair(tx, caller.userId, params.userId);
      const ended = await tx
        .delete(friendships)
        .where(and(ofPair(caller.userId, params.userId), eq(state, 'accepted')))
        .returning();
      if (ended.length === 0) throw notFound('friend');
      announceNewStanding(parts, tx, [caller.userId, params.userId]);
    });
    return {};
  });
}
