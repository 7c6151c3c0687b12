import type { Core } from '../../core';

export function seatsFeature(core: Core): void {
  void core;
}
