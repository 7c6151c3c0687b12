import type { Page } from '@playwright/test';
import { befriend, expect, expectAccessible, screenshot, test } from './support';

const MINUTE = 60_000;
const ahead = (minutes: number) => new Date(Date.now() + minutes * MINUTE).toISOString();
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function look(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
}

test('acceptance 08 an invitee who said yes is reminded 30 minutes before the start', async ({ signUp, openAs }) => {
  const [lena, max] = [await signUp('Lena Berger'), await signUp('Max König')];
  await befriend(lena, max);
  const { id } = await lena.api('POST /sessions', {
    body: { title: 'Doubles', startAt: ahead(60), durationMin: 90, inviteeIds: [max.id] },
  });
  const page = await openAs(max, 'about:blank');
  await page.clock.install();
  await page.goto(`/session/${id}`);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect(page.getByText('2 going')).toBeVisible();

  const reminder = page.getByText(/Doubles starts at/);
  await page.clock.fastForward(28 * MINUTE);
  await expect(reminder).toBeHidden();
  await page.clock.fastForward(2 * MINUTE);
  await expect(reminder.first()).toBeVisible();
});

test('a session is planned, joined by link, edited and cancelled', async ({ signUp, openAs }) => {
  const [lena, ana] = [await signUp('Lena Berger'), await signUp('Ana Ruiz')];
  await befriend(lena, ana);
  const hers = await openAs(lena, '/play');
  await button(hers, 'Plan a session').click();
  await button(hers, 'Create session').click();
  await expect(hers.getByText('Enter a title')).toBeVisible();
  await look(hers, 'session-new');
  await hers.getByRole('textbox', { name: 'Title' }).fill('Doubles');
  await button(hers, 'Create session').click();
  await expect(hers.getByText('1 going')).toBeVisible();

  const guest = await openAs(ana, new URL((await lena.api('GET /sessions')).items[0].url).pathname);
  await guest.getByRole('radio', { name: 'Yes' }).click();
  await expect(hers.getByText('2 going')).toBeVisible();
  await look(hers, 'session');
  await button(hers, 'Edit session').click();
  await hers.getByRole('textbox', { name: 'Title' }).fill('Late doubles');
  await button(hers, 'Save').click();
  await expect(guest.getByText('Late doubles')).toBeVisible();
  await button(guest, 'Start match').click();
  await expect(guest.getByRole('button', { name: /Lena/ }).first()).toBeVisible();
  await button(hers, 'Cancel session').click();
  await hers.getByRole('dialog').getByRole('button', { name: 'Cancel session' }).click();
  await expect(hers.getByText('This session was cancelled.')).toBeVisible();
});

test('a posted request shows a fitting player, and accepting opens a conversation', async ({ signUp, openAs }) => {
  const [lena, max] = [await signUp('Lena Berger'), await signUp('Max König')];
  const place = { lat: 47.07, lng: 15.44, name: 'Graz' };
  await max.api('POST /matchmaking', { body: { from: ahead(0), to: ahead(600), place, radiusKm: 10, levelMin: 1, levelMax: 3 } });
  const page = await openAs(lena, '/play?tab=players', {
    permissions: ['geolocation'],
    geolocation: { latitude: place.lat, longitude: place.lng },
  });
  await button(page, 'New request').click();
  await button(page, 'Post request').click();
  await expect(page.getByText('Choose a city, your location or a venue.')).toBeVisible();
  await look(page, 'matchmaking-new');
  await page.getByRole('button', { name: /^Near/ }).click();
  await page.getByRole('button', { name: /Use my location/ }).click();
  await button(page, 'Post request').click();
  await expect(button(page, 'Accept Max König')).toBeVisible();
  await look(page, 'matchmaking');
  await button(page, 'Accept Max König').click();
  await expect(page).toHaveURL(/\/messages\//);
});
