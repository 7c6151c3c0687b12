import type { SyncEngine } from '@padel/sync';
import { request } from '@/lib/http';
import { removeRecordingFile } from '@/lib/recordingFiles';
import { storage } from '@/lib/storage';
import type { AppThunk } from './reducer';
import { endSession } from './session';

/** Whatever this device keeps for a player has their id in its key or its value. */
async function forgetPlayer(userId: string): Promise<void> {
  for (const key of await storage.keys()) {
    const value = await storage.read<{ id?: string }>(key).catch(() => null);
    if (!JSON.stringify([key, value]).includes(userId)) continue;
    if (key.startsWith('recording:') && value?.id) await removeRecordingFile(value.id);
    await storage.remove(key);
  }
}

/** The server goes first: if it cannot be reached, nothing on the device is lost. */
export const deleteAccount =
  (userId: string, engine: SyncEngine): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await request('DELETE /me', undefined);
    await Promise.allSettled([engine.close({ keepUnsent: false })]);
    await dispatch(endSession('left'));
    await forgetPlayer(userId);
  };
