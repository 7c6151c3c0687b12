import { setTimeout as wait } from 'node:timers/promises';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY, shifted } from '../../clock';
import { readSettings } from '../../config';
import type { Core } from '../../core';
import { downloadedCountries } from '../../db/schema';
import { downloadPolitely } from '../../importing/download';
import { counted } from '../../importing/text';
import type { Report } from '../../operator';
import { loadCities } from './cities';
import { saveVenues } from './directory';
import { IncompleteReply, readOverpassReply, sitesOf } from './osm';

const settings = z.object({
  OVERPASS_URL: z.url({ protocol: /^https?$/ }).default('https://overpass-api.de/api/interpreter'),
  OVERPASS_PAUSE_SECONDS: z.coerce.number().min(0).max(600).default(5),
});

const QUERY_SECONDS = 180;
const FAILURES_IN_A_ROW = 3;
const RESUME_WITHIN = 7 * DAY;

function queryFor(country: string, withHosts: boolean): string {
  const hosts = ['["leisure"~"^sports_(centre|hall)$"]', '["club"="sport"]'].map((kind) => `nwr(around.padel:150)${kind}["name"];`);
  return [
    `[out:json][timeout:${QUERY_SECONDS}];`,
    `area["ISO3166-1"="${country}"]->.country;`,
    'nwr["sport"~"(^|;) *padel *(;|$)"](area.country)->.padel;',
    `(.padel;${withHosts ? hosts.join('') : ''});`,
    'out center tags;',
  ].join('\n');
}

/** Saves the sites of an Overpass reply, and says how many there were. */
export async function importOverpassReply({ db }: Core, text: string): Promise<string> {
  const elements = await readOverpassReply(text);
  const sites = elements.length > 0 ? await sitesOf(elements, (await loadCities()).townAt) : [];
  const { added } = await saveVenues(db, sites);
  return `${counted(sites.length, 'venue')}, ${added} new`;
}

export type Overpass = { importCountry(country: string, report: Report): Promise<void>; importWorld(report: Report): Promise<void> };

export function createOverpass(core: Core, signal: AbortSignal): Overpass {
  const { db, clock, config } = core;
  const { OVERPASS_URL, OVERPASS_PAUSE_SECONDS } = readSettings(settings, config.env);
  const pauseMs = OVERPASS_PAUSE_SECONDS * 1000;
  const countryNames = async (): Promise<Record<string, string>> =>
    (await import('i18n-iso-countries')).default.getNames('en', { select: 'alias' });

  async function fetchCountry(country: string, report: Report, withHosts = true): Promise<string> {
    const form = { data: queryFor(country, withHosts) };
    const limits = { timeoutMs: (QUERY_SECONDS + 60) * 1000, maxMegabytes: 50, firstWaitMs: 6 * pauseMs };
    try {
      return await importOverpassReply(core, await downloadPolitely(OVERPASS_URL, { ...limits, form, signal, onWait: report }));
    } catch (error) {
      if (!withHosts || !(error instanceof IncompleteReply)) throw error;
      report(`${error.message} Asking again for the courts alone, without the clubs around them.`);
      await wait(pauseMs, undefined, { signal });
      return fetchCountry(country, report, false);
    }
  }

  return {
    async importCountry(typed, report) {
      const country = typed.trim().toUpperCase();
      const name = (await countryNames())[country];
      if (!name) throw new Error(`"${typed}" is not a two-letter country code, such as AT.`);
      report(`Downloading ${name}…`);
      report(`${name}: ${await fetchCountry(country, report)}`);
    },

    async importWorld(report) {
      await db.delete(downloadedCountries).where(lt(downloadedCountries.downloadedAt, shifted(clock.now(), -RESUME_WITHIN)));
      const done = new Set((await db.select().from(downloadedCountries)).map(({ country }) => country));
      const countries = Object.entries(await countryNames());
      report(
        done.size > 0
          ? `Resuming after ${done.size} of ${countries.length} countries.`
          : `Downloading ${countries.length} countries from OpenStreetMap.`,
      );
      let failuresInARow = 0;
      for (const [index, [country, name]] of countries.entries()) {
        if (done.has(country)) continue;
        const step = `${index + 1}/${countries.length} ${name}`;
        try {
          report(`${step}: ${await fetchCountry(country, report)}`);
          await db.insert(downloadedCountries).values({ country, downloadedAt: clock.now() }).onConflictDoNothing();
          done.add(country);
          failuresInARow = 0;
        } catch (error) {
          signal.throwIfAborted();
          report(`${step} failed: ${(error as Error).message}`);
          if (++failuresInARow === FAILURES_IN_A_ROW) break;
        }
        await wait(pauseMs, undefined, { signal });
      }
      const missing = countries.length - done.size;
      if (missing > 0) throw new Error(`${missing} of ${countries.length} countries are still missing. Run the command again to resume.`);
      await db.delete(downloadedCountries);
    },
  };
}
