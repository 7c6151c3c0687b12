import { and, eq, inArray, lt, lte } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from '../../../clock';
import type { Core } from '../../../core';
import { only } from '../../../db/database';
import { courtSlots, venueFeeds, venues } from '../../../db/schema';
import { inBatches } from '../../../importing/batches';
import { download, SourceError } from '../../../importing/download';
import type { Job } from '../../../jobs';
import { timeZoneAt } from '../geography';
import type { Slot } from '../slots';
import { followPages } from './openactive';

type Feed = typeof venueFeeds.$inferSelect;

// Well within the 15 minutes after which a slot may be outdated.
const EVERY = 10 * MINUTE;
// OpenActive asks for one to two hours after a 503.
const AFTER_OVERLOAD = 90 * MINUTE;
const AT_ONCE = 4;
const CALENDAR = 'calendar';

/** Each item's slots take the place of those that it had. */
async function saveItems({ transaction, clock }: Core, feedId: string, items: [string, Slot[]][]): Promise<void> {
  await inBatches(items, 100, (batch) =>
    transaction(async (tx) => {
      const itemIds = batch.map(([itemId]) => itemId);
      await tx.delete(courtSlots).where(and(eq(courtSlots.feedId, feedId), inArray(courtSlots.itemId, itemIds)));
      const rows = batch.flatMap(([itemId, slots]) =>
        slots.filter(({ endAt }) => endAt > clock.now()).map((slot) => ({ ...slot, feedId, itemId })),
      );
      await inBatches(rows, 500, (some) => tx.insert(courtSlots).values(some));
    }),
  );
}

async function read(core: Core, feed: Feed, signal?: AbortSignal): Promise<Partial<Feed>> {
  const now = core.clock.now();
  const finished = { fetchedAt: now, dueAt: shifted(now, EVERY) };
  const timeZone = await timeZoneAt(only(await core.db.select().from(venues).where(eq(venues.id, feed.venueId))));
  const url = feed.nextUrl ?? feed.url;
  const text = await download(url, { signal });
  if (/^\s*BEGIN:V/i.test(text)) {
    const { calendarSlots } = await import('./calendar');
    await saveItems(core, feed.id, [[CALENDAR, calendarSlots(text, { ...feed, courtLabel: feed.courtLabel ?? '1', timeZone, now })]]);
    return finished;
  }
  const { items, nextUrl, ended } = await followPages(url, text, { facility: feed.facility, timeZone, signal });
  await saveItems(core, feed.id, items);
  return ended ? { ...finished, nextUrl } : { nextUrl, dueAt: now };
}

function nextTry(error: unknown, now: Date): Date | null {
  const { status, retryAfterMs = 0 } = error instanceof SourceError ? error : {};
  if (status === 404 || status === 410) return null;
  return shifted(now, Math.min(24 * HOUR, Math.max(retryAfterMs, status === 503 ? AFTER_OVERLOAD : EVERY)));
}

/** Gives the problem, if there was one. The slots of a feed that fails stay, and grow outdated. */
export async function refreshFeed(core: Core, feed: Feed, signal?: AbortSignal): Promise<string | null> {
  const outcome = await read(core, feed, signal).then(
    (state) => ({ ...state, problem: null }),
    (error: Error) => {
      signal?.throwIfAborted();
      return { problem: error.message, dueAt: nextTry(error, core.clock.now()) };
    },
  );
  await core.db.update(venueFeeds).set(outcome).where(eq(venueFeeds.id, feed.id));
  return outcome.problem;
}

export function defineFeedJob(core: Core): Job {
  const { db, clock, app } = core;
  return core.jobs.define('venue feeds', MINUTE, async (stopping) => {
    const due = await db.select().from(venueFeeds).where(lte(venueFeeds.dueAt, clock.now())).orderBy(venueFeeds.dueAt);
    const refresh = async (feed: Feed): Promise<void> => {
      await db.delete(courtSlots).where(and(eq(courtSlots.feedId, feed.id), lt(courtSlots.endAt, clock.now())));
      const problem = await refreshFeed(core, feed, stopping);
      if (problem && problem !== feed.problem) app.log.warn(`The feed of the venue ${feed.venueId} could not be read: ${problem}`);
    };
    await inBatches(due, AT_ONCE, (batch) => Promise.all(batch.map(refresh)));
  });
}
