import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { eventsFrom, playMatch, startMatch } from '../../../test/matches';

const t = await serverForFile();
const minutesAgo = (minutes) => new Date(t.clock.now().getTime() - minutes * 60_000).toISOString();
const due = async (player) => (await player.call('GET /me/due-workouts')).items;

async function unfinished(owner, seats, start, first, last) {
  const params = { id: (await startMatch(owner, seats, { startedAt: minutesAgo(start) })).id };
  const body = [...eventsFrom('A', { createdAt: minutesAgo(first) }), ...eventsFrom('B', { firstSeq: 2, createdAt: minutesAgo(last) })];
  await owner.call('POST /matches/:id/events', { params, body });
  await owner.call('POST /matches/:id/finish', { params, body: {} });
  return params;
}

test.each([
  ['phone', 'watch', 'short'],
  ['short', 'watch', 'phone'],
  ['watch', 'watch', 'phone'],
])('reports from %s, %s and %s leave the watch’s longest, for that player alone', async (...order) => {
  const [lena, max] = [await t.signUp('Lena'), await t.signUp('Max')];
  await t.befriend(lena, max);
  const watch = t.clientWith((await t.server.accounts.signIn(t.db, lena.id, { kind: 'watch' })).token);
  const params = await unfinished(lena, [lena, max, 'Ana', 'Tom'], 61, 60, 1);
  const measured = { durationSec: 3500, kcal: 520, avgHr: 131, maxHr: 172, healthSampleId: 'W' };
  const reports = { phone: [lena, { durationSec: 3600, kcal: 9 }], watch: [watch, measured], short: [watch, { durationSec: 90 }] };
  expect(await due(lena)).toMatchObject([{ matchId: params.id }]);

  for (const name of order) await reports[name][0].call('PUT /matches/:id/workout', { params, body: reports[name][1] });

  expect(await lena.call('GET /matches/:id/workout', { params })).toEqual({ workout: measured });
  expect(await max.call('GET /matches/:id/workout', { params })).toEqual({ workout: null });
  expect(await due(lena)).toEqual([]);
  expect(await due(max)).toHaveLength(1);
});

test('a workout leaves out a long wait before the first point and after the last', async () => {
  const lena = await t.signUp('Lena');
  await unfinished(lena, undefined, 200, 120, 60);
  const [{ startedAt, endedAt }] = await due(lena);
  expect(Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000)).toBe(70);
});

test('none is due for a running, typed or very short match, or to someone who only kept score', async () => {
  const lena = await t.signUp('Lena');
  const players = [{ slot: 1, userId: lena.id }, ...[2, 3, 4].map((slot) => ({ slot, guestName: `Guest ${slot}` }))];
  const typed = { format: 'standard', setsToWin: 1, players, sets: [{ score: [6, 2] }] };
  await lena.call('PUT /matches/:id/result', { params: { id: randomUUID() }, body: typed });
  await playMatch(lena, [lena, 'Max', 'Ana', 'Tom']);
  await unfinished(lena, ['Eva', 'Max', 'Ana', 'Tom'], 61, 60, 1);
  const running = await startMatch(lena, undefined, { startedAt: minutesAgo(30) });
  await lena.call('POST /matches/:id/events', { params: running, body: eventsFrom('AB') });
  expect(await due(lena)).toEqual([]);
});
