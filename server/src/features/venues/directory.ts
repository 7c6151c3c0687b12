// Writes to the directory. Nothing here removes a venue, and a venue that is met again keeps its id.
import { distanceKm, type Position } from '@padel/rules';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { venues } from '../../db/schema';
import { inBatches } from '../../importing/batches';
import { fold } from '../../importing/text';
import { boxAround, inBox, SAME_SITE_KM } from './geography';

type Facts = Omit<typeof venues.$inferInsert, 'search'>;

export type Draft = Facts & {
  /** Further ids that an earlier import may have given it. */
  otherIds?: string[];
  /** The name is ours, so one that the venue already has is better. */
  nameless?: boolean;
  /** Found by a search, though not part of the address. */
  town?: string;
};

type Known = Pick<Facts, 'id' | 'name' | 'lat' | 'lng' | 'source' | 'address'> & { place: number };

const BATCH = 100;
const SAME_SPOT_KM = 0.002;
const COMMON_WORDS = /^(padel|tennis|club|sports?|cent(er|re|ro)|arena|indoor|the|.{1,2})$/;

/** The venues that have one of a draft's ids or lie near it. `place` is the draft's index. */
function knownAround(db: Db, drafts: Draft[]): Promise<Known[]> {
  const wanted = drafts.map((draft, place) => ({ place, ids: [draft.id, ...(draft.otherIds ?? [])], ...boxAround(draft, SAME_SITE_KM) }));
  const near = inBox({ south: sql`south`, north: sql`north`, west: sql`west`, east: sql`east` });
  return queryRows<Known>(
    db,
    sql`select place, known.* from json_to_recordset(${JSON.stringify(wanted)}::text::json)
          as draft(place int, ids text[], south float8, north float8, west float8, east float8),
        lateral ((select id, name, lat, lng, source, address from venues where id = any(draft.ids))
          union all (select id, name, lat, lng, source, address from venues where ${near} limit 50)) as known`,
  );
}

function shareAWord(one: string, other: string): boolean {
  const words = fold(other).split(' ');
  return fold(one)
    .split(' ')
    .some((word) => !COMMON_WORDS.test(word) && words.includes(word));
}

/** The stored venue that a draft describes. `spokenFor` holds the ids that other drafts have or claim. */
function recognise(draft: Draft, known: Known[], spokenFor: Set<string>): Known | undefined {
  const within = (km: number, venue: Position): boolean => distanceKm(draft, venue) <= km;
  const open = known.filter((venue) => !spokenFor.has(venue.id) && within(SAME_SITE_KM, venue));
  const redrawn = (venue: Known): boolean => draft.source === 'osm' && venue.source !== 'player';
  const renamed = (venue: Known): boolean => draft.source === 'csv' && within(SAME_SPOT_KM, venue) && shareAWord(draft.name, venue.name);
  return (
    known.find(({ id }) => id === draft.id) ??
    known.find(({ id }) => draft.otherIds?.includes(id)) ??
    open.find(({ name }) => fold(name) === fold(draft.name)) ??
    open.find((venue) => redrawn(venue) || renamed(venue))
  );
}

export async function findSameVenue(db: Db, draft: Draft): Promise<string | undefined> {
  return recognise(draft, await knownAround(db, [draft]), new Set())?.id;
}

/** A fact that a draft lacks keeps its stored value, and the map never overwrites what the operator has listed. */
export async function writeVenues(db: Db, drafts: Draft[]): Promise<void> {
  const rows = drafts.map(({ id, name, lat, lng, address, courtCount, indoor, bookingUrl, source, town }) => {
    const search = ` ${fold([name, address, town].join(' '))}`;
    return { id, name, lat, lng, address, court_count: courtCount, indoor, booking_url: bookingUrl, source, search };
  });
  const updated = sql`excluded.name, excluded.lat, excluded.lng, coalesce(excluded.address, venues.address),
    coalesce(excluded.court_count, venues.court_count), coalesce(excluded.indoor, venues.indoor),
    coalesce(excluded.booking_url, venues.booking_url), excluded.source, excluded.search`;
  const stored = sql`venues.name, venues.lat, venues.lng, venues.address, venues.court_count, venues.indoor, venues.booking_url, venues.source, venues.search`;
  await db.execute(sql`insert into venues select * from json_populate_recordset(null::venues, ${JSON.stringify(rows)}::text::json)
    on conflict (id) do update set (name, lat, lng, address, court_count, indoor, booking_url, source, search) = (${updated})
    where (${stored}) is distinct from (${updated}) and not (venues.source = 'csv' and excluded.source = 'osm')`);
}

export type Saved = { added: number; idOf: Map<string, string> };

/** Saves drafts with distinct ids. `idOf` holds the stored id of each draft that was recognised under another. */
export async function saveVenues(db: Db, drafts: Draft[], onProgress?: (done: number) => void): Promise<Saved> {
  const spokenFor = new Set<string>();
  await inBatches(drafts, 10_000, (batch) =>
    batch.forEach(({ id, otherIds = [] }) => [id, ...otherIds].forEach((each) => spokenFor.add(each))),
  );
  const saved: Saved = { added: 0, idOf: new Map() };
  let done = 0;
  await inBatches(drafts, BATCH, async (batch) => {
    const known = await knownAround(db, batch);
    const settled = batch.map((draft, index) => {
      const candidates = known.filter(({ place }) => place === index);
      const same = recognise(draft, candidates, spokenFor);
      if (!same) {
        saved.added++;
        return draft;
      }
      spokenFor.add(same.id);
      if (same.id !== draft.id) saved.idOf.set(draft.id, same.id);
      return { ...draft, id: same.id, name: draft.nameless ? same.name : draft.name, address: draft.address ?? same.address };
    });
    await writeVenues(db, settled);
    onProgress?.((done += batch.length));
  });
  return saved;
}
