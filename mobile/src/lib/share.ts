import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. A browser without one, or on plain HTTP, copies the link. */
export async function shareLink(url: string, message?: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await setStringAsync(url);
    return 'copied';
  }
  // Android shares only the message.
  const content = Platform.OS === 'android' ? { message: message ? `${message} ${url}` : url } : { url, message };
  await Share.share(content).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
