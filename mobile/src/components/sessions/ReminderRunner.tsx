import type { PlaySession } from '@padel/contract';
import { reminderFor } from '@padel/rules';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { datesFor } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { pushChannel } from '@/lib/push';
import { useMe } from '@/store/session';
import { useSessionsQuery } from '@/store/sessions';

async function scheduleReminders(sessions: PlaySession[], userId: string, replaced: AbortSignal): Promise<void> {
  const wanted = sessions.flatMap((session) => {
    const times = { startAt: Date.parse(session.startAt), scheduledAt: Date.parse(session.scheduledAt) };
    const reminder = reminderFor({ ...session, ...times, isHost: session.host.id === userId }, Date.now());
    return reminder ? [{ ...reminder, title: session.title }] : [];
  });
  for (const key of await pushChannel.scheduled()) {
    if (key.startsWith('reminder:') && !wanted.some((reminder) => reminder.key === key)) await pushChannel.cancel(key);
  }
  for (const { at, key, sessionId, startAt, title } of wanted) {
    if (replaced.aborted) return;
    const text = i18n.t('sessions:reminder', { title, time: datesFor().time(startAt) });
    await pushChannel.schedule(new Date(at), { key, text, target: `/session/${sessionId}` });
  }
}

/** Runs take turns, so that an older one cannot bring back what a newer one removed. */
let latestRun = Promise.resolve();

/** Keeps the device's reminders in step with the player's sessions and answers. */
export function ReminderRunner(): null {
  const { id, mutedNotifications } = useMe();
  const { language } = useTranslation().i18n;
  const { data, isFetching } = useSessionsQuery();
  const muted = mutedNotifications.includes('reminder');

  useEffect(() => {
    // A saved list may hold a session that was cancelled since.
    if (!muted && (!data || isFetching)) return;
    const run = new AbortController();
    const sessions = muted ? [] : (data?.items ?? []);
    // If the device refuses, the server's reminder still comes.
    latestRun = latestRun.then(() => scheduleReminders(sessions, id, run.signal)).catch(() => undefined);
    return () => run.abort();
  }, [data, isFetching, muted, id, language]);

  return null;
}
