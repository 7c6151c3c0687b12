import { and, eq, or } from 'drizzle-orm';
import type { Core } from '../../../core';
import { only } from '../../../db/database';
import { venueFeeds, venues } from '../../../db/schema';
import { webAddress } from '../../../importing/cells';
import { counted } from '../../../importing/text';
import { comingSlots } from '../slots';
import { attachFeeds } from './attach';
import { refreshFeed } from './refresh';

function readAddress(typed = ''): string {
  const { data } = webAddress.safeParse(typed.trim());
  if (!data) throw new Error(`"${typed}" is not an http, https or webcal address.`);
  return data;
}

function readHours(typed: string): { opensAt: number; closesAt: number } {
  const [, opensAt = 0, closesAt = 0] = /^(\d\d?)(?::00)?[-–](\d\d?)(?::00)?$/.exec(typed.trim())?.map(Number) ?? [];
  if (opensAt >= closesAt || closesAt > 24) throw new Error(`--hours takes whole hours such as 7-23, not "${typed}".`);
  return { opensAt, closesAt };
}

/** Only these commands and the operator's CSV file give the server an address to fetch. */
export function addFeedCommands(core: Core): void {
  const { db, clock, operator } = core;

  async function venueIdOf(typed = ''): Promise<string> {
    const [venue, ...others] = await db
      .select()
      .from(venues)
      .where(or(eq(venues.id, typed), eq(venues.name, typed)))
      .limit(10);
    if (!venue) throw new Error(`No venue has the id or name "${typed}". The id ends the address of its page in the app.`);
    if (others.length > 0)
      throw new Error(`Several venues are called "${typed}". Give an id: ${[venue, ...others].map(({ id }) => id).join(', ')}.`);
    return venue.id;
  }

  operator.define('feed add', async ({ venue, url, court, hours, facility }, report) => {
    const wanted = { venueId: await venueIdOf(venue), url: readAddress(url) };
    const settings = { courtLabel: court, facility, ...(hours && readHours(hours)), nextUrl: null };
    await attachFeeds(core, [wanted]);
    const thisFeed = and(eq(venueFeeds.venueId, wanted.venueId), eq(venueFeeds.url, wanted.url));
    const problem = await refreshFeed(core, only(await db.update(venueFeeds).set(settings).where(thisFeed).returning()));
    if (problem) throw new Error(`The feed is attached, but could not be read: ${problem}`);
    report(`The venue has ${counted((await comingSlots(db, wanted.venueId, clock.now())).length, 'slot')} in the coming week.`);
  });

  operator.define('feed remove', async ({ venue, url }, report) => {
    const which = and(eq(venueFeeds.venueId, await venueIdOf(venue)), url ? eq(venueFeeds.url, readAddress(url)) : undefined);
    report(`Removed ${counted((await db.delete(venueFeeds).where(which).returning()).length, 'feed')}.`);
  });

  operator.define('feed list', async (_options, report) => {
    const rows = await db
      .select({ feed: venueFeeds, name: venues.name })
      .from(venueFeeds)
      .innerJoin(venues, eq(venues.id, venueFeeds.venueId));
    for (const { name, feed } of rows) {
      const state = [feed.fetchedAt ? `read ${feed.fetchedAt.toISOString()}` : 'never read', !feed.dueAt && 'stopped', feed.problem];
      report(`${name} (${feed.venueId}) ${feed.url}: ${state.filter(Boolean).join(', ')}`);
    }
    report(`${counted(rows.length, 'feed')} in all.`);
  });
}
