import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { apiClient, expect, expectAccessible, screenshot, startServer, test, type TestServer } from './support';

const screens = readdirSync(join(import.meta.dirname, '../mobile/src/app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(app\)\/|\/?index\.tsx|\.tsx/g, '')}`)
  .sort();

const SIZES = { phone: { width: 390, height: 844 }, small: { width: 320, height: 640 }, desktop: { width: 1280, height: 800 } };

let demo: TestServer;
test.beforeAll(async () => (demo = await startServer({ command: 'demo' })));
test.afterAll(() => demo.close());

async function samplePlayers() {
  const { items } = await apiClient(demo)('GET /demo/players');
  const signedIn = await Promise.all(items.slice(0, 2).map(({ id }) => apiClient(demo)('POST /demo/sign-in', { body: { userId: id } })));
  return signedIn.map((player) => ({ ...player, api: apiClient(demo, player.token) }));
}

/** What fills the parameter of each screen that has one, by the start of its path. */
async function subjects([lena, max]: Awaited<ReturnType<typeof samplePlayers>>): Promise<[string, string][]> {
  const first = async (list: Promise<{ items: { id: string }[] }>) => (await list).items[0].id;
  const names = ['Maximiliane Winterberg', 'Ana', 'Tom'];
  const start = ({ api, user }: typeof lena) =>
    api('PUT /matches/:id', {
      params: { id: randomUUID() },
      body: {
        format: 'standard',
        players: [{ slot: 1, userId: user.id }, ...names.map((guestName, index) => ({ slot: index + 2, guestName }))],
      },
    });
  const [mine, theirs] = [await start(lena), await start(max)];
  const session = await lena.api('GET /sessions/:id', { params: { id: await first(lena.api('GET /sessions')) } });
  const { items: played } = await lena.api('GET /matches');
  return [
    ['/match/[id]/score', mine.id],
    ['/match/[id]/camera', mine.id],
    ['/match/[id]/watch', theirs.id],
    ['/match', played.find(({ state, ownerId }) => state === 'finished' && ownerId === lena.user.id)!.id],
    ['/live', (await lena.api('POST /matches/:id/share', { params: mine })).token],
    ['/seat', (await max.api('PUT /matches/:id/seats/:slot/link', { params: { id: theirs.id, slot: '2' } })).code],
    ['/add', (await max.api('GET /me/friend-code')).code],
    ['/player', max.user.id],
    ['/messages', max.user.id],
    ['/venue', 'sample-1'],
    ['/session', session.id],
    ['/join', session.url.split('/').at(-1)!],
    ['/rackets', await first(lena.api('GET /rackets'))],
    ['/tournament', await first(lena.api('GET /tournaments'))],
  ];
}

async function inspect(page: Page, path: string, name: string) {
  await page.goto(path);
  await expect(page.getByRole('main').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expectAccessible(page);
  for (const [size, viewport] of Object.entries(SIZES).reverse()) {
    await page.setViewportSize(viewport);
    await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
    await screenshot(page, `${name}-${size}`);
  }
}

/** Goes on after a screen that fails, so that one run names them all. */
async function walk(page: Page, state: string, fill: [string, string][] = []) {
  const faults: string[] = [];
  for (const screen of screens) {
    const subject = fill.find(([start]) => screen.startsWith(start))?.[1] ?? randomUUID();
    await inspect(page, screen.replace(/\[\w+]/, subject), `${state}${screen.replace(/\W+/g, '-')}`).catch((error) =>
      faults.push(`${screen}: ${error.message}`),
    );
  }
  expect(faults).toEqual([]);
}

test('every screen of the demo is accessible and fits each width', async ({ openAs }) => {
  test.setTimeout(600_000);
  const players = await samplePlayers();
  await walk(await openAs(players[0], '/', { baseURL: demo.url }), 'full', await subjects(players));
});

test('so is every screen of a new player, and of a link that leads nowhere', async ({ openAs, signUp }) => {
  test.setTimeout(600_000);
  await walk(await openAs(await signUp('Maximiliane Winterberg')), 'empty');
});
