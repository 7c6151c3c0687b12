// OpenStreetMap draws single courts, mostly without names. A venue is all of them that lie together.
import { venueFacts } from '@padel/contract';
import { distanceKm, type Position } from '@padel/rules';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { z } from 'zod';
import { inBatches } from '../../importing/batches';
import { webAddress } from '../../importing/cells';
import { jsonOf } from '../../importing/download';
import { fold } from '../../importing/text';
import type { Draft } from './directory';
import { SAME_SITE_KM } from './geography';

type Element = Position & { id: string; tags: Record<string, string | undefined> };

const point = z.object({ lat: venueFacts.lat, lon: venueFacts.lng });
const element = point.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  center: point.optional(),
  tags: z.record(z.string(), z.string()),
});
const reply = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

// "Pista de pádel 3" names a court, not a club.
const COURT_WORDS =
  /\b(padd?ell?|paddle|pist[ae]s?|canchas?|terrains?|camp[oi]s?|courts?|quadras?|padel(platz|court|baan|banen|bana|bane)|platz|baan|de|di|da|du|n[or]?|\d+|[a-z])\b/g;
const RELATED_SPORTS = /tennis|multi|soccer|squash/;

export class IncompleteReply extends Error {}

/** Overpass reports a query that ran out of time or memory with status 200, some of the elements and a remark. */
export async function readOverpassReply(text: string): Promise<Element[]> {
  const { data } = reply.safeParse(jsonOf(text));
  if (!data) throw new Error('This is not a whole Overpass reply in JSON, with a list of "elements".');
  if (data.remark?.includes('error')) throw new IncompleteReply(`The reply is incomplete: ${data.remark}`);
  const elements = new Map<string, Element>();
  await inBatches(data.elements, 1000, (batch) => {
    for (const each of batch) {
      const { data: found } = element.safeParse(each);
      const { lat, lon } = found?.center ?? found ?? {};
      if (!found || lat === undefined || lon === undefined) continue;
      const id = `osm-${found.type}-${found.id}`;
      elements.set(id, { id, lat, lng: lon, tags: found.tags });
    }
  });
  return [...elements.values()];
}

const offersPadel = ({ tags }: Element): boolean => /(^|;) *padel *(;|$)/i.test(tags.sport ?? '');
const isClub = ({ tags }: Element): boolean => tags.club === 'sport' || ['sports_centre', 'sports_hall'].includes(tags.leisure ?? '');
const isCourt = ({ tags }: Element): boolean => tags.leisure === 'pitch';
const mayEnclose = (each: Element): boolean => isClub(each) && RELATED_SPORTS.test(each.tags.sport ?? 'multi');

function roofOf({ tags }: Element): boolean | undefined {
  if (tags.indoor === 'yes' || tags.covered === 'yes' || tags.leisure === 'sports_hall') return true;
  return tags.indoor === 'no' || tags.covered === 'no' ? false : undefined;
}

function nameOf({ tags }: Element): string | undefined {
  const name = venueFacts.name.safeParse(tags.name).data;
  return name && fold(name).replace(COURT_WORDS, '').trim() ? name : undefined;
}

function addressOf({ tags }: Element): string | undefined {
  const words = (...keys: string[]): string => keys.flatMap((key) => tags[`addr:${key}`] ?? []).join(' ');
  const lines = [tags['addr:street'] && words('street', 'housenumber'), words('postcode', 'city')].filter(Boolean);
  return venueFacts.address.safeParse(lines.join(', ')).data || undefined;
}

function describeSite(parts: [Element, ...Element[]], hosts: Element[], townAt: (position: Position) => string | undefined): Draft {
  const [anchor] = parts;
  const courts = parts.filter(isCourt);
  const spots = courts.length > 0 ? courts : parts;
  // The middle court, since an average would go wrong across the date line.
  const { lat, lng } = spots.toSorted((one, other) => one.lat - other.lat)[spots.length >> 1] ?? anchor;
  const [host] = hosts.filter(nameOf).sort((one, other) => distanceKm(one, { lat, lng }) - distanceKm(other, { lat, lng }));
  const clubs = parts.filter((part) => !isCourt(part));
  const informants = [...clubs, ...(host && !clubs.some(nameOf) ? [host] : []), ...courts];
  const first = <Value>(read: (each: Element) => Value | undefined): Value | undefined =>
    informants.map(read).find((value) => value !== undefined);

  const name = first(nameOf);
  const town = first(({ tags }) => venueFacts.name.safeParse(tags['addr:city']).data) ?? townAt({ lat, lng });
  const landmark = first(({ tags }) => venueFacts.name.safeParse(tags['addr:street']).data) ?? town;
  const roofs = parts.map(roofOf);
  const courtCount = courts.reduce((sum, { tags }) => sum + (venueFacts.courtCount.safeParse(Number(tags.courts)).data ?? 1), 0);
  return {
    id: anchor.id,
    otherIds: parts.map(({ id }) => id),
    name: name ?? ['Padel', landmark].filter(Boolean).join(' '),
    nameless: !name,
    lat,
    lng,
    town,
    address: first(addressOf),
    courtCount: courtCount || null,
    indoor: roofs.includes(true) || (roofs.includes(false) ? false : null),
    bookingUrl: first(({ tags }) => webAddress.safeParse(tags['website:booking'] ?? tags.website ?? tags['contact:website']).data),
    source: 'osm',
  };
}

export async function sitesOf(found: Element[], townAt: (position: Position) => string | undefined): Promise<Draft[]> {
  const elements = found.filter((each) => !each.tags.shop && each.tags.access !== 'private' && (offersPadel(each) || mayEnclose(each)));
  const map = new KDBush(elements.length);
  for (const { lng, lat } of elements) map.add(lng, lat);
  map.finish();

  const placed = new Set<Element>();
  const sites: Draft[] = [];
  await inBatches(elements.filter(offersPadel), 100, (batch) => {
    for (const start of batch) {
      if (placed.has(start)) continue;
      placed.add(start);
      const parts: [Element, ...Element[]] = [start];
      const hosts = new Set<Element>();
      // The list grows while it is walked, until no further court is in reach.
      for (const part of parts) {
        for (const neighbour of around(map, part.lng, part.lat, Infinity, SAME_SITE_KM).flatMap((place) => elements[place] ?? [])) {
          if (!offersPadel(neighbour)) hosts.add(neighbour);
          else if (!placed.has(neighbour)) parts.push(neighbour);
          placed.add(neighbour);
        }
      }
      parts.sort((one, other) => (one.id < other.id ? -1 : 1));
      sites.push(describeSite(parts, [...hosts], townAt));
    }
  });
  return sites;
}
