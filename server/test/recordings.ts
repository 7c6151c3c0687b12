import { randomUUID } from 'node:crypto';
import type { Client } from '../src/client';
import type { TestServer } from './harness';

export const announcement = (matchId: string, more = {}) => ({
  id: randomUUID(),
  matchId,
  mimeType: 'video/webm' as const,
  sizeBytes: 10,
  startedAt: new Date().toISOString(),
  durationSec: 60,
  ...more,
});

export function sendChunk(t: TestServer, { token }: { token: string }, id: string, offset: number, payload: string) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' };
  return t.server.app.inject({ method: 'PATCH', url: `/api/recordings/${id}?offset=${offset}`, headers, payload });
}

/** A complete recording whose file holds the ten digits. */
export async function uploadRecording(t: TestServer, player: Client & { token: string }, matchId: string, more = {}) {
  const { id } = await player.call('POST /recordings', { body: announcement(matchId, more) });
  await sendChunk(t, player, id, 0, '0123456789');
  return { recordingId: id };
}
