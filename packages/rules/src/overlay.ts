import type { Score } from './score';
import type { Team } from './team';

/** One team's line of a score overlay. `games` and `points` are null where there are none to show. */
export function overlayFigures(score: Score, team: Team): { sets: number[]; games: number | null; points: string | null } {
  const side = team === 'A' ? 0 : 1;
  const countsGames = !score.decided && (score.phase === 'game' || score.phase === 'tiebreak');
  // Americano's pairs change each round, so earlier rounds belong to neither line.
  const finished = score.americano ? score.americano.rounds.slice(score.decided ? -1 : Infinity).map(({ points }) => points) : score.sets;
  return {
    sets: finished.map((set) => set[side]),
    games: countsGames ? score.games[side] : null,
    points: score.decided ? null : score.points[side],
  };
}
