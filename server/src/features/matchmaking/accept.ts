import { and, eq, inArray } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Tx } from '../../db/database';
import { matchmakingPairs, playRequests } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import type { Friends } from '../friends';
import type { Messages } from '../messages';
import type { Notifications } from '../notifications';
import { matchesFor, selectRequests, type OpenRequest } from './offers';

export type Parts = Core & { friends: Friends; messages: Messages; notifications: Notifications };

/** Refreshes the lists of everyone whom this request suits. */
export async function announce({ clock, realtime }: Parts, tx: Tx, request: OpenRequest): Promise<void> {
  const others = await matchesFor(tx, request, clock.now().getTime());
  tx.afterCommit(() => realtime.changed([request.userId, ...others.map(({ userId }) => userId)], 'matchmaking'));
}

/** Gives the id of the player who was accepted. */
export async function accept(parts: Parts, tx: Tx, userId: string, ownId: string, otherId: string): Promise<string> {
  const { clock, friends, notifications } = parts;
  const both = inArray(playRequests.id, [ownId, otherId]);
  // In one order for everyone, so that two who accept each other cannot deadlock. Whoever waited finds the rows gone.
  await tx.select({ id: playRequests.id }).from(playRequests).where(both).orderBy(playRequests.id).for('update');
  const [own] = await selectRequests(tx, and(eq(playRequests.id, ownId), eq(playRequests.userId, userId)));
  if (!own) throw notFound('request');
  const [other] = await matchesFor(tx, own, clock.now().getTime(), eq(playRequests.id, otherId));
  if (!other) throw new ApiError('request_gone', 'That request is no longer open, or does not match yours.');

  await tx.delete(playRequests).where(both);
  const pairs = [
    { userId, otherId: other.userId },
    { userId: other.userId, otherId: userId },
  ];
  await friends.request(tx, userId, other.userId);
  await parts.messages.openThread(tx, userId, other.userId);
  await tx.insert(matchmakingPairs).values(pairs).onConflictDoNothing();
  for (const pair of pairs)
    await notifications.queue(tx, [pair.userId], { type: 'matchmaking', payload: { kind: 'matched', userId: pair.otherId } });
  for (const request of [own, other]) await announce(parts, tx, request);
  return other.userId;
}
