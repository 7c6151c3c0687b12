import type { Tx } from '../../db/database';
import { createBurner } from './burn-in';
import { cleanUpRecordings, discardRecordingsOf } from './clean-up';
import type { Parts } from './parts';
import { playbackRoutes } from './playback';
import { createRelay } from './relay';
import { readLimits, settingsRoutes } from './settings';
import { streamRoutes } from './streams';
import { uploadRoutes, usageOf } from './uploads';

export type Video = { discardRecordingsOf(tx: Tx, userId: string): Promise<void> };

export function videoFeature(parts: Parts): Video {
  const limits = readLimits(parts.config);
  const relay = createRelay(parts);
  settingsRoutes(parts);
  streamRoutes(parts, relay);
  uploadRoutes(parts, limits);
  playbackRoutes(parts, createBurner(parts));
  cleanUpRecordings(parts);
  parts.route('GET /video', async ({ caller }) => ({
    streaming: relay.installed,
    ...limits,
    usedBytes: (await usageOf(parts.db, caller.userId)).bytes,
  }));
  return { discardRecordingsOf: (tx, userId) => discardRecordingsOf(parts, tx, userId) };
}
