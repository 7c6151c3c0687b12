import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { serverForFile, type Player } from '../../../test/harness';
import { eventsFrom, playMatch, setFor, startMatch } from '../../../test/matches';
import { DAY, HOUR, MINUTE } from '../../clock';

const t = await serverForFile();

const newCode = () => t.nobody.call('POST /watch/pairings', { body: { name: 'Wrist' } });
const collect = (secret: string) => t.nobody.call('POST /watch/pairings/collect', { body: { secret } });
const approve = (player: Player, code: string) => player.call('POST /watch/pairings/approve', { body: { code } });

async function pair(player: Player) {
  const { code, secret } = await newCode();
  await approve(player, code);
  return t.clientWith((await collect(secret)).account!.token);
}

const tapsFrom = (letters: string, secondsAgo = 0) =>
  [...letters].map((letter) => ({
    id: randomUUID(),
    deviceId: 'wrist',
    team: letter === '-' ? null : (letter as 'A' | 'B'),
    undo: letter === '-',
    createdAt: new Date(Number(t.clock.now()) - secondsAgo * 1000).toISOString(),
  }));

const lettersOf = (events: { team: string | null }[]) => events.map(({ team }) => team ?? '-').join('');

async function onCourt(phoneTaps = '') {
  const phone = await t.signUp('Lena');
  const watch = await pair(phone);
  const params = { id: (await startMatch(phone)).id };
  if (phoneTaps) await phone.call('POST /matches/:id/events', { params, body: eventsFrom(phoneTaps) });
  const handOver = (taps: ReturnType<typeof tapsFrom>, more = {}) =>
    watch.call('POST /matches/:id/hand-over', { params, body: { baseSeq: 0, taps, ...more } });
  return { phone, params, handOver };
}

describe('pairing', () => {
  it('gives a scoring-only token to the holder of the secret, once the code is approved', async () => {
    const lena = await t.signUp('Lena');
    const { code, secret } = await newCode();
    expect(await collect(secret)).toEqual({ account: null });
    expect(await approve(lena, ` ${code.slice(0, 4)} ${code.slice(4)}`)).toEqual({ name: 'Wrist' });
    await expect(approve(await t.signUp(), code)).rejects.toThrow('pairing_unknown');
    await expect(collect(code)).rejects.toThrow('pairing_expired');

    const { account } = await collect(secret);
    expect(account).toMatchObject({ userId: lena.id, name: 'Lena' });
    await expect(collect(secret)).rejects.toThrow('pairing_expired');
    expect((await lena.call('GET /me/devices', {})).items).toContainEqual(expect.objectContaining({ kind: 'watch', name: 'Wrist' }));

    const watch = t.clientWith(account!.token);
    await expect(watch.call('GET /me', {})).rejects.toThrow('forbidden');
    await expect(watch.call('POST /watch/pairings/approve', { body: { code } })).rejects.toThrow('forbidden');
  });

  it('lets a code expire after ten minutes', async () => {
    const { code, secret } = await newCode();
    t.clock.advance(10 * MINUTE);
    await expect(approve(await t.signUp(), code)).rejects.toThrow('pairing_unknown');
    await expect(collect(secret)).rejects.toThrow('pairing_expired');
  });

  it('takes ten codes an hour from a player, also when they come at once', async () => {
    const player = await t.signUp();
    const answers = await Promise.all(Array.from({ length: 14 }, () => approve(player, '00000000').then(() => 'approved', String)));
    expect(answers.filter((answer) => answer.includes('pairing_unknown'))).toHaveLength(10);
    await expect(approve(player, (await newCode()).code)).rejects.toThrow('too_many_pairings');
    t.clock.advance(HOUR);
    expect(await approve(player, (await newCode()).code)).toEqual({ name: 'Wrist' });
  });
});

it('offers each recent configuration once, newest first, and then the default', async () => {
  const lena = await t.signUp('Lena');
  const watch = await pair(lena);
  for (const partner of ['Max', 'Eva', 'Max']) {
    await playMatch(lena, [lena, partner, 'Ana', 'Tom']);
    t.clock.advance(MINUTE);
  }
  const { items } = await watch.call('GET /watch/setups', {});
  expect(items.map(({ players }) => players.map(({ name }) => name))).toEqual([
    ['Lena', 'Max', 'Ana', 'Tom'],
    ['Lena', 'Eva', 'Ana', 'Tom'],
    ['Lena', null, null, null],
  ]);
  expect(items[0]?.rules).toMatchObject({ format: 'standard', deuceRule: 'golden', setsToWin: 1 });
});

