import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { friendships } from '../../db/schema';
import type { Parts } from './parts';

const { requesterId, addresseeId } = friendships;

/** The one row of `friendships` that two players can have, whoever asked. */
export function ofPair(one: string, other: string | SQLWrapper): SQL {
  return sql`least(${requesterId}, ${addresseeId}) = least(${one}::uuid, ${other}::uuid)
    and greatest(${requesterId}, ${addresseeId}) = greatest(${one}::uuid, ${other}::uuid)`;
}

/** Lets one change between two players happen at a time. There may be no row to lock yet, so it locks their names. */
export async function lockPair(tx: Tx, one: string, other: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${[one, other].sort().join()}, 0))`);
}

/** Both apps fetch again whatever depends on being friends, and sockets lose the rooms that they may no longer be in. */
export function announceNewStanding({ bus, realtime }: Parts, tx: Tx, userIds: [string, string]): void {
  tx.afterCommit(() => {
    bus.publish('accessChanged', { userIds });
    realtime.changed(userIds, 'friends', 'levels', 'matches', 'messages', 'sessions', 'matchmaking');
  });
}
