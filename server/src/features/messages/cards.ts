import type { Attachment } from '@padel/contract';
import { and, inArray, not } from 'drizzle-orm';
import { blockedBetween, maySeeMatch, maySeeSession } from '../../access';
import type { Core } from '../../core';
import { matches, sessions, tournaments, users } from '../../db/schema';
import type { Reply } from '../../http/router';
import { publicUserColumns } from '../accounts';
import type { Matches } from '../matches';
import { isEntrant } from '../tournaments';

export type Parts = Core & { matches: Matches };

type Card = NonNullable<Reply<'POST /users/:id/messages'>['card']>;
type Carrier = { senderId: string; attachment: Attachment | null };
/** `onlyFrom` limits a card to the messages of that sender. */
type Found = { refId: string; card: Card; onlyFrom?: string };
type Finder = (parts: Parts, readerId: string, ids: string[]) => Promise<Found[]>;

const finders: Record<Attachment['type'], Finder> = {
  async friend({ db }, readerId, ids) {
    const rows = await db
      .select(publicUserColumns)
      .from(users)
      .where(and(inArray(users.id, ids), not(blockedBetween(readerId, users.id))));
    return rows.map((user) => ({ refId: user.id, card: { type: 'friend', user } }));
  },

  async session({ db }, readerId, ids) {
    const found = and(inArray(sessions.id, ids), not(blockedBetween(readerId, sessions.hostId)));
    const rows = await db.select().from(sessions).where(found);
    const own = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(found, maySeeSession(readerId, sessions.id)));
    return rows.map(({ id, title, startAt, state, hostId, shareCode }) => {
      const invited = own.some((session) => session.id === id);
      return {
        refId: id,
        // The host's card is an invitation, as their link would be.
        onlyFrom: invited ? undefined : hostId,
        card: { type: 'session', id, title, startAt, cancelled: state === 'cancelled', joinCode: invited ? null : shareCode },
      };
    });
  },

  async tournament({ db }, readerId, ids) {
    const rows = await db
      .select()
      .from(tournaments)
      .where(and(inArray(tournaments.id, ids), isEntrant(readerId)));
    return rows.map((tournament) => ({ refId: tournament.id, card: { ...tournament, type: 'tournament' } }));
  },

  async match(parts, readerId, ids) {
    const rows = await parts.db
      .select({ id: matches.id })
      .from(matches)
      .where(and(inArray(matches.id, ids), maySeeMatch(readerId, matches.id)));
    const visibleIds = rows.map(({ id }) => id);
    const views = await parts.matches.views(null, visibleIds);
    return views.map((match) => ({ refId: match.id, card: { type: 'match', id: match.id, match } }));
  },
};

/** A message stores only an id. Its card is looked up for each reader, so it follows blocks, edits and deletions. */
export async function withCards<Row extends Carrier>(
  parts: Parts,
  readerId: string,
  rows: Row[],
): Promise<(Row & { card: Card | null })[]> {
  const lookUps = Object.entries(finders).map(async ([type, find]) => {
    const ids = rows.flatMap(({ attachment }) => (attachment?.type === type ? [attachment.refId] : []));
    return ids.length > 0 ? find(parts, readerId, ids) : [];
  });
  const found = (await Promise.all(lookUps)).flat();
  const cardOf = ({ senderId, attachment }: Carrier): Card | undefined =>
    found.find(
      ({ refId, card, onlyFrom = senderId }) => card.type === attachment?.type && refId === attachment.refId && onlyFrom === senderId,
    )?.card;
  return rows.map((row) => ({ ...row, card: cardOf(row) ?? null }));
}
