import type { Core } from '../../core';

export function videoFeature(core: Core): void {
  void core;
}
