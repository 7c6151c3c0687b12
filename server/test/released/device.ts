import { randomUUID } from 'node:crypto';
import { SyncEngine } from '@padel/sync';
import type { Client } from '../../src/client';

/** The real engine on a plain object as its storage. It has no signal while `link.client` is null. */
export async function startDevice(userId: string, store: Record<string, unknown>, link: { client: Client | null }) {
  const engine = new SyncEngine({
    owner: userId,
    userId,
    deviceId: 'sample-phone',
    deviceKind: 'phone',
    newId: randomUUID,
    random: Math.random,
    clock: { now: Date.now, after: () => () => {} },
    storage: {
      keys: async () => Object.keys(store),
      read: async (key) => store[key] ?? null,
      write: async (key, value) => void (store[key] = JSON.parse(JSON.stringify(value))),
      remove: async (key) => void delete store[key],
    },
    async transport(route, input) {
      if (!link.client) return { ok: false, status: 0, code: null, message: 'no signal' };
      const { status, body, error } = await link.client.attempt(route, input);
      return error ? { ok: false, status, ...error } : { ok: true, data: body };
    },
  });
  await engine.start();
  return engine;
}
