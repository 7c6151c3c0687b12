import type { VenueQuery } from '@padel/contract';
import type { Position } from '@padel/rules';
import { and, eq, getTableColumns, like, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { addedVenues, favorites, matches, matchPlayers, venues } from '../../db/schema';
import { PAGE_LIMIT, pageOf, readCursor, type Page } from '../../http/paging';
import { fold } from '../../importing/text';
import { boxAround, distanceFrom, inBox } from './geography';
import { firstFreeSlots, venuesWithFreeSlot, type FreeSlot } from './slots';

export type StoredVenue = typeof venues.$inferSelect & { favorite: boolean };
type Found = StoredVenue & { distanceKm: number | null };

const DEFAULT_RADIUS_KM = 10;
const NEARBY_KM = 50;
const MOST_WORDS = 8;
const TRIGRAM = 3;

// The distance of the last venue while the list is nearby, and its id alone once it goes by name.
const cursorKey = z.tuple([z.number().nullable(), z.string().regex(/^[\w-]+$/)]);

const likedBy = (userId: string): SQL => sql`select ${favorites.venueId} from ${favorites} where ${favorites.userId} = ${userId}`;
const among = (ids: SQL): SQL<boolean> => sql`${venues.id} in (${ids})`;

function knownTo(userId: string): SQL {
  return sql`${likedBy(userId)}
    union select ${addedVenues.venueId} from ${addedVenues} where ${addedVenues.userId} = ${userId}
    union select ${matches.venueId} from ${matches} join ${matchPlayers} on ${matchPlayers.matchId} = ${matches.id}
      where ${matchPlayers.userId} = ${userId}`;
}

/** Every word must appear. One too short for the trigram index must start a word, where the script has words. */
function matching(q: string): SQL | undefined {
  const words = fold(q).split(' ').slice(0, MOST_WORDS);
  if (!words[0]) return sql`false`;
  return and(...words.map((word) => like(venues.search, word.length < TRIGRAM && /^\w+$/.test(word) ? `% ${word}%` : `%${word}%`)));
}

function selectVenues(db: Db, userId: string, centre?: Position) {
  const distanceKm = centre ? distanceFrom(centre) : sql<null>`null`;
  return db.select({ ...getTableColumns(venues), favorite: among(likedBy(userId)), distanceKm }).from(venues);
}

export async function findVenue(db: Db, userId: string, id: string): Promise<StoredVenue | undefined> {
  const [venue] = await selectVenues(db, userId).where(eq(venues.id, id));
  return venue;
}

/**
 * Sorting every "padel" in the world by distance would be slow, and of no use. So a search lists what is
 * nearby by distance, and then the rest by name.
 */
export async function searchVenues(
  db: Db,
  userId: string,
  query: VenueQuery,
  now: Date,
): Promise<Page<Found & { nextFree: FreeSlot | null }>> {
  const { q, lat, lng } = query;
  const centre = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const everywhere = !centre || (!!q && query.radiusKm === undefined);
  const radiusKm = query.radiusKm ?? (q ? NEARBY_KM : DEFAULT_RADIUS_KM);
  const [lastDistance, lastId] = readCursor(query.cursor, cursorKey) ?? [];
  const wanted = and(
    q ? matching(q) : undefined,
    query.indoor ? eq(venues.indoor, true) : undefined,
    query.favorite ? among(likedBy(userId)) : undefined,
    query.mine ? among(knownTo(userId)) : undefined,
    query.free ? among(venuesWithFreeSlot(now)) : undefined,
  );
  const nearby = centre && sql`(${inBox(boxAround(centre, radiusKm))} and ${distanceFrom(centre)} <= ${radiusKm})`;

  let near: Found[] = [];
  if (centre && lastDistance !== null) {
    const order = sql`${distanceFrom(centre)}, ${venues.id}`;
    const after = lastId ? sql`(${order}) > (${lastDistance}, ${lastId})` : undefined;
    near = await selectVenues(db, userId, centre)
      .where(and(wanted, nearby, after))
      .orderBy(order)
      .limit(PAGE_LIMIT);
  }
  let far: Found[] = [];
  if (everywhere && near.length < PAGE_LIMIT) {
    const order = sql`${venues.search}, ${venues.id}`;
    const after =
      lastDistance === null ? sql`(${order}) > ((select search from venues as last where last.id = ${lastId}), ${lastId})` : undefined;
    far = await selectVenues(db, userId, centre)
      .where(and(wanted, nearby && not(nearby), after))
      .orderBy(order)
      .limit(PAGE_LIMIT - near.length);
  }

  const page = pageOf([...near, ...far], (venue) => [near.includes(venue) ? venue.distanceKm : null, venue.id]);
  const free = await firstFreeSlots(db, page.items, now);
  return { ...page, items: page.items.map((venue) => ({ ...venue, nextFree: free.get(venue.id) ?? null })) };
}
