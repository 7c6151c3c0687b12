import type { Match } from '@padel/contract';
import { useLocalMatches } from '@/store/scoring';
import { useMe } from '@/store/session';

/** Why an ended match does not count, or null if it does. It needs no server. */
export function whyUnrated({ state, players }: Match): 'unfinished' | 'disputed' | 'guest' | null {
  if (state !== 'finished') return 'unfinished';
  if (players.some((player) => player.disputed)) return 'disputed';
  return players.every((player) => player.userId || player.deleted) ? null : 'guest';
}

/** How many matches on this device will move the player's level once the server has them. */
export function usePendingCount(): number {
  const me = useMe();
  const waiting = useLocalMatches().unsent.filter((match) => !match.rated && !whyUnrated(match));
  return waiting.filter(({ players }) => players.some(({ userId }) => userId === me.id)).length;
}
