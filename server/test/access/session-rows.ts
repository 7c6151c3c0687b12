import type { Rows } from './scene';

export const sessionRows: Rows = {};
