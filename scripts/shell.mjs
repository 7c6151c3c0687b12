// Runs before anything is installed, so it may use Node's own modules only.
import { spawn } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const ENVIRONMENT = {
  ...process.env,
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Progress goes to standard error, which leaves standard output to the program. */
export function announce(step) {
  console.error(`▸ ${step}`);
}

/** Runs a program to its end, and exits with its status if it fails. */
export async function run(program, args, { cwd = ROOT, env = {}, stdio = 'inherit' } = {}) {
  const isNode = program === 'node';
  const child = spawn(isNode ? process.execPath : program, args, {
    cwd,
    stdio,
    env: { ...ENVIRONMENT, ...env },
    shell: !isNode && process.platform === 'win32',
  });
  const forward = (signal) => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const status = await new Promise((resolve, reject) => child.on('error', reject).on('close', resolve));
  process.off('SIGINT', forward).off('SIGTERM', forward);
  if (status !== 0) process.exit(status ?? 1);
}

/** For set-up steps: reads nothing, and prints to standard error. */
export const ASIDE = ['ignore', 2, 2];
