import { inOrderOfPlay, SLOTS } from '@padel/rules';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { only, queryRows, type Db } from '../../db/database';
import { letOthersRun } from '../../db/embedded';
import { latestLevel, rate, readStoredMatches, type ChainRow, type StoredMatch } from './chain';
import { oneMoreMatch } from './results';

// The embedded database runs on the event loop, so these bound how long a live point can be kept waiting.
const STALE_PER_PASS = 200;
const MATCHES_AHEAD = 150;
const ROWS_PER_COMMIT = 800;

/**
 * One pass in order of play, from the earliest stale matches through every match that their changes reach.
 * Each commit leaves the matches still to be rated marked as stale, so any later pass can take over.
 */
class Replay {
  /** Read and not yet passed. The job is the only writer, so they stay true between commits. */
  private readonly known = new Map<string, StoredMatch>();
  private readonly ahead = new Map<string, StoredMatch[]>();
  /** The matches to rate, latest first. */
  private readonly agenda: StoredMatch[];
  private readonly unsaved = new Map<ChainRow, string>();
  private readonly lastRowMoved = new Set<string>();

  constructor(
    private readonly db: Db,
    stale: StoredMatch[],
    private readonly affected: Set<string>,
  ) {
    this.agenda = stale.sort(inOrderOfPlay).reverse();
    for (const match of stale) this.known.set(match.id, match);
  }

  async run(stopping: AbortSignal): Promise<void> {
    for (let match = this.agenda.pop(); match && !stopping.aborted; match = this.agenda.pop()) {
      await this.rateAgain(match);
      if (this.unsaved.size >= ROWS_PER_COMMIT) await this.commit();
    }
    await this.commit();
  }

  private async rateAgain(match: StoredMatch): Promise<void> {
    this.known.delete(match.id);
    const changes = rate(match);
    for (const slot of SLOTS) {
      const row = match.rows[slot];
      if (!row.stale && row.after === changes[slot].after) continue;
      Object.assign(row, { after: changes[slot].after, stale: false });
      this.unsaved.set(row, match.id);
      this.affected.add(row.userId);
      await this.passOn(row, match);
    }
  }

  /** A player is followed no further once their next match already starts from the right level and count. */
  private async passOn({ userId, after, earlier }: ChainRow, match: StoredMatch): Promise<void> {
    const next = await this.nextMatch(userId, match);
    const row = next && Object.values(next.rows).find((seated) => seated.userId === userId);
    if (!next || !row) return void this.lastRowMoved.add(userId);
    if (row.before === after && row.earlier === oneMoreMatch(earlier)) return;
    Object.assign(row, { before: after, earlier: oneMoreMatch(earlier), stale: true });
    this.unsaved.set(row, next.id);
    const place = this.agenda.findLastIndex((planned) => inOrderOfPlay(planned, next) >= 0);
    if (this.agenda[place] !== next) this.agenda.splice(place + 1, 0, next);
  }

  private async nextMatch(userId: string, match: StoredMatch): Promise<StoredMatch | undefined> {
    const read = this.ahead.get(userId);
    const next = read?.find((later) => inOrderOfPlay(later, match) > 0);
    if (next || (read && read.length < MATCHES_AHEAD)) return next;
    const following = await queryRows<{ ids: string[] }>(
      this.db,
      sql`select to_json(array(select match_id from level_history where user_id = ${userId}
        and (at, match_id) > (${new Date(match.endedAt).toISOString()}::timestamptz, ${match.id}::uuid)
        order by at, match_id limit ${MATCHES_AHEAD})) as ids`,
    );
    const { ids } = only(following);
    const unknown = ids.filter((id) => !this.known.has(id));
    for (const later of await readStoredMatches(this.db, unknown)) this.known.set(later.id, later);
    const matches = ids.flatMap((id) => this.known.get(id) ?? []);
    this.ahead.set(userId, matches);
    await letOthersRun();
    return matches[0];
  }

  private async commit(): Promise<void> {
    const rows = [...this.unsaved.keys()];
    const column = (name: keyof ChainRow): SQLWrapper => sql.param(rows.map((row) => row[name]));
    await this.db.transaction(async (tx) => {
      // A lost commit is harmless here: it takes the later ones with it and leaves its rows stale.
      await tx.execute(sql`set local synchronous_commit = off`);
      await tx.execute(sql`update level_history h set before = r.before, after = r.after, earlier = r.earlier, stale = r.stale
        from unnest(${sql.param([...this.unsaved.values()])}::uuid[], ${column('userId')}::uuid[], ${column('before')}::int2[],
          ${column('after')}::int2[], ${column('earlier')}::int2[], ${column('stale')}::bool[]) r (match_id, user_id, before, after, earlier, stale)
        where h.match_id = r.match_id and h.user_id = r.user_id`);
      if (this.lastRowMoved.size === 0) return;
      await tx.execute(
        sql`update users set level = ${latestLevel(sql`users.id`)} where id = any(${sql.param([...this.lastRowMoved])}::uuid[])`,
      );
    });
    this.unsaved.clear();
    this.lastRowMoved.clear();
    await letOthersRun();
  }
}

/** Rates stale matches again until none is left, and adds the players whose rows it rewrote to `affected`. */
export async function replayStale(db: Db, affected: Set<string>, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted) {
    const stale = await queryRows<{ id: string }>(
      db,
      sql`select match_id as id from level_history where stale order by at, match_id limit ${STALE_PER_PASS}`,
    );
    if (stale.length === 0) return;
    await new Replay(db, await readStoredMatches(db, [...new Set(stale.map(({ id }) => id))]), affected).run(stopping);
  }
}
