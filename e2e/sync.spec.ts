import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test, type Player } from './support';
import { pairWatch } from './support/watch';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const syncTag = (page: Page) => page.getByRole('button', { name: /^Sync: / });
const expectTag = (page: Page, status: string) => expect(syncTag(page)).toHaveAccessibleName(`Sync: ${status}`);
const expectPoints = (page: Page, points: string[]) => expect(page.getByTestId(/^points-[AB]$/)).toHaveText(points);

/** All in one go, faster than any thumb. */
async function tap(page: Page, teams: string) {
  await expect(page.getByTestId('pad-A')).toBeEnabled();
  await page.evaluate((all) => {
    for (const team of all) document.querySelector<HTMLElement>(`[data-testid=pad-${team}]`)!.click();
  }, teams);
}

/** Starts a match against guests, from the New match screen. */
async function startMatch(page: Page) {
  await press(page, 'Start');
  await page.waitForURL(/\/score$/);
  return { id: page.url().split('/').at(-2)! };
}

async function logOf(player: Player, params: { id: string }) {
  const log = await player.api('GET /matches/:id/events', { params }).catch(() => null);
  return log?.items.map(({ team }) => team ?? 'U').join('');
}

test('acceptance 04: three points scored offline reach the server in order', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const phone = await openAs(lena, '/match/new');
  const params = await startMatch(phone);
  await expect.poll(() => logOf(lena, params)).toBe('');

  await phone.context().setOffline(true);
  for (const team of 'ABA') await phone.getByTestId(`pad-${team}`).click();
  await expectPoints(phone, ['30', '15']);
  await expectTag(phone, '3 taps waiting');
  await screenshot(phone, 'sync-offline');
  expect(await logOf(lena, params)).toBe('');

  await phone.context().setOffline(false);
  await expectTag(phone, 'Synced');
  const { items } = await lena.api('GET /matches/:id/events', { params });
  expect(items.map(({ seq, team }) => `${seq}${team}`)).toEqual(['1A', '2B', '3A']);
});

const THIRTY = 'AAAABBBB'.repeat(3) + 'AAAABA';
for (const [answer, log] of [
  ['Keep the shared score', 'BBBBB'],
  ['Use mine', `BBBBBUUUUU${THIRTY}`],
  ['Add mine after', `BBBBB${THIRTY}`],
]) {
  test(`30 points offline against the watch’s 5: ${answer}`, async ({ server, signUp, openAs }) => {
    const lena = await signUp('Lena');
    const watch = await pairWatch(server, lena);
    const phone = await openAs(lena, '/match/new');
    const params = await startMatch(phone);
    await expect.poll(() => logOf(lena, params)).toBe('');

    await phone.context().setOffline(true);
    await tap(phone, THIRTY);
    await expectTag(phone, '30 taps waiting');
    const body = [1, 2, 3, 4, 5].map((seq) => ({ seq, deviceId: 'watch', team: 'B' as const }));
    await watch.api('POST /matches/:id/events', { params, body });
    await phone.context().setOffline(false);

    await expect(phone.getByRole('button', { name: /Keep the shared score.*0–1 · 0–15/ })).toBeEnabled();
    await expect(phone.getByRole('button', { name: /Use mine.*4–3 · 15–15/ })).toBeVisible();
    if (answer === 'Use mine') {
      await screenshot(phone, 'sync-disagreement');
      await expectAccessible(phone);
    }
    await press(phone, new RegExp(answer));
    await expectTag(phone, 'Synced');
    await expect.poll(() => logOf(lena, params)).toBe(log);
    await expectPoints(phone, (await lena.api('GET /matches/:id', { params })).score.points);
  });
}

test('a rally that the watch counted is questioned, and a tap that it overtook is offered', async ({ server, signUp, openAs }) => {
  const lena = await signUp('Lena');
  const watch = await pairWatch(server, lena);
  const phone = await openAs(lena, '/match/new');
  const params = await startMatch(phone);
  await expect.poll(() => logOf(lena, params)).toBe('');

  const createdAt = new Date().toISOString();
  await phone.clock.setFixedTime(createdAt);
  await watch.api('POST /matches/:id/presence', { params, body: { deviceId: 'watch' } });
  await watch.api('POST /matches/:id/events', { params, body: { seq: 1, deviceId: 'watch', team: 'A', createdAt } });
  await expectPoints(phone, ['15', '0']);
  await tap(phone, 'A');
  await expect(phone.getByText('Already counted on the watch. Add another?')).toBeVisible();
  await screenshot(phone, 'sync-repeat');
  await press(phone, 'Same point');

  await syncTag(phone).click();
  await expect(phone.getByRole('dialog').getByText('Watch', { exact: true }).first()).toBeVisible();
  await screenshot(phone, 'sync-devices');
  await expectAccessible(phone);
  await press(phone, 'Close');

  await phone.context().setOffline(true);
  await tap(phone, 'B');
  await watch.api('POST /matches/:id/events', { params, body: { seq: 2, deviceId: 'watch', team: 'A' } });
  await phone.context().setOffline(false);
  await expect(phone.getByRole('button', { name: 'Add it anyway' })).toBeEnabled();
  await screenshot(phone, 'sync-offer');
  await press(phone, 'Add it anyway');
  await expect.poll(() => logOf(lena, params)).toBe('AAB');
});

