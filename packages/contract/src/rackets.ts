import type { Routes } from './route';

export const racketRoutes = {} satisfies Routes;

export const racketErrors = {} as const;
