import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { DAY, HOUR, shifted } from '../../clock';
import type { Tx } from '../../db/database';
import { mediaLinks, recordings } from '../../db/schema';
import type { Parts } from './parts';
import { BURNED_IN_FILE, folderOf } from './recordings';

const UNFINISHED_UPLOAD_LIFE = 7 * DAY;
const BURNED_IN_LIFE = DAY;

export async function discardRecordings({ media }: Parts, tx: Tx, which: SQL | undefined): Promise<void> {
  const rows = await tx.delete(recordings).where(which).returning({ folder: recordings.folder });
  await media.discard(
    tx,
    rows.map(({ folder }) => folder),
  );
}

export function discardRecordingsOf(parts: Parts, tx: Tx, userId: string): Promise<void> {
  return discardRecordings(parts, tx, eq(recordings.userId, userId));
}

export function cleanUpRecordings(parts: Parts): void {
  const { bus, clock, db, jobs, transaction } = parts;
  const untouchedFor = (life: number): SQL => lt(recordings.touchedAt, shifted(clock.now(), -life));

  const orphans = jobs.define('recordings of deleted matches', HOUR, () =>
    transaction((tx) => discardRecordings(parts, tx, isNull(recordings.matchId))),
  );
  bus.on('accessChanged', ({ matchIds }) => void (matchIds?.length && orphans.run()));

  jobs.define('recording clean-up', HOUR, async () => {
    const abandoned = and(lt(recordings.receivedBytes, recordings.sizeBytes), untouchedFor(UNFINISHED_UPLOAD_LIFE));
    await transaction((tx) => discardRecordings(parts, tx, abandoned));
    await db.delete(mediaLinks).where(lt(mediaLinks.expiresAt, clock.now()));
    const stale = and(inArray(recordings.burnState, ['ready', 'failed']), untouchedFor(BURNED_IN_LIFE));
    for (const row of await db.update(recordings).set({ burnScript: null, burnState: null }).where(stale).returning()) {
      await rm(join(folderOf(parts, row), BURNED_IN_FILE), { force: true });
    }
  });
}
