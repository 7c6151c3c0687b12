import { SyncEngine } from '@padel/sync';

/** Mulberry32: small, and the same on every machine. */
export function seededRandom(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  const id = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16));
  return { next, below, id, chance: (share) => next() < share, pick: (list) => list[below(list.length)] };
}

const NO_ANSWER = { ok: false, status: 0, code: null, message: 'no answer' };
const quiet = () => new Promise(setImmediate);

/**
 * Devices that run the real engine, where nothing happens by itself: each disk operation, each leg of a request and each
 * timer waits in a list until `step` picks it. `send(token, route, input)` reaches the real server.
 */
export class World {
  faults = true;
  disk = [];
  network = [];
  timers = [];
  tabs = [];

  constructor({ random, now, send, count }) {
    Object.assign(this, { random, now, send, count });
  }

  /** `device` is `{ name, account, skew, store, offline, full, onWrite }`. Two tabs of one device share its store. */
  launch(device) {
    const tab = { device, alive: true };
    const onDisk = (run) =>
      new Promise((resolve, reject) => this.disk.push({ tab, run: () => Promise.resolve().then(run).then(resolve, reject) }));
    const tellOtherTabs = (key) => {
      for (const other of this.tabs) {
        if (other !== tab && other.device === device) this.disk.push({ tab: other, run: () => other.onChange?.(key) });
      }
    };
    const storage = {
      keys: () => onDisk(() => [...device.store.keys()]),
      // As in a browser, reads that start together see the store at one moment.
      read: async (key) => JSON.parse(device.store.get(key) ?? 'null'),
      write: (key, value) =>
        onDisk(() => {
          if (device.full) throw new Error('The store is full');
          device.store.set(key, JSON.stringify(value));
          device.onWrite(value);
          tellOtherTabs(key);
        }),
      remove: (key) => onDisk(() => device.store.delete(key) && tellOtherTabs(key)),
      watch: (onChange) => ((tab.onChange = onChange), () => undefined),
    };
    const clock = {
      now: () => this.now + device.skew,
      after: (ms, run) => {
        const timer = { tab, run, at: this.now + ms };
        this.timers.push(timer);
        return () => (this.timers = this.timers.filter((other) => other !== timer));
      },
    };
    tab.engine = new SyncEngine({
      owner: device.account.id,
      userId: device.account.id,
      deviceId: device.name,
      deviceKind: 'phone',
      storage,
      clock,
      transport: (route, input) => new Promise((answer) => this.request(tab, route, structuredClone(input), answer)),
      newId: this.random.id,
      random: this.random.next,
    });
    this.tabs.push(tab);
    void tab.engine.start();
    return tab;
  }

  /** Whatever it was doing stops where it is. Its requests are still on their way. */
  kill(tab) {
    tab.alive = false;
    this.tabs = this.tabs.filter((other) => other !== tab);
    this.disk = this.disk.filter((operation) => operation.tab !== tab);
    this.timers = this.timers.filter((timer) => timer.tab !== tab);
  }

  request(tab, route, input, answer) {
    const reply = (result) => this.network.push(() => tab.alive && answer(result));
    const arrive = async () => {
      const result = await this.send(tab.device.account.token, route, input);
      this.count('requests');
      if (result.status >= 500) throw new Error(`${route} answered ${result.status}`);
      if (result.ok && result.data.version && !route.startsWith('GET')) this.broadcast(input.params.id, result.data.version);
      return result;
    };
    const fault = (name, share) => this.faults && this.random.chance(share) && this.count(name);

    if (tab.device.offline || fault('dropped requests', 0.05)) return reply(NO_ANSWER);
    if (fault('repeated requests', 0.05)) this.network.push(arrive);
    if (fault('requests that arrive after their timeout', 0.05)) {
      reply(NO_ANSWER);
      return this.network.push(arrive);
    }
    this.network.push(async () => {
      const result = await arrive();
      reply(fault('lost replies', 0.1) ? NO_ANSWER : result);
    });
  }

  broadcast(matchId, version) {
    for (const tab of this.tabs) {
      if (this.faults && this.random.chance(0.6))
        this.network.push(() => tab.alive && !tab.device.offline && tab.engine.noticeChange(matchId, version));
    }
  }

  async pass(ms) {
    this.now += ms;
    const due = this.timers.filter(({ at }) => at <= this.now);
    this.timers = this.timers.filter(({ at }) => at > this.now);
    for (const { run } of due) run();
    await quiet();
  }

  /** Lets one waiting thing happen, in any order. False when nothing waits. */
  async step() {
    await quiet();
    const useDisk = this.disk.length > 0 && (this.network.length === 0 || this.random.chance(0.8));
    const list = useDisk ? this.disk : this.network;
    const [next] = list.splice(this.random.below(list.length), 1);
    if (!next) return false;
    await (useDisk ? next.run() : next());
    return true;
  }

  async settle() {
    for (let steps = 0; await this.step(); steps++) if (steps > 20_000) throw new Error('The devices never come to rest');
  }
}
