import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  a,
  ab,
  AMERICANO,
  anyDecidedMatch,
  anyPick,
  b,
  FAST4,
  GOLDEN,
  SEEDED,
  SIX_ALL,
  STANDARD,
  STAR,
  taps,
  THREE_ALL,
} from '../test/fixtures';
import { matchStatistics } from '.';

/** One point a second; lower-case letters are typed points. */
const log = (letters: string) =>
  taps(letters.toUpperCase()).map((team, index) => ({ team, at: index * 1000, typed: letters[index] !== team }));

// prettier-ignore
test.each([
  ['no points', STANDARD, '', { points: [0, 0], momentum: [], sets: [], hasTypedSets: false }],
  ['three break points saved', STANDARD, 'BBBAAAAA', { breakPoints: [0, 3], breakPointsWon: [0, 0], holds: [1, 0], longestStreak: [5, 3] }],
  ['a Golden Point is a break point', GOLDEN, ab(3) + 'B', { breakPoints: [0, 1], breakPointsWon: [0, 1], breaks: [0, 1], decidingPointsWon: [0, 1] }],
  ['a Star Point', STAR, ab(5) + 'A', { decidingPointsWon: [1, 0], breakPoints: [0, 1] }],
  ["Fast4's ninth point", FAST4, THREE_ALL + ab(4) + 'A', { decidingPointsWon: [1, 0] }],
  ['a tiebreak is neither hold nor break', STANDARD, SIX_ALL + b(7), { holds: [6, 6], breaks: [0, 0], breakPoints: [0, 0] }],
  ['momentum', STANDARD, 'AABBB', { momentum: [1, 2, 1, 0, -1] }],
  ['a streak runs into the next set', STANDARD, a(30), { longestStreak: [30, 0], sets: [{ durationMs: 23_000 }, { durationMs: 5000, points: [6, 0] }] }],
  ['a typed set is left out', STANDARD, a(24) + 'b'.repeat(24) + a(4), { hasTypedSets: true, points: [28, 0], longestStreak: [24, 0], sets: [{ typed: false }, { typed: true, points: null, durationMs: null, games: [] }, { typed: false }] }],
  ['so is a partly typed set', STANDARD, a(20) + 'aaaa', { points: [0, 0], momentum: [] }],
  ['Americano', AMERICANO, a(30), { longestStreak: [24, 0], holds: [0, 0], breakPoints: [0, 0], sets: [{ points: [24, 0], games: [] }, { points: [6, 0] }] }],
])('%s', (_, rules, points, expected) => {
  expect(matchStatistics(rules, log(points))).toMatchObject(expected);
});

test('game by game', () => {
  expect(matchStatistics(STANDARD, log('AABAA' + 'AAAA' + 'B')).sets[0].games).toEqual([
    { kind: 'game', server: 1, winner: 'A', points: [4, 1], games: [1, 0], isBreak: false },
    { kind: 'game', server: 3, winner: 'A', points: [4, 0], games: [2, 0], isBreak: true },
  ]);
  const tiebreak = matchStatistics(STANDARD, log(SIX_ALL + b(7))).sets[0].games.at(-1);
  expect(tiebreak).toEqual({ kind: 'tiebreak', server: 1, winner: 'B', points: [0, 7], games: [6, 7], isBreak: false });
});

test('a corrected server counts from the start of the game', () => {
  expect(matchStatistics(STANDARD, log('AAABBA'), [{ atPoint: 5, slot: 3 }])).toMatchObject({ breakPoints: [3, 0], breaks: [1, 0] });
});

test('the figures agree with each other', () => {
  fc.assert(
    fc.property(anyDecidedMatch, fc.array(anyPick), ({ rules, points }, picks) => {
      const statistics = matchStatistics(rules, log(points.join('')), picks);
      const [wonByA, wonByB] = statistics.points;
      expect(wonByA + wonByB).toBe(points.length);
      expect(statistics.momentum.at(-1)).toBe(wonByA - wonByB);
      expect(statistics.breakPointsWon).toEqual(statistics.breaks);
    }),
    SEEDED,
  );
});
