import { randomInt, randomUUID } from 'node:crypto';
import { and, count, eq, gt, lt, sql, sum, type SQL } from 'drizzle-orm';
import { DAY, HOUR, MINUTE, shifted } from '../../clock';
import type { Core } from '../../core';
import { only, type Db } from '../../db/database';
import { signInCodes, users } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { hashOf } from '../../secrets';
import type { SignIn } from './devices';
import { UNNAMED_PLAYER } from './users';

const CODE_LIFETIME = 10 * MINUTE;
const FAILURES_PER_DAY = 20;
const CODES_PER_HOUR = { email: 20, ip: 1000 };

// The table knows a request only by its hash, so a copy of it is no help in trying all eight digits.
const requestKey = (requestId: string): string => Buffer.from(hashOf(requestId), 'base64url').toString('hex', 0, 16);
const codeHash = (requestId: string, code: string): string => hashOf(`${requestId}:${code}`);

/** Calls for one address take turns, in every process, so that its limits are exact. */
async function lockAddress(tx: Db, email: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(1, hashtext(${email}))`);
}

export function emailCodeRoutes({ app, clock, db, jobs, mailer, route, transaction }: Core, signIn: SignIn): void {
  const sentWithin = (period: number): SQL => gt(signInCodes.createdAt, shifted(clock.now(), -period));

  async function sentThisHour(tx: Db, to: SQL): Promise<number> {
    return only(
      await tx
        .select({ sent: count() })
        .from(signInCodes)
        .where(and(to, sentWithin(HOUR))),
    ).sent;
  }

  route('POST /auth/code', async ({ body: { email, language = 'en' }, request }) => {
    const requestId = randomUUID();
    const code = String(randomInt(100_000_000)).padStart(8, '0');
    const ipHash = hashOf(request.ip);
    await transaction(async (tx) => {
      await lockAddress(tx, email);
      if (
        (await sentThisHour(tx, eq(signInCodes.email, email))) >= CODES_PER_HOUR.email ||
        (await sentThisHour(tx, eq(signInCodes.ipHash, ipHash))) >= CODES_PER_HOUR.ip
      ) {
        throw new ApiError('rate_limited', 'Too many codes were asked for. Try again in an hour.');
      }
      await tx
        .insert(signInCodes)
        .values({ id: requestKey(requestId), email, codeHash: codeHash(requestId, code), ipHash, createdAt: clock.now() });
    });
    await mailer.sendCode({ to: email, code, language }).catch((error: NodeJS.ErrnoException) => {
      app.log.error(`The mail server did not take a sign-in code (${error.code})`);
      throw new ApiError('mail_failed', 'The code could not be sent. Check the address and try again.');
    });
    return { requestId };
  });

  route('POST /auth/verify', async ({ body }) => {
    const thisRequest = eq(signInCodes.id, requestKey(body.requestId));
    const expired = new ApiError('code_expired', 'This code has expired or was used already. Ask for a new one.', 'code');
    const [known] = await db.select({ email: signInCodes.email }).from(signInCodes).where(thisRequest);
    if (!known) throw expired;
    const { email } = known;

    const signedIn = await transaction(async (tx) => {
      await lockAddress(tx, email);
      const [{ failures } = { failures: 0 }] = await tx
        .select({ failures: sum(signInCodes.failures).mapWith(Number) })
        .from(signInCodes)
        .where(and(eq(signInCodes.email, email), sentWithin(DAY + CODE_LIFETIME)));
      if (failures >= FAILURES_PER_DAY)
        throw new ApiError('too_many_attempts', 'Too many wrong codes. Try again tomorrow, or use a passkey.');

      const [sent] = await tx
        .select()
        .from(signInCodes)
        .where(and(thisRequest, sentWithin(CODE_LIFETIME)));
      if (!sent || sent.usedAt) throw expired;
      const right = sent.codeHash === codeHash(body.requestId, body.code);
      await tx
        .update(signInCodes)
        .set(right ? { usedAt: clock.now() } : { failures: sent.failures + 1 })
        .where(thisRequest);
      // Not thrown from here, which would roll back the count of failures.
      if (!right) return null;

      await tx.insert(users).values({ email, displayName: UNNAMED_PLAYER, createdAt: clock.now() }).onConflictDoNothing();
      const { id } = only(await tx.select({ id: users.id }).from(users).where(eq(users.email, email)));
      return signIn(tx, id, { kind: body.deviceKind, name: body.deviceName });
    });
    if (!signedIn) throw new ApiError('wrong_code', 'That is not the code we sent.', 'code');
    return signedIn;
  });

  jobs.define('old sign-in codes', HOUR, async () => {
    await db.delete(signInCodes).where(lt(signInCodes.createdAt, shifted(clock.now(), -DAY - CODE_LIFETIME)));
  });
}
