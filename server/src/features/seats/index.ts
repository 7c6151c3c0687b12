import type { Slot } from '@padel/rules';
import { and, eq, gt, isNull, not, sql, type SQL } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import { DAY, shifted } from '../../clock';
import type { Core } from '../../core';
import { only, type Db } from '../../db/database';
import { matchPlayers, seatLinks, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { randomToken } from '../../secrets';
import { userIdsOf, type Matches } from '../matches';
import type { Notifications } from '../notifications';

type Parts = Core & { matches: Matches; notifications: Notifications };

const LINK_LIFE = 30 * DAY;

const linkOfSeat = (matchId: string, slot: Slot): SQL | undefined => and(eq(seatLinks.matchId, matchId), eq(seatLinks.slot, slot));

function alreadySeated(): ApiError {
  return new ApiError('already_seated', 'You already have a seat in this match.');
}

export function seatsFeature({ clock, db, matches, notifications, realtime, route, site }: Parts): void {
  /** A link that still holds, for someone who has no block with anyone in its match. */
  async function findLink(from: Db, code: string, userId: string): Promise<{ matchId: string; slot: Slot; ownerName: string }> {
    const { matchId, slot, guestName, createdBy } = seatLinks;
    const blockedOnCourt = sql`exists (select from match_players seat where seat.match_id = ${matchId} and ${blockedBetween(userId, sql`seat.user_id`)})`;
    const [link] = await from
      .select({ matchId, slot, ownerName: users.displayName })
      .from(seatLinks)
      .innerJoin(users, eq(users.id, createdBy))
      .innerJoin(matchPlayers, and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.slot, slot), eq(matchPlayers.guestName, guestName)))
      .where(
        and(
          eq(seatLinks.code, code),
          gt(seatLinks.expiresAt, clock.now()),
          isNull(matchPlayers.userId),
          not(blockedBetween(userId, createdBy)),
          not(blockedOnCourt),
        ),
      );
    if (!link) throw notFound('seat link');
    return link;
  }

  route('PUT /matches/:id/seats/:slot/link', async ({ caller, params: { id: matchId, ...params } }) => {
    const slot = Number(params.slot) as Slot;
    const [seat] = await db
      .select()
      .from(matchPlayers)
      .where(and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.slot, slot)));
    if (!seat?.guestName || seat.userId) throw new ApiError('seat_taken', 'Only a guest’s seat can be handed over.');
    const now = clock.now();
    const fresh = { guestName: seat.guestName, code: randomToken(128), expiresAt: shifted(now, LINK_LIFE) };
    // Showing the code again must not break the link that was already sent.
    const stillHolds = and(eq(seatLinks.guestName, fresh.guestName), gt(seatLinks.expiresAt, now));
    const { code } = only(
      await db
        .insert(seatLinks)
        .values({ matchId, slot, createdBy: caller.userId, ...fresh })
        .onConflictDoUpdate({
          target: [seatLinks.matchId, seatLinks.slot],
          set: { ...fresh, code: sql`case when ${stillHolds} then ${seatLinks.code} else ${fresh.code} end` },
        })
        .returning(),
    );
    return { code, url: `${site.url()}/seat/${code}`, reach: site.reach() };
  });

  route('DELETE /matches/:id/seats/:slot/link', async ({ params }) => {
    await db.delete(seatLinks).where(linkOfSeat(params.id, Number(params.slot) as Slot));
    return {};
  });

  route('GET /seats/:code', async ({ caller, params }) => {
    const link = await findLink(db, params.code, caller.userId);
    const match = await matches.view(null, link.matchId);
    if (match.players.some((player) => player.userId === caller.userId)) throw alreadySeated();
    return { ...match, ...link };
  });

  route('POST /seats/:code/claim', async ({ caller: { userId }, params }) => {
    const { matchId } = await findLink(db, params.code, userId);
    await matches.change(matchId, async (draft) => {
      // Read again now that the match is locked: another claim or an edit may have come first.
      const { slot } = await findLink(draft.tx, params.code, userId);
      if (draft.players.some((player) => player.userId === userId)) throw alreadySeated();
      const others = userIdsOf(draft.match.ownerId, draft.players).filter((other) => other !== userId);
      const claim = { userId, guestName: null, disputedBy: null, claimedAt: clock.now() };
      draft.players = draft.players.map((player) => (player.slot === slot ? { ...player, ...claim } : player));
      await draft.tx.delete(seatLinks).where(linkOfSeat(matchId, slot));
      await notifications.queue(draft.tx, others, { type: 'result', payload: { kind: 'seat_claimed', matchId, userId } });
      draft.tx.afterCommit(() => realtime.changed([userId, ...others], 'friends'));
    });
    return matches.view(userId, matchId);
  });
}
