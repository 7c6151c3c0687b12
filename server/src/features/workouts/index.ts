import type { Core } from '../../core';

export function workoutsFeature(core: Core): void {
  void core;
}
