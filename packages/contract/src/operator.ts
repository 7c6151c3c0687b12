import type { Routes } from './route';

export const operatorRoutes = {} satisfies Routes;

export const operatorErrors = {} as const;
