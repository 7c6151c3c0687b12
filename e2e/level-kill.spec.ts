import { sql } from 'drizzle-orm';
import { loadConfig } from '../server/src/config';
import { openDatabase } from '../server/src/db/open';
import { levelHistory, levelQueue, matches } from '../server/src/db/schema';
import { createPostgresDatabase, postgresUrl } from '../server/test/database';
import { expectReplayFromScratch } from '../server/test/levels';
import { seasonEmail, seasonPlayerId, seedSeason } from '../server/test/season';
import { expect, test } from '@playwright/test';
import { apiClient, signIn, startServer } from './support';

// Only PostgreSQL lets a test hold a replay at a known point, by locking rows that it has yet to write.
const serverUrl = postgresUrl;
if (serverUrl) {
  test('a kill in the middle of a replay is made good after restart', async () => {
    test.slow();
    const { url, drop } = await createPostgresDatabase(serverUrl);
    const env = { DATABASE_URL: url };
    const database = await openDatabase(loadConfig(env));
    const { db } = database;
    await seedSeason(db, 2000);
    const server = await startServer({ env });
    try {
      const api = apiClient(server, (await signIn(server, seasonEmail(0))).token);
      const [oldest] = await db
        .select()
        .from(matches)
        .where(sql`owner_id = ${seasonPlayerId(0)}`)
        .orderBy(matches.endedAt)
        .limit(1);

      await db.transaction(async (lock) => {
        await lock.execute(sql`select from level_history where at > now() - interval '30 days' for update`);
        await api('DELETE /matches/:id', { params: { id: oldest!.id } });
        const waiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
        await expect.poll(() => db.$count(sql`pg_stat_activity`, waiting)).toBe(1);
        await server.stop('SIGKILL');
      });
      expect(await db.$count(levelQueue)).toBe(0);
      expect(await db.$count(levelHistory, sql`stale`)).toBeGreaterThan(0);
      await expect(expectReplayFromScratch(db)).rejects.toThrow();

      await server.start();
      await expect.poll(() => db.$count(levelHistory, sql`stale`), { timeout: 30_000 }).toBe(0);
      await expectReplayFromScratch(db);
    } finally {
      await server.close();
      await database.close();
      await drop();
    }
  });
}
