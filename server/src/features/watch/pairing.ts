// The device flow of RFC 8628: the short code only points at a watch, and the token goes to whoever holds the long secret.
import { randomInt } from 'node:crypto';
import { PAIRING_CODE_DIGITS } from '@padel/contract';
import { and, eq, gt, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from '../../clock';
import { only } from '../../db/database';
import { watchPairings, watchPairingTries } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { hashOf, randomToken } from '../../secrets';
import type { Parts } from './parts';

const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_HOUR = 10;
/** Per address, for a club on one Wi-Fi. */
const clubLimit = { config: { rateLimit: { max: 300, timeWindow: HOUR, keyGenerator: ({ ip }: { ip: string }) => ip } } };

export function pairingRoutes({ accounts, clock, db, jobs, realtime, route, transaction }: Parts): void {
  const isFresh = () => gt(watchPairings.expiresAt, clock.now());

  /** Counted before the code is looked at, so that guesses sent at once cannot slip past the limit. */
  async function countTry(userId: string): Promise<void> {
    const now = clock.now();
    await db.delete(watchPairingTries).where(and(eq(watchPairingTries.userId, userId), lte(watchPairingTries.since, shifted(now, -HOUR))));
    const counted = await db
      .insert(watchPairingTries)
      .values({ userId, tries: 1, since: now })
      .onConflictDoUpdate({ target: watchPairingTries.userId, set: { tries: sql`${watchPairingTries.tries} + 1` } })
      .returning();
    if (only(counted).tries > TRIES_PER_HOUR) throw new ApiError('too_many_pairings', 'Too many codes were tried. Try again in an hour.');
  }

  route(
    'POST /watch/pairings',
    async ({ body }) => {
      const secret = randomToken(256);
      const pairing = { secretHash: hashOf(secret), name: body.name || 'Watch', expiresAt: shifted(clock.now(), CODE_LIFE) };
      for (;;) {
        const code = String(randomInt(10 ** PAIRING_CODE_DIGITS)).padStart(PAIRING_CODE_DIGITS, '0');
        const stored = await db
          .insert(watchPairings)
          .values({ ...pairing, code })
          .onConflictDoNothing()
          .returning();
        if (stored.length > 0) return { code, secret };
      }
    },
    clubLimit,
  );

  route(
    'POST /watch/pairings/approve',
    async ({ caller: { userId }, body: { code } }) => {
      await countTry(userId);
      const [approved] = await db
        .update(watchPairings)
        .set({ userId, expiresAt: shifted(clock.now(), CODE_LIFE) })
        .where(and(eq(watchPairings.code, code), isFresh(), or(isNull(watchPairings.userId), eq(watchPairings.userId, userId))))
        .returning();
      if (!approved) throw new ApiError('pairing_unknown', 'No watch shows this code. Check it, or let the watch get a new one.', 'code');
      return approved;
    },
    clubLimit,
  );

  route('POST /watch/pairings/collect', async ({ body: { secret } }) => {
    const isThisPairing = and(eq(watchPairings.secretHash, hashOf(secret)), isFresh());
    const [pairing] = await db.select().from(watchPairings).where(isThisPairing);
    if (!pairing) throw new ApiError('pairing_expired', 'This code has expired. Ask for a new one.');
    if (!pairing.userId) return { account: null };

    return transaction(async (tx) => {
      const [taken] = await tx
        .delete(watchPairings)
        .where(and(isThisPairing, isNotNull(watchPairings.userId)))
        .returning();
      if (!taken?.userId) return { account: null };
      const { token, user } = await accounts.signIn(tx, taken.userId, { kind: 'watch', name: taken.name });
      tx.afterCommit(() => realtime.changed([user.id], 'devices'));
      return { account: { token, userId: user.id, name: user.displayName } };
    });
  });

  jobs.define('expired watch codes', CODE_LIFE, async () => {
    await db.delete(watchPairings).where(lte(watchPairings.expiresAt, clock.now()));
  });
}
