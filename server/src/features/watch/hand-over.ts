// A watch cannot ask its player which score is right, so the server reconciles for it and the phone asks.
import type { handOver } from '@padel/contract';
import { reconcile } from '@padel/sync';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { setAsideTaps } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { eventsOf, type IncomingEvent, type MatchDraft } from '../matches';
import type { Parts } from './parts';

type Queue = z.output<typeof handOver>;
type Tap = Queue['taps'][number];

const isRefusal = (error: unknown): boolean => error instanceof ApiError && [409, 422].includes(error.statusCode);

/** Whether the log took the events. Any other failure is thrown, so that the watch tries again. */
function accepted(appending: Promise<unknown>): Promise<boolean> {
  return appending.then(
    () => true,
    (error: unknown) => (isRefusal(error) ? false : Promise.reject(error)),
  );
}

function placedAfter(seq: number, taps: Tap[], prevId?: string | null): IncomingEvent[] {
  return taps.map((tap, index) => ({ ...tap, seq: seq + index + 1, ...(index === 0 && { prevId }) }));
}

/** False after the server was restored from a backup that lacks the watch's last event. */
function startsOnLog({ baseSeq, baseId }: Queue, eventIds: readonly string[]): boolean {
  return baseSeq <= eventIds.length && (!baseId || eventIds[baseSeq - 1] === baseId);
}

export function handOverRoute({ clock, matches, realtime, route }: Parts): void {
  async function setAside({ tx, match }: MatchDraft, userId: string, baseSeq: number, taps: Tap[]): Promise<void> {
    const events = taps.map((tap) => ({ ...tap, team: tap.team ?? null, createdAt: tap.createdAt.toISOString() }));
    await tx.insert(setAsideTaps).values({ matchId: match.id, userId, baseSeq, events, createdAt: clock.now() });
    tx.afterCommit(() => realtime.changed([userId], 'matches'));
  }

  /** Gives the seq up to which the watch's copy of the log is right. */
  async function settle(draft: MatchDraft, caller: Caller, queue: Queue): Promise<number> {
    const { tx, match, log } = draft;
    const onLog = startsOnLog(queue, log.eventIds);
    const after = onLog ? queue.baseSeq : 0;
    const taps = queue.taps.map((tap) => ({ ...tap, team: tap.team ?? null }));
    const { outcome, agreed, rest } = reconcile(await eventsOf(tx, match.id, after), taps);

    // A repeated call may bring taps that were set aside before, and newer ones behind them.
    const earlier = await tx
      .select()
      .from(setAsideTaps)
      .where(and(eq(setAsideTaps.matchId, match.id), eq(setAsideTaps.userId, caller.userId)));
    const known = new Set(earlier.flatMap(({ events }) => events.map(({ id }) => id)));
    const fresh = rest.filter(({ id }) => !known.has(id));
    const unbroken = onLog && fresh.length === rest.length;

    if (fresh.length > 0) {
      const continues = unbroken && outcome === 'append' && (match.state === 'live' || match.closedIdle);
      if (continues && (await accepted(draft.append(caller, placedAfter(match.seq, fresh))))) draft.set({ state: 'live' });
      else await setAside(draft, caller.userId, unbroken ? after + agreed : match.seq, fresh);
    }
    return after;
  }

  async function take(caller: Caller, matchId: string, queue: Queue): Promise<number> {
    const { baseSeq, baseId, taps } = queue;
    // Nearly every queue simply continues the log, which needs no lock.
    if (taps.length > 0 && (await accepted(matches.append(caller, matchId, placedAfter(baseSeq, taps, baseId))))) return baseSeq;
    let after = 0;
    await matches.change(matchId, async (draft) => void (after = await settle(draft, caller, queue)));
    return after;
  }

  route(
    'POST /matches/:id/hand-over',
    async ({ caller, params: { id }, body: queue }) => {
      const after = await take(caller, id, queue);
      const log = await matches.log(caller, id, after);
      const { seq, score } = log.match;
      // An ended match would refuse the phone's answer, and one that has moved on is still being played.
      const mayEnd = log.setAside.length === 0 && (score.decided || seq === queue.baseSeq + queue.taps.length);
      if (!queue.finish || !mayEnd) return { ...log, after };
      await matches.change(id, async (draft) => {
        if (draft.match.seq === seq) await matches.end(draft, caller.userId);
      });
      return { ...(await matches.log(caller, id, after)), after };
    },
    { config: { rateLimit: false } },
  );
}
