import type { Position } from '@padel/rules';
import { sql, type SQL } from 'drizzle-orm';
import { venues } from '../../db/schema';

/** Courts this close together belong to one site. */
export const SAME_SITE_KM = 0.15;

const EARTH_RADIUS_KM = 6371;
const DEGREES = 180 / Math.PI;

/** How far north and east a circle reaches, in degrees. One that holds a pole reaches every longitude. */
export function reachOf({ lat }: Position, km: number): Position {
  const angle = (km * 1.001) / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(lat / DEGREES);
  return { lat: angle * DEGREES, lng: sine < 1 ? Math.asin(sine) * DEGREES : 180 };
}

type SqlPosition = Record<keyof Position, SQL | number>;

/** The part of a radius search that the index answers. It wraps around the date line. */
export function inBox(centre: SqlPosition, reach: SqlPosition): SQL {
  return sql`${venues.lat} between ${centre.lat}::float8 - ${reach.lat} and ${centre.lat}::float8 + ${reach.lat}
    and 180 - abs(180 - abs(${venues.lng} - ${centre.lng})) <= ${reach.lng}`;
}

/** `distanceKm` of the rules, for the database to sort by. */
export function distanceFrom({ lat, lng }: Position): SQL<number> {
  return sql<number>`(${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    sin(radians(${venues.lat} - ${lat}) / 2) ^ 2 +
    cos(radians(${venues.lat})) * cos(radians(${lat})) * sin(radians(${venues.lng} - ${lng}) / 2) ^ 2))))`;
}

export async function timeZoneAt({ lat, lng }: Position): Promise<string> {
  const { default: lookUp } = await import('@photostructure/tz-lookup');
  return lookUp(lat, lng);
}
