import type { Score } from './score';
import { teamOf, type Slot } from './team';

export type OwnResult = 'won' | 'lost' | 'unfinished';

/** How the match went for the player in this slot. In Americano, first place wins, shared or not. */
export function ownResultOf({ decided, winner, americano }: Score, slot: Slot): OwnResult {
  if (!decided) return 'unfinished';
  const won = americano ? americano.standings.some((own) => own.slot === slot && own.place === 1) : winner === teamOf(slot);
  return won ? 'won' : 'lost';
}
