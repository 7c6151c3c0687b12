import { hash } from 'node:crypto';
import { text } from '@padel/contract';
import { z } from 'zod';
import { cell, decimal, moment, webAddress } from '../../importing/cells';
import { readCsv, reportProblems } from '../../importing/csv';
import { fold } from '../../importing/text';
import type { Report } from '../../operator';
import { AUSTRIAN_TIME, dayInAustria, type Draft } from './calendar';
import { idInAddress } from './pages';

const dayStart = moment(AUSTRIAN_TIME);
const dayEnd = moment(AUSTRIAN_TIME, 'end');

/** Midnight stands for a day without a time, which is how spreadsheets save one. */
const isDayAlone = (time: Date): boolean => +dayStart.parse(dayInAustria(time)) === +time;

const euros = cell('euros such as 30 or 27,50', (price) => {
  const amount = price.replace(/€|euro?|[,.][-–]+/gi, '').trim();
  // 1.250 could be either a thousand or one and a quarter.
  return /[.,]\d{3}/.test(amount) ? undefined : decimal.safeParse(amount).data;
});

const format = {
  row: z
    .object({
      name: text(300),
      category: text(100),
      startDate: dayStart,
      venue: text(200),
      registrationDeadline: dayEnd.transform((time) => (isDayAlone(time) ? dayEnd.parse(dayInAustria(time)) : time)),
      endDate: dayEnd.optional(),
      fee: euros.pipe(z.number().min(0).max(9999)).optional(),
      externalId: text(200).optional(),
      url: webAddress.optional(),
    })
    .refine(({ startDate, endDate }) => !(endDate instanceof Date && endDate < startDate), 'it ends before it starts'),
  aliases: {
    name: ['Turnier', 'tournament'],
    category: ['Kategorie'],
    startDate: ['date', 'start', 'Datum', 'Startzeit', 'Startdatum'],
    venue: ['Standort', 'Ort'],
    registrationDeadline: ['deadline', 'Nennschluss', 'Anmeldeschluss', 'Registrierung Ende'],
    endDate: ['end', 'Endzeit', 'Enddatum'],
    fee: ['Nenngeld'],
    externalId: ['id'],
    url: ['link'],
  },
};

export async function readTournamentCsv(content: string, report: Report): Promise<Draft[]> {
  const table = await readCsv(content, format);
  reportProblems(table, report);
  return table.rows.map(({ startDate: start, endDate, externalId, ...facts }) => {
    const startDate = dayInAustria(start);
    const identity = fold(`${facts.name} ${facts.category} ${facts.venue} ${startDate}`);
    return {
      ...facts,
      externalId: externalId?.toLowerCase() ?? idInAddress(facts.url ?? '') ?? `csv-${hash('sha256', identity).slice(0, 16)}`,
      source: 'csv',
      startDate,
      startAt: isDayAlone(start) ? null : start,
      endDate: endDate && dayInAustria(endDate),
    };
  });
}
