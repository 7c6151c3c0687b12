import type { Routes } from './route';

export const sessionRoutes = {} satisfies Routes;

export const sessionErrors = {} as const;
