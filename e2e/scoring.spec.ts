import type { Page } from '@playwright/test';
import { befriend, expect, expectAccessible, screenshot, test } from './support';
import { expectGames, expectPoints, runningMatch, tapPoints } from './support/court';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function seatGuest(page: Page, slot: number, name: string) {
  await button(page, `Add player ${slot}`).click();
  await page.getByLabel('Friend or guest name').fill(name);
  await page.getByRole('button', { name: `Add “${name}” as a guest` }).click();
}

test('acceptance 01 Golden Point: at 40–40 the next point wins the game', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena Berger');
  const page = await openAs(lena);
  await button(page, 'Start match').waitFor();
  await screenshot(page, 'home-start');
  await button(page, 'Start match').click();
  await radio(page, 'Golden Point').click();
  await screenshot(page, 'new-match-empty');
  for (const [index, name] of ['Max Keller', 'Ana Silva', 'Tom Wagner'].entries()) await seatGuest(page, index + 2, name);
  await expectAccessible(page);
  await screenshot(page, 'new-match');
  await button(page, 'Start').click();

  await tapPoints(page, 'AAABBB');
  await expectPoints(page, '40', '40');
  await expect(page.getByTestId('moment')).toContainText('Golden Point');
  await expectAccessible(page);
  await button(page, 'Point for Lena and Max').click();
  await expectGames(page, 1, 0);
  await expectPoints(page, '0', '0');
  await expect(page.getByTestId('moment')).toHaveText(/Change ends$/);
  await expect.poll(async () => (await lena.api('GET /me/live-matches')).items[0]?.score.games).toEqual([1, 0]);

  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Score: Lena and Max – Ana and Tom, 1–0 · 0–0' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-resume');
  await button(page, 'Resume').click();
  await expect(button(page, 'Ana serves. Change the server')).toBeVisible();
});

test('acceptance 02 Star Point: at the third deuce the next point decides the game', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp('Lena'), '/match/new');
  await radio(page, 'Star Point').click();
  await button(page, 'Start').click();
  const moment = page.getByTestId('moment');

  await tapPoints(page, 'AAABBB');
  await expect(moment).toHaveText('Deuce 1');
  await tapPoints(page, 'A');
  await expectPoints(page, 'AD', '40');
  await tapPoints(page, 'B');
  await expect(moment).toHaveText('Deuce 2');
  await tapPoints(page, 'AB');
  await expect(moment).toContainText('Star Point');
  await expectGames(page, 0, 0);
  await tapPoints(page, 'B');
  await expectGames(page, 0, 1);
  await button(page, 'Undo').click();
  await expect(moment).toContainText('Star Point');
});

