import { and, eq, lt } from 'drizzle-orm';
import { HOUR, shifted } from '../../clock';
import type { Core } from '../../core';
import { federationSites, tournaments } from '../../db/schema';
import { SourceError } from '../../importing/download';
import { counted } from '../../importing/text';
import type { Report } from '../../operator';
import { notOver, saveTournaments } from './calendar';
import { readDetailPage, readListPage } from './pages';
import { beginVisit, type Federation } from './visit';

const REFRESH_AFTER = 6 * HOUR;
const MOST_LIST_PAGES = 200;
const FAILURES_IN_A_ROW = 3;
const PROGRESS_EVERY = 25;

/** The list ends at the first page that adds nothing. */
async function readList(listUrl: string, fetchPage: (url: string) => Promise<string | null>): Promise<Map<string, string>> {
  const listed = new Map<string, string>();
  for (let page = 1; page <= MOST_LIST_PAGES; page++) {
    const url = `${listUrl}?page=${page}`;
    const before = listed.size;
    for (const [id, address] of await readListPage((await fetchPage(url)) ?? '', url)) listed.set(id, address);
    if (listed.size === 0) throw new Error(`${url} links to no tournament, so its layout may have changed. Nothing was changed.`);
    if (listed.size === before) return listed;
  }
  throw new Error(`The list at ${listUrl} does not end after ${MOST_LIST_PAGES} pages. Nothing was changed.`);
}

async function readFederation({ db, clock }: Core, federation: Federation, signal: AbortSignal, report: Report): Promise<void> {
  const fetchPage = await beginVisit(federation, signal, report);
  const pages = await readList(federation.listUrl, fetchPage);
  report(`The federation lists ${counted(pages.size, 'tournament')}.`);

  // One that has left the list may only be closed, so its own page decides whether it is withdrawn.
  const known = await db
    .select({ externalId: tournaments.externalId, url: tournaments.url })
    .from(tournaments)
    .where(and(eq(tournaments.source, 'federation'), notOver(clock.now())));
  const unlisted = new Set<string>();
  for (const { externalId, url } of known) {
    if (pages.has(externalId) || !url?.startsWith(new URL('/', federation.listUrl).href)) continue;
    unlisted.add(externalId);
    pages.set(externalId, url);
  }

  const failures: string[] = [];
  let saved = 0;
  let unanswered = 0;
  for (const [externalId, url] of pages) {
    try {
      const html = await fetchPage(url);
      unanswered = 0;
      if (html !== null) {
        saved += await saveTournaments(db, [await readDetailPage(html, externalId, url)]);
        if (saved % PROGRESS_EVERY === 0) report(`Saved ${counted(saved, 'tournament')}…`);
      } else if (unlisted.has(externalId))
        await db.update(tournaments).set({ withdrawn: true }).where(eq(tournaments.externalId, externalId));
      else throw new Error('the page is missing');
    } catch (error) {
      signal.throwIfAborted();
      failures.push(`${url}: ${(error as Error).message}`);
      if (error instanceof SourceError && ++unanswered === FAILURES_IN_A_ROW) break;
    }
  }
  report(`Read ${counted(saved, 'tournament')}.`);
  if (failures.length > 0)
    throw new Error([`${counted(failures.length, 'page')} failed, and the old data was kept:`, ...failures.slice(0, 20)].join('\n'));
}

/** Gives the operator's import. Once that has found tournaments, the server repeats it by itself. */
export function followFederation(core: Core, federation: Federation): (report: Report) => Promise<void> {
  const { app, db, clock, jobs } = core;
  const stopping = new AbortController();
  const thisSite = eq(federationSites.url, federation.listUrl);
  let running = false;
  app.addHook('preClose', async () => stopping.abort(new Error('The server is stopping. Run the command again.')));

  async function read(report: Report): Promise<void> {
    if (running) throw new Error('The federation’s pages are being read already.');
    running = true;
    let problem: string | null = null;
    try {
      await readFederation(core, federation, stopping.signal, report);
    } catch (error) {
      problem = (error as Error).message;
      throw error;
    } finally {
      running = false;
      if (!stopping.signal.aborted) await remember(problem);
    }
  }

  async function remember(problem: string | null): Promise<void> {
    if ((await db.$count(tournaments, eq(tournaments.source, 'federation'))) === 0) return;
    const set = { readAt: clock.now(), problem };
    await db
      .insert(federationSites)
      .values({ url: federation.listUrl, ...set })
      .onConflictDoUpdate({ target: federationSites.url, set });
  }

  jobs.define('tournaments', HOUR, async () => {
    const due = await db.$count(federationSites, and(thisSite, lt(federationSites.readAt, shifted(clock.now(), -REFRESH_AFTER))));
    if (due && !running) await read(() => {});
  });

  core.hint(async () => {
    const [site] = await db.select().from(federationSites).where(thisSite);
    return site?.problem ? `The last reading of Austria’s tournaments failed. ${site.problem}` : null;
  });

  return read;
}
