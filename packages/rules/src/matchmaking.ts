import { distanceKm, type Position } from './position';

/** A request with its author's own `level`. Times are epoch milliseconds, and levels share one unit. */
export type PlayRequest = Position & { from: number; to: number; radiusKm: number; level: number; levelMin: number; levelMax: number };

/** The time at which both can still play, or null. Windows that only touch do not overlap, and a request expires at `to`. */
export function sharedWindow(a: PlayRequest, b: PlayRequest, now: number): { from: number; to: number } | null {
  const from = Math.max(a.from, b.from, now);
  const to = Math.min(a.to, b.to);
  return from < to ? { from, to } : null;
}

/** The windows overlap, the distance is within both radii, and each level is within the other's range. */
export function requestsMatch(a: PlayRequest, b: PlayRequest, now: number): boolean {
  return sharedWindow(a, b, now) !== null && accepts(a, b) && accepts(b, a) && distanceKm(a, b) <= Math.min(a.radiusKm, b.radiusKm);
}

function accepts({ levelMin, levelMax }: PlayRequest, { level }: PlayRequest): boolean {
  return levelMin <= level && level <= levelMax;
}
