import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { rackets } from '../../db/schema';
import { recommend } from './recommend';
import { STARTER_RACKETS } from './starter';

const t = await serverForFile();
const lena = await t.signUp('Lena');
const search = async (query) => (await lena.call('GET /rackets', { query })).items;

test('the starter catalogue arrives on first use, in pages', async () => {
  await t.runJobs();
  expect(await t.db.$count(rackets)).toBe(0);
  const { items, nextCursor: cursor } = await lena.call('GET /rackets');
  expect(new Set([...items, ...(await search({ cursor }))].map(({ id }) => id)).size).toBe(STARTER_RACKETS.length);
  expect(await search({ q: '18k NÓX', shape: 'diamond' })).toMatchObject([{ model: 'AT10 Genius Attack 18K', source: 'starter' }]);
});

test('every set of answers gets three rackets with reasons, and none that would hurt', async () => {
  await search({});
  const catalogue = await t.db.select().from(rackets);
  for (const experience of ['beginner', 'intermediate', 'advanced'] as const)
    for (const style of ['control', 'allround', 'power'] as const)
      for (const weight of ['light', 'medium', 'heavy'] as const)
        for (const arm of ['fine', 'sensitive'] as const) {
          const found = recommend(catalogue, { experience, style, weight, arm });
          expect(found).toHaveLength(3);
          for (const { racket, reasons } of found) {
            expect(reasons).not.toEqual([]);
            if (arm === 'sensitive') expect(racket.hardness).toBeLessThanOrEqual(4);
            if (experience === 'beginner') expect(racket.shape).not.toBe('diamond');
          }
        }
  const query = { experience: 'advanced', style: 'power', weight: 'heavy', arm: 'fine' } as const;
  expect((await lena.call('GET /rackets/recommendations', { query })).items[0].reasons).toEqual([
    'powerful',
    'headHeavy',
    'firm',
    'weight',
  ]);
});

test('whoever has rackets has exactly one default', async () => {
  const [first, second] = await search({});
  const defaults = async () => (await lena.call('GET /me/rackets')).items.filter(({ isDefault }) => isDefault).map(({ id }) => id);
  for (const { id } of [first, second]) await lena.call('PUT /me/rackets/:id', { params: { id }, body: {} });
  expect(await defaults()).toEqual([first.id]);
  await lena.call('PUT /me/rackets/:id', { params: second, body: { isDefault: true } });
  expect(await defaults()).toEqual([second.id]);
  await lena.call('DELETE /me/rackets/:id', { params: second });
  expect(await defaults()).toEqual([first.id]);
});

test('a file adds rackets, corrects a known one in place and names a bad row', async () => {
  const [before] = await search({ q: 'x-one' });
  const file = join(t.dataDir, 'rackets.csv');
  const rows = ['NOX;x one;2025;361,0;Rund;niedrig;5', 'Test;Racket+;2026;360-370 g;hybrid;High;7', 'Test;Racket;2026;365;round;low;11'];
  await writeFile(file, ['Schläger', 'Marke;Modell;Jahr;Gewicht;Form;Balance;Härte', ...rows].join('\r\n'));
  const lines: string[] = [];
  await t.server.operator.run('import rackets', { file }, (line) => lines.push(line));
  expect(lines[0]).toBe('Line 5: hardness "11": expected a whole number from 1 to 10');
  await t.restart();
  expect(await search({ q: 'x-one' })).toEqual([{ ...before, weightG: 361, hardness: 5, source: 'csv' }]);
  expect(await search({ q: 'test' })).toMatchObject([{ model: 'Racket+', weightG: 365, shape: 'teardrop', balance: 'high' }]);
});
