import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from './ids';
import { onForeground } from './network';

/** Keeps the screen on until the returned function is called. Browsers refuse on plain HTTP, and let go when the tab is hidden. */
export function keepAwake(): () => void {
  const tag = newId();
  let held: Promise<unknown> = Promise.resolve();
  const hold = (): void => void (held = activateKeepAwakeAsync(tag).catch(() => undefined));
  const stopWatching = onForeground(hold);
  hold();
  return () => {
    stopWatching();
    held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
