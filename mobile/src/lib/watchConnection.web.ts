/** NetInfo follows `navigator.connection` in Chromium, which misses changes that these two events report. */
export function watchConnection(report: (connected: boolean) => void): void {
  const check = (): void => report(navigator.onLine);
  addEventListener('online', check);
  addEventListener('offline', check);
  check();
}
