import { Command } from 'commander';
import { backupCommand, restoreCommand } from './commands/backup';
import { demo } from './commands/demo';
import { feedCommand } from './commands/feed';
import { importCommand } from './commands/import';
import { serve } from './commands/serve';
import { loadConfig } from './config';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT          3000
  HOST          127.0.0.1; 0.0.0.0 lets phones on your network in
  DATA_DIR      where data is kept; by default your own data folder
  PUBLIC_URL    the address that links and passkeys use
  DATABASE_URL  PostgreSQL, in place of the embedded database
  SMTP_URL      sends sign-in codes; without it they are printed here`;

const program = new Command('padel-scoring-social').description('Score padel matches, share them live and follow your level.');
program.addHelpText('after', SETTINGS_HELP);
program
  .command('serve', { isDefault: true })
  .description('serve the API and the app (the default)')
  .action(() => serve(loadConfig(process.env)));
program
  .command('demo')
  .description('serve a made-up club from memory')
  .action(() => demo(process.env));
program.addCommand(backupCommand).addCommand(restoreCommand).addCommand(importCommand);
program.addCommand(feedCommand);

await program.parseAsync().catch((error: Error) => {
  console.error(error.cause instanceof Error ? error.cause.message : error.message);
  process.exit(1);
});
