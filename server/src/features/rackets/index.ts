import type { Core } from '../../core';

export function racketsFeature(core: Core): void {
  void core;
}
