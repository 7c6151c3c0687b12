import type { Routes } from './route';

export const watchRoutes = {} satisfies Routes;

export const watchErrors = {} as const;
