import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  a,
  ab,
  AMERICANO,
  anyPoints,
  anyRules,
  b,
  FAST4,
  GOLDEN,
  MATCH_TIEBREAK,
  ONE_SET,
  scoreAfter,
  SEEDED,
  SIX_ALL,
  STANDARD,
  STAR,
  THREE_ALL,
  THREE_ROUNDS,
} from '../test/fixtures';
import { isDecided, playPoint, scoreMatch, scoreOf, startMatch } from '.';

// prettier-ignore
test.each([
  ['the start', STANDARD, '', { sets: [], games: [0, 0], points: ['0', '0'], servingSlot: 1, phase: 'game', americano: null }],
  ['undo at 30–15', STANDARD, 'ABA<', { points: ['15', '15'], pointsPlayed: 2 }],
  ['undo removes the latest point', STANDARD, 'AAB<', { points: ['30', '0'] }],
  ['two undos remove two points', STANDARD, 'AAB<<', { points: ['15', '0'] }],
  ['undo with no point changes nothing', STANDARD, '<A', { points: ['15', '0'] }],
  ['deuce', STANDARD, ab(3), { points: ['40', '40'], deuceCount: 1 }],
  ['advantage', STANDARD, ab(3) + 'B', { points: ['40', 'AD'], deuceCount: 1 }],
  ['advantage has no limit', STANDARD, ab(20), { points: ['40', '40'], deuceCount: 18, moment: { deciding: null } }],
  ['two clear points win, and the deuce count restarts', STANDARD, ab(5) + 'AA', { games: [1, 0], deuceCount: 0 }],
  ['Golden Point is named', GOLDEN, ab(3), { moment: { deciding: 'golden', breakPoint: 'B' } }],
  ['Golden Point wins the game', GOLDEN, ab(3) + 'A', { games: [1, 0], points: ['0', '0'] }],
  ['Star: the second deuce is advantage', STAR, ab(4) + 'A', { points: ['AD', '40'], deuceCount: 2, moment: { deciding: null } }],
  ['Star: the third deuce decides', STAR, 'AAABBBABAB', { deuceCount: 3, moment: { deciding: 'star' } }],
  ['Star Point wins the game', STAR, 'AAABBBABABB', { games: [0, 1] }],
  ['Star Point returns after undo', STAR, 'AAABBBABABB<', { games: [0, 0], moment: { deciding: 'star' } }],
  ['6–5 goes on', STANDARD, 'AAAABBBB'.repeat(5) + a(4), { sets: [], games: [6, 5] }],
  ['7–5 wins the set', STANDARD, 'AAAABBBB'.repeat(5) + a(8), { sets: [[7, 5]], tiebreaks: [null], decided: false }],
  ['undo back to the start of a tiebreak', STANDARD, SIX_ALL + 'A<', { phase: 'tiebreak', points: ['0', '0'], servingSlot: 1 }],
  ['a long tiebreak', STANDARD, SIX_ALL + ab(10) + 'AA', { sets: [[7, 6]], tiebreaks: [[12, 10]], phase: 'game' }],
  ['no deuce rule in a tiebreak', GOLDEN, SIX_ALL + ab(6) + 'A', { points: ['7', '6'], deuceCount: 0, moment: { deciding: null } }],
  ['one set decides', ONE_SET, a(24), { decided: true, winner: 'A', sets: [[6, 0]] }],
  ['undo after the decision', ONE_SET, a(24) + '<', { decided: false, winner: null, games: [5, 0], points: ['40', '0'] }],
  ['points after the decision are ignored', ONE_SET, a(24) + b(30), { winner: 'A', pointsPlayed: 24 }],
  ['a full third set', STANDARD, a(24) + b(48), { sets: [[6, 0], [0, 6], [0, 6]], winner: 'B' }],
  ['a match tiebreak needs two clear', MATCH_TIEBREAK, a(24) + b(24) + ab(9) + 'A', { decided: false, phase: 'matchTiebreak', points: ['10', '9'] }],
  ['a match tiebreak counts as its points', MATCH_TIEBREAK, a(24) + b(24) + ab(9) + 'AA', { sets: [[6, 0], [0, 6], [11, 9]], tiebreaks: [null, null, null], winner: 'A' }],
  ['no match tiebreak after two straight sets', MATCH_TIEBREAK, a(48), { winner: 'A', phase: 'game' }],
  ['Fast4: four games win', FAST4, 'AAAABBBB'.repeat(2) + a(8), { sets: [[4, 2]] }],
  ['Fast4: 4–4 in the tiebreak decides', FAST4, THREE_ALL + ab(4), { moment: { deciding: 'tiebreak', setPoint: ['A', 'B'] } }],
  ['Fast4: 5–4 wins', FAST4, THREE_ALL + ab(4) + 'B', { sets: [[3, 4]], tiebreaks: [[4, 5]] }],
  ['Fast4 follows the chosen deuce rule', { ...FAST4, deuceRule: 'advantage' as const }, ab(3) + 'A', { points: ['AD', '40'] }],
])('%s', (_, rules, points, expected) => {
  expect(scoreAfter(rules, points)).toMatchObject(expected);
});

