import type { Core } from '../../core';

export function watchFeature(core: Core): void {
  void core;
}
