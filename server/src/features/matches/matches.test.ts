import { randomUUID } from 'node:crypto';
import { MAX_EVENTS } from '@padel/contract';
import { describe, expect, test, vi } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { eventsFrom, playMatch, setFor, startMatch } from '../../../test/matches';
import { DAY, MINUTE } from '../../clock';

const t = await serverForFile();
const [lena, max, ana, tom, stranger] = await Promise.all(['Lena', 'Max', 'Ana', 'Tom', 'Sam'].map((name) => t.signUp(name)));
const four = [lena, max, ana, tom];
await t.befriend(...four);

const send = (player, match, body) => player.attempt('POST /matches/:id/events', { params: match, body });
const read = (player, match) => player.call('GET /matches/:id', { params: match });

async function matchAt(letters, seats = undefined, setup = {}) {
  const match = await startMatch(lena, seats, setup);
  if (letters) await lena.call('POST /matches/:id/events', { params: match, body: eventsFrom(letters) });
  return read(lena, match);
}

describe('starting', () => {
  const guests = [1, 2, 3, 4].map((slot) => ({ slot, guestName: `Guest ${slot}` }));
  const put = (player, id, body) =>
    player.attempt('PUT /matches/:id', { params: { id }, body: { format: 'fast4', players: guests, ...body } });

  test('repeating the call changes nothing, and a stranger cannot take the id', async () => {
    const match = await matchAt('AB');
    expect((await put(lena, match.id.toUpperCase())).body).toEqual(match);
    expect((await put(stranger, match.id)).status).toBe(404);
  });

  test('Fast4 defaults to Golden Point, and an unknown venue does not lose the match', async () => {
    expect((await put(lena, randomUUID(), { venueId: 'gone' })).body).toMatchObject({ deuceRule: 'golden', venue: null, state: 'live' });
  });

  test('someone who is not a friend is seated as a guest', async () => {
    const { players } = await startMatch(lena, [lena, max, stranger, { id: randomUUID() }]);
    expect(players.map(({ userId, name }) => [userId, name])).toEqual([
      [lena.id, 'Lena'],
      [max.id, 'Max'],
      [null, 'Sam'],
      [null, 'Guest'],
    ]);
  });

  test.each([
    ['a player twice', { players: guests.map(({ slot }) => ({ slot, userId: lena.id })) }, /twice/],
    ['a slot twice', { players: guests.map((guest) => ({ ...guest, slot: 1 })) }, /slots/],
    ['three players', { players: guests.slice(1) }, /four/],
    ['a blank name', { players: guests.map((guest) => ({ ...guest, guestName: ' ' })) }, /players.0.guestName/],
    ['a NUL in a name', { players: guests.map((guest) => ({ ...guest, guestName: 'a\0' })) }, /cannot be stored/],
    ['33 points a round', { format: 'americano', pointsPerRound: 33 }, /pointsPerRound/],
  ])('%s is refused with its cause', async (_, body, cause) => {
    const { status, error } = await put(lena, randomUUID(), body);
    expect([status, error.message]).toEqual([400, expect.stringMatching(cause)]);
  });
});

