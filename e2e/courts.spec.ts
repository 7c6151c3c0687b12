import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startLoopbackSource } from '../server/src/importing/loopback';
import { expect, expectAccessible, screenshot, test } from './support';

const IN_VIENNA = { permissions: ['geolocation'], geolocation: { latitude: 48.2085, longitude: 16.372 } };

test.beforeAll(async ({ server }) => {
  const source = await startLoopbackSource();
  const slot = (remainingUses: number | undefined, index: number) => ({
    id: index,
    modified: 1,
    state: 'updated',
    data: {
      facilityUse: 'https://example.org/courts/1',
      startDate: new Date(Date.now() + 3_600_000 + index),
      duration: 'PT1H',
      remainingUses,
    },
  });
  source.answer(({ path }) => ({ body: { next: `${source.url}/end`, items: path === '/end' ? [] : [1, 0, undefined].map(slot) } }));
  const file = join(server.dataDir, 'clubs.csv');
  const rows = [
    'Name;Lat;Lng;Address;CourtCount;Indoor;BookingUrl;FeedUrl',
    `Weißgerber Pádel;48,2105;16,3925;Teststraße 1, Wien;3;ja;https://example.org/book;${source.url}`,
    'Westpark Courts;48,197;16,305;Testweg 2, Wien;2;nein;;',
    'Thermen Padel;48,005;16,235;Testplatz 3, Baden;;;;',
  ];
  await writeFile(file, rows.join('\r\n'));
  await server.run('import', 'venues', file);
  source.close();
});

test('acceptance 09 Courts without location shows the city search', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp('Lena'), '/', { permissions: [] });
  await page.getByRole('button', { name: 'Courts' }).click();
  await expect(page.getByText('Location is off for this app. Search by city instead.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Graz/ })).toBeVisible();
  await screenshot(page, 'courts-denied');
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: 'Search by city or club' }).fill('Wien');
  await expect(page.getByRole('button', { name: /^Westpark Courts/ })).toBeVisible();
  await screenshot(page, 'courts-search');
  await page.getByRole('button', { name: /^Wien Vienna/ }).click();
  await expect(page.getByRole('button', { name: /^Weißgerber Pádel 1.5 km/ })).toBeVisible();
  await expect(page.getByText('Thermen Padel')).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: 'Within 10 km' }).click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await screenshot(page, 'courts-radius');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Thermen Padel')).toBeVisible();
});

test('a player finds a free court nearby and uses it for a match', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp('Max'), '/courts', IN_VIENNA);
  await page.getByRole('switch', { name: 'Favourite: Westpark Courts' }).click();
  await expect(page.getByRole('switch', { name: 'Favourite: Westpark Courts' })).toBeChecked();
  await screenshot(page, 'courts-list');
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('img', { name: 'Map of 2 clubs within 10 km' }).click({ position: { x: 60, y: 180 } });
  await expect(page.getByRole('button', { name: /^Westpark Courts/ })).toBeVisible();
  await screenshot(page, 'courts-map');

  await page.getByRole('checkbox', { name: 'Free court' }).click();
  await page.getByRole('button', { name: /^Weißgerber Pádel/ }).click();
  await expect(page.getByRole('listitem')).toHaveText([/Free$/, /Taken$/, /Unknown$/], { useInnerText: true });
  await expect(page.getByRole('link', { name: /Booking page/ })).toBeVisible();
  await expect(page.getByText('may be outdated')).toHaveCount(0);
  await expectAccessible(page);
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await page.reload();
  await expect(page.getByText('may be outdated')).toBeVisible();
  await screenshot(page, 'venue');

  await page.getByRole('button', { name: 'Use for match' }).click();
  await page.getByRole('button', { name: 'Venue Weißgerber Pádel' }).click();
  await expect(page.getByRole('button', { name: /^Westpark Courts/ })).toBeVisible();
  await screenshot(page, 'venue-picker');
  await page.getByRole('searchbox', { name: 'Search clubs' }).fill('thermen');
  await page.getByRole('button', { name: /^Thermen Padel/ }).click();
  await expect(page.getByRole('button', { name: 'Venue Thermen Padel' })).toBeVisible();
});

test('a player adds a missing club', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp('Ana'), '/courts', { viewport: { width: 320, height: 640 } });
  await page.getByRole('searchbox').fill('Hofgarten Padel');
  await expect(page.getByText('No club by that name')).toBeVisible();
  await screenshot(page, 'courts-none');
  await page.getByRole('button', { name: 'Add a club' }).last().click();
  await page.getByRole('button', { name: 'Add club' }).click();
  await expect(page.getByText('Use your location or choose a city.')).toBeVisible();
  await screenshot(page, 'venue-new');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Where/ }).click();
  await page.getByRole('searchbox', { name: 'Search by city', exact: true }).fill('muenchen');
  await page.getByRole('button', { name: /^Muenchen Munich/ }).click();
  await page.getByRole('button', { name: 'Add club' }).click();
  await expect(page.getByRole('heading', { name: 'Hofgarten Padel' })).toBeVisible();
  await expect(page.getByText('We have no court times from this club.')).toBeVisible();
  await screenshot(page, 'venue-bare');
});
