import type { Rows } from './scene';

export const messageRows: Rows = {};
