import type { Routes } from './route';

export const workoutRoutes = {} satisfies Routes;

export const workoutErrors = {} as const;
