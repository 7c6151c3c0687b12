import { useSyncEngine } from '@/store/scoring-engine';

/** Sends what earlier launches left in the outbox, whichever screen opens first. */
export function SyncRunner(): null {
  useSyncEngine();
  return null;
}
