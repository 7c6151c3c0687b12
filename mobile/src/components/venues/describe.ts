import type { City, FoundVenue } from '@padel/contract';
import type { Position } from '@padel/rules';
import type { TFunction } from 'i18next';
import { joinFacts } from '@/lib/format';

/** A position with the name that the player knows it by. */
export type Place = Position & { name: string };

const FRESH_MS = 15 * 60_000;

export function isOutdated(fetchedAt: string, now: number): boolean {
  return now - Date.parse(fetchedAt) > FRESH_MS;
}

export function placeOf({ name, alias, lat, lng }: City): Place {
  return { name: alias ?? name, lat, lng };
}

export function venueSummary(t: TFunction<'venues'>, { distanceKm, courtCount, indoor }: FoundVenue): string {
  return joinFacts(
    distanceKm !== null && t('km', { km: Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)) }),
    courtCount !== null && t('courts', { count: courtCount }),
    indoor !== null && t(indoor ? 'indoor' : 'outdoor'),
  );
}
