import { PassThrough } from 'node:stream';
import type { OperatorOptions } from '@padel/contract';
import type { Router } from './http/router';

export type Report = (line: string) => void;

/** Fails by throwing an error whose message the operator reads. File options are absolute paths on this machine. */
export type OperatorCommand = (options: OperatorOptions, report: Report) => Promise<void>;

/** The command line's work. It runs inside the server, since only one process can hold the embedded database. */
export type Operator = {
  define(name: string, command: OperatorCommand): void;
  run(name: string, options: OperatorOptions, report: Report): Promise<void>;
};

export function createOperator(route: Router): Operator {
  const commands = new Map<string, OperatorCommand>();

  async function run(name: string, options: OperatorOptions, report: Report): Promise<void> {
    const command = commands.get(name);
    if (!command) throw new Error(`There is no command "${name}".`);
    await command(options, report);
  }

  route('POST /operator/commands', async ({ body, reply }) => {
    const lines = new PassThrough();
    const send = (message: object): void => void lines.write(`${JSON.stringify(message)}\n`);
    void run(body.name, body.options, (line) => send({ line }))
      .then(
        () => send({ done: true }),
        (error: Error) => send({ error: error.message }),
      )
      .finally(() => lines.end());
    return reply.type('application/x-ndjson').send(lines);
  });

  return { define: (name, command) => void commands.set(name, command), run };
}
