import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHost } from './host';
import { startScenario } from './scenario';

const RUNS = Number(process.env.SYNC_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
/** Matches that are played side by side, and share a server restart. */
const WAVE = 50;

let host;
beforeAll(async () => void (host = await startHost()));
afterAll(() => host.close());

test(
  `in ${RUNS} faulty matches, every tap is stored once, merged or set aside, and all devices agree`,
  { timeout: RUNS * 3000 },
  async () => {
    const tally = {};
    const failures = {};
    const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);

    for (let done = 0; done < RUNS; done += WAVE) {
      const seeds = Array.from({ length: Math.min(WAVE, RUNS - done) }, (_, index) => FIRST_SEED + done + index);
      const forEachSeed = (step) =>
        Promise.all(seeds.map((seed, index) => failures[seed] ?? step(seed, index).catch((error) => (failures[seed] = error.message))));
      const [lena, max] = await host.twoFriends();
      const setting = { now: host.anHourAgo(), accounts: [lena, max, lena], send: host.send, count };

      const scenarios = await forEachSeed((seed) => startScenario({ ...setting, seed }));
      await forEachSeed((_, index) => scenarios[index].playHalf());
      await host.restart();
      count('server restarts');
      await forEachSeed((_, index) => scenarios[index].playHalf());
      await forEachSeed((_, index) => scenarios[index].finish());
      if (RUNS > 1000) console.log(`${done + seeds.length} played; failed seeds: ${Object.keys(failures).join() || 'none'}`);
    }

    if (process.env.SYNC_RUNS) console.table(tally);
    expect(failures, 'repeat one with SYNC_SEED=… SYNC_RUNS=1').toEqual({});
    // A simulation that stopped reaching these cases would prove nothing.
    const cases = ['taps stored once', 'taps merged', 'taps set aside', 'disagreements', 'parked items', 'kills', 'lost replies'];
    if (RUNS >= 200) expect(Object.keys(tally)).toEqual(expect.arrayContaining(cases));
  },
);
