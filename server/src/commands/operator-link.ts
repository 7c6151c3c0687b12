import { readFile, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { OperatorOptions } from '@padel/contract';
import { buildServer, type Server } from '../app';
import { systemClock } from '../clock';
import type { Config } from '../config';
import { DataDirInUse } from '../db/embedded';
import { openDatabase } from '../db/open';
import { createMailer } from '../mailer';

type Link = { url: string; secret: string };

const linkFile = (config: Config): string => join(config.dataDir, 'operator.json');

/** Lets the command line find the server that holds the embedded database. */
export async function publishOperatorLink({ config, site, access }: Server): Promise<void> {
  const link: Link = { url: site.localUrl(), secret: access.operatorSecret };
  await writeFile(linkFile(config), JSON.stringify(link), { mode: 0o600 });
}

async function runInRunningServer(config: Config, name: string, options: OperatorOptions): Promise<void> {
  const { url, secret } = JSON.parse(await readFile(linkFile(config), 'utf8')) as Link;
  // Not fetch, which gives up on a reply that stays silent for five minutes.
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const headers = { authorization: `Bearer ${secret}`, 'content-type': 'application/json' };
    request(`${url}/api/operator/commands`, { method: 'POST', headers }, resolve)
      .on('error', reject)
      .end(JSON.stringify({ name, options }));
  });
  if (response.statusCode !== 200) throw new Error(`The server at ${url} refused the command with status ${response.statusCode}.`);
  for await (const text of createInterface(response)) {
    const { line, error, done } = JSON.parse(text) as { line?: string; error?: string; done?: true };
    if (done) return;
    if (error) throw new Error(error);
    console.log(line);
  }
  throw new Error('The server stopped before the command had finished.');
}

/** Runs a command here or, while a server holds the embedded database, in that server. */
export async function runOperatorCommand(config: Config, name: string, options: OperatorOptions): Promise<void> {
  const database = await openDatabase(config).catch((error: unknown) => {
    if (error instanceof DataDirInUse) return null;
    throw error;
  });
  if (!database) return runInRunningServer(config, name, options);
  const server = await buildServer({ config, database, mailer: createMailer(config), clock: systemClock });
  try {
    await server.operator.run(name, options, console.log);
  } finally {
    await server.app.close();
    await database.close();
  }
}
