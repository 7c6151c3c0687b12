import type { Core } from '../../core';

export function historyFeature(core: Core): void {
  void core;
}
