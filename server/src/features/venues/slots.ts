import { and, between, eq, gt, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { DAY, shifted } from '../../clock';
import type { Db } from '../../db/database';
import { courtSlots, venueFeeds } from '../../db/schema';

export type Slot = Omit<typeof courtSlots.$inferSelect, 'feedId' | 'itemId'>;
export type FreeSlot = { start: Date; fetchedAt: Date };
type ShownSlot = FreeSlot & Pick<Slot, 'courtLabel' | 'status'> & { end: Date };

export const DAYS_AHEAD = 7;
const MOST_SLOTS = 4000;

// What a feed said more than a day ago no longer tells whether a court is free.
const trustedSince = (now: Date): Date => shifted(now, -DAY);
const ofItsFeed = eq(courtSlots.feedId, venueFeeds.id);
const fetchedAt = sql<Date>`${venueFeeds.fetchedAt}`.mapWith(venueFeeds.fetchedAt);

function freeSoon(now: Date): SQL | undefined {
  return and(
    eq(courtSlots.status, 'free'),
    between(courtSlots.startAt, now, shifted(now, DAY)),
    gt(venueFeeds.fetchedAt, trustedSince(now)),
  );
}

export function venuesWithFreeSlot(now: Date): SQL {
  return sql`select ${venueFeeds.venueId} from ${venueFeeds} where exists (select from ${courtSlots} where ${and(ofItsFeed, freeSoon(now))})`;
}

export async function firstFreeSlots(db: Db, listed: { id: string }[], now: Date): Promise<Map<string, FreeSlot>> {
  const ids = listed.map(({ id }) => id);
  const rows = await db
    .selectDistinctOn([venueFeeds.venueId], { venueId: venueFeeds.venueId, start: courtSlots.startAt, fetchedAt })
    .from(venueFeeds)
    .innerJoin(courtSlots, ofItsFeed)
    .where(and(inArray(venueFeeds.venueId, ids), freeSoon(now)))
    .orderBy(venueFeeds.venueId, courtSlots.startAt);
  return new Map(rows.map((row) => [row.venueId, row]));
}

export async function comingSlots(db: Db, venueId: string, now: Date): Promise<ShownSlot[]> {
  const coming = and(gt(courtSlots.endAt, now), lt(courtSlots.startAt, shifted(now, DAYS_AHEAD * DAY)));
  const slots = await db
    .select({ courtLabel: courtSlots.courtLabel, start: courtSlots.startAt, end: courtSlots.endAt, status: courtSlots.status, fetchedAt })
    .from(venueFeeds)
    .innerJoin(courtSlots, ofItsFeed)
    .where(and(eq(venueFeeds.venueId, venueId), isNotNull(venueFeeds.fetchedAt), coming))
    .orderBy(courtSlots.startAt, courtSlots.courtLabel)
    .limit(MOST_SLOTS);
  return slots.map((slot) => (slot.fetchedAt > trustedSince(now) ? slot : { ...slot, status: 'unknown' }));
}
