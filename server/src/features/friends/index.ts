import type { Core } from '../../core';

export function friendsFeature(core: Core): void {
  void core;
}
