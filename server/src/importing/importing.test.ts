import { afterAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { decimal, degrees, moment, webAddress } from './cells';
import { readCsv } from './csv';
import { download, downloadPolitely } from './download';
import { startLoopbackSource } from './loopback';

describe('CSV files', () => {
  const format = {
    row: z.object({ name: z.string(), weightKg: decimal, note: z.string().optional() }),
    aliases: { weightKg: ['Gewicht'] },
  };

  test.each([
    ['clean', 'name,weightKg\nÖl,1.5\n'],
    ['semicolons and decimal commas', 'name;weightKg\r\nÖl;1,5\r\n'],
    ['tabs and other headings', 'NAME\tGewicht\nÖl\t1,5'],
    ['a title, empty rows and columns', 'Stock, by weight;;;\n\n;Name;Weight (kg);\n;;;\n; Öl ;"1,5";\n\n'],
    ["Excel's separator line", 'sep=;\nname;weight_kg\nÖl;1,5'],
  ])('%s', async (_name, text) => {
    expect(await readCsv(text, format)).toMatchObject({ rows: [{ name: 'Öl', weightKg: 1.5 }], problems: [] });
  });

  test('a bad row is named by its line, also far down and after a cell of several lines', async () => {
    const text = `name,weightKg,note\n${'a,1,"two\nlines"\n'.repeat(5000)}b,heavy\n,2\nc,1,5,x\nd,4,n/a\nTotal,9\n"e,5\nf,6\n`;
    const { rows, problems } = await readCsv(text, format);
    expect(rows.slice(5000)).toEqual([{ name: 'd', weightKg: 4, line: 10_005 }]);
    expect(problems).toEqual([
      { line: 10_002, cause: 'weightKg "heavy": expected a number such as 4.5' },
      { line: 10_003, cause: 'name is empty' },
      { line: 10_004, cause: expect.stringContaining('more cells than the header') },
      { line: 10_006, cause: 'a row of totals' },
      { line: 10_007, cause: expect.stringContaining('a quote is not closed') },
    ]);
  });

  test('a header that lacks or repeats a column is refused', async () => {
    await expect(readCsv('name,mass\na,1', format)).rejects.toThrow('no column weightKg');
    await expect(readCsv('', format)).rejects.toThrow('no column name, weightKg');
    await expect(readCsv('name,weightKg,Gewicht', format)).rejects.toThrow('two columns for weightKg');
  });
});

test.each([
  [degrees('NS'), '33,9° S', -33.9],
  [degrees('EW'), '−3.7', -3.7],
  [degrees('EW'), '16.372.080', undefined],
  [webAddress, 'www.example.org/book', 'https://www.example.org/book'],
  [webAddress, 'webcal://example.org/1.ics', 'https://example.org/1.ics'],
  [webAddress, 'javascript:alert(1)', undefined],
  [moment('Europe/Vienna'), '19.06.2026, 12:00 Uhr', new Date('2026-06-19T10:00Z')],
  [moment('Europe/Vienna'), '9.1.26', new Date('2026-01-08T23:00Z')],
  [moment('Europe/Vienna', 'end'), '2026-01-09', new Date('2026-01-09T22:59:59Z')],
  [moment('Europe/Vienna'), '2026-06-19T12:00:00Z', new Date('2026-06-19T12:00Z')],
  [moment('Europe/Vienna'), '01/02/2026', undefined],
  [moment('Europe/Vienna'), '30.02.2026', undefined],
])('cell %#', (schema, text, value) => expect(schema.safeParse(text).data).toEqual(value));

describe('downloads', async () => {
  const source = await startLoopbackSource();
  afterAll(source.close);

  test('a busy source is asked again, five times at most', async () => {
    source.answer(
      () => [{ status: 429, headers: { 'retry-after': '0' } }, { status: 504 }][source.requests.length - 1] ?? { body: 'here' },
    );
    expect(await downloadPolitely(source.url, { firstWaitMs: 1 })).toBe('here');
    expect(source.requests[0]?.userAgent).toContain('padel-scoring-social');

    source.answer(() => ({ status: 429 }));
    await expect(downloadPolitely(source.url, { firstWaitMs: 1 })).rejects.toThrow('status 429');
    expect(source.requests).toHaveLength(5);
  });

  test('silence and a flood end in a message', async () => {
    source.answer(() => 'silence');
    await expect(download(source.url, { timeoutMs: 50 })).rejects.toThrow('did not answer within');
    source.answer(() => ({ body: 'x'.repeat(2 ** 21) }));
    await expect(download(source.url, { maxMegabytes: 1 })).rejects.toThrow('more than 1 MB');
  });
});
