import { afterAll } from 'vitest';
import { startServer } from './server';

export { startServer, type Player, type TestServer } from './server';

/** One server for a test file: `const t = await serverForFile()` at its top. */
export async function serverForFile(env?: Record<string, string>) {
  const server = await startServer(env);
  afterAll(() => server.close());
  return server;
}
