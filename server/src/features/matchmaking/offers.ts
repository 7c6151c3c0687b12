import { requestsMatch, sharedWindow, type PlayRequest } from '@padel/rules';
import { and, between, gt, gte, inArray, lt, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { blockedBetween } from '../../access';
import { queryRows, type Db } from '../../db/database';
import { playRequests, users } from '../../db/schema';
import type { Reply } from '../../http/router';
import { publicUserColumns } from '../accounts';
import { boxAround } from '../venues';

export type OpenRequest = PlayRequest & { id: string; userId: string; placeName: string };
type Offer = Reply<'GET /matchmaking'>['items'][number]['offers'][number];

const OFFERS_SHOWN = 20;

/** With each author's level as it is now. */
export async function selectRequests(db: Db, where: SQL | undefined): Promise<OpenRequest[]> {
  // One JSON value, since the drivers take longer over a city's rows than the database does.
  // "offset 0" makes it look up the authors of the few fitting requests, instead of reading all users.
  const [found] = await queryRows<{ rows: OpenRequest[] | null }>(
    db,
    sql`select json_agg(listed order by "from", id) as rows from (
      select play_requests.id, user_id as "userId", place_name as "placeName", lat, lng, radius_km as "radiusKm", users.level,
        level_min as "levelMin", level_max as "levelMax",
        round(date_part('epoch', "from") * 1000) as "from", round(date_part('epoch', "to") * 1000) as "to"
      from play_requests, lateral (select level from users where users.id = user_id offset 0) users
      where ${where ?? sql`true`}) listed`,
  );
  return found?.rows ?? [];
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
