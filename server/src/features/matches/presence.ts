import type { presence } from '@padel/contract';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { HOUR, MINUTE, shifted } from '../../clock';
import { matchDevices, matches, users } from '../../db/schema';
import type { Parts } from './parts';

/** Records that a device is on the match, and tells those who follow it. */
export type Attend = (caller: Caller, matchId: string, deviceId: string) => Promise<z.output<typeof presence>>;

const PRESENT_FOR = MINUTE;
const MAX_DEVICES_SHOWN = 20;
const AUDIENCE_SETTLES_MS = 500;

export function presenceRoutes({ app, clock, db, jobs, realtime, route }: Parts): Attend {
  async function announcePresence(matchId: string): ReturnType<Attend> {
    const { deviceId, kind, userId, lastSeenAt } = matchDevices;
    const devices = await db
      .select({ deviceId, kind, userId, lastSeenAt, name: users.displayName })
      .from(matchDevices)
      .innerJoin(users, eq(users.id, userId))
      .where(and(eq(matchDevices.matchId, matchId), gt(lastSeenAt, shifted(clock.now(), -PRESENT_FOR))))
      .orderBy(desc(lastSeenAt))
      .limit(MAX_DEVICES_SHOWN);
    const now = { matchId, devices, watching: await realtime.countWatching(matchId) };
    realtime.toPlayers(matchId, 'match:presence', now);
    return now;
  }

  // A crowd that joins at once is announced once.
  const pending = new Map<string, NodeJS.Timeout>();
  let closing = false;
  realtime.onAudienceChange((matchId) => {
    if (closing || pending.has(matchId)) return;
    const tell = (): void => {
      pending.delete(matchId);
      announcePresence(matchId).catch((error: unknown) => app.log.warn({ err: error }, 'The audience could not be announced'));
    };
    pending.set(matchId, setTimeout(tell, AUDIENCE_SETTLES_MS));
  });
  app.addHook('preClose', async () => {
    closing = true;
    pending.forEach(clearTimeout);
  });

  const attend: Attend = async ({ userId, kind }, matchId, deviceId) => {
    const now = clock.now();
    const live = and(eq(matches.id, matchId), eq(matches.state, 'live'));
    if ((await db.update(matches).set({ lastContactAt: now }).where(live).returning({ id: matches.id })).length > 0) {
      await db
        .insert(matchDevices)
        .values({ matchId, userId, deviceId, kind, lastSeenAt: now })
        .onConflictDoUpdate({ target: [matchDevices.matchId, matchDevices.userId, matchDevices.deviceId], set: { lastSeenAt: now } });
      realtime.toMatch(matchId, 'match:contact', { matchId, lastContactAt: now });
    }
    return announcePresence(matchId);
  };

  route('POST /matches/:id/presence', ({ caller, params, body }) => attend(caller, params.id, body.deviceId));

  jobs.define('absent devices', HOUR, async () => {
    await db.delete(matchDevices).where(lt(matchDevices.lastSeenAt, shifted(clock.now(), -PRESENT_FOR)));
  });

  return attend;
}
