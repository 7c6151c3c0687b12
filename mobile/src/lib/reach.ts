import type { LinkReach } from '@padel/contract';

const THIS_MACHINE = /^(localhost|.+\.localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])$/;
const THIS_NETWORK =
  /^(10(\.\d+){3}|(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.(local|lan|home\.arpa)|\[f[cde].*\]|[\w-]+)$/;

/** From where a link can be opened. */
export function reachOf(url: string): LinkReach {
  const { hostname } = new URL(url);
  if (THIS_MACHINE.test(hostname)) return 'machine';
  return THIS_NETWORK.test(hostname) ? 'network' : 'internet';
}

/** The origin in an address as people type it, or null. Without a scheme, only a local address gets plain HTTP. */
export function originOf(typed: string): string | null {
  const text = typed.trim();
  try {
    const secure = `https://${text}`;
    const url = new URL(text.includes('://') ? text : reachOf(secure) === 'internet' ? secure : `http://${text}`);
    return /^https?:$/.test(url.protocol) ? url.origin : null;
  } catch {
    return null;
  }
}
