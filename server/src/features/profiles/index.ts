import type { Core } from '../../core';

export function profilesFeature(core: Core): void {
  void core;
}
