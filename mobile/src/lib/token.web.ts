import { storage } from './storage';

const KEY = 'token';

/** A browser has no keychain, so the token stays in the origin's own storage. */
export const tokenStore = {
  read: (): Promise<string | null> => storage.read<string>(KEY),
  write: (token: string): Promise<void> => storage.write(KEY, token),
  remove: (): Promise<void> => storage.remove(KEY),
};
