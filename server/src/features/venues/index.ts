import type { Core } from '../../core';
import { addFeedCommands } from './feeds/commands';
import { defineFeedJob } from './feeds/refresh';
import { addVenueImport } from './import';
import { addVenueRoutes } from './routes';

export { writeVenues } from './directory';
export { boxAround } from './geography';

export function venuesFeature(core: Core): void {
  addVenueRoutes(core);
  addFeedCommands(core);
  addVenueImport(core, defineFeedJob(core));
}
