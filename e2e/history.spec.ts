import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { befriend, expect, expectAccessible, screenshot, test, type Player } from './support';

type Seat = Player | string;

const seatsOf = (seats: Seat[]) =>
  seats.map((seat, index) => ({ slot: (index + 1) as 1, ...(typeof seat === 'string' ? { guestName: seat } : { userId: seat.id }) }));

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

function typeIn(owner: Player, seats: Seat[], score: [number, number], more = {}) {
  const body = { format: 'standard' as const, setsToWin: 1 as const, players: seatsOf(seats), sets: [{ score }], ...more };
  return owner.api('PUT /matches/:id/result', { params: { id: randomUUID() }, body });
}

async function foursome(signUp: (name: string) => Promise<Player>) {
  const four = [await signUp('Lena'), await signUp('Max'), await signUp('Ana'), await signUp('Tom')] as const;
  await befriend(four[0], ...four.slice(1));
  return [...four] as [Player, Player, Player, Player];
}

test('acceptance 10 a deleted match leaves the history, and the level chart is recomputed', async ({ signUp, openAs }) => {
  const four = await foursome(signUp);
  await typeIn(four[0], four, [6, 2], { endedAt: daysAgo(2) });
  await typeIn(four[0], four, [3, 6], { endedAt: daysAgo(1) });
  const page = await openAs(four[0]);
  await page.getByTestId('level-card').click();
  await expect(page.getByTestId('level')).toHaveText('1.97');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'History' }).first().click();
  const cards = page.getByRole('button').and(page.getByTestId('match-card'));
  await cards.filter({ hasText: '6–2' }).click();
  await page.getByRole('button', { name: 'Delete match' }).click();
  await expect(page.getByRole('dialog')).toContainText('Levels will be recomputed');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(cards).toHaveText([/3–6.*Lost.*−0\.15/]);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('level-card').click();
  await expect(page.getByTestId('level')).toHaveText('1.85');
  await expect(page.getByLabel(/2\.00.*1\.85/).first()).toBeVisible();
});

test('a match that ends offline has its Summary, note, MVP and row in History', async ({ signUp, openAs }) => {
  const four = await foursome(signUp);
  const [lena, max] = four;
  const params = { id: randomUUID() };
  // 5–4 to team A.
  const points = [...`AAABBBA${'BBBBAAAA'.repeat(3)}BBAAAABBBB`];
  await lena.api('PUT /matches/:id', { params, body: { format: 'standard', deuceRule: 'golden', setsToWin: 1, players: seatsOf(four) } });
  const events = points.map((team, index) => ({
    seq: index + 1,
    deviceId: 'watch',
    team: team as 'A',
    createdAt: daysAgo((46 - index) / 2000),
  }));
  await lena.api('POST /matches/:id/events', { params, body: events });

  const page = await openAs(lena, '/history');
  await page.getByTestId('match-card').click();
  await expect(page.getByTestId('pad-A')).toBeEnabled();
  // The scripts still load, as they would from the service worker.
  await page.route('**/api/**', (route) => route.abort());
  for (const team of 'AAAA') await page.getByTestId(`pad-${team}`).click();
  await page.getByRole('button', { name: 'Finish match' }).click();

  await expect(page.getByRole('heading', { name: 'You won!' })).toBeVisible();
  await expect(page.getByTestId('final-score')).toHaveText('6–4');
  await expect(page.getByRole('img', { name: 'Points won: Lena · Max 24, Ana · Tom 21' })).toBeVisible();
  await expect(page.getByTestId('level-change')).toContainText(/pending/i);
  await page.getByRole('radio', { name: 'Max' }).click();
  await page.getByLabel('Journal note').fill('Lobs worked');
  await expectAccessible(page);
  await screenshot(page, 'summary-offline');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /6–4.*Not sent yet/ })).toBeVisible();

  await page.unroute('**/api/**');
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /6–4.*\+0\.15/ })).toBeVisible();
  await expect.poll(() => lena.api('GET /matches/:id', { params })).toMatchObject({ note: 'Lobs worked', mvpSlot: 2 });
  expect((await max.api('GET /notifications')).items.map(({ type }) => type)).toContain('mvp');
});

test('a result is typed in, refused with the reason, edited, found and exported', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const page = await openAs(lena, '/history');
  await expect(page.getByText('No matches yet — start your first')).toBeVisible();
  await screenshot(page, 'history-empty');
  await page.getByRole('button', { name: 'Type in a result' }).click();
  const typeSet = async (set: number, score: string) => {
    for (const side of [0, 1])
      await page
        .getByRole('textbox', { name: `Set ${set},` })
        .nth(side)
        .fill(score[side]!);
  };
  await typeSet(1, '65');
  await typeSet(2, '36');
  await page.getByRole('textbox', { name: 'Journal note' }).fill('Windy evening');
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByText('6–5 doesn’t end a set')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expectAccessible(page);
  await screenshot(page, 'typed-refused');
  await typeSet(1, '64');
  await typeSet(3, '75');
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByTestId('final-score')).toHaveText('6–4 3–6 7–5');

  await page.getByRole('button', { name: 'Edit match' }).click();
  await typeSet(3, '57');
  await screenshot(page, 'edit');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('heading', { name: 'You lost' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await typeIn(lena, [lena, 'Kim', 'Jo', 'Al'], [6, 1], { endedAt: daysAgo(40) });
  const cards = page.getByTestId('match-card');
  await expect(cards).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('windy');
  await expect(cards).toHaveText([/5–7/]);
  await page.getByRole('button', { name: 'Player', exact: true }).click();
  await screenshot(page, 'history-player');
  await page.getByRole('radio', { name: 'Kim' }).click();
  await expect(page.getByText('No match fits')).toBeVisible();
  await page.getByRole('searchbox').fill('');
  await expect(cards).toHaveText([/6–1/]);
  await expect(page.getByTestId('history-totals')).toContainText('100%');

  await page.getByRole('button', { name: 'Export my matches' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: /CSV/ }).click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffdate,.*\r\n.*lost,6–4 3–6 5–7.*Windy evening.*\r\n.*won,6–1/);
});

test('“I didn’t play this” takes a player out, and the others see who said so', async ({ signUp, openAs }) => {
  const four = await foursome(signUp);
  const { id } = await typeIn(four[0], four, [6, 0]);
  const owner = await openAs(four[0], `/match/${id}`);
  await expect(owner.getByTestId('level-change')).toContainText('2.15');
  const ana = await openAs(four[2], `/match/${id}`);
  await ana.getByRole('button', { name: /I didn’t play this/ }).click();
  await ana.getByRole('button', { name: 'Take me out' }).click();
  await expect(ana.getByText('No matches yet — start your first')).toBeVisible();
  await expect(owner.getByText('Ana said “I didn’t play this”')).toBeVisible();
  await screenshot(owner, 'summary-disputed');
});
