import { isDecided } from '@padel/rules';
import { and, eq, lte } from 'drizzle-orm';
import { MINUTE } from '../../clock';
import { letOthersRun } from '../../db/embedded';
import { matches, matchNotes, matchTombstones } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { changeMatch, lockMatch, replayLevelsIfNeeded, type MatchDraft } from './change';
import { tellFriends } from './friends-watching';
import type { Parts } from './parts';
import { userIdsOf } from './seating';

/** `byUserId` is null when the server closes an idle match. */
export async function endMatch({ notifications }: Parts, draft: MatchDraft, byUserId: string | null): Promise<void> {
  const { id: matchId, state } = draft.match;
  draft.set({ state: 'finished', closedIdle: byUserId === null });
  if (state !== 'live' || !isDecided(draft.log.progress)) return;
  const others = userIdsOf(null, draft.players).filter((userId) => userId !== byUserId);
  await notifications.queue(draft.tx, others, { type: 'result', payload: { kind: 'finished', matchId, userId: byUserId ?? undefined } });
}

export async function finishMatch(parts: Parts, matchId: string, userId: string, seq: number | undefined): Promise<void> {
  const { match } = await parts.transaction((tx) =>
    changeMatch(parts, tx, matchId, (draft) => {
      if (seq !== undefined && seq !== draft.match.seq && (draft.match.state === 'live' || draft.match.closedIdle)) {
        throw new ApiError(
          'history_differs',
          `The log ends at event ${draft.match.seq}, not ${seq}. Fetch it before you end the match.`,
          'seq',
        );
      }
      return endMatch(parts, draft, userId);
    }),
  );
  if (match.rated) await parts.levels.settled();
}

export async function deleteMatch(parts: Parts, matchId: string): Promise<void> {
  const { bus, clock, levels, notifications, realtime, transaction } = parts;
  await transaction(async (tx) => {
    const before = await lockMatch(tx, matchId);
    const { ownerId, state, version, startedAt, endedAt } = before.log.match;
    const playerIds = userIdsOf(ownerId, before.players);
    if (state === 'live') await tellFriends(tx, realtime, matchId);
    await tx.delete(matches).where(eq(matches.id, matchId));
    await tx.delete(matchNotes).where(and(eq(matchNotes.matchId, matchId), eq(matchNotes.userId, ownerId)));
    await tx.insert(matchTombstones).values({ id: matchId, playerIds, playedAt: endedAt ?? startedAt, deletedAt: clock.now() });
    await replayLevelsIfNeeded(parts, tx, before, null);
    const others = playerIds.filter((userId) => userId !== ownerId);
    await notifications.queue(tx, others, { type: 'result', payload: { kind: 'deleted', matchId, userId: ownerId } });
    tx.afterCommit(() => {
      bus.publish('accessChanged', { matchIds: [matchId] });
      bus.publish('matchAdvanced', { matchId, version: version + 1 });
      realtime.changed(playerIds, 'matches');
    });
  });
  await levels.settled();
}

export function closeIdleMatches(parts: Parts): void {
  const { clock, db, jobs, transaction } = parts;
  jobs.define('idle matches', MINUTE, async (stopping) => {
    const idle = await db
      .select({ id: matches.id })
      .from(matches)
      .where(and(eq(matches.state, 'live'), lte(matches.closesAt, clock.now())));
    for (const { id } of idle) {
      if (stopping.aborted) return;
      await transaction((tx) =>
        changeMatch(parts, tx, id, async (draft) => {
          if (draft.match.state === 'live' && draft.match.closesAt <= clock.now()) await endMatch(parts, draft, null);
        }),
      );
      await letOthersRun();
    }
  });
}
