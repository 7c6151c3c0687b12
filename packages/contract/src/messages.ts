import { z } from 'zod';
import { publicUser } from './accounts';
import { done, id, list, pageQuery, text, time } from './fields';
import { liveMatch } from './matches';
import type { Routes } from './route';

export const MAX_MESSAGE_LENGTH = 2000;

const attachment = z.object({ type: z.enum(['friend', 'session', 'tournament', 'match']), refId: id });

const card = z.discriminatedUnion('type', [
  z.object({ type: z.literal('friend'), user: publicUser }),
  z.object({
    type: z.literal('session'),
    id,
    title: z.string(),
    startAt: time,
    cancelled: z.boolean(),
    /** For a reader who is not in the session yet, when its host sent the card. */
    joinCode: z.string().nullable(),
  }),
  z.object({ type: z.literal('tournament'), id, name: z.string(), startDate: z.string(), venue: z.string() }),
  z.object({ type: z.literal('match'), id, match: liveMatch.omit({ matchId: true }) }),
]);

const messageText = z.object({ id, threadId: id, senderId: id, body: z.string(), attachment: attachment.nullable(), createdAt: time });

/** `card` is null when what is attached is gone, or is not for this reader. */
const message = messageText.extend({ read: z.boolean(), card: card.nullable() });

const thread = z.object({ id, user: publicUser, last: messageText.nullable(), lastAt: time, unread: z.int() });

const newMessage = z
  .object({ id, body: text(MAX_MESSAGE_LENGTH).default(''), attachment: attachment.nullish() })
  .refine((sent) => sent.body || sent.attachment, { path: ['body'], message: 'needs text or an attachment' });

export const messageRoutes = {
  'GET /threads': { summary: 'Your conversations, latest first', access: 'user', query: pageQuery, reply: list(thread) },
  'GET /threads/unread': { summary: 'How many messages you have not read', access: 'user', reply: z.object({ count: z.int() }) },
  'GET /users/:id/thread': {
    summary: 'A player, and whether you may write to them',
    access: 'user',
    reply: z.object({ user: publicUser, canSend: z.boolean() }),
  },
  'GET /users/:id/messages': {
    summary: 'Your conversation with a player, newest first',
    access: 'user',
    query: pageQuery,
    reply: list(message),
  },
  'POST /users/:id/messages': {
    summary: 'Send a message; repeating the call with its id is harmless',
    access: 'user',
    body: newMessage,
    reply: message,
    status: 201,
  },
  'POST /users/:id/messages/read': {
    summary: 'Mark a player’s messages as read, up to the one given',
    access: 'user',
    body: z.object({ upTo: id }),
    reply: done,
  },
} satisfies Routes;

export const messageErrors = { cannot_message: 404 } as const;

export const newMessageEvent = z.object({ id, threadId: id, senderId: id });

export type Attachment = z.input<typeof attachment>;
export type MessageCard = z.input<typeof card>;
export type Message = z.input<typeof message>;
export type Thread = z.input<typeof thread>;
