import { AMERICANO_PAIRINGS, FIXED_PAIRING, LEVEL, leaderOf, sideOf, type Outcome, type Slot, type Team } from '@padel/rules';

/** An outcome as one player had it: W, D or L, once for a match and once a round for an Americano. */
export function resultsOf(outcome: Outcome, slot: Slot): string {
  const letter = (side: Team, winner: Team | null): string => (winner === null ? 'D' : winner === side ? 'W' : 'L');
  if ('winner' in outcome) return letter(sideOf(FIXED_PAIRING, slot), outcome.winner);
  return outcome.rounds.map(({ pairing, points }) => letter(sideOf(pairing, slot), leaderOf(points))).join('');
}

/** The outcome, as far as levels need it, from the results of slot 1, who is on team A in every round. */
export function outcomeFrom(results: string): Outcome {
  if (results.length === 1) return { winner: results === 'W' ? 'A' : 'B' };
  return {
    rounds: AMERICANO_PAIRINGS.map((pairing, round) => ({
      pairing,
      points: [Number(results[round] === 'W'), Number(results[round] === 'L')],
    })),
  };
}

/** The count stops where K does, so that a replay can stop there too. */
export function oneMoreMatch(earlier: number): number {
  return Math.min(earlier + 1, LEVEL.settlingMatches);
}
