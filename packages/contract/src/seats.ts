import type { Routes } from './route';

export const seatRoutes = {} satisfies Routes;

export const seatErrors = {} as const;
