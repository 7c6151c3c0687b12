import type { Core } from '../../core';
import type { Tx } from '../../db/database';

export type Levels = {
  queueReplay(tx: Tx, change: { matchId: string; since: Date; userIds: string[] }): Promise<void>;
  settled(): Promise<void>;
};

export function levelsFeature(core: Core): Levels {
  void core;
  return { queueReplay: async () => {}, settled: async () => {} };
}
