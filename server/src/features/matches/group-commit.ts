import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/database';
import type { EventRow, MatchRow } from './log';

/** `match` is the row as it should be afterwards, one version on. */
type Append = { match: MatchRow; rows: EventRow[] };
type Waiting = Append & { resolve(stored: boolean): void; reject(error: unknown): void };

const MAX_APPENDS_PER_COMMIT = 500;

/** One statement, so one commit. A match that is locked or has moved on is left out, events and all. */
async function store(db: Db, appends: Append[]): Promise<Set<string>> {
  const heads = appends.map(({ match: { id, version, seq, servePicks, startedAt, lastContactAt, closesAt } }) => ({
    id,
    version,
    seq,
    servePicks,
    startedAt,
    lastContactAt,
    closesAt,
  }));
  const stored = await queryRows<{ id: string }>(
    db,
    sql`with moved as (
      update matches m set version = h.version, seq = h.seq, serve_picks = h."servePicks", started_at = h."startedAt",
        last_contact_at = h."lastContactAt", closes_at = h."closesAt"
      from json_to_recordset(${JSON.stringify(heads)}::text::json)
        as h(id uuid, version int, seq int, "servePicks" jsonb, "startedAt" timestamptz, "lastContactAt" timestamptz, "closesAt" timestamptz),
        lateral (select id from matches where id = h.id and version = h.version - 1 for no key update skip locked) free
      where m.id = free.id and m.version = h.version - 1
      returning m.id
    ), appended as (
      insert into point_events (match_id, seq, id, team, undoes, typed, device_id, device_kind, user_id, created_at)
      select * from json_to_recordset(${JSON.stringify(appends.flatMap(({ rows }) => rows))}::text::json)
        as e("matchId" uuid, seq int, id uuid, team text, undoes uuid, typed boolean, "deviceId" text, "deviceKind" text, "userId" uuid, "createdAt" timestamptz)
      where e."matchId" in (select id from moved)
    )
    select id from moved`,
  );
  return new Set(stored.map(({ id }) => id));
}

/**
 * Appends that wait at the same moment share one commit, and so one wait for the disk.
 * Each resolves after that commit, with whether it was stored. One match must not be in two at once.
 */
export function createGroupCommit(db: Db): (append: Append) => Promise<boolean> {
  const waiting: Waiting[] = [];
  let running = false;

  async function commit(): Promise<void> {
    const group = waiting.splice(0, MAX_APPENDS_PER_COMMIT);
    try {
      const stored = await store(db, group);
      for (const { match, resolve } of group) resolve(stored.has(match.id));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    running = waiting.length > 0;
    if (running) setImmediate(commit);
  }

  return (append) =>
    new Promise((resolve, reject) => {
      waiting.push({ ...append, resolve, reject });
      if (!running) setImmediate(commit);
      running = true;
    });
}
