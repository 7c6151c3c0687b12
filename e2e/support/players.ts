import { randomBytes } from 'node:crypto';
import type { ErrorReply, RouteInput, RouteKey, RouteReply } from '@padel/contract';
import { addressOf } from '@padel/contract/address';
import type { TestServer } from './server';

/** Calls a route by its key, as the app does. A refusal throws, with `status` and `code`. */
export function apiClient(server: TestServer, token?: string) {
  return async <Key extends RouteKey>(key: Key, input?: RouteInput<Key>): Promise<RouteReply<Key>> => {
    const { params, query, body } = (input ?? {}) as { params?: object; query?: Record<string, string>; body?: unknown };
    const { method, path } = addressOf(key, params);
    const sendsBody = method.startsWith('P');
    const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(sendsBody && { 'content-type': 'application/json' }) },
      body: sendsBody ? JSON.stringify(body ?? {}) : undefined,
    });
    const reply = (await response.json()) as RouteReply<Key> & Partial<ErrorReply>;
    if (response.ok) return reply;
    throw Object.assign(new Error(`${key} answered ${response.status}: ${JSON.stringify(reply)}`), {
      status: response.status,
      code: reply.error?.code,
    });
  };
}

/** Signs in through the API. For an address that has an account, that is one more device. */
export async function signIn(server: TestServer, email: string, deviceName?: string) {
  const api = apiClient(server);
  let requestId = '';
  const code = await server.codeFor(email, async () => ({ requestId } = await api('POST /auth/code', { body: { email } })));
  return api('POST /auth/verify', { body: { requestId, code, deviceName } });
}

/** Tests share a server, so a name gets an ending of its own. */
export const uniqueUsername = (name: string) =>
  `${name
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 12)}_${randomBytes(3).toString('hex')}`;

export type Player = Awaited<ReturnType<typeof signUp>>;

export async function signUp(server: TestServer, name: string, { country = 'AT' } = {}) {
  const username = uniqueUsername(name);
  const email = `${username}@example.com`;
  const { token } = await signIn(server, email);
  const api = apiClient(server, token);
  await api('PATCH /me', { body: { displayName: name, country } });
  const user = await api('PUT /me/username', { body: { username } });
  return { id: user.id, name, username, email, token, user, api };
}

export async function befriend(player: Player, ...others: Player[]) {
  for (const other of others) {
    const { id } = await player.api('POST /friends/requests', { body: { username: other.username } });
    await other.api('POST /friends/requests/:id/accept', { params: { id } });
  }
}
