import { eq, or } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { eventsFrom, playMatch, setFor, startMatch } from '../../../test/matches';
import { DAY, HOUR } from '../../clock';
import { friendships, users } from '../../db/schema';

const t = await serverForFile();

const signUp = async <const Names extends string[]>(...names: Names) =>
  (await Promise.all(names.map((name) => t.signUp(name)))) as { [Index in keyof Names]: Player };
const ask = (from: Player, to: Player) => from.call('POST /friends/requests', { body: { username: to.username } });
const tryAsking = (from: Player, body: object) => from.attempt('POST /friends/requests', { body });
const block = (by: Player, other: Player) => by.call('PUT /blocks/:userId', { params: { userId: other.id } });
const friendsOf = async (player: Player) => (await player.call('GET /friends')).items.map((friend) => friend.displayName);
const inboxOf = async (player: Player) =>
  (await player.call('GET /notifications')).items.map(({ payload, from, read }) => [payload.kind, from?.displayName, read]);
const rowsOf = ({ id }: Player) =>
  t.db
    .select()
    .from(friendships)
    .where(or(eq(friendships.requesterId, id), eq(friendships.addresseeId, id)));

test('a request arrives live, and accepting it lists both as friends', async () => {
  const [lena, max] = await signUp('Lena', 'Max');
  const socket = await t.connect(max);
  const { id } = await lena.call('POST /friends/requests', { body: { username: ` @${max.username.toUpperCase()}` } });
  await vi.waitFor(() => expect(socket.received('friend:request')).toEqual([{ id, userId: lena.id }]));
  expect(socket.received('notification:new')).toMatchObject([{ type: 'friend_request', from: { displayName: 'Lena' } }]);
  expect(await max.call('GET /friends/requests')).toMatchObject({ received: 1, items: [{ id, direction: 'received' }] });
  expect(await lena.call('GET /friends/requests')).toMatchObject({ received: 0, items: [{ id, direction: 'sent' }] });

  expect((await lena.attempt('POST /friends/requests/:id/accept', { params: { id } })).status).toBe(404);
  await max.call('POST /friends/requests/:id/accept', { params: { id } });
  await max.call('POST /friends/requests/:id/accept', { params: { id } });
  expect([await friendsOf(lena), await friendsOf(max)]).toEqual([['Max'], ['Lena']]);
  expect([await inboxOf(lena), await inboxOf(max)]).toEqual([[['accepted', 'Max', false]], [['requested', 'Lena', true]]]);
  expect((await lena.attempt('DELETE /friends/requests/:id', { params: { id } })).status).toBe(404);
});

test('yourself, a duplicate, a friend and nobody are refused with the reason', async () => {
  const [lena, max, ana] = await signUp('Lena', 'Max', 'Ana');
  await ask(lena, max);
  await t.befriend(lena, ana);
  const bodies = [lena, max, ana, { username: 'nobody_at_all' }].map(({ username }) => ({ username }));
  const refusals = await Promise.all([...bodies, {}, { username: max.username, code: 'x' }].map((body) => tryAsking(lena, body)));
  expect(refusals.map(({ error }) => error?.code)).toEqual([
    'own_account',
    'request_pending',
    'already_friends',
    'not_found',
    'invalid_input',
    'invalid_input',
  ]);
  expect(await inboxOf(max)).toHaveLength(1);
});

test('a cancelled request leaves no trace, and a declined one can be sent again', async () => {
  const [lena, max] = await signUp('Lena', 'Max');
  await lena.call('DELETE /friends/requests/:id', { params: await ask(lena, max) });
  expect(await inboxOf(max)).toEqual([]);

  const declined = await ask(lena, max);
  await max.call('POST /friends/requests/:id/decline', { params: declined });
  expect((await max.attempt('POST /friends/requests/:id/accept', { params: declined })).status).toBe(404);
  expect(await inboxOf(lena)).toEqual([]);
  expect(await lena.call('GET /users/:id', { params: max })).toMatchObject({ relation: 'none', requestId: null });

  await ask(lena, max);
  expect(await inboxOf(max)).toEqual([['requested', 'Lena', false]]);
});

test('crossing requests at the same moment give one friendship', async () => {
  const [lena, ...others] = await signUp('Lena', 'A', 'B', 'C', 'D', 'E', 'F');
  for (const other of others) {
    const replies = await Promise.all([ask(lena, other), ask(other, lena)]);
    expect(replies.map(({ state }) => state).sort()).toEqual(['accepted', 'pending']);
    expect(await rowsOf(other)).toMatchObject([{ state: 'accepted' }]);
  }
});

