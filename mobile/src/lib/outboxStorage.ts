import type { Storage } from '@padel/sync';
import { Platform } from 'react-native';
import { storage } from './storage';

function watchOtherTabs(onChange: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => void (key && onChange(key));
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export const outboxStorage: Storage = {
  ...storage,
  read: (key) =>
    storage.read(key).catch((error: unknown) => {
      // One damaged value must not hide the others.
      if (error instanceof SyntaxError) return null;
      throw error;
    }),
  watch: Platform.OS === 'web' ? watchOtherTabs : undefined,
};
