import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startHost } from './host';
import { seededRandom, World } from './world';

const RULES = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 };
const random = seededRandom(7);

let host, lena, max, world, calls, intercept;
beforeAll(async () => {
  host = await startHost();
  [lena, max] = await host.twoFriends();
});
afterAll(() => host.close());
beforeEach(() => {
  calls = [];
  intercept = () => undefined;
  const send = async (token, route, input) => (calls.push(route), intercept(route) ?? host.send(token, route, input));
  world = new World({ random, now: host.anHourAgo(), send, count: () => true });
  world.faults = false;
});

async function launch(device) {
  const tab = world.launch(device);
  await world.settle();
  return tab;
}
const newDevice = (name, account = lena) => ({ name, account, skew: 0, store: new Map(), onWrite: () => undefined });

/** One tab's hold on a match. Every action runs until the devices are at rest. */
function holding(tab, id) {
  const act = async (name, ...args) => {
    const outcome = tab.engine.scorer(id)[name](...args);
    await world.settle();
    return outcome;
  };
  const rest = (started) => world.settle().then(() => started);
  return {
    id,
    tab,
    device: tab.device,
    act,
    view: () => tab.engine.view(id),
    shown: () =>
      tab.engine
        .view(id)
        .points.map(({ team }) => team)
        .join(''),
    async play(moves, gap = 20_000) {
      for (const move of moves) {
        await world.pass(gap);
        await (move === 'U' ? act('undo') : act('tap', move));
      }
    },
    reconnect: () => ((tab.device.offline = false), rest(tab.engine.flush())),
    refresh: () => rest(tab.engine.noticeChange(id)),
    relaunch: async () => (world.kill(tab), holding(await launch(tab.device), id)),
  };
}

async function startMatch({ offline = false, rules = RULES } = {}) {
  const tab = await launch({ ...newDevice('phone'), offline });
  const players = [lena, max, null, null].map((account, index) => ({ slot: index + 1, userId: account?.id, name: `P${index}` }));
  const id = tab.engine.create({ rules, players });
  await world.settle();
  return holding(tab, await id);
}

async function twoDevices() {
  const phone = await startMatch();
  const other = holding(await launch(newDevice('other', max)), phone.id);
  void other.tab.engine.catchUp();
  await world.settle();
  return { phone, other };
}

const stored = async ({ id }) => (await host.send(lena.token, 'GET /matches/:id/log', { params: { id } })).data;
const logOf = async (holder) => (await stored(holder)).events.map(({ team }) => team ?? 'U').join('');
const itemsOn = ({ device }) => [...device.store.keys()].filter((key) => key.includes(':item.'));

describe('one device', () => {
  test('a match that is created, played and ended offline survives a kill and arrives in order', async () => {
    let phone = await startMatch({ offline: true });
    await phone.play(`BU${'A'.repeat(24)}`);
    expect(await phone.act('tap', 'A')).toBe('refused');
    await phone.act('end');
    await phone.act('saveNote', 'Good lobs');

    phone = await phone.relaunch();
    expect(phone.view()).toMatchObject({
      waiting: 26,
      connection: 'offline',
      match: { state: 'finished', winnerTeam: 'A', note: 'Good lobs' },
    });
    await phone.reconnect();
    expect(calls).toEqual(['PUT /matches/:id', 'POST /matches/:id/events', 'POST /matches/:id/finish', 'PUT /matches/:id/note']);
    const { match, events } = await stored(phone);
    expect(match).toMatchObject({ state: 'finished', note: 'Good lobs', score: { sets: [[6, 0]] } });
    expect(events[1].undoes).toBe(events[0].id);
    expect(itemsOn(phone)).toEqual([]);
  });

  test('quick taps keep their order and are never questioned', async () => {
    const phone = await startMatch();
    const { tap, undo } = phone.tab.engine.scorer(phone.id);
    const outcomes = Promise.all([tap('A'), tap('A'), tap('B'), undo(), tap('A')]);
    await world.settle();
    expect(await outcomes).toEqual(Array(5).fill('done'));
    expect(await logOf(phone)).toBe('AABUA');
  });

  test('serve picks and undos made offline give the server the same server', async () => {
    const phone = await startMatch({ offline: true });
    await phone.act('pickServer', 3);
    await phone.play('AAAAB');
    await phone.act('pickServer', 2);
    await phone.play('UUA');
    const { score, servePicks } = phone.view().match;
    await phone.reconnect();
    expect((await stored(phone)).match).toMatchObject({ score, servePicks });
  });

  test('a tap that cannot be stored is not shown, and can be tried again', async () => {
    const phone = await startMatch();
    phone.device.full = true;
    expect(await phone.act('tap', 'A')).toBe('failed');
    expect(phone.view()).toMatchObject({ points: [], prompt: { kind: 'unsaved' } });
    phone.device.full = false;
    await phone.act('confirmPrompt');
    expect(await logOf(phone)).toBe('A');
  });

  test('the bytes written for a tap do not grow with the match', async () => {
    const phone = await startMatch({ rules: { ...RULES, deuceRule: 'advantage' } });
    let bytes = 0;
    phone.device.onWrite = (value) => (bytes += JSON.stringify(value).length);
    const cost = async () => ((bytes = 0), await phone.play('AB'.repeat(16)), bytes);
    const early = await cost();
    phone.device.offline = true;
    await phone.play('AB'.repeat(128));
    await phone.reconnect();
    expect(await cost()).toBeLessThan(early * 1.1);
  });

  test.each([
    [429, 'rate_limited'],
    [404, null],
  ])('a %i with the code %s is retried by itself', async (status, code) => {
    const phone = await startMatch();
    intercept = () => ({ ok: false, status, code });
    await phone.play('AB');
    expect(phone.view()).toMatchObject({ waiting: 2, parked: [] });
    intercept = () => undefined;
    await world.pass(10_000);
    await world.settle();
    expect(await logOf(phone)).toBe('AB');
  });

  test('a 401 pauses the queue and keeps it, for that player alone', async () => {
    const phone = await startMatch();
    intercept = () => ({ ok: false, status: 401, code: 'unauthorized' });
    calls.length = 0;
    await phone.play('AB');
    expect(calls).toHaveLength(1);
    void phone.tab.engine.close({ keepUnsent: true });
    await world.settle();
    world.kill(phone.tab);

    intercept = () => undefined;
    expect((await launch({ ...phone.device, account: max })).engine.views()).toEqual([]);
    await launch(phone.device);
    expect(await logOf(phone)).toBe('AB');
  });

  test('another refusal is parked until it is retried', async () => {
    const phone = await startMatch();
    intercept = () => ({ ok: false, status: 422, code: 'log_full' });
    await phone.play('A');
    expect(phone.view().parked).toMatchObject([{ what: 'taps', code: 'log_full', taps: [{ team: 'A' }] }]);
    intercept = () => undefined;
    await phone.act('retry', 'taps');
    expect([await logOf(phone), phone.view().parked]).toEqual(['A', []]);
  });

  test('events that a restored server has lost are sent again', async () => {
    const phone = await startMatch();
    await phone.play('ABB');
    await host.rollBack(phone.id, 1);
    await phone.play('A');
    expect(await logOf(phone)).toBe('ABBA');
  });
});

