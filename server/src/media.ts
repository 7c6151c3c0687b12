import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { HOUR } from './clock';
import type { Db, Tx } from './db/database';
import { discardedFiles } from './db/schema';
import type { Jobs } from './jobs';

export type Media = {
  /** Every file that users stored lies below this folder. */
  folder: string;
  /** Removes files, given relative to the folder, once the transaction has committed, and after a crash too. */
  discard(tx: Tx, paths: readonly string[]): Promise<void>;
};

export function createMedia(dataDir: string, db: Db, jobs: Jobs): Media {
  const folder = join(dataDir, 'media');
  mkdirSync(folder, { recursive: true, mode: 0o700 });

  const cleanUp = jobs.define('media clean-up', HOUR, async () => {
    for (const { path } of await db.select().from(discardedFiles)) {
      await rm(join(folder, path), { recursive: true, force: true });
      await db.delete(discardedFiles).where(eq(discardedFiles.path, path));
    }
  });

  return {
    folder,
    async discard(tx, paths) {
      if (paths.length === 0) return;
      await tx
        .insert(discardedFiles)
        .values(paths.map((path) => ({ path })))
        .onConflictDoNothing();
      tx.afterCommit(cleanUp.run);
    },
  };
}
