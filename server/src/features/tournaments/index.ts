import type { Core } from '../../core';

export function tournamentsFeature(core: Core): void {
  void core;
}
