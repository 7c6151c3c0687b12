// Behind the npm commands. Each one first installs and builds what it needs, so it works on a fresh clone.
import { join, relative } from 'node:path';
import { buildServer, buildWeb, install } from './build.mjs';
import { announce, ROOT, run } from './shell.mjs';

const [name, ...args] = process.argv.slice(2);
const MOBILE = join(ROOT, 'mobile');

async function build() {
  await buildWeb();
  await buildServer();
}

// Paths that the caller gives are relative to where npm was started.
const server = (command) => run('node', [join(ROOT, 'dist/server/main.js'), command, ...args], { cwd: process.env.INIT_CWD });

const commands = {
  build,
  prepare: build,
  start: () => build().then(() => server('serve')),
  demo: () => build().then(() => server('demo')),
  import: () => buildServer().then(() => server('import')),
  feed: () => buildServer().then(() => server('feed')),
  backup: () => buildServer().then(() => server('backup')),
  restore: () => buildServer().then(() => server('restore')),
  replay: () => run('tsx', ['scripts/replay.ts']),
  bench: () => build().then(() => run('tsx', ['bench/main.ts', ...args])),
  e2e: () => build().then(() => run('playwright', ['test', ...args])),
  dev: () =>
    Promise.all([
      run('tsx', ['watch', '--clear-screen=false', 'server/src/main.ts'], {
        env: { HOST: process.env.HOST ?? '0.0.0.0' },
        stdio: ['ignore', 'inherit', 'inherit'],
      }),
      run('expo', ['start', ...args], { cwd: MOBILE }),
    ]),
  async test() {
    announce('Testing the rules, the outbox and the server');
    await run('vitest', ['run']);
    announce('Rendering the screens for iOS and Android');
    await run('jest', [], { cwd: MOBILE });
  },
};

// npm also runs `prepare` after a plain install in a checkout, where each command builds what it needs by itself.
const isPlainInstall = ['ci', 'install'].includes(process.env.npm_command) && !relative(ROOT, process.env.INIT_CWD ?? ROOT);
if (name === 'prepare' && isPlainInstall) process.exit(0);

await install();
await commands[name]();
