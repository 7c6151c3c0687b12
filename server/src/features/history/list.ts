import { and, eq } from 'drizzle-orm';
import { matchNotes } from '../../db/schema';
import { PAGE_LIMIT, pageOf, readCursor, wholeList } from '../../http/paging';
import type { Parts } from './parts';
import { historyChoices, historyKey, historyKeys, historyTotals, keptNotes } from './queries';

export function listRoutes({ db, matches, realtime, route }: Parts): void {
  route('GET /matches', async ({ caller: { userId }, query: { cursor, ...filter } }) => {
    const keys = await historyKeys(db, userId, filter, readCursor(cursor, historyKey), PAGE_LIMIT);
    const { items, nextCursor } = pageOf(keys, (key) => key);
    const ids = items.map(({ id }) => id);
    return { items: await matches.views(userId, ids), nextCursor };
  });

  route('GET /history/totals', ({ caller, query }) => historyTotals(db, caller.userId, query));

  route('GET /history/choices', ({ caller }) => historyChoices(db, caller.userId));

  route('GET /history/kept-notes', async ({ caller }) => wholeList(await keptNotes(db, caller.userId)));

  route('DELETE /history/kept-notes/:matchId', async ({ caller: { userId }, params: { matchId } }) => {
    await db.delete(matchNotes).where(and(eq(matchNotes.userId, userId), eq(matchNotes.matchId, matchId)));
    realtime.changed([userId], 'matches');
    return {};
  });
}
