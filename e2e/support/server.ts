import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const ROOT = join(import.meta.dirname, '../..');
const START_MS = 120_000;

// A developer's own settings must never point a test at their real data or mail server.
const INHERITED = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(DATABASE_URL|SMTP_URL|PUBLIC_URL|HOST)$/.test(name)),
);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((closed) => probe.close(closed));
  return port;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

type Options = { command?: string; env?: Record<string, string>; dataDir?: string; before?: string[] };

/** The built server in a process of its own. A `dataDir` that the caller gives is left in place; `before` is a command to run first. */
export async function startServer({ command = 'serve', env = {}, dataDir: givenDir, before }: Options = {}) {
  const port = await freePort();
  const dataDir = givenDir ?? (await mkdtemp(join(tmpdir(), 'padel-e2e-')));
  const launch = (args: string[]) =>
    spawn(process.execPath, ['dist/server/main.js', ...args], {
      cwd: ROOT,
      env: { ...INHERITED, PORT: `${port}`, DATA_DIR: dataDir, ...env },
    });
  let child: ChildProcess | undefined;
  let output = '';

  async function start() {
    if (child) return;
    const started = (child = launch([command]));
    output = '';
    await new Promise<void>((resolve, reject) => {
      const read = (chunk: Buffer) => (output += chunk).includes('is running at') && resolve();
      started.stdout.on('data', read);
      started.stderr.on('data', read);
      started.on('exit', () => reject(new Error(`The server stopped:\n${output}`)));
      setTimeout(() => reject(new Error(`The server did not start:\n${output}`)), START_MS).unref();
    });
  }

  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    const running = child;
    child = undefined;
    if (running?.kill(signal)) await once(running, 'exit');
  }

  const codesFor = (email: string) =>
    output
      .split('\n')
      .filter((line) => line.includes(` ${email}`))
      .flatMap((line) => line.match(/\d{8}$/) ?? []);

  /** Runs another command, such as `import`, on this server's data. */
  async function run(...args: string[]) {
    const other = launch(args);
    let printed = '';
    for (const stream of [other.stdout, other.stderr]) stream.on('data', (chunk) => (printed += chunk));
    const [status] = await once(other, 'close');
    expect(status, printed).toBe(0);
    return printed;
  }

  if (before) await run(...before);
  await start();
  return {
    run,
    url: `http://localhost:${port}`,
    port,
    dataDir,
    start,
    stop,
    pid: () => child?.pid,
    output: () => output,
    restart: () => stop().then(start),

    /** Runs `ask`, and gives the sign-in code that the server then prints for this address. */
    async codeFor(email: string, ask: () => Promise<unknown>) {
      const before = codesFor(email).length;
      await ask();
      await expect.poll(() => codesFor(email).length, { intervals: [10, 50, 100] }).toBeGreaterThan(before);
      return codesFor(email).at(-1)!;
    },

    async close() {
      await stop();
      if (!givenDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
}
