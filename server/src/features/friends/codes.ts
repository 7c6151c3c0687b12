import { eq, sql, type SQL } from 'drizzle-orm';
import { only } from '../../db/database';
import { friendCodes, users } from '../../db/schema';
import type { Reply } from '../../http/router';
import { randomToken } from '../../secrets';
import type { Parts } from './parts';
import { findRelatedUser } from './people';

/** A condition on `users`. */
export function ownsCode(code: string): SQL {
  return sql`${users.id} = (select user_id from friend_codes where code = ${code})`;
}

export function codeRoutes({ db, realtime, route, site }: Parts): void {
  const linkFor = (code: string): Reply<'GET /me/friend-code'> => ({ code, url: `${site.url()}/add/${code}`, reach: site.reach() });

  async function makeCode(userId: string, { replace }: { replace: boolean }): Promise<string> {
    const code = randomToken(128);
    const stored = await db
      .insert(friendCodes)
      .values({ userId, code })
      .onConflictDoUpdate({ target: friendCodes.userId, set: replace ? { code } : { userId } })
      .returning();
    return only(stored).code;
  }

  route('GET /me/friend-code', async ({ caller: { userId } }) => {
    const [known] = await db.select().from(friendCodes).where(eq(friendCodes.userId, userId));
    return linkFor(known?.code ?? (await makeCode(userId, { replace: false })));
  });

  route('POST /me/friend-code', async ({ caller: { userId } }) => {
    const code = await makeCode(userId, { replace: true });
    realtime.changed([userId], 'me');
    return linkFor(code);
  });

  route('GET /friend-codes/:code', ({ caller, params }) => findRelatedUser(db, caller.userId, ownsCode(params.code)));
}
