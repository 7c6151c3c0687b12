export type Position = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371.0088;
const CELLS_PER_DEGREE = 100;

/** The great-circle distance, by the haversine formula. */
export function distanceKm(a: Position, b: Position): number {
  const northSouth = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastWest = Math.sin(radians(b.lng - a.lng) / 2) ** 2 * Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(northSouth + eastWest)));
}

/** The nearest point of a grid of about 1 km, so that a stored position gives nobody's door away. */
export function snapPosition({ lat, lng }: Position): Position {
  const snappedLat = snap(lat, CELLS_PER_DEGREE);
  // Meridians close in towards the poles, so a degree there holds fewer cells.
  const cells = Math.max(1, Math.round(CELLS_PER_DEGREE * Math.cos(radians(snappedLat))));
  return { lat: snappedLat, lng: snap(lng, cells) };
}

function snap(degrees: number, cellsPerDegree: number): number {
  return Math.round(degrees * cellsPerDegree) / cellsPerDegree;
}

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
