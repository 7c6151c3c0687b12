export type Team = 'A' | 'B';
export type Slot = 1 | 2 | 3 | 4;
/** One figure for each team, A first. */
export type Pair = [number, number];
export type Pairing = { A: [Slot, Slot]; B: [Slot, Slot] };
export type BySlot<T> = Record<Slot, T>;

export const SLOTS: readonly Slot[] = [1, 2, 3, 4];
export const TEAMS: readonly Team[] = ['A', 'B'];

/** The teams of a Standard or Fast4 match. */
export const FIXED_PAIRING: Pairing = { A: [1, 2], B: [3, 4] };

/** The three ways to split four players, in the order of Americano's rounds. Team A is the side with slot 1. */
export const AMERICANO_PAIRINGS: readonly Pairing[] = [FIXED_PAIRING, { A: [1, 3], B: [2, 4] }, { A: [1, 4], B: [2, 3] }];

/** A slot's team with fixed partners. For an Americano round, use `sideOf`. */
export function teamOf(slot: Slot): Team {
  return sideOf(FIXED_PAIRING, slot);
}

export function sideOf(pairing: Pairing, slot: Slot): Team {
  return pairing.A.includes(slot) ? 'A' : 'B';
}

export function partnerOf(pairing: Pairing, slot: Slot): Slot {
  const [first, second] = pairing[sideOf(pairing, slot)];
  return slot === first ? second : first;
}

export function otherTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

/** The team's own figure in a pair. */
export function figureOf(pair: Pair, team: Team): number {
  return team === 'A' ? pair[0] : pair[1];
}

export function plusOne([a, b]: Pair, team: Team): Pair {
  return team === 'A' ? [a + 1, b] : [a, b + 1];
}

export function totalOf([a, b]: Pair): number {
  return a + b;
}

export function leaderOf([a, b]: Pair): Team | null {
  if (a === b) return null;
  return a > b ? 'A' : 'B';
}

export function bySlot<T>(valueOf: (slot: Slot) => T): BySlot<T> {
  return { 1: valueOf(1), 2: valueOf(2), 3: valueOf(3), 4: valueOf(4) };
}
