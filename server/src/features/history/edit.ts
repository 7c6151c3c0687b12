import { isDeepStrictEqual } from 'node:util';
import type { matchEdit, Seat } from '@padel/contract';
import type { Slot } from '@padel/rules';
import { inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../access';
import { shifted } from '../../clock';
import { rackets, users, venues } from '../../db/schema';
import { ApiError } from '../../http/errors';
import { ifKnown, rulesOf, seatPlayers, userIdsOf, type MatchDraft, type PlayerRow } from '../matches';
import type { Parts } from './parts';
import { pastTime, typeResult } from './typed-result';

type Edit = z.output<typeof matchEdit>;
type Person = Pick<PlayerRow, 'userId' | 'guestName'>;

const samePerson = (one: Person, other: Person): boolean => one.userId === other.userId && one.guestName === other.guestName;

const mvpOf = ({ match, players }: MatchDraft): PlayerRow | undefined => players.find(({ slot }) => slot === match.mvpSlot);

/** What the other players are told about when it changes. */
function resultFacts({ match, players }: MatchDraft): unknown {
  return [match.seq, rulesOf(match), match.endedAt, players.map(({ slot, userId }) => [slot, userId]).sort()];
}

function requireEnded({ match }: MatchDraft): void {
  if (match.state === 'live') throw new ApiError('match_running', 'The match is still running. End it first.');
}

/** A player who moves takes their racket, claim and MVP star along. */
async function reseat(draft: MatchDraft, ownerId: string, seats: readonly Seat[]): Promise<void> {
  const objectorIds = draft.players.flatMap(({ disputedBy }) => disputedBy ?? []);
  const objectors = await draft.tx.select().from(users).where(inArray(users.id, objectorIds));
  // A disputed seat stores no name, and the app knows it by the objector's.
  const nameOf = ({ disputedBy, guestName }: PlayerRow): string | null =>
    objectors.find(({ id }) => id === disputedBy)?.displayName ?? guestName;
  const before = draft.players.map((player) => ({ ...player, guestName: nameOf(player) }));
  const mvp = before.find(({ slot }) => slot === draft.match.mvpSlot);
  const objector = seats.findIndex(({ userId }) => userId && objectorIds.includes(userId));
  if (objector >= 0) throw new ApiError('seat_disputed', 'That player said they did not play this match.', `players.${objector}`);

  const vacant = { matchId: draft.match.id, endedAt: null, racketId: null, claimedAt: null, disputedBy: null };
  const seated = await seatPlayers(draft.tx, ownerId, seats, userIdsOf(null, before));
  // Two guests may share a name, so the one who stayed in their seat comes first.
  const among = <Row extends Person & { slot: Slot }>(rows: readonly Row[], player: Person & { slot: Slot }): Row | undefined =>
    rows.find((row) => row.slot === player.slot && samePerson(row, player)) ?? rows.find((row) => samePerson(row, player));
  draft.players = seated.map((player) => {
    const earlier = among(before, player) ?? vacant;
    return { ...earlier, ...player, guestName: earlier.disputedBy ? null : player.guestName };
  });
  if (mvp) draft.set({ mvpSlot: among(seated, mvp)?.slot ?? null });
}

function moveTo(draft: MatchDraft, endedAt: Date): void {
  const { startedAt, endedAt: before } = draft.match;
  draft.set({
    endedAt,
    startedAt: before ? shifted(startedAt, Number(endedAt) - Number(before)) : new Date(Math.min(+startedAt, +endedAt)),
  });
}

async function rescore(draft: MatchDraft, caller: Caller, { sets, ...changes }: Edit): Promise<void> {
  const rules = rulesOf({ ...draft.match, ...changes });
  if (sets) return typeResult(draft, caller, rules, sets);
  if (draft.points.length > 0 && !isDeepStrictEqual(rules, rulesOf(draft.match))) {
    throw new ApiError('result_needed', 'The points were counted by other rules. Send the result again as `sets`.', 'sets');
  }
  draft.set(rules);
}

export function editRoutes({ clock, matches, notifications, route }: Parts): void {
  async function pickMvp(draft: MatchDraft, slot: Slot | null | undefined, earlier: PlayerRow | undefined): Promise<void> {
    const { id: matchId, ownerId } = draft.match;
    if (slot) requireEnded(draft);
    draft.set({ mvpSlot: slot });
    const picked = mvpOf(draft)?.userId;
    if (picked === earlier?.userId) return;
    if (earlier?.userId) await notifications.withdraw(draft.tx, earlier.userId, { kind: 'mvp', matchId });
    if (picked) await notifications.queue(draft.tx, [picked], { type: 'mvp', payload: { kind: 'mvp', matchId, userId: ownerId } });
  }

  async function applyEdit(draft: MatchDraft, caller: Caller, edit: Edit): Promise<void> {
    const { id: matchId, ownerId, version, state } = draft.match;
    if (edit.version !== version) {
      throw new ApiError(
        'version_conflict',
        `The match is at version ${version}, not ${edit.version}. Fetch it and edit again.`,
        'version',
      );
    }
    const now = clock.now();
    const before = { facts: resultFacts(draft), players: draft.players, mvp: mvpOf(draft) };

    if (edit.endedAt && !edit.sets) requireEnded(draft);
    if (edit.endedAt) moveTo(draft, pastTime(edit.endedAt, now));
    if (edit.players) await reseat(draft, ownerId, edit.players);
    if (edit.venueId !== undefined) draft.set({ venueId: await ifKnown(draft.tx, venues, edit.venueId) });
    await rescore(draft, caller, edit);
    if (state === 'live' && edit.sets) await matches.end(draft, ownerId);
    await pickMvp(draft, edit.mvpSlot, before.mvp);

    if (state === 'live' || isDeepStrictEqual(before.facts, resultFacts(draft))) return;
    // A late point must not reopen what the owner has corrected, and the time to dispute it starts again.
    draft.set({ closedIdle: false, lastContactAt: now });
    const others = userIdsOf(null, [...before.players, ...draft.players]).filter((userId) => userId !== ownerId);
    await notifications.queue(draft.tx, others, { type: 'result', payload: { kind: 'changed', matchId, userId: ownerId } });
  }

  route('PATCH /matches/:id', async ({ caller, params: { id }, body }) => {
    await matches.change(id, (draft) => applyEdit(draft, caller, body));
    return matches.view(caller.userId, id);
  });

  route('PUT /matches/:id/mvp', async ({ caller, params: { id }, body }) => {
    await matches.change(id, (draft) => pickMvp(draft, body.slot, mvpOf(draft)));
    return matches.view(caller.userId, id);
  });

  route('PUT /matches/:id/racket', async ({ caller: { userId }, params: { id }, body }) => {
    await matches.change(id, async (draft) => {
      const racketId = await ifKnown(draft.tx, rackets, body.racketId);
      draft.players = draft.players.map((player) => (player.userId === userId ? { ...player, racketId } : player));
    });
    return matches.view(userId, id);
  });
}
