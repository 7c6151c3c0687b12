import { expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { HOUR, MINUTE, shifted } from '../../clock';

const t = await serverForFile();
const [host, guest] = [await t.signUp('Lena'), await t.signUp('Max')];
await t.befriend(host, guest);
const ahead = (minutes: number) => shifted(t.clock.now(), minutes * MINUTE).toISOString();

async function plan(startAt: string, response: 'yes' | 'no' | 'maybe' = 'yes') {
  const { id } = await host.call('POST /sessions', { body: { title: 'Doubles', startAt, durationMin: 90, inviteeIds: [guest.id] } });
  await guest.call('PUT /sessions/:id/response', { params: { id }, body: { response } });
  return { id };
}
async function remindersAfter(minutes: number, { id }: { id: string }, player: Player = guest) {
  t.clock.advance(minutes * MINUTE);
  await t.runJobs();
  const { items } = await player.call('GET /notifications');
  return items.filter(({ payload }) => payload.kind === 'starting' && payload.sessionId === id).length;
}

test('a reminder is queued once, 30 minutes ahead, also across a restart', async () => {
  const session = await plan(ahead(60), 'maybe');
  expect(await remindersAfter(29, session)).toBe(0);
  await t.restart();
  expect([await remindersAfter(1, session), await remindersAfter(1, session), await remindersAfter(0, session, host)]).toEqual([1, 1, 1]);
});

test('none comes for a session made under 30 minutes ahead, cancelled, declined or started', async () => {
  const [late, cancelled, declined] = [await plan(ahead(29)), await plan(ahead(40)), await plan(ahead(40), 'no')];
  const missed = await plan(ahead(60));
  await host.call('POST /sessions/:id/cancel', { params: cancelled });
  for (const session of [late, cancelled, declined]) expect(await remindersAfter(6, session)).toBe(0);
  expect(await remindersAfter(45, missed)).toBe(0);
});

test('moving a session moves its reminder, unless it lands under 30 minutes ahead', async () => {
  const params = await plan(ahead(40));
  expect(await remindersAfter(11, params)).toBe(1);
  await host.call('PATCH /sessions/:id', { params, body: { startAt: ahead(90) } });
  expect([await remindersAfter(59, params), await remindersAfter(1, params)]).toEqual([0, 1]);
  await host.call('PATCH /sessions/:id', { params, body: { startAt: ahead(20) } });
  expect(await remindersAfter(1, params)).toBe(0);
});

test('the 30 minutes are real ones when the clocks go forward', async () => {
  t.clock.set('2031-03-30T01:00:00+01:00');
  const session = await plan('2031-03-30T03:10:00+02:00');
  expect([await remindersAfter(39, session), await remindersAfter(1, session)]).toEqual([0, 1]);
});

test('a past start and a stranger are refused, while the link lets a stranger in', async () => {
  const stranger = await t.signUp('Ana');
  const facts = { title: 'Doubles', startAt: ahead(60), durationMin: 60 };
  expect((await host.attempt('POST /sessions', { body: { ...facts, startAt: ahead(-1) } })).error?.field).toBe('startAt');
  expect((await host.attempt('POST /sessions', { body: { ...facts, inviteeIds: [stranger.id] } })).error?.code).toBe('invitee_not_friend');
  const { id, url } = await host.call('POST /sessions', { body: facts });
  await stranger.call('POST /session-codes/:code/join', { params: { code: url.split('/').at(-1)! }, body: { response: 'yes' } });
  expect((await stranger.call('GET /sessions')).items[0].players.map(({ user }) => user.id)).toEqual([host.id, stranger.id]);
  t.clock.advance(3 * HOUR);
  await t.runJobs();
  expect((await host.call('GET /sessions/:id', { params: { id } })).state).toBe('done');
});
