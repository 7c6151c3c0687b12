import type { Routes } from './route';

export const deletionRoutes = {} satisfies Routes;

export const deletionErrors = {} as const;
