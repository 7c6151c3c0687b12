import { handOverRoute } from './hand-over';
import { pairingRoutes } from './pairing';
import type { Parts } from './parts';
import { setupsRoute } from './setups';

export function watchFeature(parts: Parts): void {
  pairingRoutes(parts);
  setupsRoute(parts);
  handOverRoute(parts);
}
