import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { eventsFrom, playMatch, setFor, startMatch } from '../../../test/matches';
import { DAY } from '../../clock';
import { venues } from '../../db/schema';

const t = await serverForFile();

async function foursome() {
  const four = [await t.signUp('Lena'), await t.signUp('Max'), await t.signUp('Ana'), await t.signUp('Tom')] as const;
  await t.befriend(...four);
  return [...four] as [Player, Player, Player, Player];
}

const seatsOf = (players: (Player | string)[]) =>
  players.map((player, index) => ({
    slot: (index + 1) as 1,
    ...(typeof player === 'string' ? { guestName: player } : { userId: player.id }),
  }));

const setsOf = (text: string) => text.split(' ').map((set) => ({ score: set.split('-').map(Number) as [number, number] }));

const typed = (players: (Player | string)[], score: string, more = {}) => ({
  params: { id: randomUUID() },
  body: {
    format: 'standard' as const,
    setsToWin: score.includes(' ') ? (2 as const) : (1 as const),
    players: seatsOf(players),
    sets: setsOf(score),
    ...more,
  },
});

const typeIn = (players: (Player | string)[], score: string, more = {}, owner = players[0] as Player) =>
  owner.call('PUT /matches/:id/result', typed(players, score, more));

const idsOf = async (player: Player, query = {}) => (await player.call('GET /matches', { query })).items.map(({ id }) => id);
const kindsOf = async (player: Player) =>
  (await player.call('GET /notifications')).items.filter(({ payload }) => payload.matchId).map(({ payload }) => payload.kind);
const daysAgo = (days: number) => new Date(t.clock.now().getTime() - days * DAY).toISOString();

describe('a typed result', () => {
  test('is saved as typed points at the time given, once however often it is sent', async () => {
    const four = await foursome();
    const endedAt = daysAgo(3);
    const input = typed(four, '6-4 3-6 7-5', { endedAt, note: 'Windy' });
    const match = await four[0].call('PUT /matches/:id/result', input);
    expect(match).toMatchObject({ state: 'finished', rated: true, winnerTeam: 'A', endedAt, note: 'Windy' });
    expect(match.score.sets.join(' ')).toBe('6,4 3,6 7,5');
    expect((await four[0].call('PUT /matches/:id/result', input)).version).toBe(match.version);
    expect((await four[0].call('GET /matches/:id/events', input)).items.every((event) => event.typed)).toBe(true);
    expect(await kindsOf(four[2])).toEqual(['finished']);
  });

  test('is refused with the reason, and leaves nothing behind', async () => {
    const lena = await t.signUp();
    const refusal = async (score: string, more = {}) =>
      (await lena.attempt('PUT /matches/:id/result', typed([lena, 'B', 'C', 'D'], score, more))).error;
    expect(await refusal('6-5')).toEqual({ code: 'impossible_result', field: 'sets.0', message: 'Set 1 (6–5) is not over at that score.' });
    expect((await refusal('6-0 8-6'))?.message).toBe('Set 2 (8–6) would have ended before that score.');
    expect((await refusal('6-0 0-6'))?.message).toMatch(/^Set 3 is missing/);
    expect((await refusal('6-0', { endedAt: daysAgo(-1) }))?.code).toBe('date_in_future');
    expect(await idsOf(lena)).toEqual([]);
  });
});

