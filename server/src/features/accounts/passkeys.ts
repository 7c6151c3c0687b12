import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import { HOUR, MINUTE, shifted } from '../../clock';
import type { Core } from '../../core';
import { only } from '../../db/database';
import { passkeyChallenges, passkeys, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { wholeList } from '../../http/paging';
import type { SignIn } from './devices';

const CHALLENGE_LIFETIME = 5 * MINUTE;
const MAX_PASSKEYS = 20;
const SIGN_IN_LIMIT = { config: { rateLimit: { max: 300 } } };

// Large, and not needed until someone uses a passkey.
const webauthn = () => import('@simplewebauthn/server');

function refuse(reason: string): never {
  throw new ApiError('passkey_refused', `The passkey was refused: ${reason}`);
}

export function passkeyRoutes({ clock, config, db, jobs, route, site }: Core, signIn: SignIn): void {
  // Passkeys need HTTPS or localhost, so a server with no public address offers them on its own machine.
  const origin = (): string => config.publicUrl ?? site.localUrl();
  const rpID = (): string => new URL(origin()).hostname;

  async function issue(
    userId: string | null,
    options: { challenge: string },
  ): Promise<{ challengeId: string; options: Record<string, unknown> }> {
    const expiresAt = shifted(clock.now(), CHALLENGE_LIFETIME);
    const { id } = only(await db.insert(passkeyChallenges).values({ userId, challenge: options.challenge, expiresAt }).returning());
    return { challengeId: id, options };
  }

  /** Uses the challenge up. */
  async function expectations(
    id: string,
    userId: string | null,
  ): Promise<{ expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string }> {
    const { id: challengeId, userId: holder, expiresAt } = passkeyChallenges;
    const [issued] = await db
      .delete(passkeyChallenges)
      .where(and(eq(challengeId, id), userId ? eq(holder, userId) : isNull(holder), gt(expiresAt, clock.now())))
      .returning();
    if (!issued) refuse('its challenge has expired. Try again.');
    const { androidFingerprint } = config.nativeApp;
    const android = androidFingerprint
      ? [`android:apk-key-hash:${Buffer.from(androidFingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`]
      : [];
    return { expectedChallenge: issued.challenge, expectedOrigin: [origin(), ...android], expectedRPID: rpID() };
  }

  const passkeysOf = (userId: string) => db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(desc(passkeys.createdAt));

  route('GET /me/passkeys', async ({ caller }) => wholeList(await passkeysOf(caller.userId)));

  route('POST /me/passkeys/options', async ({ caller }) => {
    const user = only(await db.select().from(users).where(eq(users.id, caller.userId)));
    const existing = await passkeysOf(user.id);
    if (existing.length >= MAX_PASSKEYS) refuse(`an account can have ${MAX_PASSKEYS}. Remove one first.`);
    const options = await (
      await webauthn()
    ).generateRegistrationOptions({
      rpName: 'Padel Scoring Social',
      rpID: rpID(),
      userID: new TextEncoder().encode(user.id),
      userName: user.username ?? user.displayName,
      userDisplayName: user.displayName,
      excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return issue(user.id, options);
  });

  route('POST /me/passkeys', async ({ caller: { userId }, body }) => {
    const expected = await expectations(body.challengeId, userId);
    const { registrationInfo } = await (
      await webauthn()
    )
      .verifyRegistrationResponse({ ...expected, response: body.credential as unknown as RegistrationResponseJSON })
      .catch((error: Error) => refuse(error.message));
    if (!registrationInfo) refuse('its signature is wrong.');
    const { id: credentialId, publicKey, counter } = registrationInfo.credential;
    const [added] = await db
      .insert(passkeys)
      .values({ userId, credentialId, publicKey: Buffer.from(publicKey), counter, name: body.name || 'Passkey', createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    return added ?? refuse('it is registered already.');
  });

  route('DELETE /me/passkeys/:id', async ({ caller, params }) => {
    const mine = and(eq(passkeys.id, params.id), eq(passkeys.userId, caller.userId));
    if ((await db.delete(passkeys).where(mine).returning()).length === 0) throw notFound('passkey');
    return {};
  });

  route(
    'POST /auth/passkey/options',
    async () => issue(null, await (await webauthn()).generateAuthenticationOptions({ rpID: rpID(), userVerification: 'required' })),
    SIGN_IN_LIMIT,
  );

  route('POST /auth/passkey/verify', async ({ body }) => {
    const expected = await expectations(body.challengeId, null);
    const [passkey] = await db.select().from(passkeys).where(eq(passkeys.credentialId, body.credential.id));
    if (!passkey) refuse('this server does not know it. Sign in by e-mail and add it again.');
    const credential = { id: passkey.credentialId, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter };
    const { verified, authenticationInfo } = await (
      await webauthn()
    )
      .verifyAuthenticationResponse({ ...expected, credential, response: body.credential as unknown as AuthenticationResponseJSON })
      .catch((error: Error) => refuse(error.message));
    if (!verified) refuse('its signature is wrong.');
    await db.update(passkeys).set({ counter: authenticationInfo.newCounter, lastUsedAt: clock.now() }).where(eq(passkeys.id, passkey.id));
    return signIn(db, passkey.userId, { kind: body.deviceKind, name: body.deviceName });
  });

  jobs.define('old passkey challenges', HOUR, async () => {
    await db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, clock.now()));
  });
}
