import { hash } from 'node:crypto';
import { venueFacts } from '@padel/contract';
import { z } from 'zod';
import type { Core } from '../../core';
import { inBatches } from '../../importing/batches';
import { decimal, degrees, webAddress, yesOrNo } from '../../importing/cells';
import { readCsv, reportProblems } from '../../importing/csv';
import { counted, fold } from '../../importing/text';
import type { Report } from '../../operator';
import { saveVenues, type Draft } from './directory';
import { attachFeeds } from './feeds/attach';

const PROGRESS_EVERY = 10_000;

const format = {
  row: z.object({
    name: venueFacts.name,
    lat: degrees('NS').pipe(venueFacts.lat),
    lng: degrees('EW').pipe(venueFacts.lng),
    address: venueFacts.address.optional(),
    courtCount: decimal
      .pipe(z.number().min(0))
      .transform((count) => count || undefined)
      .pipe(venueFacts.courtCount.optional())
      .optional(),
    indoor: yesOrNo.optional(),
    bookingUrl: webAddress.optional(),
    feedUrl: webAddress.optional(),
    venueId: z
      .string()
      .regex(/^[\w-]{1,100}$/, 'expected letters, digits, - and _')
      .optional(),
  }),
  aliases: {
    lat: ['latitude', 'Breite', 'Breitengrad'],
    lng: ['lon', 'long', 'longitude', 'Länge', 'Längengrad'],
    address: ['Adresse'],
    courtCount: ['courts', 'Plätze'],
    indoor: ['Halle'],
  },
};

/** Gives whether the file named any feed. */
export async function importVenueCsv(core: Core, text: string, report: Report): Promise<boolean> {
  const table = await readCsv(text, format);
  reportProblems(table, report);

  // Rows for the same club, such as one per court's calendar, make one venue.
  const drafts = new Map<string, Draft>();
  const feeds: { venueId: string; url: string }[] = [];
  await inBatches(table.rows, 1000, (rows) => {
    for (const facts of rows) {
      const { venueId, feedUrl } = facts;
      const id = venueId ?? `csv-${hash('sha256', `${fold(facts.name)} ${facts.lat.toFixed(4)} ${facts.lng.toFixed(4)}`).slice(0, 16)}`;
      drafts.set(id, Object.assign(drafts.get(id) ?? facts, facts, { id, source: 'csv' as const }));
      if (feedUrl) feeds.push({ venueId: id, url: feedUrl });
    }
  });

  const progress = (done: number): unknown =>
    done % PROGRESS_EVERY === 0 && done < drafts.size && report(`Saved ${counted(done, 'venue')}…`);
  const { added, idOf } = await saveVenues(core.db, [...drafts.values()], progress);
  await attachFeeds(
    core,
    feeds.map(({ venueId, url }) => ({ venueId: idOf.get(venueId) ?? venueId, url })),
  );
  report(`Read ${counted(drafts.size, 'venue')}, ${added} new.`);
  return feeds.length > 0;
}
