import { z } from 'zod';
import { publicUser } from './accounts';
import { list, pageQuery, text } from './fields';
import { playRecord, relatedUser } from './friends';
import { match } from './matches';
import type { Routes } from './route';

export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;

const profile = relatedUser.extend({
  /** `some` holds the first few by name. */
  mutualFriends: z.object({ count: z.int(), some: z.array(publicUser) }),
  /** For friends only. */
  record: playRecord.nullable(),
});

const avatar = z.object({ avatarUrl: z.string().nullable() });

export const profileRoutes = {
  'GET /users': {
    summary: 'Find players by the start of their username or of a word in their name',
    access: 'user',
    query: pageQuery.extend({ q: text(100).optional() }),
    reply: list(relatedUser),
  },
  'GET /users/:id': { summary: 'A player’s profile', access: 'user', reply: profile },
  'GET /users/:id/matches': { summary: 'A friend’s past matches, newest first', access: 'user', query: pageQuery, reply: list(match) },
  'PUT /me/avatar': {
    summary: 'Set your photo from a JPEG, PNG or WebP in base64. It is shrunk and its metadata is dropped',
    access: 'user',
    body: z.object({ image: z.string().min(1) }),
    reply: avatar,
  },
  'DELETE /me/avatar': { summary: 'Remove your photo', access: 'user', reply: avatar },
  'GET /avatars/:key': { summary: 'A profile photo, for whoever was given its address', access: 'public' },
} satisfies Routes;

export const profileErrors = { unreadable_photo: 415 } as const;

export type Profile = z.input<typeof profile>;
