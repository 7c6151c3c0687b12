import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import type { Config } from '../../config';

export function findProgram({ env }: Config, name: string): string | undefined {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  const folders = (env.PATH ?? env.Path ?? '').split(delimiter).filter(Boolean);
  return folders.map((folder) => resolve(folder, file)).find(existsSync);
}

// The system closes this process's input when the server ends, however it ends.
const TETHER = `
const [program, ...args] = process.argv.slice(1);
const child = require('node:child_process').spawn(program, args, { stdio: ['ignore', 1, 2] });
const stop = () => child.kill('SIGKILL');
child.on('exit', (status) => process.exit(status ?? 1));
process.on('SIGINT', stop).on('SIGTERM', stop).stdin.on('close', stop).resume();`;

/** Runs a program that cannot outlive the server. Destroying its `stdin` stops it. */
export function spawnTethered(program: string, args: string[], cwd: string, env: NodeJS.ProcessEnv): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['-e', TETHER, '--', program, ...args], { cwd, env });
}