describe('appending', () => {
  const point = { deviceId: 'phone', team: 'A' };
  const undo = { deviceId: 'phone', undo: true };

  test.each([
    ['a taken seq', 'AB', { ...point, seq: 2 }, 409, 'seq_taken'],
    ['a gap', 'AB', { ...point, seq: 4 }, 409, 'seq_gap'],
    [
      'a gap within a batch',
      'AB',
      [
        { ...point, seq: 3 },
        { ...point, seq: 5 },
      ],
      409,
      'seq_gap',
    ],
    ['another history', 'AB', { ...point, seq: 3, prevId: randomUUID() }, 409, 'history_differs'],
    ['an undo with no point', 'A-', { ...undo, seq: 3 }, 422, 'nothing_to_undo'],
    ['an undo of another point', 'AB', { ...undo, seq: 3, undoes: randomUUID() }, 422, 'undo_not_latest'],
    ['a point after the winning one', setFor('A'), { ...point, seq: 25 }, 422, 'match_decided'],
    ['a batch that runs past the winning point', '', eventsFrom('A'.repeat(25)), 422, 'match_decided'],
    ['one id twice', '', eventsFrom('AA').map((event) => ({ ...event, id: lena.id })), 422, 'duplicate_event'],
    ['a full log', 'A-'.repeat(MAX_EVENTS / 2), { ...point, seq: MAX_EVENTS + 1 }, 422, 'log_full'],
    ['team C', '', { ...point, seq: 1, team: 'C' }, 400, 'invalid_input'],
    ['a point that is also an undo', 'A', { ...point, ...undo, seq: 2 }, 400, 'invalid_input'],
    ['a huge body', '', { ...point, seq: 1, deviceId: 'x'.repeat(2_000_000) }, 413, 'too_large'],
  ])('%s is refused and changes nothing', async (_, letters, body, status, code) => {
    const match = await matchAt(letters);
    const reply = await send(lena, match, body);
    expect([reply.status, reply.error.code]).toEqual([status, code]);
    expect(await read(lena, match)).toEqual(match);
  });

  test('a bad event in a batch is named', async () => {
    const { error } = await send(lena, await matchAt(''), [
      { ...point, seq: 1 },
      { ...point, seq: 2, team: 'C' },
    ]);
    expect(error.field).toBe('1.team');
  });

  test('an undo removes the latest standing point, also after a restart', async () => {
    const match = await matchAt('ABA');
    await t.restart();
    expect((await send(lena, match, { ...undo, seq: 4 })).body.score.points).toEqual(['15', '15']);
    const { items } = await lena.call('GET /matches/:id/events', { params: match });
    expect(items[3]).toMatchObject({ seq: 4, undo: true, undoes: items[2].id });
  });

  test('of four devices that send one seq at once, one wins; other matches are not held up', async () => {
    const matches = await Promise.all(Array.from({ length: 8 }, () => matchAt('', four)));
    const replies = await Promise.all(matches.map((match) => Promise.all(four.map((player) => send(player, match, { ...point, seq: 1 })))));
    for (const perMatch of replies) expect(perMatch.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    for (const match of matches) expect((await read(lena, match)).score.points).toEqual(['15', '0']);
  });

  test('a corrected server lasts through later points', async () => {
    const match = await matchAt('A');
    await lena.call('PUT /matches/:id/server', { params: match, body: { atPoint: 1, slot: 2 } });
    expect((await send(lena, match, { ...point, seq: 2 })).body.score.servingSlot).toBe(2);
    expect((await read(lena, match)).score.servingSlot).toBe(2);
  });

  test('a long poll answers with the next point', async () => {
    const match = await matchAt('A', four);
    const poll = max.call('GET /matches/:id/log', { params: match, query: { after: 1, version: match.version, wait: 25 } });
    await send(lena, match, { ...point, seq: 2, team: 'B' });
    expect((await poll).events).toMatchObject([{ seq: 2, team: 'B' }]);
  });
});

describe('ending', () => {
  test('the winning point only decides; undoing it leaves no level change', async () => {
    const match = await matchAt(`${setFor('A')}-`, four);
    expect(match).toMatchObject({ state: 'live', rated: false, levelChange: null, score: { games: [5, 0], points: ['40', '0'] } });
  });

  test('an early end keeps the score, unrated, and takes no more points', async () => {
    const match = await playMatch(lena, four, 'AAAAB');
    expect(match).toMatchObject({ state: 'abandoned', rated: false, winnerTeam: 'none', score: { games: [1, 0] } });
    expect((await send(max, match, eventsFrom('A', { firstSeq: 6 }))).error.code).toBe('match_closed');
    expect(await lena.call('POST /matches/:id/finish', { params: match, body: {} })).toEqual(match);
  });

  test('a match ends at its last point, and never in the future', async () => {
    const at = '2026-03-01T18:00:00.000Z';
    expect(await playMatch(lena, [lena, max, ana, 'Guest'], setFor('B'), { at })).toMatchObject({
      startedAt: at,
      endedAt: at,
      winnerTeam: 'B',
      rated: false,
    });
    const { endedAt } = await playMatch(lena, [lena, max, ana, 'Guest'], setFor('B'), { at: '2100-01-01' });
    expect(Date.parse(endedAt)).toBeLessThanOrEqual(t.clock.now().getTime());
  });

  test('a device that is behind cannot end the match', async () => {
    const match = await matchAt('AB');
    expect((await lena.attempt('POST /matches/:id/finish', { params: match, body: { seq: 1 } })).error.code).toBe('history_differs');
  });

  test('idle matches close, and a late event reopens them', async () => {
    const [decided, undecided] = [await matchAt(setFor('A'), four), await matchAt('AB')];
    const statesAfter = async (milliseconds) => {
      t.clock.advance(milliseconds);
      await t.runJobs();
      return [(await read(lena, decided)).state, (await read(lena, undecided)).state];
    };
    expect(await statesAfter(29 * MINUTE)).toEqual(['live', 'live']);
    expect(await statesAfter(2 * MINUTE)).toEqual(['finished', 'live']);
    expect((await read(lena, decided)).rated).toBe(true);
    expect(await statesAfter(DAY)).toEqual(['finished', 'abandoned']);
    await send(lena, decided, eventsFrom('-', { firstSeq: 25 }));
    await send(lena, undecided, eventsFrom('A', { firstSeq: 3 }));
    expect(await statesAfter(0)).toEqual(['live', 'live']);
    expect(await read(lena, decided)).toMatchObject({ rated: false, levelChange: null, endedAt: null, closedIdle: false });
  });

  test('a deleted match leaves a tombstone that an old queue cannot pass', async () => {
    const match = await matchAt('A', four);
    expect((await max.attempt('DELETE /matches/:id', { params: match })).status).toBe(403);
    await lena.call('DELETE /matches/:id', { params: match });
    const again = { params: match, body: { format: 'standard', players: match.players } };
    const replies = [await lena.attempt('PUT /matches/:id', again), await send(max, match, eventsFrom('A', { firstSeq: 2 }))];
    expect(replies.map(({ status }) => status)).toEqual([410, 410]);
    expect((await stranger.attempt('GET /matches/:id', { params: match })).status).toBe(404);
  });

  test('a note is its writer’s alone', async () => {
    const match = await matchAt('', four);
    await max.call('PUT /matches/:id/note', { params: match, body: { note: 'Lob more' } });
    expect([(await read(max, match)).note, (await read(lena, match)).note]).toEqual(['Lob more', null]);
  });
});

describe('live links', () => {
  const share = async (match) => (await lena.call('POST /matches/:id/share', { params: match })).token;
  const open = (token) => t.nobody.attempt('GET /live/:token', { params: { token } });

  test('a link holder follows that match alone, until the link is revoked', async () => {
    const [match, other] = [await matchAt('A'), await matchAt('')];
    const shareToken = await share(match);
    expect(await share(match)).toBe(shareToken);
    expect(JSON.stringify((await open(shareToken)).body)).not.toContain(lena.id);

    const viewer = await t.connect({ shareToken });
    expect(await viewer.emitWithAck('match:join', { matchId: match.id })).toEqual({ ok: true });
    expect(await viewer.emitWithAck('match:join', { matchId: other.id })).toMatchObject({ ok: false, error: { code: 'not_found' } });
    await send(lena, match, eventsFrom('B', { firstSeq: 2 }));
    await vi.waitFor(() => expect(viewer.received('score:update')).toMatchObject([{ version: 3, score: { points: ['15', '15'] } }]));
    expect(await lena.call('POST /matches/:id/presence', { params: match, body: { deviceId: 'phone' } })).toMatchObject({
      watching: 1,
      devices: [{ deviceId: 'phone', name: 'Lena' }],
    });
    const listing = await t.connect({ shareToken });
    expect(await listing.emitWithAck('match:join', { matchId: match.id, glancing: true })).toEqual({ ok: true });
    expect(await lena.call('POST /matches/:id/presence', { params: match, body: { deviceId: 'phone' } })).toMatchObject({ watching: 1 });

    await lena.call('DELETE /matches/:id/share', { params: match });
    await vi.waitFor(() => expect(viewer.connected).toBe(false));
    expect(viewer.frames.map(([name]) => name)).toEqual(['score:update', 'match:contact', 'match:contact', 'match:gone']);
    expect((await open(shareToken)).status).toBe(404);
    await expect(t.connect({ shareToken })).rejects.toThrow('No such live link');
  });

  test('a link expires a day after the match', async () => {
    const token = await share(await playMatch(lena, [lena, 'Max', 'Ana', 'Tom']));
    t.clock.advance(DAY - MINUTE);
    expect((await open(token)).status).toBe(200);
    t.clock.advance(2 * MINUTE);
    expect((await open(token)).status).toBe(404);
  });
});
