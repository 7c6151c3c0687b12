export { isSameRally, reconcile, SAME_RALLY_MS, type Rally, type Reconciliation } from './reconcile';
export type * from './types';
