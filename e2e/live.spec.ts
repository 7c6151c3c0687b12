import type { WebSocketRoute } from '@playwright/test';
import { befriend, expect, expectAccessible, screenshot, test } from './support';
import { expectPoints, runningMatch, tapPoints } from './support/court';

test('a live link follows the match on a TV with no account, until it is revoked', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const match = await runningMatch(lena);
  await match.play('AAAABBBB'.repeat(6) + 'AB'.repeat(10) + 'AA' + 'BBBBAAAAAAAA' + 'AAB');
  const phone = await openAs(lena, `/match/${match.id}/score`);
  await phone.getByRole('button', { name: 'Share live' }).click();
  const url = await phone.getByTestId('share-url').innerText();
  await expect(phone.getByText('This link works on this machine only')).toBeVisible();
  await screenshot(phone, 'share-live');
  await phone.getByRole('button', { name: 'Close' }).click();

  const tv = await openAs(null, url, { viewport: { width: 1920, height: 1080 } });
  await expect(phone.getByText('Live · 1 watching')).toBeVisible();
  await tapPoints(phone, 'A');
  await expect(tv.getByTestId(/^board-points-/)).toHaveText(['40', '15'], { timeout: 4000 });
  await expect(tv.getByRole('button')).toHaveCount(0);
  await expectAccessible(tv);
  await screenshot(tv, 'viewer-tv');
  await screenshot(phone, 'scorer-watched');

  await phone.getByRole('button', { name: 'Share live' }).click();
  await phone.getByRole('button', { name: 'Stop sharing' }).click();
  await expect(tv.getByText('This link no longer works')).toBeVisible();
  await expect(tv.getByTestId('scoreboard')).toHaveCount(0);
});

test('a viewer whose socket is cut polls, says when the scorer was last heard, and rejoins', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const match = await runningMatch(lena);
  const { token } = await lena.api('POST /matches/:id/share', { params: match.params });
  const viewer = await openAs(null, 'about:blank');
  const sockets: WebSocketRoute[] = [];
  let cut = false;
  let pushes = 0;
  let joins = 0;
  await viewer.route('**/socket.io/**', (route) => route.abort());
  await viewer.routeWebSocket('**/socket.io/**', (socket) => {
    if (cut) return socket.close();
    sockets.push(socket);
    socket.connectToServer().onMessage((message) => {
      joins += Number(String(message).includes('"ok":true'));
      pushes += Number(String(message).includes('score:update'));
      socket.send(message);
    });
  });
  await viewer.clock.install();
  await viewer.goto(`/live/${token}`);
  await expect.poll(() => joins).toBe(1);
  await match.play('A');
  await expectPoints(viewer, '15', '0');
  await screenshot(viewer, 'viewer-phone');

  cut = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  const pushedBefore = pushes;
  await match.play('AB');
  await viewer.clock.fastForward(5000);
  await expectPoints(viewer, '30', '15');
  expect(pushes).toBe(pushedBefore);

  await viewer.route('**/api/live/*', (route) => route.abort());
  const { lastContactAt } = await lena.api('GET /matches/:id', { params: match.params });
  const time = new Date(lastContactAt).toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: 'Europe/Vienna' });
  await viewer.clock.fastForward(5000);
  await expect(viewer.getByTestId('live-status')).toHaveText('Reconnecting');
  await expect(viewer.getByText(`Last updated ${time}`)).toBeVisible();
  await expectPoints(viewer, '30', '15');
  await screenshot(viewer, 'viewer-cut-off');

  // With polls still failing, only the socket can bring the next point.
  cut = false;
  await viewer.clock.fastForward(5000);
  await expect.poll(() => joins).toBe(2);
  await match.play('B');
  await expectPoints(viewer, '30', '30');
  await expect(viewer.getByTestId('live-status')).toContainText('Live');
});

test('a friend watches without a link, until the friendship ends', async ({ signUp, openAs }) => {
  const [lena, eva] = [await signUp('Lena'), await signUp('Eva')];
  await befriend(lena, eva);
  const match = await runningMatch(lena, { format: 'americano' });
  const page = await openAs(eva, `/match/${match.id}/watch`);
  await expectPoints(page, '0', '0');
  await match.play('AAB');
  await expectPoints(page, '2', '1');
  await expectAccessible(page);
  await screenshot(page, 'watch-friend');

  await lena.api('DELETE /friends/:userId', { params: { userId: eva.id } });
  await expect(page.getByText('This match isn’t available')).toBeVisible();
});
