import { AppState } from 'react-native';
import { createSignal } from './signal';
import { watchConnection } from './watchConnection';

const connected = createSignal(true);
watchConnection(connected.set);

/** Whether the device is on any network. The server may still be out of reach. */
export const isOnline = connected.get;

export const onNetworkChange = connected.subscribe;

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
