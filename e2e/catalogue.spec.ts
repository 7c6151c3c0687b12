import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startLoopbackSource } from '../server/src/importing/loopback';
import { detailPage, federationSite, pagePath } from '../server/test/federation';
import { befriend, expect, expectAccessible, screenshot, signUp as signUpOn, startServer, test } from './support';

test('acceptance 11 Tournaments are hidden for DE and listed for AT', async ({ openAs }) => {
  test.setTimeout(120_000);
  const source = await startLoopbackSource();
  const closed = { 'Registrierung Ende': '01.06.2020, 12:00 Uhr', Wettbewerb: 'Herren' };
  source.answer(federationSite([detailPage('Test Sunday Breakfast Cup'), detailPage('Test Masters', closed), detailPage('Test Open')]));
  const server = await startServer({ env: { FEDERATION_URL: source.url, FEDERATION_PAUSE_SECONDS: '0' } });
  try {
    const lena = await signUpOn(server, 'Lena', { country: 'DE' });
    await befriend(lena, await signUpOn(server, 'Max'));
    const page = await openAs(lena, '/', { baseURL: server.url });
    const button = (name: string | RegExp) => page.getByRole('button', { name });
    const tab = page.getByRole('tab', { name: 'Tournaments' });
    await expect(button(/^Rackets/)).toBeVisible();
    await expect(button(/^Tournaments/)).toBeHidden();
    await page.goto('/play?tab=tournaments');
    await expect(page.getByRole('tab', { name: 'Sessions' })).toBeVisible();
    await expect(tab).toBeHidden();

    await lena.api('PATCH /me', { body: { country: 'AT' } });
    await page.reload();
    await tab.click();
    await expect(button('Open the federation’s site')).toBeVisible();
    await screenshot(page, 'tournaments-empty');

    expect(await server.run('import', 'tournaments')).toContain('Read 3 tournaments.');
    await page.goto('/');
    await button(/^Rackets/).scrollIntoViewIfNeeded();
    await screenshot(page, 'home-cards');
    await button(/^Tournaments/).click();
    await expect(button(/Testhalle Wien/)).toHaveCount(3);
    await expect(button(/Test Masters/)).toContainText('Closed');
    await screenshot(page, 'tournaments');
    await expectAccessible(page);

    await button(/Sunday Breakfast/).click();
    await button('Register').click();
    await button(/^Partner/).click();
    await button(/Max/).click();
    await screenshot(page, 'tournament-register');
    const opened = page.context().waitForEvent('page');
    await button('Continue').click();
    await expect(await opened).toHaveURL(source.url + pagePath(1));
    await page.bringToFront();
    await expect(page.getByText('Complete your entry on the federation’s site')).toBeVisible();
    await expect(button(/^Partner/)).toContainText('Max');
    await screenshot(page, 'tournament');
    await expectAccessible(page);

    const answers = join(server.dataDir, 'answers.csv');
    await writeFile(answers, `tournament,player,state\nTest Sunday Breakfast Cup,${lena.user.username},confirmed`);
    await server.run('import', 'entries', answers);
    await expect(page.getByText('The federation has confirmed your entry.')).toBeVisible();
  } finally {
    await server.close();
    source.close();
  }
});

test('a player compares rackets, takes the quiz and plays with the one they keep', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const page = await openAs(lena, '/rackets', { viewport: { width: 320, height: 720 } });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await page.getByLabel('Search brand or model').fill('nox genius');
  for (const model of ['12K', '18K', 'Attack 18K']) await page.getByLabel(`Compare Nox AT10 Genius ${model}`).click();
  await screenshot(page, 'rackets');
  await expectAccessible(page);
  await button('Compare 3').click();
  await expect(page.getByText('/10 (estimate)')).toHaveCount(3);
  await screenshot(page, 'rackets-compare');
  await expectAccessible(page);

  await page.goto('/rackets');
  await page.getByRole('tab', { name: 'Quiz' }).click();
  for (const name of ['Beginner', 'Control', 'Light', 'Yes']) await page.getByRole('radio', { name }).click();
  await expect(page.getByText('easy on the arm')).toHaveCount(3);
  await page.getByText('easy on the arm').first().scrollIntoViewIfNeeded();
  await screenshot(page, 'rackets-quiz');
  await button(/Round/).first().click();
  await button('Add to my rackets').click();
  await expect(page.getByText('Default', { exact: true })).toBeVisible();
  await screenshot(page, 'racket');
  await expectAccessible(page);

  const [{ model }] = (await lena.api('GET /me/rackets')).items;
  await page.goto('/match/new');
  await expect(button(/^Racket/)).toContainText(model);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.waitForURL(/score$/);
  await page.goto(page.url().replace(/\/score$/, ''));
  await expect(button(/^Racket/)).toContainText(model);
  await button(/^Racket/).click();
  await page.getByLabel('Search brand or model').fill('bela pro');
  await page.getByRole('radio', { name: /Wilson Bela Pro/ }).click();
  await expect(button(/^Racket/)).toContainText('Wilson Bela Pro V3');
});
