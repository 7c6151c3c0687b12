import { createStore, delMany, getMany, keys } from 'idb-keyval';
import type { RecordingFile } from './recordingFiles';

/** A recording is kept in parts, keyed by `[id, index]`. */
export const recordingParts = createStore('recordings', 'parts');

const keysOf = async (id: string): Promise<[string, number][]> =>
  (await keys<[string, number]>(recordingParts)).filter(([owner]) => owner === id);

/** Waits while any tab is still writing this recording. */
export async function openRecordingFile(id: string): Promise<RecordingFile> {
  const parts = await navigator.locks.request(id, async () => getMany<Blob>(await keysOf(id), recordingParts));
  const whole = new Blob(parts.filter((part) => part !== undefined));
  return { size: whole.size, read: (start, end) => whole.slice(start, end) };
}

export async function removeRecordingFile(id: string): Promise<void> {
  await delMany(await keysOf(id), recordingParts);
}
