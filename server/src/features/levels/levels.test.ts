import { describe, expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { expectReplayFromScratch } from '../../../test/levels';
import { playMatch, setFor } from '../../../test/matches';
import { DAY } from '../../clock';
import { thinned } from './chart';

const t = await serverForFile();

const daysAgo = (days: number) => new Date(t.clock.now().getTime() - days * DAY);
const win = (seats: Player[], days: number) => playMatch(seats[0]!, seats, setFor('A'), { at: daysAgo(days) });
const chart = (viewer: Player, of: Player, range?: 'month') =>
  viewer.call('GET /users/:id/level-chart', { params: { id: of.id }, query: { range } });

async function levelsOf(...players: Player[]) {
  await t.runJobs();
  return Promise.all(players.map(async (player) => (await player.call('GET /me')).level));
}

async function friends<const Names extends string[]>(...names: Names) {
  const players = await Promise.all(names.map((name) => t.signUp(name)));
  await t.befriend(...players);
  return players as { [Index in keyof Names]: Player };
}

describe('the level', () => {
  test('a second match starts from the first, and deleting the first replays it without a notification', async () => {
    const [a, b, c, d, e, f] = await friends('a', 'b', 'c', 'd', 'e', 'f');
    const first = await win([a, b, c, d], 2);
    expect(await levelsOf(a, b, c, d)).toEqual([2.15, 2.15, 1.85, 1.85]);
    const second = await win([e, f, a, b], 1);
    expect(await levelsOf(a, b, c, d, e, f)).toEqual([1.99, 1.99, 1.85, 1.85, 2.16, 2.16]);
    const inbox = async () => (await f.call('GET /notifications')).items.map(({ id }) => id);
    const notified = await inbox();

    await a.call('DELETE /matches/:id', { params: first });
    expect(await levelsOf(a, b, c, d, e, f)).toEqual([1.85, 1.85, 2, 2, 2.15, 2.15]);
    expect((await a.call('GET /me/level-history')).items).toEqual([{ matchId: second.id, before: 2, after: 1.85, at: second.endedAt }]);
    expect(await c.call('GET /me/level')).toMatchObject({ levelMatches: 0, peak: 2, lastChange: null, trend: [2], updating: false });
    expect(await inbox()).toEqual(notified);
  });

  test.each(['in order', 'the later one first'])('a win and a later loss, uploaded %s', async (order) => {
    const [a, b, c, d] = await friends('a', 'b', 'c', 'd');
    const uploads = [() => win([a, b, c, d], 2), () => win([c, d, a, b], 1)];
    for (const upload of order === 'in order' ? uploads : uploads.reverse()) await upload();
    expect(await levelsOf(a, b)).toEqual([1.97, 1.97]);
  });

  test('Americano 14–10, 12–12, 9–15 gives one row each', async () => {
    const seats = await friends('a', 'b', 'c', 'd');
    const round = (a: number, b: number) => 'A'.repeat(a) + 'B'.repeat(b);
    await playMatch(seats[0], seats, round(14, 10) + round(12, 12) + round(9, 15), { setup: { format: 'americano' } });
    expect(await levelsOf(...seats)).toEqual([2, 2.1, 2, 1.9]);
    expect((await seats[1].call('GET /me/level-history')).items).toHaveLength(1);
    const forms = await Promise.all(seats.map((seat) => seat.call('GET /me/level-form')));
    expect(forms.map(({ results }) => results[0]?.result)).toEqual(['drawn', 'won', 'drawn', 'lost']);
    expect(forms[1]).toMatchObject({ bestPartner: null, toughestOpponent: null });
  });

  test('a guest, an early end or an undone last point leaves no change', async () => {
    const [a, b, c, d] = await friends('a', 'b', 'c', 'd');
    const withGuest = await playMatch(a, [a, b, c, 'Tom']);
    const undone = await playMatch(a, [a, b, c, d], `${setFor('A')}-`);
    expect([withGuest.rated, undone.rated]).toEqual([false, false]);
    expect(await levelsOf(a, b, c, d)).toEqual([2, 2, 2, 2]);
    expect(await a.call('GET /matches/:id/level', { params: withGuest })).toEqual({ updating: false, change: null });
  });

  test('K drops with the eleventh match, which gets it back when an earlier one is deleted', async () => {
    const seats = await friends('a', 'b', 'c', 'd');
    const played = [];
    for (let days = 11; days > 0; days--) played.push(await win(seats, days));
    const explained = async (match: { id: string }) => {
      await t.runJobs();
      return (await seats[2].call('GET /matches/:id/level', { params: match })).change;
    };
    expect(await explained(played[0]!)).toEqual({ before: 2, after: 1.85, k: 0.3, chance: 0.5, settlingMatch: 1 });
    expect(await explained(played[10]!)).toMatchObject({ k: 0.1, settlingMatch: null });
    await seats[0].call('DELETE /matches/:id', { params: played[3]! });
    expect(await explained(played[10]!)).toMatchObject({ k: 0.3, settlingMatch: 10 });
    await expectReplayFromScratch(t.db);
  });

  test('a queued change reads as updating, and is worked off after a restart', async () => {
    const [a] = await friends('a', 'b');
    await t.server.transaction((tx) => t.server.levels.queueReplay(tx, { matchId: a.id, since: daysAgo(1), userIds: [a.id] }));
    expect((await a.call('GET /me/level')).updating).toBe(true);
    await t.restart();
    await t.runJobs();
    expect((await a.call('GET /me/level')).updating).toBe(false);
  });
});

test('overview, chart, ranking and form tell the same story, to friends only', async () => {
  const [a, b, c, d] = await friends('a', 'b', 'c', 'd');
  const stranger = await t.signUp();
  const socket = await t.connect(d);
  await win([a, b, c, d], 60);
  await win([a, b, c, d], 20);
  await win([c, b, a, d], 10);
  await t.runJobs();

  const trend = [2, 2.15, 2.27, 2.12];
  const overview = { level: 2.12, levelMatches: 3, peak: 2.27, change30Days: -0.03, lastChange: -0.15, trend, updating: false };
  expect(await a.call('GET /me/level')).toEqual(overview);
  expect(await chart(b, a)).toMatchObject({ start: 2, points: trend.slice(1).map((after) => ({ after })) });
  expect(await chart(a, a, 'month')).toMatchObject({ start: 2.15, points: [{ after: 2.27 }, { after: 2.12 }] });
  await expect(chart(stranger, a)).rejects.toThrow(/not_found|No such/);

  const { items } = await a.call('GET /me/level-ranking');
  expect(items.map((player) => `${player.displayName} ${player.level} ${player.change30Days}`)).toEqual([
    'b 2.42 0.27',
    'a 2.12 -0.03',
    'c 1.88 0.03',
    'd 1.58 -0.27',
  ]);
  expect((await stranger.call('GET /me/level-ranking')).items).toMatchObject([{ id: stranger.id, change30Days: 0 }]);
  expect(await a.call('GET /me/level-form')).toMatchObject({
    results: [{ result: 'won' }, { result: 'won' }, { result: 'lost' }],
    bestPartner: { player: { id: b.id }, won: 2, lost: 0 },
    toughestOpponent: { player: { id: c.id }, won: 2, lost: 1 },
  });
  await expect.poll(() => socket.received('data:changed')).toContainEqual({ topics: ['levels'] });
});

test('a thinned curve keeps its ends, its peak and its order', () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({ index, after: index === 777 ? 7 : 3 + Math.sin(index) }));
  const kept = thinned(points).map(({ index }) => index);
  expect(kept.length).toBeLessThanOrEqual(300);
  expect(kept).toEqual(expect.arrayContaining([0, 777, 1999]));
  expect(kept).toEqual([...kept].sort((a, b) => a - b));
});
