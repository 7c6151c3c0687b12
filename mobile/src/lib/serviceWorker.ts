import { Platform } from 'react-native';

/** Leaves the network to the first screen before the other screens are fetched. */
const AFTER_MS = 3000;

/** Lets the web app open with no network. Browsers offer service workers on HTTPS and localhost only. */
export function installServiceWorker(): void {
  if (Platform.OS !== 'web' || __DEV__ || !('serviceWorker' in navigator)) return;
  // It fails with no network, and is tried again at the next visit.
  setTimeout(() => void navigator.serviceWorker.register('/service-worker.js').catch(() => undefined), AFTER_MS);
}
