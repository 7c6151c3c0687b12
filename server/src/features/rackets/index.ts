import { text } from '@padel/contract';
import { and, eq, gt, like } from 'drizzle-orm';
import type { Core } from '../../core';
import { rackets } from '../../db/schema';
import { notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor, wholeList } from '../../http/paging';
import { counted, readTextFile } from '../../importing/text';
import { saveRackets, searchable, starterLoader } from './catalogue';
import { readRacketCsv } from './csv';
import { addOwnRacketRoutes } from './own';
import { recommend } from './recommend';

export function racketsFeature(core: Core): void {
  const { route, db, operator } = core;
  const loadStarters = starterLoader(db);
  addOwnRacketRoutes(core);

  route('GET /rackets', async ({ query: { q = '', shape, cursor } }) => {
    await loadStarters();
    const after = readCursor(cursor, text(300));
    const named = searchable(q)
      .split(' ')
      .map((word) => like(rackets.search, `%${word}%`));
    const rows = await db
      .select()
      .from(rackets)
      .where(and(...named, shape && eq(rackets.shape, shape), after ? gt(rackets.search, after) : undefined))
      .orderBy(rackets.search)
      .limit(PAGE_LIMIT);
    return pageOf(rows, ({ search }) => search);
  });

  route('GET /rackets/recommendations', async ({ query }) => {
    await loadStarters();
    return wholeList(recommend(await db.select().from(rackets).orderBy(rackets.search), query));
  });

  route('GET /rackets/:id', async ({ params }) => {
    const [racket] = await db.select().from(rackets).where(eq(rackets.id, params.id));
    if (!racket) throw notFound('racket');
    return racket;
  });

  operator.define('import rackets', async ({ file }, report) => {
    await loadStarters();
    if (file) report(`Read ${counted(await saveRackets(db, await readRacketCsv(await readTextFile(file), report)), 'racket')}.`);
    else report('Rackets have no online source. Name a CSV file to add to the starter catalogue.');
    report(`The catalogue holds ${counted(await db.$count(rackets), 'racket')}.`);
  });
}
