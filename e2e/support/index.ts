import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { signUp, type Player } from './players';
import { startServer, type TestServer } from './server';

export { expect };
export * from './checks';
export * from './players';
export * from './server';

type Fixtures = {
  /** A new account with a username, and an API client for it. */
  signUp: (name: string, options?: { country?: string }) => Promise<Player>;
  /** A page in a browser context of its own, signed in as the player, or as nobody. */
  openAs: (player: Pick<Player, 'token' | 'user'> | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
};

/** What the web app keeps of a session. */
export function sessionState(origin: string, { token, user }: Pick<Player, 'token' | 'user'>) {
  const localStorage = Object.entries({ token, user }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    // For the next test, should this one have stopped it.
    await server.start();
  },

  signUp: ({ server }, use) => use((name, options) => signUp(server, name, options)),

  openAs: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (player, path = '/', options = {}) => {
      const storageState = player ? sessionState(options.baseURL ?? server.url, player) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error().stack ?? crash.error().message));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});
