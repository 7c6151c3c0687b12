import { AppState } from 'react-native';

/** No frame comes if the app is put away in the meantime. */
const LONGEST_WAIT_MS = 100;

let painted: Promise<void> | undefined;

/** Resolves once the next frame is on screen, for work that must not hold that frame up. */
export function afterPaint(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return (painted ??= new Promise<void>((resolve) => {
    // In a timer, since work inside an animation frame would hold up that frame in turn.
    requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve)));
    setTimeout(resolve, LONGEST_WAIT_MS);
  }).then(() => (painted = undefined)));
}
