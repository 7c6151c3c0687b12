import { useEffect, useSyncExternalStore } from 'react';
import { checkHealthPermission, healthPermission } from '@/lib/health';
import type { HealthPermission } from '@/lib/healthTypes';
import { onForeground } from '@/lib/network';

/** Looks again whenever the player comes back, as from the system's settings. */
export function useHealthPermission(): HealthPermission | null {
  useEffect(() => {
    void checkHealthPermission();
    return onForeground(() => void checkHealthPermission());
  }, []);
  return useSyncExternalStore(healthPermission.subscribe, healthPermission.get);
}
