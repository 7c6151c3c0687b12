import { z } from 'zod';
import { notificationType, publicUser } from './accounts';
import { done, id, list, pageQuery, time } from './fields';
import type { Routes } from './route';

/** Ids only, so that a renamed or deleted player reads right everywhere. `userId` is who caused it. */
export const notificationPayload = z.object({
  kind: z.enum([
    'finished',
    'changed',
    'deleted',
    'disputed',
    'seat_claimed',
    'mvp',
    'requested',
    'accepted',
    'starting',
    'invited',
    'moved',
    'cancelled',
    'matched',
  ]),
  userId: id.optional(),
  matchId: id.optional(),
  sessionId: id.optional(),
  requestId: id.optional(),
});

export const notification = z.object({
  id,
  type: notificationType,
  payload: notificationPayload,
  /** The player in `payload.userId`, as they are named now. */
  from: publicUser.nullable(),
  /** The same on the server and in a device's own schedule, so that a reminder shows once. */
  key: z.string().nullable(),
  read: z.boolean(),
  createdAt: time,
});

export const notificationRoutes = {
  'GET /notifications': { summary: 'Your notifications, newest first', access: 'user', query: pageQuery, reply: list(notification) },
  'GET /notifications/unread': { summary: 'How many you have not read', access: 'user', reply: z.object({ count: z.int() }) },
  'POST /notifications/:id/read': {
    summary: 'Mark one as read, or with `andOlder` all up to it',
    access: 'user',
    body: z.object({ andOlder: z.boolean().optional() }).nullish(),
    reply: done,
  },
} satisfies Routes;

export const notificationErrors = {} as const;

export type NotificationPayload = z.input<typeof notificationPayload>;
export type AppNotification = z.input<typeof notification>;
