import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, signIn, test, uniqueUsername } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a first sign-in by e-mail code leads on to the link that was opened', async ({ server, signUp, openAs }) => {
  const other = await signUp('Max');
  const username = uniqueUsername('Lena');
  const email = `${username}@example.com`;
  const page = await openAs(null, '/settings/devices?from=link');

  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()}`);
  await expectAccessible(page);
  await screenshot(page, 'sign-in-email');
  const code = await server.codeFor(email, () => button(page, 'Send code').click());

  await expect(page.getByText('Look in the terminal')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(code === '00000000' ? '11111111' : '00000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expectAccessible(page);
  await screenshot(page, 'sign-in-code');
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await page.keyboard.press('Enter');

  await page.getByLabel('Username').fill(other.username);
  await page.getByLabel('Name on the scoreboard').fill('Lena Berger');
  await page.getByRole('button', { name: 'Country' }).click();
  await page.getByRole('searchbox').fill('österr');
  await expectAccessible(page);
  await screenshot(page, 'sign-in-country');
  await page.getByRole('button', { name: 'Austria' }).click();
  await button(page, 'Let’s play').click();
  await expect(page.getByRole('alert')).toContainText('That username is taken');
  await screenshot(page, 'sign-in-profile');
  await page.getByLabel('Username').fill(username);
  await button(page, 'Let’s play').click();

  await expect(page).toHaveURL('/settings/devices?from=link');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Lena' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'home-empty');
  expect((await signIn(server, email)).user).toMatchObject({ username, country: 'AT' });
});

test('a passkey added under Devices signs in after the device was revoked', async ({ server, signUp, openAs }) => {
  const lena = await signUp('Lena');
  const page = await openAs(await signIn(server, lena.email, 'Club laptop'), '/settings/devices');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasResidentKey: true, hasUserVerification: true, isUserVerified: true },
  });

  await button(page, 'Add a passkey').click();
  await expect(page.getByRole('button', { name: /^Remove: / })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'devices');

  const phone = await openAs(lena, '/settings/devices');
  await button(phone, 'Sign out: Club laptop').click();
  await expectAccessible(phone);
  await screenshot(phone, 'devices-confirm');
  await button(phone, 'Sign out').click();
  await expect(phone.getByText('Club laptop')).toHaveCount(0);

  await expect(page.getByText('This device was signed out')).toBeVisible();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByText(/^Last used/)).toBeVisible();
});

test('sign-in offers a retry while the server is out of reach', async ({ openAs }) => {
  const page = await openAs(null);
  await page.getByLabel('E-mail').fill(`${uniqueUsername('Ana')}@example.com`);
  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await screenshot(page, 'sign-in-unreachable');

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
});

test('a cached session opens with what it last saw, and catches up when the server is back', async ({ server, signUp, openAs }) => {
  const tom = await signUp('Tom');
  const page = await openAs(tom, '/settings/devices');
  await expect(page.getByText('This device')).toBeVisible();
  await page.waitForFunction((id) => localStorage.getItem(`cache:${id}:queries`)?.includes('lastSeenAt'), tom.id);

  let reachable = false;
  await page.route(/\/(api|socket\.io)\//, (route) => (reachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) => (reachable ? void socket.connectToServer() : socket.close()));
  await signIn(server, tom.email, 'New tablet');
  await page.reload();
  await expect(page.getByText('This device')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('New tablet')).toHaveCount(0);
  await screenshot(page, 'devices-offline');

  reachable = true;
  await page.context().setOffline(false);
  await expect(page.getByText('New tablet')).toBeVisible();
});

test('over plain HTTP on a club’s network, passkeys say that they need HTTPS', async ({ server, openAs }) => {
  // The browser sees an insecure origin, and every request is answered by the test's own server.
  const origin = 'http://club.test';
  const page = await openAs(null, 'about:blank', { locale: 'de-AT', viewport: { width: 320, height: 568 } });
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace(origin, server.url) }) }),
  );
  await page.goto(origin);

  await button(page, 'Mit Passkey anmelden').click();
  await expect(page.getByRole('alert')).toContainText('Passkeys brauchen HTTPS');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await screenshot(page, 'sign-in-narrow-german');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
