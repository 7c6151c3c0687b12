import { randomUUID } from 'node:crypto';
import { SLOTS } from '@padel/rules';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { expectReplayFromScratch } from '../../../test/levels';
import { eventsFrom, playMatch, setFor, startMatch } from '../../../test/matches';
import { seedSeason } from '../../../test/season';
import { HOUR } from '../../clock';
import { levelHistory, matches } from '../../db/schema';
import { fileMatch } from './filing';
import { replayStale } from './replay';

const t = await serverForFile();
const now = t.clock.now().getTime();

async function club(size: number) {
  const players = await Promise.all(Array.from({ length: size }, () => t.signUp()));
  await t.befriend(...players);
  return players;
}

const CLUB = 6;
const four = fc.shuffledSubarray([...Array(CLUB).keys()], { minLength: 4, maxLength: 4 });
// So few times that many matches end at the same one, and the id decides.
const time = fc.integer({ min: 1, max: 12 }).map((hours) => new Date(now - hours * HOUR).toISOString());
const team = fc.constantFrom('A' as const, 'B' as const);
const rounds = fc.array(fc.integer({ min: 10, max: 14 }), { minLength: 3, maxLength: 3 });
const step = fc.record({
  kind: fc.constantFrom(
    ...['finish', 'late', 'late', 'typed', 'typed', 'typed', 'americano', 'claim'],
    ...['result', 'date', 'players', 'delete', 'dispute', 'leave'],
  ),
  four,
  time,
  team,
  rounds,
  pick: fc.nat(),
});

test('after any mix of changes, stored levels equal a replay from scratch', async () => {
  const done = new Set<string>();
  const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
    const players = await club(CLUB);
    const byId = (id: string | null) => players.find((player) => player.id === id)!;
    let played: { id: string; ownerId: string }[] = [];

    for (const { kind, four, time, team, rounds, pick } of steps) {
      const seated = four.map((index) => players[index]!) as [Player, Player, Player, Player];
      const [first] = seated;
      const seats = SLOTS.map((slot) => ({ slot, userId: seated[slot - 1]!.id }));
      const set = [{ score: team === 'A' ? [6, 3] : [3, 6] }] as { score: [number, number] }[];
      const americano = rounds.map((points) => ({ score: [points, 24 - points] as [number, number] }));
      const type = (body: object) =>
        first.call('PUT /matches/:id/result', {
          params: { id: randomUUID() },
          body: { format: 'standard', setsToWin: 1, players: seats, sets: set, endedAt: time, ...body },
        });
      const earlier = played[pick % played.length];

      if (kind === 'finish') played.push(await playMatch(first, seated, setFor(team)));
      else if (kind === 'late') played.push(await playMatch(first, seated, setFor(team), { at: time }));
      else if (kind === 'typed') played.push(await type({}));
      else if (kind === 'americano') played.push(await type({ format: 'americano', sets: americano }));
      else if (kind === 'claim') {
        const match = await type({ players: [...seats.slice(0, 3), { slot: 4, guestName: 'Guest' }] });
        const { code } = await first.call('PUT /matches/:id/seats/:slot/link', { params: { id: match.id, slot: '4' } });
        played.push(await seated[3].call('POST /seats/:code/claim', { params: { code } }));
      } else if (kind === 'leave') {
        await first.call('DELETE /me');
        players[four[0]!] = await t.signUp();
        await t.befriend(...players);
        played = played.filter(({ ownerId }) => ownerId !== first.id);
      } else if (earlier) {
        const [owner, params] = [byId(earlier.ownerId), { id: earlier.id }];
        const match = await owner.call('GET /matches/:id', { params });
        const edit = (body: object) => owner.attempt('PATCH /matches/:id', { params, body: { version: match.version, ...body } });
        const others = match.players.filter(({ userId }) => userId && userId !== owner.id);
        const { status } = await {
          result: () => edit({ sets: match.format === 'americano' ? americano : set }),
          date: () => edit({ endedAt: time }),
          players: () => edit({ players: seats }),
          delete: () => owner.attempt('DELETE /matches/:id', { params }),
          dispute: () => (byId(others[0]?.userId ?? null) ?? owner).attempt('POST /matches/:id/dispute', { params }),
        }[kind as 'result']();
        // A dispute after a claim, or reseating one who disputed, is refused and must change nothing.
        expect([200, 409, 422]).toContain(status);
        if (status !== 200) continue;
        if (kind === 'delete') played.splice(played.indexOf(earlier), 1);
      } else continue;
      done.add(kind);
      await t.runJobs();
      await expectReplayFromScratch(t.db);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: Number(process.env.LEVEL_RUNS ?? 1), endOnFailure: true });
  expect(done.size).toBe(11);
});

test('simultaneous finishes that share players lose no update', async () => {
  const players = await club(6);
  const decided = [];
  for (let index = 0; index < 18; index++) {
    const seated = SLOTS.map((slot) => players[(index + slot) % players.length]!);
    const params = { id: (await startMatch(seated[0]!, seated)).id };
    await seated[0]!.call('POST /matches/:id/events', { params, body: eventsFrom(setFor(index % 3 ? 'A' : 'B')) });
    decided.push(...seated.slice(0, 2).map((player) => () => player.call('POST /matches/:id/finish', { params, body: {} })));
  }
  await Promise.all(decided.reverse().map((finish) => finish()));
  await t.runJobs();
  for (const player of players) expect((await player.call('GET /me')).levelMatches).toBe(12);
  await expectReplayFromScratch(t.db);
});

test('long replays that are cut off again and again, with more changes in between, end right', async () => {
  await seedSeason(t.db, 600);
  const oldest = await t.db.select().from(matches).orderBy(matches.endedAt).limit(30);
  const staleRows = () => t.db.$count(levelHistory, sql`stale`);
  let cutOff = 0;
  for (const [index, { id, endedAt, winnerTeam }] of oldest.filter((_, index) => index % 5 === 0).entries()) {
    const change =
      index % 2
        ? { winnerTeam: winnerTeam === 'A' ? ('B' as const) : ('A' as const) }
        : { endedAt: new Date(Number(endedAt) + 2000 * HOUR) };
    await t.db.update(matches).set(change).where(eq(matches.id, id));
    await t.db.transaction((tx) => fileMatch(tx, id));
    let checks = 0;
    const stopping = {
      get aborted() {
        return ++checks > 100;
      },
    };
    await replayStale(t.db, new Set(), stopping as AbortSignal);
    if ((await staleRows()) > 0) cutOff++;
  }
  expect(cutOff).toBeGreaterThan(3);
  await t.restart();
  await t.runJobs();
  await expectReplayFromScratch(t.db);
});
