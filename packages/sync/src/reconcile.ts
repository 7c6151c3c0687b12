import type { Team } from '@padel/rules';

/** Two devices that give a team a point this close together saw the same rally. */
export const SAME_RALLY_MS = 8000;

export type Rally = { id: string; team: Team | null; undo: boolean; createdAt: string | Date; typed?: boolean };

export type Reconciliation<Tap> = {
  /**
   * What to do with `rest`. `settled`: there is none. `append`: it continues the log. `offer`: one tap disagrees, so the
   * log stands and the tap may be added anyway. `ask`: the two scores differ and a player must choose.
   */
  outcome: 'settled' | 'append' | 'offer' | 'ask';
  /** How many of the log's events both sides agree on. `rest` was tapped after those. */
  agreed: number;
  /** Taps that the log already holds. */
  arrived: Tap[];
  /** Taps for rallies that another device also counted. */
  merged: Tap[];
  rest: Tap[];
};

export function isSameRally(theirs: Rally, mine: Omit<Rally, 'id'>): boolean {
  if (theirs.typed || theirs.undo !== mine.undo) return false;
  // Undos at the same place name the same point, whenever they were tapped.
  if (mine.undo) return true;
  const apart = new Date(theirs.createdAt).getTime() - new Date(mine.createdAt).getTime();
  return theirs.team === mine.team && Math.abs(apart) <= SAME_RALLY_MS;
}

/** Compares a device's queue with the server's log. Both lists start right after the last event that the device had confirmed. */
export function reconcile<Tap extends Rally>(theirs: readonly Rally[], mine: readonly Tap[]): Reconciliation<Tap> {
  const logged = new Set(theirs.map((event) => event.id));
  const parting = mine.findIndex((tap, index) => {
    const event = theirs[index];
    return !event || (logged.has(tap.id) ? event.id !== tap.id : !isSameRally(event, tap));
  });
  const agreed = parting === -1 ? mine.length : parting;
  const isNew = (tap: Tap): boolean => !logged.has(tap.id);
  const rest = mine.slice(agreed).filter(isNew);
  return {
    outcome: outcomeOf(rest.length, agreed === theirs.length),
    agreed,
    arrived: mine.filter((tap) => logged.has(tap.id)),
    merged: mine.slice(0, agreed).filter(isNew),
    rest,
  };
}

function outcomeOf(left: number, atHead: boolean): Reconciliation<Rally>['outcome'] {
  if (left === 0) return 'settled';
  if (atHead) return 'append';
  return left === 1 ? 'offer' : 'ask';
}
