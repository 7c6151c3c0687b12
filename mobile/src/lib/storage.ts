import AsyncStorage from '@react-native-async-storage/async-storage';

const CACHE_PREFIX = 'cache:';

/** The only door to AsyncStorage. Values are JSON, and a failed write rejects. */
export const storage = {
  async read<Value>(key: string): Promise<Value | null> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : (JSON.parse(json) as Value);
  },

  /** When the disk is full, the caches make way and the write is tried once more. */
  async write(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    try {
      await AsyncStorage.setItem(key, json);
    } catch (error) {
      if (key.startsWith(CACHE_PREFIX)) throw error;
      await evictCaches();
      await AsyncStorage.setItem(key, json);
    }
  },

  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),

  async keys(prefix = ''): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};

/** Copies of what the server holds. They may vanish at any time, so neither call fails. */
export const cache = {
  read: <Value>(userId: string, name: string): Promise<Value | null> =>
    storage.read<Value>(`${CACHE_PREFIX}${userId}:${name}`).catch(() => null),
  write: (userId: string, name: string, value: unknown): Promise<void> =>
    storage.write(`${CACHE_PREFIX}${userId}:${name}`, value).catch(() => undefined),
};

/** Removes one player's caches, or everyone's. */
export async function evictCaches(userId = ''): Promise<void> {
  const keys = await storage.keys(CACHE_PREFIX + userId);
  await Promise.all(keys.map(storage.remove));
}
