import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createSignal } from './signal';
import { storage } from './storage';

const KEY = 'server';
const DEVELOPMENT_PORT = 3000;

function builtInAddress(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (Platform.OS === 'web') return __DEV__ ? configured || `http://${location.hostname}:${DEVELOPMENT_PORT}` : location.origin;
  const expoHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return configured || (expoHost ? `http://${expoHost}:${DEVELOPMENT_PORT}` : '');
}

/** The server's origin. Empty on a phone that has not been told one yet. */
export const serverAddress = createSignal(builtInAddress().replace(/\/+$/, ''));

/** A browser always talks to the server that it came from. */
export const canChooseServer = Platform.OS !== 'web';

/** Makes a path from the server, such as an avatar's, a whole address. */
export function serverUrl(path = ''): string {
  return /^[a-z]+:/.test(path) ? path : serverAddress.get() + path;
}

export async function loadServerAddress(): Promise<void> {
  const stored = canChooseServer && (await storage.read<string>(KEY));
  if (stored) serverAddress.set(stored);
}

export async function saveServerAddress(origin: string): Promise<void> {
  await storage.write(KEY, origin);
  serverAddress.set(origin);
}
