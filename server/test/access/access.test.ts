import { clientEvents, routes } from '@padel/contract';
import { expect, test } from 'vitest';
import { serverForFile } from '../harness';
import { rows } from './rows';
import { andWatch, FRIENDS, KINDS, PRIVATE_MAIL, PRIVATE_NOTE, setScene, type Kind } from './scene';

const t = await serverForFile();
const scene = await setScene(t);

const connectable = KINDS.filter((kind) => kind !== 'nobody');
const sockets = Object.fromEntries(
  await Promise.all(
    connectable.map(async (kind) => [kind, await t.connect(kind === 'link' ? { shareToken: scene.shareToken } : scene[kind])]),
  ),
);
const socketRows: [keyof typeof clientEvents, readonly Kind[]][] = [
  ['match:leave', connectable],
  ['match:join', [...andWatch(FRIENDS), 'link']],
];

function expectNoLeak(kind: Kind, received: unknown) {
  const text = JSON.stringify(received);
  expect(text, `what ${kind} received`).not.toContain(PRIVATE_MAIL);
  if (kind !== 'owner' && kind !== 'watch') expect(text, `what ${kind} received`).not.toContain(PRIVATE_NOTE);
}

test('every route and socket event has a row, and the server has no route outside the contract', async () => {
  expect(rows.map(([key]) => key).sort()).toEqual(Object.keys(routes).sort());
  expect(socketRows.map(([name]) => name).sort()).toEqual(Object.keys(clientEvents).sort());
  const { paths } = await t.nobody.call('GET /openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.slice('/api'.length).replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(Object.keys(routes)).toEqual(expect.arrayContaining(served));
});

test('nobody gets a socket without a token', async () => {
  await expect(t.connect({})).rejects.toThrow('Sign in first');
});

test.each(socketRows)('%s', async (name, allowed) => {
  const got = [];
  for (const kind of connectable) if ((await sockets[kind].emitWithAck(name, { matchId: scene.match.id })).ok) got.push(kind);
  expect(got.sort()).toEqual([...allowed].sort());
});

test.each(rows)('%s', async (key, [allowed, input = () => ({}), { spoils, answers } = {}]) => {
  const refusedInput = await input(scene);
  for (const kind of KINDS.filter((one) => !allowed.includes(one))) {
    const { status, body } = await scene[kind].attempt(key, refusedInput);
    // A refusal for a reason of the route's own, such as "you are friends already", is for insiders only.
    const insider = FRIENDS.includes(kind);
    expect(insider ? [400, 403, 404, 409] : [401, 403, 404], `${kind} got ${status}`).toContain(status);
    if (kind === 'stranger' || kind === 'blocked') expect(status, `${kind} must not learn that it exists`).toBe(404);
    expectNoLeak(kind, body);
  }
  for (const kind of allowed) {
    const stage = spoils ? await setScene(t) : scene;
    const { status, body, error } = await stage[kind].attempt(key, await input(stage));
    expect(status < 300 ? undefined : status, `${kind} got ${error?.message}`).toBe(answers);
    expectNoLeak(kind, body);
  }
});

test('no socket received anything private, and outsiders heard nothing of the match', async () => {
  for (const kind of connectable) {
    await sockets[kind].emitWithAck('match:leave', { matchId: scene.match.id });
    expectNoLeak(kind, sockets[kind].frames);
  }
  expect(sockets.friend.received('score:update')).not.toEqual([]);
  for (const kind of ['stranger', 'blocked']) expect(JSON.stringify(sockets[kind].frames)).not.toContain(scene.match.id);
  expect(new Set(sockets.link.frames.map(([name]) => name))).toEqual(new Set(['score:update', 'match:contact']));
  expect(sockets.friend.received('match:presence')).toEqual([]);
});
