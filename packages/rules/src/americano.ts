import { figureOf, sideOf, SLOTS, type Pair, type Pairing, type Slot } from './team';

export type AmericanoRound = { pairing: Pairing; points: Pair };
export type Standing = { slot: Slot; points: number; place: number };

/** Each player's points over the rounds, best first. Ties share the place: 1, 2, 2, 4. */
export function americanoStandings(rounds: readonly AmericanoRound[]): Standing[] {
  const totals = SLOTS.map((slot) => ({
    slot,
    points: rounds.reduce((sum, round) => sum + figureOf(round.points, sideOf(round.pairing, slot)), 0),
  }));
  return totals
    .map((own) => ({ ...own, place: 1 + totals.filter((other) => other.points > own.points).length }))
    .sort((a, b) => a.place - b.place || a.slot - b.slot);
}
