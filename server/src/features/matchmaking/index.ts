import type { Core } from '../../core';

export function matchmakingFeature(core: Core): void {
  void core;
}
