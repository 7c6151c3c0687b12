import { addressOf, clientEvents } from '@padel/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { serverForFile } from '../harness';
import { rows } from './rows';
import { setScene } from './scene';

const SEED = 20_270_106;
const MUTATIONS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 20);

const t = await serverForFile();
const scene = await setScene(t);

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NUMBERS = [0, -1, 0.5, 1000, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '%',
  '_\\',
  "'; --",
  '(*[',
  '../..',
  '__proto__',
  '😀'.repeat(20),
  'ß'.repeat(40),
  'x'.repeat(20_000),
];
const TIMES = ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2026-02-30T00:00:00Z'];
const NIL = '00000000-0000-0000-0000-000000000000';
const CURSORS = [...NUMBERS, 'a\0', [], [TIMES[0], NIL], [2 ** 53 - 1, NIL], ['a\0', NIL], { at: 1 }].map(cursorOf);
const odd = fc.oneof(
  fc.constantFrom(null, undefined, true, NIL, [], {}, [[]], Array(5000).fill(1), ...NUMBERS, ...TEXTS, ...TIMES),
  fc.constantFrom(...CURSORS),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value: unknown, path: string[] = []): string[][] {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([name, child]) => pathsIn(child, [...path, name]))];
}

function replaced(value, [name, ...rest]: string[], replacement: unknown) {
  if (name === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [name]: replaced(value[name], rest, replacement) });
}

test.each(rows)('%s answers malformed input without a 500', async (key, [allowed, input = () => ({}), { spoils } = {}]) => {
  const stage = spoils ? await setScene(t) : scene;
  const caller = stage[allowed.at(-1) ?? 'owner'];
  const sendsBody = !key.startsWith('GET');
  let valid = await input(stage);
  const paths = pathsIn({ ...(sendsBody && { body: null }), ...valid }).filter((path) => path.length > 1 || path[0] === 'body');
  const mutations =
    paths.length > 0 ? fc.sample(fc.tuple(fc.constantFrom(...paths), odd), { seed: SEED, numRuns: MUTATIONS_PER_ROUTE }) : [];

  for (const [path, value] of mutations) {
    const asText = path[0] !== 'body' && typeof value === 'object' ? JSON.stringify(value) : value;
    const { status } = await caller.attempt(key, replaced(valid, path, asText));
    expect(status, `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`).toBeLessThan(500);
    // A call that went through may have used its subject up.
    if (status < 300 && sendsBody && !spoils && paths.length > 2) valid = await input(stage);
  }

  const { method, path: url } = addressOf(key, valid.params);
  const headers = { authorization: `Bearer ${caller.token}`, 'content-type': 'application/json' };
  for (const payload of sendsBody ? ['{', '['.repeat(100_000) + ']'.repeat(100_000), `"${'x'.repeat(1_100_000)}"`] : [undefined]) {
    expect((await t.server.app.inject({ method, url, headers, payload })).statusCode).toBeLessThan(500);
  }
});

test.each(Object.keys(clientEvents))(
  '%s answers malformed input with its cause, and an oversized frame ends that socket alone',
  async (name) => {
    const [socket, bystander] = [await t.connect(scene.owner), await t.connect(scene.player)];
    for (const value of fc.sample(odd, { seed: SEED, numRuns: 60 }).filter((one) => JSON.stringify(one ?? null).length < 5000)) {
      socket.emit(name, value, value);
      for (const payload of [value, { matchId: value }]) {
        expect(await socket.emitWithAck(name, payload)).not.toMatchObject({ error: { code: 'internal' } });
      }
    }
    socket.emit(name, { matchId: 'x'.repeat(100_000) });
    await vi.waitFor(() => expect(socket.connected).toBe(false));
    expect(await bystander.emitWithAck(name, { matchId: scene.match.id })).toEqual({ ok: true });
  },
);
