import type { MatchRules } from './format';
import { playPoint, playPoints, startMatch, type MatchState } from './match';
import { pickServer, type ServePick } from './serve';
import type { Slot, Team } from './team';

/** One point, with the match on either side of it. */
export type Rally = { winner: Team; server: Slot; before: MatchState; after: MatchState };

/** The points up to the decision. A correction of the server counts for that whole game or turn of serve. */
export function ralliesOf(rules: MatchRules, points: readonly Team[], picks: readonly ServePick[] = []): Rally[] {
  const played: Omit<Rally, 'server'>[] = [];
  const serverOfTurn: Slot[] = [];
  let state = startMatch(rules, picks);
  for (const winner of points) {
    if (state.decided) break;
    const after = playPoint(state, winner);
    played.push({ winner, before: state, after });
    serverOfTurn[after.rotation.turn] = after.rotation.server;
    state = after;
  }
  return played.map((rally) => ({ ...rally, server: serverOfTurn[rally.before.rotation.turn] ?? rally.before.rotation.server }));
}

/** The slot that served each point. */
export function serversOf(rules: MatchRules, points: readonly Team[], picks: readonly ServePick[] = []): Slot[] {
  return ralliesOf(rules, points, picks).map(({ server }) => server);
}

/**
 * The picks to store once undos have cut `points` down to the first `kept`. A correction within the game that is still
 * running stays in force. A pick for a later game is dropped, because new points could put its index into another game.
 */
export function picksAfterUndo(rules: MatchRules, points: readonly Team[], picks: readonly ServePick[], kept: number): ServePick[] {
  const reached = picks.filter(({ atPoint }) => atPoint <= kept);
  if (reached.length === picks.length) return reached;
  const now = playPoints(startMatch(rules, picks), points.slice(0, kept));
  const corrected = serversOf(rules, points, picks)[kept] ?? now.rotation.server;
  return corrected === now.rotation.server ? reached : pickServer(reached, { atPoint: kept, slot: corrected });
}
