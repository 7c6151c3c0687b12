import { z } from 'zod';
import type { Routes } from './route';

const operatorOptions = z.record(z.string(), z.string().optional());

export const operatorRoutes = {
  'POST /operator/commands': {
    summary: 'Run a command-line task in the server. Answers with JSON lines: `{line}`, then `{done}` or `{error}`',
    access: 'operator',
    body: z.object({ name: z.string(), options: operatorOptions }),
  },
} satisfies Routes;

export type OperatorOptions = z.input<typeof operatorOptions>;
