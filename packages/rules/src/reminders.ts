export const REMINDER_LEAD_MS = 30 * 60_000;

/** A session as one player sees it. Times are epoch milliseconds. */
export type AnsweredSession = {
  id: string;
  state: 'planned' | 'cancelled' | 'done';
  startAt: number;
  /** When the start was set: at creation, or at the latest move. */
  scheduledAt: number;
  isHost: boolean;
  response: 'pending' | 'yes' | 'no' | 'maybe' | null;
};

/** `at` lies in the past when the reminder is already due. */
export type Reminder = { key: string; sessionId: string; startAt: number; at: number };

/** Phone and server use the same key, so one reminder shows. Moving a session gives it a new key. */
export function reminderKey(sessionId: string, startAt: number): string {
  return `reminder:${sessionId}:${startAt}`;
}

/** The reminder that this player should get for a session, or null. The host counts as yes. */
export function reminderFor({ id, state, startAt, scheduledAt, isHost, response }: AnsweredSession, now: number): Reminder | null {
  const at = startAt - REMINDER_LEAD_MS;
  const attends = isHost || response === 'yes' || response === 'maybe';
  if (!attends || state !== 'planned' || scheduledAt > at || startAt <= now) return null;
  return { key: reminderKey(id, startAt), sessionId: id, startAt, at };
}

/** Every reminder that one player should have, soonest first. Any other that is scheduled must be removed. */
export function wantedReminders(sessions: readonly AnsweredSession[], now: number): Reminder[] {
  return sessions.flatMap((session) => reminderFor(session, now) ?? []).sort((a, b) => a.at - b.at);
}
