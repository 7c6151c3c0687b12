import { and, eq, gt, not } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import { only } from '../../db/database';
import { sessionInvites, sessions } from '../../db/schema';
import { notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { randomToken } from '../../secrets';
import { announce, answer, checkFacts, invite, lockSession, uninvite, type Parts } from './changes';
import { sessionJobs } from './reminders';
import { endsAt, findSession, selectPreviews, selectSessions, visibleSession } from './views';

export function sessionsFeature(parts: Parts): void {
  const { clock, db, route, transaction } = parts;
  sessionJobs(parts);

  route('GET /sessions', async ({ caller }) =>
    wholeList(await selectSessions(parts, caller.userId, gt(endsAt, clock.now().toISOString()))),
  );

  route('GET /sessions/:id', ({ caller, params }) => findSession(parts, caller.userId, params.id));

  route('POST /sessions', async ({ caller: { userId }, body: { inviteeIds, ...facts } }) => {
    const id = await transaction(async (tx) => {
      await checkFacts(tx, clock.now(), facts);
      const values = { ...facts, hostId: userId, scheduledAt: clock.now(), shareCode: randomToken(128) };
      const session = only(await tx.insert(sessions).values(values).returning());
      await tx.insert(sessionInvites).values({ sessionId: session.id, userId, response: 'yes' });
      await invite(parts, tx, session, inviteeIds);
      await announce(parts, tx, session);
      return session.id;
    });
    return findSession(parts, userId, id);
  });

  route('PATCH /sessions/:id', async ({ caller: { userId }, params: { id }, body: { inviteeIds = [], removeIds = [], ...facts } }) => {
    await transaction(async (tx) => {
      const session = await lockSession(tx, visibleSession(userId, id), userId);
      const moved = facts.startAt !== undefined && facts.startAt.getTime() !== session.startAt.getTime();
      await checkFacts(tx, clock.now(), { venueId: facts.venueId, startAt: moved ? facts.startAt : undefined });
      const scheduledAt = moved ? clock.now() : session.scheduledAt;
      await tx
        .update(sessions)
        .set({ ...facts, scheduledAt })
        .where(eq(sessions.id, id));
      await uninvite(parts, tx, session, removeIds);
      if (moved) await tx.update(sessionInvites).set({ reminderSent: false }).where(eq(sessionInvites.sessionId, id));
      const elsewhere = facts.venueId !== undefined && facts.venueId !== session.venueId;
      // Before the new invitations, whose readers never knew the old time or place.
      if (moved || elsewhere) await announce(parts, tx, session, 'moved');
      await invite(parts, tx, session, inviteeIds);
      await announce(parts, tx, session);
    });
    return findSession(parts, userId, id);
  });

  route('POST /sessions/:id/cancel', ({ caller: { userId }, params: { id } }) =>
    transaction(async (tx) => {
      const session = await lockSession(tx, visibleSession(userId, id), userId);
      await tx.update(sessions).set({ state: 'cancelled' }).where(eq(sessions.id, id));
      await announce(parts, tx, session, 'cancelled');
      return {};
    }),
  );

  route('PUT /sessions/:id/response', ({ caller: { userId }, params, body }) =>
    transaction(async (tx) => {
      await answer(parts, tx, await lockSession(tx, visibleSession(userId, params.id)), userId, body.response);
      return {};
    }),
  );

  route('GET /session-codes/:code', async ({ caller, params }) => {
    const [preview] = await selectPreviews(db, caller.userId, eq(sessions.shareCode, params.code));
    if (!preview) throw notFound('session');
    return preview;
  });

  route('POST /session-codes/:code/join', ({ caller: { userId }, params, body }) =>
    transaction(async (tx) => {
      const session = await lockSession(tx, and(eq(sessions.shareCode, params.code), not(blockedBetween(userId, sessions.hostId))));
      await answer(parts, tx, session, userId, body.response);
      return { id: session.id };
    }),
  );
}
