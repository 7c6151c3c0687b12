import { apiClient, type Player } from './players';
import type { TestServer } from './server';

/** Pairs a watch through the API. */
export async function pairWatch(server: TestServer, player: Player) {
  const nobody = apiClient(server);
  const { code, secret } = await nobody('POST /watch/pairings', { body: {} });
  await player.api('POST /watch/pairings/approve', { body: { code } });
  const account = (await nobody('POST /watch/pairings/collect', { body: { secret } })).account!;
  // What `/watch` keeps of its pairing, for a browser context's `storageState`.
  const localStorage = [{ name: 'watchAccount', value: JSON.stringify(account) }];
  return { api: apiClient(server, account.token), storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] } };
}
