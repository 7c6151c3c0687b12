import { randomUUID } from 'node:crypto';
import type { NewVenue } from '@padel/contract';
import { and, eq, gt } from 'drizzle-orm';
import { DAY, shifted } from '../../clock';
import type { Core } from '../../core';
import { addedVenues, favorites, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { loadCities } from './cities';
import { findSameVenue, writeVenues, type Draft } from './directory';
import { timeZoneAt } from './geography';
import { findVenue, searchVenues, type StoredVenue } from './search';
import { comingSlots } from './slots';

const ADDED_PER_DAY = 10;

export function addVenueRoutes({ route, db, clock, transaction }: Core): void {
  async function requireVenue(userId: string, id: string): Promise<StoredVenue> {
    const venue = await findVenue(db, userId, id);
    if (!venue) throw notFound('venue');
    return venue;
  }

  function addVenue(userId: string, facts: NewVenue): Promise<string> {
    const draft: Draft = { ...facts, address: facts.address || null, id: `player-${randomUUID()}`, source: 'player' };
    return transaction(async (tx) => {
      const same = await findSameVenue(tx, draft);
      if (!same) {
        const today = await tx.$count(
          addedVenues,
          and(eq(addedVenues.userId, userId), gt(addedVenues.createdAt, shifted(clock.now(), -DAY))),
        );
        if (today >= ADDED_PER_DAY) throw new ApiError('too_many_venues', `A player can add ${ADDED_PER_DAY} clubs a day.`);
        await writeVenues(tx, [draft]);
      }
      await tx
        .insert(addedVenues)
        .values({ userId, venueId: same ?? draft.id, createdAt: clock.now() })
        .onConflictDoNothing();
      return same ?? draft.id;
    });
  }

  route('GET /venues', ({ caller, query }) => searchVenues(db, caller.userId, query, clock.now()));

  route('POST /venues', async ({ caller, body }) => requireVenue(caller.userId, await addVenue(caller.userId, body)));

  route('GET /venues/:id', async ({ caller, params }) => {
    const venue = await requireVenue(caller.userId, params.id);
    return { ...venue, timeZone: await timeZoneAt(venue), slots: await comingSlots(db, venue.id, clock.now()) };
  });

  route('PUT /venues/:id/favorite', async ({ caller: { userId }, params }) => {
    await requireVenue(userId, params.id);
    await db.insert(favorites).values({ userId, venueId: params.id, createdAt: clock.now() }).onConflictDoNothing();
    return {};
  });

  route('DELETE /venues/:id/favorite', async ({ caller, params }) => {
    await db.delete(favorites).where(and(eq(favorites.userId, caller.userId), eq(favorites.venueId, params.id)));
    return {};
  });

  route('GET /cities', async ({ caller, query }) => {
    const [player] = await db.select({ country: users.country }).from(users).where(eq(users.id, caller.userId));
    return wholeList((await loadCities()).search(query.q ?? '', player?.country ?? null));
  });
}