describe('two devices', () => {
  test('the same rallies count once, and the remainder follows', async () => {
    const { phone, other } = await twoDevices();
    phone.device.offline = true;
    for (const team of 'AB') {
      await other.play(team);
      await phone.play(team, 2000);
    }
    await phone.play('UA');
    await phone.reconnect();
    expect([await logOf(phone), phone.view().questions, itemsOn(phone)]).toEqual(['ABUA', [], []]);
  });

  test.each([
    ['keep', 'ABB'],
    ['mine', 'ABBUUAAA'],
    ['after', 'ABBAAA'],
  ])('a disagreement outlasts a kill, and "%s" settles it', async (answer, log) => {
    const { phone: first, other } = await twoDevices();
    let phone = first;
    await phone.play('A');
    await other.refresh();
    phone.device.offline = true;
    await other.play('BB');
    await phone.play('AAA');
    await phone.reconnect();
    phone.device.offline = true;
    phone = await phone.relaunch();

    const [question] = phone.view().questions;
    expect([phone.shown(), question.kind]).toEqual(['ABB', 'ask']);
    await phone.act('answer', question.id, answer);
    await phone.reconnect();
    expect([await logOf(phone), itemsOn(phone)]).toEqual([log, []]);
    expect((await stored(phone)).match.score).toEqual(question.scores[answer]);
  });

  test('one tap that disagrees can be added anyway', async () => {
    const { phone, other } = await twoDevices();
    await other.play('B');
    await phone.play('A');
    const [question] = phone.view().questions;
    expect([phone.shown(), question.kind]).toEqual(['B', 'offer']);
    await phone.act('answer', question.id, 'after');
    expect(await logOf(phone)).toBe('BA');
  });

  test('a point that another device just counted is questioned, for 8 s', async () => {
    const { phone, other } = await twoDevices();
    await other.play('A');
    await phone.refresh();
    await phone.play('A', 8000);
    expect([phone.shown(), phone.view().prompt.kind]).toEqual(['A', 'repeat']);
    await phone.act('confirmPrompt');
    await other.refresh();
    await other.play('A', 8001);
    expect(await logOf(phone)).toBe('AAA');
  });

  test('taps for a match that was ended elsewhere are parked until discarded', async () => {
    const { phone, other } = await twoDevices();
    phone.device.offline = true;
    await other.act('end');
    await phone.play('A');
    await phone.reconnect();
    expect(phone.view()).toMatchObject({ canScore: false, parked: [{ code: 'match_closed', score: { points: ['15', '0'] } }] });
    await phone.act('discard', 'taps');
    expect([phone.view().parked, itemsOn(phone)]).toEqual([[], []]);
  });

  test('an old ending does not stop a match that others played on', async () => {
    const { phone, other } = await twoDevices();
    phone.device.offline = true;
    await phone.act('end');
    await other.play('B');
    await phone.reconnect();
    expect(phone.view()).toMatchObject({ match: { state: 'live' }, parked: [{ what: 'end', code: 'played_on' }] });
    await phone.act('retry', 'end');
    expect((await stored(phone)).match.state).toBe('abandoned');
  });

  test('an old queue does not bring back a deleted match', async () => {
    const { phone, other } = await twoDevices();
    await host.send(lena.token, 'DELETE /matches/:id', { params: { id: phone.id } });
    await other.play('A');
    await phone.refresh();
    expect(other.view()).toMatchObject({ missing: 'deleted', parked: [{ what: 'match', taps: [{ team: 'A' }] }] });
    await other.act('discard', 'match');
    const left = [phone, other].flatMap(({ device }) => [...device.store.keys()].filter((key) => key.includes(phone.id)));
    expect([phone.view().missing, left]).toEqual(['deleted', []]);
  });

  test('two tabs share one queue', async () => {
    const phone = await startMatch({ offline: true });
    const second = holding(await launch(phone.device), phone.id);
    await phone.play('A');
    await second.play('B');
    await phone.play('B');
    expect(second.shown()).toBe('ABB');
    phone.device.offline = false;
    void second.tab.engine.flush();
    await phone.reconnect();
    await world.settle();
    expect([await logOf(phone), itemsOn(phone)]).toEqual(['ABB', []]);
  });
});
