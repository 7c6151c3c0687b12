import type { Page } from '@playwright/test';
import { befriend, expect, expectAccessible, screenshot, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function look(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
}

test('a message with a card arrives live, and one that failed is kept and sent once', async ({ signUp, openAs }) => {
  const [lena, max] = [await signUp('Lena'), await signUp('Max')];
  await befriend(lena, max);
  const startAt = new Date(Date.now() + 86_400_000).toISOString();
  await lena.api('POST /sessions', { body: { title: 'Friday doubles', startAt, durationMin: 90, inviteeIds: [] } });
  const reader = await openAs(max, '/');
  const writer = await openAs(lena, `/messages/with/${max.id}`);
  const field = writer.getByRole('textbox', { name: 'Message' });

  await button(writer, 'Attach a card').click();
  await writer.getByRole('button', { name: /Friday doubles/ }).click();
  await field.fill('Are you in?');
  await button(writer, 'Send').click();
  await button(reader, 'Messages, 1 unread').click();
  await expect(reader.getByText('Are you in?')).toBeVisible();
  await look(reader, 'threads');
  await reader.getByRole('button', { name: /Are you in\?/ }).click();
  await expect(reader.getByRole('button', { name: /Friday doubles/ })).toBeVisible();
  await expect.poll(() => max.api('GET /threads/unread')).toEqual({ count: 0 });

  await writer.route('**/messages', (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
  await field.fill('At six');
  await button(writer, 'Send').click();
  await expect(button(writer, 'Retry')).toBeVisible();
  await look(writer, 'conversation');
  await writer.unrouteAll();
  await writer.reload();
  await button(writer, 'Retry').click();
  await expect(writer.getByText(/^(Not sent|Sending|Sent)/)).toHaveCount(0);
  await expect(writer.getByText('At six')).toHaveCount(1);
  expect((await max.api('GET /users/:id/messages', { params: { id: lena.id } })).items).toHaveLength(2);
});

test('settings are saved, and deleting the account leaves nothing of it on the device', async ({ signUp, openAs }) => {
  const lena = await signUp('Lena');
  const page = await openAs(lena, '/settings');
  await page.getByRole('switch', { name: 'Match results' }).click();
  await page.getByRole('switch', { name: 'Matchmaking' }).click();
  await page.getByRole('radio', { name: 'Fast4' }).click();
  await expect.poll(() => lena.api('GET /me')).toMatchObject({ mutedNotifications: ['result', 'matchmaking'], defaultFormat: 'fast4' });
  await look(page, 'settings');

  await button(page, 'Delete account').click();
  await screenshot(page, 'delete-account');
  await button(page, 'Delete for good').click();
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lena.id);
  await expect(lena.api('GET /me')).rejects.toBeDefined();
});
