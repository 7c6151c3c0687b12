import { z } from 'zod';
import { publicUser } from './accounts';
import { done, id, linkReach, list, pageQuery, text, time } from './fields';
import { match } from './matches';
import type { Routes } from './route';

/** Another player and what they are to the caller. `requestId` is the open request between the two. */
export const relatedUser = publicUser.extend({
  relation: z.enum(['self', 'none', 'sent', 'received', 'friend']),
  requestId: id.nullable(),
});

/** Matches with one other player, from the caller's side. An Americano has no fixed sides, so it counts in `played` alone. */
export const playRecord = z.object({ played: z.int(), wonWith: z.int(), lostWith: z.int(), wonAgainst: z.int(), lostAgainst: z.int() });

const friend = publicUser.extend({ record: playRecord });
const friendRequest = z.object({ id, direction: z.enum(['received', 'sent']), user: publicUser, createdAt: time });
const friendCode = z.object({ code: z.string(), url: z.string(), reach: linkReach });

const addressee = z
  .object({
    username: text(60)
      .overwrite((name) => name.replace(/^@/, '').toLowerCase())
      .optional(),
    code: text(100).optional(),
    userId: id.optional(),
  })
  .refine((given) => Object.values(given).filter(Boolean).length === 1, 'needs one of username, code and userId');

export const friendRoutes = {
  'GET /friends': { summary: 'Your friends, usual partners first', access: 'user', query: pageQuery, reply: list(friend) },
  'DELETE /friends/:userId': { summary: 'End a friendship', access: 'user', reply: done },
  'GET /friends/playing': { summary: 'Matches that friends are playing now without you', access: 'user', reply: list(match) },
  'GET /friends/suggestions': {
    summary: 'People you played with who are not your friends yet, latest first',
    access: 'user',
    reply: list(relatedUser.extend({ played: z.int() })),
  },
  'GET /friends/requests': {
    summary: 'Open requests: the received ones, then the sent ones. `received` counts all pages',
    access: 'user',
    query: pageQuery,
    reply: list(friendRequest).extend({ received: z.int() }),
  },
  'POST /friends/requests': {
    summary: 'Send a friend request. If that player has already asked you, you become friends',
    access: 'user',
    body: addressee,
    reply: z.object({ id, state: z.enum(['pending', 'accepted']) }),
    status: 201,
  },
  'POST /friends/requests/:id/accept': { summary: 'Accept a request', access: 'user', reply: done },
  'POST /friends/requests/:id/decline': { summary: 'Decline a request; its sender gets no notification', access: 'user', reply: done },
  'DELETE /friends/requests/:id': { summary: 'Cancel a request that you sent', access: 'user', reply: done },
  'GET /me/friend-code': { summary: 'The link in your QR code', access: 'user', reply: friendCode },
  'POST /me/friend-code': { summary: 'Replace your QR code; the old one stops working', access: 'user', reply: friendCode },
  'GET /friend-codes/:code': { summary: 'Whose code this is', access: 'user', reply: relatedUser },
  'GET /blocks': { summary: 'The players you have blocked', access: 'user', query: pageQuery, reply: list(publicUser) },
  'PUT /blocks/:userId': { summary: 'Block a player, which also ends a friendship', access: 'user', reply: done },
  'DELETE /blocks/:userId': { summary: 'Unblock a player', access: 'user', reply: done },
} satisfies Routes;

export const friendErrors = {
  own_account: 400,
  request_pending: 409,
  already_friends: 409,
} as const;

export type RelatedUser = z.input<typeof relatedUser>;
export type PlayRecord = z.input<typeof playRecord>;
export type Friend = z.input<typeof friend>;
export type FriendRequest = z.input<typeof friendRequest>;
