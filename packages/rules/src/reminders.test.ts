import { expect, test } from 'vitest';
import { reminderFor, wantedReminders, type AnsweredSession } from '.';

const minutes = (count: number) => count * 60_000;
const session: AnsweredSession = { id: 's', state: 'planned', startAt: minutes(60), scheduledAt: 0, isHost: false, response: 'yes' };

test.each<[string, Partial<AnsweredSession>, number, number | undefined]>([
  ['yes', {}, 0, 30],
  ['maybe', { response: 'maybe' }, 0, 30],
  ['the host', { isHost: true, response: null }, 0, 30],
  ['no', { response: 'no' }, 0, undefined],
  ['no answer', { response: 'pending' }, 0, undefined],
  ['cancelled', { state: 'cancelled' }, 0, undefined],
  ['set exactly 30 minutes ahead', { scheduledAt: minutes(30) }, 30, 30],
  ['set less than 30 minutes ahead', { scheduledAt: minutes(30) + 1 }, 31, undefined],
  ['overdue, but not started', {}, 59, 30],
  ['started', {}, 60, undefined],
])('%s', (_, difference, now, due) => {
  expect(reminderFor({ ...session, ...difference }, minutes(now))?.at).toBe(due && minutes(due));
});

test('moving a session moves its reminder under a new key', () => {
  const moved = reminderFor({ ...session, startAt: minutes(120), scheduledAt: minutes(10) }, minutes(10));
  expect(moved?.at).toBe(minutes(90));
  expect(moved?.key).not.toBe(reminderFor(session, 0)?.key);
});

test('the lead is 30 real minutes across a daylight-saving change', () => {
  const startAt = Date.parse('2027-03-28T03:15:00+02:00');
  expect(reminderFor({ ...session, startAt }, 0)?.at).toBe(Date.parse('2027-03-28T01:45:00+01:00'));
});

test('wanted reminders come soonest first', () => {
  const sessions = [{ ...session, id: 'later', startAt: minutes(90) }, { ...session, id: 'off', state: 'cancelled' as const }, session];
  expect(wantedReminders(sessions, 0).map(({ sessionId }) => sessionId)).toEqual(['s', 'later']);
});
