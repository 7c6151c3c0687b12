import { Platform } from 'react-native';

/** React Native gives a phone app no key events. */
export const hasKeys = Platform.OS === 'web';

/** Runs the action that a key stands for, unless a sheet is open. Keys are named in lower case. */
export function onKeyPress(actionFor: (key: string) => (() => void) | undefined): () => void {
  if (!hasKeys) return () => undefined;
  const handle = (event: KeyboardEvent): void => {
    if (event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal="true"]')) return;
    const action = actionFor(event.key.toLowerCase());
    if (!action) return;
    event.preventDefault();
    // A key that is held down counts once.
    if (!event.repeat) action();
  };
  document.addEventListener('keydown', handle);
  return () => document.removeEventListener('keydown', handle);
}
