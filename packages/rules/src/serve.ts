import type { MatchRules, Phase } from './format';
import { otherTeam, partnerOf, sideOf, type Pairing, type Slot, type Team } from './team';

/** This slot serves the point with this 0-based index among the standing points. */
export type ServePick = { atPoint: number; slot: Slot };

/** Who serves, and who of the other pair serves next. `turn` counts the hand-overs since the match began. */
export type Rotation = { readonly server: Slot; readonly next: Slot; readonly turn: number };

const AMERICANO_POINTS_PER_TURN = 4;
const FAST4_LAST_TURN = 3;

/** Adds a correction, dropping those that it outdates. */
export function pickServer(picks: readonly ServePick[], pick: ServePick): ServePick[] {
  return [...picks.filter(({ atPoint }) => atPoint < pick.atPoint), pick];
}

/** Until a pair picks otherwise, its lower slot serves first in a set or round. */
export function openRotation(pairing: Pairing, opener: Team, turn: number): Rotation {
  return { server: pairing[opener][0], next: pairing[otherTeam(opener)][0], turn };
}

/** Teams alternate, and partners alternate within a team. */
export function passServe(pairing: Pairing, { server, next, turn }: Rotation): Rotation {
  return { server: next, next: partnerOf(pairing, server), turn: turn + 1 };
}

/** Naming a receiver swaps the teams' order, so the player who was due serves next. */
export function correctServer(pairing: Pairing, rotation: Rotation, slot: Slot): Rotation {
  const sameTeam = sideOf(pairing, slot) === sideOf(pairing, rotation.server);
  return { server: slot, next: sameTeam ? rotation.next : rotation.server, turn: rotation.turn };
}

/** How often the serve has changed hands within a game, tiebreak or round, after this many of its points. */
export function handOvers(rules: MatchRules, phase: Phase, played: number): number {
  if (phase === 'game') return 0;
  if (phase === 'round') return Math.floor(played / AMERICANO_POINTS_PER_TURN);
  // Fast4: two each, and the fourth player also serves the ninth point.
  if (phase === 'tiebreak' && rules.format === 'fast4') return Math.min(Math.floor(played / 2), FAST4_LAST_TURN);
  // The player due serves one point, then each serves two.
  return Math.ceil(played / 2);
}
