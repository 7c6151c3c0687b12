import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { a, b } from './fixtures';

test('replay answers every line in order, and names the bad ones', () => {
  const match = { format: 'fast4', deuceRule: 'golden', setsToWin: 1, points: a(16), serveOrder: [[2, 4]] };
  const matchTiebreak = {
    ...match,
    setsToWin: 2,
    finalSet: 'matchTiebreak10',
    points: a(16) + b(16) + a(10),
    serveOrder: [
      [1, 3],
      [1, 3],
      [4, 2],
    ],
  };
  const bad = [{ points: 'AXB' }, { points: a(17) }, { serveOrder: [[1, 2]] }].map((change) => JSON.stringify({ ...match, ...change }));
  const input = [JSON.stringify(match), '', '{oops', ...bad, JSON.stringify(matchTiebreak)].join('\r\n');

  const { stdout, status } = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts'], { input, encoding: 'utf8' });

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { sets: [[4, 0]], winner: 'A', servers: '2222444411113333', breakPoints: [2, 0], breakPointsWon: [2, 0] },
    { error: expect.stringMatching(/^Line 3: Not JSON/) },
    { error: 'Line 4: points: Expected only the letters A and B' },
    { error: 'Line 5: points: The match is decided after 16 of the 17 points' },
    { error: 'Line 6: serveOrder.0: Expected one slot of each team' },
    expect.objectContaining({ winner: 'A', servers: expect.stringMatching(/4223311442$/) }),
  ]);
  expect(status).toBe(1);
});
