import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  a,
  ab,
  AMERICANO,
  anyDecidedMatch,
  b,
  FAST4,
  GOLDEN,
  MATCH_TIEBREAK,
  ONE_SET,
  SEEDED,
  SIX_ALL,
  STANDARD,
  taps,
  THREE_ROUNDS,
} from '../test/fixtures';
import { editResult, parseSet, pointsForResult, resultProblem, scoreMatch, typedSetsOf, type MatchRules } from '.';

const typed = (rules: MatchRules, text: string) => text.split(' ').flatMap((set) => parseSet(rules, set) ?? []);

test.each(['6-4', '6:4', '6–4', '6−4', '6/4', '6 4', ' 6 - 4 ', '6.4', '6,4', '06-04', '[6-4]'])('"%s" reads as 6–4', (text) => {
  expect(parseSet(STANDARD, text)).toEqual({ score: [6, 4], tiebreak: null });
});

// prettier-ignore
test.each([
  [STANDARD, '7-6(5)', [7, 5]], [STANDARD, '6-7 (0)', [0, 7]], [STANDARD, '7:6 (10)', [12, 10]], [STANDARD, '7–6 (9–7)', [9, 7]], [FAST4, '4-3(4)', [5, 4]],
])('a tiebreak is read (%#)', (rules, text, tiebreak) => {
  expect(parseSet(rules, text)?.tiebreak).toEqual(tiebreak);
});

test.each(['', '6', '64', '6-', '-6-4', '6-4-2', '6-4 6-3', '100-98', 'six-four'])('"%s" is no set', (text) => {
  expect(parseSet(STANDARD, text)).toBeNull();
});

// prettier-ignore
test.each([
  ['6-5', ONE_SET, 'setUnfinished', 0],
  ['6-6', ONE_SET, 'setUnfinished', 0],
  ['6-4 8-6', STANDARD, 'setTooLong', 1],
  ['7-4', ONE_SET, 'setTooLong', 0],
  ['7-7', ONE_SET, 'setTooLong', 0],
  ['5-3', FAST4, 'setTooLong', 0],
  ['7-5(7-5)', ONE_SET, 'tiebreakNotPlayed', 0],
  ['7-6(7-6)', ONE_SET, 'tiebreakUnfinished', 0],
  ['7-6(9-3)', ONE_SET, 'tiebreakTooLong', 0],
  ['4-3(6-4)', FAST4, 'tiebreakTooLong', 0],
  ['7-6(5-7)', ONE_SET, 'tiebreakWinner', 0],
  ['6-0 0-6 10-9', MATCH_TIEBREAK, 'matchTiebreakUnfinished', 2],
  ['6-0 0-6 12-5', MATCH_TIEBREAK, 'matchTiebreakTooLong', 2],
  ['', STANDARD, 'matchUnfinished', 0],
  ['6-4 4-6', STANDARD, 'matchUnfinished', 2],
  ['6-4 6-4 4-6', STANDARD, 'matchTooLong', 2],
  ['14-10 12-13 9-15', AMERICANO, 'roundTotal', 1],
  ['14-10 12-12', AMERICANO, 'matchUnfinished', 2],
  ['12-12 12-12 12-12 12-12', AMERICANO, 'matchTooLong', 3],
])('"%s" is refused', (text, rules, reason, set) => {
  expect(resultProblem(rules, typed(rules, text))).toEqual({ reason, set });
  expect(() => pointsForResult(rules, typed(rules, text))).toThrow(reason);
});

test.each([-1, 0.5, NaN, 1e9])('%d is no number of games', (games) => {
  expect(resultProblem(ONE_SET, [{ score: [6, games] }])).toEqual({ reason: 'badNumber', set: 0 });
});

test.each([
  ['6-4 3-6 7-5', STANDARD, 31 * 4],
  ['6-7', ONE_SET, 48 + 7],
  ['7-6(10)', ONE_SET, 48 + 22],
  ['4-3(4) 4-0', FAST4, 24 + 9 + 16],
  ['6-0 0-6 11-9', MATCH_TIEBREAK, 48 + 20],
  ['14-10 12-12 9-15', AMERICANO, 72],
])('"%s" is saved as its shortest run', (text, rules, length) => {
  const points = pointsForResult(rules, typed(rules, text));
  const score = scoreMatch(rules, points);
  expect(points).toHaveLength(length);
  expect(score).toMatchObject({ decided: true, pointsPlayed: length });
  expect(typedSetsOf(score)).toMatchObject(typed(rules, text).map((set) => (set.tiebreak ? set : { score: set.score })));
});

// prettier-ignore
test.each([
  ['only the second set', STANDARD, 'B' + a(48), STANDARD, '6-0 6-1', 25, 28],
  ['the first set', STANDARD, a(48), STANDARD, '6-1 6-0', 0, 52],
  ['an unfinished match', STANDARD, a(24) + b(9), STANDARD, '6-0 6-0', 24, 24],
  ['a tiebreak whose points are left out', ONE_SET, SIX_ALL + ab(6) + 'AA', ONE_SET, '7-6', 62, 0],
  ["a tiebreak's points", ONE_SET, SIX_ALL + ab(6) + 'AA', ONE_SET, '7-6(5)', 0, 60],
  ['the deuce rule', STANDARD, a(48), GOLDEN, '6-0 6-0', 0, 48],
  ['three sets into one', STANDARD, a(48), ONE_SET, '6-0', 24, 0],
  ['the last round', AMERICANO, THREE_ROUNDS, AMERICANO, '14-10 12-12 10-14', 48, 24],
])('editing %s', (_, oldRules, points, rules, text, keep, appended) => {
  const edit = editResult({ rules: oldRules, points: taps(points) }, { rules, sets: typed(rules, text) });
  expect([edit.keep, edit.append.length]).toEqual([keep, appended]);
});

test('any played match can be edited into any other, and an unchanged one keeps every point', () => {
  fc.assert(
    fc.property(anyDecidedMatch, anyDecidedMatch, (played, wanted) => {
      const result = { rules: wanted.rules, sets: typedSetsOf(scoreMatch(wanted.rules, wanted.points)) };
      const { keep, append } = editResult(played, result);
      const score = scoreMatch(wanted.rules, [...played.points.slice(0, keep), ...append]);
      expect(score).toMatchObject({ decided: true, pointsPlayed: keep + append.length });
      expect(typedSetsOf(score)).toEqual(result.sets);
      expect(editResult(wanted, result)).toEqual({ keep: wanted.points.length, append: [] });
    }),
    SEEDED,
  );
});
