import type { Position } from '@padel/rules';
import { sql, type SQL } from 'drizzle-orm';
import { venues } from '../../db/schema';

/** Courts this close together belong to one site. */
export const SAME_SITE_KM = 0.15;

const EARTH_RADIUS_KM = 6371;
const DEGREES = 180 / Math.PI;

export type Box<Edge = number> = Record<'south' | 'north' | 'west' | 'east', Edge>;

/** The box around a circle. One that holds a pole or crosses the date line takes in every longitude. */
export function boxAround({ lat, lng }: Position, km: number): Box {
  const angle = (km * 1.001) / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(lat / DEGREES);
  const sideways = sine < 1 ? Math.asin(sine) * DEGREES : Infinity;
  const [west, east] = Math.abs(lng) + sideways < 180 ? [lng - sideways, lng + sideways] : [-180, 180];
  return { south: lat - angle * DEGREES, north: lat + angle * DEGREES, west, east };
}

/** The part of a radius search that the index answers. */
export function inBox({ south, north, west, east }: Box<SQL | number>): SQL {
  return sql`${venues.lat} between ${south} and ${north} and ${venues.lng} between ${west} and ${east}`;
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
