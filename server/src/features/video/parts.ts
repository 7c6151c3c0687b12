import type { Core } from '../../core';
import type { Matches } from '../matches';

export type Parts = Core & { matches: Matches };
