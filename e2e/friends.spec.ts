import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { befriend, expect, expectAccessible, screenshot, test, uniqueUsername, type Player } from './support';
import { openWithCamera } from './support/camera';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function look(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
}

async function startMatch(owner: Player, seats: (Player | string)[]) {
  const params = { id: randomUUID() };
  const players = seats.map((seat, index) => ({
    slot: (index + 1) as 1,
    ...(typeof seat === 'string' ? { guestName: seat } : { userId: seat.id }),
  }));
  await owner.api('PUT /matches/:id', { params, body: { format: 'standard', setsToWin: 1, players } });
  let seq = 0;
  const score = (points: string) =>
    owner.api('POST /matches/:id/events', {
      params,
      body: [...points].map((team) => ({ seq: ++seq, deviceId: 'test', team: team as 'A' })),
    });
  return { params, score };
}

test('acceptance 07 a scanned QR code sends a request, and accepting it makes two friends', async ({
  server,
  signUp,
  openAs,
  launchOptions,
}) => {
  const [lena, max] = [await signUp('Lena Berger'), await signUp('Max König')];
  const hers = await openAs(lena, '/friends');
  await button(hers, 'My QR code').click();
  const code = await hers.getByRole('img', { name: 'QR code of the link' }).screenshot();
  await look(hers, 'friends-code');

  const { browser, page: his } = await openWithCamera(code, max, `${server.url}/friends`, launchOptions);
  try {
    const sent: string[] = [];
    his.on('request', (request) => sent.push(`${request.method()} ${request.url()}`));
    await button(his, 'My QR code').click();
    await button(his, 'Scan a code').click();
    await expect(hers.getByText('Max König sent you a friend request')).toBeVisible();
    await expect(his.getByText('Your request is waiting for Lena.')).toBeVisible();
    expect((await lena.api('GET /notifications')).items).toMatchObject([{ type: 'friend_request', payload: { userId: max.id } }]);

    await screenshot(hers, 'friends-code-request');
    await button(hers, 'Accept Max König').click();
    await button(hers, 'Close').click();
    await expect(row(hers, `@${max.username}`)).toBeVisible();
    await expect(button(his, 'Message')).toBeVisible();
    await button(his, 'Back').click();
    await expect(row(his, `@${lena.username}`)).toBeVisible();

    expect(sent.filter((call) => call === `POST ${server.url}/api/friends/requests`)).toHaveLength(1);
    expect(sent.filter((call) => !call.includes(server.url))).toEqual([]);
  } finally {
    await browser.close();
  }
});

test('the scanner refuses a foreign code, and offers the search without a camera', async ({ server, signUp, openAs, launchOptions }) => {
  const [max, ana] = [await signUp('Max'), await signUp('Anaïs Quintero')];
  const { browser, page: scanning } = await openWithCamera(
    await QRCode.toBuffer('Club Wi-Fi', { width: 400 }),
    max,
    `${server.url}/scan`,
    launchOptions,
  );
  try {
    await expect(scanning.getByRole('alert')).toContainText('That code isn’t from this app');
    await look(scanning, 'scan-foreign');
  } finally {
    await browser.close();
  }

  const page = await openAs(max, '/scan', { viewport: { width: 320, height: 640 } });
  await expect(page.getByText(/No camera here|The camera is off/)).toBeVisible();
  await look(page, 'scan-no-camera');
  await button(page, 'Search by name').click();
  await page.getByRole('searchbox').fill('ANAIS quin');
  await button(page, 'Add Anaïs Quintero').click();
  await expect(button(page, 'Cancel your request to Anaïs Quintero')).toBeVisible();
  await look(page, 'friends-search');

  await ana.api('POST /friends/requests', { body: { username: max.username } });
  await page.getByRole('tab', { name: 'Friends' }).click();
  await row(page, /Anaïs Quintero/).click();
  await button(page, 'More').click();
  await button(page, 'Block').click();
  await page.getByRole('dialog', { name: 'Block Anaïs?' }).getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('No friends yet')).toBeVisible();
});

