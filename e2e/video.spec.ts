import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, screenshot, signUp as signUpAt, startServer, test } from './support';
import { runningMatch, tapPoints } from './support/court';

test.use({
  launchOptions: ({ launchOptions }, use) => use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
});

const ALLOWED = { permissions: ['camera', 'microphone'] };
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const overlayPoints = (page: Page) => page.getByTestId(/^overlay-points-/).filter({ visible: true });
const frames = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);

/** The hash and size of what the browser keeps, or null once it keeps nothing. */
const keptOnDevice = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) => new Promise<Value>((done) => (request.onsuccess = () => done(request.result)));
    const file = new Blob(await result((await result(indexedDB.open('recordings'))).transaction('parts').objectStore('parts').getAll()));
    const hash = [...new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()))];
    return file.size ? { hash, size: file.size } : null;
  });

test('acceptance 12: a cut upload fails with Retry, which resumes after a relaunch', async ({ signUp, openAs, server }) => {
  const lena = await signUp('Zoë {\\an5} "O’Né"');
  const match = await runningMatch(lena);
  const page = await openAs(lena, `/match/${match.id}/camera?mode=record`, ALLOWED);
  await button(page, 'Start recording').click();
  await expect(page.getByText('0:03')).toBeVisible();
  await tapPoints(page, 'A');
  await expect(overlayPoints(page)).toHaveText(['15', '0']);
  await screenshot(page, 'video-recording');
  await expect(page.getByText('0:07')).toBeVisible();

  const offsets: number[] = [];
  let cut = true;
  await page.route(/\/api\/recordings\/.*offset=/, (route) => {
    offsets.push(Number(new URL(route.request().url()).searchParams.get('offset')));
    return cut && offsets.length > 1 ? route.abort('connectionreset') : route.continue();
  });
  await button(page, 'Stop recording').click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'video-failed');
  const kept = (await keptOnDevice(page))!;

  await lena.api('POST /matches/:id/finish', { params: match.params });
  await page.goto(`/match/${match.id}`);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await screenshot(page, 'video-summary');
  cut = false;
  await button(page, 'Retry').click();
  await button(page, /^Recording from/).click();
  expect(offsets[1]).toBeGreaterThan(0);
  expect(offsets[2]).toBe(offsets[1]);
  expect(await keptOnDevice(page)).toBeNull();
  const [recording] = (await lena.api('GET /matches/:id/recordings', { params: match.params })).items;
  const stored = await fetch(server.url + recording!.mediaUrl, { headers: { authorization: `Bearer ${lena.token}` } });
  expect([
    ...createHash('sha256')
      .update(Buffer.from(await stored.arrayBuffer()))
      .digest(),
  ]).toEqual(kept.hash);

  await expect(overlayPoints(page)).toHaveText(['0', '0']);
  await page.locator('video').evaluate((video: HTMLVideoElement) => Object.assign(video, { playbackRate: 2 }).play());
  await expect(overlayPoints(page)).toHaveText(['15', '0']);
  await expectAccessible(page);
  await screenshot(page, 'video-playback');

  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await button(page, 'Download').click();
  const file = await (await downloading).path();
  const frame = sharp(
    execFileSync('ffmpeg', ['-v', 'error', '-sseof', '-1', '-i', file, '-frames:v', '1', '-c:v', 'png', '-f', 'image2', '-']),
  );
  if (process.env.SCREENSHOTS) await frame.clone().toFile(join(process.env.SCREENSHOTS, 'video-burned-in.png'));
  // The fake camera is green all over. Team B's lime mark opens the second line.
  const [red, green, blue] = await frame.extract({ left: 29, top: 60, width: 1, height: 1 }).raw().toBuffer();
  expect(red! > 160 && green! > 200 && blue! < 120, `${[red, green, blue]}`).toBe(true);
});

