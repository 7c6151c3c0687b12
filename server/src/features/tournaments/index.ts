import type { Core } from '../../core';
import { counted, readTextFile } from '../../importing/text';
import { importAnswers } from './answers';
import { saveTournaments } from './calendar';
import { readTournamentCsv } from './csv';
import { followFederation } from './federation';
import { addTournamentRoutes } from './routes';
import { federationOf } from './visit';

export { dayInAustria, saveTournaments } from './calendar';
export { isEntrant } from './routes';

export function tournamentsFeature(core: Core): void {
  const { config, db, operator } = core;
  const federation = federationOf(config.env);
  const importFederation = followFederation(core, federation);
  addTournamentRoutes(core, federation.listUrl);

  operator.define('import tournaments', async ({ file }, report) => {
    if (!file) return importFederation(report);
    const drafts = await readTournamentCsv(await readTextFile(file), report);
    report(`Read ${counted(await saveTournaments(db, drafts), 'tournament')}.`);
  });

  operator.define('import entries', async ({ file }, report) => {
    if (!file) throw new Error('Name a CSV file with the columns tournament, player and state.');
    await importAnswers(core, await readTextFile(file), report);
  });
}
