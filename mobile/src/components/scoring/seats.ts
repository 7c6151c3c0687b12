import { SLOTS, type Slot } from '@padel/rules';
import { seated, type Seatable, type SetupPlayer } from '@/store/scoring-setup';
import type { ScoringText } from './format';

export function seatPlayer(players: readonly SetupPlayer[], player: SetupPlayer): SetupPlayer[] {
  return [...clearSeat(players, player.slot), player].sort(inSlotOrder);
}

/** Seats those of a link's players whom the player may seat, in the link's order, and the player first if it leaves them out. */
export function seatsFor(userIds: string[], me: Seatable, friends: readonly Seatable[]): SetupPlayer[] {
  const order = [...new Set(userIds.includes(me.id) ? userIds : [me.id, ...userIds])];
  return SLOTS.flatMap((slot) => [me, ...friends].filter(({ id }) => id === order[slot - 1]).map((user) => seated(slot, user)));
}

/** A remembered friend, with today's name and level. */
export function refreshSeats(players: readonly SetupPlayer[], users: readonly Seatable[]): SetupPlayer[] {
  return players.map((player) => {
    const user = users.find(({ id }) => id === player.userId);
    return user ? seated(player.slot, user) : player;
  });
}

export function swapSeats(players: readonly SetupPlayer[], one: Slot, other: Slot): SetupPlayer[] {
  const moved = ({ slot }: SetupPlayer): Slot => (slot === one ? other : slot === other ? one : slot);
  return players.map((player) => ({ ...player, slot: moved(player) })).sort(inSlotOrder);
}

export function clearSeat(players: readonly SetupPlayer[], slot: Slot): SetupPlayer[] {
  return players.filter((player) => player.slot !== slot);
}

/** All four seats, with a numbered guest on each empty one. */
export function fillSeats(players: readonly SetupPlayer[], t: ScoringText): SetupPlayer[] {
  return SLOTS.map((slot) => players.find((player) => player.slot === slot) ?? { slot, name: t('setup.guest', { slot }) });
}

function inSlotOrder(a: SetupPlayer, b: SetupPlayer): number {
  return a.slot - b.slot;
}
