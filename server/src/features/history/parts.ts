import type { Core } from '../../core';
import type { Levels } from '../levels';
import type { Matches } from '../matches';
import type { Notifications } from '../notifications';

export type Parts = Core & { levels: Levels; matches: Matches; notifications: Notifications };
