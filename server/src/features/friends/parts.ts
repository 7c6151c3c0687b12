import type { Core } from '../../core';
import type { Matches } from '../matches';
import type { Notifications } from '../notifications';

export type Parts = Core & { matches: Matches; notifications: Notifications };
