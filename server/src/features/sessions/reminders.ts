import { REMINDER_LEAD_MS, reminderFor } from '@padel/rules';
import { and, between, eq, lte, not } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import { MINUTE, shifted } from '../../clock';
import { sessionInvites, sessions } from '../../db/schema';
import type { Parts } from './changes';
import { endsAt } from './views';

const CHECK_EVERY_MS = 5000;

export function sessionJobs({ clock, db, jobs, notifications, transaction }: Parts): void {
  jobs.define('session reminders', CHECK_EVERY_MS, () =>
    transaction(async (tx) => {
      const now = clock.now();
      const soon = and(eq(sessions.state, 'planned'), between(sessions.startAt, now, shifted(now, REMINDER_LEAD_MS)));
      const waiting = await tx
        .select({ session: sessions, userId: sessionInvites.userId, response: sessionInvites.response })
        .from(sessions)
        .innerJoin(sessionInvites, eq(sessionInvites.sessionId, sessions.id))
        .where(and(soon, not(sessionInvites.reminderSent), not(blockedBetween(sessions.hostId, sessionInvites.userId))))
        .for('share', { of: sessions });
      for (const { session, userId, response } of waiting) {
        const times = { startAt: session.startAt.getTime(), scheduledAt: session.scheduledAt.getTime() };
        const reminder = reminderFor({ ...session, ...times, response, isHost: userId === session.hostId }, now.getTime());
        if (!reminder) continue;
        await notifications.queue(tx, [userId], {
          type: 'reminder',
          key: reminder.key,
          payload: { kind: 'starting', sessionId: session.id },
        });
        await tx
          .update(sessionInvites)
          .set({ reminderSent: true })
          .where(and(eq(sessionInvites.sessionId, session.id), eq(sessionInvites.userId, userId)));
      }
    }),
  );

  jobs.define('ended sessions', MINUTE, async () => {
    await db
      .update(sessions)
      .set({ state: 'done' })
      .where(and(eq(sessions.state, 'planned'), lte(endsAt, clock.now().toISOString())));
  });
}
