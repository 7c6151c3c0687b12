import type { Core } from '../../core';
import type { Accounts } from '../accounts';
import type { Matches } from '../matches';

export type Parts = Core & { accounts: Accounts; matches: Matches };
