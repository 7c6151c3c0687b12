import type { OperatorOptions } from '@padel/contract';
import { Command } from 'commander';
import { loadConfig } from '../config';
import { runOperatorCommand } from './operator-link';

const run = (name: string, options: OperatorOptions): Promise<void> => runOperatorCommand(loadConfig(process.env), `feed ${name}`, options);

export const feedCommand = new Command('feed').description('manage the feeds that tell which courts are free');
feedCommand
  .command('add')
  .description('attach an OpenActive or iCalendar feed to a venue, and read it')
  .argument('<venue>', 'its id or exact name')
  .argument('<url>')
  .option('--court <label>', 'iCalendar: the court that it stands for')
  .option('--hours <from-to>', 'iCalendar: the opening hours, by default 8-22')
  .option('--facility <id>', 'OpenActive: keep only the slots of this facility')
  .action((venue: string, url: string, options: OperatorOptions) => run('add', { ...options, venue, url }));
feedCommand
  .command('remove')
  .description('remove one feed of a venue, or all of them')
  .argument('<venue>', 'its id or exact name')
  .argument('[url]')
  .action((venue: string, url: string | undefined) => run('remove', { venue, url }));
feedCommand
  .command('list')
  .description('show every feed, and how its last reading went')
  .action(() => run('list', {}));
