import type { RelatedUser } from '@padel/contract';
import { and, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import type { Db } from '../../db/database';
import { friendships, users } from '../../db/schema';
import { notFound } from '../../http/errors';
import { publicUserColumns } from '../accounts';
import { ofPair } from './pair';

type Order = { by: SQL[]; limit: number; offset?: number };

/** The players who meet the condition and whom the viewer may find: not deleted, and with no block between the two. */
export function selectRelatedUsers(db: Db, viewerId: string, condition: SQL, { by, limit, offset = 0 }: Order): Promise<RelatedUser[]> {
  const { id, state, requesterId } = friendships;
  return db
    .select({
      ...publicUserColumns,
      relation: sql<RelatedUser['relation']>`case when ${users.id} = ${viewerId} then 'self' when ${state} = 'accepted' then 'friend'
        when ${state} is null then 'none' when ${requesterId} = ${viewerId} then 'sent' else 'received' end`,
      requestId: sql<string | null>`case when ${state} = 'pending' then ${id} end`,
    })
    .from(users)
    .leftJoin(friendships, and(ofPair(viewerId, users.id), ne(state, 'declined')))
    .where(and(condition, isNull(users.deletedAt), not(blockedBetween(viewerId, users.id))))
    .orderBy(...by)
    .limit(limit)
    .offset(offset);
}

export async function findRelatedUser(db: Db, viewerId: string, condition: SQL): Promise<RelatedUser> {
  const [user] = await selectRelatedUsers(db, viewerId, condition, { by: [sql`${users.id}`], limit: 1 });
  if (!user) throw notFound('player');
  return user;
}
