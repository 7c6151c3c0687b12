import type { DeviceKind, me } from '@padel/contract';
import { and, desc, eq, notInArray, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Core } from '../../core';
import { only, type Db } from '../../db/database';
import { devices, users } from '../../db/schema';
import { notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { hashOf, randomToken } from '../../secrets';
import { toMe } from './users';

const MAX_DEVICES = 100;
const DEFAULT_NAMES: Record<DeviceKind, string> = { phone: 'Phone', web: 'Browser', watch: 'Watch' };

export type SignIn = (
  db: Db,
  userId: string,
  device: { kind?: DeviceKind; name?: string },
) => Promise<{ token: string; user: z.output<typeof me> }>;

export function deviceRoutes({ bus, clock, db, realtime, route }: Core): SignIn {
  async function revoke(handle: Db, userId: string, which: SQL): Promise<number> {
    const revoked = await handle
      .delete(devices)
      .where(and(eq(devices.userId, userId), which))
      .returning({ id: devices.id });
    if (revoked.length > 0) bus.publish('devicesRevoked', { deviceIds: revoked.map(({ id }) => id) });
    realtime.changed([userId], 'devices');
    return revoked.length;
  }

  route('GET /me/devices', async ({ caller }) => {
    const rows = await db.select().from(devices).where(eq(devices.userId, caller.userId)).orderBy(desc(devices.lastSeenAt));
    return wholeList(rows.map((device) => ({ ...device, current: device.id === caller.deviceId })));
  });

  route('DELETE /me/devices/:id', async ({ caller, params }) => {
    if (!(await revoke(db, caller.userId, eq(devices.id, params.id)))) throw notFound('device');
    return {};
  });

  route('POST /auth/sign-out', async ({ caller }) => {
    await revoke(db, caller.userId, eq(devices.id, caller.deviceId));
    return {};
  });

  return async (handle, userId, { kind = 'phone', name }) => {
    const token = randomToken(256);
    const now = clock.now();
    const recent = handle.select({ id: devices.id }).from(devices).where(eq(devices.userId, userId));
    await revoke(handle, userId, notInArray(devices.id, recent.orderBy(desc(devices.lastSeenAt)).limit(MAX_DEVICES - 1)));
    await handle
      .insert(devices)
      .values({ userId, tokenHash: hashOf(token), kind, name: name || DEFAULT_NAMES[kind], createdAt: now, lastSeenAt: now });
    return { token, user: toMe(only(await handle.select().from(users).where(eq(users.id, userId)))) };
  };
}
