import { randomUUID } from 'node:crypto';
import type { Attachment } from '@padel/contract';
import { expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { playMatch } from '../../../test/matches';
import { DAY, shifted } from '../../clock';
import { tournaments } from '../../db/schema';

const t = await serverForFile();

async function friends() {
  const [lena, max] = [await t.signUp('Lena'), await t.signUp('Max', { country: 'DE' })];
  await t.befriend(lena, max);
  return { lena, max };
}
const send = (from: Player, to: Player, body: object) =>
  from.attempt('POST /users/:id/messages', { params: { id: to.id }, body: { id: randomUUID(), ...body } });
const read = (reader: Player, other: Player, cursor?: string) =>
  reader.call('GET /users/:id/messages', { params: { id: other.id }, query: { cursor } });

test('a message arrives live and once, however often it is sent, and is unread until it was seen', async () => {
  const { lena, max } = await friends();
  const socket = await t.connect(max);
  const first = { id: randomUUID(), body: 'Tonight?' };
  const replies = await Promise.all([send(lena, max, first), send(lena, max, first)]);
  expect(replies.map(({ status }) => status)).toEqual([201, 201]);
  await send(lena, max, { body: 'At six' });
  await expect.poll(() => socket.received('message:new').length).toBe(2);
  expect((await read(max, lena)).items.map(({ body }) => body)).toEqual(['At six', 'Tonight?']);
  expect((await max.call('GET /threads')).items).toMatchObject([{ user: { id: lena.id }, last: { body: 'At six' }, unread: 2 }]);

  await max.call('POST /users/:id/messages/read', { params: { id: lena.id }, body: { upTo: first.id } });
  expect(await max.call('GET /threads/unread')).toEqual({ count: 1 });
  expect(await lena.call('GET /threads/unread')).toEqual({ count: 0 });
  expect((await send(max, lena, first)).status).toBe(400);

  await max.call('PUT /blocks/:userId', { params: { userId: lena.id } });
  expect((await max.call('GET /threads')).items).toEqual([]);
  expect(await max.call('GET /threads/unread')).toEqual({ count: 0 });
});

test('empty and over-long messages are refused, and long threads come in pages', async () => {
  const { lena, max } = await friends();
  for (const body of ['  ', 'x'.repeat(2001)]) expect((await send(lena, max, { body })).status).toBe(400);
  for (let index = 0; index < 32; index++) await send(lena, max, { body: String(index) });
  const { nextCursor } = await read(max, lena);
  expect((await read(max, lena, nextCursor!)).items.map(({ body }) => body)).toEqual(['1', '0']);
});

test('a card shows only what its reader may see', async () => {
  const { lena, max } = await friends();
  const ana = await t.signUp('Ana');
  await t.befriend(lena, ana);
  const startAt = shifted(t.clock.now(), DAY);
  const plan = (host: Player, inviteeIds: string[]) =>
    host.call('POST /sessions', { body: { title: 'Doubles', startAt: startAt.toISOString(), durationMin: 90, inviteeIds } });
  const open = { externalId: 'open', name: 'Open', category: 'Mixed', startDate: '2030-01-01', venue: 'Wien', source: 'sample' as const };
  const [tournament] = await t.db
    .insert(tournaments)
    .values({ ...open, registrationDeadline: startAt })
    .returning();

  const cases: [Attachment['type'], { id: string }, boolean][] = [
    ['friend', ana, true],
    ['match', await playMatch(lena, [lena, 'B', 'C', 'D']), true],
    ['match', await playMatch(ana, [ana, 'B', 'C', 'D']), false],
    ['session', await plan(lena, []), true],
    ['session', await plan(ana, [lena.id]), false],
    ['tournament', tournament!, false],
  ];
  for (const [type, { id: refId }, shown] of cases) {
    expect((await send(lena, max, { attachment: { type, refId } })).status).toBe(201);
    expect((await read(lena, max)).items[0]?.card?.type).toBe(type);
    expect((await read(max, lena)).items[0]?.card?.type).toBe(shown ? type : undefined);
  }
  expect((await send(max, lena, { attachment: { type: 'tournament', refId: tournament!.id } })).status).toBe(404);
});
