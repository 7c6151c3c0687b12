import type { Routes } from './route';

export const tournamentRoutes = {} satisfies Routes;

export const tournamentErrors = {} as const;
