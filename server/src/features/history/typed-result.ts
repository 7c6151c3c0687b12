import { editResult, resultProblem, type MatchRules, type ResultProblem, type TypedSet } from '@padel/rules';
import type { Caller } from '../../access';
import { MINUTE, shifted } from '../../clock';
import { matchNotes } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { rulesOf, type MatchDraft } from '../matches';
import type { Parts } from './parts';

/** A device's clock may run this far ahead; such a time is stored as now. */
const CLOCK_DRIFT = 10 * MINUTE;

const REASONS: Record<ResultProblem['reason'], string> = {
  badNumber: 'needs whole numbers from 0 to 99',
  setUnfinished: 'is not over at that score',
  setTooLong: 'would have ended before that score',
  tiebreakNotPlayed: 'has no tiebreak at that score',
  tiebreakUnfinished: 'has a tiebreak that is not over',
  tiebreakTooLong: 'has a tiebreak that would have ended earlier',
  tiebreakWinner: 'was won by the team that lost its tiebreak',
  matchTiebreakUnfinished: 'is a match tiebreak, which takes 10 points and two clear',
  matchTiebreakTooLong: 'is a match tiebreak, which would have ended before that score',
  roundTotal: 'does not add up to the points of a round',
  matchUnfinished: 'is missing, and the match is not over without it',
  matchTooLong: 'comes after the end of the match',
};

function requirePossible(rules: MatchRules, sets: readonly TypedSet[]): void {
  const problem = resultProblem(rules, sets);
  if (!problem) return;
  const score = sets[problem.set]?.score.join('–');
  const part = `${rules.format === 'americano' ? 'Round' : 'Set'} ${problem.set + 1}${score ? ` (${score})` : ''}`;
  throw new ApiError('impossible_result', `${part} ${REASONS[problem.reason]}.`, `sets.${problem.set}`);
}

export function pastTime(time: Date, now: Date): Date {
  if (time > shifted(now, CLOCK_DRIFT)) throw new ApiError('date_in_future', 'A match cannot end in the future.', 'endedAt');
  return time < now ? time : now;
}

/** Makes the log give this result under these rules: undos back to the first set that differs, then typed points. */
export async function typeResult(draft: MatchDraft, caller: Caller, rules: MatchRules, sets: readonly TypedSet[]): Promise<void> {
  requirePossible(rules, sets);
  const { keep, append } = editResult({ rules: draft.match, points: draft.points.map(({ team }) => team) }, { rules, sets });
  const typed = { deviceId: caller.deviceId, typed: true, createdAt: draft.match.endedAt ?? undefined };
  const next = (index: number): number => draft.match.seq + index + 1;
  const undos = draft.points.slice(keep).map((_, index) => ({ ...typed, seq: next(index), undo: true }));
  await draft.append(caller, undos);
  draft.set(rules);
  const points = append.map((team, index) => ({ ...typed, seq: next(index), team }));
  await draft.append(caller, points);
}

export function typedResultRoute({ access, clock, levels, matches, route, transaction }: Parts): void {
  route('PUT /matches/:id/result', async ({ caller, params: { id }, body: { sets, note, ...setup } }) => {
    const { userId } = caller;
    const now = clock.now();
    const endedAt = pastTime(setup.endedAt ?? now, now);
    const created = await transaction(async (tx) => {
      if (!(await matches.create(tx, userId, id, { ...setup, startedAt: endedAt }))) return false;
      await matches.changeIn(tx, id, async (draft) => {
        draft.set({ endedAt });
        await typeResult(draft, caller, rulesOf(setup), sets);
        await matches.end(draft, userId);
      });
      if (note) await tx.insert(matchNotes).values({ userId, matchId: id, note, updatedAt: now });
      return true;
    });
    if (!created) await access.requireMatchRole(caller, id, 'owner');
    await levels.settled();
    return matches.view(userId, id);
  });
}