test('with no network the app opens, starts a match, and keeps its queue across a reload and a second tab', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const phone = await openAs(lena, '/', { serviceWorkers: 'allow' });
  await phone.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await phone.context().setOffline(true);

  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'Lena' })).toBeVisible();
  await phone.goto('/match/new');
  const params = await startMatch(phone);
  await tap(phone, 'AB');
  await expectTag(phone, '2 taps waiting');
  await phone.reload();
  await tap(phone, 'A');
  await expectPoints(phone, ['30', '15']);

  const second = await phone.context().newPage();
  await second.goto(phone.url());
  await tap(second, 'B');
  await expectPoints(phone, ['30', '30']);

  await phone.context().setOffline(false);
  for (const page of [phone, second]) await expectTag(page, 'Synced');
  await expect.poll(() => logOf(lena, params)).toBe('ABAB');
});

test('in a full store the caches make way, and a tap that still does not fit is not shown', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const phone = await openAs(lena, '/match/new');
  const params = await startMatch(phone);
  await expect.poll(() => logOf(lena, params)).toBe('');
  await phone.context().setOffline(true);
  const fillStore = (prefix: string) =>
    phone.evaluate((name) => {
      for (const key of Object.keys(localStorage)) if (key.startsWith('cache:')) localStorage.removeItem(key);
      for (let size = 2 ** 22, count = 0; size >= 1;) {
        try {
          localStorage.setItem(name + count++, 'x'.repeat(size));
        } catch {
          size /= 2;
        }
      }
    }, prefix);

  await fillStore('cache:filler');
  await tap(phone, 'A');
  await expectPoints(phone, ['15', '0']);

  await fillStore('foreign');
  await tap(phone, 'B');
  await expect(phone.getByText('That was not saved')).toBeVisible();
  await expectPoints(phone, ['15', '0']);
  await screenshot(phone, 'sync-full');
  await phone.evaluate(() => Object.keys(localStorage).forEach((key) => key.startsWith('foreign') && localStorage.removeItem(key)));
  await press(phone, 'Try again');
  await phone.context().setOffline(false);
  await expect.poll(() => logOf(lena, params)).toBe('AB');
});

test('taps for a deleted match wait on Home until they are discarded', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const phone = await openAs(lena, '/match/new', { viewport: { width: 320, height: 568 } });
  const params = await startMatch(phone);
  await expect.poll(() => logOf(lena, params)).toBe('');
  await phone.context().setOffline(true);
  await tap(phone, 'AA');
  await expectTag(phone, '2 taps waiting');
  await screenshot(phone, 'sync-narrow');
  await lena.api('DELETE /matches/:id', { params });
  await phone.context().setOffline(false);

  await phone.goto('/');
  await press(phone, 'Review');
  await expect(phone.getByText('The match was deleted.')).toBeVisible();
  await screenshot(phone, 'sync-parked');
  await expectAccessible(phone);
  await press(phone, 'Discard');
  await press(phone, 'Discard for good');
  await expect(phone.getByRole('button', { name: 'Review' })).toBeHidden();
});

test('a viewer whose socket is cut keeps up by polling, and sees when the score is from', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const phone = await openAs(lena, '/match/new');
  const params = await startMatch(phone);
  await expect.poll(() => logOf(lena, params)).toBe('');
  const { token } = await lena.api('POST /matches/:id/share', { params });

  const viewer = await openAs(null, 'about:blank');
  await viewer.route('**/socket.io/**', (route) => route.abort());
  await viewer.addInitScript(() => {
    const wire = { cut: false, refused: 0, sockets: [] as WebSocket[] };
    class Cuttable extends WebSocket {
      constructor(url: string) {
        super(url);
        wire.sockets.push(this);
        if (!wire.cut) return;
        wire.refused++;
        this.close();
      }
    }
    Object.assign(window, { wire, WebSocket: Cuttable });
  });
  await viewer.goto(`/live/${token}`);
  await expect.poll(() => viewer.evaluate('wire.sockets.map((socket) => socket.readyState)')).toEqual([1]);
  await tap(phone, 'A');
  await expect(viewer.getByTestId('scoreboard')).toHaveAccessibleName(/15–0$/);

  await viewer.evaluate('wire.cut = true; wire.sockets.forEach((socket) => socket.close())');
  await expect.poll(() => viewer.evaluate('wire.refused')).toBeGreaterThan(0);
  await expect(viewer.getByText(/Last updated/)).toBeVisible();
  await tap(phone, 'A');
  await expect(viewer.getByTestId('scoreboard')).toHaveAccessibleName(/30–0$/);
});
