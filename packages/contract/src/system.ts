import { z } from 'zod';
import { linkReach } from './fields';
import type { Routes } from './route';

export const systemRoutes = {
  'GET /health': { summary: 'Whether the server and its database answer', access: 'public', reply: z.object({ status: z.literal('ok') }) },
  'GET /openapi.json': { summary: 'This description', access: 'public' },
  'GET /config': {
    summary: 'What this server offers',
    access: 'public',
    reply: z.object({ publicUrl: z.string(), reach: linkReach, codeDelivery: z.enum(['email', 'terminal']), demo: z.boolean() }),
  },
} satisfies Routes;

export const systemErrors = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
