import { inArray } from 'drizzle-orm';
import type { Core } from '../../../core';
import { venueFeeds } from '../../../db/schema';
import { inBatches } from '../../../importing/batches';

type NewFeed = Pick<typeof venueFeeds.$inferInsert, 'venueId' | 'url'>;

/** A feed that a venue already has keeps its settings. A calendar with no court of its own is numbered. */
export async function attachFeeds({ db, clock }: Core, feeds: NewFeed[]): Promise<void> {
  await inBatches(feeds, 100, async (batch) => {
    const venueIds = batch.map(({ venueId }) => venueId);
    const attached: NewFeed[] = await db.select().from(venueFeeds).where(inArray(venueFeeds.venueId, venueIds));
    for (const feed of batch) {
      const siblings = attached.filter(({ venueId }) => venueId === feed.venueId);
      if (siblings.some(({ url }) => url === feed.url)) continue;
      await db.insert(venueFeeds).values({ ...feed, courtLabel: String(siblings.length + 1), dueAt: clock.now() });
      attached.push(feed);
    }
  });
}