describe('handing a queue over', () => {
  it.each([
    { phone: '', watch: 'AB-A', ago: 0, log: 'AB-A', aside: [] },
    { phone: 'AB', watch: 'ABA', ago: 0, log: 'ABA', aside: [] },
    { phone: 'A', watch: 'A-', ago: 0, log: 'A-', aside: [] },
    { phone: 'A', watch: 'A', ago: 60, log: 'A', aside: [[0, 'A']] },
    { phone: 'AA', watch: 'ABB', ago: 0, log: 'AA', aside: [[1, 'BB']] },
    { phone: '', watch: '-', ago: 0, log: '', aside: [[0, '-']] },
  ])('leaves "$log" after the phone’s "$phone" and the watch’s "$watch", however often it is sent', async (row) => {
    const { handOver } = await onCourt(row.phone);
    const taps = tapsFrom(row.watch, row.ago);
    for (const reply of [...(await Promise.all([handOver(taps), handOver(taps)])), await handOver(taps)]) {
      expect(lettersOf(reply.events)).toBe(row.log);
      expect(reply.setAside.map(({ baseSeq, events }) => [baseSeq, lettersOf(events)])).toEqual(row.aside);
    }
  });

  it('adds only the new taps of a queue that grew after a lost reply', async () => {
    const { handOver } = await onCourt();
    const taps = tapsFrom('ABB');
    await handOver(taps.slice(0, 2));
    expect(lettersOf((await handOver(taps)).events)).toBe('ABB');
  });

  it('does not ask again what the phone has settled, and keeps the taps behind it', async () => {
    const { phone, params, handOver } = await onCourt('A');
    const taps = tapsFrom('BBA');
    const [asked] = (await handOver(taps.slice(0, 2))).setAside;
    await phone.call('DELETE /matches/:id/set-aside/:setAsideId', { params: { ...params, setAsideId: asked!.id } });
    expect((await handOver(taps.slice(0, 2))).setAside).toEqual([]);
    expect((await handOver(taps)).setAside.map(({ events }) => lettersOf(events))).toEqual(['A']);
  });

  it('sets aside a queue from another history, and sends the whole log', async () => {
    const { handOver } = await onCourt('A');
    const reply = await handOver(tapsFrom('B'), { baseSeq: 1, baseId: randomUUID() });
    expect([reply.after, lettersOf(reply.events), reply.setAside.length]).toEqual([0, 'A', 1]);
  });

  it('sets taps aside after a player ended the match, and reopens one that went idle', async () => {
    const ended = await onCourt();
    await ended.phone.call('POST /matches/:id/finish', { params: ended.params, body: {} });
    expect(await ended.handOver(tapsFrom('A'))).toMatchObject({ match: { state: 'abandoned' }, events: [], setAside: [{ baseSeq: 0 }] });
    const waiting = async () => (await ended.phone.call('GET /me/set-aside')).items.map(({ matchId }) => matchId);
    expect(await waiting()).toContain(ended.params.id);
    const [asked] = (await ended.handOver([])).setAside;
    await ended.phone.call('DELETE /matches/:id/set-aside/:setAsideId', { params: { ...ended.params, setAsideId: asked!.id } });
    expect(await waiting()).not.toContain(ended.params.id);

    const idle = await onCourt('A');
    const taps = tapsFrom('AB');
    t.clock.advance(2 * DAY);
    await t.runJobs();
    expect(await idle.handOver(taps)).toMatchObject({ match: { state: 'live', seq: 2 }, setAside: [] });
  });

  it.each([
    { phone: '', watch: setFor('A'), state: 'finished' },
    { phone: 'A', watch: 'A', state: 'abandoned' },
    { phone: 'AB', watch: 'A', state: 'live' },
    { phone: setFor('A'), watch: 'B', state: 'live' },
  ])('ends as $state after the phone’s "$phone" and the watch’s "$watch"', async (row) => {
    const { handOver } = await onCourt(row.phone);
    expect((await handOver(tapsFrom(row.watch), { finish: true })).match.state).toBe(row.state);
  });

  it('is for the match’s players only', async () => {
    const { params } = await onCourt();
    const stranger = await pair(await t.signUp());
    const call = stranger.call('POST /matches/:id/hand-over', { params, body: { baseSeq: 0, taps: tapsFrom('A') } });
    await expect(call).rejects.toThrow('not_found');
  });
});
