import type { Routes } from './route';

export const friendRoutes = {} satisfies Routes;

export const friendErrors = {} as const;
