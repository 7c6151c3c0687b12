import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../test/fixtures';
import { distanceKm, requestsMatch, snapPosition } from '.';

const mine = { lat: 48.2, lng: 16.37, radiusKm: 10, from: 100, to: 200, level: 200, levelMin: 150, levelMax: 300 };

test.each([
  ['the same request', {}, 0, true],
  ['overlapping windows', { from: 199, to: 300 }, 0, true],
  ['windows that only touch', { from: 200, to: 300 }, 0, false],
  ['an expired request', { to: 150 }, 150, false],
  ['within both radii', { lat: 48.28 }, 0, true],
  ['within one radius only', { lat: 48.28, radiusKm: 5 }, 0, false],
  ["at the range's edge", { level: 300 }, 0, true],
  ['outside my range', { level: 301, levelMax: 400 }, 0, false],
  ['outside their range', { level: 250, levelMin: 201 }, 0, false],
])('%s', (_, difference, now, expected) => {
  const theirs = { ...mine, ...difference };
  expect([requestsMatch(mine, theirs, now), requestsMatch(theirs, mine, now)]).toEqual([expected, expected]);
});

test.each([
  ['a degree of latitude', { lat: 48, lng: 16 }, { lat: 49, lng: 16 }, 111.2],
  ['across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.2],
  ['a degree of longitude at 60° north', { lat: 60, lng: 10 }, { lat: 60, lng: 11 }, 55.6],
  ['antipodes', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20015.1],
])('distance: %s', (_, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 1);
});

test('neighbours snap to one place', () => {
  expect(snapPosition({ lat: 48.2012, lng: 16.3712 })).toEqual(snapPosition({ lat: 48.1989, lng: 16.3755 }));
});

test('snapping moves a position by under 1 km, and only once', () => {
  const degrees = (limit: number) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (position) => {
      const snapped = snapPosition(position);
      expect(distanceKm(position, snapped)).toBeLessThan(1);
      expect(snapPosition(snapped)).toEqual(snapped);
    }),
    SEEDED,
  );
});
