import { randomUUID } from 'node:crypto';
import { mkdir, open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_CHUNK_BYTES, overlayLook } from '@padel/contract';
import { count, eq, sql, sum } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { only, type Db } from '../../db/database';
import { recordings, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import type { Parts } from './parts';
import { folderOf, isComplete, openRecording, originalFile, tellPlayers, toRecording, type RecordingRow } from './recordings';
import { GB, settingsOf, type Limits } from './settings';

const CHUNK_TYPE = 'application/octet-stream';
const MAX_RECORDINGS = 2000;

/** An upload counts in full from its start. */
export async function usageOf(db: Db, userId: string): Promise<{ bytes: number; files: number }> {
  const totals = { bytes: sum(recordings.sizeBytes), files: count() };
  const { bytes, files } = only(await db.select(totals).from(recordings).where(eq(recordings.userId, userId)));
  return { bytes: Number(bytes), files };
}

function chunkLength({ headers }: FastifyRequest, row: RecordingRow, offset: number): number {
  const length = Number(headers['content-length']);
  if (headers['content-type'] !== CHUNK_TYPE) throw new ApiError('unsupported_media', `Send a chunk as ${CHUNK_TYPE}.`);
  if (!(length > 0)) throw new ApiError('invalid_input', 'A chunk needs a Content-Length above 0.');
  if (length > MAX_CHUNK_BYTES) throw new ApiError('too_large', `A chunk can hold ${MAX_CHUNK_BYTES} bytes.`);
  if (offset !== row.receivedBytes) throw new ApiError('upload_gap', `The next chunk starts at ${row.receivedBytes}.`, 'offset');
  if (offset + length > row.sizeBytes) throw new ApiError('too_large', `The recording was announced with ${row.sizeBytes} bytes.`);
  return length;
}

async function copyChunk(source: AsyncIterable<Buffer>, file: FileHandle, offset: number, length: number): Promise<void> {
  let position = offset;
  for await (const piece of source) position += (await file.write(piece, 0, piece.length, position)).bytesWritten;
  if (position !== offset + length) throw new Error('A chunk was written only in part');
  // The device deletes its copy on our word.
  await file.datasync();
}

export function uploadRoutes(parts: Parts, { maxBytes, quotaBytes }: Limits): void {
  const { access, app, clock, db, route, transaction } = parts;
  // The body stays a stream, which goes straight to the disk.
  app.addContentTypeParser(CHUNK_TYPE, (_request, _body, done) => done(null));

  route('POST /recordings', async ({ caller, body }) => {
    const { userId } = caller;
    await access.requireMatchRole(caller, body.matchId, 'player');
    if (body.sizeBytes > maxBytes) throw new ApiError('recording_too_large', `A recording can be ${maxBytes / GB} GB.`, 'sizeBytes');
    const look = body.look ?? overlayLook.parse(await settingsOf(db, userId));

    const row = await transaction(async (tx) => {
      // One at a time per player, so that two uploads cannot both take the last room.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
      const [known] = await tx.select().from(recordings).where(eq(recordings.id, body.id));
      if (known) return known;
      const used = await usageOf(tx, userId);
      if (used.bytes + body.sizeBytes > quotaBytes || used.files >= MAX_RECORDINGS) {
        throw new ApiError('quota_exceeded', `A player can keep ${quotaBytes / GB} GB in ${MAX_RECORDINGS} recordings. Delete one first.`);
      }
      const values = { ...body, look, userId, folder: `recordings/${randomUUID()}`, touchedAt: clock.now() };
      return only(await tx.insert(recordings).values(values).returning());
    });
    if (row.userId !== userId || row.matchId !== body.matchId || row.sizeBytes !== body.sizeBytes) {
      throw new ApiError('upload_differs', 'Another recording has this id.', 'id');
    }
    await mkdir(folderOf(parts, row), { recursive: true });
    await writeFile(join(folderOf(parts, row), originalFile(row)), '', { flag: 'a' });
    return toRecording({ ...row, matchId: body.matchId });
  });

  route('PATCH /recordings/:recordingId', async ({ caller, params, query: { offset }, request }) => {
    const row = await openRecording(parts, caller, params.recordingId);
    if (row.userId !== caller.userId) throw notFound('upload');
    const length = chunkLength(request, row, offset);
    const file = await open(join(folderOf(parts, row), originalFile(row)), 'r+');
    try {
      await copyChunk(request.raw, file, offset, length);
    } catch (error) {
      throw request.raw.errored === error ? new ApiError('invalid_input', 'The chunk was cut off. Send it again.') : error;
    } finally {
      await file.close();
    }
    // A repeated chunk may overtake the first try. Both wrote the same bytes to the same place.
    const [saved] = await db
      .update(recordings)
      .set({ receivedBytes: sql`greatest(${recordings.receivedBytes}, ${offset + length})`, touchedAt: clock.now() })
      .where(eq(recordings.id, row.id))
      .returning();
    if (!saved) throw notFound('recording');
    if (isComplete(saved)) await tellPlayers(parts, row.matchId);
    return toRecording({ ...saved, matchId: row.matchId });
  });
}
