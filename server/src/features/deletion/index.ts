import type { Core } from '../../core';

export function deletionFeature(core: Core): void {
  void core;
}
