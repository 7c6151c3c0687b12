import fc from 'fast-check';
import { expect, test } from 'vitest';
import { a, AMERICANO, ONE_SET, scoreAfter, SEEDED, THREE_ROUNDS } from '../test/fixtures';
import { bySlot, fairestPairing, LEVEL, levelChanges, levelStakes, outcomeOf, replayLevels, SLOTS, winChance } from '.';
import { roundChange } from './level';

const ratings = (levels: number[], counts = [0, 0, 0, 0]) =>
  bySlot((slot) => ({ level: levels[slot - 1], ratedMatches: counts[slot - 1] }));
/** The first two of `names` beat the other two. */
const win = (id: string, endedAt: number, names: string) => ({
  id,
  endedAt,
  players: bySlot((slot) => names[slot - 1]),
  outcome: { winner: 'A' as const },
});
const americano = outcomeOf(scoreAfter(AMERICANO, THREE_ROUNDS));

// prettier-ignore
test.each([
  ['four new players', [200, 200, 200, 200], [0, 0, 0, 0], { winner: 'A' }, [215, 215, 185, 185]],
  ['K drops after ten matches, for each player alone', [200, 200, 200, 200], [9, 10, 0, 50], { winner: 'B' }, [185, 195, 215, 205]],
  ['the favourites win', [500, 300, 200, 200], [0, 0, 0, 0], { winner: 'A' }, [503, 303, 197, 197]],
  ['an upset', [500, 300, 200, 200], [0, 0, 0, 0], { winner: 'B' }, [473, 273, 227, 227]],
  ['the limits', [695, 55, 695, 55], [0, 0, 0, 0], { winner: 'A' }, [700, 70, 680, 50]],
  ['Americano', [200, 200, 200, 200], [0, 0, 0, 0], americano, [200, 210, 200, 190]],
  ['drawn rounds give nothing, even to the weaker side', [600, 100, 300, 200], [0, 0, 0, 0], outcomeOf(scoreAfter(AMERICANO, 'AB'.repeat(36))), [600, 100, 300, 200]],
])('%s', (_, levels, counts, outcome, expected) => {
  const changes = levelChanges(ratings(levels, counts), outcome);
  expect(SLOTS.map((slot) => changes[slot].after)).toEqual(expected);
});

// prettier-ignore
test.each([
  ['a,b beat c,d; then e,f beat a,b', [win('1', 1, 'abcd'), win('2', 2, 'efab')], { a: 199, b: 199, c: 185, d: 185, e: 216, f: 216 }],
  ['the same without the first match', [win('2', 2, 'efab')], { a: 185, b: 185, e: 215, f: 215 }],
  ['a win, then a loss', [win('1', 1, 'abcd'), win('2', 2, 'cdab')], { a: 197, b: 197, c: 203, d: 203 }],
  ['the same, uploaded the other way round', [win('1', 2, 'cdab'), win('2', 1, 'abcd')], { a: 197, b: 197, c: 203, d: 203 }],
  ['the id breaks a tie in time', [win('2', 1, 'cdab'), win('1', 1, 'abcd')], { a: 197, b: 197, c: 203, d: 203 }],
])('replay: %s', (_, matches, expected) => {
  expect(Object.fromEntries([...replayLevels(matches).ratings].map(([name, { level }]) => [name, level]))).toEqual(expected);
});

test("a player's history is a chain, and the eleventh match has the lower K", () => {
  const matches = Array.from({ length: 11 }, (_, index) => win(`m${index}`, index, 'abcd'));
  const rows = replayLevels(matches).history.filter(({ userId }) => userId === 'a');
  expect(rows.map(({ k }) => k)).toEqual([...Array(10).fill(30), 10]);
  expect(rows.map(({ before }) => before)).toEqual([200, ...rows.slice(0, -1).map(({ after }) => after)]);
});

// prettier-ignore
test.each([[2.5, 3], [-2.5, -3], [1.4999999999999998, 2], [-1.4999999999999998, -2], [1.49999, 1], [-0.2, 0]])('%d rounds to %d', (change, expected) => {
  expect(roundChange(change)).toBe(expected);
});

test('two levels make a team ten times as likely to win', () => {
  expect(winChance(400, 200)).toBeCloseTo(10 / 11, 12);
});

test('only a decided score has an outcome', () => {
  expect(outcomeOf(scoreAfter(ONE_SET, a(23)))).toBeNull();
  expect(outcomeOf(scoreAfter(ONE_SET, a(24)))).toEqual({ winner: 'A' });
});

test('stakes', () => {
  expect(levelStakes(ratings([500, 300, 200, 200]), 3)).toEqual({ win: 27, loss: -3, k: 30, chance: expect.closeTo(1 / 11) });
  expect(levelStakes(ratings([400, 200, 200, 200]), 2, 'americano')).toMatchObject({ win: 18, loss: -12 });
});

test('the fairest pairing puts the best with the weakest, and leaves even teams alone', () => {
  expect(fairestPairing(ratings([400, 300, 200, 100]))).toEqual({ pairing: { A: [1, 4], B: [2, 3] }, chance: 0.5 });
  expect(fairestPairing(ratings([200, 200, 200, 200])).pairing).toEqual({ A: [1, 2], B: [3, 4] });
});

test('a change is whole, within the limits, of the right sign, and what the stakes promised', () => {
  const rating = fc.record({ level: fc.integer({ min: LEVEL.min, max: LEVEL.max }), ratedMatches: fc.nat(20) });
  fc.assert(
    fc.property(fc.record(bySlot(() => rating)), (before) => {
      const changes = levelChanges(before, { winner: 'A' });
      for (const slot of SLOTS) {
        const { after, k } = changes[slot];
        const change = after - before[slot].level;
        expect(Number.isInteger(after) && after >= LEVEL.min && after <= LEVEL.max && Math.abs(change) <= k).toBe(true);
        expect(slot <= 2 ? change >= 0 : change <= 0).toBe(true);
        expect(change).toBe(levelStakes(before, slot)[slot <= 2 ? 'win' : 'loss']);
      }
    }),
    SEEDED,
  );
});