test('a match is set up from a link, ended early, and replayed in two taps', async ({ signUp, openAs }) => {
  const [lena, max] = [await signUp('Lena'), await signUp('Maximiliane Oberhube')];
  await befriend(lena, max);
  await lena.api('PATCH /me', { body: { defaultFormat: 'fast4' } });
  const page = await openAs(lena, `/match/new?players=${max.id}`, { viewport: { width: 320, height: 568 } });
  await expect(page.getByRole('tab', { name: 'Fast4' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('checkbox', { name: 'Match tiebreak' }).click();
  await page.getByTestId('seat-2').click();
  await page.getByRole('button', { name: 'Swap with Player 3' }).click();
  await page.getByRole('button', { name: 'First serve' }).click();
  await page.getByRole('radio', { name: 'Maximiliane' }).click();
  await screenshot(page, 'new-match-320');
  await button(page, 'Start').click();
  await expect(button(page, 'Maximiliane serves. Change the server')).toBeVisible();
  await tapPoints(page, 'AB');
  await screenshot(page, 'scorer-320');
  await button(page, 'End').click();
  await button(page, 'End match').click();
  await expect(page).toHaveURL(/\/match\/[\w-]+\?ended=1$/);
  await expect.poll(async () => (await lena.api('GET /me/live-matches')).items).toEqual([]);

  await page.goto('/');
  await button(page, 'Start match').click();
  await button(page, 'Start').click();
  await expect
    .poll(async () => (await lena.api('GET /me/live-matches')).items[0])
    .toMatchObject({
      format: 'fast4',
      deuceRule: 'golden',
      finalSet: 'matchTiebreak10',
      score: { servingSlot: 3, pointsPlayed: 0 },
      players: [{ userId: lena.id }, { name: 'Player 2' }, { userId: max.id }, { name: 'Player 4' }],
    });
});

test('the winning point can be undone until the match is finished, and prompts never move the pads', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const match = await runningMatch(lena);
  const games = (winners: string) => [...winners].map((team) => team.repeat(4)).join('');
  await match.play(games('ABABABABAA' + 'BABABABBB' + 'ABABABABA') + 'AAABB');
  const page = await openAs(lena, `/match/${match.id}/score`);
  await button(page, /serves\. Change the server$/).click();
  await page.getByRole('radio', { name: 'Max Keller' }).click();
  const pad = await page.getByTestId('pad-A').boundingBox();
  await tapPoints(page, 'B');
  await expect(page.getByTestId('moment')).toContainText('Golden Point · match point');
  await expect(button(page, 'Max serves. Change the server')).toBeVisible();
  await screenshot(page, 'scorer');

  await tapPoints(page, 'A');
  await expect(page.getByTestId('moment')).toContainText('Lena and Max win');
  await expect(page.getByTestId('pad-B')).toBeDisabled();
  await expect.poll(() => page.getByTestId('pad-A').boundingBox()).toEqual(pad);
  await screenshot(page, 'scorer-decided');
  await button(page, 'Undo').click();
  await tapPoints(page, 'A');
  await button(page, 'Finish match').click();
  await expect.poll(() => lena.api('GET /matches/:id', { params: match.params })).toMatchObject({ state: 'finished', winnerTeam: 'A' });
});

test('Americano changes partners and keeps the standings', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const match = await runningMatch(lena, { format: 'americano', pointsPerRound: 16 });
  await match.play('A'.repeat(10) + 'B'.repeat(5));
  const page = await openAs(lena, `/match/${match.id}/score`);
  await expect(page.getByTestId('moment')).toHaveText('Round 1 of 3 · 1 to play');
  await tapPoints(page, 'B');
  await expect(page.getByTestId('moment')).toContainText('Round 2 of 3 · change partners');
  await button(page, 'Point for Lena and Ana').click();
  await expect(page.getByRole('listitem').first()).toHaveAccessibleName('Place 1: Lena, 11 points');
  await expectAccessible(page);
  await screenshot(page, 'scorer-americano');
});

test('hands-free: a clicker scores, the score is called, and the phone lies on its side', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const match = await runningMatch(lena);
  const page = await openAs(lena, `/match/${match.id}/score`);
  const spoken: string[] = [];
  await page.exposeFunction('hear', (text: string) => spoken.push(text));
  await page.evaluate('void (speechSynthesis.speak = (utterance) => hear(utterance.text))');

  await button(page, 'Hands-free').click();
  await page.getByRole('switch', { name: 'Call the score aloud' }).click();
  await expect.poll(() => spoken).toEqual(['Lena serves']);
  await page.keyboard.press('PageUp');
  await screenshot(page, 'hands-free');
  await button(page, 'Close').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await page.keyboard.press('PageDown');
  await expect.poll(() => spoken.at(-1)).toBe('love, 15');
  // Held down, a key repeats.
  await page.keyboard.down('ArrowLeft');
  await page.keyboard.down('ArrowLeft');
  await page.keyboard.up('ArrowLeft');
  await expect(page.getByTestId('call')).toHaveText('15 all');
  await expectAccessible(page);
  await screenshot(page, 'scorer-sideways');
  await page.keyboard.press('Backspace');
  await expectPoints(page, '0', '15');
});
