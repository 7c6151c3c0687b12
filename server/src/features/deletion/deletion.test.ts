import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { playMatch } from '../../../test/matches';
import { DAY, shifted } from '../../clock';
import { queryRows } from '../../db/database';
import { recordings } from '../../db/schema';
import { tables, userColumns } from './rules';

const t = await serverForFile();

test('every column that refers to a user has a deletion rule', () => {
  const aboutPeople = /(user|owner|host|sender|partner|player|requester|addressee|other|blocker|blocked)_?id$|by$/i;
  const named = tables.flatMap((table) => getTableConfig(table).columns).filter((column) => aboutPeople.test(column.name));
  const ruled = userColumns.filter(({ rule }) => rule).map(({ column }) => column);
  const without = [...named, ...userColumns.map(({ column }) => column)].filter((column) => !ruled.includes(column));
  expect(without.map((column) => `${getTableName(column.table)}.${column.name}`)).toEqual([]);
});

test('deleting an account leaves nothing personal, keeps the matches and moves no level', async () => {
  const gone = await t.signUp('Zenobia Quill', { username: 'zenobia' });
  const [max, ana, tom] = [await t.signUp('Max'), await t.signUp('Ana'), await t.signUp('Tom')];
  await t.befriend(gone, max, ana, tom);
  const params = { id: (await playMatch(gone, [gone, max, ana, tom])).id };
  const disputed = await playMatch(max, [max, gone, ana, tom]);
  await gone.call('POST /matches/:id/dispute', { params: { id: disputed.id } });
  await gone.call('PUT /matches/:id/note', { params, body: { note: 'Zenobia’s note' } });
  await gone.call('POST /users/:id/messages', { params: { id: max.id }, body: { id: randomUUID(), body: 'Zenobia here' } });
  await max.call('POST /users/:id/messages', { params: { id: gone.id }, body: { id: randomUUID(), body: 'Hi Zenobia' } });
  const now = t.clock.now();
  const session = { title: 'Zenobia’s doubles', startAt: shifted(now, DAY).toISOString(), durationMin: 90, inviteeIds: [max.id] };
  await gone.call('POST /sessions', { body: session });

  const { folder: media } = t.server.media;
  const folder = 'recordings/zenobia';
  await mkdir(join(media, folder), { recursive: true });
  await writeFile(join(media, folder, 'video'), 'video');
  const look = { overlayPosition: 'top' as const, colorA: '#000000', colorB: '#ffffff' };
  const facts = { mimeType: 'video/webm' as const, sizeBytes: 5, startedAt: now, durationSec: 1, overlay: false, look, touchedAt: now };
  await t.db.insert(recordings).values({ ...facts, id: randomUUID(), matchId: params.id, userId: gone.id, folder });

  await t.runJobs();
  const levels = () => Promise.all([max, ana, tom].map((player) => player.call('GET /me/level-history')));
  const before = await levels();
  const socket = await t.connect(gone);

  await gone.call('DELETE /me');
  await t.runJobs();

  expect((await gone.attempt('GET /me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  for (const table of tables)
    expect(await queryRows(t.db, sql`select kept::text from ${table} kept where kept::text ~* 'zenobia|quill'`)).toEqual([]);
  for (const { table, column, rule } of userColumns) if (rule === 'remove') expect(await t.db.$count(table, eq(column, gone.id))).toBe(0);
  expect((await readdir(media, { recursive: true })).join()).not.toContain('zenobia');
  expect((await max.call('GET /matches/:id', { params })).players[0]?.name).toBe('Deleted player');
  expect(await levels()).toEqual(before);
  expect((await max.call('GET /notifications')).items[0]?.payload).toMatchObject({ kind: 'cancelled' });
  expect((await t.signIn(gone.email)).id).not.toBe(gone.id);
});
