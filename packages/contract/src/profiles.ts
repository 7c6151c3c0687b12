import type { Routes } from './route';

export const profileRoutes = {} satisfies Routes;

export const profileErrors = {} as const;
