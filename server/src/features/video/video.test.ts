import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { scoreMatch } from '@padel/rules';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { startMatch } from '../../../test/matches';
import { announcement, sendChunk, uploadRecording } from '../../../test/recordings';
import { DAY, HOUR } from '../../clock';
import { scoreSubtitles } from './subtitles';

const t = await serverForFile({ RECORDING_MAX_GB: '0.000001', RECORDING_QUOTA_GB: '0.0000015' });
const get = (url: string, headers = {}) => t.server.app.inject({ url, headers });
const stored = () => (existsSync(join(t.dataDir, 'media/recordings')) ? readdirSync(join(t.dataDir, 'media/recordings')) : []);

async function court() {
  const lena = await t.signUp('Lena');
  return { lena, match: await startMatch(lena) };
}

test('an upload resumes after a restart, refuses chunks that do not fit, and is served in ranges', async () => {
  const { lena, match } = await court();
  const body = announcement(match.id);
  await lena.call('POST /recordings', { body });
  await sendChunk(t, lena, body.id, 0, '0123');
  await t.restart();
  expect(await lena.call('POST /recordings', { body })).toMatchObject({ state: 'uploading', receivedBytes: 4 });
  expect((await lena.call('GET /matches/:id/recordings', { params: match })).items).toEqual([]);
  expect((await lena.attempt('POST /recordings', { body: { ...body, sizeBytes: 11 } })).error?.code).toBe('upload_differs');
  expect((await sendChunk(t, lena, body.id, 6, '6789')).json().error.code).toBe('upload_gap');
  expect((await sendChunk(t, lena, body.id, 4, '456789X')).json().error.code).toBe('too_large');

  const { state, mediaUrl } = (await sendChunk(t, lena, body.id, 4, '456789')).json();
  expect(state).toBe('ready');
  expect((await sendChunk(t, lena, body.id, 0, 'XXXX')).statusCode).toBe(409);
  const authorization = `Bearer ${lena.token}`;
  expect((await get(mediaUrl, { authorization })).body).toBe('0123456789');
  const part = await get(mediaUrl, { authorization, range: 'bytes=2-4' });
  expect([part.statusCode, part.body, part.headers['content-type']]).toEqual([206, '234', 'video/webm']);
  expect((await get(mediaUrl, { authorization, range: 'bytes=20-' })).statusCode).toBe(416);
});

test('the size limit and the quota hold before a byte is sent, and deleting makes room', async () => {
  const { lena, match } = await court();
  const announce = (sizeBytes: number) => lena.attempt('POST /recordings', { body: announcement(match.id, { sizeBytes }) });
  expect((await announce(1001)).error?.code).toBe('recording_too_large');
  const both = await Promise.all([announce(1000), announce(1000)]);
  expect(both.map(({ error }) => error?.code).sort()).toEqual(['quota_exceeded', undefined]);
  await lena.call('DELETE /recordings/:recordingId', { params: { recordingId: both.find(({ error }) => !error).body.id } });
  expect((await announce(1000)).status).toBe(201);
});

test('playback has the score as it stood at each moment', async () => {
  const { lena, match } = await court();
  const start = Date.now() - HOUR;
  const taps = [
    [-5, 'A'],
    [10, 'B'],
    [12, null],
    [20, 'A'],
    [19, 'A'],
    [61, 'B'],
  ];
  const body = taps.map(([second, team], index) => ({
    seq: index + 1,
    deviceId: 'phone',
    createdAt: new Date(start + second * 1000).toISOString(),
    ...(team ? { team } : { undo: true }),
  }));
  await lena.call('POST /matches/:id/events', { params: match, body });
  const params = await uploadRecording(t, lena, match.id, { startedAt: new Date(start).toISOString() });
  const { timeline } = await lena.call('GET /recordings/:recordingId', { params });
  expect(timeline.map(({ atSec, score }) => `${atSec} ${score.points}`)).toEqual(['0 15,0', '10 15,15', '12 15,0', '20 40,0']);
});

test('names stay text in the subtitles', () => {
  const players = ['{\\an5}Zoë', 'a\\Nb', 'two\nlines', 'Tom'].map((name, index) => ({ slot: index + 1, name }));
  const score = scoreMatch({ format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 }, ['A']);
  const look = { overlayPosition: 'top', colorA: '#112233', colorB: '#445566' };
  const line = scoreSubtitles({ players, timeline: [{ atSec: 0, score }] }, look)
    .split('\n')
    .at(-1);
  expect(line).toContain('{\\c&H332211&}█{\\c&HFFFFFF&}\\h\\{\\\u2060an5\\}Zoë\\h·\\ha\\\u2060Nb');
  expect(line.split('\\N')).toHaveLength(2);
});

test('without the two programs, start-up says so, a stream is refused and the download is the plain file', async () => {
  const { lena, match } = await court();
  expect((await t.server.hints()).join()).toMatch(/install -c conda-forge mediamtx.*ffmpeg/);
  expect((await lena.call('GET /video')).streaming).toBe(false);
  expect((await lena.attempt('POST /matches/:id/stream', { params: match, body: { sdp: 'v=0' } })).error?.code).toBe(
    'streaming_unavailable',
  );
  const { url, burnedIn } = await lena.call('POST /recordings/:recordingId/download', { params: await uploadRecording(t, lena, match.id) });
  const file = await get(url);
  expect([burnedIn, file.body]).toEqual([false, '0123456789']);
  expect(file.headers['content-disposition']).toMatch(/^attachment; filename="padel-[\d-]+\.webm"$/);
  t.clock.advance(4 * HOUR);
  expect((await get(url)).statusCode).toBe(404);
});

test('a deleted match and an abandoned upload leave no file', async () => {
  t.clock.advance(8 * DAY);
  await t.runJobs();
  await t.runJobs();
  const before = stored();
  const { lena, match } = await court();
  const { url } = await lena.call('POST /recordings/:recordingId/link', { params: await uploadRecording(t, lena, match.id) });
  await lena.call('POST /recordings', { body: announcement((await startMatch(lena)).id) });
  await lena.call('DELETE /matches/:id', { params: match });
  expect((await get(url)).statusCode).toBe(404);
  await expect.poll(stored).toHaveLength(before.length + 1);
  t.clock.advance(8 * DAY);
  await t.runJobs();
  await expect.poll(stored).toEqual(before);
});
