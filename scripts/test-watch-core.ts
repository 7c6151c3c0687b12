// Runs the watch core's tests with what they need: cases from the rules package, and a real server with one player.
// Usage: npx tsx scripts/test-watch-core.ts swift test --package-path mobile/targets
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { FIXED_PAIRING, playPoint, scoreOf, startMatch, TEAMS, type MatchRules, type Score, type Team } from '@padel/rules';
import { SAME_RALLY_MS } from '@padel/sync';
import fc from 'fast-check';
import { signUp } from '../e2e/support/players';
import { startServer } from '../e2e/support/server';

const CASES_FOLDER = new URL('../mobile/targets/.build/', import.meta.url);
const MATCHES = 300;

const anyRules: fc.Arbitrary<MatchRules> = fc.record({
  format: fc.constantFrom('standard', 'standard', 'fast4', 'fast4', 'americano'),
  deuceRule: fc.constantFrom('advantage', 'golden', 'star'),
  setsToWin: fc.constantFrom(1, 2),
  finalSet: fc.constantFrom(null, 'matchTiebreak10'),
  pointsPerRound: fc.integer({ min: 16, max: 32 }),
});

function describe({ sets, games, points, phase, decided, moment, americano }: Score): string {
  const { A, B } = americano?.pairing ?? FIXED_PAIRING;
  const pairs = [...(americano?.rounds.map((round) => round.points) ?? sets), games, A, B];
  return [...pairs.map((pair) => pair.join('-')), ...points, phase, decided, moment.deciding !== null].join(' ');
}

/** Plays one point past the decision, which must change nothing. */
function play(rules: MatchRules, rallies: Iterable<Team>): { rules: MatchRules; points: Team[]; scores: string[] } {
  let state = startMatch(rules);
  const played = { rules, points: [] as Team[], scores: [describe(scoreOf(state))] };
  for (const team of rallies) {
    const { decided } = state;
    state = playPoint(state, team);
    played.points.push(team);
    played.scores.push(describe(scoreOf(state)));
    if (decided) break;
  }
  return played;
}

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name the command that runs the tests, such as: swift test --package-path mobile/targets');

const samples = fc.sample(fc.tuple(anyRules, fc.infiniteStream(fc.constantFrom(...TEAMS))), {
  numRuns: MATCHES,
  seed: 1,
  unbiased: true,
});
const matches = samples.map(([rules, rallies]) => play(rules, rallies));
await mkdir(CASES_FOLDER, { recursive: true });
await writeFile(new URL('cases.json', CASES_FOLDER), JSON.stringify({ sameRallyMs: SAME_RALLY_MS, matches }));
console.log(`Wrote ${matches.flatMap(({ scores }) => scores).length} scores from ${matches.length} matches.`);

const server = await startServer();
try {
  const { token } = await signUp(server, 'Lena');
  const env = { ...process.env, WATCH_TEST_SERVER: server.url, WATCH_TEST_TOKEN: token };
  const [status] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  process.exitCode = status ?? 1;
} finally {
  await server.close();
}
