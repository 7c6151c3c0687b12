import type { Seat } from '@padel/contract';
import { teamOf } from '@padel/rules';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { areFriends, blockedBetween } from '../../access';
import type { Db } from '../../db/database';
import { matchPlayers, rackets, users, venues } from '../../db/schema';

export type PlayerRow = typeof matchPlayers.$inferSelect;
export type SeatedPlayer = Pick<PlayerRow, 'slot' | 'team' | 'userId' | 'guestName'>;

const UNKNOWN_GUEST = 'Guest';

export function userIdsOf(ownerId: string | null, players: readonly Pick<PlayerRow, 'userId'>[]): string[] {
  return [...new Set([ownerId, ...players.map((player) => player.userId)].filter((id) => id !== null))];
}

/** A registered player is seated by themselves or by a friend, or is seated already. Anyone else becomes a guest. */
export async function seatPlayers(
  db: Db,
  byUserId: string,
  seats: readonly Seat[],
  alreadySeated: readonly string[] = [],
): Promise<SeatedPlayer[]> {
  const askedFor = seats.flatMap((seat) => seat.userId ?? []);
  const known = await db
    .select({ id: users.id, name: users.displayName, friend: areFriends(byUserId, users.id), blocked: blockedBetween(byUserId, users.id) })
    .from(users)
    .where(and(inArray(users.id, askedFor), isNull(users.deletedAt)));

  return seats.map(({ slot, userId, guestName }) => {
    const user = known.find(({ id, blocked }) => id === userId && !blocked);
    const seat = { slot, team: teamOf(slot) };
    if (userId && (userId === byUserId || user?.friend || alreadySeated.includes(userId))) return { ...seat, userId, guestName: null };
    return { ...seat, userId: null, guestName: guestName ?? user?.name ?? UNKNOWN_GUEST };
  });
}

/** A match made offline must still be saved when its venue or racket is no longer known. */
export async function ifKnown(db: Db, table: typeof venues | typeof rackets, id: string | null | undefined): Promise<string | null> {
  return id && (await db.$count(table, eq(table.id, id))) > 0 ? id : null;
}