test('a block at the same moment as a request or an acceptance leaves nothing between the two', async () => {
  const [lena, ...others] = await signUp('Lena', 'A', 'B', 'C', 'D', 'E', 'F');
  for (const [index, other] of others.entries()) {
    const params = index % 2 ? await ask(lena, other) : null;
    const racing = params ? other.attempt('POST /friends/requests/:id/accept', { params }) : tryAsking(other, { userId: lena.id });
    await block(lena, other);
    expect([200, 201, 404]).toContain((await racing).status);
  }
  expect([await rowsOf(lena), await inboxOf(lena)]).toEqual([[], []]);
});

test('two claims of one username at the same moment give one winner', async () => {
  const rivals = await signUp('A', 'B', 'C', 'D');
  const replies = await Promise.all(rivals.map((rival) => rival.attempt('PUT /me/username', { body: { username: 'bandeja' } })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('a code only sends a request, and a reset ends it', async () => {
  const [lena, max, ana] = await signUp('Lena', 'Max', 'Ana');
  const [{ code, url }, again] = await Promise.all([lena.call('GET /me/friend-code'), lena.call('GET /me/friend-code')]);
  expect([url, again.code]).toEqual([expect.stringMatching(`/add/${code}$`), code]);
  expect(await max.call('POST /friends/requests', { body: { code } })).toMatchObject({ state: 'pending' });
  expect(await max.call('GET /friend-codes/:code', { params: { code } })).toMatchObject({ id: lena.id, relation: 'sent' });

  const fresh = await lena.call('POST /me/friend-code');
  expect((await tryAsking(ana, { code })).status).toBe(404);
  expect((await tryAsking(ana, { code: fresh.code })).status).toBe(201);
});

test('a block hides each from the other as if they did not exist, until both blocks are lifted', async () => {
  const [lena, max] = await signUp('Lena', 'Max');
  await t.befriend(lena, max);
  await block(lena, max);
  const reach = async (from: Player, to: Player) => {
    const { code } = await to.call('GET /me/friend-code');
    const replies = await Promise.all([
      from.attempt('GET /users/:id', { params: to }),
      from.attempt('GET /users/:id/matches', { params: to }),
      from.attempt('GET /friend-codes/:code', { params: { code } }),
      ...[{ code }, { username: to.username }, { userId: to.id }].map((body) => tryAsking(from, body)),
    ]);
    return [
      ...new Set(replies.map(({ error }) => error?.message)),
      ...(await from.call('GET /users', { query: { q: to.username } })).items,
    ];
  };
  expect([await reach(lena, max), await reach(max, lena)]).toEqual([['No such player.'], ['No such player.']]);
  expect([await friendsOf(lena), (await max.call('GET /blocks')).items]).toEqual([[], []]);
  expect((await lena.call('GET /blocks')).items).toMatchObject([{ id: max.id }]);

  await block(max, lena);
  await lena.call('DELETE /blocks/:userId', { params: { userId: max.id } });
  expect(await reach(lena, max)).toEqual(['No such player.']);
  await max.call('DELETE /blocks/:userId', { params: { userId: lena.id } });
  expect(await lena.call('GET /users/:id', { params: max })).toMatchObject({ relation: 'none' });
});

test.each(['DELETE /friends/:userId', 'PUT /blocks/:userId'] as const)('%s takes a watching friend out of the match', async (key) => {
  const [lena, max] = await signUp('Lena', 'Max');
  await t.befriend(lena, max);
  const { id: matchId } = await startMatch(lena);
  await lena.call('POST /matches/:id/events', { params: { id: matchId }, body: eventsFrom('AAB') });
  expect((await max.call('GET /friends/playing')).items).toMatchObject([{ id: matchId, score: { points: ['30', '15'] } }]);
  const socket = await t.connect(max);
  expect(await socket.emitWithAck('match:join', { matchId })).toEqual({ ok: true });

  await lena.call(key, { params: { userId: max.id } });
  await vi.waitFor(() => expect(socket.received('match:gone')).toEqual([{ matchId }]));
  expect((await max.call('GET /friends/playing')).items).toEqual([]);
});

test('playing now leaves out your own matches, and one that everybody has walked away from', async () => {
  const [lena, max, ana] = await signUp('Lena', 'Max', 'Ana');
  await t.befriend(lena, max, ana);
  await startMatch(lena, [lena, max, 'C', 'D']);
  const counts = () => Promise.all([lena, max, ana].map(async (player) => (await player.call('GET /friends/playing')).items.length));
  expect(await counts()).toEqual([0, 0, 1]);
  t.clock.advance(3 * HOUR);
  expect(await counts()).toEqual([0, 0, 0]);
});

test('usual partners come first, each with the record from your side', async () => {
  const [lena, ana, max, tom, zoe] = await signUp('Lena', 'ana', 'Max', 'Tom', 'Zoe');
  await t.befriend(lena, ana, max, tom, zoe);
  const longAgo = { at: new Date(t.clock.now().getTime() - 200 * DAY) };
  for (let count = 0; count < 4; count++) await playMatch(lena, [lena, max, 'C', 'D'], setFor('A'), longAgo);
  await playMatch(lena, [lena, zoe, tom, 'D'], setFor('A'));
  await playMatch(lena, [zoe, 'B', lena, 'D'], setFor('A'));
  await playMatch(lena, [lena, zoe, 'C', 'D'], 'AAA');

  const { items } = await lena.call('GET /friends');
  expect(items.map(({ displayName, record }) => [displayName, record])).toEqual([
    ['Zoe', { played: 3, wonWith: 1, lostWith: 0, wonAgainst: 0, lostAgainst: 1 }],
    ['Tom', { played: 1, wonWith: 0, lostWith: 0, wonAgainst: 1, lostAgainst: 0 }],
    ['Max', { played: 4, wonWith: 4, lostWith: 0, wonAgainst: 0, lostAgainst: 0 }],
    ['ana', { played: 0, wonWith: 0, lostWith: 0, wonAgainst: 0, lostAgainst: 0 }],
  ]);
  expect((await tom.call('GET /users/:id', { params: lena })).record).toMatchObject({ wonAgainst: 0, lostAgainst: 1 });
});

test('people you played with are suggested, unless one of you declined or blocked', async () => {
  const [lena, max, ana, tom] = await signUp('Lena', 'Max', 'Ana', 'Tom');
  for (const other of [max, ana, tom]) await t.befriend(lena, other);
  await startMatch(lena, [lena, max, ana, tom]);
  const suggested = async () => (await max.call('GET /friends/suggestions')).items.map((user) => user.displayName).sort();
  expect(await suggested()).toEqual(['Ana', 'Tom']);
  await max.call('POST /friends/requests/:id/decline', { params: await ask(ana, max) });
  await block(tom, max);
  expect(await suggested()).toEqual([]);
});

test.each([
  ['GET /friends', 'accepted', 510],
  ['GET /friends/requests', 'pending', 65],
] as const)('%s pages through everyone once', async (key, state, count) => {
  const lena = await t.signUp('Lena');
  const createdAt = t.clock.now();
  const people = Array.from({ length: count }, (_, index) => ({ displayName: `Żółć Łukasze ${index % 3}`, createdAt }));
  const added = await t.db.insert(users).values(people).returning();
  const pairs = added.map(({ id }, index) =>
    index % 2 ? { requesterId: id, addresseeId: lena.id } : { requesterId: lena.id, addresseeId: id },
  );
  await t.db.insert(friendships).values(pairs.map((pair) => ({ ...pair, state, createdAt })));

  const seen: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await lena.call(key, { query: { cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect([seen.length, new Set(seen).size]).toEqual([count, count]);
});

test('the inbox counts what is unread, and marks only what you have seen', async () => {
  const [lena, max, ana, tom, muted] = await signUp('Lena', 'Max', 'Ana', 'Tom', 'Muted');
  for (const other of [max, ana, tom]) await ask(other, lena);
  const [, middle] = (await lena.call('GET /notifications')).items;
  const params = { id: middle!.id };
  const unread = async () => (await lena.call('GET /notifications/unread')).count;
  expect((await max.attempt('POST /notifications/:id/read', { params })).status).toBe(404);
  expect(await unread()).toBe(3);
  await lena.call('POST /notifications/:id/read', { params, body: {} });
  expect(await unread()).toBe(2);
  await lena.call('POST /notifications/:id/read', { params, body: { andOlder: true } });
  expect(await inboxOf(lena)).toEqual([
    ['requested', 'Tom', false],
    ['requested', 'Ana', true],
    ['requested', 'Max', true],
  ]);

  await muted.call('PATCH /me', { body: { mutedNotifications: ['friend_request'] } });
  await ask(lena, muted);
  expect([await inboxOf(muted), (await muted.call('GET /friends/requests')).received]).toEqual([[], 1]);
});
