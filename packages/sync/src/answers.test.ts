import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesBetween, pointsByAnswer, pointsOf, teamsOf } from './answers';

const ONE_SET = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 };

/** A and B are points, and U is an undo. */
const moves = (name, text) =>
  [...text].map((kind, index) => ({ id: name + index, team: kind === 'U' ? null : kind, undo: kind === 'U', createdAt: `${index}` }));
const spelled = (points) => teamsOf(points).join('');

function answers(agreed, theirs, mine) {
  const events = [...moves('agreed', agreed), ...moves('theirs', theirs)];
  return { events, ...pointsByAnswer(ONE_SET, events, { baseSeq: agreed.length, taps: moves('mine', mine) }) };
}

test.each([
  ['AB', 'BB', 'AAA', 'ABBB', 'ABAAA', 'ABBBAAA'],
  ['AB', 'A', 'U', 'ABA', 'A', 'AA'],
  ['AB', 'UA', 'BUA', 'AA', 'ABA', 'AAA'],
  ['AB', 'AUU', 'UB', 'A', 'AB', 'AB'],
  ['A'.repeat(22), 'A', 'BAA', 'A'.repeat(23), `${'A'.repeat(22)}BAA`, `${'A'.repeat(23)}BA`],
])('after %s, their %s against my %s', (agreed, theirs, mine, ...expected) => {
  const result = answers(agreed, theirs, mine);
  expect([result.keep, result.mine, result.after].map(spelled)).toEqual(expected);
});

test('the moves of an answer lead to the score that it showed', () => {
  const run = fc.string({ unit: fc.constantFrom('A', 'B', 'U'), maxLength: 12 });
  fc.assert(
    fc.property(run, run, run, fc.constantFrom('keep', 'mine', 'after'), (agreed, theirs, mine, answer) => {
      const result = answers(agreed, theirs, mine);
      const added = movesBetween(result.keep, result[answer], 'now');
      expect(spelled(pointsOf([...result.events, ...added]))).toBe(spelled(result[answer]));
      if (answer === 'keep') expect(added).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
