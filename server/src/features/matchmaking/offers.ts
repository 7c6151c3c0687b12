import { requestsMatch, sharedWindow, type PlayRequest } from '@padel/rules';
import { and, between, eq, gt, gte, inArray, lt, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import type { Db } from '../../db/database';
import { playRequests, users } from '../../db/schema';
import type { Reply } from '../../http/router';
import { publicUserColumns } from '../accounts';
import { boxAround } from '../venues';

export type OpenRequest = PlayRequest & { id: string; userId: string; placeName: string };
type Offer = Reply<'GET /matchmaking'>['items'][number]['offers'][number];

const OFFERS_SHOWN = 20;

/** With each author's level as it is now. */
export async function selectRequests(db: Db, where: SQL | undefined): Promise<OpenRequest[]> {
  const rows = await db
    .select({ request: playRequests, level: users.level })
    .from(playRequests)
    .innerJoin(users, eq(users.id, playRequests.userId))
    .where(where)
    .orderBy(playRequests.from, playRequests.id);
  return rows.map(({ request, level }) => ({ ...request, level, from: request.from.getTime(), to: request.to.getTime() }));
}

/** The database narrows the field, and the rule decides. */
export async function matchesFor(db: Db, own: OpenRequest, now: number, among?: SQL): Promise<OpenRequest[]> {
  const { south, north, west, east } = boxAround(own, own.radiusKm);
  const nearby = and(between(playRequests.lat, south, north), between(playRequests.lng, west, east));
  const inTime = and(lt(playRequests.from, new Date(own.to)), gt(playRequests.to, new Date(own.from)));
  const inRange = and(
    lte(playRequests.levelMin, own.level),
    gte(playRequests.levelMax, own.level),
    between(users.level, own.levelMin, own.levelMax),
  );
  const welcome = and(ne(playRequests.userId, own.userId), not(blockedBetween(own.userId, sql`${playRequests.userId}`)));
  const candidates = await selectRequests(db, and(among, nearby, inTime, inRange, welcome));
  return candidates.filter((other) => requestsMatch(own, other, now));
}

export async function offersFor(db: Db, own: OpenRequest, now: number): Promise<Offer[]> {
  const gap = ({ level }: OpenRequest): number => Math.abs(level - own.level);
  const best = (await matchesFor(db, own, now)).sort((a, b) => gap(a) - gap(b)).slice(0, OFFERS_SHOWN);
  const authorIds = best.map(({ userId }) => userId);
  const authors = await db.select(publicUserColumns).from(users).where(inArray(users.id, authorIds));
  return best.flatMap((other) => {
    const user = authors.find(({ id }) => id === other.userId);
    const window = sharedWindow(own, other, now);
    return user && window ? [{ id: other.id, user, from: new Date(window.from), to: new Date(window.to) }] : [];
  });
}
