import type { Core } from '../../core';

export function sessionsFeature(core: Core): void {
  void core;
}
