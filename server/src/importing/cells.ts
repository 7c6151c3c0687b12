// Schemas for the cells of a CSV file, as people type them and spreadsheets save them.
import { TZDate } from '@date-fns/tz';
import { isExists } from 'date-fns/isExists';
import { z } from 'zod';
import { fold } from './text';

type Cell<Value> = z.ZodType<Value, string>;

/** `read` gives undefined for what it does not understand. */
export function cell<Value>(expected: string, read: (text: string) => Value | undefined): Cell<Value> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value === undefined) context.addIssue({ code: 'custom', message: `expected ${expected}` });
    return value ?? z.NEVER;
  });
}

function readDecimal(text: string): number | undefined {
  const plain = text.normalize('NFKC').replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : undefined;
}

/** A number too small to have a thousands separator, so a point or a comma starts its decimals. */
export const decimal = cell('a number such as 4.5', readDecimal);

/** `sides` is NS or EW. A letter for the side of the globe may take the place of the sign. */
export function degrees(sides: 'NS' | 'EW'): Cell<number> {
  const spelling = new RegExp(`^([${sides}])? ?([^° ]+?) ?°? ?([${sides}])?$`);
  return cell('decimal degrees such as 48.2082', (text) => {
    const [, before, number = '', after] = spelling.exec(text.toUpperCase()) ?? [];
    const value = readDecimal(number);
    return value !== undefined && (before ?? after) === sides[1] ? -Math.abs(value) : value;
  });
}

export const yesOrNo = z.stringbool({
  truthy: ['true', 'yes', 'y', '1', 'x', 'ja', 'j', 'wahr', 'oui', 'vrai', 'si', 'sí', 'verdadero'],
  falsy: ['false', 'no', 'n', '0', 'nein', 'falsch', 'non', 'faux', 'falso'],
  error: 'expected yes or no',
});

/** An http or https address. One typed without its scheme, or as webcal, gets https. */
export const webAddress = cell('a web address such as https://example.org', (text) => {
  const address = /^[a-z][a-z\d+-]*:(?!\d)/i.test(text) ? text.replace(/^webcal:/i, 'https:') : text.includes('.') ? `https://${text}` : '';
  const url = text.length <= 2000 && URL.canParse(address) ? new URL(address) : undefined;
  return url && /^https?:$/.test(url.protocol) && !url.username ? url.href : undefined;
});

const ISO_DAY = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/;
const DOTTED_DAY = /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)\b/;
const CLOCK = /^(?:(?:T|,? )(\d\d?)[:.](\d\d)(?::(\d\d))?(?: ?Uhr)?)?$/i;

/**
 * A time as ISO 8601 or Austria writes it (19.06.2026, 12:00 Uhr), in that zone unless it names an offset.
 * A day alone means its start or its end. 01/02/2026 is refused, since countries read it differently.
 */
export function moment(timeZone: string, dayMeans: 'start' | 'end' = 'start'): Cell<Date> {
  return cell('a date such as 19.06.2026 or 2026-06-19, with or without a time', (text) => {
    if (z.iso.datetime({ offset: true }).safeParse(text.replace(' ', 'T')).success) return new Date(text);
    const date = ISO_DAY.exec(text) ?? DOTTED_DAY.exec(text);
    const clock = date && CLOCK.exec(text.slice(date[0].length));
    if (!date?.groups || !clock) return undefined;
    const { year = '', month, day } = date.groups;
    const calendarDay = [Number(year.padStart(4, '20')), Number(month) - 1, Number(day)] as const;
    const [hours = 0, minutes = 0, seconds = 0] = clock[1]
      ? clock.slice(1).map((part) => Number(part ?? 0))
      : dayMeans === 'end'
        ? [23, 59, 59]
        : [];
    if (!isExists(...calendarDay) || hours > 23 || minutes > 59 || seconds > 59) return undefined;
    return new Date(+new TZDate(...calendarDay, hours, minutes, seconds, timeZone));
  });
}

/** One of a few values, each under its own name or another spelling, in any case and with or without accents. */
export function oneOf<Value extends string>(spellings: Record<Value, string[]>): Cell<Value> {
  const values = Object.keys(spellings) as Value[];
  return cell(`one of ${values.join(', ')}`, (text) =>
    values.find((value) => [value, ...spellings[value]].some((spelling) => fold(spelling) === fold(text))),
  );
}
