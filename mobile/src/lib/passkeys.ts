import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { serverUrl } from './server';

type Library = typeof import('react-native-passkeys');
type Credential = { id: string };

const IP_ADDRESS = /^[\d.]+$|^\[/;
const CANCELLED = /NotAllowedError|AbortError|cancel/i;

/** Why passkeys cannot be used here, as an error code, or null when they can. */
function obstacle(): 'passkey_needs_https' | 'passkey_unsupported' | null {
  const web = Platform.OS === 'web';
  // A passkey belongs to a domain name, so an IP address will not do even with a certificate.
  const secure = web ? isSecureContext && !IP_ADDRESS.test(location.hostname) : serverUrl().startsWith('https://');
  if (!secure) return 'passkey_needs_https';
  const supported = web ? 'PublicKeyCredential' in window : !!requireOptionalNativeModule('ReactNativePasskeys');
  return supported ? null : 'passkey_unsupported';
}

/** Rejects with an error code where passkeys cannot work. The library loads only now, as Expo Go lacks its native half. */
export async function loadPasskeys(): Promise<Record<'create' | 'get', (options: object) => Promise<Credential | null>>> {
  const code = obstacle();
  if (code) throw { code };
  const library = await import('react-native-passkeys');

  // Null means that the player closed the system's dialog.
  const ask = (answer: Promise<Credential | null>): Promise<Credential | null> =>
    answer.catch((error: Error) => {
      if (CANCELLED.test(`${error.name} ${error.message}`)) return null;
      throw { code: error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed' };
    });
  return {
    create: (options) => ask(library.create(options as Parameters<Library['create']>[0])),
    get: (options) => ask(library.get(options as Parameters<Library['get']>[0])),
  };
}
