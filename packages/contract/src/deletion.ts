import { done } from './fields';
import type { Routes } from './route';

export const deletionRoutes = {
  'DELETE /me': { summary: 'Delete your account and everything personal; matches keep a “Deleted player”', access: 'user', reply: done },
} satisfies Routes;

export const deletionErrors = {} as const;
