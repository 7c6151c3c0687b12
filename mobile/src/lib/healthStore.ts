import type { HealthStore } from './healthTypes';

/** For a browser. iOS and Android have their own files. */
export const healthStore: HealthStore = {
  permission: async () => 'unavailable',
  ask: async () => undefined,
  openSettings: async () => undefined,
  log: () => Promise.reject(new Error('This device has no health store')),
};
