import type { Routes } from './route';

export const matchmakingRoutes = {} satisfies Routes;

export const matchmakingErrors = {} as const;
