// Scores the matches on standard input, one JSON object a line. See docs/scoring.md.
import { createInterface } from 'node:readline';
import {
  isDecided,
  matchStatistics,
  playPoint,
  POINTS_PER_ROUND,
  scoreMatch,
  scoreOf,
  serversOf,
  SLOTS,
  startMatch,
  teamOf,
} from '@padel/rules';
import type { MatchRules, ServePick, Slot, Team } from '@padel/rules';
import { z } from 'zod';

const slot = z.literal(SLOTS);
const replayLine = z.object({
  format: z.enum(['standard', 'fast4']),
  deuceRule: z.enum(['advantage', 'golden', 'star']),
  setsToWin: z.literal([1, 2]),
  finalSet: z.literal('matchTiebreak10').nullable().default(null),
  points: z.string().regex(/^[AB]*$/, 'Expected only the letters A and B'),
  serveOrder: z
    .array(z.tuple([slot, slot]).refine(([first, second]) => teamOf(first) !== teamOf(second), 'Expected one slot of each team'))
    .nullish(),
});

/** A pick at the first point of each set's first two games. */
function servePicks(rules: MatchRules, points: Team[], serveOrder: [Slot, Slot][]): ServePick[] {
  const picks: ServePick[] = [];
  let state = startMatch(rules);
  let picked = '';
  for (const [atPoint, team] of points.entries()) {
    if (isDecided(state)) break;
    const { sets, games, points: counts, phase } = scoreOf(state);
    // A match tiebreak has no games: its second server takes over after one point.
    const [a, b] = phase === 'matchTiebreak' ? counts : games;
    const turn = Number(a) + Number(b);
    const server = serveOrder[sets.length]?.[turn];
    const place = `${sets.length}/${turn}`;
    if (server && place !== picked) picks.push({ atPoint, slot: server });
    picked = place;
    state = playPoint(state, team);
  }
  return picks;
}

function replay(line: string): object {
  const { points: letters, serveOrder, ...format } = replayLine.parse(JSON.parse(line));
  const rules = { ...format, pointsPerRound: POINTS_PER_ROUND.usual };
  const points = Array.from(letters, (letter): Team => (letter === 'A' ? 'A' : 'B'));
  const { sets, winner, pointsPlayed } = scoreMatch(rules, points);
  if (pointsPlayed < points.length) throw new Error(`points: The match is decided after ${pointsPlayed} of the ${points.length} points`);
  const picks = serveOrder ? servePicks(rules, points, serveOrder) : [];
  const log = points.map((team) => ({ team, at: 0, typed: false }));
  const { breakPoints, breakPointsWon } = matchStatistics(rules, log, picks);
  return { sets, winner, servers: serversOf(rules, points, picks).join(''), breakPoints, breakPointsWon };
}

function causeOf(error: unknown): string {
  if (error instanceof z.ZodError)
    return error.issues.map(({ path, message }) => [path.join('.'), message].filter(Boolean).join(': ')).join('; ');
  if (error instanceof SyntaxError) return `Not JSON: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  lineNumber += 1;
  if (!line.trim()) continue;
  try {
    console.log(JSON.stringify(replay(line.trim())));
  } catch (error) {
    // The bad line still gets an answer, so that input and output stay in step.
    const message = `Line ${lineNumber}: ${causeOf(error)}`;
    console.log(JSON.stringify({ error: message }));
    console.error(message);
    process.exitCode = 1;
  }
}
