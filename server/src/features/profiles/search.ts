import { PAGE_SIZE } from '@padel/contract';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { friendIdsOf } from '../../access';
import type { Core } from '../../core';
import { only, queryRows } from '../../db/database';
import { users } from '../../db/schema';
import { nameWords, wordsOf } from '../../db/schema/name-words';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import { selectRelatedUsers } from '../friends';

/** Strangers ranked for one search. A name that is more common than this needs another letter or word. */
const MAX_STRANGERS = 120;
const MAX_WORDS = 6;

/** Those whose names have a word starting with each of these: every such friend, and a bounded number of others. */
function candidates(userId: string, words: string[]): SQL {
  const wanted = sql`${words.map((word) => `'${word}':*`).join(' & ')}::tsquery`;
  // "materialized" keeps the limit from tempting the planner into reading the whole table, and the friends from the index.
  return sql`(with anyone as materialized (select id from users where ${nameWords} @@ ${wanted}),
      friend as materialized (select id, ${nameWords} as words from users where id = any (array${friendIdsOf(userId)}))
    (select id from anyone limit ${MAX_STRANGERS}) union all select id from friend where words @@ ${wanted})`;
}

export function searchRoute({ db, route }: Core): void {
  route('GET /users', async ({ caller: { userId }, query: { q = '', cursor } }) => {
    const offset = readCursor(cursor, z.int32().min(0)) ?? 0;
    const typed = q.replace(/^@/, '').toLowerCase();
    const { words } = only(await queryRows<{ words: string[] }>(db, sql`select ${wordsOf(sql`${q}::text`)} as words`));
    const exact = sql`(select id from users where username = ${typed})`;
    const found = words.length > 0 ? sql`(${exact} union all ${candidates(userId, words.slice(0, MAX_WORDS))})` : exact;
    const rows = await selectRelatedUsers(db, userId, sql`${users.id} = any (array${found})`, {
      by: [
        sql`${users.username} = ${typed} desc`,
        sql`friendships.state nulls last`,
        sql`starts_with(${users.username}, ${typed}) or starts_with(lower(${users.displayName}), ${typed}) desc`,
        sql`${users.username}`,
      ],
      limit: PAGE_LIMIT,
      offset,
    });
    return pageOf(rows, () => offset + PAGE_SIZE);
  });
}