describe('the list', () => {
  test('pages through running, tied and unseated matches without a gap or a repeat', async () => {
    const lena = await t.signUp();
    const endedAt = daysAgo(1);
    const tied = [];
    for (let count = 0; count < 32; count++)
      tied.push((await typeIn([count % 2 ? lena : 'A', 'B', 'C', 'D'], '6-0', { endedAt }, lena)).id);
    const running = await startMatch(lena);
    const first = await lena.call('GET /matches');
    const second = await lena.call('GET /matches', { query: { cursor: first.nextCursor! } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([running.id, ...tied.sort().reverse()]);
    expect(second.nextCursor).toBeNull();
    expect(await lena.call('GET /history/totals')).toMatchObject({ matches: 33, won: 16, lost: 0 });
  });

  test('filters, and totals what it finds', async () => {
    const four = await foursome();
    const [lena, max, ana] = four;
    await t.db.insert(venues).values({ id: 'club', name: 'Club', lat: 0, lng: 0, source: 'test' } as never);
    const won = await typeIn(four, '6-0', { endedAt: daysAgo(1), venueId: 'club', note: 'Bandeja saß, 100% Glück' });
    const lost = await typeIn([lena, max, 'Kim', 'Jo'], '2-4', { endedAt: daysAgo(2), format: 'fast4' });
    const americano = await typeIn(four, '14-10 12-12 9-15', { endedAt: daysAgo(40), format: 'americano' });
    const unfinished = await playMatch(lena, [lena, 'kim', 'C', 'D'], 'AAB', { at: daysAgo(50) });

    const cases: [object, { id: string }[]][] = [
      [{ result: 'won' }, [won]],
      [{ result: 'lost' }, [lost, americano]],
      [{ result: 'unfinished' }, [unfinished]],
      [{ format: 'fast4' }, [lost]],
      [{ rated: 'false' }, [lost, unfinished]],
      [{ playerId: ana.id }, [won, americano]],
      [{ guestName: 'KIM' }, [lost, unfinished]],
      [{ venueId: 'club' }, [won]],
      [{ from: daysAgo(45), to: daysAgo(1.5) }, [lost, americano]],
      [{ q: ' GLUCK  bandeja' }, [won]],
      [{ q: '1%' }, []],
      [{ rated: 'true', result: 'lost' }, [americano]],
    ];
    for (const [query, matches] of cases) {
      expect(await idsOf(lena, query), JSON.stringify(query)).toEqual(matches.map(({ id }) => id));
      expect((await lena.call('GET /history/totals', { query })).matches).toBe(matches.length);
    }
    expect(await lena.call('GET /history/totals')).toMatchObject({ matches: 4, won: 1, lost: 2, unfinished: 1 });
    expect(await idsOf(max, { result: 'won' })).toEqual([won.id, americano.id]);
    expect(await idsOf(max, { q: 'bandeja' })).toEqual([]);

    const choices = await lena.call('GET /history/choices');
    expect(choices.venues).toEqual([{ id: 'club', name: 'Club', matches: 1 }]);
    expect(choices.players.slice(0, 4).map(({ name, matches }) => `${name.toLowerCase()} ${matches}`)).toEqual([
      'max 3',
      'ana 2',
      'kim 2',
      'tom 2',
    ]);
  });
});

describe('an edit', () => {
  test('keeps the sets before the change and the time of play, and tells the others', async () => {
    const four = await foursome();
    const played = await playMatch(four[0], four, setFor('A') + setFor('A'), { at: daysAgo(2), setup: { setsToWin: 2 } });
    const params = { id: played.id };
    const edited = await four[0].call('PATCH /matches/:id', { params, body: { version: played.version, sets: setsOf('6-0 4-6 2-6') } });
    expect(edited).toMatchObject({ winnerTeam: 'B', rated: true, startedAt: played.startedAt, endedAt: played.endedAt });
    const { items } = await four[0].call('GET /matches/:id/events', { params });
    expect(items.filter((event) => event.undo)).toHaveLength(24);
    expect(await kindsOf(four[1])).toEqual(['changed', 'finished']);

    const refusal = async (player: Player, body: object) => (await player.attempt('PATCH /matches/:id', { params, body })).error?.code;
    expect(await refusal(four[0], { version: played.version, mvpSlot: 1 })).toBe('version_conflict');
    expect(await refusal(four[1], { version: edited.version, mvpSlot: 1 })).toBe('forbidden');
    expect(await refusal(four[0], { version: edited.version, deuceRule: 'star' })).toBe('result_needed');

    const body = { version: edited.version, format: 'americano' as const, sets: setsOf('14-10 12-12 9-15') };
    const { score } = await four[0].call('PATCH /matches/:id', { params, body });
    expect(score.americano?.standings.map(({ points }) => points)).toEqual([41, 37, 35, 31]);
  });

  test('seats only friends, moves the MVP with the player, and notifies the MVP once', async () => {
    const [lena, max, ana, tom] = await foursome();
    const stranger = await t.signUp('Stranger');
    const params = { id: (await typeIn([lena, max, ana, tom], '6-0')).id };
    await lena.call('PUT /matches/:id/mvp', { params, body: { slot: 3 } });
    await lena.call('PUT /matches/:id/mvp', { params, body: { slot: 2 } });
    const { version } = await lena.call('PUT /matches/:id/mvp', { params, body: { slot: 2 } });
    await tom.call('PUT /matches/:id/note', { params, body: { note: 'Mine' } });
    const edited = await lena.call('PATCH /matches/:id', { params, body: { version, players: seatsOf([lena, ana, max, stranger]) } });
    expect(edited).toMatchObject({ mvpSlot: 3, rated: false });
    expect(edited.players[3]).toMatchObject({ userId: null, name: 'Stranger' });
    expect(await kindsOf(max)).toEqual(['changed', 'mvp', 'finished']);
    expect(await kindsOf(ana)).toEqual(['changed', 'finished']);
    expect(await idsOf(tom)).toEqual([]);
    expect((await tom.call('GET /history/kept-notes')).items).toMatchObject([{ note: 'Mine' }]);
  });
});

describe('“I didn’t play this”', () => {
  test('makes the seat a guest’s and unrates the match, even one that was dated back', async () => {
    const four = await foursome();
    const [lena, max, ana, tom] = four;
    const params = { id: (await typeIn(four, '6-0', { endedAt: daysAgo(30) })).id };
    await ana.call('POST /matches/:id/dispute', { params });
    const match = await lena.call('GET /matches/:id', { params });
    expect(match.rated).toBe(false);
    expect(match.players[2]).toMatchObject({ userId: null, name: 'Ana', disputed: true });
    expect(await idsOf(ana)).toEqual([]);
    expect(await kindsOf(lena)).toEqual(['disputed']);
    const again = await lena.attempt('PATCH /matches/:id', { params, body: { version: match.version, players: seatsOf(four) } });
    expect(again.error?.code).toBe('seat_disputed');

    await lena.call('PATCH /matches/:id', { params, body: { version: match.version, players: seatsOf([lena, 'Ana', max, tom]) } });
    await ana.call('PATCH /me', { body: { displayName: 'Anna' } });
    expect((await lena.call('GET /matches/:id', { params })).players[1]).toMatchObject({ name: 'Anna', disputed: true });
  });

  test('is closed to the owner, to whoever scored, and after seven days until the result changes', async () => {
    const four = await foursome();
    const [lena, max, ana] = four;
    const params = { id: (await startMatch(lena, four)).id };
    await max.call('POST /matches/:id/events', { params, body: eventsFrom(setFor('A')) });
    const { version } = await lena.call('POST /matches/:id/finish', { params, body: {} });
    const isOpen = async (player: Player) => (await player.call('GET /matches/:id/dispute', { params })).until !== null;
    expect(await Promise.all([lena, max, ana].map(isOpen))).toEqual([false, false, true]);
    t.clock.advance(7 * DAY);
    expect((await ana.attempt('POST /matches/:id/dispute', { params })).error?.code).toBe('dispute_closed');
    await lena.call('PATCH /matches/:id', { params, body: { version, sets: setsOf('6-1') } });
    expect(await isOpen(ana)).toBe(true);
  });
});

test('a note outlives a match that someone else deletes', async () => {
  const four = await foursome();
  const [lena, max] = four;
  const { id, endedAt } = await typeIn(four, '6-0', { note: 'The owner’s' });
  await max.call('PUT /matches/:id/note', { params: { id }, body: { note: 'Lob more' } });
  expect((await max.call('GET /history/kept-notes')).items).toEqual([]);
  await lena.call('DELETE /matches/:id', { params: { id } });
  expect((await lena.call('GET /history/kept-notes')).items).toEqual([]);
  expect((await max.call('GET /history/kept-notes')).items).toEqual([{ matchId: id, note: 'Lob more', playedAt: endedAt }]);
  await max.call('DELETE /history/kept-notes/:matchId', { params: { matchId: id } });
  expect((await max.call('GET /history/kept-notes')).items).toEqual([]);
});

test('the export keeps text as text, and gives local times', async () => {
  const lena = await t.signUp('Lena');
  const note = '=HYPERLINK("x")\nsecond, line';
  const sets = [{ score: [7, 6], tiebreak: [12, 10] }];
  await typeIn([lena, '@Max', '-Ana', 'Öz'], '7-6', { note, sets, endedAt: '2024-06-30T22:30:00Z' });
  const exported = (query: object) => lena.attempt('GET /history/export', { query });

  const csv = (await exported({ type: 'csv', timeZone: 'Europe/Vienna' })).body as string;
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      date: '2024-07-01',
      time: '00:30',
      result: 'won',
      score: '7–6 (12–10)',
      player_2: "'@Max",
      player_3: "'-Ana",
      player_4: 'Öz',
      note: `'${note}`,
    },
  ]);
  expect((await exported({ type: 'json' })).body).toMatchObject({
    matches: [{ note, typedFrom: 0, points: expect.stringMatching(/^[AB]{70}$/) }],
  });
  expect((await exported({ type: 'csv', timeZone: 'Mars/Olympus' })).error?.field).toBe('timeZone');
});
