import type { OverlayLook, Recording, VideoType } from '@padel/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { http, request, toApiError, type ApiError } from '@/lib/http';
import { openRecordingFile, removeRecordingFile } from '@/lib/recordingFiles';
import { createSignal } from '@/lib/signal';
import { storage } from '@/lib/storage';
import { useMe } from './session';

/** A recording that the server does not have in full yet. */
export type LocalRecording = {
  id: string;
  userId: string;
  matchId: string;
  mimeType: VideoType;
  startedAt: string;
  durationSec: number;
  look: OverlayLook;
  state: 'recording' | 'uploading' | 'failed';
  progress: number;
  error?: ApiError;
};

const PREFIX = 'recording:';
/** Chunks start small and double while they go quickly, so that a weak signal still gets some through. */
const CHUNK_BYTES = { first: 64 * 1024, most: 2 * 1024 * 1024 };
const QUICK_MS = 10_000;
const CHUNK_TIMEOUT_MS = 120_000;
const TICK_MS = 1000;

const kept = createSignal<Record<string, LocalRecording>>({});
let restored: Promise<void> | undefined;

const show = (recording: LocalRecording): void => kept.set({ ...kept.get(), [recording.id]: recording });

function update(id: string, change: Partial<LocalRecording>): void {
  const known = kept.get()[id];
  if (!known) return;
  show({ ...known, ...change });
  // The entry was stored before filming began. Missing an update costs no footage.
  storage.write(PREFIX + id, kept.get()[id]).catch(() => undefined);
}

async function forget(id: string): Promise<void> {
  kept.set(Object.fromEntries(Object.entries(kept.get()).filter(([other]) => other !== id)));
  await removeRecordingFile(id);
  await storage.remove(PREFIX + id);
}

/** Whatever was under way when the app closed waits for Retry, unless its match is deleted. */
async function restore(): Promise<void> {
  for (const key of await storage.keys(PREFIX)) {
    const stored = await storage.read<LocalRecording>(key);
    if (!stored || kept.get()[stored.id]) continue;
    show({ ...stored, state: 'failed' });
    request('GET /matches/:id/recordings', { params: { id: stored.matchId } }).catch((error: ApiError) =>
      error.code === 'match_deleted' ? forget(stored.id) : undefined,
    );
  }
}

/** Sends what the server lacks. The device's copy goes only once the server has all of it. */
export async function upload(id: string): Promise<void> {
  const local = kept.get()[id];
  if (!local || local.state === 'uploading') return;
  update(id, { state: 'uploading', error: undefined });
  try {
    const { size, read } = await openRecordingFile(id);
    if (size === 0) throw { code: 'recording_empty' };
    const { matchId, mimeType, startedAt, durationSec, look } = local;
    let remote = await request('POST /recordings', { body: { id, matchId, mimeType, startedAt, durationSec, look, sizeBytes: size } });
    let length = CHUNK_BYTES.first;
    while (remote.state === 'uploading') {
      const offset = remote.receivedBytes;
      const sentAt = Date.now();
      update(id, { progress: offset / size });
      const options = { params: { offset }, headers: { 'Content-Type': 'application/octet-stream' }, timeout: CHUNK_TIMEOUT_MS };
      remote = (await http.patch<Recording>(`/api/recordings/${id}`, read(offset, Math.min(size, offset + length)), options)).data;
      if (Date.now() - sentAt < QUICK_MS) length = Math.min(length * 2, CHUNK_BYTES.most);
    }
    // A Wi-Fi sign-in page answers 200 too.
    if (remote.state !== 'ready') throw { status: 0, code: 'network' };
    await forget(id);
  } catch (error) {
    update(id, { state: 'failed', error: toApiError(error) });
  }
}

export async function discardLocal(id: string): Promise<void> {
  await forget(id);
  // The server drops an unfinished upload by itself in the end.
  await request('DELETE /recordings/:recordingId', { params: { recordingId: id } }).catch(() => undefined);
}

/** Follows a take that has just begun, and uploads it when `finished` settles. It rejects if the device could not keep it. */
export async function keepRecording(
  details: Pick<LocalRecording, 'id' | 'userId' | 'matchId' | 'mimeType' | 'look'>,
  finished: Promise<void>,
): Promise<void> {
  const { id } = details;
  const start = Date.now();
  const recording: LocalRecording = {
    ...details,
    startedAt: new Date(start).toISOString(),
    durationSec: 0,
    state: 'recording',
    progress: 0,
  };
  const tick = (): void => update(id, { durationSec: Math.ceil((Date.now() - start) / 1000) });
  const timer = setInterval(tick, TICK_MS);
  show(recording);
  const end = (): void => {
    clearInterval(timer);
    tick();
    void upload(id);
  };
  await Promise.all([storage.write(PREFIX + id, recording), finished.finally(end)]);
}

export function useLocalRecordings(matchId: string): LocalRecording[] {
  const me = useMe();
  const all = useSyncExternalStore(kept.subscribe, kept.get);
  useEffect(() => void (restored ??= restore()), []);
  return Object.values(all).filter((recording) => recording.matchId === matchId && recording.userId === me.id);
}
