import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { z } from 'zod';
import { letOthersRun } from '../db/embedded';
import type { Report } from '../operator';
import { counted, fold } from './text';

export type CsvFormat<Row extends z.ZodObject> = {
  /** One key per column. A column that may be left out is optional here; an empty cell counts as left out. */
  row: Row;
  /** Other headings for a column. Case, accents, spaces and punctuation never matter. */
  aliases?: Partial<Record<keyof Row['shape'], string[]>>;
};

export type Problem = { line: number; cause: string };
export type CsvRows<Value> = { rows: (Value & { line: number })[]; problems: Problem[] };

type Header = { delimiter: string; index: number; columns: (string | undefined)[] };

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;
const CHUNK_LENGTH = 32_768;
const PROBLEMS_SHOWN = 100;
const NOTHING = /^([-–?]|#?n\/a|null)$/i;
const TOTAL = /^((grand )?total|sum|summe|gesamt(ergebnis)?):?$/i;

const headingKey = (heading: string): string => fold(heading).replaceAll(' ', '');

/** The header is the first row that names every required column, under whichever separator makes it do so. */
function findHeader(text: string, { row, aliases = {} }: CsvFormat<z.ZodObject>): Header {
  const names = Object.keys(row.shape);
  const columnOf = new Map(names.flatMap((name) => [name, ...(aliases[name] ?? [])].map((heading) => [headingKey(heading), name])));
  const required = names.filter((name) => !row.shape[name].safeParse(undefined).success);
  let missing = required;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), { delimiter, newline: '\n', preview: ROWS_ABOVE_HEADER });
    for (const [index, cells] of data.entries()) {
      const columns = cells.map((cell) => columnOf.get(headingKey(cell)));
      const absent = required.filter((name) => !columns.includes(name));
      if (absent.length < missing.length) missing = absent;
      if (absent.length > 0) continue;
      const twice = columns.find((name, place) => name && columns.indexOf(name) < place);
      if (twice) throw new Error(`The header has two columns for ${twice}. Remove or rename one.`);
      return { delimiter, index, columns: columns.slice(0, cells.findLastIndex((cell) => cell.trim()) + 1) };
    }
  }
  throw new Error(`The file has no column ${missing.join(', ')}. Its header must name ${required.join(', ')}.`);
}

async function* inChunks(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
    await letOthersRun();
  }
}

function describeIssue({ path, message }: z.core.$ZodIssue, cells: Record<string, string>): string {
  const column = path[0]?.toString();
  if (!column) return message;
  return column in cells ? `${column} ${JSON.stringify(cells[column]?.slice(0, 60))}: ${message}` : `${column} is empty`;
}

/** Reads a CSV file as spreadsheets save it. A bad row becomes a problem; a file without the columns throws. */
export async function readCsv<Row extends z.ZodObject>(content: string, format: CsvFormat<Row>): Promise<CsvRows<z.output<Row>>> {
  const text = content.replace(/\r\n?/g, '\n');
  const { delimiter, index: headerIndex, columns } = findHeader(text, format);
  const result: CsvRows<z.output<Row>> = { rows: [], problems: [] };
  let nextLine = 1;
  let index = 0;

  function readRow(raw: string[], brokenQuotes: boolean): unknown {
    const line = nextLine;
    nextLine += raw.join('').split('\n').length;
    const values = raw.map((value) =>
      value
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(NOTHING, ''),
    );
    if (index++ <= headerIndex || !values.some(Boolean)) return;
    const refuse = (cause: string): unknown => result.problems.push({ line, cause });
    if (TOTAL.test(values.find(Boolean) ?? '')) return refuse('a row of totals');
    if (brokenQuotes) return refuse(`a quote is not closed, which spoils the file up to line ${nextLine - 1}`);
    if (values.slice(columns.length).some(Boolean))
      return refuse(`more cells than the header has. Put quotes around a value that holds "${delimiter}"`);
    const cells = Object.fromEntries(columns.flatMap((name, place) => (name && values[place] ? [[name, values[place]]] : [])));
    const { data, error } = format.row.safeParse(cells);
    return error
      ? refuse(error.issues.map((issue) => describeIssue(issue, cells)).join('; '))
      : result.rows.push(Object.assign(data, { line }));
  }

  await new Promise((complete, error) =>
    Papa.parse<string[]>(Readable.from(inChunks(text)), {
      delimiter,
      newline: '\n',
      chunk({ data, errors }) {
        const broken = new Set(errors.map(({ row }) => row));
        data.forEach((raw, place) => readRow(raw, broken.has(place)));
      },
      complete,
      error,
    }),
  );
  return result;
}

/** Names the rows that were left out, and throws when no good one remains. */
export function reportProblems({ rows, problems }: CsvRows<unknown>, report: Report): void {
  for (const { line, cause } of problems.slice(0, PROBLEMS_SHOWN)) report(`Line ${line}: ${cause}`);
  if (problems.length > 0) report(`Left out ${counted(problems.length, 'bad row')}.`);
  if (rows.length === 0) throw new Error('The file has no usable row, so nothing was changed.');
}
