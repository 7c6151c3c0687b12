import { text } from '@padel/contract';
import { z } from 'zod';
import { cell, decimal, oneOf } from '../../importing/cells';
import { readCsv, reportProblems } from '../../importing/csv';
import type { Report } from '../../operator';
import type { RacketFacts } from './catalogue';

/** Shops give a range, which stands for its middle. */
const grams = cell('grams such as 365 or 360-375', (weight) => {
  const ends = weight.replace(/ ?(g|gr|gramm|grams)\.?$/i, '').split(/ ?[-–] ?/);
  const [from, to = from] = ends.map((end) => decimal.safeParse(end).data ?? NaN);
  const middle = Math.round((Number(from) + Number(to)) / 2);
  return ends.length > 2 || Number.isNaN(middle) ? undefined : middle;
});

const between = (min: number, max: number): z.ZodNumber => {
  const error = `expected a whole number from ${min} to ${max}`;
  return z.number().int(error).min(min, error).max(max, error);
};

const format = {
  row: z.object({
    brand: text(60),
    model: text(100),
    year: decimal.pipe(between(1970, 2100)),
    weightG: grams.pipe(between(200, 450)),
    shape: oneOf({
      round: ['rund', 'redonda'],
      teardrop: ['tear drop', 'hybrid', 'Tropfen', 'Träne', 'lágrima', 'híbrida'],
      diamond: ['Diamant', 'diamante'],
    }),
    balance: oneOf({
      low: ['niedrig', 'grifflastig', 'bajo'],
      medium: ['even', 'mittel', 'ausgewogen', 'medio'],
      high: ['hoch', 'kopflastig', 'alto'],
    }),
    hardness: decimal.pipe(between(1, 10)),
  }),
  aliases: {
    brand: ['Marke'],
    model: ['Modell'],
    year: ['Jahr'],
    weightG: ['weight', 'Gewicht', 'Gewicht g'],
    shape: ['Form'],
    hardness: ['Härte'],
  },
};

export async function readRacketCsv(content: string, report: Report): Promise<RacketFacts[]> {
  const table = await readCsv(content, format);
  reportProblems(table, report);
  return table.rows;
}
