// OpenActive's Realtime Paged Data Exchange: a feed is a chain of pages that lists each item again whenever it changes.
import { tz } from '@date-fns/tz';
import { text } from '@padel/contract';
import { parseISO } from 'date-fns/parseISO';
import { parse as parseDuration, toSeconds } from 'iso8601-duration';
import { z } from 'zod';
import { download, jsonOf } from '../../../importing/download';
import type { Slot } from '../slots';

type Options = { facility: string | null; timeZone: string; signal?: AbortSignal };
type Thing = z.output<typeof thing>;

const PAGES_PER_TURN = 50;
const key = z.union([text(2000), z.number()]);

const page = z.object({
  next: z.string(),
  items: z.array(z.object({ id: key, modified: key, state: z.enum(['updated', 'deleted']), data: z.unknown().optional() })),
});

const lenient = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** A facility, one of its courts or a slot. */
const thing = z.object({
  id: lenient(z.string()),
  '@id': lenient(z.string()),
  name: lenient(text(200)),
  facilityUse: z.unknown().optional(),
  individualFacilityUse: lenient(z.array(z.unknown())),
  event: lenient(z.array(z.unknown())),
  startDate: lenient(z.string()),
  endDate: lenient(z.string()),
  duration: lenient(z.iso.duration()),
  remainingUses: lenient(z.number()),
});

function asThing(data: unknown): Thing {
  return typeof data === 'string' ? { id: data } : (thing.safeParse(data).data ?? {});
}

const idOf = (each: Thing): string => each['@id'] ?? each.id ?? '';

/** The slots in an item's data, be it a slot or a facility that holds them. */
export function slotsIn(data: unknown, options: Options, owners: Thing[] = []): Slot[] {
  const self = asThing(data);
  const { startDate, endDate, duration, remainingUses } = self;
  if (!startDate) {
    const inside = [...(self.event ?? []), ...(self.individualFacilityUse ?? [])];
    return owners.length > 2 ? [] : inside.flatMap((each) => slotsIn(each, options, [self, ...owners]));
  }
  const facilities = [...owners, asThing(self.facilityUse)];
  const { facility } = options;
  if (facility && !facilities.some((each) => `${idOf(each)}/`.startsWith(`${facility.replace(/\/$/, '')}/`))) return [];

  const timeOf = (iso: string): number => +parseISO(iso, { in: tz(options.timeZone) });
  const start = timeOf(startDate);
  const end = endDate ? timeOf(endDate) : start + (duration ? toSeconds(parseDuration(duration)) * 1000 : 0);
  if (!(end > start)) return [];
  const [court = {}] = facilities;
  const courtLabel = court.name ?? /[\w-]{1,60}(?=\/?$)/.exec(idOf(court).slice(-100))?.[0] ?? '1';
  const status = remainingUses === undefined ? 'unknown' : remainingUses > 0 ? 'free' : 'taken';
  return [{ courtLabel, startAt: new Date(start), endAt: new Date(end), status }];
}

function isOlder(one: string | number, other: string | number): boolean {
  return Number.isNaN(Number(one) + Number(other)) ? one < other : Number(one) < Number(other);
}

export type Changes = { items: [string, Slot[]][]; nextUrl: string; ended: boolean };

/** Reads on from a page that has been fetched. A long feed takes several turns. */
export async function followPages(firstUrl: string, firstText: string, options: Options): Promise<Changes> {
  const latest = new Map<string, { modified: string | number; slots: Slot[] }>();
  let url = firstUrl;
  let ended = false;
  for (let count = 0; count < PAGES_PER_TURN && !ended; count++) {
    const { data } = page.safeParse(jsonOf(count === 0 ? firstText : await download(url, options)));
    if (!data || !URL.canParse(data.next, url)) throw new Error('The reply is neither an iCalendar file nor an OpenActive page.');
    const next = new URL(data.next, url);
    if (next.host !== new URL(url).host) throw new Error(`The feed continues on another host, ${next.host}. Attach that address instead.`);
    for (const { id, modified, state, data: content } of data.items) {
      const before = latest.get(String(id));
      if (!before || !isOlder(modified, before.modified))
        latest.set(String(id), { modified, slots: state === 'deleted' ? [] : slotsIn(content, options) });
    }
    // An empty page alone is not the end. A page that leads to itself is, even one with items.
    ended = next.href === url;
    url = next.href;
  }
  return { items: [...latest].map(([id, { slots }]) => [id, slots]), nextUrl: url, ended };
}