test('a guest signs up from a seat link, joins the running match and is offered its players', async ({ server, signUp, openAs }) => {
  const lena = await signUp('Lena Berger');
  const { params, score } = await startMatch(lena, [lena, 'Max', 'Ana', 'Tom']);
  await score('AA');
  const { url } = await lena.api('PUT /matches/:id/seats/:slot/link', { params: { ...params, slot: '4' } });

  const page = await openAs(null, url);
  const username = uniqueUsername('Tom');
  await page.getByLabel('E-mail').fill(`${username}@example.com`);
  const code = await server.codeFor(`${username}@example.com`, () => button(page, 'Send code').click());
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.keyboard.press('Enter');
  await page.getByLabel('Username').fill(username);
  await button(page, 'Let’s play').click();

  await expect(page.getByText('Lena Berger saved you a seat as Tom')).toBeVisible();
  await look(page, 'seat-offer');
  await button(page, 'Claim my seat').click();
  await button(page, 'Add Lena Berger').click();
  await look(page, 'seat-claimed');
  await button(page, 'Open match').click();
  await page.getByTestId('pad-B').click();
  await expect.poll(async () => (await lena.api('GET /matches/:id', { params })).score.points).toEqual(['30', '15']);
  expect((await lena.api('GET /friends/requests')).received).toBe(1);
});

test('friends on court show with the live score, and the inbox leads to its subjects', async ({ signUp, openAs }) => {
  const [lena, max, ana, tom] = [
    await signUp('Lena Berger'),
    await signUp('Max König'),
    await signUp('Ana Silva'),
    await signUp('Tom Weber'),
  ];
  await befriend(max, lena, ana, tom);
  await befriend(ana, lena);
  const past = await startMatch(max, [max, tom, lena, ana]);
  await past.score('B'.repeat(24));
  await max.api('POST /matches/:id/finish', { params: past.params, body: {} });

  const page = await openAs(lena);
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  const live = await startMatch(max, [tom, 'Paul', max, 'Mira']);
  await expect(row(page, /^Watch Tom and Paul vs Max and Mira/)).toBeVisible();
  await live.score('BBBBA');
  await expect(row(page, /^Watch .* 0–1 · 15–0$/)).toBeVisible();

  await tom.api('POST /friends/requests', { body: { userId: lena.id } });
  await screenshot(page, 'home-playing');
  await button(page, 'Friends, 1 request').click();
  await expect(row(page, /Max König.*Playing now · 1–0/)).toBeVisible();
  await look(page, 'friends');
  await row(page, /Ana Silva.*1 win together/).click();
  await expect(page.getByText('1 mutual friend')).toBeVisible();
  await expect(row(page, /6–0/)).toBeVisible();
  await look(page, 'player-friend');
  await button(page, 'Back').click();
  await row(page, /Playing now/).click();
  await expect(page).toHaveURL(`/match/${live.params.id}/watch`);

  await page.goto('/notifications');
  await expect(row(page, /Your match result is in/)).toBeVisible();
  await look(page, 'notifications');
  await row(page, /Tom Weber sent you a friend request/).click();
  await expect(page.getByText('Matches are for friends')).toBeVisible();
  await look(page, 'player-stranger');
  await button(page, 'Accept').click();
  await expect(page.getByText('Your record')).toBeVisible();
  expect(await lena.api('GET /notifications/unread')).toEqual({ count: 1 });
});

test('your photo and name can be changed', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const page = await openAs(lena, '/profile');
  const buffer = await sharp({ create: { width: 1200, height: 1600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, /^Add a photo/).click()]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.locator('img[src*="/api/avatars/"]')).toHaveJSProperty('naturalWidth', 320);

  await row(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lena Berger');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lena Berger' })).toBeVisible();
  await look(page, 'profile');
});
