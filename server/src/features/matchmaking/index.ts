import { snapPosition } from '@padel/rules';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { MINUTE } from '../../clock';
import { only } from '../../db/database';
import { playRequests, venues } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { accept, announce, type Parts } from './accept';
import { offersFor, selectRequests } from './offers';

const MAX_OPEN = 5;

export function matchmakingFeature(parts: Parts): void {
  const { clock, db, jobs, route, transaction } = parts;
  const openOf = (userId: string): SQL | undefined => and(eq(playRequests.userId, userId), gt(playRequests.to, clock.now()));

  jobs.define('expired play requests', MINUTE, async () => {
    await db.delete(playRequests).where(lte(playRequests.to, clock.now()));
  });

  route('GET /matchmaking', async ({ caller }) => {
    const requests = (await selectRequests(db, openOf(caller.userId))).map(async (own) => ({
      ...own,
      from: new Date(own.from),
      to: new Date(own.to),
      levelMin: own.levelMin / 100,
      levelMax: own.levelMax / 100,
      offers: await offersFor(db, own, clock.now().getTime()),
    }));
    return wholeList(await Promise.all(requests));
  });

  route('POST /matchmaking', ({ caller: { userId }, body: { from, to, radiusKm, ...body } }) =>
    transaction(async (tx) => {
      if (to <= clock.now()) throw new ApiError('invalid_input', 'to: must be in the future', 'to');
      const [place] = body.venueId ? await tx.select().from(venues).where(eq(venues.id, body.venueId)) : [body.place];
      if (!place) throw new ApiError('invalid_input', 'venueId: no such venue', 'venueId');
      if ((await tx.$count(playRequests, openOf(userId))) >= MAX_OPEN)
        throw new ApiError('too_many_play_requests', `You can have ${MAX_OPEN} open requests. Cancel one first.`);
      const levels = { levelMin: Math.round(body.levelMin * 100), levelMax: Math.round(body.levelMax * 100) };
      const values = { userId, from, to, radiusKm, ...levels, ...snapPosition(place), placeName: place.name };
      const { id } = only(await tx.insert(playRequests).values(values).returning());
      await announce(parts, tx, only(await selectRequests(tx, eq(playRequests.id, id))));
      return { id };
    }),
  );

  route('DELETE /matchmaking/:id', ({ caller, params }) =>
    transaction(async (tx) => {
      const [own] = await selectRequests(tx, and(eq(playRequests.id, params.id), eq(playRequests.userId, caller.userId)));
      if (!own) throw notFound('request');
      await tx.delete(playRequests).where(eq(playRequests.id, own.id));
      await announce(parts, tx, own);
      return {};
    }),
  );

  route('POST /matchmaking/:id/accept', async ({ caller, params, body }) => ({
    userId: await transaction((tx) => accept(parts, tx, caller.userId, body.ownId, params.id)),
  }));
}
