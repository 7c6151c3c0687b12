import type { FoundVenue } from '@padel/contract';
import type { Position } from '@padel/rules';

export type VenueMapProps = {
  centre: Position;
  radiusKm: number;
  venues: readonly FoundVenue[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
};

/** The degrees that a distance covers from south to north, and from west to east. */
export function degreesAcross(km: number, { lat }: Position): Position {
  const northward = km / 111.2;
  return { lat: northward, lng: Math.min(360, northward / Math.cos((lat * Math.PI) / 180)) };
}