describe('the moment', () => {
  // prettier-ignore
  test.each([
    ['Golden Point at 5–4', GOLDEN, 'AAAABBBB'.repeat(4) + a(4) + ab(3), { setPoint: ['A'], matchPoint: [], breakPoint: 'A' }],
    ['match point', ONE_SET, a(23), { setPoint: ['A'], matchPoint: ['A'] }],
    ['a set point to level the match', STANDARD, a(24) + b(23), { setPoint: ['B'], matchPoint: [] }],
    ['game point for the servers', STANDARD, a(3), { breakPoint: null }],
    ['set point in a tiebreak', STANDARD, SIX_ALL + a(6), { breakPoint: null, setPoint: ['A'] }],
    ['a decided match', ONE_SET, b(4) + a(24), { setPoint: [], matchPoint: [], changeEnds: false }],
  ])('%s', (_, rules, points, expected) => {
    expect(scoreAfter(rules, points).moment).toMatchObject(expected);
  });

  test.each([
    ['odd games', STANDARD, '', a(28), [4, 12, 20, 28]],
    ['a set of seven games, and its next game', STANDARD, b(4) + a(20), a(8), [4, 8]],
    ['a tiebreak', STANDARD, SIX_ALL, ab(7) + 'AA', [6, 12, 16]],
    ["Fast4's tiebreak", FAST4, THREE_ALL, ab(4) + 'A', [4, 9]],
    ['a match tiebreak', MATCH_TIEBREAK, a(24) + b(24), ab(7), [6, 12]],
  ])('ends change in %s', (_, rules, before, points, expected) => {
    const counts = Array.from(points, (_letter, index) => index + 1);
    expect(counts.filter((count) => scoreAfter(rules, before + points.slice(0, count)).moment.changeEnds)).toEqual(expected);
  });
});

describe('Americano', () => {
  const table = (points: string) => scoreAfter(AMERICANO, points).americano?.standings.map((row) => [row.slot, row.points, row.place]);

  // prettier-ignore
  test.each([
    ['three rounds', THREE_ROUNDS, [[2, 41, 1], [3, 37, 2], [1, 35, 3], [4, 31, 4]]],
    ['the running round, with a shared place', ab(12) + 'A', [[1, 13, 1], [3, 13, 1], [2, 12, 3], [4, 12, 3]]],
  ])('standings count %s', (_, points, expected) => {
    expect(table(points)).toEqual(expected);
  });

  // prettier-ignore
  test.each([
    ['12–12 stands', AMERICANO, ab(12), { points: ['0', '0'], americano: { round: 2, pairing: { A: [1, 3], B: [2, 4] }, rounds: [{ points: [12, 12] }] } }],
    ['undo crosses rounds', AMERICANO, ab(12) + '<', { points: ['12', '11'], americano: { round: 1, rounds: [] } }],
    ['a shorter round', { ...AMERICANO, pointsPerRound: 16 }, a(17), { points: ['1', '0'], americano: { round: 2 } }],
    ['no team wins', AMERICANO, THREE_ROUNDS + 'A', { decided: true, winner: null, sets: [], pointsPlayed: 72, americano: { round: 3, pairing: { A: [1, 4] } } }],
  ])('%s', (_, rules, points, expected) => {
    expect(scoreAfter(rules, points)).toMatchObject(expected);
  });
});

test('playing on from a state leaves it unchanged, and agrees with scoring from the start', () => {
  fc.assert(
    fc.property(anyRules, anyPoints, (rules, points) => {
      const half = Math.floor(points.length / 2);
      const middle = points.slice(0, half).reduce(playPoint, startMatch(rules));
      const end = points.slice(half).reduce(playPoint, middle);
      expect(scoreOf(middle)).toEqual(scoreMatch(rules, points.slice(0, half)));
      expect(scoreOf(end)).toEqual(scoreMatch(rules, points));
      expect(isDecided(end)).toBe(scoreOf(end).decided);
    }),
    SEEDED,
  );
});

test('neither team is favoured', () => {
  fc.assert(
    fc.property(anyRules, anyPoints, (rules, points) => {
      const score = scoreMatch(rules, points);
      const swapped = points.map((team) => (team === 'A' ? 'B' : 'A'));
      expect(scoreMatch(rules, swapped)).toMatchObject({
        sets: score.sets.map((set) => set.toReversed()),
        games: score.games.toReversed(),
        points: score.points.toReversed(),
        decided: score.decided,
      });
    }),
    SEEDED,
  );
});
