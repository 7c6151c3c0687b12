import { existsSync } from 'node:fs';
import { appendFile, cp, link, mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Core } from '../core';
import { queryRows, type Db } from '../db/database';
import { appliedMigrations } from '../db/migrations';
import type { Report } from '../operator';
import { listTables, MANIFEST, ROWS_PER_STEP, tableFile, type manifest } from './format';

async function writeTable(tx: Db, name: string, folder: string): Promise<number> {
  await tx.execute(sql`declare backup no scroll cursor for select row_to_json(t)::text as line from ${sql.identifier(name)} t`);
  let written = 0;
  let step: { line: string }[];
  do {
    step = await queryRows(tx, sql.raw(`fetch ${ROWS_PER_STEP} from backup`));
    await appendFile(join(folder, tableFile(name)), step.map(({ line }) => `${line}\n`).join(''));
    written += step.length;
  } while (step.length === ROWS_PER_STEP);
  await tx.execute(sql`close backup`);
  return written;
}

/** Hard links take no room, and keep a file that a player deletes while the archive is written. */
async function linkMedia(from: string, to: string): Promise<void> {
  await mkdir(to);
  for (const entry of await readdir(from, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const source = join(entry.parentPath, entry.name);
    const target = join(to, relative(from, source));
    await mkdir(dirname(target), { recursive: true });
    await link(source, target).catch(() => (existsSync(source) ? cp(source, target) : undefined));
  }
}

/** The rows are one moment's. On the embedded database, other calls wait while they are read. */
export async function writeBackup({ clock, config, db, media }: Core, file: string, report: Report): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const folder = await mkdtemp(join(config.dataDir, 'backup-'));
  const draft = `${file}.part`;
  try {
    await mkdir(join(folder, 'tables'));
    const contents = await db.transaction(
      async (tx): Promise<z.input<typeof manifest>> => {
        const rows: Record<string, number> = {};
        for (const { name } of await listTables(tx)) rows[name] = await writeTable(tx, name, folder);
        return { migrations: await appliedMigrations(tx), createdAt: clock.now().toISOString(), rows };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await writeFile(join(folder, MANIFEST), JSON.stringify(contents));
    await linkMedia(media.folder, join(folder, 'media'));
    const { create } = await import('tar');
    await create({ file: draft, cwd: folder, gzip: { level: 3 }, portable: true, mode: 0o600 }, [MANIFEST, 'tables', 'media']);
    await rename(draft, file);
    report(`Saved ${contents.rows.users} accounts and ${contents.rows.matches} matches, with all else and the media, to ${file}`);
  } finally {
    await Promise.all([rm(folder, { recursive: true }), rm(draft, { force: true })]);
  }
}
