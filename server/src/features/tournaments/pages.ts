// Reads the Austrian Padel Union's pages by what a person sees on them, since their markup has changed before.
import { text } from '@padel/contract';
import { z } from 'zod';
import { moment } from '../../importing/cells';
import { AUSTRIAN_TIME, dayInAustria, type Draft } from './calendar';

const DETAIL_PATH = /\/(?:solo_)?tournaments\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?$/i;

const facts = z.object({
  heading: text(300),
  Standort: text(200),
  Wettbewerb: text(100).optional(),
  Kategorie: text(100),
  'APN Bereich': text(50).optional(),
  'Registrierung Start': moment(AUSTRIAN_TIME).optional(),
  'Registrierung Ende': moment(AUSTRIAN_TIME, 'end'),
  Startzeit: moment(AUSTRIAN_TIME),
  Endzeit: moment(AUSTRIAN_TIME, 'end').optional(),
});

const tidy = (words: string): string => words.replace(/\s+/g, ' ').trim();

/** The federation's id in the address of a tournament's page. */
export function idInAddress(address: string): string | undefined {
  return DETAIL_PATH.exec(address.replace(/[?#].*/, ''))?.[1]?.toLowerCase();
}

/** The addresses of the tournaments that a page of the list links to on its own site, by id. */
export async function readListPage(html: string, pageUrl: string): Promise<Map<string, string>> {
  const { load } = await import('cheerio/slim');
  const found = new Map<string, string>();
  for (const { attribs } of load(html)('a[href]')) {
    const { href = '' } = attribs;
    const id = idInAddress(href);
    if (!id || !URL.canParse(href, pageUrl)) continue;
    const { origin, pathname } = new URL(href, pageUrl);
    if (origin === new URL(pageUrl).origin) found.set(id, origin + pathname);
  }
  return found;
}

export async function readDetailPage(html: string, externalId: string, url: string): Promise<Draft> {
  const { load } = await import('cheerio/slim');
  const $ = load(html);
  // The organiser's free text comes first and may hold a table of its own, so the last one counts.
  const table = $('table:contains("Registrierung")').last();
  const rows = table
    .find('tr')
    .toArray()
    .map((row) => $(row).children())
    .map((cells) => [tidy(cells.eq(0).text()).replace(/:$/, ''), tidy(cells.eq(1).text())]);
  const cells = Object.fromEntries([...rows, ['heading', tidy($('h1').first().text())]].filter(([, value]) => value));
  const { data, error } = facts.safeParse(cells);
  if (error) throw new Error(`could not read ${error.issues.map(({ path }) => path[0]).join(', ')}`);
  return {
    externalId,
    url,
    source: 'federation',
    name: data.heading,
    category: [data.Wettbewerb, data.Kategorie].filter(Boolean).join(' '),
    venue: data.Standort,
    apnRange: data['APN Bereich'],
    startDate: dayInAustria(data.Startzeit),
    startAt: data.Startzeit,
    endDate: data.Endzeit && dayInAustria(data.Endzeit),
    registrationOpensAt: data['Registrierung Start'],
    registrationDeadline: data['Registrierung Ende'],
  };
}
