import { disputeRoutes } from './dispute';
import { editRoutes } from './edit';
import { exportRoute } from './export';
import { listRoutes } from './list';
import type { Parts } from './parts';
import { typedResultRoute } from './typed-result';

export function historyFeature(parts: Parts): void {
  listRoutes(parts);
  typedResultRoute(parts);
  editRoutes(parts);
  disputeRoutes(parts);
  exportRoute(parts);
}
