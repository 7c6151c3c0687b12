import { resolve } from 'node:path';
import { Argument, Command } from 'commander';
import { loadConfig } from '../config';
import { runOperatorCommand } from './operator-link';

export const importCommand = new Command('import')
  .description('load a directory from a file, or from its online source')
  .addArgument(new Argument('<directory>').choices(['venues', 'rackets', 'tournaments', 'entries']))
  .argument('[file]', 'a CSV file or, for venues, a saved Overpass reply. "entries" are the federation’s answers to tournament entries')
  .option('--country <code>', 'download the venues of one country, such as AT')
  .action((directory: string, file: string | undefined, options: Record<string, string>) =>
    runOperatorCommand(loadConfig(process.env), `import ${directory}`, { ...options, file: file && resolve(file) }),
  );
