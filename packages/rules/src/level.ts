import type { AmericanoRound } from './americano';
import type { Format } from './format';
import type { Score } from './score';
import { AMERICANO_PAIRINGS, bySlot, FIXED_PAIRING, leaderOf, otherTeam, sideOf } from './team';
import type { BySlot, Pairing, Slot, Team } from './team';

/** Levels, changes and K are all whole hundredths: 215 is shown as 2.15. */
export const LEVEL = { start: 200, min: 50, max: 700, settlingMatches: 10, settlingK: 30, settledK: 10 } as const;

/** A player before a match: their level, and how many rated matches came earlier. */
export type Rating = { level: number; ratedMatches: number };
export type Outcome = { winner: Team } | { rounds: readonly AmericanoRound[] };
/** `chance`, from 0 to 1, is the player's chance of winning; in Americano, its mean over the rounds. */
export type LevelChange = { before: number; after: number; k: number; chance: number };
/** `win` and `loss` are signed changes, after clamping. */
export type Stakes = { win: number; loss: number; k: number; chance: number };

export const NEW_RATING: Rating = { level: LEVEL.start, ratedMatches: 0 };

/** A match, or one Americano round. A drawn round has no winner. */
type Contest = { pairing: Pairing; winner: Team | null };

// A team that is two levels stronger is ten times as likely to win.
const TENFOLD_GAP = 200;

export function kFactor(ratedMatches: number): number {
  return ratedMatches < LEVEL.settlingMatches ? LEVEL.settlingK : LEVEL.settledK;
}

/** The chance, from 0 to 1, that a team beats its opponents. A team's level is the mean of its players'. */
export function winChance(teamLevel: number, opponentLevel: number): number {
  return 1 / (1 + 10 ** ((opponentLevel - teamLevel) / TENFOLD_GAP));
}

/** What a decided score counts as for the level; null while it is undecided. */
export function outcomeOf({ decided, winner, americano }: Pick<Score, 'decided' | 'winner' | 'americano'>): Outcome | null {
  if (!decided) return null;
  if (americano) return { rounds: americano.rounds };
  return winner && { winner };
}

/** All four changes of a rated match, each from the levels before it. */
export function levelChanges(ratings: BySlot<Rating>, outcome: Outcome): BySlot<LevelChange> {
  const contests =
    'winner' in outcome
      ? [{ pairing: FIXED_PAIRING, winner: outcome.winner }]
      : outcome.rounds.map(({ pairing, points }) => ({ pairing, winner: leaderOf(points) }));
  return bySlot((slot) => changeOf(ratings, slot, contests));
}

/** What a win and a loss are worth to a slot; in Americano, winning or losing every round. */
export function levelStakes(ratings: BySlot<Rating>, slot: Slot, format: Format = 'standard'): Stakes {
  const pairings = format === 'americano' ? AMERICANO_PAIRINGS : [FIXED_PAIRING];
  const wins = pairings.map((pairing) => ({ pairing, winner: sideOf(pairing, slot) }));
  const losses = wins.map(({ pairing, winner }) => ({ pairing, winner: otherTeam(winner) }));
  const { before, after, k, chance } = changeOf(ratings, slot, wins);
  return { win: after - before, loss: changeOf(ratings, slot, losses).after - before, k, chance };
}

/** The split of the four with the closest teams, and team A's chance in it. On a tie the present teams stay. */
export function fairestPairing(ratings: BySlot<Pick<Rating, 'level'>>): { pairing: Pairing; chance: number } {
  const gap = ({ A, B }: Pairing): number => Math.abs(teamLevel(ratings, A) - teamLevel(ratings, B));
  const pairing = AMERICANO_PAIRINGS.reduce((best, other) => (gap(other) < gap(best) ? other : best));
  return { pairing, chance: chanceOf(ratings, pairing, 'A') };
}

/** Half away from zero. Float noise is cut off first, so that 1.4999999999999998 counts as the 1.5 it stands for. */
export function roundChange(hundredths: number): number {
  const size = Math.round(Math.round(Math.abs(hundredths) * 1e9) / 1e9);
  return hundredths < 0 && size > 0 ? -size : size;
}

function changeOf(ratings: BySlot<Rating>, slot: Slot, contests: readonly Contest[]): LevelChange {
  const { level, ratedMatches } = ratings[slot];
  const k = kFactor(ratedMatches);
  let chances = 0;
  let surprise = 0;
  for (const { pairing, winner } of contests) {
    const side = sideOf(pairing, slot);
    const chance = chanceOf(ratings, pairing, side);
    chances += chance;
    if (winner) surprise += Number(winner === side) - chance;
  }
  const after = level + roundChange((k * surprise) / contests.length);
  return { before: level, after: Math.min(LEVEL.max, Math.max(LEVEL.min, after)), k, chance: chances / contests.length };
}

function chanceOf(ratings: BySlot<Pick<Rating, 'level'>>, pairing: Pairing, side: Team): number {
  return winChance(teamLevel(ratings, pairing[side]), teamLevel(ratings, pairing[otherTeam(side)]));
}

function teamLevel(ratings: BySlot<Pick<Rating, 'level'>>, [first, second]: [Slot, Slot]): number {
  return (ratings[first].level + ratings[second].level) / 2;
}
