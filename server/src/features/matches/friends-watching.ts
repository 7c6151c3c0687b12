import { sql } from 'drizzle-orm';
import { friendIdsOf } from '../../access';
import { queryRows, type Tx } from '../../db/database';
import type { Realtime } from '../../realtime';

/** Friends' lists show who is playing now, so they go out of date when a match starts or stops. */
export async function tellFriends(tx: Tx, realtime: Realtime, matchId: string): Promise<void> {
  const friends = await queryRows<{ id: string }>(
    tx,
    sql`select distinct friend.id from match_players p, lateral ${friendIdsOf(sql`p.user_id`)} friend where p.match_id = ${matchId}`,
  );
  tx.afterCommit(() =>
    realtime.changed(
      friends.map(({ id }) => id),
      'friends',
    ),
  );
}
