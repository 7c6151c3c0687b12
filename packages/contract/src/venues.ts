import type { Routes } from './route';

export const venueRoutes = {} satisfies Routes;

export const venueErrors = {} as const;
