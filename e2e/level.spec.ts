import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { befriend, expect, expectAccessible, screenshot, test, type Player } from './support';

async function club(signUp: (name: string) => Promise<Player>) {
  const players = [await signUp('Lena Berger'), await signUp('Max Koch'), await signUp('Ana Silva'), await signUp('Tom Wagner')] as const;
  await befriend(players[0], ...players.slice(1));
  return players;
}

const newMatchOf = (...players: Player[]) => `/match/new?players=${players.map(({ id }) => id)}`;

async function winOneSet(page: Page) {
  await page.getByRole('radio', { name: '1 set' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  for (let point = 0; point < 24; point++) await page.getByTestId('pad-A').click();
  await page.getByRole('button', { name: 'Finish match' }).click();
}

test('acceptance 05: four new players at 2.00, team A wins, and they show 2.15 and 1.85', async ({ signUp, openAs }) => {
  const players = await club(signUp);
  const page = await openAs(players[0], newMatchOf(...players));
  const loser = await openAs(players[2], '/level');
  await expect(loser.getByTestId('level')).toHaveText('2.00');
  await screenshot(loser, 'level-empty');
  await expect(page.getByText('Rated · win +0.15, loss −0.15')).toBeVisible();
  await winOneSet(page);

  const change = page.getByTestId('level-change');
  await expect(change).toContainText('2.00 → 2.15');
  await expect(change).toContainText('You had a 50% chance');
  await expect(change).toContainText('Settling, match 1 of 10');
  await screenshot(page, 'level-summary');
  await expect(loser.getByTestId('level')).toHaveText('1.85');
  await screenshot(loser, 'level-first');
  await page.goto('/');
  await page.getByTestId('level-card').click();
  await expect(page.getByTestId('rank')).toHaveText([/You.*2\.15$/, /Max.*2\.15$/, /Ana.*1\.85$/, /Tom.*1\.85$/]);
});

test('acceptance 06: a match with a guest is not rated and changes no level', async ({ signUp, openAs }) => {
  const [lena, max, ana] = await club(signUp);
  const page = await openAs(lena, newMatchOf(lena, max, ana));
  await expect(page.getByText('Not rated')).toBeVisible();
  await winOneSet(page);

  await expect(page.getByTestId('level-change')).toContainText('A match with a guest leaves levels as they are');
  await expect.poll(async () => (await lena.api('GET /matches')).items).toMatchObject([{ state: 'finished', rated: false }]);
  for (const player of [lena, max, ana]) expect(await player.api('GET /me')).toMatchObject({ level: 2, levelMatches: 0 });
});

test('the chart shows a touched match and friends’ curves, and New match evens the teams', async ({ signUp, openAs }) => {
  const [lena, max, ana, tom] = await club(signUp);
  for (const [index, result] of [...'WWLWWWLWLWWLWW'].entries()) {
    const seated = index % 4 === 2 ? [lena, tom, max, ana] : [lena, max, ana, tom];
    await lena.api('PUT /matches/:id/result', {
      params: { id: randomUUID() },
      body: {
        format: 'standard',
        setsToWin: 1,
        players: seated.map(({ id }, seat) => ({ slot: (seat + 1) as 1, userId: id })),
        sets: [{ score: result === 'W' ? [6, index ? 4 : 1] : [3, 6] }],
        endedAt: new Date(Date.now() - (14 - index) * 7 * 86_400_000).toISOString(),
      },
    });
  }
  const page = await openAs(lena, `/level?compare=${ana.id}`);
  await page.getByRole('img', { name: /Your level over time/ }).click({ position: { x: 40, y: 100 } });
  await expect(page.getByTestId('level-point')).toContainText('2.15 (+0.15)6–1 · vs Ana, Tom');
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('dialog').getByText('Max Koch').click();
  await expect(page.getByRole('button', { name: /Stop comparing/ })).toHaveText(['Ana ×', 'Max ×']);
  await expect(page.locator('polyline[stroke-dasharray]')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Max Koch.*Best partner/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'level');

  await page.setViewportSize({ width: 320, height: 1400 });
  await page.getByRole('tab', { name: '1 month' }).click();
  await page.getByRole('tab', { name: 'By 30-day change' }).click();
  await expect(page.getByTestId('rank').first()).toHaveText(/\+0\.\d\d$/);
  await screenshot(page, 'level-narrow');
  await page.getByTestId('level-point').getByRole('link').click();
  await expect(page.getByTestId('level-change')).toContainText('up to 0.10');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(newMatchOf(lena, max, ana, tom));
  await page.getByRole('button', { name: 'Even the teams' }).scrollIntoViewIfNeeded();
  await screenshot(page, 'level-stakes');
  await page.getByRole('button', { name: 'Even the teams' }).click();
  await expect(page.getByText('These are the fairest teams.')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('level-card').locator('polyline')).toBeVisible();
  await screenshot(page, 'level-home');
});
