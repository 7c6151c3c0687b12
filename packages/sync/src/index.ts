export { SyncEngine } from './engine';
export { isRunning } from './items';
export { isSameRally, reconcile, SAME_RALLY_MS, type Rally, type Reconciliation } from './reconcile';
export type { Scorer } from './scorer';
export type * from './types';
