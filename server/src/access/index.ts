// Deny by default: the contract names each route's audience and role, and this module alone decides who has them.
import type { Audience, DeviceKind, MatchRole } from '@padel/contract';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DAY, shifted, type Clock } from '../clock';
import type { Db } from '../db/database';
import { devices, liveLinks, matches, matchPlayers, matchTombstones } from '../db/schema';
import { ApiError, notFound } from '../http/errors';
import type { Bus } from '../realtime/bus';
import { hashOf, randomToken } from '../secrets';
import { holds, maySeeMatch } from './relations';

export * from './relations';

/** `deviceId` is the row of the token, not the name that a device gives itself in events. */
export type Caller = { userId: string; deviceId: string; kind: DeviceKind };

export type Access = {
  /** Known to this process and to whoever can read its DATA_DIR. */
  operatorSecret: string;
  admit(audience: Audience, authorization: string | undefined): Promise<Caller | null>;
  callerOf(token: string | undefined): Promise<Caller>;
  /** Gives the caller's highest role, and throws if that is less than the one asked for. */
  requireMatchRole(caller: Caller | null, matchId: string, role: MatchRole): Promise<MatchRole>;
  /** The match that a live link shows. Throws if the link is unknown, revoked or expired. */
  matchOfLink(token: string): Promise<string>;
};

type Members = { ownerId: string; playerIds: (string | null)[] };

// The bus clears these caches at once. The expiry covers a message lost between processes.
const CACHE = { max: 20_000, ttl: 60_000 };
const ROLES: MatchRole[] = ['viewer', 'player', 'owner'];
const LINK_TOKEN = /^[\w-]{22}$/;

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function matchDeleted(): ApiError {
  return new ApiError('match_deleted', 'This match was deleted.');
}

export function createAccess(db: Db, bus: Bus, clock: Clock): Access {
  const operatorSecret = randomToken(256);

  // `ignoreFetchAbort` lets a look-up that was under way during a change answer its caller without being kept.
  const callers = new LRUCache<string, Caller>({
    ...CACHE,
    ignoreFetchAbort: true,
    async fetchMethod(tokenHash) {
      const [caller] = await db
        .update(devices)
        .set({ lastSeenAt: clock.now() })
        .where(eq(devices.tokenHash, tokenHash))
        .returning({ userId: devices.userId, deviceId: devices.id, kind: devices.kind });
      return caller;
    },
  });
  const members = new LRUCache<string, Members>(CACHE);
  let changes = 0;

  bus.on('devicesRevoked', ({ deviceIds }) => {
    for (const [tokenHash, caller] of [...callers.entries()]) if (deviceIds.includes(caller.deviceId)) callers.delete(tokenHash);
  });
  bus.on('accessChanged', ({ matchIds = [] }) => {
    changes++;
    for (const matchId of matchIds) members.delete(matchId);
  });

  async function callerOf(token: string | undefined): Promise<Caller> {
    const caller = token && (await callers.fetch(hashOf(token)));
    if (!caller) throw new ApiError('unauthorized', 'Sign in first: the bearer token is missing, unknown or revoked.');
    return caller;
  }

  async function loadMembers(matchId: string): Promise<Members | undefined> {
    const changesBefore = changes;
    const seats = await db
      .select({ ownerId: matches.ownerId, userId: matchPlayers.userId })
      .from(matches)
      .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
      .where(eq(matches.id, matchId));
    const found = seats[0] && { ownerId: seats[0].ownerId, playerIds: seats.map((seat) => seat.userId) };
    if (changes === changesBefore) members.set(matchId, found);
    return found;
  }

  function memberRole(userId: string, found: Members | undefined): MatchRole | undefined {
    if (found?.ownerId === userId) return 'owner';
    return found?.playerIds.includes(userId) ? 'player' : undefined;
  }

  async function roleIn({ userId, kind }: Caller, matchId: string): Promise<MatchRole> {
    const role = memberRole(userId, members.get(matchId)) ?? memberRole(userId, await loadMembers(matchId));
    if (role) return role;
    if (kind !== 'watch' && (await holds(db, maySeeMatch(userId, matchId)))) return 'viewer';
    const [tombstone] = await db.select().from(matchTombstones).where(eq(matchTombstones.id, matchId));
    throw tombstone?.playerIds.includes(userId) ? matchDeleted() : notFound('match');
  }

  return {
    operatorSecret,
    callerOf,

    async admit(audience, authorization) {
      if (audience === 'public') return null;
      const token = bearerToken(authorization);
      if (audience === 'operator') {
        if (hashOf(token ?? '') !== hashOf(operatorSecret)) throw notFound('route');
        return null;
      }
      const caller = await callerOf(token);
      if (caller.kind === 'watch' && audience !== 'scorer') throw new ApiError('forbidden', 'A watch can only score matches.');
      return caller;
    },

    async requireMatchRole(caller, matchId, needed) {
      if (!caller) throw notFound('match');
      const role = await roleIn(caller, matchId);
      if (ROLES.indexOf(role) >= ROLES.indexOf(needed)) return role;
      throw new ApiError('forbidden', needed === 'owner' ? 'Only the match’s owner can do this.' : 'Only the match’s players can do this.');
    },

    async matchOfLink(token) {
      const [match] = LINK_TOKEN.test(token)
        ? await db
            .select({ id: matches.id, endedAt: matches.endedAt })
            .from(liveLinks)
            .innerJoin(matches, eq(matches.id, liveLinks.matchId))
            .where(eq(liveLinks.token, token))
        : [];
      if (!match || (match.endedAt && shifted(match.endedAt, DAY) <= clock.now())) throw notFound('live link');
      return match.id;
    },
  };
}
