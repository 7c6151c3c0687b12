import { inOrderOfPlay, SLOTS } from '@padel/rules';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import { letOthersRun } from '../../db/embedded';
import { arrayOf, latestLevel, rate, readStoredMatches, type ChainRow, type StoredMatch } from './chain';
import { oneMoreMatch } from './results';

// The embedded database runs on the event loop, so these bound how long a live point can be kept waiting.
const STALE_PER_PASS = 200;
const MATCHES_AHEAD = 150;
const MATCHES_PER_COMMIT = 400;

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
  private readonly unsaved = new Set<StoredMatch>();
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
      if (this.unsaved.size >= MATCHES_PER_COMMIT) await this.commit();
    }
    await this.commit();
  }

  private async rateAgain(match: StoredMatch): Promise<void> {
    this.known.delete(match.id);
    const changes = rate(match);
    const moved = SLOTS.filter((slot) => match.rows[slot].stale || match.rows[slot].after !== changes[slot].after);
    const unread = moved.map((slot) => match.rows[slot].userId).filter((userId) => !this.hasReadPast(userId, match));
    if (unread.length > 0) await this.readAhead(unread, match);
    for (const slot of moved) {
      const row = match.rows[slot];
      Object.assign(row, { after: changes[slot].after, stale: false });
      this.unsaved.add(match);
      this.affected.add(row.userId);
      this.passOn(row, match);
    }
  }

  /** A player is followed no further once their next match already starts from the right level and count. */
  private passOn({ userId, after, earlier }: ChainRow, match: StoredMatch): void {
    const next = this.ahead.get(userId)?.find((later) => inOrderOfPlay(later, match) > 0);
    const row = next && Object.values(next.rows).find((seated) => seated.userId === userId);
    if (!next || !row) return void this.lastRowMoved.add(userId);
    if (row.before === after && row.earlier === oneMoreMatch(earlier)) return;
    Object.assign(row, { before: after, earlier: oneMoreMatch(earlier), stale: true });
    this.unsaved.add(next);
    const place = this.agenda.findLastIndex((planned) => inOrderOfPlay(planned, next) >= 0);
    if (this.agenda[place] !== next) this.agenda.splice(place + 1, 0, next);
  }

  private hasReadPast(userId: string, match: StoredMatch): boolean {
    const read = this.ahead.get(userId);
    return read !== undefined && (read.length < MATCHES_AHEAD || inOrderOfPlay(read.at(-1) ?? match, match) > 0);
  }

  private async readAhead(userIds: string[], match: StoredMatch): Promise<void> {
    const following = await queryRows<{ userId: string; ids: string[] }>(
      this.db,
      sql`select player as "userId", to_json(array(select match_id from level_history where user_id = player
        and (at, match_id) > (${new Date(match.endedAt).toISOString()}::timestamptz, ${match.id}::uuid)
        order by at, match_id limit ${MATCHES_AHEAD})) as ids from unnest(${arrayOf(userIds)}::uuid[]) player`,
    );
    const unknown = new Set(following.flatMap(({ ids }) => ids).filter((id) => !this.known.has(id)));
    for (const later of await readStoredMatches(this.db, [...unknown])) this.known.set(later.id, later);
    for (const { userId, ids } of following)
      this.ahead.set(
        userId,
        ids.flatMap((id) => this.known.get(id) ?? []),
      );
    await letOthersRun();
  }

  private async commit(): Promise<void> {
    const matches = [...this.unsaved];
    const rows = matches.flatMap((match) => SLOTS.map((slot) => match.rows[slot]));
    // One look-up finds a match's four rows, and each picks its values by place, since ids are slow to parse.
    const column = (name: keyof ChainRow, type: string): SQL =>
      sql`(${arrayOf(rows.map((row) => row[name]))}::${sql.raw(type)}[])[place * 4 - 4 + slot]`;
    const values = sql`${column('before', 'int2')}, ${column('after', 'int2')}, ${column('earlier', 'int2')}, ${column('stale', 'bool')}`;
    await this.db.transaction(async (tx) => {
      // A lost commit is harmless here: it takes the later ones with it and leaves its rows stale.
      await tx.execute(sql`set local synchronous_commit = off`);
      await tx.execute(sql`update level_history set (before, after, earlier, stale) = (${values})
        from unnest(${arrayOf(matches.map(({ id }) => id))}::uuid[]) with ordinality unsaved (id, place)
        where match_id = unsaved.id and (before, after, earlier, stale) <> (${values})`);
      if (this.lastRowMoved.size === 0) return;
      await tx.execute(
        sql`update users set level = ${latestLevel(sql`users.id`)} where id = any(${arrayOf([...this.lastRowMoved])}::uuid[])`,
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
