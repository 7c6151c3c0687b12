import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reconcile } from './reconcile';

/** "x:A@3" is the event x, a point for A, three seconds in. U is an undo. */
const events = (text) =>
  [...text.matchAll(/(\w+):(\w)@([\d.]+)/g)].map(([, id, kind, seconds]) => ({
    id,
    team: kind === 'U' ? null : kind,
    undo: kind === 'U',
    createdAt: new Date(Math.round(seconds * 1000)).toISOString(),
  }));
const ids = (taps) => taps.map(({ id }) => id).join('');

describe('reconcile', () => {
  test.each([
    ['nothing new', '', 'a:A@0', 'append', '', '', 'a'],
    ['my taps arrived', 'a:A@0 b:B@9', 'a:A@0 b:B@9', 'settled', 'ab', '', ''],
    ['some arrived', 'a:A@0', 'a:A@0 b:B@9', 'append', 'a', '', 'b'],
    ['they played on after mine', 'a:A@0 x:B@9', 'a:A@0', 'settled', 'a', '', ''],
    ['the same rallies, and my remainder', 'x:A@0 y:B@20', 'a:A@2 b:B@17 c:A@40', 'append', '', 'ab', 'c'],
    ['exactly 8 s apart', 'x:A@8', 'a:A@0', 'settled', '', 'a', ''],
    ['just over 8 s apart', 'x:A@8.001', 'a:A@0', 'offer', '', '', 'a'],
    ['one tap for the other team', 'x:B@0', 'a:A@0', 'offer', '', '', 'a'],
    ['an undo against a point', 'x:A@0', 'a:U@0', 'offer', '', '', 'a'],
    ['both undid the same point', 'x:U@0', 'a:U@60', 'settled', '', 'a', ''],
    ['two taps that disagree', 'x:B@0', 'a:A@0 b:A@20', 'ask', '', '', 'ab'],
    ['agreement that ends', 'x:A@0 y:B@20', 'a:A@1 b:A@20 c:A@40', 'ask', '', 'a', 'bc'],
    ['agreement after a disagreement', 'x:B@0 y:A@20', 'a:A@0 b:A@20', 'ask', '', '', 'ab'],
    ['a tap that arrived at another place', 'x:A@0 a:A@1', 'a:A@1', 'settled', 'a', '', ''],
  ])('%s', (_name, theirs, mine, ...expected) => {
    const { outcome, arrived, merged, rest } = reconcile(events(theirs), events(mine));
    expect([outcome, ids(arrived), ids(merged), ids(rest)]).toEqual(expected);
  });

  test('a typed result is no rally', () => {
    const typed = events('x:A@0').map((event) => ({ ...event, typed: true }));
    expect(reconcile(typed, events('a:A@0')).outcome).toBe('offer');
  });

  test('every tap gets exactly one fate, and nothing in the log is sent again', () => {
    const run = fc
      .uniqueArray(fc.tuple(fc.constantFrom(...'abcdefgh'), fc.constantFrom('A', 'B', 'U'), fc.nat(20)), { selector: ([id]) => id })
      .map((list) => events(list.map(([id, kind, at]) => `${id}:${kind}@${at}`).join(' ')));
    fc.assert(
      fc.property(run, run, (theirs, mine) => {
        const { outcome, agreed, arrived, merged, rest } = reconcile(theirs, mine);
        expect([...ids([...arrived, ...merged, ...rest])].sort()).toEqual([...ids(mine)].sort());
        expect(rest.filter(({ id }) => ids(theirs).includes(id))).toEqual([]);
        expect(outcome === 'append').toBe(rest.length > 0 && agreed === theirs.length);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
