import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  a,
  ab,
  AMERICANO,
  anyPick,
  anyPoints,
  anyRules,
  b,
  FAST4,
  MATCH_TIEBREAK,
  scoreAfter,
  SEEDED,
  SIX_ALL,
  STANDARD,
  taps,
  THREE_ALL,
} from '../test/fixtures';
import { picksAfterUndo, pickServer, scoreMatch, serversOf, type Slot } from '.';

const pick = (atPoint: number, slot: Slot) => ({ atPoint, slot });
const games = (servers: string) => servers.replace(/\d/g, (slot) => slot.repeat(4));

// prettier-ignore
test.each([
  ['teams and partners alternate', STANDARD, '', a(20), [], games('13241')],
  ['a new set opens with the lower slots', STANDARD, b(4) + a(24), a(16), [], games('3142')],
  ['a tiebreak', STANDARD, SIX_ALL, ab(4), [], '13322441'],
  ['the other pair opens the set after a tiebreak of 7 points', STANDARD, SIX_ALL + a(7), a(8), [], games('31')],
  ['the other pair opens the set after a tiebreak of 9 points', STANDARD, SIX_ALL + 'BB' + a(7), a(8), [], games('31')],
  ["Fast4's tiebreak", FAST4, THREE_ALL, ab(4) + 'A' + a(4), [], '224411333' + games('3')],
  ['a match tiebreak', MATCH_TIEBREAK, a(24) + b(24), ab(4), [], '13322441'],
  ['Americano', AMERICANO, '', a(72), [], games('132413' + '123412' + '124312')],
  ['a picked opener', STANDARD, '', a(16), [pick(0, 4)], games('4132')],
  ["each pair's first server", STANDARD, '', a(20), [pick(0, 2), pick(4, 4)], games('24132')],
  ['a pick does not carry into the next set', STANDARD, a(24), a(8), [pick(0, 2), pick(4, 4)], games('13')],
  ['a correction counts for the whole game', STANDARD, '', a(16), [pick(6, 4)], games('1423')],
  ['a correction of the team', STANDARD, '', a(20), [pick(9, 4)], games('13423')],
  ['a correction in a tiebreak', STANDARD, SIX_ALL, ab(4), [pick(50, 4)], '14422331'],
  ['a corrected tiebreak opener changes who opens the next set', STANDARD, SIX_ALL, a(11), [pick(48, 3)], '3114422' + games('1')],
  ["a correction follows Americano's pairing", AMERICANO, a(24), a(16), [pick(25, 3)], games('3214')],
])('serve: %s', (_, rules, before, points, picks, expected) => {
  expect(serversOf(rules, taps(before + points), picks).slice(before.length).join('')).toBe(expected);
});

test('a correction replaces those at or after its point', () => {
  expect(pickServer([pick(0, 2), pick(4, 4), pick(9, 1)], pick(4, 3))).toEqual([pick(0, 2), pick(4, 3)]);
});

// prettier-ignore
test.each([
  ['a correction in the running game stays', 'AAAAAB', [pick(6, 4)], 4, [pick(4, 4)]],
  ['a pick for a game that is no longer reached goes', 'AAAA', [pick(0, 2), pick(4, 4)], 3, [pick(0, 2)]],
  ['a pick for the next point stays', 'AAAAB', [pick(4, 4)], 4, [pick(4, 4)]],
  ['an undo across games keeps the correction of the game that it returns to', a(9), [pick(6, 4), pick(9, 1)], 5, [pick(5, 4)]],
])('undo: %s', (_, points, picks, kept, expected) => {
  expect(picksAfterUndo(STANDARD, taps(points), picks, kept)).toEqual(expected);
});

test('a pick has no effect before its point', () => {
  expect(scoreAfter(STANDARD, 'AAAA<', [pick(4, 4)]).servingSlot).toBe(1);
});

test('a pick names the server at any time, and never changes the score', () => {
  fc.assert(
    fc.property(anyRules, anyPoints, anyPick, (rules, all, { atPoint, slot }) => {
      const points = all.slice(0, atPoint);
      const { sets, games, pointsPlayed } = scoreMatch(rules, points);
      expect(scoreMatch(rules, points, [pick(pointsPlayed, slot)])).toMatchObject({ sets, games, pointsPlayed, servingSlot: slot });
    }),
    SEEDED,
  );
});

test('after an undo, whoever served the undone point serves again', () => {
  fc.assert(
    fc.property(anyRules, anyPoints, fc.array(anyPick), fc.nat(), (rules, points, anyPicks, cut) => {
      const picks = anyPicks.sort((x, y) => x.atPoint - y.atPoint);
      const servers = serversOf(rules, points, picks);
      fc.pre(servers.length > 0);
      const kept = cut % servers.length;
      const rewound = picksAfterUndo(rules, points, picks, kept);
      expect(rewound.filter(({ atPoint }) => atPoint > kept)).toEqual([]);
      expect(scoreMatch(rules, points.slice(0, kept), rewound).servingSlot).toBe(servers[kept]);
    }),
    SEEDED,
  );
});
