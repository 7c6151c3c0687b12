import { extname } from 'node:path';
import { and, eq, gt } from 'drizzle-orm';
import type { Caller } from '../../access';
import { HOUR, shifted } from '../../clock';
import { devices, mediaLinks, recordings } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { hashOf, randomToken } from '../../secrets';
import type { Burner } from './burn-in';
import { discardRecordings } from './clean-up';
import type { Parts } from './parts';
import { BURNED_IN_FILE, folderOf, isComplete, openRecording, originalFile, tellPlayers, toRecording } from './recordings';
import { scenesOf } from './timeline';

/** Long enough to watch a whole match. */
const LINK_LIFE = 4 * HOUR;

export function playbackRoutes(parts: Parts, burnIn: Burner): void {
  const { clock, db, route, transaction } = parts;

  async function openComplete(caller: Caller, id: string): ReturnType<typeof openRecording> {
    const row = await openRecording(parts, caller, id);
    if (!isComplete(row)) throw notFound('recording');
    return row;
  }

  async function linkTo({ deviceId }: Caller, recordingId: string, kind: typeof mediaLinks.$inferSelect.kind): Promise<string> {
    const token = randomToken(256);
    const expiresAt = shifted(clock.now(), LINK_LIFE);
    await db.insert(mediaLinks).values({ tokenHash: hashOf(token), recordingId, deviceId, kind, expiresAt });
    return `/api/media/${token}`;
  }

  route('GET /matches/:id/recordings', async ({ params: { id: matchId } }) => {
    const rows = await db.select().from(recordings).where(eq(recordings.matchId, matchId)).orderBy(recordings.startedAt);
    return wholeList(rows.filter(isComplete).map((row) => toRecording({ ...row, matchId })));
  });

  route('GET /recordings/:recordingId', async ({ caller, params }) => {
    const row = await openComplete(caller, params.recordingId);
    return { ...toRecording(row), ...(await scenesOf(parts, row)), mayDelete: row.mayDelete };
  });

  route('DELETE /recordings/:recordingId', async ({ caller, params }) => {
    const row = await openRecording(parts, caller, params.recordingId);
    if (!row.mayDelete) throw new ApiError('forbidden', 'Only whoever filmed it and the match’s owner can delete a recording.');
    await transaction((tx) => discardRecordings(parts, tx, eq(recordings.id, row.id)));
    await tellPlayers(parts, row.matchId);
    return {};
  });

  route('GET /recordings/:recordingId/media', async ({ caller, params, reply }) => {
    const row = await openComplete(caller, params.recordingId);
    return reply.sendFile(originalFile(row), folderOf(parts, row));
  });

  route('POST /recordings/:recordingId/link', async ({ caller, params }) => {
    const row = await openComplete(caller, params.recordingId);
    return { url: await linkTo(caller, row.id, 'play') };
  });

  route('POST /recordings/:recordingId/download', async ({ caller, params }) => {
    const row = await openComplete(caller, params.recordingId);
    const state = await burnIn(row);
    if (state === 'waiting') return { url: null, burnedIn: true };
    const burnedIn = state === 'ready';
    return { url: await linkTo(caller, row.id, burnedIn ? 'burnedIn' : 'download'), burnedIn };
  });

  route('GET /media/:token', async ({ params, reply }) => {
    const [link] = await db
      .select({ recordingId: mediaLinks.recordingId, kind: mediaLinks.kind, device: devices })
      .from(mediaLinks)
      .innerJoin(devices, eq(devices.id, mediaLinks.deviceId))
      .where(and(eq(mediaLinks.tokenHash, hashOf(params.token)), gt(mediaLinks.expiresAt, clock.now())));
    if (!link) throw notFound('media link');
    const { id: deviceId, userId, kind } = link.device;
    const row = await openComplete({ deviceId, userId, kind }, link.recordingId);
    const file = link.kind === 'burnedIn' ? BURNED_IN_FILE : originalFile(row);
    const name = `padel-${row.startedAt.toISOString().slice(0, 10)}${extname(file)}`;
    if (link.kind !== 'play') void reply.header('content-disposition', `attachment; filename="${name}"`);
    return reply.sendFile(file, folderOf(parts, row));
  });
}
