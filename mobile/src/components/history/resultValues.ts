import type { Match, MatchEdit, Seat, TypedResult } from '@padel/contract';
import type { MatchRules, Slot } from '@padel/rules';
import type { SetupPlayer } from '@/store/scoring-setup';
import { entriesOf, setsOf, type SetEntry } from './scoreEntry';

/** The form that types in or edits a result. A seat that is missing from `players` is empty. */
export type ResultValues = {
  rules: MatchRules;
  players: SetupPlayer[];
  entries: SetEntry[];
  endedAt: Date;
  venue: Match['venue'];
  mvpSlot: Slot | null;
  note: string;
};

const differ = (one: unknown, other: unknown): boolean => JSON.stringify(one) !== JSON.stringify(other);

const seatsOf = ({ players }: ResultValues): Seat[] =>
  players.map(({ slot, userId, name }) => ({ slot, userId: userId ?? null, guestName: name }));

export function valuesOf(match: Match): ResultValues {
  const { format, deuceRule, setsToWin, finalSet, pointsPerRound } = match;
  return {
    rules: { format, deuceRule, setsToWin, finalSet, pointsPerRound },
    players: match.players,
    entries: entriesOf(match.score),
    endedAt: new Date(match.endedAt ?? match.startedAt),
    venue: match.venue,
    mvpSlot: match.mvpSlot,
    note: match.note ?? '',
  };
}

/** An unfinished match may keep its score as it is, though that is no whole result. */
export function scoreChanged(before: ResultValues, after: ResultValues): boolean {
  return differ(before.rules, after.rules) || differ(before.entries, after.entries);
}

export function typedResultOf(values: ResultValues): TypedResult {
  const { rules, entries, endedAt, venue, note } = values;
  return { ...rules, players: seatsOf(values), sets: setsOf(rules, entries), endedAt: endedAt.toISOString(), venueId: venue?.id, note };
}

/** Only what the player changed. */
export function editOf(version: number, before: ResultValues, after: ResultValues): MatchEdit {
  return {
    version,
    mvpSlot: after.mvpSlot,
    ...(scoreChanged(before, after) && { ...after.rules, sets: setsOf(after.rules, after.entries) }),
    ...(differ(seatsOf(before), seatsOf(after)) && { players: seatsOf(after) }),
    ...(differ(before.endedAt, after.endedAt) && { endedAt: after.endedAt.toISOString() }),
    ...(before.venue?.id !== after.venue?.id && { venueId: after.venue?.id ?? null }),
  };
}

/** The MVP's slot after a change of seats. */
export function followMvp({ players, mvpSlot }: Pick<ResultValues, 'players' | 'mvpSlot'>, reseated: readonly SetupPlayer[]): Slot | null {
  const mvp = players.find(({ slot }) => slot === mvpSlot);
  return reseated.find(({ userId, name }) => mvp && name === mvp.name && (userId ?? null) === (mvp.userId ?? null))?.slot ?? null;
}
