import { DISPUTE_DAYS } from '@padel/contract';
import { and, eq, isNull, ne, notExists } from 'drizzle-orm';
import { DAY, shifted } from '../../clock';
import type { Db } from '../../db/database';
import { matches as matchRows, matchPlayers, pointEvents } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { userIdsOf } from '../matches';
import type { Parts } from './parts';

/**
 * Open to a player who neither started the match, scored in it nor claimed the seat. The days count from when the server
 * last heard of the result, since a result can be dated back.
 */
async function disputeDeadline(db: Db, matchId: string, userId: string, now: Date): Promise<Date | null> {
  const ownPoints = db
    .select()
    .from(pointEvents)
    .where(and(eq(pointEvents.matchId, matchId), eq(pointEvents.userId, userId)));
  const [seat] = await db
    .select({ heardAt: matchRows.lastContactAt })
    .from(matchRows)
    .innerJoin(matchPlayers, and(eq(matchPlayers.matchId, matchRows.id), eq(matchPlayers.userId, userId), isNull(matchPlayers.claimedAt)))
    .where(and(eq(matchRows.id, matchId), ne(matchRows.state, 'live'), ne(matchRows.ownerId, userId), notExists(ownPoints)));
  const deadline = seat && shifted(seat.heardAt, DISPUTE_DAYS * DAY);
  return deadline && deadline > now ? deadline : null;
}

export function disputeRoutes({ clock, db, matches, notifications, route }: Parts): void {
  route('GET /matches/:id/dispute', async ({ caller, params }) => ({
    until: await disputeDeadline(db, params.id, caller.userId, clock.now()),
  }));

  route('POST /matches/:id/dispute', async ({ caller: { userId }, params: { id: matchId } }) => {
    await matches.change(matchId, async (draft) => {
      const { tx } = draft;
      if (!(await disputeDeadline(tx, matchId, userId, clock.now()))) {
        throw new ApiError(
          'dispute_closed',
          `Only a player who neither scored in an ended match nor claimed the seat can say this, and only for ${DISPUTE_DAYS} days.`,
        );
      }
      // No name is copied: the seat shows the objector's own, and so follows a rename or deletion.
      const guest = { userId: null, guestName: null, racketId: null, disputedBy: userId };
      draft.players = draft.players.map((player) => (player.userId === userId ? { ...player, ...guest } : player));
      await notifications.withdraw(tx, userId, { matchId });
      const others = userIdsOf(draft.match.ownerId, draft.players);
      await notifications.queue(tx, others, { type: 'result', payload: { kind: 'disputed', matchId, userId } });
    });
    return {};
  });
}