test('a signed-out viewer sees the stream under the score, until the link is revoked', async ({ signUp, openAs, server }) => {
  const lena = await signUp('Lena Berger');
  const match = await runningMatch(lena);
  const { token } = await lena.api('POST /matches/:id/share', { params: match.params });
  const page = await openAs(lena, `/match/${match.id}/camera?mode=stream`, ALLOWED);
  await button(page, 'Video settings').click();
  await page.getByRole('radiogroup', { name: 'Colour of team A' }).getByRole('radio', { name: 'Violet' }).click();
  await page.getByRole('radio', { name: '1080p' }).click();
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 1080);
  await page.getByRole('radio', { name: '720p' }).click();
  await page.getByRole('radio', { name: 'Bottom' }).click();
  await expectAccessible(page);
  await screenshot(page, 'video-settings');
  await page.keyboard.press('Escape');
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 720);
  await button(page, 'Go live').click();
  await expect(page.getByText('You’re live')).toBeVisible();

  const viewer = await openAs(null, `/live/${token}`);
  await expect.poll(() => frames(viewer), { timeout: 40_000 }).toBeGreaterThan(10);
  await expect(viewer.getByTestId('overlay-colour-A')).toHaveCSS('background-color', 'rgb(91, 79, 201)');
  await tapPoints(page, 'B');
  await expect(overlayPoints(viewer)).toHaveText(['0', '15']);
  await expectAccessible(viewer);
  await screenshot(viewer, 'video-viewer');
  await page.setViewportSize({ width: 844, height: 390 });
  await screenshot(page, 'video-streaming');

  // A viewer of our own making does not hang up when the page is told to, so only the server can stop its picture.
  const offer = await viewer.evaluate(async (link) => {
    const peer = new RTCPeerConnection();
    peer.addTransceiver('video', { direction: 'recvonly' });
    await peer.setLocalDescription();
    const body = JSON.stringify({ sdp: peer.localDescription!.sdp });
    const reply = await fetch(`/api/live/${link}/viewers`, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
    await peer.setRemoteDescription({ type: 'answer', sdp: (await reply.json()).sdp });
    Object.assign(window, { transport: peer.getReceivers()[0]!.transport });
    return body;
  }, token);
  const transport = () => viewer.evaluate(() => (window as unknown as { transport: RTCDtlsTransport }).transport.state);
  await expect.poll(transport).toBe('connected');
  await lena.api('DELETE /matches/:id/share', { params: match.params });
  await expect.poll(transport).toBe('closed');
  await expect(viewer.locator('video')).toHaveCount(0);

  const status = async (path: string, bearer = '') => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${bearer}` };
    return (await fetch(`${server.url}/api${path}`, { method: 'POST', headers, body: offer })).status;
  };
  expect([await status(`/live/${token}/viewers`), await status(`/live/${'x'.repeat(22)}/viewers`)]).toEqual([404, 404]);
  const publish = `/matches/${match.id}/stream`;
  expect([await status(publish, token), await status(publish, (await signUp('Stranger')).token)]).toEqual([401, 404]);

  await button(page, 'End stream').click();
  await expect.poll(() => lena.api('GET /matches/:id/stream', { params: match.params })).toEqual({ stream: null });

  const childrenOf = (pid: unknown) => execFileSync('ps', ['-o', 'pid=,stat=', '--ppid', `${pid}`], { encoding: 'utf8' }).match(/\d+/g)!;
  const [relay] = childrenOf(server.pid()).flatMap(childrenOf);
  await server.stop('SIGKILL');
  await expect.poll(() => execFileSync('ps', ['-eo', 'pid='], { encoding: 'utf8' }).split(/\s+/)).not.toContain(relay);
});

test('a denied camera or microphone and a server without MediaMTX are explained', async ({ openAs }) => {
  const bare = await startServer({ env: { PATH: '' } });
  try {
    const lena = await signUpAt(bare, 'Lena Berger');
    const match = await runningMatch(lena);
    const options = { baseURL: bare.url, permissions: [], viewport: { width: 320, height: 568 } };
    const page = await openAs(lena, `/match/${match.id}/camera?mode=stream`, options);
    await expect(page.getByText('Live video isn’t set up on this server')).toBeVisible();
    await screenshot(page, 'video-no-relay');
    await page.getByRole('tab', { name: 'Record' }).click();
    await expect(page.getByText('Camera access is denied')).toBeVisible();
    await screenshot(page, 'video-denied');
    await page.context().grantPermissions(['camera']);
    await button(page, 'Retry').click();
    await expect(page.getByText('Microphone access is denied')).toBeVisible();
    await button(page, 'Film without sound').click();
    await expect(button(page, 'Start recording')).toBeEnabled();
    await expect.poll(async () => (await lena.api('GET /me/stream-settings')).audio).toBe(false);
  } finally {
    await bare.close();
  }
});
