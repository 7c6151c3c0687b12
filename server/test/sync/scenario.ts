import assert from 'node:assert/strict';
import { standingPoints } from '@padel/rules';
import { seededRandom, World } from './world';

const TURNS_PER_HALF = 7;
const FORMATS = ['standard', 'fast4', 'americano'];

/**
 * One match on three devices, one of them with two tabs, under faults that the seed chooses.
 * `playHalf` runs before and after a server restart, and `finish` heals the faults and checks the promise.
 */
export async function startScenario({ seed, now, accounts, send, count }) {
  const random = seededRandom(seed);
  const world = new World({ random, now, send, count });
  /** Every tap that reached a disk, and so might have been on a screen. */
  const stored = new Map();
  const setAside = new Set();
  const answered = new Set();
  // Collected, since the engine would take an error thrown here for a failed write.
  const breaches = [];
  function onWrite(item) {
    if (item.kind !== 'taps') return;
    for (const tap of item.taps) stored.set(tap.id, tap);
    for (const id of item.replaces) {
      if (answered.has(id) && item.taps.length > 0) breaches.push('a question was answered twice');
      answered.add(id);
    }
  }
  const devices = accounts.map((account, index) => ({
    name: `device-${index}`,
    account,
    skew: random.pick([0, 0, 1500, -3000, 20_000, -600_000]),
    store: new Map(),
    onWrite,
  }));

  const first = world.launch(devices[0]);
  await world.settle();
  const players = [...new Set(accounts.map(({ id }) => id)), null, null, null]
    .slice(0, 4)
    .map((userId, index) => ({ slot: index + 1, userId, name: `Player ${index + 1}` }));
  const rules = { format: random.pick(FORMATS), deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 16 };
  const created = first.engine.create({ rules, players });
  world.faults = random.chance(0.3);
  await world.settle();
  world.faults = true;
  const matchId = await created;

  const viewOf = (tab) => tab.engine.view(matchId);
  const scorerOf = (tab) => tab.engine.scorer(matchId);
  const open = (tab) => {
    tab.engine.subscribe(() => {
      for (const { id } of viewOf(tab).points) if (!stored.has(id)) breaches.push('a point was shown before it was stored');
    });
    tab.engine.noticeSocket(true);
    tab.engine.follow(matchId, { scoring: false });
    return tab;
  };
  open(first);
  for (const device of [devices[1], devices[2], devices[2]]) open(world.launch(device));

  async function rally() {
    const team = random.pick(['A', 'B']);
    const witnesses = new Set([random.pick(world.tabs), ...(random.chance(0.35) ? [random.pick(world.tabs)] : [])]);
    for (const tab of witnesses) {
      const taps = random.chance(0.15) ? 3 : 1;
      for (let tap = 0; tap < taps; tap++) void scorerOf(tab).tap(team);
      if (witnesses.size > 1 && random.chance(0.4)) await world.settle();
    }
  }

  /** A person uses one tab of a device for this, and sees the taps that they decide about. */
  function decide(tab) {
    if (world.tabs.find(({ device }) => device === tab.device) !== tab) return false;
    // Nobody answers in two tabs faster than one tells the other.
    if (world.disk.some((operation) => operation.tab.device === tab.device)) return false;
    const { questions, parked, prompt } = viewOf(tab);
    const scorer = scorerOf(tab);
    if (prompt) {
      count(prompt.kind === 'repeat' ? 'double taps questioned' : 'failed writes shown');
      void (world.faults && random.chance(0.5) ? scorer.confirmPrompt() : scorer.dismissPrompt());
    } else if (questions[0]) {
      const { id, taps, kind } = questions[0];
      for (const tap of taps) setAside.add(tap.id);
      count(kind === 'ask' ? 'disagreements' : 'single taps offered');
      void scorer.answer(id, random.pick(['keep', 'mine', 'after']));
    } else if (parked[0] && !world.faults) {
      assert.ok(['match_closed', 'played_on'].includes(parked[0].code), `parked with ${parked[0].code}`);
      count('parked items');
      for (const { id } of parked[0].taps) setAside.add(id);
      void scorer.discard(parked[0].what);
    } else return false;
    return true;
  }

  const turns = [
    [50, rally],
    [10, (tab) => void scorerOf(tab).undo()],
    [3, (tab) => void scorerOf(tab).pickServer(1 + random.below(4))],
    [2, (tab) => void scorerOf(tab).saveNote(`Note ${random.below(100)}`)],
    [2, (tab) => void scorerOf(tab).end()],
    [15, () => world.tabs.some(decide)],
    [14, ({ device }) => (device.offline = !device.offline)],
    [4, ({ device }) => (device.full = !device.full)],
  ].flatMap(([weight, turn]) => Array(weight).fill(turn));

  async function playHalf() {
    for (let turn = 0; turn < TURNS_PER_HALF; turn++) {
      await random.pick(turns)(random.pick(world.tabs));
      for (let steps = random.below(24); steps > 0 && (await world.step()); steps--) {
        if (!random.chance(0.015)) continue;
        const tab = random.pick(world.tabs);
        count('kills');
        world.kill(tab);
        open(world.launch(tab.device));
      }
      await world.pass(random.pick([200, 3000, 20_000]));
    }
  }

  async function finish() {
    world.faults = false;
    for (const device of devices) Object.assign(device, { offline: false, full: false });
    const call = async (route) => (await send(accounts[0].token, route, { params: { id: matchId } })).data;

    let log;
    for (let round = 0; ; round++) {
      assert.ok(round < 40, 'the devices never agree');
      do await world.settle();
      while (world.tabs.some(decide));
      for (const tab of world.tabs) void tab.engine.flush();
      await world.settle();
      log = await call('GET /matches/:id/log');
      // What a reconnect does: a device that has no match yet, or an older one, fetches it.
      const behind = world.tabs.filter((tab) => viewOf(tab).match?.version !== log?.match.version || !log);
      for (const tab of behind) void (viewOf(tab).match ? tab.engine.noticeChange(matchId) : tab.engine.catchUp());
      if (behind.length === 0 && world.tabs.every((tab) => !viewOf(tab).unsent)) break;
    }

    assert.deepEqual(breaches, []);
    const { match, events } = log;
    const logged = new Set(events.map(({ id }) => id));
    assert.equal(logged.size, events.length, 'an event is in the log twice');
    for (const { id } of events) assert.ok(stored.has(id), 'the log holds an event that nobody tapped');
    for (const tap of stored.values()) {
      const there = events[tap.seq - 1];
      const sameRally = there?.team === tap.team && (tap.undo || Math.abs(Date.parse(there.createdAt) - Date.parse(tap.createdAt)) <= 8000);
      assert.ok(!(logged.has(tap.id) && setAside.has(tap.id)), 'a tap was both counted and set aside');
      const fate = logged.has(tap.id) ? 'stored once' : setAside.has(tap.id) ? 'set aside' : sameRally ? 'merged' : null;
      assert.ok(fate, `a tap was lost: ${JSON.stringify(tap)}`);
      count(`taps ${fate}`);
    }

    const standing = standingPoints(events).map(({ id }) => id);
    for (const tab of world.tabs) {
      const view = viewOf(tab);
      assert.deepEqual(
        { points: view.points.map(({ id }) => id), score: view.match.score, state: view.match.state },
        { points: standing, score: match.score, state: match.state },
      );
    }

    // A relaunch finds nothing left to send.
    for (const tab of world.tabs) world.kill(tab);
    for (const device of devices) device.offline = true;
    const relaunched = devices.map((device) => world.launch(device));
    await world.settle();
    for (const tab of relaunched) assert.equal(viewOf(tab).questions.length, 0, 'an answered question came back');
  }

  return { playHalf, finish };
}
