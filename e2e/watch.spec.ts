import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test, type Player } from './support';
import { pairWatch } from './support/watch';

/** A 45 mm Apple Watch, in points. */
const viewport = { width: 198, height: 242 };
const TWO_SECONDS = { timeout: 2000 };

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function tap(page: Page, teams: string) {
  for (const team of teams) await page.getByTestId(`pad-${team}`).click();
}

const expectPoints = (page: Page, points: string[], options = {}) => expect(page.getByTestId(/^points-[AB]$/)).toHaveText(points, options);

async function startMatch(player: Player) {
  const guests = (['Max', 'Ana', 'Tom'] as const).map((guestName, index) => ({ slot: (index + 2) as 2, guestName }));
  const players = [{ slot: 1 as const, userId: player.id }, ...guests];
  const body = { format: 'standard', deuceRule: 'golden', setsToWin: 1, players } as const;
  return (await player.api('PUT /matches/:id', { params: { id: randomUUID() }, body })).id;
}

test('acceptance 03: an undo at 30–15 shows 15–15 on the phone and the watch within 2 s', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const watch = await openAs(null, '/watch', { viewport });
  const code = await watch.getByTestId('pairing-code').innerText();
  await screenshot(watch, 'watch-code');
  await expectAccessible(watch);

  const phone = await openAs(lena, '/settings/pair-watch');
  await phone.getByLabel('Code on the watch').fill('1234');
  await press(phone, 'Pair');
  await expect(phone.getByText('Enter all 8 digits.')).toBeVisible();
  await screenshot(phone, 'pair-watch');
  await expectAccessible(phone);
  await phone.getByLabel('Code on the watch').fill(code);
  await press(phone, 'Pair');
  await expect(phone.getByText('Browser watch is paired')).toBeVisible();
  await screenshot(phone, 'pair-watch-done');

  await phone.goto(`/match/${await startMatch(lena)}/score`);
  await expect(watch.getByRole('button', { name: /^Join/ })).toBeVisible();
  await screenshot(watch, 'watch-start');
  await expectAccessible(watch);
  await press(watch, /^Join/);
  await tap(phone, 'ABA');
  await expectPoints(watch, ['30', '15']);
  await screenshot(watch, 'watch-pads');
  await expectAccessible(watch);

  await press(phone, 'Undo');
  await Promise.all([phone, watch].map((page) => expectPoints(page, ['15', '15'], TWO_SECONDS)));

  await tap(watch, 'A');
  await expectPoints(phone, ['30', '15']);
  await press(watch, 'Undo');
  await Promise.all([phone, watch].map((page) => expectPoints(page, ['15', '15'], TWO_SECONDS)));
});

test('a watch starts and ends a match with no signal, and pairs again once it is removed', async ({ server, signUp, openAs }) => {
  const lena = await signUp('Lena');
  const { storageState } = await pairWatch(server, lena);
  const watch = await openAs(null, '/watch', { storageState });
  await expect(watch.getByRole('button', { name: /^Start/ })).toBeVisible();

  await watch.context().setOffline(true);
  await press(watch, /^Start/);
  await tap(watch, 'AAAAB');
  await expect(watch.getByText('5 taps waiting')).toBeVisible();
  await screenshot(watch, 'watch-offline');
  const params = { id: new URL(watch.url()).searchParams.get('match')! };
  await press(watch, 'End');
  await screenshot(watch, 'watch-end');
  await press(watch, 'End match');
  await expect(watch.getByText('Not sent yet')).toBeVisible();

  await watch.context().setOffline(false);
  await expect(watch.getByText('Synced')).toBeVisible();
  await screenshot(watch, 'watch-result');
  expect(await lena.api('GET /matches/:id', { params })).toMatchObject({ state: 'abandoned', seq: 5, score: { games: [1, 0] } });

  const device = (await lena.api('GET /me/devices')).items.find(({ kind }) => kind === 'watch')!;
  await lena.api('DELETE /me/devices/:id', { params: { id: device.id } });
  await expect(watch.getByTestId('pairing-code')).toBeVisible();
});

test('taps of a watch that disagree are settled on the phone', async ({ server, signUp, openAs }) => {
  const lena = await signUp('Lena');
  const id = await startMatch(lena);
  const { storageState } = await pairWatch(server, lena);
  const watch = await openAs(null, `/watch?match=${id}`, { storageState, viewport });
  const phone = await openAs(lena, `/match/${id}/score`);
  await expectPoints(watch, ['0', '0']);

  await watch.context().setOffline(true);
  await tap(watch, 'BBB');
  await tap(phone, 'AA');
  await expect.poll(async () => (await lena.api('GET /matches/:id', { params: { id } })).seq).toBe(2);
  await watch.context().setOffline(false);
  await expect(watch.getByText('Check the score on your phone')).toBeVisible();
  await screenshot(watch, 'watch-set-aside');
  await press(watch, 'OK');
  await expectPoints(watch, ['30', '0']);

  await press(phone, /Use the watch’s/);
  for (const page of [phone, watch]) await expectPoints(page, ['0', '40']);
});
