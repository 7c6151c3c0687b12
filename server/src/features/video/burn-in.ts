import { once } from 'node:events';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { HOUR, MINUTE } from '../../clock';
import { recordings } from '../../db/schema';
import type { Parts } from './parts';
import { findProgram, spawnTethered } from './programs';
import { BURNED_IN_FILE, CONTAINERS, folderOf, originalFile, type MatchRecording, type RecordingRow } from './recordings';
import { fittedTo, scoreSubtitles } from './subtitles';
import { scenesOf } from './timeline';

/** Asks for a copy with the score as it is known now, and tells how far it is. */
export type Burner = (row: MatchRecording) => Promise<'waiting' | 'ready' | 'failed'>;

const TIME_LIMIT = 4 * HOUR;
const ENCODING = '-c:v libx264 -preset veryfast -threads 2 -pix_fmt yuv420p -fps_mode vfr -c:a aac -movflags +faststart'.split(' ');

export function createBurner(parts: Parts): Burner {
  const { app, clock, config, db, hint, jobs } = parts;
  const ffmpeg = findProgram(config, 'ffmpeg');
  hint(async () => (ffmpeg ? null : 'Recordings download without the score, since ffmpeg is not on PATH.'));

  async function convert(row: RecordingRow, workFolder: string, output: string[], stopping: AbortSignal): Promise<void> {
    // Naming the container keeps a playlist in disguise from reading other files or addresses.
    const input = ['-protocol_whitelist', 'file', '-f', CONTAINERS[row.mimeType].demuxer, '-i', `../${originalFile(row)}`];
    const child = spawnTethered(ffmpeg ?? '', ['-y', '-v', 'fatal', ...input, ...output], workFolder, process.env);
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    const stop = (): void => void child.stdin.destroy();
    const timer = setTimeout(stop, stopping.aborted ? 0 : TIME_LIMIT);
    stopping.addEventListener('abort', stop);
    const [[status], complaint] = await Promise.all([once(child, 'close'), text(child.stderr)]);
    clearTimeout(timer);
    stopping.removeEventListener('abort', stop);
    if (status !== 0) throw new Error(`ffmpeg ended with ${status} ${complaint}`);
  }

  async function burn(row: RecordingRow, stopping: AbortSignal): Promise<void> {
    const work = join(folderOf(parts, row), 'work');
    try {
      await rm(work, { recursive: true, force: true });
      await mkdir(work);
      await convert(row, work, ['-frames:v', '1', 'frame.png'], stopping);
      await writeFile(join(work, 'score.ass'), fittedTo(await sharp(join(work, 'frame.png')).metadata(), row.burnScript ?? ''));
      const maxBytes = row.sizeBytes * 4 + 1e8;
      const filters = 'crop=trunc(iw/2)*2:trunc(ih/2)*2,ass=score.ass';
      await convert(row, work, ['-vf', filters, ...ENCODING, '-fs', `${maxBytes}`, BURNED_IN_FILE], stopping);
      if ((await stat(join(work, BURNED_IN_FILE))).size >= maxBytes) throw new Error('The copy was cut off at its size limit');
      await rename(join(work, BURNED_IN_FILE), join(folderOf(parts, row), BURNED_IN_FILE));
    } finally {
      await rm(work, { recursive: true, force: true });
    }
  }

  const job = jobs.define('score burn-in', 10 * MINUTE, async (stopping) => {
    for (const row of await db.select().from(recordings).where(eq(recordings.burnState, 'waiting'))) {
      const burnState = await burn(row, stopping).then(
        () => 'ready' as const,
        (error: unknown) => {
          stopping.throwIfAborted();
          app.log.warn({ err: error }, 'The score could not be burned into a recording');
          return 'failed' as const;
        },
      );
      const stillWanted = and(eq(recordings.id, row.id), eq(recordings.burnScript, row.burnScript ?? ''));
      await db.update(recordings).set({ burnState }).where(stillWanted);
    }
  });

  return async (row) => {
    if (!ffmpeg || !row.overlay) return 'failed';
    const burnScript = scoreSubtitles(await scenesOf(parts, row), row.look);
    const known = burnScript === row.burnScript ? row.burnState : null;
    const change = known ? {} : { burnScript, burnState: 'waiting' as const };
    await db
      .update(recordings)
      .set({ ...change, touchedAt: clock.now() })
      .where(eq(recordings.id, row.id));
    if (!known) void job.run();
    return known ?? 'waiting';
  };
}
