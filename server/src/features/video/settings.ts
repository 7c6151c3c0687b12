import type { StreamSettings } from '@padel/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { readSettings, type Config } from '../../config';
import type { Db } from '../../db/database';
import { streamSettings } from '../../db/schema';
import type { Parts } from './parts';

export const GB = 1e9;
const DEFAULTS: StreamSettings = { overlayPosition: 'top', colorA: '#0C6A57', colorB: '#C6F24A', resolution: '720p', audio: true };

export type Limits = { maxBytes: number; quotaBytes: number };

export function readLimits({ env }: Config): Limits {
  const gigabytes = z.coerce.number({ error: 'expected a number of gigabytes' }).min(0).max(100_000);
  const values = readSettings(z.object({ RECORDING_MAX_GB: gigabytes.default(8), RECORDING_QUOTA_GB: gigabytes.default(20) }), env);
  return { maxBytes: Math.round(values.RECORDING_MAX_GB * GB), quotaBytes: Math.round(values.RECORDING_QUOTA_GB * GB) };
}

export async function settingsOf(db: Db, userId: string): Promise<StreamSettings> {
  const [saved] = await db.select().from(streamSettings).where(eq(streamSettings.userId, userId));
  return saved ?? DEFAULTS;
}

export function settingsRoutes({ db, route }: Parts): void {
  route('GET /me/stream-settings', ({ caller }) => settingsOf(db, caller.userId));

  route('PUT /me/stream-settings', async ({ caller: { userId }, body }) => {
    await db
      .insert(streamSettings)
      .values({ userId, ...body })
      .onConflictDoUpdate({ target: streamSettings.userId, set: body });
    return body;
  });
}
