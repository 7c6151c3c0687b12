import type { Match } from '@padel/contract';
import { sideOf, teamOf, type Score, type Team } from '@padel/rules';
import { firstName, joinFacts } from '@/lib/format';

/** "6–4 · 2–1 · 40–15": the whole score on one line, team A first. */
export function scoreLine({ sets, games, points, decided, americano }: Score): string {
  const finished = americano ? americano.rounds.map((round) => round.points) : sets;
  const running = decided ? [] : americano ? [points] : [games, points];
  return joinFacts(...[...finished, ...running].map((pair) => pair.join('–')));
}

export function teamName({ players, score }: Match, team: Team): string {
  const pairing = score.americano?.pairing;
  const side = players.filter(({ slot }) => (pairing ? sideOf(pairing, slot) : teamOf(slot)) === team);
  return side.map(({ name }) => firstName(name)).join(' & ');
}
