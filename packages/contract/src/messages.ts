import { z } from 'zod';
import { id } from './fields';
import type { Routes } from './route';

export const messageRoutes = {} satisfies Routes;

export const messageErrors = {} as const;

export const newMessageEvent = z.object({ id, threadId: id });
