import { MAX_PHOTO_BYTES } from '@padel/contract';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core';
import { avatars, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { randomToken } from '../../secrets';

const SIDE = 320;
const MAX_PIXELS = 64_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const UPLOAD = { bodyLimit: Math.ceil((MAX_PHOTO_BYTES * 4) / 3) + 100, config: { rateLimit: { max: 30, timeWindow: '10 minutes' } } };

/** An upright square. sharp writes no metadata unless it is asked to, so the location goes with the rest. */
async function shrink(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const photo = sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    if (!PHOTO_FORMATS.includes((await photo.metadata()).format)) throw new Error('Not a photo');
    return await photo.resize(SIDE, SIDE).flatten({ background: 'white' }).webp().toBuffer();
  } catch {
    throw new ApiError('unreadable_photo', `image: must be a whole JPEG, PNG or WebP of up to ${MAX_PIXELS / 1e6} megapixels`, 'image');
  }
}

export function avatarRoutes({ db, realtime, route, transaction }: Core): void {
  async function setAvatar(userId: string, image: Buffer | null): Promise<{ avatarUrl: string | null }> {
    const key = randomToken(128);
    const avatarUrl = image && `/api/avatars/${key}`;
    await transaction(async (tx) => {
      await tx.update(users).set({ avatarUrl }).where(eq(users.id, userId));
      await tx.delete(avatars).where(eq(avatars.userId, userId));
      if (image) await tx.insert(avatars).values({ userId, key, image });
    });
    realtime.changed([userId], 'me');
    return { avatarUrl };
  }

  route('PUT /me/avatar', async ({ caller, body }) => setAvatar(caller.userId, await shrink(Buffer.from(body.image, 'base64'))), UPLOAD);

  route('DELETE /me/avatar', ({ caller }) => setAvatar(caller.userId, null));

  // An image tag sends no token, so the random address is what keeps a photo among signed-in players.
  route('GET /avatars/:key', async ({ params, reply }) => {
    const [avatar] = await db.select({ image: avatars.image }).from(avatars).where(eq(avatars.key, params.key));
    if (!avatar) throw notFound('photo');
    reply.type('image/webp').header('cache-control', 'private, max-age=2592000, immutable');
    return avatar.image;
  });
}
