import type { Routes } from './route';

export const videoRoutes = {} satisfies Routes;

export const videoErrors = {} as const;
