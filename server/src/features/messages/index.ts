import type { Core } from '../../core';

export function messagesFeature(core: Core): void {
  void core;
}
