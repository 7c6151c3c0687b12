import { resolve } from 'node:path';
import { Command } from 'commander';
import { restoreBackup } from '../backup/restore';
import { loadConfig } from '../config';
import { connectDatabase } from '../db/open';
import { runOperatorCommand } from './operator-link';

export const backupCommand = new Command('backup')
  .description('save the database and media to one file, also while the server runs')
  .argument('<file>', 'a new file, such as club.tar.gz')
  .action((file: string) => runOperatorCommand(loadConfig(process.env), 'backup', { file: resolve(file) }));

export const restoreCommand = new Command('restore')
  .description('load a backup into a new DATA_DIR or PostgreSQL database')
  .argument('<file>')
  .action(async (file: string) => {
    const config = loadConfig(process.env);
    const database = await connectDatabase(config);
    const { rows, createdAt } = await restoreBackup(database, config.dataDir, resolve(file)).finally(database.close);
    console.log(`Restored ${rows.users} accounts and ${rows.matches} matches, with all else and the media, as of ${createdAt}`);
  });
