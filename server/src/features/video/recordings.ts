import { join } from 'node:path';
import type { recording, VideoType } from '@padel/contract';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { recordings } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import type { Parts } from './parts';

export type RecordingRow = typeof recordings.$inferSelect;
export type MatchRecording = RecordingRow & { matchId: string };

export const CONTAINERS: Record<VideoType, { extension: string; demuxer: string }> = {
  'video/mp4': { extension: 'mp4', demuxer: 'mov' },
  'video/quicktime': { extension: 'mov', demuxer: 'mov' },
  'video/webm': { extension: 'webm', demuxer: 'matroska' },
};

export const BURNED_IN_FILE = 'scored.mp4';

export const originalFile = ({ mimeType }: RecordingRow): string => `original.${CONTAINERS[mimeType].extension}`;

export const folderOf = ({ media }: Parts, row: RecordingRow): string => join(media.folder, row.folder);

export const isComplete = (row: RecordingRow): boolean => row.receivedBytes === row.sizeBytes;

export function toRecording(row: MatchRecording): z.output<typeof recording> {
  return { ...row, state: isComplete(row) ? 'ready' : 'uploading', mediaUrl: `/api/recordings/${row.id}/media` };
}

/** For the match's owner and players. To anyone else, a friend who may see the match included, it does not exist. */
export async function openRecording({ access, db }: Parts, caller: Caller, id: string): Promise<MatchRecording & { mayDelete: boolean }> {
  const [row] = await db.select().from(recordings).where(eq(recordings.id, id));
  if (!row?.matchId) throw notFound('recording');
  const role = await access.requireMatchRole(caller, row.matchId, 'player').catch((error: unknown) => {
    throw error instanceof ApiError ? notFound('recording') : error;
  });
  return { ...row, matchId: row.matchId, mayDelete: role === 'owner' || row.userId === caller.userId };
}

export async function tellPlayers({ matches, realtime }: Parts, matchId: string): Promise<void> {
  const { ownerId, players } = await matches.view(null, matchId);
  realtime.changed([ownerId, ...players.flatMap(({ userId }) => userId ?? [])], 'recordings');
}
