import type { Rows } from './scene';

export const videoRows: Rows = {};
