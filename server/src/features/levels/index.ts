import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { friendIdsOf } from '../../access';
import type { Core } from '../../core';
import { queryRows, type Tx } from '../../db/database';
import { letOthersRun } from '../../db/embedded';
import { levelQueue } from '../../db/schema';
import { fileMatch } from './filing';
import { replayStale } from './replay';
import { levelRoutes } from './routes';

export type Levels = {
  /**
   * Call it in the transaction of any change to a match that was or is rated. `since` is the earlier of its old and
   * new end, and `userIds` are its old and new players.
   */
  queueReplay(tx: Tx, change: { matchId: string; since: Date; userIds: string[] }): Promise<void>;
  /** Waits briefly for what has been queued. If that is not enough, the level routes say `updating`. */
  settled(): Promise<void>;
};

const WAIT_MS = 1000;
const CHECK_EVERY_MS = 2000;
const OTHER_PROCESS_RETRY_MS = 25;

export function levelsFeature(core: Core): Levels {
  const { db, realtime } = core;
  levelRoutes(core);

  /** Friends hear of it too, as their ranking shows these players. */
  async function announce(userIds: string[]): Promise<void> {
    const friends = await queryRows<{ id: string }>(
      db,
      sql`select distinct friend.id from unnest(${sql.param(userIds)}::uuid[]) player (id)
        cross join lateral ${friendIdsOf(sql`player.id`)} friend`,
    );
    realtime.changed(userIds, 'matches');
    realtime.changed([...userIds, ...friends.map(({ id }) => id)], 'levels');
  }

  let runs = 0;
  const job = core.jobs.define('levels', CHECK_EVERY_MS, async (stopping) => {
    const affected = new Set<string>();
    const queued = await db.select({ matchId: levelQueue.matchId }).from(levelQueue).orderBy(levelQueue.since, levelQueue.matchId);
    for (const matchId of new Set(queued.map((entry) => entry.matchId))) {
      if (stopping.aborted) return;
      for (const userId of await core.transaction((tx) => fileMatch(tx, matchId))) affected.add(userId);
      await letOthersRun();
    }
    await replayStale(db, affected, stopping);
    if (affected.size > 0) await announce([...affected]);
    runs++;
  });

  return {
    async queueReplay(tx, change) {
      await tx.insert(levelQueue).values(change);
    },
    async settled() {
      const runsBefore = runs;
      const deadline = pause(WAIT_MS, 'late', { ref: false });
      // A run is skipped while another process is the writer.
      while ((await Promise.race([deadline, job.run()])) !== 'late' && runs === runsBefore) await pause(OTHER_PROCESS_RETRY_MS);
    },
  };
}
