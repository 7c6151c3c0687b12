import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { HOUR, shifted } from '../../clock';

const t = await serverForFile();
const inHours = (hours: number) => shifted(t.clock.now(), hours * HOUR).toISOString();

async function seeker(lat: number, changes = {}) {
  const player = await t.signUp();
  const wish = { from: inHours(1), to: inHours(3), place: { lat, lng: 16, name: 'Town' }, radiusKm: 20, levelMin: 1, levelMax: 3 };
  const { id: requestId } = await player.call('POST /matchmaking', { body: { ...wish, ...changes } });
  const offers = async () => (await player.call('GET /matchmaking')).items.flatMap((own) => own.offers);
  const accept = (id: string) => player.attempt('POST /matchmaking/:id/accept', { params: { id }, body: { ownId: requestId } });
  return { ...player, requestId, offers, accept };
}

test('only requests that match both ways show, without a position, until they expire', async () => {
  const [me, fitting, blocked] = [await seeker(10), await seeker(10.1, { to: inHours(2) }), await seeker(10)];
  await blocked.call('PUT /blocks/:userId', { params: { userId: me.id } });
  for (const misfit of [{ radiusKm: 5 }, { levelMin: 2.5 }, { from: inHours(4), to: inHours(5) }]) await seeker(10.1, misfit);
  expect(await me.offers()).toEqual([{ id: fitting.requestId, user: expect.anything(), from: expect.any(String), to: expect.any(String) }]);
  expect((await me.accept(blocked.requestId)).error?.code).toBe('request_gone');
  t.clock.advance(2 * HOUR);
  expect(await me.offers()).toEqual([]);
});

test('of two players who accept one request at once, one wins', async () => {
  for (const lat of [20, 22, 24]) {
    const [wanted, ...rivals] = [await seeker(lat), await seeker(lat), await seeker(lat)];
    const replies = await Promise.all(rivals.map((rival) => rival.accept(wanted.requestId)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = rivals[replies.findIndex(({ status }) => status === 200)];
    const inbox = (await wanted.call('GET /notifications')).items.map(({ payload }) => [payload.kind, payload.userId]);
    expect(inbox).toEqual(['matched', 'requested'].map((kind) => [kind, winner.id]));
    expect((await winner.call('GET /notifications')).items[0].payload).toEqual({ kind: 'matched', userId: wanted.id });
  }
});

test('an empty window and a reversed range name their field', async () => {
  await expect(seeker(30, { to: inHours(0.5) })).rejects.toThrow('to: must be after from');
  await expect(seeker(30, { levelMin: 4 })).rejects.toThrow('levelMax: must not be below');
});
