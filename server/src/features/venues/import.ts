import { sql } from 'drizzle-orm';
import type { Core } from '../../core';
import { venues } from '../../db/schema';
import { counted, readTextFile } from '../../importing/text';
import type { Job } from '../../jobs';
import type { Report } from '../../operator';
import { importVenueCsv } from './csv';
import { createOverpass, importOverpassReply } from './overpass';

export function addVenueImport(core: Core, feedJob: Job): void {
  const { app, db, operator } = core;
  const stopping = new AbortController();
  const overpass = createOverpass(core, stopping.signal);
  let running = false;
  app.addHook('preClose', async () => stopping.abort(new Error('The server is stopping. Run the command again to resume.')));

  async function importFile(file: string, report: Report): Promise<void> {
    const text = await readTextFile(file);
    if (/^\s*\{/.test(text)) report(`Read ${await importOverpassReply(core, text)}.`);
    else if (await importVenueCsv(core, text, report)) await feedJob.run();
  }

  operator.define('import venues', async ({ file, country }, report) => {
    if (file && country) throw new Error('Give a file or --country, not both.');
    if (running) throw new Error('Another import of venues is still running.');
    running = true;
    try {
      await (file ? importFile(file, report) : country ? overpass.importCountry(country, report) : overpass.importWorld(report));
    } finally {
      running = false;
    }
    // Whether a name is looked up by trigram or in order depends on how common it is.
    await core.transaction(async (tx) => {
      // A small sample keeps the pause short.
      await tx.execute(sql`set local default_statistics_target = 30`);
      await tx.execute(sql`analyze venues`);
    });
    report(`The directory holds ${counted(await db.$count(venues), 'venue')}.`);
  });

  core.hint(async () => {
    const [any] = await db
      .select({ id: venues.id })
      .from(venues)
      .where(sql`${venues.source} <> 'player'`)
      .limit(1);
    return any ? null : 'The venue directory is empty. Fill it from OpenStreetMap with: npm run import -- venues';
  });
}
