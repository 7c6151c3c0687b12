import type { Core } from '../../core';

export function venuesFeature(core: Core): void {
  void core;
}
