import { LRUCache } from 'lru-cache';
import type { Caller } from '../../access';
import { ApiError } from '../../http/errors';
import { announce, changeMatch } from './change';
import { createGroupCommit } from './group-commit';
import { extendLog, loadLog, type IncomingEvent, type Log } from './log';
import type { Parts } from './parts';

export type Append = (caller: Caller, matchId: string, events: readonly IncomingEvent[]) => Promise<Log>;

const CACHED_EVENTS = 200_000;

/**
 * A point is judged against a cached log and stored in a shared commit that checks the log's version.
 * Whatever that cannot do, a refusal included, is decided again under the match's lock.
 */
export function createAppend(parts: Parts): Append {
  const { bus, clock, db, levels, transaction } = parts;
  const commit = createGroupCommit(db);
  const logs = new LRUCache<string, Log>({ maxSize: CACHED_EVENTS, sizeCalculation: (log) => log.eventIds.length + 10 });
  const turns = new Map<string, Promise<unknown>>();

  bus.on('matchAdvanced', ({ matchId, version }) => {
    if ((logs.peek(matchId)?.match.version ?? version) < version) logs.delete(matchId);
  });

  function tryExtend(known: Log, caller: Caller, events: readonly IncomingEvent[]): ReturnType<typeof extendLog> | null {
    try {
      return known.match.state === 'live' ? extendLog(known, events, caller, clock.now()) : null;
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  const appendLocked: Append = async (caller, matchId, events) => {
    let wasRated = false;
    const log = await transaction((tx) =>
      changeMatch(parts, tx, matchId, async (draft) => {
        const { state, closedIdle, rated, seq } = draft.match;
        const atHead = events[0]?.seq === seq + 1;
        if (atHead && state !== 'live' && !closedIdle) throw new ApiError('match_closed', 'This match has ended and takes no more points.');
        await draft.append(caller, events);
        draft.set({ state: 'live' });
        wasRated = rated;
      }),
    );
    logs.set(matchId, log);
    if (wasRated) await levels.settled();
    return log;
  };

  const append: Append = async (caller, matchId, events) => {
    const extended = tryExtend(logs.get(matchId) ?? (await loadLog(db, matchId)), caller, events);
    if (!extended) return appendLocked(caller, matchId, events);
    const { log, rows } = extended;
    log.match.version++;
    if (!(await commit({ match: log.match, rows }))) return appendLocked(caller, matchId, events);
    logs.set(matchId, log);
    announce(parts, log);
    return log;
  };

  return (caller, matchId, events) => {
    const run = (): Promise<Log> => append(caller, matchId, events);
    const turn = turns.get(matchId)?.then(run, run) ?? run();
    turns.set(matchId, turn);
    return turn.finally(() => turns.get(matchId) === turn && turns.delete(matchId));
  };
}
