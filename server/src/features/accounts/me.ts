import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Core } from '../../core';
import { isUniqueViolation, only } from '../../db/database';
import { users } from '../../db/schema';
import { ApiError } from '../../http/errors';
import type { Reply } from '../../http/router';
import { toMe, UNNAMED_PLAYER } from './users';

export function meRoutes({ db, realtime, route }: Core): void {
  async function update(id: string, changes: PgUpdateSetSource<typeof users>): Promise<Reply<'GET /me'>> {
    // Setting the id keeps the statement valid when nothing else changes.
    const user = only(
      await db
        .update(users)
        .set({ ...changes, id })
        .where(eq(users.id, id))
        .returning(),
    );
    realtime.changed([id], 'me');
    return toMe(user);
  }

  route('GET /me', async ({ caller }) => toMe(only(await db.select().from(users).where(eq(users.id, caller.userId)))));

  route('PATCH /me', ({ caller, body }) => update(caller.userId, body));

  route('PUT /me/username', async ({ caller, body: { username } }) => {
    const displayName = sql`case when ${users.displayName} = ${UNNAMED_PLAYER} then ${username} else ${users.displayName} end`;
    return update(caller.userId, { username, displayName }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? new ApiError('username_taken', 'That username is taken.', 'username') : error;
    });
  });
}
