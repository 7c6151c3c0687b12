import { and, asc, eq, getTableColumns } from 'drizzle-orm';
import type { Core } from '../../core';
import type { Tx } from '../../db/database';
import { rackets, userRackets, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';

type Owned = { racketId: string; isDefault: boolean };

const MOST_RACKETS = 30;

export function addOwnRacketRoutes({ route, db, clock, transaction, realtime }: Core): void {
  const own = (userId: string, racketId?: string) =>
    and(eq(userRackets.userId, userId), racketId ? eq(userRackets.racketId, racketId) : undefined);

  async function makeDefault(tx: Tx, userId: string, racketId: string): Promise<void> {
    await tx.update(userRackets).set({ isDefault: false }).where(own(userId));
    await tx.update(userRackets).set({ isDefault: true }).where(own(userId, racketId));
  }

  /** One change per player at a time, so that whoever has rackets has exactly one default. */
  async function change(userId: string, work: (tx: Tx, owned: Owned[]) => Promise<void>): Promise<Record<string, never>> {
    await transaction(async (tx) => {
      await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
      await work(tx, await tx.select().from(userRackets).where(own(userId)).orderBy(asc(userRackets.createdAt)));
    });
    realtime.changed([userId], 'rackets');
    return {};
  }

  route('GET /me/rackets', async ({ caller }) =>
    wholeList(
      await db
        .select({ ...getTableColumns(rackets), isDefault: userRackets.isDefault })
        .from(userRackets)
        .innerJoin(rackets, eq(rackets.id, userRackets.racketId))
        .where(own(caller.userId))
        .orderBy(userRackets.createdAt, rackets.search),
    ),
  );

  route('PUT /me/rackets/:id', ({ caller: { userId }, params: { id }, body }) =>
    change(userId, async (tx, owned) => {
      if (!owned.some(({ racketId }) => racketId === id)) {
        if ((await tx.$count(rackets, eq(rackets.id, id))) === 0) throw notFound('racket');
        if (owned.length >= MOST_RACKETS) throw new ApiError('too_many_rackets', `A player can keep ${MOST_RACKETS} rackets.`);
        await tx.insert(userRackets).values({ userId, racketId: id, createdAt: clock.now() });
      }
      if (body.isDefault || owned.length === 0) await makeDefault(tx, userId, id);
    }),
  );

  route('DELETE /me/rackets/:id', ({ caller: { userId }, params: { id } }) =>
    change(userId, async (tx, owned) => {
      await tx.delete(userRackets).where(own(userId, id));
      const left = owned.filter(({ racketId }) => racketId !== id);
      const newest = left.at(-1);
      if (newest && !left.some(({ isDefault }) => isDefault)) await makeDefault(tx, userId, newest.racketId);
    }),
  );
}
