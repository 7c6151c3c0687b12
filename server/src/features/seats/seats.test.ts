import { expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { eventsFrom, playMatch, startMatch } from '../../../test/matches';
import { DAY } from '../../clock';

const t = await serverForFile();
const [lena, max, ana, tom] = [await t.signUp('Lena'), await t.signUp('Max'), await t.signUp('Ana'), await t.signUp('Tom')];

const linkFor = ({ id }: { id: string }, slot: number) =>
  lena.call('PUT /matches/:id/seats/:slot/link', { params: { id, slot: `${slot}` } });
const claim = (player: Player, params: { code: string }) => player.attempt('POST /seats/:code/claim', { params });

test('the last claim rates a finished match', async () => {
  const match = await playMatch(lena, [lena, 'Maxi', 'Ana', 'Tom']);
  const link = await linkFor(match, 2);
  expect((await linkFor(match, 2)).url).toBe(link.url);
  const offer = await max.call('GET /seats/:code', { params: link });
  expect(offer).toMatchObject({ slot: 2, ownerName: 'Lena', players: [{}, { name: 'Maxi' }, {}, {}] });
  expect(JSON.stringify(offer)).not.toContain(lena.id);

  expect((await claim(max, link)).body).toMatchObject({ rated: false, players: [{}, { userId: max.id, name: 'Max' }, {}, {}] });
  expect((await claim(ana, link)).status).toBe(404);
  await claim(ana, await linkFor(match, 3));
  expect((await claim(tom, await linkFor(match, 4))).body).toMatchObject({ rated: true, levelChange: { before: 2, after: 1.85 } });
  expect((await max.call('GET /users/:id/matches', { params: max })).items).toMatchObject([{ id: match.id, levelChange: { after: 2.15 } }]);
  expect((await lena.call('GET /notifications')).items.map(({ payload }) => payload.kind)).toEqual(Array(3).fill('seat_claimed'));
});

test('a guest who claims during the match can score it', async () => {
  const match = await startMatch(lena);
  const score = () => max.attempt('POST /matches/:id/events', { params: match, body: eventsFrom('B') });
  expect((await score()).status).toBe(404);
  await claim(max, await linkFor(match, 3));
  expect((await score()).status).toBe(201);
});

test('claims of one seat at the same moment give one winner, and one player gets one seat', async () => {
  for (let round = 0; round < 4; round++) {
    const match = await startMatch(lena);
    const link = await linkFor(match, 2);
    const rivals = await Promise.all([max, ana].map((player) => claim(player, link)));
    expect(rivals.map(({ status }) => status).sort()).toEqual([200, 404]);

    const links = [await linkFor(match, 3), await linkFor(match, 4)];
    const greedy = await Promise.all(links.map((each) => claim(tom, each)));
    expect(greedy.map(({ error }) => error?.code).sort()).toEqual(['already_seated', undefined]);
  }
});

test('only the owner hands out a seat, only a guest’s, and trying it yourself does not use it up', async () => {
  const match = await startMatch(lena);
  await claim(max, await linkFor(match, 2));
  const refusal = async (player: Player, slot: number) =>
    (await player.attempt('PUT /matches/:id/seats/:slot/link', { params: { id: match.id, slot } })).error?.code;
  expect([await refusal(max, 3), await refusal(ana, 3), await refusal(lena, 2), await refusal(lena, 5)]).toEqual([
    'forbidden',
    'not_found',
    'seat_taken',
    'invalid_input',
  ]);

  const link = await linkFor(match, 3);
  expect((await claim(lena, link)).error?.code).toBe('already_seated');
  expect((await claim(ana, link)).status).toBe(200);
});

test('a link ends with a revocation, another guest in the seat, a block on court or 30 days', async () => {
  const match = await startMatch(lena);
  const [revoked, reseated, kept] = [await linkFor(match, 2), await linkFor(match, 3), await linkFor(match, 4)];
  await lena.call('DELETE /matches/:id/seats/:slot/link', { params: { id: match.id, slot: '2' } });
  await t.server.matches.change(match.id, (draft) => {
    draft.players = draft.players.map((player) => (player.slot === 3 ? { ...player, guestName: 'Someone else' } : player));
  });
  expect([(await claim(ana, revoked)).status, (await claim(ana, reseated)).status]).toEqual([404, 404]);

  await claim(max, await linkFor(match, 2));
  await ana.call('PUT /blocks/:userId', { params: { userId: max.id } });
  expect((await claim(ana, kept)).status).toBe(404);

  expect((await tom.attempt('GET /seats/:code', { params: kept })).status).toBe(200);
  t.clock.advance(31 * DAY);
  expect((await claim(tom, kept)).status).toBe(404);
  expect((await linkFor(match, 4)).code).not.toBe(kept.code);
});
