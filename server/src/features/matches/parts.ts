import type { Core } from '../../core';
import type { Levels } from '../levels';
import type { Notifications } from '../notifications';

export type Parts = Core & { levels: Levels; notifications: Notifications };
